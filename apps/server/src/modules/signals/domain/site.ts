// A junction as the road network describes it.
import type { LonLat } from '@traffic/core/geo';
import { bearingOf, segmentsAt, type RoadGraph } from '@traffic/core/graph';
import type { DraftApproach } from '@traffic/core/plan-drafts';
import type { JunctionRecord } from '../../network';

const UNMAPPED_APPROACH = { lanes: 1, limitKmh: 50 };

export interface Site {
  id: string;
  name: string;
  location: LonLat;
  approaches: (DraftApproach & { segments: number[] })[];
  exitBearingsDeg: number[];
}

export function siteOf(graph: RoadGraph, { id, name, location, nodes, approaches }: JunctionRecord): Site {
  const exits = nodes
    .flatMap((node) => [...segmentsAt(graph.leaving, node)])
    .filter((segment) => !nodes.includes(graph.toNode[segment]!));
  // An arm with no mapped road is taken to be two-way.
  const unmapped = approaches.filter(({ segments }) => segments.length === 0);
  return {
    id,
    name,
    location,
    approaches: approaches.map((approach) => {
      const [stopLine] = approach.segments;
      if (stopLine === undefined) return { ...approach, ...UNMAPPED_APPROACH };
      return { ...approach, lanes: graph.lanes[stopLine]!, limitKmh: graph.limitKmh[stopLine]! };
    }),
    exitBearingsDeg: [
      ...exits.map((segment) => Math.round(bearingOf(graph, segment))),
      ...unmapped.map(({ bearingDeg }) => (bearingDeg + 180) % 360),
    ],
  };
}

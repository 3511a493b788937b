// Where an incident or works are, in words and on the map.
import type { Place } from '@traffic/contract/incidents';
import { angleBetweenDeg, lineLengthM, pointAlong, travelDirection } from '@traffic/core/geo';
import { approachLabel, bearingOf, hasFlag, pointsOf, roadLabel, roadNameOf, segmentsNear } from '@traffic/core/graph';
import type { LonLat, RoadGraph } from '@traffic/core/graph';
import { Refusal, type Phrase } from '@traffic/core/text';
import type { Network } from '../../network';
import { messages } from '../messages';

/** A finger on a zoomed-out map is not exact. */
const TAP_RADIUS_M = 120;
const SAME_TAP_M = 30;
const MOST_PLACES = 4;

function middleOf(graph: RoadGraph, segment: number): LonLat {
  const line = pointsOf(graph, segment);
  return pointAlong(line, lineLengthM(line) / 2);
}

export const placeOf = ({ graph, segmentId }: Network, segments: readonly number[]): Place => ({
  segmentIds: segments.map((segment) => segmentId(segment)),
  road: roadLabel(roadNameOf(graph, segments[0]!)),
  direction: travelDirection(bearingOf(graph, segments[0]!)),
  location: middleOf(graph, segments[0]!),
});

/** "Bağdat Caddesi, eastbound". */
export const placeLabelOf = (graph: RoadGraph, [head]: readonly number[]): Phrase =>
  approachLabel({ name: roadNameOf(graph, head!), bearingDeg: bearingOf(graph, head!) });

export function segmentInUse(network: Network, segmentId: string, field: string): number {
  const segment = network.segmentNumber(segmentId);
  if (hasFlag(network.graph, segment, 'archived')) throw new Refusal('invalid', messages.segmentDeleted, field);
  return segment;
}

/** The nearest segment of each road and direction at a point, nearest first. */
export function segmentsAtTap(graph: RoadGraph, point: LonLat): number[] {
  const matches = segmentsNear(graph, point, TAP_RADIUS_M);
  const chosen: typeof matches = [];
  for (const match of matches.filter(({ distanceM }) => distanceM <= matches[0]!.distanceM + SAME_TAP_M)) {
    const sameWay = (other: typeof match) =>
      graph.nameIndex[other.segment] === graph.nameIndex[match.segment] &&
      angleBetweenDeg(other.bearingDeg, match.bearingDeg) < 90;
    if (!chosen.some(sameWay)) chosen.push(match);
  }
  return chosen.slice(0, MOST_PLACES).map(({ segment }) => segment);
}

// The network's records as the API shows them.
import type { NetworkSummary, Segment } from '@traffic/contract/network';
import { boundsOf, type LonLat } from '@traffic/core/geo';
import {
  bearingOf,
  draftOf,
  hasFlag,
  lengthOfM,
  levelOf,
  pointsOf,
  startOf,
  type JunctionSite,
  type RoadGraph,
} from '@traffic/core/graph';
import { totalsOf, wholeRoadOf, type NetworkTotals } from '@traffic/core/network';
import type { NetworkView } from '../domain/network-types';

export function segmentView({ graph, segmentId }: NetworkView, tenantId: string, segment: number): Segment {
  const { points, fromNode, toNode, flags, ...facts } = draftOf(graph, segment);
  return {
    ...facts,
    id: segmentId(segment),
    tenantId,
    geometry: { type: 'LineString', coordinates: points },
    bearingDeg: Math.round(bearingOf(graph, segment)) % 360,
    level: levelOf(graph, segment),
    twoWay: hasFlag(graph, segment, 'twoWay'),
    archived: hasFlag(graph, segment, 'archived'),
  };
}

export const siteView = <Site extends JunctionSite>(
  { segmentId }: NetworkView,
  { nodes, approaches, ...site }: Site,
) => ({
  ...site,
  approaches: approaches.map(({ segments, ...arm }) => ({ ...arm, segmentIds: segments.map(segmentId) })),
});

export function wholeRoadView(graph: RoadGraph, start: number) {
  const { chain, segments } = wholeRoadOf(graph, start);
  return {
    segments: segments.length,
    lengthM: lengthOfM(graph, chain),
    line: [startOf(graph, chain[0]!), ...chain.flatMap((segment) => pointsOf(graph, segment).slice(1))],
  };
}

const knownTotals = new WeakMap<RoadGraph, NetworkTotals>();

export function summaryView(network: NetworkView): NetworkSummary {
  const totals = knownTotals.get(network.graph) ?? totalsOf(network.graph);
  knownTotals.set(network.graph, totals);
  const places: LonLat[] = network.junctions().map(({ location }) => location);
  if (totals.bounds) places.push([totals.bounds[0], totals.bounds[1]], [totals.bounds[2], totals.bounds[3]]);
  return {
    ...totals,
    version: network.version,
    fromOpenStreetMap: network.fromOpenStreetMap,
    junctions: network.junctions().length,
    bounds: places.length > 0 ? boundsOf(places) : null,
  };
}

// A corridor laid out on the road network, in both directions.
import { bearingDeg, type LonLat } from '@traffic/core/geo';
import { bearingOf, pointsOf, type JunctionSite, type RoadGraph } from '@traffic/core/graph';
import { approachHeading, stillHolds, traceLeg, type Leg } from './legs';

export interface CorridorRoute {
  /** Leg n joins junctions n and n + 1, in either direction. */
  outbound: Leg[];
  inbound: Leg[];
  /** By junction, the approach on which corridor traffic arrives. */
  outboundApproaches: (number | null)[];
  inboundApproaches: (number | null)[];
  path: LonLat[];
}

/** Traffic enters a corridor's end junction on the approach that points along its first leg. */
function entryApproach(graph: RoadGraph, { segments: [first], arrival }: Leg, from: JunctionSite, to: JunctionSite) {
  if (arrival === null) return null;
  return approachHeading(from, first === undefined ? bearingDeg(from.location, to.location) : bearingOf(graph, first));
}

export function routeThrough(graph: RoadGraph, sites: JunctionSite[], earlier?: CorridorRoute): CorridorRoute {
  const legBetween = (from: JunctionSite, to: JunctionSite, known?: Leg) =>
    known && stillHolds(graph, known, from, to) ? known : traceLeg(graph, from, to);
  const outbound = sites.slice(1).map((to, leg) => legBetween(sites[leg]!, to, earlier?.outbound[leg]));
  const inbound = sites.slice(1).map((from, leg) => legBetween(from, sites[leg]!, earlier?.inbound[leg]));
  const pointsAlong = ({ segments }: Leg, leg: number) =>
    segments.length > 0
      ? segments.flatMap((segment, index) => pointsOf(graph, segment).slice(index > 0 ? 1 : 0))
      : [sites[leg]!.location, sites[leg + 1]!.location];

  return {
    outbound,
    inbound,
    outboundApproaches: [
      entryApproach(graph, outbound[0]!, sites[0]!, sites[1]!),
      ...outbound.map(({ arrival }) => arrival),
    ],
    inboundApproaches: [
      ...inbound.map(({ arrival }) => arrival),
      entryApproach(graph, inbound.at(-1)!, sites.at(-1)!, sites.at(-2)!),
    ],
    path: outbound.flatMap(pointsAlong),
  };
}

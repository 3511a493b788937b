// The road from one junction of a corridor to the next.
import { angleBetweenDeg, bearingDeg, distanceM } from '@traffic/core/geo';
import { hasFlag, lengthOfM, roadClasses, startOf, walk, type JunctionSite, type RoadGraph } from '@traffic/core/graph';

/** Further apart than this, platoons have dispersed and there is nothing to coordinate. */
export const MAX_LEG_M = 5_000;

const LEAST_MAIN_CLASS = roadClasses.indexOf('tertiary');
const HEAD_ON_DEG = 45;

export interface Leg {
  /** In driving order. Empty where the network has no road between the two. */
  segments: number[];
  lengthM: number;
  /** The approach by which it enters the second junction; null where traffic cannot come that way. */
  arrival: number | null;
}

/** The approach that travels most nearly on that bearing. */
export function approachHeading({ approaches }: JunctionSite, headingDeg: number): number | null {
  const anglesDeg = approaches.map(({ bearingDeg }) => angleBetweenDeg(bearingDeg, headingDeg));
  const nearestDeg = Math.min(...anglesDeg);
  return nearestDeg <= HEAD_ON_DEG ? anglesDeg.indexOf(nearestDeg) : null;
}

function shortestLeg(graph: RoadGraph, from: JunctionSite, to: JunctionSite, leastClass: number): Leg | undefined {
  const longestM = 1.4 * distanceM(from.location, to.location) + 150;
  const leavesFirst = (segment: number) => from.nodes.includes(graph.fromNode[segment]!);
  const mayEnter = (segment: number, via: number) => {
    if (graph.roadClass[segment]! > leastClass || leavesFirst(via) || to.nodes.includes(graph.toNode[segment]!))
      return false;
    const start = startOf(graph, segment);
    return distanceM(from.location, start) + distanceM(start, to.location) <= longestM;
  };

  const legs = to.approaches.flatMap(({ segments: [stopLine] }, arrival): Leg[] => {
    if (stopLine === undefined) return [];
    const steps = walk(graph, stopLine, 'upstream', longestM, mayEnter);
    const onward = new Map(steps.map(({ segment, via }) => [segment, via]));
    const segments: number[] = [];
    let segment = leavesFirst(stopLine) ? stopLine : steps.find((step) => leavesFirst(step.segment))?.segment;
    for (; segment !== undefined; segment = onward.get(segment)) segments.push(segment);
    const lengthM = lengthOfM(graph, segments);
    return segments.length > 0 ? [{ segments, lengthM, arrival }] : [];
  });
  return legs.sort((one, other) => one.lengthM - other.lengthM)[0];
}

/** Main roads before side streets, and no long way round. With no such road, the straight line stands in for it. */
export const traceLeg = (graph: RoadGraph, from: JunctionSite, to: JunctionSite): Leg =>
  shortestLeg(graph, from, to, LEAST_MAIN_CLASS) ??
  shortestLeg(graph, from, to, roadClasses.length) ?? {
    segments: [],
    lengthM: Math.max(1, distanceM(from.location, to.location)),
    arrival: approachHeading(to, bearingDeg(from.location, to.location)),
  };

/** Whether a leg traced on an earlier graph is still the same road, so that an edit elsewhere costs no search. */
export const stillHolds = (
  graph: RoadGraph,
  { segments, arrival }: Leg,
  from: JunctionSite,
  to: JunctionSite,
): boolean =>
  arrival !== null &&
  segments.length > 0 &&
  to.approaches[arrival]?.segments[0] === segments.at(-1) &&
  from.nodes.includes(graph.fromNode[segments[0]!]!) &&
  !segments.some((segment) => hasFlag(graph, segment, 'archived'));

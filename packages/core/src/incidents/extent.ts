// The road that an incident or works cover.
import { continuationOf, lengthOfM, pointsOf, segmentsAfter, segmentsBefore, walk } from '../graph';
import type { LonLat, RoadGraph, WalkDirection } from '../graph';

/** From the head to the furthest tail, since a queue branches into side roads. Stray segments are simply added. */
export function queueLengthM(graph: RoadGraph, segments: readonly number[]): number {
  const rest = new Set(segments.slice(1));
  const steps = walk(graph, segments[0]!, 'upstream', Infinity, (segment) => rest.has(segment));
  const furthestM = steps.reduce((most, { segment, gapM }) => Math.max(most, gapM + graph.lengthM[segment]!), 0);
  for (const { segment } of steps) rest.delete(segment);
  return Math.round(furthestM + lengthOfM(graph, [segments[0]!, ...rest]));
}

/**
 * The way that most traffic takes to or from a segment, starting with that segment. It keeps to `preferred` segments
 * where it can, and where the road ends, as at a T-junction, it carries on along the most important arm.
 */
export function mainWay(
  graph: RoadGraph,
  start: number,
  direction: WalkDirection,
  lengthM: number,
  preferred: ReadonlySet<number> = new Set(),
): number[] {
  const way = new Set([start]);
  for (let segment = start, passedM = graph.lengthM[start]!; passedM < lengthM; passedM += graph.lengthM[segment]!) {
    const arms = (direction === 'upstream' ? segmentsBefore : segmentsAfter)(graph, segment);
    const straight = continuationOf(graph, segment, direction);
    const rank = (arm: number) => (preferred.has(arm) ? 0 : 100) + (arm === straight ? 0 : 1 + graph.roadClass[arm]!);
    const next = arms.sort((a, b) => rank(a) - rank(b))[0];
    if (next === undefined || way.has(next)) break;
    way.add(next);
    segment = next;
  }
  return [...way];
}

/** Joins segments that follow one another, in either order, into as few lines as that order allows. */
export function linesOf(graph: RoadGraph, segments: readonly number[]): LonLat[][] {
  const chains: number[][] = [];
  for (const segment of segments) {
    const before = chains.find((chain) => graph.toNode[chain.at(-1)!] === graph.fromNode[segment]);
    const after = chains.find((chain) => graph.fromNode[chain[0]!] === graph.toNode[segment]);
    if (before) before.push(segment);
    else if (after) after.unshift(segment);
    else chains.push([segment]);
  }
  return chains.map((chain) => chain.flatMap((segment, index) => pointsOf(graph, segment).slice(index > 0 ? 1 : 0)));
}

// Bounded walks along the road graph, with or against the traffic.
import TinyQueue from 'tinyqueue';
import { angleBetweenDeg, bearingDeg } from '../geo';
import { endOf, segmentsAfter, segmentsBefore, startOf, type RoadGraph } from './road-graph';

export type WalkDirection = 'upstream' | 'downstream';

export interface WalkStep {
  segment: number;
  /** Road between the segment that the walk began on and this one; 0 for a direct neighbour. */
  gapM: number;
  /** The segment that the walk reached this one from. */
  via: number;
}

const SHARPEST_CONTINUATION_DEG = 60;
/** Keeping the road's name outweighs this much of a bend. */
const SAME_NAME_BONUS_DEG = 40;
const CLASS_CHANGE_PENALTY_DEG = 5;

const neighboursOf = { upstream: segmentsBefore, downstream: segmentsAfter };

/** The direction of travel from a segment's start to its end. */
export const bearingOf = (graph: RoadGraph, segment: number): number =>
  bearingDeg(startOf(graph, segment), endOf(graph, segment));

/** Every branch that begins less than `withinM` away, nearest first, without the start itself. */
export function walk(
  graph: RoadGraph,
  start: number,
  direction: WalkDirection,
  withinM: number,
  mayEnter: (segment: number, via: number) => boolean = () => true,
): WalkStep[] {
  const steps: WalkStep[] = [];
  const seen = new Set([start]);
  const queue = new TinyQueue<WalkStep>([], (a, b) => a.gapM - b.gapM || a.segment - b.segment);
  const expand = (via: number, gapM: number) => {
    if (gapM >= withinM) return;
    for (const segment of neighboursOf[direction](graph, via)) {
      if (!seen.has(segment) && mayEnter(segment, via)) queue.push({ segment, gapM, via });
    }
  };
  expand(start, 0);
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (seen.has(step.segment)) continue;
    seen.add(step.segment);
    steps.push(step);
    expand(step.segment, step.gapM + graph.lengthM[step.segment]!);
  }
  return steps;
}

/** The neighbour that a driver would call the same road; undefined where the road ends, as at a T-junction. */
export function continuationOf(graph: RoadGraph, segment: number, direction: WalkDirection): number | undefined {
  const neighbours = neighboursOf[direction](graph, segment);
  if (neighbours.length <= 1) return neighbours[0];
  const heading = bearingOf(graph, segment);
  const named = graph.names[graph.nameIndex[segment]!] !== '';
  let best: number | undefined;
  let bestCost = SHARPEST_CONTINUATION_DEG;
  for (const other of neighbours) {
    const cost =
      angleBetweenDeg(heading, bearingOf(graph, other)) +
      CLASS_CHANGE_PENALTY_DEG * Math.abs(graph.roadClass[other]! - graph.roadClass[segment]!) -
      (named && graph.nameIndex[other] === graph.nameIndex[segment] ? SAME_NAME_BONUS_DEG : 0);
    if (cost < bestCost) [best, bestCost] = [other, cost];
  }
  return best;
}

/** One chain along the same road, nearest first, without the start itself. It stops once it is `lengthM` long. */
export function followRoad(graph: RoadGraph, start: number, direction: WalkDirection, lengthM: number): number[] {
  const chain = new Set([start]);
  for (let segment = start, passedM = 0; passedM < lengthM; passedM += graph.lengthM[segment]!) {
    const next = continuationOf(graph, segment, direction);
    if (next === undefined || chain.has(next)) break;
    chain.add(next);
    segment = next;
  }
  return [...chain].slice(1);
}

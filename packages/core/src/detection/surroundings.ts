// The stretches of road around a segment that the model compares.
import { angleBetweenDeg } from '../geo';
import {
  bearingOf,
  followRoad,
  lengthOfM,
  segmentsAfter,
  segmentsAt,
  segmentsBefore,
  walk,
  type RoadGraph,
  type WalkDirection,
} from '../graph';

export const bandNames = ['here', 'behind', 'farBehind', 'ahead', 'beyond', 'turnings', 'rivals'] as const;
export type BandName = (typeof bandNames)[number];

export interface Surroundings {
  /**
   * `ahead` stops at the next junction, so all its traffic has passed `here`. `turnings` are that junction's other
   * ways out, and `rivals` its other ways in.
   */
  bands: Record<BandName, number[]>;
  toSignalM: number;
  toJunctionM: number;
  fromSignalM: number;
  fromJunctionM: number;
  /** The fewest lanes just ahead, less the lanes here. */
  laneChange: number;
}

const NEAR_M = 110;
const FAR_M = 350;
const AHEAD_M = 140;
/** Stands for "none within reach". */
const OUT_OF_REACH_M = 600;

const U_TURN_DEG = 155;

const waysAt = ({ start }: RoadGraph['leaving'], node: number) => start[node + 1]! - start[node]!;

/** A provider's two directions often share only their junction nodes, so the graph alone does not show a U-turn. */
export function isUTurn(graph: RoadGraph, segment: number, neighbour: number): boolean {
  const node = graph.toNode[segment] === graph.fromNode[neighbour] ? graph.toNode[segment]! : graph.fromNode[segment]!;
  if (waysAt(graph.leaving, node) === 1 && waysAt(graph.entering, node) === 1) return false;
  return angleBetweenDeg(bearingOf(graph, segment), bearingOf(graph, neighbour)) > U_TURN_DEG;
}

export const walkWithoutUTurns: typeof walk = (graph, start, direction, withinM, mayEnter = () => true) =>
  walk(graph, start, direction, withinM, (segment, via) => !isUTurn(graph, via, segment) && mayEnter(segment, via));

function isJunction(graph: RoadGraph, arriving: number): boolean {
  const next = segmentsAfter(graph, arriving).filter((each) => !isUTurn(graph, arriving, each));
  return (
    next.length !== 1 || segmentsBefore(graph, next[0]!).filter((each) => !isUTurn(graph, each, next[0]!)).length !== 1
  );
}

/** How many segments from the start of a chain it takes to cover a length. */
function countWithin(graph: RoadGraph, chain: number[], lengthM: number): number {
  let count = 0;
  for (let passedM = 0; count < chain.length && passedM < lengthM; count++) passedM += graph.lengthM[chain[count]!]!;
  return count;
}

export function surroundingsOf(graph: RoadGraph, segment: number): Surroundings {
  const chainOf = (direction: WalkDirection) => followRoad(graph, segment, direction, FAR_M);
  const [upstream, downstream] = [chainOf('upstream'), chainOf('downstream')];
  const endsAtSignal = (each: number) => graph.signalled[graph.toNode[each]!] === 1;
  const endsAtJunction = (each: number) => isJunction(graph, each);
  const metresTo = (chain: number[], index: number) =>
    index < 0 ? OUT_OF_REACH_M : lengthOfM(graph, chain.slice(0, index));

  const junctionAt = [segment, ...downstream].findIndex(endsAtJunction);
  const aheadCount = Math.min(junctionAt < 0 ? Infinity : junctionAt, countWithin(graph, downstream, AHEAD_M));
  const rest = downstream.slice(aheadCount);
  const nearCount = countWithin(graph, upstream, NEAR_M);
  const turnsNear = junctionAt >= 0 && junctionAt === aheadCount;
  const arriving = downstream[aheadCount - 1] ?? segment;
  const turnings = turnsNear ? walkWithoutUTurns(graph, arriving, 'downstream', NEAR_M) : [];
  const waysIn = turnsNear ? [...segmentsAt(graph.entering, graph.toNode[arriving]!)] : [];
  const lanes = graph.lanes[segment]!;
  return {
    bands: {
      here: [segment],
      behind: upstream.slice(0, nearCount),
      farBehind: upstream.slice(nearCount),
      ahead: downstream.slice(0, aheadCount),
      beyond: rest.slice(0, countWithin(graph, rest, AHEAD_M)),
      turnings: turnings.map((step) => step.segment).filter((each) => !downstream.includes(each)),
      rivals: waysIn
        .filter((each) => each !== arriving)
        .flatMap((each) => [each, ...followRoad(graph, each, 'upstream', 1)]),
    },
    toSignalM: metresTo(downstream, [segment, ...downstream].findIndex(endsAtSignal)),
    toJunctionM: metresTo(downstream, junctionAt),
    fromSignalM: metresTo(upstream, upstream.findIndex(endsAtSignal)),
    fromJunctionM: metresTo(upstream, upstream.findIndex(endsAtJunction)),
    laneChange: Math.min(lanes, ...downstream.slice(0, 3).map((each) => graph.lanes[each]!)) - lanes,
  };
}

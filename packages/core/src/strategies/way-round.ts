// The cheapest way from each of several roads to any of several ends. One search against the traffic serves them all,
// and it is bounded, so the size of the city does not matter.
import TinyQueue from 'tinyqueue';
import type { Steps } from '../collections';
import { segmentsAfter, segmentsBefore, type RoadGraph } from '../graph';
import { junctionSec, mayDrive, mayTurn, type Onward } from './driving';
import type { Exposure } from './queue-growth';

const MOST_SEGMENTS_SEARCHED = 15_000;
const SEGMENTS_IN_A_STEP = 200;

export interface Costs {
  /** On the way to the turn-off. */
  approachSec(segment: number): number;
  /** After it; Infinity where a detour may not go. */
  detourSec(segment: number): number;
  exposure: Exposure;
  /** A driver is caught in the queue only once, so a route pays this times its highest exposure. */
  queueSec: number;
  longestSec: number;
}

export interface End {
  segment: number;
  costSec: number;
}

export interface WayRound {
  turnOff: number;
  segments: number[];
  /** The highest on the whole route. */
  exposure: number;
}

/** Its cost and exposure run from the start of the segment to the end of the route. */
interface Label extends End, Onward {
  exposure: number;
  next: Label | null;
}

/** Its cost and exposure run from the start of the way to the start of `first`. */
interface Exit {
  way: number;
  turnOff: number;
  first: number;
  costSec: number;
  exposure: number;
}

function exitsAlong(graph: RoadGraph, costs: Costs, segments: number[], way: number): Exit[] {
  let [passedSec, exposure] = [0, 0];
  return segments.slice(0, -1).flatMap((turnOff, index) => {
    passedSec += costs.approachSec(turnOff);
    exposure = Math.max(exposure, costs.exposure(turnOff));
    if (passedSec > costs.longestSec) return [];
    return segmentsAfter(graph, turnOff)
      .filter((first) => first !== segments[index + 1])
      .map((first) => ({ way, turnOff, first, exposure, costSec: passedSec + junctionSec(graph, turnOff, first) }));
  });
}

/** For each of `ways`, the best place to leave it and the route from there; undefined where there is none. */
export function* waysRound(
  graph: RoadGraph,
  costs: Costs,
  ways: number[][],
  ends: End[],
): Steps<(WayRound | undefined)[]> {
  const exitsOnto = new Map<number, Exit[]>();
  const bestSec = ways.map(() => costs.longestSec);
  /** What a way costs before any exit. From inside the queue, that includes its wait whatever comes after. */
  const leastSec = ways.map(() => Infinity);
  const worthSearchingSec = () => Math.max(...bestSec.map((sec, way) => sec - leastSec[way]!));
  for (const [way, segments] of ways.entries()) {
    yield;
    for (const exit of exitsAlong(graph, costs, segments, way)) {
      exitsOnto.set(exit.first, [...(exitsOnto.get(exit.first) ?? []), exit]);
      leastSec[way] = Math.min(leastSec[way]!, exit.costSec + (exit.exposure === 1 ? costs.queueSec : 0));
    }
  }
  const best: (WayRound | undefined)[] = ways.map(() => undefined);
  const joined = (before: { costSec: number; exposure: number }, next: Label) => ({
    costSec: before.costSec + next.costSec + costs.queueSec * Math.max(0, before.exposure - next.exposure),
    exposure: Math.max(before.exposure, next.exposure),
  });

  function tryExit(exit: Exit, label: Label): void {
    const { way, turnOff } = exit;
    const { costSec, exposure } = joined(exit, label);
    if (costSec >= bestSec[way]!) return;
    const segments: number[] = [];
    for (let at: Label | null = label; at; at = at.next) segments.push(at.segment);
    if (!mayDrive(graph, [...ways[way]!.slice(0, ways[way]!.indexOf(turnOff) + 1), ...segments])) return;
    bestSec[way] = costSec;
    best[way] = { turnOff, segments, exposure };
    enoughSec = worthSearchingSec();
  }

  // Dijkstra's search. It stops once no unsettled exit could beat each way's best.
  let enoughSec = worthSearchingSec();
  const settled = new Set<number>();
  const seeds = ends.map((end): Label => ({ ...end, exposure: 0, next: null }));
  const open = new TinyQueue(seeds, (a, b) => a.costSec - b.costSec || a.segment - b.segment);
  for (let next = open.pop(); next && next.costSec < enoughSec; next = open.pop()) {
    if (settled.has(next.segment)) continue;
    if (settled.add(next.segment).size >= MOST_SEGMENTS_SEARCHED) break;
    if (settled.size % SEGMENTS_IN_A_STEP === 0) yield;
    for (const exit of exitsOnto.get(next.segment) ?? []) tryExit(exit, next);
    for (const segment of segmentsBefore(graph, next.segment)) {
      if (settled.has(segment) || !mayTurn(graph, segment, next)) continue;
      const ownSec = costs.detourSec(segment) + junctionSec(graph, segment, next.segment);
      const { costSec, exposure } = joined({ costSec: ownSec, exposure: costs.exposure(segment) }, next);
      if (costSec < enoughSec) open.push({ segment, costSec, exposure, next });
    }
  }
  return best;
}

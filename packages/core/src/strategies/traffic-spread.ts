// Where the traffic of an incident's road comes from and goes to. Floating car data has no routes, so the traffic is
// split at each junction by the size of its arms, with most of it going straight on.
import TinyQueue from 'tinyqueue';
import {
  continuationOf,
  hasFlag,
  isBannedTurn,
  segmentsAfter,
  segmentsBefore,
  walk,
  type WalkDirection,
} from '../graph';
import { mayTurn } from './driving';
import { usualFlow } from './effect';
import type { Situation } from './situation';
import { headOf, isFastRoad } from './surroundings';

const STRAIGHT_ON = 2.5;
/** A queue shows where its traffic comes from: an arm counts once more for each such length of queue on it. */
const TELLING_QUEUE_M = 30;
const LEAST_SHARE = 0.004;
/** Over this distance, trips that begin or end on the way take all but 1/e of the traffic. */
const TRIP_M = { street: 3000, fastRoad: 20_000 };

export interface Branch {
  segment: number;
  /** The branch next to it on the way to the head of the incident; null for the head itself. */
  next: Branch | null;
  /** Of the traffic at the head, the share that also uses this segment. */
  share: number;
  /** Free road between it and the head; the queue does not count. */
  gapM: number;
}

/** By queued segment, the length of queue from its end backwards, side roads included. */
function queueBehindM({ graph, incident: { segments } }: Situation): Map<number, number> {
  const behindM = new Map(segments.map((segment) => [segment, graph.lengthM[segment]!]));
  for (const { segment, via } of walk(graph, segments[0]!, 'upstream', Infinity, (at) => behindM.has(at)).reverse())
    behindM.set(via, behindM.get(via)! + behindM.get(segment)!);
  return behindM;
}

/** A tree that grows from the head, each branch after its `next`. All of `mainWay` is in it, however little it carries. */
export function trafficSpread(situation: Situation, direction: WalkDirection, reachM: number, mainWay: number[]) {
  const { graph, obstructed } = situation;
  const [queued, main] = [queueBehindM(situation), new Set(mainWay)];
  const armsOf = (segment: number) => (direction === 'upstream' ? segmentsBefore : segmentsAfter)(graph, segment);
  const tripM = isFastRoad(situation) ? TRIP_M.fastRoad : TRIP_M.street;

  function weightOf(arm: number, from: Branch, straight: number | undefined): number {
    const banned = direction === 'upstream' ? !mayTurn(graph, arm, from) : isBannedTurn(graph, from.segment, arm);
    if (banned || (!main.has(arm) && (obstructed.has(arm) || hasFlag(graph, arm, 'noThroughTraffic')))) return 0;
    // A slip road carries no more than the road at its other end.
    const beyond = armsOf(arm);
    const flow = Math.min(usualFlow(graph, arm), beyond.length === 1 ? usualFlow(graph, beyond[0]!) : Infinity);
    return flow * (arm === straight ? STRAIGHT_ON : 1) * (1 + (queued.get(arm) ?? 0) / TELLING_QUEUE_M);
  }

  const tree = new Map<number, Branch>();
  const head: Branch = { segment: headOf(situation), next: null, share: 1, gapM: 0 };
  const open = new TinyQueue([head], (a, b) => b.share - a.share || a.segment - b.segment);
  for (let via = open.pop(); via; via = open.pop()) {
    const from = via.segment;
    if (tree.has(from)) continue;
    tree.set(from, via);
    const passedM = queued.has(from) ? 0 : graph.lengthM[from]!;
    const gapM = via.gapM + passedM;
    if (gapM > reachM) continue;
    const [arms, straight] = [armsOf(from), continuationOf(graph, from, direction)];
    const weights = arms.map((arm) => weightOf(arm, via, straight));
    const perWeight = (via.share * Math.exp(-passedM / tripM)) / weights.reduce((sum, weight) => sum + weight, 0);
    for (const [index, segment] of arms.entries()) {
      const share = perWeight * weights[index]!;
      if (share >= LEAST_SHARE || (share > 0 && main.has(segment))) open.push({ segment, next: via, share, gapM });
    }
  }
  return tree;
}

/** From a branch to the head. */
export function wayToHead(branch: Branch): number[] {
  const way: number[] = [];
  for (let at: Branch | null = branch; at; at = at.next) way.push(at.segment);
  return way;
}

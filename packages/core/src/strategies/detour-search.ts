// Finds the way round an incident from each message sign before it. One search backwards from the road beyond the
// incident serves every sign, and it is bounded, so the size of the city does not matter.
import TinyQueue from 'tinyqueue';
import { lengthOfM, segmentsAfter, segmentsBefore, walk } from '../graph';
import type { Detour, Situation, StrategySign } from './situation';
import { freeFlowSec, isFastRoad, liveSec, queueKmh, wayIn, wayOut } from './surroundings';

const REACH = {
  street: { signsM: 1000, rejoinM: 800, longestSec: 900 },
  fastRoad: { signsM: 4000, rejoinM: 5000, longestSec: 1800 },
};
/** Of a longer queue, only this much at its tail end is searched for signs. */
const SIGNED_QUEUE_M = 1000;
const MOST_SEGMENTS_SEARCHED = 25_000;
/** By road class: a minute on a side street counts as more than a minute on a main road. */
const RELUCTANCE = [1, 1, 1, 1.05, 1.15, 1.4, 1.8, 3];
const SIGNAL_WAIT_SEC = 10;
/** Road left to drive after rejoining counts half, because an early return serves more destinations. */
const AFTER_REJOINING = 0.5;
/** Off the main road, a sign is used only where the incident's road is normally about the quickest way on. */
const USUAL_ROUTE_SLACK = 1.15;

export interface FoundDetour extends Detour {
  sign: StrategySign;
  /** Whether the sign stands on the main way into the queue. */
  onMainWay: boolean;
  /** Against the usual way on a clear road. */
  extraSec: number;
}

export type DetourSearch = { signCount: number; detours: FoundDetour[] };

interface Label {
  segment: number;
  /** From the start of this segment on. */
  costSec: number;
  next: number | null;
}

interface Exit {
  turnOff: number;
  first: number;
  /** From the sign to the turn-off. */
  costSec: number;
}

const signalSec = ({ graph }: Situation, segment: number) =>
  graph.signalled[graph.toNode[segment]!] && !graph.signalled[graph.fromNode[segment]!] ? SIGNAL_WAIT_SEC : 0;

const costSecOf = (situation: Situation, segment: number) =>
  liveSec(situation, segment) * RELUCTANCE[situation.graph.roadClass[segment]!]! + signalSec(situation, segment);

/** The message signs that lead to the tail end of the queue, nearest first, each with the segments up to the head. */
function signsBefore(situation: Situation, queue: number[], beyondTailM: number) {
  const { graph } = situation;
  let tailEndM = 0;
  const tailEnd = queue.toReversed().filter((segment) => (tailEndM += graph.lengthM[segment]!) <= SIGNED_QUEUE_M);
  const root = tailEnd.at(-1) ?? queue.at(-1)!;
  const towardsHead = new Map(queue.slice(1).map((segment, index) => [segment, queue[index]!]));
  const found = walk(graph, root, 'upstream', lengthOfM(graph, tailEnd) + beyondTailM, (at) => at !== queue[0]).flatMap(
    ({ segment, via }) => {
      if (!towardsHead.has(segment)) towardsHead.set(segment, via);
      return situation.signsOn(segment).filter(({ kind }) => kind === 'message_sign');
    },
  );
  return found.map((sign) => {
    const way = [sign.segment];
    while (way.at(-1) !== queue[0]) way.push(towardsHead.get(way.at(-1)!)!);
    return { sign, way };
  });
}

/** Drivers already in the queue can still leave it at the next corner, but it is slow getting there. */
function exitsAlong(situation: Situation, way: number[], queued: Set<number>): Exit[] {
  const crawlKmh = Math.max(2, queueKmh(situation));
  let costSec = 0;
  return way.slice(0, -1).flatMap((turnOff, index) => {
    costSec += queued.has(turnOff) ? (3.6 * situation.graph.lengthM[turnOff]!) / crawlKmh : liveSec(situation, turnOff);
    const others = segmentsAfter(situation.graph, turnOff).filter((first) => first !== way[index + 1]);
    return others.map((first) => ({ turnOff, first, costSec }));
  });
}

/** Dijkstra's search against the traffic. It stops once no unsettled exit could beat each sign's best. */
function searchBack(
  situation: Situation,
  seeds: Label[],
  barred: (at: number) => boolean,
  exitsBySign: Exit[][],
  longestSec: number,
) {
  const signsByExit = new Map<number, { sign: number; costSec: number }[]>();
  exitsBySign.forEach((exits, sign) => {
    for (const { first, costSec } of exits)
      signsByExit.set(first, [...(signsByExit.get(first) ?? []), { sign, costSec }]);
  });
  const bestSec = exitsBySign.map((exits) => (exits.length > 0 ? longestSec : 0));
  let enoughSec = Math.max(...bestSec);

  const settled = new Map<number, Label>();
  const open = new TinyQueue(seeds, (a, b) => a.costSec - b.costSec || a.segment - b.segment);
  for (let label = open.pop(); label && label.costSec < enoughSec; label = open.pop()) {
    if (settled.has(label.segment)) continue;
    if (settled.set(label.segment, label).size >= MOST_SEGMENTS_SEARCHED) break;
    for (const { sign, costSec } of signsByExit.get(label.segment) ?? []) {
      bestSec[sign] = Math.min(bestSec[sign]!, costSec + label.costSec);
      enoughSec = Math.max(...bestSec);
    }
    for (const segment of segmentsBefore(situation.graph, label.segment)) {
      if (settled.has(segment) || barred(segment)) continue;
      open.push({ segment, costSec: label.costSec + costSecOf(situation, segment), next: label.segment });
    }
  }
  return settled;
}

export function findDetours(situation: Situation): DetourSearch {
  const { incident, obstructed } = situation;
  const reach = isFastRoad(situation) ? REACH.fastRoad : REACH.street;
  const { queue, before } = wayIn(situation, reach.signsM);
  const mainWayIn = new Set([...queue, ...before]);
  const signs = signsBefore(situation, queue, reach.signsM);
  if (signs.length === 0) return { signCount: 0, detours: [] };

  const queued = new Set(incident.segments);
  const barred = (segment: number) => queued.has(segment) || obstructed.has(segment);
  const onward = wayOut(situation, reach.rejoinM).slice(1);
  const usualSec = (segments: number[]) =>
    segments.reduce((sum, segment) => sum + freeFlowSec(situation, segment) + signalSec(situation, segment), 0);
  // Rejoining before another obstruction would only lead into the next queue.
  const seeds = onward
    .map((segment, index) => ({ segment, costSec: AFTER_REJOINING * usualSec(onward.slice(index)), next: null }))
    .slice(onward.findLastIndex(barred) + 1);
  const exitsBySign = signs.map(({ way }) => exitsAlong(situation, way, queued));
  const labels = searchBack(situation, seeds, barred, exitsBySign, reach.longestSec);

  const detours = signs.flatMap(({ sign, way }, index): FoundDetour[] => {
    const totalSec = (exit: Exit) => exit.costSec + labels.get(exit.first)!.costSec;
    const [exit] = exitsBySign[index]!.filter(({ first }) => labels.has(first)).sort(
      (a, b) => totalSec(a) - totalSec(b),
    );
    if (!exit) return [];
    const segments = [exit.first];
    for (let next = labels.get(exit.first)!.next; next !== null; next = labels.get(next)!.next) segments.push(next);

    const bypassed = [
      ...way.slice(way.indexOf(exit.turnOff) + 1),
      ...onward.slice(0, onward.indexOf(segments.at(-1)!) + 1),
    ];
    const onMainWay = mainWayIn.has(sign.segment);
    if (!onMainWay && usualSec(bypassed) > USUAL_ROUTE_SLACK * usualSec(segments)) return [];
    const detourSec = segments.reduce((sum, at) => sum + liveSec(situation, at) + signalSec(situation, at), 0);
    const extraSec = detourSec - usualSec(bypassed);
    return [{ deviceId: sign.deviceId, sign, turnOff: exit.turnOff, segments, onMainWay, extraSec }];
  });
  return { signCount: signs.length, detours };
}

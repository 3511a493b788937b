// How much traffic a set of signs sends round, what that saves, and so which signs are worth using.
import { sum, type Steps } from '../collections';
import type { RoadGraph } from '../graph';
import type { FoundDetour } from './detour-search';
import {
  ASSUMED_REMAINING_MIN,
  COUNTED_DRAINING_MIN,
  FOLLOWING_A_DETOUR,
  queueDelayVehMin,
  queueWaitSec,
  spareFlow,
  type QueueModel,
} from './effect';

const MOST_SIGNS = 8;
/** A jam on a detour also stops the traffic that was there already. */
const JAM_SPREAD = 2;

/** Those who would follow a detour have done so at the first sign that they passed. */
function flowsOf({ arriving }: QueueModel, detours: FoundDetour[]): number[] {
  const shares = new Map<FoundDetour, number>();
  for (const detour of detours.toSorted((a, b) => b.way.length - a.way.length)) {
    const earlier = [...shares].filter(([{ way }]) => way.at(-detour.way.length) === detour.sign.segment);
    shares.set(detour, Math.max(0, detour.share - sum(earlier.map(([, share]) => share))));
  }
  return detours.map((detour) => arriving * FOLLOWING_A_DETOUR * shares.get(detour)!);
}

/** In vehicles a minute, the most by which the diverted traffic exceeds what any road can take. */
function overloadOf(graph: RoadGraph, detours: FoundDetour[], flows: number[]): number {
  const loads = new Map<number, number>();
  detours.forEach(({ segments }, index) => {
    // The last segment is back on the road that this traffic always takes.
    for (const at of segments.slice(0, -1)) loads.set(at, (loads.get(at) ?? 0) + flows[index]!);
  });
  return [...loads].reduce((most, [at, load]) => Math.max(most, load - spareFlow(graph, at)), 0);
}

export function savedByDivertingVehMin(graph: RoadGraph, model: QueueModel, detours: FoundDetour[]): number {
  const flows = flowsOf(model, detours);
  const relieved = sum(detours.map((detour, index) => flows[index]! * (1 - detour.exposure)));
  const extraMin = sum(detours.map(({ extraSec }, index) => (flows[index]! * Math.max(0, extraSec)) / 60));
  return (
    queueDelayVehMin(model) -
    queueDelayVehMin({ ...model, arriving: model.arriving - relieved }) -
    // Signs stay on until the queue has drained.
    extraMin * (ASSUMED_REMAINING_MIN + COUNTED_DRAINING_MIN) -
    (JAM_SPREAD * overloadOf(graph, detours, flows) * ASSUMED_REMAINING_MIN ** 2) / 2
  );
}

/** The best sign first, then each that adds most. */
export function* chooseDetours(graph: RoadGraph, model: QueueModel, found: FoundDetour[]): Steps<FoundDetour[]> {
  // A sign that costs its followers time is soon ignored.
  const quicker = found.filter(({ exposure, extraSec }) => (1 - exposure) * queueWaitSec(model) > extraSec);
  const chosen: FoundDetour[] = [];
  for (let savedVehMin = 0; chosen.length < MOST_SIGNS;) {
    yield;
    const [best] = quicker
      .filter((detour) => !chosen.includes(detour))
      .map((detour) => ({ detour, savedVehMin: savedByDivertingVehMin(graph, model, [...chosen, detour]) }))
      .sort((a, b) => b.savedVehMin - a.savedVehMin);
    if (!best || best.savedVehMin <= savedVehMin) break;
    chosen.push(best.detour);
    savedVehMin = best.savedVehMin;
  }
  if (chosen.length > 0) return chosen;
  // An operator may know better, and then wants the signs that move most traffic. The estimate warns of the harm.
  const reachOf = ({ share, exposure }: FoundDetour) => share * (1 - exposure);
  return found
    .toSorted((a, b) => reachOf(b) - reachOf(a))
    .filter((detour, rank) => rank === 0 || reachOf(detour) > 0)
    .slice(0, MOST_SIGNS);
}

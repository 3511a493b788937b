// The road before and after an incident, and how long it takes to drive now.
import { lengthOfM, roadClasses } from '../graph';
import { mainWay } from '../incidents';
import type { Situation } from './situation';

const SLOWEST_KMH = 4;
/** Stands in for a queue's speed until probes report one; by severity. */
const ASSUMED_QUEUE_KMH = [20, 12, 7, 4];

export const headOf = ({ incident }: Situation): number => incident.segments[0]!;

/** Junctions are far apart on motorways and trunk roads, so every search reaches further there. */
export const isFastRoad = (situation: Situation): boolean =>
  situation.graph.roadClass[headOf(situation)]! <= roadClasses.indexOf('trunk');

export interface WayIn {
  /** From the head backwards to the tail of the queue. */
  queue: number[];
  /** From the tail further backwards. */
  before: number[];
}

export function wayIn(situation: Situation, beyondTailM: number, alsoPreferred: number[] = []): WayIn {
  const { graph, incident } = situation;
  const queued = new Set(incident.segments);
  const preferred = alsoPreferred.length > 0 ? new Set(alsoPreferred) : queued;
  const way = mainWay(
    graph,
    headOf(situation),
    'upstream',
    lengthOfM(graph, incident.segments) + beyondTailM,
    preferred,
  );
  const queue = way.slice(0, way.findLastIndex((segment) => queued.has(segment)) + 1);
  let passedM = 0;
  const before = way.slice(queue.length).filter((segment) => (passedM += graph.lengthM[segment]!) <= beyondTailM);
  return { queue, before };
}

/** From the head onwards, the head included. */
export const wayOut = (situation: Situation, lengthM: number, preferred: number[] = []): number[] =>
  mainWay(situation.graph, headOf(situation), 'downstream', lengthM, new Set(preferred));

/** Over the measured part of the queue, weighted as a driver feels it. Null when no probe has reported. */
export function measuredQueueKmh({ graph, incident, speedKmh }: Situation): number | null {
  let [metres, hours] = [0, 0];
  for (const segment of incident.segments) {
    const speed = speedKmh(segment);
    if (speed === null) continue;
    metres += graph.lengthM[segment]!;
    hours += graph.lengthM[segment]! / Math.max(speed, 0.5);
  }
  return hours > 0 ? metres / hours : null;
}

export const queueKmh = (situation: Situation): number =>
  measuredQueueKmh(situation) ?? ASSUMED_QUEUE_KMH[situation.incident.severity - 1]!;

export const freeFlowSec = ({ graph }: Situation, segment: number): number =>
  (3.6 * graph.lengthM[segment]!) / graph.freeFlowKmh[segment]!;

export function liveSec({ graph, speedKmh }: Situation, segment: number): number {
  const freeFlowKmh = graph.freeFlowKmh[segment]!;
  const kmh = Math.min(freeFlowKmh, Math.max(SLOWEST_KMH, speedKmh(segment) ?? freeFlowKmh));
  return (3.6 * graph.lengthM[segment]!) / kmh;
}

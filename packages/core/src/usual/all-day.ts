// What each segment does at any time of day. It answers where a half hour has little history, and starts from the
// road's class, so that a new city needs no history at all.
import type { RoadGraph } from '../graph';
import { CRAWL_KMH, padded, type MinuteFrame } from './minute-frame';

export const allDayColumns = [
  'speedKmh',
  'medianKmh',
  'variance',
  'crawlShare',
  'readings',
  'probesPerMin',
  'minutes',
] as const;
export type AllDay = Record<(typeof allDayColumns)[number], Float32Array>;

/** Speed over free flow, by road class, before there is any reading. */
const CLASS_SPEED_SHARES = [0.9, 0.85, 0.75, 0.75, 0.75, 0.75, 0.75, 0.75];
const BEFORE_SIGNAL_SHARE = 0.45;
const PRIOR_SPREAD_SHARE = 0.22;
/** The guess from the road class counts as this many readings. */
const PRIOR_READINGS = 2;
const MEMORY = 1000;
/** The running median moves this far towards each reading, and further while it is young. */
const MEDIAN_STEP_KMH = 0.03;

export const emptyAllDay = (): AllDay =>
  Object.fromEntries(allDayColumns.map((name) => [name, new Float32Array()])) as AllDay;

export function fitAllDayTo(allDay: AllDay, graph: RoadGraph): void {
  for (const name of allDayColumns) allDay[name] = padded(allDay[name], graph.segmentCount);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (allDay.readings[segment]! > 0) continue;
    const beforeSignal = graph.signalled[graph.toNode[segment]!] === 1;
    const share = beforeSignal ? BEFORE_SIGNAL_SHARE : CLASS_SPEED_SHARES[graph.roadClass[segment]!]!;
    allDay.speedKmh[segment] = allDay.medianKmh[segment] = share * graph.freeFlowKmh[segment]!;
    allDay.variance[segment] = (PRIOR_SPREAD_SHARE * graph.freeFlowKmh[segment]!) ** 2;
  }
}

export function learnAllDay(allDay: AllDay, frame: MinuteFrame, skipped: Uint8Array): void {
  const { speedKmh, medianKmh, variance, crawlShare, readings, probesPerMin, minutes } = allDay;
  for (let segment = 0; segment < frame.probes.length; segment++) {
    if (skipped[segment]) continue;
    const probes = frame.probes[segment]!;
    if (minutes[segment]! < MEMORY) minutes[segment]!++;
    probesPerMin[segment]! += (probes - probesPerMin[segment]!) / minutes[segment]!;
    if (probes === 0) continue;

    if (readings[segment]! < MEMORY) readings[segment]!++;
    const step = 1 / (readings[segment]! + PRIOR_READINGS);
    const measuredKmh = frame.speedKmh[segment]!;
    const surpriseKmh = measuredKmh - speedKmh[segment]!;
    speedKmh[segment]! += step * surpriseKmh;
    variance[segment]! += step * ((1 - step) * surpriseKmh * surpriseKmh - variance[segment]!);
    const gapKmh = measuredKmh - medianKmh[segment]!;
    medianKmh[segment]! += Math.sign(gapKmh) * Math.min(Math.abs(gapKmh) / 2, Math.max(MEDIAN_STEP_KMH, 30 * step));
    crawlShare[segment]! += step * (Number(measuredKmh <= CRAWL_KMH) - crawlShare[segment]!);
  }
}

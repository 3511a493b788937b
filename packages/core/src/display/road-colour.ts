import { isFresh } from '../readings/freshness';

/** From no data to worst, which is also the order in which roads are drawn. */
export const roadColours = ['grey', 'green', 'amber', 'red'] as const;
export type RoadColour = (typeof roadColours)[number];

const GREEN_FROM_RATIO = 0.7;
const AMBER_FROM_RATIO = 0.4;

/** Rounded, because 22.4 / 56 is 0.39999… in floating point and has to count as 0.4. */
const speedRatio = (speedKmh: number, freeFlowKmh: number): number => Math.round((speedKmh / freeFlowKmh) * 1e5) / 1e5;

/** No speed (null or NaN) is grey. A standstill is red. */
export function colourOfSpeed(speedKmh: number | null, freeFlowKmh: number): RoadColour {
  if (speedKmh === null || Number.isNaN(speedKmh)) return 'grey';
  const ratio = speedRatio(speedKmh, freeFlowKmh);
  return ratio >= GREEN_FROM_RATIO ? 'green' : ratio >= AMBER_FROM_RATIO ? 'amber' : 'red';
}

export interface ShownReading {
  speedKmh: number | null;
  coverage: number;
  /** Minutes since the epoch. */
  minute: number;
}

export const colourOfReading = (
  { speedKmh, coverage, minute }: ShownReading,
  freeFlowKmh: number,
  nowMs: number,
): RoadColour => (coverage > 0 && isFresh(minute, nowMs) ? colourOfSpeed(speedKmh, freeFlowKmh) : 'grey');

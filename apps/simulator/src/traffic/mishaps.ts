// What really happens on the road. The server is never told: it has to find these in the readings.
import type { Roads } from './roads';

export interface Mishap {
  cause: 'accident' | 'abandoned' | 'roadworks';
  segments: number[];
  /** The police have reached an accident. Until then it blocks the whole road. */
  attended?: boolean;
}

/** Traffic squeezes past at this speed, in the lanes that are left. */
const passingMps = { abandoned: 2, roadworks: 1.2 };
/** The police wave a few cars past at a time. */
const WAVED_PAST = { everySec: 60, forSec: 6 };

export function narrow(roads: Roads, { cause, segments }: Mishap): void {
  if (cause === 'accident') return;
  for (const segment of segments) {
    roads.openLanes[segment] = Math.max(1, roads.openLanes[segment]! - 1);
    roads.topSpeedMps[segment] = passingMps[cause];
  }
}

/** The segment whose far end is shut in this second, if any. */
export function shutBy({ cause, segments, attended }: Mishap, second: number): number | undefined {
  const wavedPast = attended && second % WAVED_PAST.everySec < WAVED_PAST.forSec;
  return cause === 'accident' && !wavedPast ? segments[0] : undefined;
}

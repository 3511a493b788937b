// What really happens on the road. The server is never told: it has to find these in the readings.
import type { Roads } from './roads';

export interface Mishap {
  cause: 'accident' | 'abandoned' | 'roadworks';
  segments: number[];
}

/** Traffic squeezes past at this speed, in the lanes that are left. */
const passingMps = { accident: 0.45, abandoned: 3, roadworks: 2.2 };

export function obstruct(roads: Roads, { cause, segments }: Mishap): void {
  for (const segment of segments) {
    roads.openLanes[segment] = cause === 'accident' ? 1 : Math.max(1, roads.openLanes[segment]! - 1);
    roads.topSpeedMps[segment] = passingMps[cause];
  }
}

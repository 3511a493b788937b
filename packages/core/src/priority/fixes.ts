// Tracker fixes: which to distrust, and what the rest say about where a vehicle is going.
import { bearingDeg, distanceM, type LonLat } from '../geo';

export interface Fix {
  atMs: number;
  location: LonLat;
  speedMps?: number;
  headingDeg?: number;
  accuracyM?: number;
}

export interface Track {
  atMs: number;
  location: LonLat;
  speedMps: number;
  /** The last heading while moving, since a receiver at rest reports anything. Null until it has moved. */
  headingDeg: number | null;
  /** Since the fix before; Infinity for the first. */
  intervalSec: number;
}

export type FixFault = 'no_position' | 'inaccurate' | 'old' | 'future' | 'out_of_order' | 'impossibly_fast';

/** A tracker that has been quiet for this long loses its calls, and its next fix starts afresh. */
export const SILENCE_SEC = 15;
const OLDEST_FIX_SEC = 10;
const CLOCK_AHEAD_SEC = 5;
const WORST_ACCURACY_M = 60;
const FASTEST_MPS = 70;
const POSITION_SLACK_M = 60;
/** A parked receiver drifts at up to about this speed. */
const MOVING_MPS = 2;
const SHORTEST_HEADING_BASE_M = 6;

export const isMoving = ({ speedMps }: Pick<Track, 'speedMps'>): boolean => speedMps >= MOVING_MPS;

const isRecent = (track: Track | undefined, atMs: number): track is Track =>
  track !== undefined && atMs - track.atMs <= SILENCE_SEC * 1000;

export function faultOf(fix: Fix, previous: Track | undefined, nowMs: number): FixFault | null {
  if (fix.location.every((degrees) => Math.abs(degrees) < 0.001)) return 'no_position';
  if (fix.atMs > nowMs + CLOCK_AHEAD_SEC * 1000) return 'future';
  if (fix.atMs < nowMs - OLDEST_FIX_SEC * 1000) return 'old';
  if (previous && fix.atMs < previous.atMs) return 'out_of_order';
  if ((fix.accuracyM ?? 0) > WORST_ACCURACY_M) return 'inaccurate';
  if ((fix.speedMps ?? 0) > FASTEST_MPS) return 'impossibly_fast';
  if (!isRecent(previous, fix.atMs)) return null;
  const reachM = POSITION_SLACK_M + (FASTEST_MPS * (fix.atMs - previous.atMs)) / 1000;
  return distanceM(previous.location, fix.location) > reachM ? 'impossibly_fast' : null;
}

/** What a fix leaves out is worked out from the one before. */
export function trackAfter(fix: Fix, previous: Track | undefined, nowMs: number): Track {
  // A clock that runs a little ahead must not make the fixes after it look out of order.
  const atMs = Math.min(fix.atMs, nowMs);
  const last = isRecent(previous, atMs) ? previous : undefined;
  const intervalSec = last ? (atMs - last.atMs) / 1000 : Infinity;
  const movedM = last ? distanceM(last.location, fix.location) : 0;
  const hasMoved = last && movedM >= SHORTEST_HEADING_BASE_M;
  const speedMps = fix.speedMps ?? (hasMoved ? movedM / Math.max(1, intervalSec) : 0);
  const measuredDeg = fix.headingDeg ?? (hasMoved ? bearingDeg(last.location, fix.location) : undefined);
  const headingDeg = (isMoving({ speedMps }) ? measuredDeg : undefined) ?? last?.headingDeg ?? null;
  return { atMs, location: fix.location, speedMps, headingDeg, intervalSec };
}

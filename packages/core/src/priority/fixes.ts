// Tracker fixes: which to distrust, and what the rest say about where a vehicle is going.
import { angleBetweenDeg, bearingDeg, distanceM, type LonLat } from '../geo';

export interface Fix {
  atMs: number;
  location: LonLat;
  speedMps?: number;
  headingDeg?: number;
  accuracyM?: number;
}

/** The mean of the fixes since a vehicle was last seen to move. */
interface Base {
  location: LonLat;
  atMs: number;
  fixes: number;
}

export interface Track {
  atMs: number;
  location: LonLat;
  speedMps: number;
  /** The last heading while moving, since a receiver at rest reports anything. Null until it has moved. */
  headingDeg: number | null;
  /** Since the fix before; Infinity for the first. */
  intervalSec: number;
  base: Base;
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
/** The fixes of a standing vehicle stay this close together. */
export const WANDER_M = 20;
const WANDER_PER_STATED_ERROR = 2;
/** A sharp turn ends a call, so it takes more to believe one. */
const SHARP_TURN_DEG = 45;
const SHARP_TURN_M = 30;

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

function averagedIn(base: Base, location: LonLat, atMs: number): Base {
  const fixes = base.fixes + 1;
  const mean = (before: number, value: number) => before + (value - before) / fixes;
  return {
    location: [mean(base.location[0], location[0]), mean(base.location[1], location[1])],
    atMs: mean(base.atMs, atMs),
    fixes,
  };
}

/** What a fix leaves out is worked out from the ones before, once it is further from them than a receiver wanders. */
export function trackAfter(fix: Fix, previous: Track | undefined, nowMs: number): Track {
  // A clock that runs a little ahead must not make the fixes after it look out of order.
  const atMs = Math.min(fix.atMs, nowMs);
  const { location, accuracyM = 0 } = fix;
  const afresh = { location, atMs, fixes: 1 };
  const last = isRecent(previous, atMs) ? previous : undefined;
  const from = last?.base ?? afresh;
  const movedM = distanceM(from.location, location);
  const movedDeg = bearingDeg(from.location, location);
  const turnsSharply = angleBetweenDeg(movedDeg, last?.headingDeg ?? movedDeg) > SHARP_TURN_DEG;
  const hasMoved = movedM > Math.max(turnsSharply ? SHARP_TURN_M : WANDER_M, WANDER_PER_STATED_ERROR * accuracyM);
  const measuredMps = movedM / Math.max(1, (atMs - from.atMs) / 1000);
  const speedMps = fix.speedMps ?? (hasMoved ? measuredMps : Math.min(measuredMps, last?.speedMps ?? 0));
  const measuredDeg = fix.headingDeg ?? (hasMoved ? movedDeg : undefined);
  const newDeg = isMoving({ speedMps }) ? measuredDeg : undefined;
  return {
    atMs,
    location,
    speedMps,
    headingDeg: newDeg ?? last?.headingDeg ?? null,
    intervalSec: last ? (atMs - last.atMs) / 1000 : Infinity,
    base: !last || hasMoved || newDeg !== undefined ? afresh : averagedIn(from, location, atMs),
  };
}

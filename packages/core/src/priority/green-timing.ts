// When to ask for the green: early enough for the queue to have left, and no earlier, since cross traffic waits.
import type { SignalPlan } from '../plans';
import type { Track } from './fixes';
import type { StopAhead } from './signal-map';

export interface ApproachConditions {
  plan: SignalPlan;
  /** Standing vehicles in each lane, on average; null where no sensor can tell. */
  queuePerLane: number | null;
}

const SECONDS_PER_QUEUED_VEHICLE = 2.5;
/** The green must show, and the cars ahead be up to speed, before the driver would start to brake. */
const BRAKING_SEC = 10;
const ASSUMED_QUEUE_PER_LANE = 6;
/** A call is put off only when the next fix can be counted on to come in time. */
const FREQUENT_FIXES_SEC = 3;
/** Slower than this share of free flow, the vehicle is probably in the queue already. */
const HELD_UP_SHARE = 0.6;

/** The longest that a controller may need to end another green safely. */
const changeOverSec = ({ phases }: SignalPlan): number =>
  Math.max(
    ...phases.map(
      (phase) => phase.minGreenSec + Math.max(phase.yellowSec, phase.pedestrianClearanceSec) + phase.allRedSec,
    ),
  );

export const arrivalSec = ({ distanceM, freeFlowSec }: StopAhead, { speedMps }: Track): number =>
  Math.min(freeFlowSec, distanceM / Math.max(speedMps, 0.1));

export function isTimeToCall(stop: StopAhead, track: Track, { plan, queuePerLane }: ApproachConditions): boolean {
  if (stop.rank === 'distant') return false;
  if (stop.rank === 'next') {
    const heldUp = track.speedMps * stop.freeFlowSec < HELD_UP_SHARE * stop.distanceM;
    if (heldUp || queuePerLane === null || track.intervalSec > FREQUENT_FIXES_SEC) return true;
  }
  const clearingSec = SECONDS_PER_QUEUED_VEHICLE * (queuePerLane ?? ASSUMED_QUEUE_PER_LANE);
  return arrivalSec(stop, track) <= changeOverSec(plan) + clearingSec + BRAKING_SEC;
}

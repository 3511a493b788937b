// Works out why vehicles stand: behind another, for a turn that has red, or before a full exit.
import { sum } from '../collections';
import type { Lamp } from '../plans';
import type { ApproachTraffic, Vehicle } from './approach-traffic';
import { placeOf } from './turning-shares';

export const STANDING_MS = 1;
/** With this much room ahead, a standing vehicle is not waiting for the one in front. */
const FREE_WAY_M = 17;
const REACTION_SEC = 3;
/** Further back than this from the line, a vehicle may be waiting to change lanes. */
const AT_LINE_M = 2.5;
/** What each second of standing still leaves of the belief that a vehicle wants a turn that is free to go. */
const DOUBT = 0.3;
/** The chance that a vehicle in a stop-line lane is in the wrong one. */
const WRONG_LANE_SHARE = 0.03;
const SETTLED_WITHIN_M = 20;

/** Call it once a second, with the vehicles in order from the stop line. */
export function explainStanding(traffic: ApproachTraffic, lamps: Lamp[]): void {
  const { vehicles, paths } = traffic;
  vehicles.forEach((vehicle, index) => {
    vehicle.heldBy = null;
    if (vehicle.speedMs >= STANDING_MS) {
      vehicle.stalledSec = 0;
      vehicle.exitBlocked = false;
      return;
    }
    vehicle.waitedSec++;
    let open = paths[vehicle.lane]!.stops;
    for (let ahead = index - 1; ahead >= 0 && open.length > 0; ahead--) {
      const other = vehicles[ahead]!;
      if (vehicle.distanceM - other.distanceM > FREE_WAY_M) break;
      if (!paths[vehicle.lane]!.passes[other.lane]) continue;
      open = other.lane === vehicle.lane ? [] : open.filter((stop) => !paths[other.lane]!.stops.includes(stop));
      if (open.length === 0) vehicle.heldBy = other.heldBy ?? (other.fit && other.speedMs < STANDING_MS ? other : null);
    }
    if (open.length > 0) judgeStall(traffic, vehicle, open, lamps);
    else vehicle.stalledSec = 0;
  });
}

function judgeStall(traffic: ApproachTraffic, vehicle: Vehicle, open: number[], lamps: Lamp[]): void {
  const { groups } = traffic.turning;
  const couldGo = open
    .flatMap((stop) => traffic.layout.lanes[stop]!.groups)
    .filter((group) => lamps[group] === 'protected' || vehicle.distanceM > FREE_WAY_M);
  if (couldGo.length === 0) {
    vehicle.stalledSec = Math.max(0, vehicle.stalledSec - 0.25);
    return;
  }
  if (++vehicle.stalledSec <= REACTION_SEC) return;
  vehicle.fit = groups.map((group, turn) =>
    Math.max(1e-3, (vehicle.fit?.[turn] ?? 1) * (couldGo.includes(group) ? DOUBT : 1)),
  );
  const prior = priorSharesOf(traffic, vehicle);
  vehicle.exitBlocked = vehicle.fit.every((fit, turn) => fit < 0.2 || prior[turn]! < WRONG_LANE_SHARE);
}

function priorSharesOf({ turning, layout }: ApproachTraffic, { lane, distanceM, speedMs, fit }: Vehicle): number[] {
  const learned = turning.shares[placeOf(lane, distanceM)]!;
  const own = layout.lanes[lane]!.groups;
  if (own.length === 0 || (distanceM > SETTLED_WITHIN_M && speedMs >= STANDING_MS)) return learned;
  const elsewhere = fit && distanceM > AT_LINE_M ? WRONG_LANE_SHARE : 0;
  const inLane = learned.reduce(
    (total, share, turn) => total + (own.includes(turning.groups[turn]!) ? share + 0.01 : 0),
    0,
  );
  return learned.map((share, turn) => (own.includes(turning.groups[turn]!) ? (share + 0.01) / inLane : elsewhere));
}

/** By turn, the chance that a vehicle will take it. */
export function likelyTurnsOf(traffic: ApproachTraffic, vehicle: Vehicle): number[] {
  const prior = priorSharesOf(traffic, vehicle);
  const { fit } = vehicle;
  if (!fit) return prior;

  const shares = prior.map((share, turn) => share * fit[turn]!);
  const scale = Math.min(1, sum(prior)) / (sum(shares) || 1);
  return shares.map((share) => share * scale);
}

// Turns one approach's vehicles, learned flows and platoons from upstream into packets for the queue model.
import type { ApproachTraffic, Vehicle } from './approach-traffic';
import type { StopLane } from './junction-model';
import type { Packet } from './queue-model';
import { tuning } from './tuning';
import { placeOf } from './turning-shares';

/** Platoons announced by the junctions upstream. */
export interface Inflow {
  /** Vehicles by the second in which they would reach the stop line. */
  bySec: Float64Array;
  /** Entrances beyond this distance are fed by them, to this share of their flow. */
  fromM: number;
  explainedShare: number;
}

const NEGLIGIBLE_VEHICLES = 0.04;
const SETTLED_WITHIN_M = 20;

/** Seconds to cover a distance, speeding up to the limit on the way. */
export function travelSec(distanceM: number, speedMs: number, limitMs: number): number {
  const { accelerationMs2 } = tuning;
  const topMs = Math.max(speedMs, limitMs);
  const reachedMs = Math.min(topMs, Math.sqrt(speedMs ** 2 + 2 * accelerationMs2 * distanceM));
  const speedingUpM = (reachedMs ** 2 - speedMs ** 2) / (2 * accelerationMs2);
  return (reachedMs - speedMs) / accelerationMs2 + (distanceM - speedingUpM) / topMs;
}

export class ExpectedTraffic {
  /** The approach's stop-line lanes, with their place in the junction and their turns. */
  private readonly stops: { index: number; lane: number; turns: number[] }[];
  /** By layout lane, stop and the stop's turn: the part of that turn's vehicles that use this stop. */
  private readonly parts: number[][][];

  constructor(
    private readonly traffic: ApproachTraffic,
    approach: number,
    lanes: StopLane[],
  ) {
    this.stops = lanes.flatMap(({ lane, groups, ...stop }, index) =>
      stop.approach === approach
        ? [{ index, lane, turns: groups.map((group) => traffic.turning.groups.indexOf(group)) }]
        : [],
    );
    this.parts = traffic.reaches.map((reach) =>
      this.stops.map((stop) =>
        stop.turns.map((turn) => {
          const offering = this.stops.filter(({ turns }) => turns.includes(turn));
          const reached = offering.filter(({ lane }) => reach & (1 << lane));
          const used = reached.length > 0 ? reached : offering;
          return used.includes(stop) ? 1 / used.length : 0;
        }),
      ),
    );
  }

  /** Vehicles a second in each of the approach's stop-line lanes, by the lane's groups. */
  laneFlows(): { index: number; flows: number[] }[] {
    return this.stops.map(({ index, turns }) => ({
      index,
      flows: turns.map(
        (turn) => this.traffic.flows[turn]!.perSec / this.stops.filter((stop) => stop.turns.includes(turn)).length,
      ),
    }));
  }

  addSeen(byLane: Packet[][], weight: number): void {
    const { vehicles, speedLimitMs, reaches } = this.traffic;
    const lastArrivalSec: number[] = [];
    let blocked: { reach: number; untilSec: number }[] = [];
    for (const vehicle of vehicles) {
      const { lane, distanceM, speedMs, waitedSec } = vehicle;
      const shares = this.sharesOf(vehicle);
      let arrivalSec = Math.max(travelSec(distanceM, speedMs, speedLimitMs), (lastArrivalSec[lane] ?? -1) + 0.5);
      if (vehicle.stalledSec > 3 && Math.max(...(vehicle.fit ?? [1]).filter((_, turn) => shares[turn]! > 0.05)) < 0.2) {
        blocked = [...blocked, { reach: reaches[lane]!, untilSec: arrivalSec + tuning.blockedSec }];
      }
      for (const { reach, untilSec } of blocked)
        if ((reaches[lane]! & ~reach) === 0) arrivalSec = Math.max(arrivalSec, untilSec + distanceM / 100);
      lastArrivalSec[lane] = arrivalSec;
      const urgency = weight * (1 + (waitedSec / tuning.patienceSec) ** 2);
      this.spread(byLane, lane, shares, 1, arrivalSec, urgency, speedMs > 0.4 * speedLimitMs);
    }
  }

  addUnseen(byLane: Packet[][], weight: number, inflow: Inflow | null): void {
    const { entrances, turning, speedLimitMs } = this.traffic;
    const streams = entrances.flatMap(({ flow, distanceM, backlog }, lane) => {
      if (flow.perSec < 1e-3) return [];
      const shares = turning.shares[placeOf(lane, distanceM)]!;
      const fedShare = inflow && distanceM >= inflow.fromM ? inflow.explainedShare : 0;
      const fromSec = travelSec(distanceM, speedLimitMs / 2, speedLimitMs);
      for (let left = backlog * (1 - fedShare), n = 0; left > NEGLIGIBLE_VEHICLES && n < 20; left--, n++) {
        this.spread(byLane, lane, shares, Math.min(1, left), fromSec + n, weight, false);
      }
      return [{ lane, shares, fromSec, ownFlow: flow.perSec * (1 - fedShare), fedFlow: flow.perSec * fedShare }];
    });
    const fedFlow = streams.reduce((total, stream) => total + stream.fedFlow, 0);

    this.stops.forEach((stop, n) => {
      const mix = stop.turns.map(() => 0);
      const perSec = new Float64Array(tuning.horizonSec);
      let [total, ofInflow] = [0, 0];
      for (const { lane, shares, fromSec, ownFlow, fedFlow: fed } of streams) {
        let share = 0;
        stop.turns.forEach((turn, k) => {
          const part = shares[turn]! * this.parts[lane]![n]![k]!;
          share += part;
          mix[k]! += part * (ownFlow + fed);
        });
        total += share * (ownFlow + fed);
        if (fed > 0) ofInflow += (share * fed) / fedFlow;
        for (let sec = Math.round(fromSec); sec < perSec.length; sec++) perSec[sec]! += share * ownFlow;
      }
      if (total === 0) return;
      for (let k = 0; k < mix.length; k++) mix[k]! /= total;
      let [vehicles, moment] = [0, 0];
      for (let sec = 0; sec < perSec.length; sec++) {
        const arriving = perSec[sec]! + (inflow ? inflow.bySec[sec]! * ofInflow : 0);
        vehicles += arriving;
        moment += arriving * (sec + 0.5);
        if (vehicles < (sec === perSec.length - 1 ? NEGLIGIBLE_VEHICLES : tuning.packetVehicles)) continue;
        byLane[stop.index]!.push({
          arrivalSec: moment / vehicles,
          vehicles,
          cost: vehicles * weight,
          moving: true,
          mix,
        });
        vehicles = moment = 0;
      }
    });
  }

  private sharesOf({ lane, distanceM, fit, speedMs }: Vehicle): number[] {
    const { turning, layout } = this.traffic;
    const learned = turning.shares[placeOf(lane, distanceM)]!;
    const own = layout.lanes[lane]!.groups;
    const settled = own.length > 0 && (distanceM < SETTLED_WITHIN_M || speedMs < 1);
    if (!fit && !settled) return learned;
    const shares = learned.map((share, turn) => {
      const marked = own.includes(turning.groups[turn]!);
      return (settled ? (marked ? share + 0.01 : 0) : share) * (fit?.[turn] ?? 1);
    });
    const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
    const scale = (settled ? 1 : sum(learned)) / (sum(shares) || 1);
    return shares.map((share) => share * scale);
  }

  private spread(
    byLane: Packet[][],
    lane: number,
    shares: number[],
    count: number,
    arrivalSec: number,
    urgency: number,
    moving: boolean,
  ) {
    this.stops.forEach(({ index, turns }, n) => {
      const mix = turns.map((turn, k) => shares[turn]! * this.parts[lane]![n]![k]!);
      const share = mix.reduce((total, part) => total + part, 0);
      const vehicles = share * count;
      if (vehicles < NEGLIGIBLE_VEHICLES) return;
      for (let k = 0; k < mix.length; k++) mix[k]! /= share;
      byLane[index]!.push({ arrivalSec, vehicles, cost: vehicles * urgency, moving, mix });
    });
  }
}

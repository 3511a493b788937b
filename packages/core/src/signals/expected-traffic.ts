// Turns one approach's vehicles, learned flows and platoons from upstream into packets for the queue model.
import type { ApproachTraffic } from './approach-traffic';
import type { StopLane } from './junction-model';
import type { Packet } from './queue-model';
import { likelyTurnsOf } from './standing-vehicles';
import { tuning } from './tuning';
import { placeOf } from './turning-shares';

/** Platoons announced by the junctions upstream. */
export interface Inflow {
  /** Vehicles by the second in which they would reach the stop line. */
  bySec: number[];
  /** Entrances beyond this distance are fed by them, to this share of their flow. */
  fromM: number;
  explainedShare: number;
}

/** Upstream vehicles that an approach's queue is holding up, and the stop-line lanes that are to blame. */
export interface Spillback {
  vehicles: number;
  stops: number[];
}

const NEGLIGIBLE_VEHICLES = 0.04;
/** A queue that reaches out of view comes into it at this headway. */
const BACKLOG_GAP_SEC = 2.8;
const MOST_BACKLOG = 30;

const perSec = new Float64Array(tuning.horizonSec);

/** Seconds to cover a distance, speeding up to the limit on the way. */
export function travelSec(distanceM: number, speedMs: number, limitMs: number): number {
  const { accelerationMs2 } = tuning;
  const topMs = Math.max(speedMs, limitMs);
  const reachedMs = Math.min(topMs, Math.sqrt(speedMs ** 2 + 2 * accelerationMs2 * distanceM));
  const speedingUpM = (reachedMs ** 2 - speedMs ** 2) / (2 * accelerationMs2);
  return (reachedMs - speedMs) / accelerationMs2 + (distanceM - speedingUpM) / topMs;
}

/** The neighbour's word counts, unless the vehicle goes on standing although there is said to be room. */
function blockedForSec(stalledSec: number, roomInSec: number | null): number {
  if (roomInSec !== null && roomInSec > 0) return roomInSec;
  return stalledSec > (roomInSec === null ? 3 : 8) ? tuning.blockedSec : 0;
}

export class ExpectedTraffic {
  /** The approach's stop-line lanes, with their place in the junction and their turns. */
  private readonly stops: { index: number; lane: number; turns: number[] }[];
  /** By layout lane, stop and the stop's turn: the part of that turn's vehicles that use this stop. */
  private readonly parts: number[][][];
  /** By turn, how many lanes offer it. */
  private readonly laneCounts: number[];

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
    this.laneCounts = traffic.flows.map((_, turn) => this.stops.filter(({ turns }) => turns.includes(turn)).length);
    this.parts = traffic.paths.map((path) =>
      this.stops.map((stop) =>
        stop.turns.map((turn) => {
          const offering = this.stops.filter(({ turns }) => turns.includes(turn));
          const reached = offering.filter(({ lane }) => path.stops.includes(lane));
          const used = reached.length > 0 ? reached : offering;
          return used.includes(stop) ? 1 / used.length : 0;
        }),
      ),
    );
  }

  /** Fills in vehicles a second for each of the approach's stop-line lanes, by the lane's groups. */
  setFlows(flows: number[][]): void {
    for (const { index, turns } of this.stops) {
      flows[index] = turns.map((turn) => this.traffic.flows[turn]!.perSec / this.laneCounts[turn]!);
    }
  }

  /** Adds to each group the vehicles that stand behind one whose exit is full. */
  addHeld(held: number[]): void {
    const { vehicles, turning, entrances } = this.traffic;
    for (const head of vehicles) {
      if (!head.exitBlocked || head.heldBy) continue;
      const behind = vehicles.filter(({ heldBy }) => heldBy === head);
      const waiting = 1 + behind.length + entrances[(behind.at(-1) ?? head).lane]!.backlog;
      likelyTurnsOf(this.traffic, head).forEach((share, turn) => (held[turning.groups[turn]!]! += share * waiting));
    }
  }

  /** `roomInSec` is, by group, when its exit is known to have room. */
  addSeen(byLane: Packet[][], weight: number, spillback: Spillback, roomInSec: (number | null)[]): void {
    const { vehicles, speedLimitMs, paths, turning } = this.traffic;
    const lastArrivalSec: number[] = [];
    const toBlame = vehicles.filter(({ lane }) => paths[lane]!.stops.some((stop) => spillback.stops.includes(stop)));
    for (const vehicle of vehicles) {
      const { lane, distanceM, speedMs, waitedSec } = vehicle;
      // Whatever their own turn, those behind a stalled vehicle need the green that it needs.
      const head = vehicle.heldBy ?? vehicle;
      const shares = likelyTurnsOf(this.traffic, head);
      // A driver near the limit mostly keeps their own pace.
      const paceMs = speedMs > 0.7 * speedLimitMs ? (3 * speedMs + speedLimitMs) / 4 : speedLimitMs;
      let arrivalSec = travelSec(distanceM, speedMs, paceMs);
      if (head.exitBlocked) {
        const group = turning.groups[shares.indexOf(Math.max(...shares))]!;
        arrivalSec += blockedForSec(head.stalledSec, roomInSec[group] ?? null);
      }
      arrivalSec = lastArrivalSec[lane] = Math.max(arrivalSec, (lastArrivalSec[lane] ?? -1) + 0.5);
      const holdsUp = toBlame.includes(vehicle) ? spillback.vehicles / toBlame.length : 0;
      const urgency = weight * (1 + (waitedSec / tuning.patienceSec) ** 2) + holdsUp;
      this.spread(byLane, head.lane, shares, 1, arrivalSec, urgency, speedMs > 0.4 * speedLimitMs);
    }
  }

  addUnseen(byLane: Packet[][], weight: number, inflow: Inflow | null): void {
    const { entrances, turning, speedLimitMs } = this.traffic;
    const streams = entrances.flatMap(({ flow, distanceM, backlog }, lane) => {
      if (flow.perSec < 1e-3) return [];
      const shares = turning.shares[placeOf(lane, distanceM)]!;
      const fedShare = inflow && distanceM >= inflow.fromM ? inflow.explainedShare : 0;
      const fromSec = travelSec(distanceM, speedLimitMs / 2, speedLimitMs);
      for (let left = backlog * (1 - fedShare), n = 0; left > NEGLIGIBLE_VEHICLES && n < MOST_BACKLOG; left--, n++) {
        this.spread(byLane, lane, shares, Math.min(1, left), fromSec + n * BACKLOG_GAP_SEC, weight, false);
      }
      return [{ lane, shares, fromSec, ownFlow: flow.perSec * (1 - fedShare), fedFlow: flow.perSec * fedShare }];
    });
    const fedFlow = streams.reduce((total, stream) => total + stream.fedFlow, 0);

    this.stops.forEach((stop, n) => {
      const mix = stop.turns.map(() => 0);
      perSec.fill(0);
      let total = 0;
      let ofInflow = 0;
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
      let vehicles = 0;
      let moment = 0;
      let spanSec = 0;
      for (let sec = 0; sec < perSec.length; sec++) {
        const arriving = perSec[sec]! + (inflow ? inflow.bySec[sec]! * ofInflow : 0);
        vehicles += arriving;
        moment += arriving * (sec + 0.5);
        if (vehicles > 0) spanSec++;
        const coarseness = sec < tuning.fineSec ? 1 : 2;
        const enough =
          spanSec >= coarseness * tuning.packetSec ? NEGLIGIBLE_VEHICLES : coarseness * tuning.packetVehicles;
        if (vehicles < enough) continue;
        byLane[stop.index]!.push({
          arrivalSec: moment / vehicles,
          vehicles,
          cost: vehicles * weight * tuning.unseenWeight,
          moving: true,
          mix,
        });
        vehicles = moment = spanSec = 0;
      }
    });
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

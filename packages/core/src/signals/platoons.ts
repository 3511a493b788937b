// What one junction tells the next: the vehicles that it has sent on, and those that it plans to send.
import type { ApproachTraffic } from './approach-traffic';
import { travelSec, type Inflow, type Spillback } from './expected-traffic';
import { RecentRate } from './recent-rate';
import { tuning } from './tuning';

const SENSING_RANGE_M = 200;
/** The past and the future each fill half of it. */
const RING_SEC = 128;
const PLAN_LIFE_SEC = 20;

/** Departures by signal group and second. */
export class Outflow {
  readonly flows: RecentRate[];
  /** By group: vehicles standing behind one whose exit is full. */
  readonly held: number[];
  /** By group, as told by the junction downstream: when its exit will have room. Null where none tells. */
  readonly roomInSec: (number | null)[];
  private readonly ring: Float32Array;
  private nowSec = RING_SEC;
  private plannedAtSec = -Infinity;

  constructor(groups: number) {
    this.flows = Array.from({ length: groups }, () => new RecentRate());
    this.held = this.flows.map(() => 0);
    this.roomInSec = this.flows.map(() => null);
    this.ring = new Float32Array(groups * RING_SEC);
  }

  /** One second has passed, in which vehicles of these groups left. */
  tick(departed: number[]): void {
    this.flows.forEach((flow, group) => {
      flow.tick();
      const roomInSec = this.roomInSec[group]!;
      this.roomInSec[group] = roomInSec === null || roomInSec < -PLAN_LIFE_SEC ? null : roomInSec - 1;
      this.ring[this.slot(group, 0)] = this.ring[this.slot(group, RING_SEC / 2)] = 0;
    });
    for (const group of departed) {
      this.ring[this.slot(group, 0)]!++;
      this.flows[group]!.add();
    }
    this.held.fill(0);
    this.nowSec++;
  }

  startPlan(): void {
    this.plannedAtSec = this.nowSec;
    for (let group = 0; group < this.flows.length; group++) {
      for (let sec = 0; sec < RING_SEC / 2; sec++) this.ring[this.slot(group, sec)] = 0;
    }
  }

  plan(group: number, inSec: number, vehicles: number): void {
    if (inSec < RING_SEC / 2) this.ring[this.slot(group, Math.floor(inSec))]! += vehicles;
  }

  /** Negative times are the past. A junction that is not planning is expected to send its usual flow. */
  at(group: number, inSec: number): number {
    const known = inSec < 0 || this.nowSec - this.plannedAtSec < PLAN_LIFE_SEC;
    return known && Math.abs(inSec) < RING_SEC / 2 ? this.ring[this.slot(group, inSec)]! : this.flows[group]!.perSec;
  }

  private slot(group: number, inSec: number): number {
    return group * RING_SEC + ((this.nowSec + inSec) % RING_SEC);
  }
}

export interface Feeder {
  outflow: Outflow;
  group: number;
  distanceM: number;
}

/** The vehicles from upstream that the approach's own sensor cannot see yet. */
export function inflowOf(feeders: Feeder[], { entrances, speedLimitMs }: ApproachTraffic): Inflow | null {
  if (feeders.length === 0) return null;
  const fromM = Math.min(SENSING_RANGE_M, ...feeders.map(({ distanceM }) => distanceM)) - 20;
  const seenFlow = entrances.reduce((total, { distanceM, flow }) => total + (distanceM >= fromM ? flow.perSec : 0), 0);
  const sentFlow = feeders.reduce((total, { outflow, group }) => total + outflow.flows[group]!.perSec, 0);
  if (seenFlow === 0 || sentFlow === 0) return null;
  const arrivingShare = Math.min(1, seenFlow / sentFlow);
  const bySec = Array<number>(tuning.horizonSec).fill(0);
  for (const { outflow, group, distanceM } of feeders) {
    const tripSec = Math.round(travelSec(distanceM, speedLimitMs / 2, speedLimitMs));
    const hiddenSec = Math.round(Math.max(0, distanceM - SENSING_RANGE_M) / speedLimitMs);
    for (let sec = Math.max(0, tripSec - hiddenSec); sec < bySec.length; sec++) {
      bySec[sec]! += arrivingShare * outflow.at(group, sec - tripSec);
    }
  }
  return { bySec, fromM, explainedShare: Math.min(1, sentFlow / seenFlow) };
}

/** A queue that ends this near a neighbour's stop line fills the road, since part of that distance is the junction itself. */
const FULL_WITHIN_M = 30;

function fillingVehicles({ distanceM }: Feeder, { vehicles }: ApproachTraffic) {
  return vehicles.filter((vehicle) => vehicle.speedMs < 2 && vehicle.distanceM > distanceM - FULL_WITHIN_M);
}

export function spillbackOf(feeders: Feeder[], traffic: ApproachTraffic): Spillback {
  const spillback: Spillback = { vehicles: 0, stops: [] };
  for (const feeder of feeders) {
    const held = feeder.outflow.held[feeder.group]!;
    const filling = held > 0 ? fillingVehicles(feeder, traffic) : [];
    if (filling.length > 0) spillback.vehicles += held;
    for (const { lane } of filling) spillback.stops.push(...traffic.paths[lane]!.stops);
  }
  return spillback;
}

/** `movesInSec` is, by stop-line lane, when its queue is planned to start moving. */
export function tellRoom(feeders: Feeder[], traffic: ApproachTraffic, movesInSec: number[]): void {
  for (const feeder of feeders.filter(({ distanceM }) => distanceM <= SENSING_RANGE_M)) {
    const waitsSec = fillingVehicles(feeder, traffic).map(({ lane, distanceM }) => {
      const { stops } = traffic.paths[lane]!;
      return Math.max(...stops.map((stop) => movesInSec[stop] ?? 0)) + distanceM / tuning.vehicleSpacingM;
    });
    feeder.outflow.roomInSec[feeder.group] = Math.max(0, ...waitsSec);
  }
}

// The vehicles on one approach, followed from second to second, and what they teach about its flows.
import type { ApproachLayout, Departure, Lamp, SensorReport } from '../plans';
import { RecentRate } from './recent-rate';
import { tuning } from './tuning';
import { placeOf, TurningShares } from './turning-shares';

const STANDING_MS = 1;
/** A vehicle that the sensor has lost is carried on for this long. */
const COAST_SEC = 2;
/** How far a measured position corrects the predicted one. */
const POSITION_GAIN = 0.5;
/** With this much room ahead, a standing vehicle is not waiting for the one in front. */
const FREE_WAY_M = 17;
const REACTION_SEC = 3;

export interface Vehicle {
  id: number;
  lane: number;
  distanceM: number;
  speedMs: number;
  waitedSec: number;
  /** Seconds for which it has stood although its way looked open. */
  stalledSec: number;
  /** By turn: how well its standing still on green fits that turn. Null until it has done so. */
  fit: number[] | null;
  unseenSec: number;
  places: number[];
}

/** Where vehicles come into view on a lane. */
export interface Entrance {
  flow: RecentRate;
  distanceM: number;
  /** Vehicles thought to be queueing out of view. */
  backlog: number;
}

export class ApproachTraffic {
  /** Nearest the stop line first. */
  vehicles: Vehicle[] = [];
  readonly turning: TurningShares;
  /** By lane. */
  readonly entrances: Entrance[];
  /** By turn. */
  readonly flows: RecentRate[];
  /** By lane, a bit for each stop-line lane that it leads to. */
  readonly reaches: number[];
  readonly speedLimitMs: number;
  /** The groups of the vehicles that crossed the stop line in the last second. */
  departed: number[] = [];
  private readonly byId = new Map<number, Vehicle>();

  constructor(readonly layout: ApproachLayout) {
    this.turning = new TurningShares(layout);
    this.entrances = layout.lanes.map(() => ({ flow: new RecentRate(), distanceM: 0, backlog: 0 }));
    this.flows = this.turning.groups.map(() => new RecentRate());
    this.reaches = layout.lanes.map(({ leadsTo }, lane) =>
      (leadsTo ?? [lane]).reduce((bits, to) => bits | (1 << to), 0),
    );
    this.speedLimitMs = Math.max(layout.speedLimitKmh, 10) / 3.6;
  }

  get queue(): number {
    return this.vehicles.reduce((count, { speedMs }) => count + Number(speedMs < 2 * STANDING_MS), 0);
  }

  /** One second has passed; `reports` are the usable ones that came in it. */
  update(reports: SensorReport[], lamps: Lamp[]): void {
    this.departed = [];
    for (const vehicle of this.vehicles) vehicle.unseenSec++;
    for (const report of reports) for (const departure of report.departures ?? []) this.depart(departure);
    const latest = reports.at(-1);
    if (latest) this.see(latest);
    this.vehicles = this.vehicles.filter((vehicle) => this.byId.has(vehicle.id) && this.carryOn(vehicle, !!latest));
    this.vehicles.sort((a, b) => a.distanceM - b.distanceM);
    this.watchStanding(lamps);
    for (const flow of this.flows) flow.tick();
    for (const entrance of this.entrances) entrance.flow.tick();
  }

  /** For when the sensor is set aside or replaced by another. What has been learned stays. */
  forgetVehicles(): void {
    this.vehicles = [];
    this.byId.clear();
  }

  private depart({ id, group }: Departure): void {
    const turn = this.turning.groups.indexOf(group);
    if (turn < 0) return;
    this.flows[turn]!.add();
    this.departed.push(group);
    for (const place of this.byId.get(id)?.places ?? []) this.turning.learn(place, group);
    this.byId.delete(id);
  }

  private see({ vehicles = [], ageSec = 0 }: SensorReport): void {
    for (const { id, lane: reportedLane, distanceM: reportedM, speedKmh } of vehicles) {
      const lane = this.entrances[reportedLane] ? reportedLane : 0;
      const speedMs = speedKmh / 3.6;
      const distanceM = Math.max(0, reportedM - speedMs * ageSec);
      const vehicle = this.byId.get(id) ?? this.enter(id, lane, distanceM + speedMs);
      const predictedM = Math.max(0, vehicle.distanceM - speedMs);
      vehicle.distanceM = predictedM + POSITION_GAIN * (distanceM - predictedM);
      vehicle.lane = lane;
      vehicle.speedMs = speedMs;
      vehicle.unseenSec = 0;
      const place = placeOf(lane, vehicle.distanceM);
      if (!vehicle.places.includes(place)) vehicle.places.push(place);
    }
  }

  private enter(id: number, lane: number, distanceM: number): Vehicle {
    const vehicle = {
      id,
      lane,
      distanceM,
      speedMs: 0,
      waitedSec: 0,
      stalledSec: 0,
      fit: null,
      unseenSec: 0,
      places: [],
    };
    this.byId.set(id, vehicle);
    this.vehicles.push(vehicle);
    const entrance = this.entrances[lane]!;
    entrance.distanceM += (distanceM - entrance.distanceM) * (entrance.flow.perSec === 0 ? 1 : 0.2);
    entrance.backlog = Math.max(0, entrance.backlog - 1);
    entrance.flow.add();
    return vehicle;
  }

  private carryOn(vehicle: Vehicle, sensorSpoke: boolean): boolean {
    if (vehicle.unseenSec === 0) return true;
    vehicle.distanceM = Math.max(0, vehicle.distanceM - vehicle.speedMs);
    if (vehicle.unseenSec <= COAST_SEC || !sensorSpoke) return true;
    this.byId.delete(vehicle.id);
    // Lost at the stop line, it most likely crossed: some sensors report no departures.
    if (vehicle.distanceM > 0) for (const place of vehicle.places) this.turning.learn(place, null);
    else this.flows.forEach((flow, turn) => flow.add(this.turning.shares[placeOf(vehicle.lane, 0)]![turn]));
    return false;
  }

  private watchStanding(lamps: Lamp[]): void {
    let fullEntrances = 0n;
    this.vehicles.forEach((vehicle, index) => {
      if (vehicle.speedMs >= STANDING_MS) {
        vehicle.stalledSec = 0;
        return;
      }
      vehicle.waitedSec++;
      const entrance = this.entrances[vehicle.lane]!;
      if (vehicle.waitedSec > 2 && vehicle.distanceM > entrance.distanceM - 2 * tuning.vehicleSpacingM) {
        fullEntrances |= 1n << BigInt(vehicle.lane);
      }
      this.judgeStall(vehicle, index, lamps);
    });
    this.entrances.forEach((entrance, lane) => {
      if (fullEntrances && fullEntrances & (1n << BigInt(lane))) entrance.backlog += entrance.flow.perSec;
      else entrance.backlog *= 0.95;
    });
  }

  /** A vehicle that stays put on green with room ahead is waiting for another turn, or its exit is full. */
  private judgeStall(vehicle: Vehicle, index: number, lamps: Lamp[]): void {
    const { groups } = this.turning;
    let heldUp = 0;
    for (let ahead = index - 1; ahead >= 0; ahead--) {
      const other = this.vehicles[ahead]!;
      if (vehicle.distanceM - other.distanceM > FREE_WAY_M) break;
      heldUp |= other.lane === vehicle.lane ? -1 : other.speedMs < STANDING_MS ? this.reaches[other.lane]! : 0;
    }
    const open = this.reaches[vehicle.lane]! & ~heldUp;
    const isOpen = (group: number) =>
      this.layout.lanes.some((lane, n) => n < 31 && open & (1 << n) && lane.groups.includes(group));
    const couldGo = open
      ? groups.filter((group) => isOpen(group) && (lamps[group] === 'protected' || vehicle.distanceM > FREE_WAY_M))
      : [];
    if (couldGo.length === 0) {
      vehicle.stalledSec = open ? Math.max(0, vehicle.stalledSec - 0.25) : 0;
      return;
    }
    if (++vehicle.stalledSec <= REACTION_SEC) return;
    vehicle.fit = groups.map((group, turn) =>
      Math.max(1e-3, (vehicle.fit?.[turn] ?? 1) * (couldGo.includes(group) ? 0.3 : 1)),
    );
  }
}

// The vehicles on one approach, followed from second to second, and what they teach about its flows.
import { lanePathsOf } from '../plans';
import type { ApproachLayout, Departure, Lamp, LanePath, SensorReport } from '../plans';

import { RecentRate } from './recent-rate';
import { explainStanding, STANDING_MS } from './standing-vehicles';
import { tuning } from './tuning';
import { placeOf, TurningShares } from './turning-shares';

const CRAWLING_MS = 5;
/** A vehicle that the sensor has lost is carried on for this long. */
const COAST_SEC = 2;
/** How far a measured position corrects the predicted one. */
const POSITION_GAIN = 0.5;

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
  /** It stood still on a protected green for every turn that it might take. */
  exitBlocked: boolean;
  /** The stalled vehicle at the head of the queue that it stands in. */
  heldBy: Vehicle | null;
  unseenSec: number;
  places: number[];
}

/** Where vehicles come into view on a lane. */
interface Entrance {
  flow: RecentRate;
  distanceM: number;
  /** Vehicles thought to be queueing out of view. */
  backlog: number;
  /** For how long vehicles have been entering nose to tail, and for how long none has. */
  crowdedSec: number;
  freeSec: number;
}

export class ApproachTraffic {
  /** Nearest the stop line first. */
  vehicles: Vehicle[] = [];
  readonly turning: TurningShares;

  /** By lane. */
  readonly entrances: Entrance[];
  /** By turn. */
  readonly flows: RecentRate[];
  /** By lane. */
  readonly paths: LanePath[];
  readonly speedLimitMs: number;
  /** The groups of the vehicles that crossed the stop line in the last second. */
  departed: number[] = [];
  /** The groups of those held up inside the junction. */
  inside: number[] = [];
  private readonly byId = new Map<number, Vehicle>();

  constructor(readonly layout: ApproachLayout) {
    this.turning = new TurningShares(layout);

    this.entrances = layout.lanes.map(() => ({
      flow: new RecentRate(),
      distanceM: 0,
      backlog: 0,
      crowdedSec: 0,
      freeSec: 0,
    }));
    this.flows = this.turning.groups.map(() => new RecentRate());
    this.paths = lanePathsOf(layout);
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
    this.inside = latest?.inside ?? [];
    this.vehicles = this.vehicles.filter((vehicle) => this.byId.has(vehicle.id) && this.carryOn(vehicle, !!latest));
    this.vehicles.sort((a, b) => a.distanceM - b.distanceM);
    explainStanding(this, lamps);
    this.watchEntrances();
    for (const flow of this.flows) flow.tick();
    for (const entrance of this.entrances) entrance.flow.tick();
  }

  /** For when the sensor is set aside or replaced by another. What has been learned stays. */
  forgetVehicles(): void {
    this.vehicles = [];
    this.inside = [];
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
      exitBlocked: false,
      heldBy: null,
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
    if (vehicle.distanceM > tuning.vehicleSpacingM) for (const place of vehicle.places) this.turning.learn(place, null);
    else this.flows.forEach((flow, turn) => flow.add(this.turning.shares[placeOf(vehicle.lane, 0)]![turn]));
    return false;
  }

  private watchEntrances(): void {
    for (const entrance of this.entrances) entrance.freeSec++;
    for (const { lane, speedMs, distanceM } of this.vehicles) {
      const entrance = this.entrances[lane]!;
      if (speedMs < CRAWLING_MS && distanceM > entrance.distanceM - 2 * tuning.vehicleSpacingM) entrance.freeSec = 0;
    }
    for (const entrance of this.entrances) {
      if (entrance.freeSec > 2) entrance.backlog = entrance.crowdedSec = 0;
      else if (++entrance.crowdedSec > 4) entrance.backlog += entrance.flow.perSec;
    }
  }
}

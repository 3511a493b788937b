// What the sensors of one approach make of SUMO's vehicles. They see 200 m, and know no routes.
import { lanePathsOf, type LanePath, type SensorReport } from '@traffic/core/plans';
import { seededRandom, type Random } from '@traffic/core/random';
import { SENSING_RANGE_M, type ApproachZone } from './approach-zone';
import { loopPlacesOf, readLoop, type LoopPlace, type Movement } from './loop-emulation';
import type { SumoVehicle, VehiclesByLane } from './simulation';

export const sensingKinds = ['tracked', 'noisy', 'loops'] as const;
export type SensingKind = (typeof sensingKinds)[number];

const noise = { missedShare: 0.1, positionErrorM: 3 };
const PRESENCE_RANGE_M = 12;
const HELD_UP_MS = 3;

interface Seen extends Movement {
  /** The lane that it was in a second ago. */
  laneBefore: number;
}

export class ApproachSensors {
  /** The groups that someone stands waiting for, as the cabinet's own stop-line detectors would call them. */
  waitingGroups: number[] = [];
  private seen = new Map<SumoVehicle, Seen>();
  /** A noisy sensor misses a vehicle for the whole of its approach. */
  private readonly missed = new WeakSet<SumoVehicle>();
  private heldBack: SensorReport;
  private readonly loopPlaces: LoopPlace[];
  private readonly random: Random;
  private readonly paths: LanePath[];

  constructor(
    private readonly zone: ApproachZone,
    private readonly approach: number,
    private readonly kind: SensingKind,
    seed: number,
  ) {
    this.loopPlaces = loopPlacesOf(zone);
    this.random = seededRandom(seed);
    this.paths = lanePathsOf(zone.layout);
    this.heldBack = { approach, vehicles: [] };
  }

  read(vehiclesByLane: VehiclesByLane): SensorReport {
    const departures = this.follow(vehiclesByLane);
    const { approach, random } = this;
    const approaching = [...this.seen].filter(([, { toM }]) => toM >= 0);
    this.waitingGroups = approaching.flatMap(([{ speedMs }, { lane, toM }]) =>
      speedMs < 1 && toM < PRESENCE_RANGE_M ? this.paths[lane]!.groups : [],
    );
    if (this.kind === 'loops') return { approach, loops: this.readLoops() };
    const errorM = () => (this.kind === 'noisy' ? random.normal(0, noise.positionErrorM) : 0);
    const vehicles = approaching
      .filter(([vehicle]) => !this.missed.has(vehicle))
      .map(([{ serial, speedMs }, { lane, toM }]) => ({
        id: serial,
        lane,
        distanceM: Math.min(SENSING_RANGE_M, Math.max(0, toM + errorM())),
        speedKmh: 3.6 * speedMs,
      }));
    const inside: number[] = [];
    for (const [lane, group] of this.zone.inside) {
      for (const vehicle of vehiclesByLane.get(lane) ?? [])
        if (vehicle.speedMs < HELD_UP_MS && !this.missed.has(vehicle)) inside.push(group);
    }
    if (this.kind === 'tracked') return { approach, vehicles, departures, inside };
    const late = this.heldBack;
    this.heldBack = { approach, vehicles, departures, inside, ageSec: 1 };
    return late;
  }

  /** Keeps a vehicle until its tail has left the stop line, and returns those whose front has just crossed it. */
  private follow(vehiclesByLane: VehiclesByLane) {
    const before = this.seen;
    this.seen = new Map();
    for (const [sumoLane, { lane, startM }] of this.zone.lanes) {
      for (const vehicle of vehiclesByLane.get(sumoLane) ?? []) {
        const toM = Math.max(0, startM - vehicle.positionM);
        if (toM > SENSING_RANGE_M) continue;
        const last = before.get(vehicle);
        if (!last && this.kind === 'noisy' && this.random.chance(noise.missedShare)) this.missed.add(vehicle);
        const [fromM, laneBefore] = [last?.toM ?? toM + vehicle.speedMs, last?.lane ?? lane];
        this.seen.set(vehicle, { lane, laneBefore, fromM, toM, lengthM: vehicle.lengthM });
      }
    }
    const departures = [];
    for (const [vehicle, last] of before) {
      const exit = vehicle.lane && this.zone.exits.get(vehicle.lane);
      if (this.seen.has(vehicle) || !exit || last.toM < -last.lengthM) continue;
      if (last.toM >= 0 && !this.missed.has(vehicle)) departures.push({ id: vehicle.serial, group: exit.group });
      const toM = Math.min(-0.01, last.toM - vehicle.speedMs);
      this.seen.set(vehicle, {
        ...last,
        lane: last.toM >= 0 ? exit.lane : last.lane,
        laneBefore: last.lane,
        fromM: last.toM,
        toM,
      });
    }
    return departures;
  }

  private readLoops() {
    const movements = [...this.seen.values()];
    return this.loopPlaces.map((place) =>
      readLoop(place, movements, (movement) => {
        const { lane, laneBefore } = movement as Seen;
        if (place.distanceM === 0) return this.paths[lane]!.stops[0]!;
        // The body of a vehicle that has just entered the next lane still lies in the one before.
        return laneBefore === place.lane && this.zone.layout.lanes[laneBefore]!.leadsTo ? laneBefore : lane;
      }),
    );
  }
}

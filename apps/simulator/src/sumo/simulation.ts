// A running SUMO model, stepped a second at a time.
import type { SumoLane, SumoModel } from './model';
import { startSumo, type SumoProcess } from './sumo-process';
import type { TraciClient } from './traci-client';
import { TraciError, traciValue } from './traci-wire';

const variables = {
  end: 0x1d,
  lamps: 0x20,
  speed: 0x40,
  position: 0x42,
  angle: 0x43,
  length: 0x44,
  vehicleClass: 0x49,
  lane: 0x51,
  lanePosition: 0x56,
  time: 0x66,
  expectedVehicles: 0x7d,
};

/** The truth about a vehicle. Control never sees it, only what sensors make of it. */
export interface SumoVehicle {
  id: string;
  /** Counts up in order of appearance. */
  serial: number;
  vehicleClass: string;
  lengthM: number;
  /** Null while it is parked or teleporting. */
  lane: SumoLane | null;
  /** Of its front, from the start of the lane. */
  positionM: number;
  speedMs: number;
}

/** In the network's own metres; the bearing is clockwise from north. */
export interface VehiclePosition {
  x: number;
  y: number;
  bearingDeg: number;
}

export type VehiclesByLane = Map<SumoLane | null, SumoVehicle[]>;

export class Simulation {
  /** Each keeps its object from one second to the next. */
  vehicles = new Map<string, SumoVehicle>();
  timeSec = 0;
  /** Null when the config sets no end: the run then lasts until the last vehicle has arrived. */
  endSec: number | null = null;
  vehiclesSeen = 0;
  private readonly shownLamps = new Map<string, string>();

  private constructor(
    private readonly model: SumoModel,
    private readonly sumo: SumoProcess,
  ) {}

  /** Runs `use` on the model, then lets SUMO write its outputs. `options` are added to SUMO's command line. */
  static async run<Result>(model: SumoModel, options: string[], use: (simulation: Simulation) => Promise<Result>) {
    const sumo = await startSumo(model.configFile, options);
    try {
      const simulation = new Simulation(model, sumo);
      await simulation.begin();
      const result = await use(simulation);
      await sumo.traci.close();
      const failure = await sumo.exited;
      if (failure) throw failure;
      return result;
    } catch (error) {
      // When SUMO itself gave up, its own words say more than a closed connection does.
      const closedInOrder = await sumo.traci.close().then(
        () => true,
        () => false,
      );
      if (!closedInOrder) sumo.kill();
      const failure = await sumo.exited;
      throw error instanceof TraciError ? (failure ?? error) : error;
    }
  }

  get traci(): TraciClient {
    return this.sumo.traci;
  }

  async finished(): Promise<boolean> {
    if (this.endSec !== null) return this.timeSec >= this.endSec;
    return (
      this.vehicles.size === 0 && (await this.traci.get('simulation', [[variables.expectedVehicles, '']]))[0] === 0
    );
  }

  /** `lamps` has one of SUMO's letters for each link. */
  showLamps(signalId: string, lamps: string): void {
    if (this.shownLamps.get(signalId) !== lamps)
      this.traci.set('signal', variables.lamps, signalId, traciValue.text(lamps));
    this.shownLamps.set(signalId, lamps);
  }

  async step(): Promise<void> {
    const before = this.vehicles;
    const added: SumoVehicle[] = [];
    this.vehicles = new Map();
    for (const [id, laneId, positionM, speedMs] of await this.traci.step(++this.timeSec)) {
      let vehicle = before.get(id);
      if (!vehicle) {
        vehicle = {
          id,
          serial: this.vehiclesSeen++,
          vehicleClass: '',
          lengthM: 0,
          lane: null,
          positionM: 0,
          speedMs: 0,
        };
        added.push(vehicle);
      }
      vehicle.lane = this.model.lanes.get(laneId as string) ?? null;
      vehicle.positionM = positionM as number;
      vehicle.speedMs = speedMs as number;
      this.vehicles.set(id, vehicle);
    }
    for (const [vehicle, vehicleClass, lengthM] of await this.askEach(
      added,
      variables.vehicleClass,
      variables.length,
    )) {
      Object.assign(vehicle, { vehicleClass, lengthM });
    }
  }

  vehiclesByLane(): VehiclesByLane {
    const byLane: VehiclesByLane = new Map();
    for (const vehicle of this.vehicles.values()) {
      if (!byLane.get(vehicle.lane)?.push(vehicle)) byLane.set(vehicle.lane, [vehicle]);
    }
    return byLane;
  }

  /** What a tracker in each of these vehicles would say. */
  async positionsOf(vehicles: SumoVehicle[]): Promise<VehiclePosition[]> {
    return (await this.askEach(vehicles, variables.position, variables.angle)).map(([, position, bearingDeg]) => {
      const [x, y] = position as [number, number];
      return { x, y, bearingDeg: bearingDeg as number };
    });
  }

  private async begin(): Promise<void> {
    const times = await this.traci.get('simulation', [
      [variables.time, ''],
      [variables.end, ''],
    ]);
    const [timeSec, endSec] = times as [number, number];
    this.timeSec = Math.floor(timeSec);
    this.endSec = endSec < 0 ? null : endSec;
    await this.traci.subscribeToVehicles([variables.lane, variables.lanePosition, variables.speed]);
  }

  private async askEach(vehicles: SumoVehicle[], one: number, other: number) {
    const questions = vehicles.flatMap(({ id }): [number, string][] => [
      [one, id],
      [other, id],
    ]);
    const values = await this.traci.get('vehicle', questions);
    return vehicles.map((vehicle, n) => [vehicle, values[2 * n], values[2 * n + 1]] as const);
  }
}

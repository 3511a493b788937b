// Makes likely vehicles out of loop counts: each is born at an advance loop, joins the queue, and leaves at a stop-line loop.
import { isGreen, lanePathsOf } from '../plans';
import type { ApproachLayout, Departure, Lamp, LanePath, LoopReading, SensorReport } from '../plans';
import { tuning } from './tuning';

const STOP_LOOP_WITHIN_M = 8;
const COVERED = 0.9;
/** A vehicle that should have reached an empty stop-line loop this long ago has gone another way. */
const OVERDUE_SEC = 3;

interface Likely {
  id: number;
  lane: number;
  distanceM: number;
  speedMs: number;
  onLoop: boolean;
  overdueSec: number;
}

export class LoopTracker {
  private vehicles: Likely[] = [];
  private departures: Departure[] = [];
  private serial = 0;

  private readonly paths: LanePath[];

  constructor(private readonly layout: ApproachLayout) {
    this.paths = lanePathsOf(layout);
  }

  /** Call it with each second's readings. */
  follow(approach: number, loops: LoopReading[], lamps: Lamp[]): SensorReport {
    const known = loops.filter(({ lane }) => this.layout.lanes[lane]);
    const atLine = known.filter(({ distanceM }) => distanceM < STOP_LOOP_WITHIN_M);
    this.departures = [];
    this.drive();
    for (const loop of known) if (loop.distanceM >= STOP_LOOP_WITHIN_M) this.readAdvanceLoop(loop);
    for (const loop of atLine) this.readStopLoop(loop, lamps);
    this.vehicles = this.vehicles.filter((vehicle) => {
      const lanes = this.stopLanesOf(vehicle.lane);
      const loopsAhead = atLine.filter(({ lane }) => lanes.includes(lane));
      // With no loop at the line, only a green can take a vehicle away.
      const shouldBeGone =
        loopsAhead.length > 0
          ? loopsAhead.every(({ occupancy }) => occupancy === 0)
          : this.greenGroups(lanes[0]!, lamps).length > 0;
      const due = !vehicle.onLoop && vehicle.distanceM <= STOP_LOOP_WITHIN_M && shouldBeGone;
      vehicle.overdueSec = due ? vehicle.overdueSec + 1 : 0;
      return vehicle.overdueSec < OVERDUE_SEC;
    });
    const vehicles = this.vehicles.map(({ id, lane, distanceM, speedMs }) => ({
      id,
      lane,
      distanceM,
      speedKmh: 3.6 * speedMs,
    }));
    return { approach, vehicles, departures: this.departures };
  }

  /** Each follows the one ahead, which it reacts to a second late, and stops short of the stop-line loop. */
  private drive(): void {
    const tailM: number[] = [];
    for (const vehicle of this.vehicles.sort((a, b) => a.distanceM - b.distanceM)) {
      const lanes = this.stopLanesOf(vehicle.lane);
      const lane = lanes.reduce((a, b) => ((tailM[b] ?? 0) < (tailM[a] ?? 0) ? b : a));
      const roomM = vehicle.distanceM - (tailM[lane] ?? 4);
      tailM[lane] = vehicle.distanceM + tuning.vehicleSpacingM;
      if (vehicle.onLoop) continue;
      const wantedMs = Math.min(this.layout.speedLimitKmh / 3.6, vehicle.speedMs + tuning.accelerationMs2);
      const movedM = Math.max(0, Math.min(wantedMs, roomM));
      vehicle.distanceM -= movedM;
      vehicle.speedMs = movedM;
    }
  }

  private readAdvanceLoop({ lane, distanceM, count, occupancy }: LoopReading): void {
    const limitMs = this.layout.speedLimitKmh / 3.6;
    const speedMs = occupancy >= COVERED ? limitMs / 3 : limitMs;
    for (let n = 0; n < count; n++) this.add(lane, distanceM, speedMs);
  }

  private readStopLoop({ lane, count, occupancy }: LoopReading, lamps: Lamp[]): void {
    const green = this.greenGroups(lane, lamps);
    let onLoop = this.vehicles.find((vehicle) => vehicle.onLoop && vehicle.lane === lane);
    const leave = () => {
      if (!onLoop) return;
      const groups = green.length > 0 ? green : this.layout.lanes[lane]!.groups;
      this.departures.push({ id: onLoop.id, group: groups[onLoop.id % groups.length] ?? 0 });
      this.vehicles.splice(this.vehicles.indexOf(onLoop), 1);
      onLoop = undefined;
    };
    if (onLoop) onLoop.speedMs = 0;
    for (let n = Math.max(count, Number(!onLoop && occupancy >= COVERED)); n > 0; n--) {
      leave();
      const free = this.vehicles.filter((vehicle) => !vehicle.onLoop);
      onLoop =
        free.find((vehicle) => this.stopLanesOf(vehicle.lane).includes(lane)) ??
        free.find(({ distanceM }) => distanceM < 2 * STOP_LOOP_WITHIN_M) ??
        this.add(lane, 1, 0);
      Object.assign(onLoop, {
        lane,
        distanceM: 1,
        onLoop: true,
        speedMs: green.length > 0 ? Math.max(5, onLoop.speedMs) : 0,
      });
    }
    if (count === 0 && occupancy < COVERED) leave();
  }

  private add(lane: number, distanceM: number, speedMs: number): Likely {
    const vehicle = { id: this.serial++, lane, distanceM, speedMs, onLoop: false, overdueSec: 0 };
    this.vehicles.push(vehicle);
    return vehicle;
  }

  private greenGroups(lane: number, lamps: Lamp[]): number[] {
    return this.layout.lanes[lane]?.groups.filter((group) => isGreen(lamps[group])) ?? [];
  }

  private stopLanesOf(lane: number): number[] {
    const { stops } = this.paths[lane]!;
    return stops.length > 0 ? stops : [lane];
  }
}

// Makes likely vehicles out of loop counts: each is born at an advance loop, joins the queue, and leaves at a stop-line loop.
import { sum } from '../collections';
import { isGreen, lanePathsOf } from '../plans';
import type { ApproachLayout, Departure, Lamp, LanePath, LoopReading, SensorReport } from '../plans';
import { RecentRate } from './recent-rate';
import { tuning } from './tuning';

const STOP_LOOP_WITHIN_M = 8;
const COVERED = 0.9;
/** A vehicle that should have reached an empty stop-line loop this long ago has gone another way. */
const OVERDUE_SEC = 3;
/** A loop that stays covered for this long has a vehicle standing on it. */
const STANDING_SEC = 3;
/** No queue is guessed to be longer than this. */
const LONGEST_GUESS_M = 100;

interface Likely {
  id: number;
  lane: number;
  distanceM: number;
  speedMs: number;
  onLoop: boolean;
  overdueSec: number;
}

/** What one loop has shown lately. */
interface LoopHistory {
  flow: RecentRate;
  coveredSec: number;
  /** At a stop line: the part of a vehicle that is thought to have joined its queue without passing an advance loop. */
  uncounted: number;
}

const isAtLine = ({ distanceM }: LoopReading) => distanceM < STOP_LOOP_WITHIN_M;

export class LoopTracker {
  private vehicles: Likely[] = [];
  private departures: Departure[] = [];
  private serial = 0;
  private readonly histories = new Map<string, LoopHistory>();
  private readonly paths: LanePath[];

  constructor(private readonly layout: ApproachLayout) {
    this.paths = lanePathsOf(layout);
  }

  /** Call it with each second's readings. */
  follow(approach: number, loops: LoopReading[], lamps: Lamp[]): SensorReport {
    const known = loops.filter(({ lane }) => this.layout.lanes[lane]);
    const atLine = known.filter(isAtLine);
    const advance = known.filter((loop) => !isAtLine(loop));
    this.departures = [];
    for (const loop of known) this.remember(loop);
    this.drive();
    for (const loop of advance) this.readAdvanceLoop(loop);
    for (const loop of atLine) this.readStopLoop(loop, lamps);
    this.completeQueues(atLine, advance);
    this.vehicles = this.vehicles.filter((vehicle) => this.isStillThere(vehicle, atLine, lamps));
    const vehicles = this.vehicles.map(({ id, lane, distanceM, speedMs }) => ({
      id,
      lane,
      distanceM,
      speedKmh: 3.6 * speedMs,
    }));
    return { approach, vehicles, departures: this.departures };
  }

  private historyOf({ lane, distanceM }: LoopReading): LoopHistory {
    const key = `${lane} ${Math.round(distanceM)}`;
    if (!this.histories.has(key)) this.histories.set(key, { flow: new RecentRate(), coveredSec: 0, uncounted: 0 });
    return this.histories.get(key)!;
  }

  private remember(loop: LoopReading): void {
    const history = this.historyOf(loop);
    history.flow.add(loop.count);
    history.flow.tick();
    history.coveredSec = loop.count === 0 && loop.occupancy >= COVERED ? history.coveredSec + 1 : 0;
  }

  private isStoodOn(loop: LoopReading): boolean {
    return this.historyOf(loop).coveredSec >= STANDING_SEC;
  }

  /**
   * Counts alone lose a long queue, to lane changes and side roads. So a standing queue grows by the flow that the
   * advance loops miss, and reaches back to any advance loop that a vehicle stands on.
   */
  private completeQueues(atLine: LoopReading[], advance: LoopReading[]): void {
    const flowOver = (loops: LoopReading[]) => sum(loops.map((loop) => this.historyOf(loop).flow.perSec));
    const missedShare = Math.max(0, 1 - flowOver(advance) / (flowOver(atLine) || 1));
    for (const loop of atLine.filter((loop) => this.isStoodOn(loop))) {
      const history = this.historyOf(loop);
      const feeds = (lane: number) => this.stopLanesOf(lane).includes(loop.lane);
      const backM = this.queueEndM(loop.lane);
      const reached = advance.find(
        (far) => feeds(far.lane) && this.isStoodOn(far) && backM < far.distanceM + tuning.vehicleSpacingM,
      );
      history.uncounted += missedShare * history.flow.perSec;
      if (!reached && history.uncounted < 1) continue;
      history.uncounted = Math.max(0, history.uncounted - 1);
      if (backM < LONGEST_GUESS_M) this.add((reached ?? loop).lane, backM, 0);
    }
  }

  /** One that should have reached an empty stop-line loop has changed to a lane with a queue, or else gone. */
  private isStillThere(vehicle: Likely, atLine: LoopReading[], lamps: Lamp[]): boolean {
    const lanes = this.stopLanesOf(vehicle.lane);
    const loopsAhead = atLine.filter(({ lane }) => lanes.includes(lane));
    // With no loop at the line, only a green can take a vehicle away.
    const shouldBeGone =
      loopsAhead.length > 0
        ? loopsAhead.every(({ occupancy }) => occupancy === 0)
        : this.greenGroups(lanes[0]!, lamps).length > 0;
    const due = !vehicle.onLoop && vehicle.distanceM <= STOP_LOOP_WITHIN_M && shouldBeGone;
    vehicle.overdueSec = due ? vehicle.overdueSec + 1 : 0;
    if (vehicle.overdueSec < OVERDUE_SEC) return true;
    const queue = atLine.find((loop) => this.isStoodOn(loop));
    if (!queue) return false;
    const distanceM = this.queueEndM(queue.lane);
    Object.assign(vehicle, { lane: queue.lane, distanceM, overdueSec: 0 });
    return distanceM < LONGEST_GUESS_M;
  }

  /** A vehicle that may still choose between lanes counts a part in each. */
  private queueEndM(stopLane: number): number {
    const parts = this.vehicles
      .map(({ lane }) => this.stopLanesOf(lane))
      .map((stops) => (stops.includes(stopLane) ? 1 / stops.length : 0));
    return sum(parts) * tuning.vehicleSpacingM;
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

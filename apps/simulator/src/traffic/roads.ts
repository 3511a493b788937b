// Vehicles in lanes, moved a second at a time by Newell's rule: go as fast as the gap ahead allows. Queues, spill-back
// and the empty road past a blockage all follow from that.
import type { RoadGraph } from '@traffic/core/graph';
import { NOWHERE, type Way } from './routing';

const MAX_LANES = 4;
const STANDING_SPACING_M = 7;
const TIME_GAP_SEC = 1.2;
const ACCELERATION_MPS2 = 2;
/** A driver stuck this long for room at a crossing leaves the simulation, which undoes any gridlock. */
const PATIENCE_SEC = 100;

export const stopLines = { open: 0, closing: 1, closed: 2 } as const;

export class Car {
  segment = NOWHERE;
  lane = 0;
  offsetM = 0;
  speedMps = 0;
  stuckSec = 0;
  /** From a speed sign that the driver chose to obey, and how much further it applies. */
  signedMps = Infinity;
  signedForM = 0;
  ahead: Car | null = null;
  behind: Car | null = null;
  onRoad = false;

  constructor(
    readonly id: number,
    public way: Way,
    readonly destination: number,
    public end: number,
    /** Desired speed as a share of free flow. */
    readonly haste: number,
    readonly isProbe: boolean,
  ) {}

  after(segment: number): number {
    return segment === this.end ? NOWHERE : this.way[segment]!;
  }
}

export class Roads {
  cars: Car[] = [];
  /** By segment, one of `stopLines` for its far end. */
  readonly stopLine: Uint8Array;
  readonly openLanes: Uint8Array;
  readonly topSpeedMps: Float32Array;
  /** Called as a car drives onto a segment. */
  onEnter: (car: Car) => void = () => {};
  private readonly lastInLane: (Car | null)[];

  constructor(readonly graph: RoadGraph) {
    this.stopLine = new Uint8Array(graph.segmentCount);
    this.openLanes = new Uint8Array(graph.segmentCount);
    this.topSpeedMps = new Float32Array(graph.segmentCount);
    this.lastInLane = new Array<Car | null>(graph.segmentCount * MAX_LANES).fill(null);
    for (let segment = 0; segment < graph.segmentCount; segment++) this.reopen(segment);
  }

  reopen(segment: number, shareOfFreeFlow = 1): void {
    this.openLanes[segment] = Math.max(1, Math.min(MAX_LANES, this.graph.lanes[segment]!));
    this.topSpeedMps[segment] = (shareOfFreeFlow * this.graph.freeFlowKmh[segment]!) / 3.6;
  }

  carsOn(segment: number): Car[] {
    const cars: Car[] = [];
    for (let lane = 0; lane < MAX_LANES; lane++) {
      for (let car = this.lastInLane[segment * MAX_LANES + lane]; car; car = car.ahead) cars.push(car);
    }
    return cars;
  }

  /** False when there is no room. */
  add(car: Car, segment: number): boolean {
    const lane = this.emptiestLane(segment, 0);
    if (this.roomM(segment, lane) < 2 * STANDING_SPACING_M) return false;
    this.join(car, segment, lane);
    car.speedMps = 0.8 * this.topSpeedMps[segment]!;
    car.onRoad = true;
    this.cars.push(car);
    return true;
  }

  step(): void {
    for (const car of this.cars) {
      const wantedMps = Math.min(car.haste * this.topSpeedMps[car.segment]!, car.signedMps);
      const freeMps = Math.min(wantedMps, car.speedMps + ACCELERATION_MPS2);
      const gapM = car.ahead
        ? car.ahead.offsetM - car.offsetM - STANDING_SPACING_M
        : this.clearAheadM(car, freeMps * TIME_GAP_SEC);
      car.speedMps = Math.max(0, Math.min(freeMps, gapM / TIME_GAP_SEC));
    }
    let kept = 0;
    for (const car of this.cars) {
      this.move(car);
      if (car.onRoad) this.cars[kept++] = car;
    }
    this.cars.length = kept;
  }

  /** For the first car of a lane: the way to the next stop line or tail, looking no further than it needs. */
  private clearAheadM(car: Car, neededM: number): number {
    let segment = car.segment;
    let distanceM = this.graph.lengthM[segment]! - car.offsetM;
    while (distanceM < neededM + STANDING_SPACING_M) {
      const stopLine = this.stopLine[segment];
      if (stopLine === stopLines.closed || (stopLine === stopLines.closing && car.speedMps < 8)) return distanceM;
      segment = car.after(segment);
      if (segment === NOWHERE) break;
      const roomM = this.roomM(segment, this.emptiestLane(segment, car.lane));
      if (roomM < Infinity) return distanceM + roomM - STANDING_SPACING_M;
      distanceM += this.graph.lengthM[segment]!;
    }
    return Infinity;
  }

  private move(car: Car): void {
    car.offsetM += car.speedMps;
    if ((car.signedForM -= car.speedMps) < 0) car.signedMps = Infinity;
    const waitsForRoom = !car.ahead && car.speedMps < 0.05 && this.stopLine[car.segment] === stopLines.open;
    car.stuckSec = car.speedMps > 0.05 ? 0 : car.stuckSec + Number(waitsForRoom);
    if (car.stuckSec > PATIENCE_SEC) return this.park(car);

    for (let lengthM; car.offsetM > (lengthM = this.graph.lengthM[car.segment]!);) {
      const next = car.after(car.segment);
      if (next === NOWHERE) return this.park(car);
      const lane = this.emptiestLane(next, car.lane);
      const roomM = this.roomM(next, lane) - STANDING_SPACING_M;
      // Another car may have taken the gap in this same second.
      if (roomM < 0 || car.ahead || this.stopLine[car.segment] === stopLines.closed) {
        car.speedMps = Math.max(0, car.speedMps - (car.offsetM - lengthM));
        car.offsetM = lengthM;
        return;
      }
      this.leaveLane(car);
      car.offsetM = Math.min(car.offsetM - lengthM, roomM);
      this.join(car, next, lane);
      this.onEnter(car);
    }
  }

  private roomM(segment: number, lane: number): number {
    return this.lastInLane[segment * MAX_LANES + lane]?.offsetM ?? Infinity;
  }

  private emptiestLane(segment: number, preferred: number): number {
    const lanes = this.openLanes[segment]!;
    let best = Math.min(preferred, lanes - 1);
    for (let lane = 0; lane < lanes; lane++) if (this.roomM(segment, lane) > this.roomM(segment, best)) best = lane;
    return best;
  }

  private join(car: Car, segment: number, lane: number): void {
    const slot = segment * MAX_LANES + lane;
    car.segment = segment;
    car.lane = lane;
    car.ahead = this.lastInLane[slot]!;
    if (car.ahead) car.ahead.behind = car;
    this.lastInLane[slot] = car;
  }

  private leaveLane(car: Car): void {
    if (car.ahead) car.ahead.behind = car.behind;
    if (car.behind) car.behind.ahead = car.ahead;
    else this.lastInLane[car.segment * MAX_LANES + car.lane] = car.ahead;
    car.ahead = car.behind = null;
  }

  private park(car: Car): void {
    this.leaveLane(car);
    car.onRoad = false;
  }
}

// The traffic of a whole city, a second at a time, on any road graph.
import type { RoadGraph } from '@traffic/core/graph';
import { seededRandom, type Random } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import { MINUTES_PER_DAY, wallMinuteOf } from '@traffic/core/time';
import { bustleOf } from './bustle';
import { fitDemand, shareOfPeak, type Demand, type Trip } from './demand';
import { narrow, shutBy, type Mishap } from './mishaps';
import { Probes } from './probes';
import { Car, Roads, stopLines } from './roads';
import { NOWHERE, Router, type Way } from './routing';

export interface TrafficOptions {
  seed: number;
  timezone: string;
  probeShare?: number;
}

const OBEY_LIMIT_SHARE = 0.7;
const FOLLOW_DETOUR_SHARE = 0.4;
const NAVIGATION_APP_SHARE = 0.25;
const SIGN_REACH_M = 500;
const AVOIDED_COST_SEC = 900;

export class TrafficModel {
  readonly roads: Roads;
  readonly router: Router;
  readonly demand: Demand;
  /** What the signs show, by the segment that they stand on. */
  readonly signedLimitsKmh = new Map<number, number>();
  readonly detourSigns = new Set<number>();
  private mishaps: readonly Mishap[] = [];
  private second = 0;
  private blocked: number[] = [];
  private shareOfPeak = 0;
  private readonly bustle: Float32Array;
  private readonly detours = new Map<number, Way>();
  private readonly random: Random;
  private readonly probes: Probes;
  private readonly cumulativePerHour: number[];
  private carsOwed = 0;
  private carCount = 0;

  constructor(
    readonly graph: RoadGraph,
    private readonly options: TrafficOptions,
  ) {
    this.random = seededRandom(options.seed);
    this.router = new Router(graph);
    this.demand = fitDemand(graph, this.router, this.random);
    this.bustle = bustleOf(graph, this.demand.peakFlow, this.random);
    this.probes = new Probes(graph, this.random);
    this.roads = new Roads(graph);
    this.roads.onEnter = (car) => this.readSigns(car);
    let sum = 0;
    this.cumulativePerHour = this.demand.trips.map(({ peakPerHour }) => (sum += peakPerHour));
  }

  /** Sets the demand, the pace and the obstructions for the minute to come. */
  beginMinute(minute: number, mishaps: readonly Mishap[]): void {
    this.shareOfPeak = shareOfPeak((wallMinuteOf(minute, this.options.timezone) % MINUTES_PER_DAY) / 60);
    this.bustle.forEach((loss, segment) => this.roads.reopen(segment, 1 - loss * this.shareOfPeak));
    for (const mishap of mishaps) narrow(this.roads, mishap);
    const blocked = mishaps.flatMap(({ segments }) => segments);
    if (String(blocked) !== String(this.blocked)) this.detours.clear();
    this.blocked = blocked;
    this.mishaps = mishaps;
  }

  /** Moves everything by one second. */
  step(): void {
    this.carsOwed += ((this.cumulativePerHour.at(-1) ?? 0) * this.shareOfPeak) / 3600;
    for (; this.carsOwed >= 1; this.carsOwed--) {
      const { origin, end, destination } = this.drawTrip();
      const haste = Math.min(1.15, this.random.normal(0.98, 0.06));
      const isProbe = this.random.chance(this.options.probeShare ?? 0.25);
      const warned = this.blocked.length > 0 && this.random.chance(NAVIGATION_APP_SHARE);
      const way = warned ? this.detourTo(destination) : this.demand.ways.get(destination)!;
      this.roads.add(new Car(++this.carCount, way, destination, end, haste, isProbe), origin);
    }
    const { stopLine } = this.roads;
    const shut = this.mishaps.flatMap((mishap) => shutBy(mishap, this.second) ?? []);
    const lamps = shut.map((segment) => stopLine[segment]!);
    for (const segment of shut) stopLine[segment] = stopLines.closed;
    this.roads.step();
    shut.forEach((segment, index) => (stopLine[segment] = lamps[index]!));
    this.second++;
    this.probes.watch(this.roads.cars);
  }

  /** The readings since the last call, stamped with `minute`. */
  closeMinute(minute: number): MinuteReadings {
    return this.probes.closeMinute(minute);
  }

  /** Puts a hurrying vehicle on a path. Undefined when there is no room to pull out. */
  dispatch(path: readonly number[]): Car | undefined {
    const way = new Int32Array(this.graph.segmentCount).fill(NOWHERE);
    path.slice(1).forEach((next, index) => (way[path[index]!] = next));
    const car = new Car(++this.carCount, way, NOWHERE, path.at(-1)!, 1.15, false);
    return path.length > 0 && this.roads.add(car, path[0]!) ? car : undefined;
  }

  private drawTrip(): Trip {
    const drawn = this.random.next() * this.cumulativePerHour.at(-1)!;
    let [low, high] = [0, this.cumulativePerHour.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.cumulativePerHour[middle]! > drawn) high = middle;
      else low = middle + 1;
    }
    return this.demand.trips[low]!;
  }

  private readSigns(car: Car): void {
    if (this.signedLimitsKmh.size + this.detourSigns.size === 0 || car.destination === NOWHERE) return;
    const limitKmh = this.signedLimitsKmh.get(car.segment);
    if (limitKmh && this.random.chance(OBEY_LIMIT_SHARE)) {
      car.signedMps = limitKmh / 3.6;
      car.signedForM = SIGN_REACH_M;
    }
    if (this.detourSigns.has(car.segment) && this.random.chance(FOLLOW_DETOUR_SHARE)) {
      car.way = this.detourTo(car.destination);
    }
  }

  private detourTo(destination: number): Way {
    let way = this.detours.get(destination);
    if (!way) {
      way = this.router.wayTo(destination, (segment) => (this.blocked.includes(segment) ? AVOIDED_COST_SEC : 0));
      this.detours.set(destination, way);
    }
    return way;
  }
}

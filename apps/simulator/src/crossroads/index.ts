// One crossroads on its own, with random arrivals: traffic for tests and benchmarks of signal control, without SUMO.
import { isGreen } from '@traffic/core/plans';
import type { ApproachLayout, Departure, Lamp, SensorReport, SignalPlan, TrackedVehicle } from '@traffic/core/plans';
import { seededRandom, type Random } from '@traffic/core/random';

const APPROACHES = [0, 1, 2, 3];
const VIEW_M = 200;
const LIMIT_MS = 13.9;
const SPACING_M = 7;
const LEFT_SHARE = 0.15;

/** Approach n has the groups 2n (ahead and right) and 2n + 1 (left). It faces approach n + 2. */
const groupsOf = (road: number, turn: number) => [2 * road + turn, 2 * (road + 2) + turn];
const times = { minGreenSec: 5, maxGreenSec: 60, yellowSec: 3, allRedSec: 1, pedestrianClearanceSec: 0 };
const phases = [0, 1].flatMap((road) => [
  {
    ...times,
    name: `Road ${road}`,
    greenSec: 30,
    protectedGroups: groupsOf(road, 0),
    permissiveGroups: groupsOf(road, 1),
  },
  { ...times, name: `Road ${road} left`, greenSec: 7, protectedGroups: groupsOf(road, 1), permissiveGroups: [] },
]);
const groups = APPROACHES.flatMap((approach) =>
  ['ahead', 'left'].map((turn) => ({ name: `${approach} ${turn}`, kind: 'vehicle' as const, approach })),
);
const conflicts = [...groups.keys()]
  .flatMap((a) => [...groups.keys()].slice(a + 1).map((b): [number, number] => [a, b]))
  .filter(([a, b]) => groups[a]!.approach !== groups[b]!.approach && b - a !== 4);

export const crossroadsLayout: { plan: SignalPlan; approaches: ApproachLayout[] } = {
  plan: { groups, conflicts, phases, offsetSec: 0 },
  approaches: APPROACHES.map((approach) => ({
    speedLimitKmh: 3.6 * LIMIT_MS,
    lanes: [{ groups: [2 * approach] }, { groups: [2 * approach + 1] }],
  })),
};

interface Car {
  id: number;
  fromM: number;
  distanceM: number;
  speedMs: number;
}

export class Crossroads {
  /** By approach. */
  readonly delaySec = APPROACHES.map(() => 0);
  readonly arrived = APPROACHES.map(() => 0);
  /** By group, which is also by lane. */
  private readonly lanes = groups.map((): Car[] => []);
  private readonly random: Random;

  constructor(
    private readonly flowsVph: number[],
    seed: number,
  ) {
    this.random = seededRandom(seed);
  }

  /** By group, for the cabinet. */
  get waiting(): boolean[] {
    return this.lanes.map(([first]) => first?.speedMs === 0);
  }

  /** Moves traffic for one second. Every report has both tracked vehicles and loops. */
  step(lamps: Lamp[]): Required<Pick<SensorReport, 'approach' | 'vehicles' | 'departures' | 'loops'>>[] {
    return APPROACHES.map((approach) => {
      if (this.random.chance(this.flowsVph[approach]! / 3600)) this.add(approach);
      const vehicles: TrackedVehicle[] = [];
      const departures: Departure[] = [];
      const loops = [0, 1].flatMap((lane) => {
        const group = 2 * approach + lane;
        const cars = this.drive(group, lamps);
        for (const { id, distanceM, speedMs } of cars) {
          this.delaySec[approach]! += 1 - speedMs / LIMIT_MS;
          if (distanceM < 0) departures.push({ id, group });
          else if (distanceM <= VIEW_M) vehicles.push({ id, lane, distanceM, speedKmh: 3.6 * speedMs });
        }
        this.lanes[group] = cars.filter(({ distanceM }) => distanceM >= 0);
        return [0, 50].map((distanceM) => ({ lane, distanceM, ...readLoop(cars, distanceM) }));
      });
      return { approach, vehicles, departures, loops };
    });
  }

  private add(approach: number): void {
    const cars = this.lanes[2 * approach + Number(this.random.chance(LEFT_SHARE))]!;
    const distanceM = Math.max(VIEW_M + LIMIT_MS, (cars.at(-1)?.distanceM ?? 0) + SPACING_M);
    cars.push({ id: this.arrived[approach]!++, fromM: distanceM, distanceM, speedMs: LIMIT_MS });
  }

  /** Each car keeps its distance from where the one ahead was a second ago. */
  private drive(group: number, lamps: Lamp[]): Car[] {
    const oncoming = this.lanes[(group + 3) % groups.length]![0];
    const givesWay = lamps[group] === 'permissive' && oncoming !== undefined && oncoming.distanceM < 40;
    let limitM = isGreen(lamps[group]) && !givesWay ? -Infinity : 1;
    for (const car of this.lanes[group]!) {
      car.speedMs = Math.max(0, Math.min(LIMIT_MS, car.speedMs + 2, (car.distanceM - limitM) / 1.2));
      if (car.speedMs < 0.1) car.speedMs = 0;
      limitM = car.distanceM + SPACING_M;
      car.fromM = car.distanceM;
      car.distanceM -= car.speedMs;
    }
    return this.lanes[group]!;
  }
}

function readLoop(cars: Car[], loopM: number) {
  const count = cars.filter(({ fromM, distanceM }) => fromM > loopM + 2 && distanceM <= loopM + 2).length;
  const covered = cars.some(({ distanceM, speedMs }) => speedMs < 2 && distanceM <= loopM + 2 && distanceM > loopM - 5);
  return { count, occupancy: covered ? 1 : Math.min(1, 0.4 * count) };
}

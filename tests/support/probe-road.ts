// Parallel two-lane roads, each with one signal, driven by simple cars of which some report. Events are scripted.
import { networkFromGeoJson } from '@traffic/core/network';
import { seededRandom } from '@traffic/core/random';
import { packReading, unpackMinute, type MinuteReadings } from '@traffic/core/readings';
import { sampleNetwork, sampleRoad, sampleSignal } from '@traffic/core/sample-networks';

export const ROAD_SEGMENTS = 30;
const ROAD_M = 50 * ROAD_SEGMENTS;
const SIGNAL_M = 1200;
const ROADS = 4;

export const probeRoads = sampleNetwork(
  Array.from({ length: ROADS }, (_, road) => [
    sampleRoad(
      [0, SIGNAL_M, ROAD_M].map((eastM) => [eastM, 300 * road]),
      { name: `${road + 1}. Cadde`, lanes: 2 },
    ),
    sampleSignal(SIGNAL_M, 300 * road),
  ]).flat(),
);
export const { graph: probeGraph } = networkFromGeoJson(probeRoads);

/** All but `carsPerHour` and `pace` happen on the first road, whose segments are numbered from 0. */
export interface Conditions {
  carsPerHour?: number;
  /** Drivers' speed over their usual. */
  pace?: number;
  /** Nobody passes the middle of this segment. */
  blockedAt?: number;
  slowed?: { from: number; to: number; kmh: number };
  /** One more probe stands at the kerb. */
  parkedAt?: number;
}

const gapTo = (stopM: number, { atM }) => (stopM >= atM ? stopM - atM : Infinity);

export function probeTraffic(seed: number) {
  const random = seededRandom(seed);
  const roads = Array.from({ length: ROADS }, () => []);

  function driveSecond(road: number, second: number, conditions: Conditions, report) {
    const { carsPerHour = 500, pace = 1 } = conditions;
    const { blockedAt, slowed, parkedAt } = road === 0 ? conditions : {};
    const cars = roads[road];
    if (random.chance(carsPerHour / 3600) && !(cars.at(-1)?.atM < 8)) {
      cars.push({ atM: 0, wantedMps: random.normal(12.5, 1), isProbe: random.chance(0.15) });
    }
    const redAtM = (second + 13 * road) % 90 < 45 ? SIGNAL_M - 1 : -1;
    const blockedAtM = 50 * (blockedAt ?? -1) + 25;
    let leaderM = Infinity;
    for (const car of cars) {
      const segment = Math.floor(car.atM / 50);
      const limitMps = slowed && segment >= slowed.from && segment <= slowed.to ? slowed.kmh / 3.6 : Infinity;
      const roomM = Math.min(gapTo(redAtM, car), gapTo(blockedAtM, car), (leaderM - car.atM - 4) / 1.5);
      const speedMps = Math.max(0, Math.min(pace * car.wantedMps, limitMps, roomM));
      leaderM = car.atM;
      car.atM += speedMps;
      if (car.isProbe) report(road * ROAD_SEGMENTS + segment, car, speedMps);
    }
    while (cars[0]?.atM >= ROAD_M) cars.shift();
    if (parkedAt !== undefined) report(parkedAt, 'parked', 0);
  }

  /** Drives one minute, and returns its readings. */
  return (minute: number, conditions: Conditions = {}): MinuteReadings => {
    const heard = new Map();
    const report = (segment: number, probe: unknown, speedMps: number) => {
      if (!heard.has(segment)) heard.set(segment, { metres: 0, seconds: 0, probes: new Set() });
      const cell = heard.get(segment);
      cell.metres += speedMps;
      cell.seconds++;
      cell.probes.add(probe);
    };
    for (let second = 60 * minute; second < 60 * (minute + 1); second++) {
      for (let road = 0; road < ROADS; road++) driveSecond(road, second, conditions, report);
    }
    const segments = Uint32Array.from(heard.keys()).sort();
    const values = segments.map((segment) => {
      const { metres, seconds, probes } = heard.get(segment);
      const speedKmh = Math.max(0, ((3.6 * metres) / seconds) * random.normal(1, 0.06) + random.normal(0, 1));
      return packReading(speedKmh, Math.min(1, probes.size / 5), probes.size);
    });
    return unpackMinute({ minute, segments, values });
  };
}

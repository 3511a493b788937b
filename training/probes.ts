// Draws a data provider's feed from a simulated day: some vehicles report, with noise, and some of them park.
import type { Random } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import type { City } from './simulation/city';
import { DAY_SEC, FIX_SEC, type Day } from './simulation/day';
import { PIECE_M, type RoadMap } from './simulation/road-map';
import { throughSqueeze, type Sighting, type Squeeze } from './squeezes';

export const DAY_MIN = DAY_SEC / 60;
const FIXES_A_MINUTE = 60 / FIX_SEC;

export interface Provider {
  probeShare: number;
  noiseShare: number;
  noiseKmh: number;
  /** Whether a probe counts on the road between two of its reports, or only where it reported. */
  tracesPath: boolean;
  /** The chance that a probe stops at the kerb on its trip. */
  parkingChance: number;
  /** The chance that a report is matched to the wrong road. */
  mismatchChance: number;
  sendsCounts: boolean;
  everyMin: number;
  outageChance: number;
}

/** `richness`, from 0 to 1, sets the share of vehicles that report: from 4 to 32 per cent. */
export const inventProvider = (richness: number, random: Random): Provider => ({
  probeShare: 0.04 * (0.32 / 0.04) ** richness,
  noiseShare: random.between(0.03, 0.12),
  noiseKmh: random.between(0.3, 2.5),
  tracesPath: random.chance(0.85),
  parkingChance: random.between(0.005, 0.06),
  mismatchChance: random.chance(0.3) ? random.between(0, 0.002) : 0,
  sendsCounts: random.chance(0.85),
  everyMin: random.chance(0.04) ? 5 : 1,
  outageChance: 0.2,
});

/** Sees every vehicle exactly. */
export const perfectProvider: Provider = {
  probeShare: 1,
  noiseShare: 0,
  noiseKmh: 0,
  tracesPath: true,
  parkingChance: 0,
  mismatchChance: 0,
  sendsCounts: true,
  everyMin: 1,
  outageChance: 0,
};

/** Distance and time by minute and segment, from which the space-mean speed follows. */
class Ledger {
  private readonly seconds: Float32Array;
  private readonly speedSeconds: Float32Array;
  private readonly probes: Uint8Array;
  private readonly lastProbe: Int32Array;

  constructor(private readonly segmentCount: number) {
    const size = DAY_MIN * segmentCount;
    [this.seconds, this.speedSeconds] = [new Float32Array(size), new Float32Array(size)];
    [this.probes, this.lastProbe] = [new Uint8Array(size), new Int32Array(size).fill(-1)];
  }

  /** All of one probe's entries must come together. */
  add(probe: number, step: number, segment: number, speedKmh: number, seconds: number): void {
    const cell = Math.floor(step / FIXES_A_MINUTE) * this.segmentCount + segment;
    if (cell >= this.seconds.length) return;
    this.seconds[cell]! += seconds;
    this.speedSeconds[cell]! += speedKmh * seconds;
    if (this.lastProbe[cell] !== probe) this.probes[cell] = Math.min(255, this.probes[cell]! + 1);
    this.lastProbe[cell] = probe;
  }

  readingsOf(minuteOfDay: number, minute: number, sendsCounts: boolean): MinuteReadings {
    const first = minuteOfDay * this.segmentCount;
    const heard: number[] = [];
    for (let segment = 0; segment < this.segmentCount; segment++) if (this.probes[first + segment]) heard.push(segment);
    return {
      minute,
      segments: new Uint32Array(heard),
      speedKmh: new Float32Array(heard.map((each) => this.speedSeconds[first + each]! / this.seconds[first + each]!)),
      coverage: new Float32Array(heard.map((each) => Math.min(1, this.probes[first + each]! / 5))),
      sampleCount: new Uint8Array(heard.map((each) => (sendsCounts ? this.probes[first + each]! : 0))),
    };
  }
}

/** For each vehicle that reports, the indexes of its fixes on a street. */
function tripsOf({ fixes }: Day, probeShare: number, random: Random): number[][] {
  const trips: (number[] | null)[] = [];
  fixes.vehicle.forEach((vehicle, fix) => {
    if (trips[vehicle] === undefined) trips[vehicle] = random.chance(probeShare) ? [] : null;
    if (fixes.street[fix]! >= 0) trips[vehicle]?.push(fix);
  });
  return trips.filter((trip) => trip !== null);
}

type Leg = [street: number, fromM: number, toM: number];

function legsBetween(city: City, map: RoadMap, [from, fromM]: [number, number], [to, toM]: [number, number]): Leg[] {
  if (from === to) return [[to, Math.min(fromM, toM), toM]];
  const { next } = city.network[from]!;
  const between = next.includes(to) ? undefined : next.find((street) => city.network[street]!.next.includes(to));
  const middle: Leg[] = between === undefined ? [] : [[between, 0, map.lengthsM[between]!]];
  return [[from, fromM, map.lengthsM[from]!], ...middle, [to, 0, toM]];
}

/** What a provider makes of one probe's fixes, before noise. */
function sightingsOf(city: City, map: RoadMap, { fixes }: Day, trip: number[], tracesPath: boolean): Sighting[] {
  const placeOf = (fix: number): [number, number] => [
    fixes.street[fix]!,
    map.alongStreetM(fixes.street[fix]!, fixes.positionM[fix]!),
  ];
  const sightings: Sighting[] = [];
  trip.forEach((fix, index) => {
    const before = trip[index - 1];
    const step = fixes.step[fix]!;
    const legs = tracesPath && before !== undefined ? legsBetween(city, map, placeOf(before), placeOf(fix)) : [];
    const distanceM = legs.reduce((sum, [, fromM, toM]) => sum + toM - fromM, 0);
    if (before === undefined || distanceM < 1) {
      sightings.push({
        step,
        segment: map.segmentAt(...placeOf(fix)),
        speedKmh: fixes.speedKmh[fix]!,
        seconds: FIX_SEC,
      });
      return;
    }
    const seconds = (step - fixes.step[before]!) * FIX_SEC;
    // Without junction lanes SUMO's vehicles jump across junctions, so the reported speeds bound the estimate.
    const speedKmh = Math.min(
      (3.6 * distanceM) / seconds,
      Math.max(fixes.speedKmh[before]!, fixes.speedKmh[fix]!) + 10,
    );
    for (const [street, fromM, toM] of legs) {
      for (let atM = fromM; atM < toM;) {
        const pieceEndM = Math.min(toM, (Math.floor(atM / PIECE_M) + 1) * PIECE_M);
        sightings.push({
          step,
          segment: map.segmentAt(street, atM),
          speedKmh,
          seconds: (seconds * (pieceEndM - atM)) / distanceM,
        });
        atM = pieceEndM;
      }
    }
  });
  return sightings;
}

/** Ends a trip somewhere along it with a wait at the kerb, mostly a short one. */
function parked(trip: Sighting[], random: Random): Sighting[] {
  const driven = trip.slice(0, 1 + random.below(trip.length));
  const waitMin = random.chance(0.85) ? random.between(1, 11) : random.between(11, 40);
  const waits = Array.from({ length: waitMin * FIXES_A_MINUTE }, (_, waited) => waited + 1);
  const stop = driven.at(-1);
  return stop
    ? driven.concat(waits.map((waited) => ({ ...stop, step: stop.step + waited, speedKmh: 0, seconds: FIX_SEC })))
    : [];
}

export function drawFeed(
  city: City,
  map: RoadMap,
  day: Day,
  squeezes: Squeeze[],
  provider: Provider,
  firstMinute: number,
  random: Random,
) {
  const { graph } = map;
  const ledger = new Ledger(graph.segmentCount);
  tripsOf(day, provider.probeShare, random).forEach((fixes, probe) => {
    let trip = sightingsOf(city, map, day, fixes, provider.tracesPath);
    for (const squeeze of squeezes) trip = throughSqueeze(trip, squeeze, graph, random);
    if (random.chance(provider.parkingChance)) trip = parked(trip, random);
    let report = { step: -1, gain: 1, errorKmh: 0, mismatched: false };
    for (const { step, segment, speedKmh, seconds } of trip) {
      if (step !== report.step && provider.noiseKmh > 0) {
        const noise = { gain: random.normal(1, provider.noiseShare), errorKmh: random.normal(0, provider.noiseKmh) };
        report = { step, ...noise, mismatched: random.chance(provider.mismatchChance) };
      }
      const matched = report.mismatched ? random.below(graph.segmentCount) : segment;
      ledger.add(probe, step, matched, Math.max(0, report.gain * speedKmh + report.errorKmh), seconds);
    }
  });

  const silentFrom = random.chance(provider.outageChance) ? random.below(DAY_MIN) : DAY_MIN;
  const silentTo = silentFrom + random.between(2, 20);
  return Array.from({ length: DAY_MIN }, (_, minuteOfDay) => minuteOfDay)
    .filter(
      (minuteOfDay) => minuteOfDay % provider.everyMin === 0 && (minuteOfDay < silentFrom || minuteOfDay > silentTo),
    )
    .map((minuteOfDay) => ledger.readingsOf(minuteOfDay, firstMinute + minuteOfDay, provider.sendsCounts));
}

// Floating car data as a provider would send it: from a few of the cars, with noise, and only where one drove.
import { READINGS_CSV_HEADER } from '@traffic/contract/feed';
import { providerIdOf, type RoadGraph } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import type { Car } from './roads';

const PROBES_FOR_FULL_COVERAGE = 5;

export class Probes {
  private readonly metres: Float32Array;
  private readonly seconds: Uint16Array;
  private readonly probes: Uint8Array;
  /** The segment on which each probe was last counted in this minute. */
  private readonly countedOn = new Map<Car, number>();

  constructor(
    { segmentCount }: RoadGraph,
    private readonly random: Random,
  ) {
    this.metres = new Float32Array(segmentCount);
    this.seconds = new Uint16Array(segmentCount);
    this.probes = new Uint8Array(segmentCount);
  }

  watch(cars: readonly Car[]): void {
    for (const car of cars) {
      if (!car.isProbe) continue;
      this.metres[car.segment]! += car.speedMps;
      this.seconds[car.segment]!++;
      if (this.countedOn.get(car) === car.segment) continue;
      this.countedOn.set(car, car.segment);
      this.probes[car.segment]!++;
    }
  }

  closeMinute(minute: number): MinuteReadings {
    const reported: number[] = [];
    this.probes.forEach((count, segment) => count > 0 && reported.push(segment));
    const segments = Uint32Array.from(reported);
    const sampleCount = Uint8Array.from(reported, (segment) => this.probes[segment]!);
    const speedKmh = Float32Array.from(reported, (segment) => {
      const trueKmh = (3.6 * this.metres[segment]!) / this.seconds[segment]!;
      return Math.max(0, this.random.normal(trueKmh, (0.07 * trueKmh + 1.5) / Math.sqrt(this.probes[segment]!)));
    });
    const coverage = Float32Array.from(sampleCount, (count) => Math.min(1, count / PROBES_FOR_FULL_COVERAGE));
    for (const column of [this.metres, this.seconds, this.probes]) column.fill(0);
    this.countedOn.clear();
    return { minute, segments, speedKmh, coverage, sampleCount };
  }
}

export function readingsCsv(graph: RoadGraph, minutes: readonly MinuteReadings[]): string {
  const rows = [READINGS_CSV_HEADER];
  for (const { minute, segments, speedKmh, coverage, sampleCount } of minutes) {
    const time = new Date(minute * 60_000).toISOString();
    segments.forEach((segment, row) => {
      const id = `"${providerIdOf(graph, segment).replaceAll('"', '""')}"`;
      rows.push(`${id},${time},${speedKmh[row]!.toFixed(1)},${coverage[row]!.toFixed(1)},${sampleCount[row]}`);
    });
  }
  return rows.join('\n');
}

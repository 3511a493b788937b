// Pools the readings of a stretch of road over time, since one segment's minute is mostly noise.
import { CRAWL_KMH, RECENT_MIN } from '../usual';
import { surpriseOf, type Scene } from './scene';

/** A feature that has no reading behind it. It sorts below every real value. */
export const MISSING = -99;
/** A reading at this share of the expected speed shows that the road is open. */
const FLOWING_SHARE = 0.8;

const sums = ['readings', 'probes', 'speed', 'expectedSpeed', 'surprise', 'crawling'] as const;

/** Running totals by age: entry n covers the newest n minutes. One instance is measured again and again. */
export class Band {
  private readonly totals = Object.fromEntries(sums.map((name) => [name, new Float64Array(RECENT_MIN + 1)])) as Record<
    (typeof sums)[number],
    Float64Array
  >;
  private readonly columns = Object.values(this.totals);
  private segmentCount = 0;
  private usualProbes = 0;
  private supplyTotals: Float64Array = new Float64Array();
  /** Minutes since a probe last came, and since one last came at about the expected speed. */
  silentMin = 0;
  slowMin = 0;
  /** The slowest segment's surprise over the last five minutes. */
  worstSurprise = 0;
  /** The share of readings that crawl on any day, where that is highest: it marks a chronic bottleneck. */
  usualCrawlShare = 0;

  measure(scene: Scene, segments: readonly number[]): this {
    const { readings, probes, speed, expectedSpeed, surprise, crawling } = this.totals;
    for (const column of this.columns) column.fill(0);
    this.segmentCount = segments.length;
    this.silentMin = this.slowMin = RECENT_MIN;
    this.worstSurprise = this.usualCrawlShare = MISSING;
    this.usualProbes = 0;
    this.supplyTotals = scene.supplyTotals;
    if (segments.length === 0) return this;
    for (const segment of segments) {
      const expectedKmh = scene.expectedKmh(segment);
      const spreadKmh = scene.spreadKmh(segment, expectedKmh);
      this.usualProbes += scene.usual.probesPerMin(segment);
      this.usualCrawlShare = Math.max(this.usualCrawlShare, scene.usual.allDay.crawlShare[segment]!);
      let lately = 0;
      let latelyCount = 0;
      for (const frame of scene.frames) {
        if (frame.probes[segment] === 0) continue;
        const age = scene.minute - frame.minute;
        const speedKmh = frame.speedKmh[segment]!;
        const slowness = surpriseOf(speedKmh, expectedKmh, spreadKmh);
        readings[age + 1]!++;
        probes[age + 1]! += frame.probes[segment]!;
        speed[age + 1]! += speedKmh;
        expectedSpeed[age + 1]! += expectedKmh;
        surprise[age + 1]! += slowness;
        if (speedKmh <= CRAWL_KMH) crawling[age + 1]!++;
        if (age < this.silentMin) this.silentMin = age;
        if (age < this.slowMin && speedKmh >= FLOWING_SHARE * expectedKmh) this.slowMin = age;
        if (age < 5) {
          lately += slowness;
          latelyCount++;
        }
      }
      if (latelyCount > 0) this.worstSurprise = Math.max(this.worstSurprise, lately / Math.sqrt(latelyCount));
    }
    for (const column of this.columns) for (let age = 1; age <= RECENT_MIN; age++) column[age]! += column[age - 1]!;
    return this;
  }

  readings(minutes: number): number {
    return this.totals.readings[minutes]!;
  }

  /** All of these cover the newest `minutes`, less the newest `skipMin`. */
  speedRatio(minutes: number, skipMin = 0): number {
    const { speed, expectedSpeed } = this.totals;
    const expectedKmh = expectedSpeed[minutes]! - expectedSpeed[skipMin]!;
    return expectedKmh > 0 ? (speed[minutes]! - speed[skipMin]!) / expectedKmh : MISSING;
  }

  speedKmh(minutes: number): number {
    return this.readings(minutes) > 0 ? this.totals.speed[minutes]! / this.readings(minutes) : MISSING;
  }

  /** Positive when slower than expected, in standard errors. */
  surprise(minutes: number): number {
    return this.readings(minutes) > 0 ? this.totals.surprise[minutes]! / Math.sqrt(this.readings(minutes)) : MISSING;
  }

  crawlShare(minutes: number): number {
    return this.readings(minutes) > 0 ? this.totals.crawling[minutes]! / this.readings(minutes) : MISSING;
  }

  /** Probes seen and expected on an average segment of the band. */
  probes(minutes: number, skipMin = 0): number {
    return this.perSegment(this.totals.probes, minutes, skipMin);
  }

  expectedProbes(minutes: number, skipMin = 0): number {
    if (this.segmentCount === 0) return MISSING;
    return this.usualProbes * this.perSegment(this.supplyTotals, minutes, skipMin);
  }

  probeRatio(minutes: number, skipMin = 0): number {
    if (this.segmentCount === 0) return MISSING;
    return (this.probes(minutes, skipMin) + 0.5) / (this.expectedProbes(minutes, skipMin) + 0.5);
  }

  /** Positive when probes are missing, in standard errors. */
  shortfall(minutes: number): number {
    if (this.segmentCount === 0) return MISSING;
    return 2 * (Math.sqrt(this.expectedProbes(minutes) + 0.25) - Math.sqrt(this.probes(minutes) + 0.25));
  }

  private perSegment(column: Float64Array, minutes: number, skipMin: number): number {
    return this.segmentCount > 0 ? (column[minutes]! - column[skipMin]!) / this.segmentCount : MISSING;
  }
}

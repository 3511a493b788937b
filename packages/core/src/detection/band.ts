// Pools the readings of a stretch of road over time, since one segment's minute is mostly noise.
import { CRAWL_KMH, RECENT_MIN } from '../usual';
import { surpriseOf, type Scene } from './scene';

/** A feature that has no reading behind it. It sorts below every real value. */
export const MISSING = -99;
/** A reading at this share of the expected speed shows that the road is open. */
const FLOWING_SHARE = 0.8;

/** No band is this long unless its segments are slivers, and then the nearest ones do. */
const MAX_SEGMENTS = 64;
const LATELY_MIN = 5;

const byAge = () => new Float64Array(RECENT_MIN + 1);
const bySegment = () => new Float64Array(MAX_SEGMENTS);
const scratch = { expectedKmh: bySegment(), spreadKmh: bySegment(), lately: bySegment(), latelyCount: bySegment() };

/** Running totals by age: entry n covers the newest n minutes. One instance is measured again and again. */
export class Band {
  private readonly totals = {
    readings: byAge(),
    probes: byAge(),
    speed: byAge(),
    expectedSpeed: byAge(),
    surprise: byAge(),
    crawling: byAge(),
  };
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

  measure(scene: Scene, segments: readonly number[]): void {
    const { expectedKmh, spreadKmh, lately, latelyCount } = scratch;
    const count = (this.segmentCount = Math.min(MAX_SEGMENTS, segments.length));
    this.supplyTotals = scene.supplyTotals;
    this.usualProbes = 0;
    this.worstSurprise = this.usualCrawlShare = MISSING;
    for (let index = 0; index < count; index++) {
      const segment = segments[index]!;
      expectedKmh[index] = scene.expectedKmh(segment);
      spreadKmh[index] = scene.spreadKmh(segment, expectedKmh[index]!);
      lately[index] = latelyCount[index] = 0;
      this.usualProbes += scene.usual.probesPerMin(segment);
      this.usualCrawlShare = Math.max(this.usualCrawlShare, scene.usual.allDay.crawlShare[segment]!);
    }
    this.addUp(scene, segments);
    for (let index = 0; index < count; index++) {
      if (latelyCount[index]! > 0)
        this.worstSurprise = Math.max(this.worstSurprise, lately[index]! / Math.sqrt(latelyCount[index]!));
    }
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

  private addUp({ framesByAge }: Scene, segments: readonly number[]): void {
    const { expectedKmh, spreadKmh, lately, latelyCount } = scratch;
    const { totals, segmentCount } = this;
    let readings = 0;
    let probes = 0;
    let speed = 0;
    let expectedSpeed = 0;
    let surprise = 0;
    let crawling = 0;
    this.silentMin = this.slowMin = RECENT_MIN;
    for (let age = 0; age < RECENT_MIN; age++) {
      const frame = framesByAge[age];
      for (let index = 0; frame !== undefined && index < segmentCount; index++) {
        const seen = frame.probes[segments[index]!]!;
        if (seen === 0) continue;
        const speedKmh = frame.speedKmh[segments[index]!]!;
        const slowness = surpriseOf(speedKmh, expectedKmh[index]!, spreadKmh[index]!);
        readings++;
        probes += seen;
        speed += speedKmh;
        expectedSpeed += expectedKmh[index]!;
        surprise += slowness;
        if (speedKmh <= CRAWL_KMH) crawling++;
        if (age < this.silentMin) this.silentMin = age;
        if (age < this.slowMin && speedKmh >= FLOWING_SHARE * expectedKmh[index]!) this.slowMin = age;
        if (age >= LATELY_MIN) continue;
        lately[index]! += slowness;
        latelyCount[index]!++;
      }
      totals.readings[age + 1] = readings;
      totals.probes[age + 1] = probes;
      totals.speed[age + 1] = speed;
      totals.expectedSpeed[age + 1] = expectedSpeed;
      totals.surprise[age + 1] = surprise;
      totals.crawling[age + 1] = crawling;
    }
  }

  private perSegment(column: Float64Array, minutes: number, skipMin: number): number {
    return this.segmentCount > 0 ? (column[minutes]! - column[skipMin]!) / this.segmentCount : MISSING;
  }
}

// How far each segment has lately been from its usual speed: in its last reading, over minutes, and over the hour.
import { padded, type MinuteFrame, type UsualView } from '../usual';

const QUICK_MIN = 6;
const SLOW_MIN = 60;
const FORGOTTEN_MIN = 240;

const fading = (timeConstantMin: number) =>
  Float32Array.from({ length: FORGOTTEN_MIN + 1 }, (_, age) =>
    age < FORGOTTEN_MIN ? Math.exp(-age / timeConstantMin) : 0,
  );

/** A mean that fades with time and shrinks towards zero when it rests on few readings. */
class FadingMean {
  private sums = new Float32Array();
  private weights = new Float32Array();
  private readonly kept: Float32Array;

  constructor(timeConstantMin: number) {
    this.kept = fading(timeConstantMin);
  }

  resize(segmentCount: number): void {
    this.sums = padded(this.sums, segmentCount);
    this.weights = padded(this.weights, segmentCount);
  }

  add(segment: number, ageMin: number, value: number): void {
    this.sums[segment] = this.sums[segment]! * this.kept[ageMin]! + value;
    this.weights[segment] = this.weights[segment]! * this.kept[ageMin]! + 1;
  }

  weight(segment: number, ageMin: number): number {
    return this.weights[segment]! * this.kept[ageMin]!;
  }

  mean(segment: number, ageMin: number): number {
    return (this.sums[segment]! * this.kept[ageMin]!) / (this.weight(segment, ageMin) + 0.1);
  }
}

export class RecentLevels {
  readonly quick = new FadingMean(QUICK_MIN);
  readonly slow = new FadingMean(SLOW_MIN);
  lastKmh = new Uint8Array();
  /** The whole city's speed over its usual, less one. */
  cityOffset = 0;
  private lastMinute = new Uint32Array();

  resize(segmentCount: number): void {
    this.quick.resize(segmentCount);
    this.slow.resize(segmentCount);
    this.lastKmh = padded(this.lastKmh, segmentCount);
    this.lastMinute = padded(this.lastMinute, segmentCount);
  }

  ageMin(segment: number, minute: number): number {
    return Math.max(0, Math.min(FORGOTTEN_MIN, minute - this.lastMinute[segment]!));
  }

  /** A reading that is no newer than its segment's last is passed over. */
  add({ minute, probes, speedKmh }: MinuteFrame, usual: UsualView): void {
    let offsetsKmh = 0;
    let usualsKmh = 0;
    for (let segment = 0; segment < probes.length; segment++) {
      if (probes[segment] === 0 || minute <= this.lastMinute[segment]!) continue;
      const usualKmh = usual.speedKmh(segment);
      const offsetKmh = speedKmh[segment]! - usualKmh;
      const ageMin = this.ageMin(segment, minute);
      this.quick.add(segment, ageMin, offsetKmh);
      this.slow.add(segment, ageMin, offsetKmh);
      this.lastKmh[segment] = speedKmh[segment]!;
      this.lastMinute[segment] = minute;
      offsetsKmh += offsetKmh;
      usualsKmh += usualKmh;
    }
    // A thousand km/h is some twenty readings, so a handful of probes is not taken for the city.
    if (usualsKmh > 0) this.cityOffset = offsetsKmh / (usualsKmh + 1000);
  }
}

// Sums up one half hour of one day, then folds it into what is usual for that half hour.
import type { AllDay } from './all-day';
import { padded, type MinuteFrame } from './minute-frame';
import { daysIn, packWord, probesIn, speedIn, spreadIn } from './slot-word';

/** Once a half hour has this much history, one odd day can only pull it a little. */
const SETTLED_DAYS = 1.25;
const MIN_PULL_KMH = 6;
/** History that comes every five minutes fills a half hour with this many. */
const MINUTES_FOR_FULL_WEIGHT = 6;

export class SlotTally {
  private minutes = new Uint8Array();
  private readings = new Uint8Array();
  private probes = new Float32Array();
  private speeds = new Float32Array();
  private squares = new Float32Array();

  resize(segmentCount: number): void {
    this.minutes = padded(this.minutes, segmentCount);
    this.readings = padded(this.readings, segmentCount);
    this.probes = padded(this.probes, segmentCount);
    this.speeds = padded(this.speeds, segmentCount);
    this.squares = padded(this.squares, segmentCount);
  }

  add(frame: MinuteFrame, skipped: Uint8Array): void {
    const { minutes, readings, probes, speeds, squares } = this;
    for (let segment = 0; segment < frame.probes.length; segment++) {
      if (skipped[segment]) continue;
      minutes[segment]!++;
      if (frame.probes[segment] === 0) continue;
      const speedKmh = frame.speedKmh[segment]!;
      readings[segment]!++;
      probes[segment]! += frame.probes[segment]!;
      speeds[segment]! += speedKmh;
      squares[segment]! += speedKmh * speedKmh;
    }
  }

  /** Leaves the tally empty. */
  foldInto(page: Uint32Array, allDay: AllDay): void {
    for (let segment = 0; segment < this.minutes.length; segment++) {
      if (this.minutes[segment]! > 0) page[segment] = this.folded(segment, page[segment]!, allDay);
    }
    for (const column of [this.minutes, this.readings, this.probes, this.speeds, this.squares]) column.fill(0);
  }

  private folded(segment: number, word: number, allDay: AllDay): number {
    const days = daysIn(word);
    const readings = this.readings[segment]!;
    const minutes = this.minutes[segment]!;
    const weight = ((readings + 1) / (readings + 4)) * Math.min(1, minutes / MINUTES_FOR_FULL_WEIGHT);
    const step = weight / (days + weight);
    const speedKmh = days > 0 ? speedIn(word) : allDay.speedKmh[segment]!;
    const variance = days > 0 ? spreadIn(word) ** 2 : allDay.variance[segment]!;

    const todayKmh = readings > 0 ? this.speeds[segment]! / readings : speedKmh;
    const limitKmh = days >= SETTLED_DAYS ? Math.max(MIN_PULL_KMH, 1.5 * Math.sqrt(variance)) : Infinity;
    const pullKmh = Math.max(-limitKmh, Math.min(limitKmh, todayKmh - speedKmh));
    const scatter = Math.max(0, this.squares[segment]! - readings * todayKmh * todayKmh);
    // A few readings say little about spread, so the old figure counts as two more.
    const todayVariance = (scatter + 2 * variance) / (Math.max(0, readings - 1) + 2) + (1 - step) * pullKmh * pullKmh;
    return packWord(
      speedKmh + step * pullKmh,
      Math.sqrt(variance + step * (todayVariance - variance)),
      probesIn(word) + step * (this.probes[segment]! / minutes - probesIn(word)),
      days + weight,
    );
  }
}

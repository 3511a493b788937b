// The last hour of readings, and the newest for each segment, in memory.
import type { SegmentReading } from '@traffic/contract/traffic';
import type { Steps } from '@traffic/core/collections';
import {
  coverageOf,
  isFresh,
  isMeasured,
  mergeMinutes,
  sampleCountOf,
  speedKmhOf,
  valueAt,
  type PackedMinute,
} from '@traffic/core/readings';
import { minuteAt, MINUTES_PER_HOUR, minuteToIso } from '@traffic/core/time';
import type { LatestReadings } from './traffic-types';

const ROWS_PER_STEP = 32_768;

/** The minute under way and the sixty before it. */
export const oldestLiveMinute = (nowMinute: number): number => nowMinute - MINUTES_PER_HOUR;

export class LiveState {
  private readonly minutes = new Map<number, PackedMinute>();
  private newest: LatestReadings = {
    speedKmh: new Float32Array(),
    coverage: new Float32Array(),
    minute: new Uint32Array(),
    measuredMinute: new Uint32Array(),
    revision: 0,
  };

  /** With room for at least this many segments. */
  latest(segmentCount: number): LatestReadings {
    const old = this.newest;
    if (old.minute.length >= segmentCount) return old;
    this.newest = {
      speedKmh: new Float32Array(segmentCount).fill(NaN),
      coverage: new Float32Array(segmentCount),
      minute: new Uint32Array(segmentCount),
      measuredMinute: new Uint32Array(segmentCount),
      revision: old.revision + 1,
    };
    for (const column of ['speedKmh', 'coverage', 'minute', 'measuredMinute'] as const)
      this.newest[column].set(old[column]);
    return this.newest;
  }

  /** Returns all that is now known of that minute. A minute before the last hour changes nothing here. */
  *add(delivered: PackedMinute, nowMinute: number): Steps<PackedMinute> {
    const { minute, segments } = delivered;
    const oldest = oldestLiveMinute(nowMinute);
    if (minute < oldest) return delivered;
    for (const kept of this.minutes.keys()) if (kept < oldest) this.minutes.delete(kept);

    for (let row = 0; row < segments.length; row += ROWS_PER_STEP) {
      this.keepNewest(delivered, row, Math.min(segments.length, row + ROWS_PER_STEP));
      yield;
    }

    const earlier = this.minutes.get(minute);
    const whole = earlier ? mergeMinutes(earlier, delivered) : delivered;
    this.minutes.set(minute, whole);
    return whole;
  }

  newestFreshMinute(nowMs: number): number | undefined {
    for (let minute = minuteAt(nowMs); isFresh(minute, nowMs); minute--) if (this.minutes.has(minute)) return minute;
  }

  /** Both ends included, oldest first. */
  between(firstMinute: number, lastMinute: number): PackedMinute[] {
    const found: PackedMinute[] = [];
    for (let minute = firstMinute; minute <= lastMinute; minute++) {
      const kept = this.minutes.get(minute);
      if (kept) found.push(kept);
    }
    return found;
  }

  lastHourOf(segment: number, nowMinute: number): SegmentReading[] {
    return this.between(oldestLiveMinute(nowMinute), nowMinute).flatMap((minute) => {
      const value = valueAt(minute, segment);
      if (value === undefined) return [];
      const speedKmh = speedKmhOf(value);
      return {
        minute: minuteToIso(minute.minute),
        speedKmh: Number.isNaN(speedKmh) ? null : speedKmh,
        coverage: coverageOf(value),
        sampleCount: sampleCountOf(value),
      };
    });
  }

  private keepNewest({ minute, segments, values }: PackedMinute, fromRow: number, toRow: number): void {
    const latest = this.latest(segments.at(-1)! + 1);
    for (let row = fromRow; row < toRow; row++) {
      const segment = segments[row]!;
      if (latest.measuredMinute[segment]! < minute && isMeasured(values[row]!)) latest.measuredMinute[segment] = minute;
      if (latest.minute[segment]! > minute) continue;
      latest.minute[segment] = minute;
      latest.speedKmh[segment] = speedKmhOf(values[row]!);
      latest.coverage[segment] = coverageOf(values[row]!);
    }
    latest.revision++;
  }
}

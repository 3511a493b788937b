// What higher modules see of measured traffic. Whatever is not a promise is answered from memory.
import type { EventEmitter } from 'node:events';
import type { FeedReceipt } from '@traffic/contract/feed';
import type { FeedHealth, SegmentReading } from '@traffic/contract/traffic';
import type { MinuteReadings, PackedMinute } from '@traffic/core/readings';

/** The newest reading of every segment, by segment number. Replaced when the network grows, so do not keep it. */
export interface LatestReadings {
  /** NaN with no reading, or one without a speed. */
  speedKmh: Float32Array;
  coverage: Float32Array;
  /** 0 with no reading in the hour before the server started, or since. Judge its age with `isFresh`. */
  minute: Uint32Array;
  /** The same for the newest reading that a probe stands behind, which one of coverage 0 is not. */
  measuredMinute: Uint32Array;
  /** Goes up whenever a value changes, for caches. */
  revision: number;
}

export interface TravelTime {
  travelSec: number;
  freeFlowSec: number;
  lengthM: number;
  speedKmh: number;
  /** The share of the length that has readings. With none, the time is that of free flow. */
  measuredShare: number;
}

export interface StoredMinute {
  /** Within the last hour, everything known of that minute; before it, what this delivery held. */
  readings: PackedMinute;
  /** At most 3 minutes old. Any other minute is history, and raises no alert by itself. */
  fresh: boolean;
}

export interface TrafficEvents {
  /** After the commit, oldest minute first. A minute comes again when more of it is delivered. */
  stored: [StoredMinute];
  /** After the last `stored` of a delivery. */
  delivered: [];
}

export interface MinuteRange {
  fromMinute: number;
  /** Not included. */
  toMinute: number;
}

export interface Traffic {
  events: EventEmitter<TrafficEvents>;
  /** Stores a readings file, and may take its memory. It is committed when this resolves. */
  deliver(file: Uint8Array): Promise<FeedReceipt>;
  health(): FeedHealth;
  latest(): Readonly<LatestReadings>;
  /** The mean over the last few minutes (5 unless given), weighted by probes. Undefined with no reading, or a silent feed. */
  recentSpeedKmh(segment: number, windowMin?: number): number | undefined;
  /** From recent speeds, with a floor under each. */
  travelTime(segments: Iterable<number>, windowMin?: number): TravelTime;
  lastHourOf(segment: number): SegmentReading[];
  /** Stored minutes, oldest first, of the given segments or of all. It reads an hour at a time. */
  minutesBetween(range: MinuteRange, segments?: Iterable<number>): AsyncIterable<MinuteReadings>;
  /** From stored minutes, pooled before `splitMinute` and from it on. Meant for a range of an hour or so. */
  travelAround(
    segments: readonly number[],
    range: MinuteRange,
    splitMinute: number,
  ): Promise<Record<'before' | 'after', TravelTime>>;
  /** One for each UTC hour since the epoch, from `fromHour` up to but not including `toHour`. */
  hourlyTravel(segments: readonly number[], fromHour: number, toHour: number): Promise<TravelTime[]>;
  /** Moves finished hours into history and their tiles. It runs by itself every minute. */
  rollUp(): Promise<void>;
}

// What is usual for one segment in one half hour of the day, packed into 32 bits: a million segments then take
// 384 MB for every half hour of both kinds of day.
import { MINUTES_PER_DAY } from '../time';

export const SLOT_MIN = 30;
const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MIN;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 3;
const SATURDAY = 5;

/** Weekdays take the first 48 slots and weekends the next 48. */
export function slotOf(wallMinute: number): number {
  const weekend = (Math.floor(wallMinute / MINUTES_PER_DAY) + EPOCH_WEEKDAY) % 7 >= SATURDAY;
  return (Math.floor(wallMinute / SLOT_MIN) % SLOTS_PER_DAY) + (weekend ? SLOTS_PER_DAY : 0);
}

export const speedIn = (word: number): number => (word >>> 22) * 0.25;
export const spreadIn = (word: number): number => ((word >>> 15) & 127) * 0.25;
/** Stored as a square root, which keeps detail on quiet roads. */
export const probesIn = (word: number): number => (((word >>> 5) & 1023) / 64) ** 2;
/** How many days' worth of readings the word rests on. It stops growing under 8, so that old days fade. */
export const daysIn = (word: number): number => (word & 31) * 0.25;

const field = (value: number, highest: number) => Math.min(highest, Math.round(value));

export const packWord = (speedKmh: number, spreadKmh: number, probesPerMin: number, days: number): number =>
  (field(4 * speedKmh, 1023) << 22) |
  (field(4 * spreadKmh, 127) << 15) |
  (field(64 * Math.sqrt(probesPerMin), 1023) << 5) |
  field(4 * days, 31);

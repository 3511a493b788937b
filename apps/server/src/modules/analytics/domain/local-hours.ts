// History is kept by UTC hour; people read it by the day and hour on their own clocks.
import {
  HOURS_PER_DAY,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  minuteAt,
  wallMinuteOf,
} from '@traffic/core/time';

/** A calendar date as days since 1970-01-01. */
export const dayNumberOf = (date: string): number => minuteAt(Date.parse(date)) / MINUTES_PER_DAY;
export const dateOf = (day: number): string => new Date(day * MINUTES_PER_DAY * MINUTE_MS).toISOString().slice(0, 10);

// Day 0 was a Thursday.
export const isWeekend = (day: number): boolean => (day + 5) % 7 < 2;

export interface LocalHour {
  utcHour: number;
  day: number;
  hourOfDay: number;
}

export function localHourAt(minute: number, timezone: string): LocalHour {
  const wallHour = Math.floor(wallMinuteOf(minute, timezone) / MINUTES_PER_HOUR);
  return {
    utcHour: Math.floor(minute / MINUTES_PER_HOUR),
    day: Math.floor(wallHour / HOURS_PER_DAY),
    hourOfDay: wallHour % HOURS_PER_DAY,
  };
}

/** Every UTC hour that begins on one of these local days, in order. A day has 23 or 25 when the clocks change. */
export function localHoursOf(firstDay: number, lastDay: number, timezone: string): LocalHour[] {
  const firstHour = (firstDay - 1) * HOURS_PER_DAY;
  return Array.from({ length: (lastDay - firstDay + 3) * HOURS_PER_DAY }, (_, index) =>
    localHourAt((firstHour + index) * MINUTES_PER_HOUR, timezone),
  ).filter(({ day }) => day >= firstDay && day <= lastDay);
}

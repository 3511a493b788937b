// History is kept by UTC hour; people read it by the day and hour on their own clocks.
import { DAY_MS, HOURS_PER_DAY, MINUTES_PER_DAY, MINUTES_PER_HOUR, minuteAt, wallMinuteOf } from '@traffic/core/time';

/** A calendar date as days since 1970-01-01. */
export const dayNumberOf = (date: string): number => minuteAt(Date.parse(date)) / MINUTES_PER_DAY;
export const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

// Day 0 was a Thursday.
export const isWeekend = (day: number): boolean => (day + 5) % 7 < 2;

export interface LocalHour {
  utcHour: number;
  day: number;
  hourOfDay: number;
}

const wallHourAt = (minute: number, timezone: string) => Math.floor(wallMinuteOf(minute, timezone) / MINUTES_PER_HOUR);

const localHour = (utcHour: number, wallHour: number): LocalHour => ({
  utcHour,
  day: Math.floor(wallHour / HOURS_PER_DAY),
  hourOfDay: wallHour % HOURS_PER_DAY,
});

export const localHourAt = (minute: number, timezone: string): LocalHour =>
  localHour(Math.floor(minute / MINUTES_PER_HOUR), wallHourAt(minute, timezone));

/** Every UTC hour that begins on one of these local days, in order. A day has 23 or 25 when the clocks change. */
export function localHoursOf(firstDay: number, lastDay: number, timezone: string): LocalHour[] {
  const offsetAt = (utcHour: number) => wallHourAt(utcHour * MINUTES_PER_HOUR, timezone) - utcHour;
  const hours: LocalHour[] = [];
  // Asking for an offset is slow, so it is done hour by hour only on the days when it changes.
  for (let start = (firstDay - 1) * HOURS_PER_DAY; start < (lastDay + 2) * HOURS_PER_DAY; start += HOURS_PER_DAY) {
    const offset = offsetAt(start);
    const steady = offset === offsetAt(start + HOURS_PER_DAY);
    for (let utcHour = start; utcHour < start + HOURS_PER_DAY; utcHour++) {
      hours.push(localHour(utcHour, utcHour + (steady ? offset : offsetAt(utcHour))));
    }
  }
  return hours.filter(({ day }) => day >= firstDay && day <= lastDay);
}

// Wall-clock time in a tenant's zone. A "wall minute" is what the clock shows, counted as if the zone were UTC.
import { MINUTE_MS, MINUTES_PER_DAY } from './minutes';

// Making a formatter costs far more than using one, and dayjs makes one for every call.
const offsetFormats = new Map<string, Intl.DateTimeFormat>();

export function wallMinuteOf(minute: number, timezone: string): number {
  let format = offsetFormats.get(timezone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone: timezone, timeZoneName: 'longOffset' });
    offsetFormats.set(timezone, format);
  }
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(minute * MINUTE_MS)) ?? [];
  return minute + (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** When the clocks show this time: never as they go forward, twice as they go back, and otherwise once. */
export function minutesShowing(wallMinute: number, timezone: string): number[] {
  const nearby = [wallMinute - MINUTES_PER_DAY, wallMinute + MINUTES_PER_DAY];
  const offsets = new Set(nearby.map((minute) => wallMinuteOf(minute, timezone) - minute));
  return [...offsets]
    .map((offset) => wallMinute - offset)
    .filter((minute) => wallMinuteOf(minute, timezone) === wallMinute);
}

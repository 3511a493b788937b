import type { Language, Phrase } from '@traffic/core/text';
import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { getFixedT } from 'i18next';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** An ISO string, or milliseconds since 1970. */
type Instant = string | number;

// dayjs's own `.tz()` parses a localised date string, which is slow in lists and depends on the engine.
function wallClockIn(timeZone: string) {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return (at: Instant) => {
    const parts = clock.formatToParts(new Date(at));
    const part = (type: string) => Number(parts.find((one) => one.type === type)?.value);
    return dayjs.utc(
      Date.UTC(part('year'), part('month') - 1, part('day'), part('hour'), part('minute'), part('second')),
    );
  };
}

const wallClocks = new Map<string, ReturnType<typeof wallClockIn>>();

export type Format = ReturnType<typeof createFormat>;

export function createFormat(language: Language, timezone: string) {
  const t = getFixedT(language);
  const wallClock = wallClocks.get(timezone) ?? wallClockIn(timezone);
  wallClocks.set(timezone, wallClock);
  const local = (at: Instant) => wallClock(at).locale(language);
  const number = (value: number, decimals = 0) => value.toLocaleString(language, { maximumFractionDigits: decimals });

  function duration(seconds: number): string {
    const minutes = Math.round(seconds / 60);
    if (seconds < 59.5) return t('units.seconds', { value: Math.round(seconds) });
    if (minutes < 60) return t('units.minutes', { value: minutes });
    if (minutes < 48 * 60) return t('units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    return t('units.days', { value: Math.round(minutes / (24 * 60)) });
  }

  const shareADate = (one: Instant, other: Instant) => local(one).isSame(local(other), 'day');

  return {
    phrase: (phrase: Phrase) => phrase[language],
    /** With a capital first letter. */
    sentence: (text: string) => text.charAt(0).toLocaleUpperCase(language) + text.slice(1),
    number,
    percent: (share: number) => t('units.percent', { value: number(share * 100) }),
    speed: (kmh: number) => t('units.kmh', { value: number(kmh) }),
    distance: (metres: number) =>
      metres < 999.5
        ? t('units.metres', { value: number(metres) })
        : t('units.km', { value: number(metres / 1000, 1) }),
    duration,
    /** As "3:40". */
    countdown(seconds: number) {
      const left = Math.max(0, Math.ceil(seconds));
      return `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
    },
    /** As "4 min ago"; `now` comes from useNow. */
    ago(at: Instant, now: number) {
      const seconds = (now - dayjs(at).valueOf()) / 1000;
      return seconds < 60 ? t('justNow') : t('ago', { duration: duration(seconds) });
    },
    time: (at: Instant) => local(at).format('HH:mm'),
    timeWithSeconds: (at: Instant) => local(at).format('HH:mm:ss'),
    date: (at: Instant) => local(at).format('D MMM YYYY'),
    dateTime: (at: Instant) => local(at).format('D MMM HH:mm'),
    /** The time, and the day too unless it is today; `now` comes from useNow. */
    when: (at: Instant, now: number, { withSeconds = false } = {}) =>
      local(at).format(`${shareADate(at, now) ? '' : 'D MMM '}HH:mm${withSeconds ? ':ss' : ''}`),
    /** The municipality's wall clock as DateInput holds it: "2026-10-05T08:14". The first ten characters are the day. */
    toWallTime: (at: Instant) => local(at).format('YYYY-MM-DDTHH:mm'),
    fromWallTime: (wallTime: string) => dayjs.tz(wallTime, timezone).toISOString(),
  };
}

// Numbers and times as people and spreadsheets write them.
import { searchKey } from '@traffic/core/text';
import { minuteAt, minutesShowing } from '@traffic/core/time';

const ZERO = '0'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const NUMBER = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/**
 * Digits with a decimal point or comma; otherwise NaN. No column goes up to a thousand, so neither mark can be
 * grouping digits.
 */
export function readDecimal(bytes: Uint8Array, start: number, end: number): number {
  let digits = 0;
  let scale = 0;
  for (let at = start; at < end; at++) {
    const code = bytes[at]!;
    if (code >= ZERO && code <= ZERO + 9) {
      digits = digits * 10 + (code - ZERO);
      scale *= 10;
    } else if (scale === 0 && end - start > 1 && (code === POINT || code === COMMA)) scale = 1;
    else return NaN;
  }
  return end > start ? digits / (scale || 1) : NaN;
}

/** Also as a spreadsheet may write a number, such as `1E-02`. */
export const readNumber = (text: string): number => (NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN);

/** A share from 0 to 1, or a percentage with its sign at either end. */
export function readShare(text: string): number {
  const share = readNumber(text);
  return Number.isNaN(share) && text.includes('%') ? readNumber(text.replace('%', '').trim()) / 100 : share;
}

export const isBlank = (text: string): boolean => text === '' || /^(null|nan|n\/?a|#n\/a|#yok|-)$/i.test(text);

const LONGEST_TIME = 48;
const UNIX_TIME = /^\d{10}(\d{3})?$/;
const DATE_AND_TIME =
  /^(\d{4}|\d\d?)([-./])(\d\d?)\2(\d{4}|\d\d?)(?:T|,? +)(\d\d?):(\d\d)(?::[0-5]\d(?:[.,]\d+)?)? ?([AP]M)? ?(Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

const NAMED_MONTH = /^(\d\d?)[ -](\p{L}{3,9})\.?[ -](\d{4})/u;
const MONTHS = ['jan feb mar apr may jun jul aug sep oct nov dec', 'oca sub mar nis may haz tem agu eyl eki kas ara'];

/** `16 Jan 2027` and `16 Ocak 2027` become `16.1.2027`. An unknown name becomes month 0, which is refused. */
const withMonthNumber = (text: string) =>
  text.replace(NAMED_MONTH, (_, day: string, name: string, year: string) => {
    const found = MONTHS.map((names) => names.split(' ').indexOf(searchKey(name).slice(0, 3)));
    return `${day}.${Math.max(...found) + 1}.${year}`;
  });

export type MinuteFault = 'bad_minute' | 'ambiguous_minute';

/** A year comes first or last. After it comes the month; before it, with dots, the day comes first. */
function orderDate(first: string, separator: string, middle: string, last: string): number[] | MinuteFault {
  const [a, b, c] = [Number(first), Number(middle), Number(last)];
  if (first.length === 4) return [a, b, c];
  if (last.length !== 4) return 'bad_minute';
  if (separator === '.' || a > 12 || a === b) return [c, b, a];
  return b > 12 ? [c, a, b] : 'ambiguous_minute';
}

function offsetMinutes(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Seconds are dropped. A time with no offset is on the clocks of `timezone`. */
export function readMinute(text: string, timezone: string): number | MinuteFault {
  if (text.length > LONGEST_TIME) return 'bad_minute';
  if (UNIX_TIME.test(text)) return minuteAt(Number(text.padEnd(13, '0')));
  const match = DATE_AND_TIME.exec(withMonthNumber(text.replace(/\s/g, ' ')));
  if (!match) return 'bad_minute';
  const [, first = '', separator = '', middle = '', last = '', hourText, minuteText, half, zone] = match;
  const date = orderDate(first, separator, middle, last);
  if (typeof date === 'string') return date;

  const [year = 0, month = 0, day = 0] = date;
  if (half && Number(hourText) > 12) return 'bad_minute';
  const hour = half ? (Number(hourText) % 12) + (half.toUpperCase() === 'PM' ? 12 : 0) : Number(hourText);
  const wall = new Date(Date.UTC(year, month - 1, day, hour, Number(minuteText)));
  const rolledOver = wall.getUTCMonth() !== month - 1 || wall.getUTCDate() !== day || wall.getUTCHours() !== hour;
  if (rolledOver || year < 1970) return 'bad_minute';

  const wallMinute = minuteAt(wall.getTime());
  if (zone) return wallMinute - offsetMinutes(zone);
  const candidates = minutesShowing(wallMinute, timezone);
  return candidates.length === 1 ? candidates[0]! : 'ambiguous_minute';
}

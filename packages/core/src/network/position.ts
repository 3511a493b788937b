// Reads coordinates, and catches the two usual mistakes: projected and swapped.
import type { LonLat } from '../geo';
import { Refusal, type Phrase } from '../text';
import { refusalMessages } from './messages';

/** Positions are kept to seven decimals, about a centimetre, as in OpenStreetMap. */
export const STEPS_PER_DEGREE = 1e7;

const rounded = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE + 0;

export const onGrid = ([lon, lat]: LonLat): LonLat => [rounded(lon), rounded(lat)];

/** Roads meet where they share a place. */
export const placeKey = ([lon, lat]: LonLat): string =>
  `${Math.round(lon * STEPS_PER_DEGREE)},${Math.round(lat * STEPS_PER_DEGREE)}`;

export const samePlace = (a: LonLat, b: LonLat): boolean => a[0] === b[0] && a[1] === b[1];

export const withoutRepeats = (points: LonLat[]): LonLat[] =>
  points.filter((point, index) => index === 0 || !samePlace(point, points[index - 1]!));

function numberOf(value: unknown): number {
  if (typeof value === 'string' && value.trim() !== '') return Number(value.replace(',', '.'));
  return typeof value === 'number' ? value : NaN;
}

/** Takes numbers or numeric strings, and drops any altitude. */
export function readPosition(value: unknown, source: Phrase): LonLat {
  const [lon, lat] = Array.isArray(value) ? [numberOf(value[0]), numberOf(value[1])] : [NaN, NaN];
  if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return [rounded(lon), rounded(lat)];
  if (!Number.isFinite(lon + lat)) throw new Refusal('invalid', refusalMessages.badPosition(source, value));
  const swapped = Math.abs(lat) <= 180 && Math.abs(lon) <= 90;
  throw new Refusal('invalid', refusalMessages[swapped ? 'swapped' : 'projected'](source, [lon, lat]));
}

const inTurkey = (lon: number, lat: number) => lon >= 25.5 && lon <= 45 && lat >= 35.7 && lat <= 42.3;

/** Turkish coordinates are still valid when swapped, but then lie abroad, mostly in the Arabian desert. */
export const looksSwapped = ([lon, lat]: LonLat): boolean => !inTurkey(lon, lat) && inTurkey(lat, lon);

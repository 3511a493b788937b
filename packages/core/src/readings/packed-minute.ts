// A reading as one 32-bit number: speed to 0.1 km/h, coverage to 0.01, and up to 255 samples. Every reading passes
// through this form, so the live feed, stored history and a replay all see exactly the same values.
import type { MinuteReadings } from './minute-readings';

export const MAX_SPEED_KMH = 250;

const NO_SPEED = 0xfff;
const PAST_ALL_SEGMENTS = 2 ** 30 - 1;

/** One minute in ascending segment order, with a packed reading for each segment. */
export interface PackedMinute {
  minute: number;
  segments: Uint32Array;
  values: Uint32Array;
}

export function packReading(speedKmh: number, coverage: number, sampleCount: number): number {
  const speed = Number.isNaN(speedKmh) ? NO_SPEED : Math.round(speedKmh * 10);
  // Coverage 0 means "no data", so a little coverage must not round down to it.
  const percent = coverage > 0 ? Math.max(1, Math.round(coverage * 100)) : 0;
  return (speed << 16) | (percent << 8) | Math.min(sampleCount, 0xff);
}

/** NaN when there is no speed. */
export const speedKmhOf = (value: number): number => (value >>> 16 === NO_SPEED ? NaN : (value >>> 16) / 10);
export const coverageOf = (value: number): number => ((value >>> 8) & 0xff) / 100;
export const sampleCountOf = (value: number): number => value & 0xff;

/** Whether the speed was measured by a vehicle. Providers fill in a typical speed where coverage is 0. */
export const isMeasured = (value: number): boolean => value >>> 16 !== NO_SPEED && (value & 0xff00) !== 0;

export function unpackMinute({ minute, segments, values }: PackedMinute): MinuteReadings {
  const speedKmh = new Float32Array(values.length);
  const coverage = new Float32Array(values.length);
  const sampleCount = new Uint8Array(values.length);
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    speedKmh[row] = speedKmhOf(value);
    coverage[row] = coverageOf(value);
    sampleCount[row] = sampleCountOf(value);
  }
  return { minute, segments, speedKmh, coverage, sampleCount };
}

/** The first row whose segment is not below `segment`. */
export function rowFrom(segments: Uint32Array, segment: number): number {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (segments[middle]! < segment) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function valueAt({ segments, values }: PackedMinute, segment: number): number | undefined {
  const row = rowFrom(segments, segment);
  return segments[row] === segment ? values[row] : undefined;
}

/** Two deliveries of the same minute as one. Where both have a segment, the newer wins. */
export function mergeMinutes(older: PackedMinute, newer: PackedMinute): PackedMinute {
  const segments = new Uint32Array(older.segments.length + newer.segments.length);
  const values = new Uint32Array(segments.length);
  let count = 0;
  for (let olderRow = 0, newerRow = 0; olderRow + newerRow < segments.length; count++) {
    const olderSegment = olderRow < older.segments.length ? older.segments[olderRow]! : PAST_ALL_SEGMENTS;
    const newerSegment = newerRow < newer.segments.length ? newer.segments[newerRow]! : PAST_ALL_SEGMENTS;
    segments[count] = Math.min(olderSegment, newerSegment);
    values[count] = newerSegment <= olderSegment ? newer.values[newerRow++]! : older.values[olderRow]!;
    if (olderSegment <= newerSegment) olderRow++;
  }
  return { minute: newer.minute, segments: segments.slice(0, count), values: values.slice(0, count) };
}

/** `wanted` is in ascending order. */
export function keepSegments(packed: PackedMinute, wanted: Uint32Array): PackedMinute {
  const segments = wanted.filter((segment) => valueAt(packed, segment) !== undefined);
  return { minute: packed.minute, segments, values: segments.map((segment) => valueAt(packed, segment)!) };
}

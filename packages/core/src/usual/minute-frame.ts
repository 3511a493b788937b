// One minute of readings spread out by segment number, two bytes a segment.
import type { MinuteReadings } from '../readings';

/** Coverage reaches 1 at about this many probes. It stands in where the provider sends no count. */
const PROBES_AT_FULL_COVERAGE = 5;
const MAX_KMH = 255;

/** At or under this speed a vehicle is standing, or creeping in a queue. */
export const CRAWL_KMH = 5;

export interface MinuteFrame {
  minute: number;
  speedKmh: Uint8Array;
  /** 0 where there is no reading. */
  probes: Uint8Array;
}

export function frameOf(readings: MinuteReadings, segmentCount: number): MinuteFrame {
  const frame = {
    minute: readings.minute,
    speedKmh: new Uint8Array(segmentCount),
    probes: new Uint8Array(segmentCount),
  };
  const { segments, speedKmh, coverage, sampleCount } = readings;
  for (let row = 0; row < segments.length; row++) {
    if (Number.isNaN(speedKmh[row]) || coverage[row] === 0) continue;
    frame.speedKmh[segments[row]!] = Math.min(MAX_KMH, speedKmh[row]! + 0.5);
    frame.probes[segments[row]!] = sampleCount[row]! || Math.max(1, coverage[row]! * PROBES_AT_FULL_COVERAGE + 0.5);
  }
  return frame;
}

/** A column by segment number, made long enough for a network that has grown. */
export function padded<Column extends Uint8Array | Uint32Array | Float32Array>(column: Column, length: number): Column {
  if (column.length >= length) return column;
  const longer = new (column.constructor as new (length: number) => Column)(length);
  longer.set(column);
  return longer;
}

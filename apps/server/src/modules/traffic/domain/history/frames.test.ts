import { packReading } from '@traffic/core/readings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactChunks, decodeMinutes, encodeMinutes } from './frames';
import { dayOf, tileOf, TileSet } from './tiles';

const START = 29_986_860;

const packed = (minute, rows) => {
  const sorted = [...new Map(rows)].sort(([a], [b]) => a - b);
  return {
    minute,
    segments: Uint32Array.from(sorted, ([segment]) => segment),
    values: Uint32Array.from(sorted, ([, value]) => value),
  };
};

const anyValue = fc
  .tuple(fc.oneof(fc.constant(NaN), fc.nat(2500)), fc.nat(100), fc.nat(300))
  .map(([tenths, percent, samples]) => packReading(tenths / 10, percent / 100, samples));
const anySegment = fc.oneof(fc.integer({ min: 4090, max: 4100 }), fc.nat(20_000_000));
const anyDelivery = fc.tuple(
  fc.integer({ min: START + 57, max: START + 62 }),
  fc.array(fc.tuple(anySegment, anyValue), { minLength: 1, maxLength: 20 }),
);

test('stored deliveries read back as an upsert by segment and minute, before and after compacting', () => {
  fc.assert(
    fc.property(fc.array(anyDelivery, { maxLength: 12 }), (deliveries) => {
      const rowsByMinute = new Map();
      for (const [minute, rows] of deliveries) rowsByMinute.set(minute, [...(rowsByMinute.get(minute) ?? []), ...rows]);
      const expected = [...rowsByMinute].sort(([a], [b]) => a - b).map(([minute, rows]) => packed(minute, rows));

      const chunks = deliveries.flatMap(([minute, rows]) => encodeMinutes([packed(minute, rows)]));
      const compacted = compactChunks(chunks);
      expect(decodeMinutes(chunks)).toEqual(expected);
      expect(decodeMinutes(compacted)).toEqual(expected);
      expect(compactChunks([...compacted, ...chunks])).toEqual(compacted);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a full block of noise fits its frame', () => {
  const rows = fc.sample(anyValue, { seed: 1, numRuns: 4096 }).map((value, segment) => [segment, value]);
  expect(decodeMinutes(encodeMinutes([packed(START, rows)]))).toEqual([packed(START, rows)]);
});

test('a tile pools an hour by probes, ignores filled-in speeds and keeps its other hours', () => {
  const [hour, segment] = [START / 60, 5000];
  const at = (minute, ...reading) => packed(minute, [[segment, packReading(...reading)]]);
  const first = new TileSet([]);
  first.rollUp(encodeMinutes([at(START, 10, 0.6, 3), at(START + 1, 50, 0.2, 1), at(START + 2, 90, 0, 0)]));
  const second = new TileSet(first.storeOpened());
  second.rollUp(encodeMinutes([at(START + 60, 0, 1, 5)]));

  const tile = new TileSet(second.storeOpened()).at(dayOf(hour), tileOf(segment));
  expect([hour, hour + 1, hour + 2].map((each) => tile.speedKmh(segment, each % 24))).toEqual([20, 0, NaN]);
  expect(tile.speedKmh(segment + 1, hour % 24)).toBeNaN();
});

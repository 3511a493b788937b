import { expect, test } from 'vitest';
import { colourOfReading, colourOfSpeed } from '.';

test.each([
  [35, 50, 'green'],
  [34.9, 50, 'amber'],
  [20, 50, 'amber'],
  [19.9, 50, 'red'],
  [22.4, 56, 'amber'],
  [Math.fround(22.4), 56, 'amber'],
  [Math.fround(39.2), Math.fround(56), 'green'],
  [0, 50, 'red'],
  [90, 50, 'green'],
  [null, 50, 'grey'],
  [NaN, 50, 'grey'],
])('%s km/h where free flow is %s is %s', (speedKmh, freeFlowKmh, colour) => {
  expect(colourOfSpeed(speedKmh, freeFlowKmh)).toBe(colour);
});

test('a reading is grey without coverage, and once it is older than 3 minutes', () => {
  const reading = { speedKmh: 18, coverage: 0.5, minute: 100 };
  expect(colourOfReading(reading, 50, 103 * 60_000)).toBe('red');
  expect(colourOfReading(reading, 50, 103 * 60_000 + 1)).toBe('grey');
  expect(colourOfReading({ ...reading, coverage: 0 }, 50, 101 * 60_000)).toBe('grey');
});

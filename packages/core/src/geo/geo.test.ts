import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  angleBetweenDeg,
  bearingDeg,
  cutLine,
  distanceM,
  lineLengthM,
  nearestOnLine,
  offsetBy,
  pointAlong,
  travelDirection,
  turnDeg,
  type LonLat,
} from '.';

const origin: LonLat = [29, 41];
const corner = [origin, offsetBy(origin, 100, 0), offsetBy(origin, 100, 100)];

test('a degree at 41° north is as long as on the WGS84 ellipsoid', () => {
  expect(distanceM([29, 40.5], [29, 41.5])).toBeCloseTo(111_054, -1);
  expect(distanceM([28.5, 41], [29.5, 41])).toBeCloseTo(84_135, -1);
});

test('bearings run clockwise from north and turns take the short way round', () => {
  expect(bearingDeg(origin, offsetBy(origin, -10, 0))).toBeCloseTo(270);
  expect(turnDeg(350, 10)).toBe(20);
  expect(turnDeg(10, 350)).toBe(-20);
  expect(angleBetweenDeg(0, 180)).toBe(180);
  expect(travelDirection(350)).toEqual({ en: 'northbound', tr: 'kuzey yönü' });
  expect(travelDirection(-90).en).toBe('westbound');
});

test('a point is matched to the nearest leg of a line', () => {
  const match = nearestOnLine([origin, ...corner], offsetBy(origin, 110, 40));
  expect(match.distanceM).toBeCloseTo(10, 1);
  expect(match.alongM).toBeCloseTo(140, 1);
  expect(match.bearingDeg).toBeCloseTo(0);
});

test('a piece keeps its corners, and distances past an end stop there', () => {
  expect(cutLine(corner, [80, 130])[1]).toHaveLength(3);
  expect(pointAlong(corner, -5)).toEqual(origin);
  expect(pointAlong(corner, 900)).toEqual(corner[2]);
});

test('cut pieces join up and add up to the line', () => {
  const metres = fc.integer({ min: -500, max: 500 });
  const lines = fc.array(fc.tuple(metres, metres), { minLength: 2 });
  fc.assert(
    fc.property(lines, fc.array(fc.nat(3000)), (offsets, cuts) => {
      const line = offsets.map(([east, north]) => offsetBy(origin, east, north));
      const pieces = cutLine(
        line,
        cuts.toSorted((a, b) => a - b),
      );
      expect(pieces).toHaveLength(cuts.length + 1);
      pieces.slice(1).forEach((piece, index) => expect(piece[0]).toEqual(pieces[index].at(-1)));
      expect(pieces.reduce((sum, piece) => sum + lineLengthM(piece), 0)).toBeCloseTo(lineLengthM(line), 1);
    }),
    { seed: 1 },
  );
});

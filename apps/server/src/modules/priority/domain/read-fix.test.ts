import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMqttFix, readOsmAndFix } from './read-fix';

const atMs = Date.parse('2026-10-05T05:14:07Z');
const arrival = { nowMs: atMs + 800, timezone: 'Europe/Istanbul' };
const query = (text: string, body = '') => readOsmAndFix(Object.fromEntries(new URLSearchParams(text)), body, arrival);
const json = (coords: object) =>
  query('key=k', JSON.stringify({ device_id: '1', location: { timestamp: '2026-10-05T05:14:07.000Z', coords } }));

test.each([
  '1791177247',
  '1791177247000',
  '2026-10-05T05%3A14%3A07Z',
  '2026-10-05T08:14:07%2B03:00',
  '2026-10-05T08:14:07+03:00',
  '2026-10-05T08:14:07.000%2B0300',
  '2026-10-05+05:14:07',
  '2026-10-05+08:14:07',
])('the time %s is understood', (timestamp) => {
  expect(query(`lat=41&lon=29&timestamp=${timestamp}`).atMs).toBe(atMs);
});

test('27 knots in a query and 13.9 m/s in JSON are the same speed', () => {
  const inKnots = query('lat=41&lon=29&speed=27&bearing=90');
  expect(inKnots.speedMps).toBeCloseTo(json({ latitude: 41, longitude: 29, speed: 13.9 }).speedMps, 1);
});

test.each([
  ['lat=41.5&lon=29.5&bearing=90', ''],
  ['location=41.5,29.5&heading=90&batt=80', ''],
  ['key=k', 'id=1&lat=41.5&lon=29.5&bearing=90&speed='],
])('the place and heading are read from %s %s', (text, body) => {
  expect(query(text, body)).toMatchObject({ location: [29.5, 41.5], headingDeg: 90, atMs: arrival.nowMs });
});

test('a speed and heading of -1 are unknown', () => {
  const fix = json({ latitude: 41, longitude: 29, speed: -1, heading: -1, accuracy: 5 });
  expect(fix).toEqual({ atMs, location: [29, 41], accuracyM: 5 });
});

test.each([
  ['id=1&timestamp=1791177247', 'no_position'],
  ['lat=41&lon=29&valid=false', 'no_position'],
  ['lat=41', 'malformed'],
  ['lat=141&lon=29', 'malformed'],
  ['lat={0}&lon={1}', 'malformed'],
  ['lat=41&lon=29&speed=fast', 'malformed'],
  ['lat=41&lon=29&timestamp=yesterday', 'malformed'],
  ['lat=41&lon=29&timestamp=2026-13-45+25:00:00', 'malformed'],
])('%s is dropped as %s', (text, reason) => {
  expect(query(text)).toBe(reason);
});

test('any input gives a named reason or a fix of finite numbers', () => {
  const value = fc.oneof(fc.string(), fc.double().map(String), fc.constantFrom('41', '29', '0001-01-01 00:00:00'));
  const names = ['timestamp', 'speed', 'bearing', 'accuracy', 'location'];
  const fields = fc.dictionary(fc.constantFrom('lat', 'lon', ...names), value);
  fc.assert(
    fc.property(fields, fc.oneof(fc.constant(''), fc.string(), fc.json()), (given, body) => {
      for (const fix of [readOsmAndFix({ lat: '41', lon: '29', ...given }, body, arrival), readMqttFix(given, atMs)]) {
        if (typeof fix === 'string') expect(['malformed', 'no_position']).toContain(fix);
        else expect([fix.atMs, ...fix.location, fix.speedMps ?? 0].every(Number.isFinite)).toBe(true);
      }
    }),
    { seed: 7, numRuns: 2000 },
  );
});

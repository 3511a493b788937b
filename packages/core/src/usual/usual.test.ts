import fc from 'fast-check';
import { expect, test } from 'vitest';
import { networkFromGeoJson } from '../network';
import { straightRoad } from '../sample-networks';
import { minuteAt, MINUTES_PER_DAY } from '../time';
import { daysIn, packWord, probesIn, speedIn, spreadIn } from './slot-word';
import { TrafficMemory } from './traffic-memory';

const { graph } = networkFromGeoJson(straightRoad(100));
const at = (time: string) => minuteAt(Date.parse(time));
const reading = (minute: number, speedKmh: number) => ({
  minute,
  segments: Uint32Array.of(0),
  speedKmh: Float32Array.of(speedKmh),
  coverage: Float32Array.of(0.4),
  sampleCount: Uint8Array.of(0),
});

/** Three weeks of five-minute history across the end of summer time: 20 km/h from 08:00 to 09:00 on weekdays. */
function copenhagen(order: (minutes: number[]) => number[] = (minutes) => minutes) {
  const memory = new TrafficMemory(graph, 'Europe/Copenhagen', () => []);
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Copenhagen', weekday: 'short', hour: '2-digit' });
  const minutes = Array.from({ length: (21 * MINUTES_PER_DAY) / 5 }, (_, index) => at('2026-10-12T00:00Z') + 5 * index);
  for (const minute of order(minutes))
    memory.add(reading(minute, /^[MTWF].* 08$/.test(clock.format(minute * 60_000)) ? 20 : 50));
  return memory.usual;
}

test.each([
  ['in order', undefined],
  ['newest first', (minutes) => minutes.toReversed()],
])("learns by the city's clock and the kind of day, from history %s", (_, order) => {
  const usual = copenhagen(order);
  const peak = usual.at(at('2026-11-03T08:30+01:00'));
  expect(peak.speedKmh(0)).toBeLessThan(23);
  expect(peak.probesPerMin(0)).toBeCloseTo(2, 1);
  expect(usual.at(at('2026-11-03T07:00+01:00')).speedKmh(0)).toBeGreaterThan(48);
  expect(usual.at(at('2026-11-07T08:30+01:00')).speedKmh(0)).toBeGreaterThan(48);
});

test('a segment with no readings answers from its road class, also one added later', () => {
  const memory = new TrafficMemory(graph, 'UTC', () => []);
  for (let minute = 0; minute < 60; minute++) memory.add(reading(at('2026-10-12T08:00Z') + minute, 10));
  memory.setGraph(networkFromGeoJson(straightRoad(200)).graph);
  const usual = memory.usual.at(at('2026-10-12T08:15Z'));
  expect([usual.speedKmh(1), usual.speedKmh(3)]).toEqual([0.75 * graph.freeFlowKmh[1], 0.75 * graph.freeFlowKmh[1]]);
});

test('what is stored restores the same usual', () => {
  const usual = copenhagen();
  const restored = new TrafficMemory(graph, 'Europe/Copenhagen', () => []).usual;
  usual.takeChanges().forEach((part) => restored.restore(part));
  const peak = at('2026-11-03T08:10+01:00');
  expect(restored.at(peak).speedKmh(0)).toBe(usual.at(peak).speedKmh(0));
  expect(usual.takeChanges()).toEqual([]);
});

test('no field of a packed word spills into another', () => {
  const upTo = (max: number) => fc.double({ min: 0, max, noNaN: true });
  fc.assert(
    fc.property(upTo(255), upTo(200), upTo(255), upTo(20), (speedKmh, spreadKmh, probes, days) => {
      const [word] = Uint32Array.of(packWord(speedKmh, spreadKmh, probes, days));
      expect(Math.abs(speedIn(word) - speedKmh)).toBeLessThan(0.13);
      expect(Math.abs(spreadIn(word) - Math.min(31.75, spreadKmh))).toBeLessThan(0.13);
      expect(Math.abs(probesIn(word) - probes)).toBeLessThan(0.26);
      expect(Math.abs(daysIn(word) - Math.min(7.75, days))).toBeLessThan(0.13);
    }),
    { seed: 1 },
  );
});

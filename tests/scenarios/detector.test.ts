// The shipped model and the tracker, on scripted traffic that neither was trained on.
import { Analyser } from '@traffic/core/analysis';
import { featureNames, trainedModel } from '@traffic/core/detection';
import { packReading, unpackMinute } from '@traffic/core/readings';
import { minuteAt, MINUTE_MS, MINUTES_PER_DAY } from '@traffic/core/time';
import { describe, expect, test } from 'vitest';
import { probeGraph, probeTraffic, type Conditions } from '../support/probe-road';

const MONDAY_MORNING = minuteAt(Date.parse('2026-10-05T04:00:00Z'));
const SEEDS = [1, 2];
const BLOCKED = 14;
const accident = { blockedAt: BLOCKED };
const works = { slowed: { from: 10, to: 14, kmh: 22 } };
const peak = (minute: number) => ({ carsPerHour: 500 + 750 * Math.exp(-(((minute - 60) / 20) ** 2)) });

type Script = Conditions | ((minute: number) => Conditions);

function newCity(seed: number) {
  const analyser = new Analyser(probeGraph, 'Europe/Istanbul');
  const raised = new Map();
  let drive = probeTraffic(seed);
  let day = 0;
  const city = {
    analyser,
    minute: MONDAY_MORNING,
    raised: () => [...raised.values()],
    current: (id: string) => analyser.tracker.tracks.get(id),
    run(minutes: number, script: Script = {}, feed: 'live' | 'silent' | 'history' = 'live') {
      for (let step = 0; step < minutes; step++, city.minute++) {
        const readings = drive(city.minute, typeof script === 'function' ? script(step) : script);
        if (feed !== 'silent') analyser.add(readings);
        if (feed === 'live') analyser.judge(city.minute);
        for (const [id, { queue }] of analyser.tracker.tracks) if (!raised.has(id)) raised.set(id, queue);
      }
      return city;
    },
    nextDay() {
      city.minute = MONDAY_MORNING + ++day * MINUTES_PER_DAY;
      drive = probeTraffic(100 * seed + day);
      return city.run(5, {}, 'silent');
    },
    judge: (id: string, verdict) => analyser.tracker.recordVerdict(city.current(id), verdict, city.minute),
    minutesUntilRaised(script: Script, limit: number) {
      const before = raised.size;
      for (let minutes = 1; minutes <= limit; minutes++)
        if (city.run(1, script).raised().length > before) return minutes;
      return Infinity;
    },
  };
  return city.run(5, {}, 'silent');
}

const warmCity = (seed: number, usual: Script = {}) => newCity(seed).run(100, usual, 'history').nextDay();

test('the model file was trained on the features that the code computes', () => {
  expect(trainedModel.features).toEqual(featureNames);
});

test.each([
  ['nothing gets past', undefined],
  ['the road ahead flows', 45],
])('a standstill in readings with no noise at all is found when %s', (_, aheadKmh) => {
  const analyser = new Analyser(probeGraph, 'UTC');
  for (let minute = 0; minute < 70; minute++) {
    const speedAt = (segment: number) =>
      minute < 60 || segment < 10 || segment > 25 ? 45 : segment <= BLOCKED ? 3 : aheadKmh;
    const segments = Uint32Array.from(probeGraph.flags.keys()).filter((segment) => speedAt(segment) !== undefined);
    const values = segments.map((segment) => packReading(speedAt(segment), 1, 5));
    analyser.add(unpackMinute({ minute: MONDAY_MORNING + minute, segments, values }));
    analyser.judge(MONDAY_MORNING + minute);
  }
  expect([...analyser.tracker.tracks.values()].map(({ queue }) => queue.segments)).toEqual([[14, 13, 12, 11, 10]]);
});

describe.each(SEEDS)('with seed %i', (seed) => {
  test('a blocked road is one incident, at its head, which grows and then looks cleared', () => {
    const city = warmCity(seed).run(30);
    const startMs = city.minute * MINUTE_MS;
    expect(city.minutesUntilRaised(accident, 15)).toBeLessThanOrEqual(8);
    const [{ id, segments, onsetAtMs, type, reason, queueM }] = city.raised();
    // The first probe in the queue stands behind some cars that do not report.
    expect([0, 1, 2]).toContain(BLOCKED - segments[0]);
    expect(Math.abs(onsetAtMs - startMs)).toBeLessThanOrEqual(4 * MINUTE_MS);
    expect(type).toBe('accident');
    expect(reason.en).toMatch(/against the usual 4\d km\/h/);

    city.run(15, accident);
    expect(city.current(id).queue).toMatchObject({
      looksCleared: false,
      severity: expect.toSatisfy((value) => value >= 3),
    });
    expect(city.current(id).queue.queueM).toBeGreaterThan(queueM + 200);
    expect(city.run(16).current(id).queue.looksCleared).toBe(true);
    expect(city.run(30).raised()).toHaveLength(1);
  });

  test('a new city detects in its first hour', () => {
    expect(newCity(seed).run(35).minutesUntilRaised(accident, 15)).toBeLessThanOrEqual(15);
  });

  test('road works are found, and told from an accident', () => {
    expect(warmCity(seed).run(30).run(15, works).raised()).toMatchObject([{ type: 'roadworks' }]);
  });

  test('an incident does not become the usual', () => {
    const city = warmCity(seed).run(20).run(60, accident).run(40).nextDay();
    expect(city.analyser.memory.usual.at(city.minute + 50).speedKmh(BLOCKED)).toBeGreaterThan(40);
  });

  describe('never an alarm:', () => {
    test('red-light queues, from the first minute', () => {
      expect(newCity(seed).run(120).raised()).toEqual([]);
    });

    test('the daily peak', () => {
      expect(warmCity(seed, peak).run(120, peak).raised()).toEqual([]);
    });

    test('a rainy day', () => {
      expect(warmCity(seed).run(30).run(90, { pace: 0.78 }).raised()).toEqual([]);
    });

    test.each([500, 120])('one parked probe, among %i cars an hour', (carsPerHour) => {
      const city = warmCity(seed, { carsPerHour }).run(30, { carsPerHour });
      expect(city.run(20, { carsPerHour, parkedAt: 9 }).run(10, { carsPerHour }).raised()).toEqual([]);
    });

    test('a feed outage or its end', () => {
      expect(warmCity(seed).run(30).run(12, {}, 'silent').run(30).run(45, {}, 'silent').run(20).raised()).toEqual([]);
    });

    test('a backfill that holds an accident', () => {
      expect(warmCity(seed).run(20, accident, 'history').run(30, {}, 'history').run(20).raised()).toEqual([]);
    });

    test('planned works, or a speed limit in force', () => {
      const city = warmCity(seed).run(30);
      const segments = [10, 11, 12, 13, 14];
      const [fromMs, toMs] = [city.minute * MINUTE_MS, (city.minute + 20) * MINUTE_MS];
      city.analyser.knownCauses.set('works', [{ kind: 'works', segments, fromMs, toMs }]);
      city.run(20, works).run(30);
      city.analyser.knownCauses.set('signs', [{ kind: 'speed_limit', segments, limitKmh: 30 }]);
      city.run(20, { slowed: { ...works.slowed, kmh: 27 } });
      city.analyser.knownCauses.set('signs', []);
      expect(city.run(20).raised()).toEqual([]);
    });

    test('the draining queue of a resolved incident', () => {
      const city = warmCity(seed).run(30).run(20, accident);
      city.judge(city.raised()[0].id, 'resolved');
      expect(city.run(3, accident).run(40).raised()).toHaveLength(1);
    });

    test('the queue of an incident that was reported first', () => {
      const city = warmCity(seed).run(30);
      city.analyser.follow('reported', [BLOCKED], city.minute * MINUTE_MS);
      expect(city.run(10).current('reported').queue.looksCleared).toBe(false);
      expect(city.run(15, accident).current('reported').queue.queueM).toBeGreaterThan(200);
      expect(city.run(20).current('reported').queue.looksCleared).toBe(true);
      expect(city.raised().map(({ id }) => id)).toEqual(['reported']);
    });
  });

  test('an accident under a speed limit is still found', () => {
    const city = warmCity(seed).run(30);
    city.analyser.knownCauses.set('signs', [{ kind: 'speed_limit', segments: [10, 11, 12, 13, 14, 15], limitKmh: 30 }]);
    expect(city.minutesUntilRaised(accident, 15)).toBeLessThanOrEqual(15);
  });

  test('an outage neither clears an incident nor raises it again', () => {
    const city = warmCity(seed).run(30).run(10, accident).run(35, accident, 'silent').run(10, accident);
    expect(city.raised()).toHaveLength(1);
    expect(city.current(city.raised()[0].id).queue.looksCleared).toBe(false);
  });

  test('a false alarm never hides a worse event at the same place', () => {
    const city = warmCity(seed).run(30).run(15, works);
    city.judge(city.raised()[0].id, 'false_alarm');
    expect(city.minutesUntilRaised({ ...works, blockedAt: 12 }, 15)).toBeLessThanOrEqual(10);
  });
});

test("operators' verdicts change how soon the same pattern is raised again", () => {
  const mild = { slowed: { ...works.slowed, kmh: 27 } };
  const minutesAfter = (verdict: string) =>
    [1, 2, 3, 4].reduce((sum, seed) => {
      const city = newCity(seed).run(70, {}, 'history');
      city.minutesUntilRaised(works, 20);
      for (const each of [verdict, 'resolved']) city.judge(city.raised()[0].id, each);
      return sum + Math.min(30, city.nextDay().run(20).minutesUntilRaised(mild, 30));
    }, 0);
  const untaught = minutesAfter('resolved');
  expect(minutesAfter('false_alarm')).toBeGreaterThan(untaught);
  expect(minutesAfter('confirmed')).toBeLessThan(untaught);
});

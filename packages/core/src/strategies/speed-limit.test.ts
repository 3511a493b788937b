import fc from 'fast-check';
import { expect, test } from 'vitest';
import { networkFromGeoJson } from '../network';
import { straightRoad } from '../sample-networks';
import { describeOrder, isPlan, propose, sampleSign, sampleSituation, type StrategyPlan } from '.';
import { stepDown } from './speed-limit';

function road(maxspeed: number, signSegments: number[], queue = [78, 77, 76]) {
  const network = networkFromGeoJson(straightRoad(4000, { maxspeed, highway: 'trunk' }));
  const signs = signSegments.map((segment) => sampleSign(network.graph, 'speed_sign', segment));
  return { signs, situation: sampleSituation(network, queue, signs) };
}
const limitsOf = (outcome: unknown) =>
  (outcome as StrategyPlan).orders.map((order) => 'limitKmh' in order && order.limitKmh);

test('limits step down sign by sign towards the tail, and far signs are left alone', () => {
  const { situation } = road(110, [30, 40, 50, 60, 70]);
  const plan = propose(situation, 'vsl') as StrategyPlan;
  expect(limitsOf(plan)).toEqual([90, 70, 50]);
  expect(plan.sentence.en).toBe('Slow traffic from 110 to 50 km/h before the queue, with 3 signs.');
  expect(describeOrder(situation.graph, plan.orders[0]!).en).toBe('Limit 110 to 90 km/h');
});

test('the steps move back as the queue grows', () => {
  const queue = Array.from({ length: 16 }, (_, index) => 78 - index);
  expect(limitsOf(propose(road(110, [30, 40, 50, 60, 70], queue).situation, 'vsl'))).toEqual([90, 70, 50, 50]);
});

test('a posted limit of 82 counts as 80', () => {
  expect(limitsOf(propose(road(82, [50, 60, 70]).situation, 'vsl'))).toEqual([80, 60, 40]);
  expect(limitsOf(propose(road(82, [70]).situation, 'vsl'))).toEqual([60]);
});

test('a posted limit of 30 leaves nothing to lower', () => {
  expect(propose(road(30, [70]).situation, 'vsl')).toMatchObject({
    unavailable: { en: expect.stringContaining('30 km/h') },
  });
});

test('a sign inside the queue or past it warns nobody', () => {
  expect(isPlan(propose(road(90, [77, 79]).situation, 'vsl'))).toBe(false);
});

test('an edited limit is kept within what the signs allow', () => {
  const { situation } = road(90, [60, 70]);
  expect(limitsOf(propose(situation, 'vsl', { limitKmh: 60 }))).toEqual([80, 60]);
  expect(propose(situation, 'vsl', { limitKmh: 30 })).toMatchObject({
    settings: { limitKmh: 50 },
    limitRangeKmh: { min: 50, max: 80 },
  });
});

test('a dead sign is left out, and the rest still keep to the steps', () => {
  const { situation, signs } = road(110, [50, 60, 70]);
  signs[1]!.usable = false;
  const plan = propose(situation, 'vsl') as StrategyPlan;
  expect(limitsOf(plan)).toEqual([90, 70]);
  expect(plan.leftOut?.map(({ device }) => device)).toEqual([signs[1]]);
});

test('any row of signs keeps to the rules', () => {
  const posted = fc.array(fc.integer({ min: 10, max: 140 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(posted, fc.nat(9), fc.integer({ min: 3, max: 11 }), (postedKmh, anchor, tens) => {
      const limits = stepDown(postedKmh, anchor, tens * 10);
      limits.forEach((limitKmh, index) => {
        if (limitKmh === null) return;
        expect(limitKmh % 10).toBe(0);
        expect(limitKmh).toBeGreaterThanOrEqual(30);
        expect(limitKmh).toBeLessThanOrEqual(Math.min(110, postedKmh[index]!));
        const beforeKmh = Math.min(limits[index - 1] ?? postedKmh[index - 1] ?? 130, postedKmh[index]!, 130);
        expect(Math.floor(beforeKmh / 10) * 10 - limitKmh).toBeLessThanOrEqual(20);
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

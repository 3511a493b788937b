import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cycleSecOf, validatePlan } from '../plans';
import { draftPlan } from '.';

const arm = (name: string, bearingDeg: number, lanes = 1, limitKmh = 50) => ({ name, bearingDeg, lanes, limitKmh });

test('a crossroads gets one phase a road, the bigger road first and longer', () => {
  const plan = draftPlan([arm('Sokak', 2), arm('Cadde', 95, 3, 70), arm('Sokak', 178), arm('Cadde', 268, 3, 70)]);
  expect(plan.phases).toMatchObject([
    { name: 'Cadde', protectedGroups: [1, 3], permissiveGroups: [4, 5], yellowSec: 4, greenSec: 40 },
    { name: 'Sokak', protectedGroups: [0, 2], permissiveGroups: [6, 7], yellowSec: 3, greenSec: 20 },
  ]);
  expect(plan.conflicts).toContainEqual([3, 4]);
  expect(cycleSecOf(plan)).toBe(71);
});

test('a signal on one road becomes a crossing, with time to walk across', () => {
  const plan = draftPlan([arm('Cadde', 90, 2), arm('Cadde', 270, 2)]);
  expect(plan.groups.map(({ kind }) => kind)).toEqual(['vehicle', 'vehicle', 'pedestrian']);
  expect(plan.phases[1]).toMatchObject({ protectedGroups: [2], pedestrianClearanceSec: 12 });
});

test('any junction gets a valid plan that never protects two crossing approaches at once', () => {
  const approach = fc.record({
    name: fc.constantFrom('', 'A', 'B'),
    bearingDeg: fc.double({ min: 0, max: 360, noNaN: true }),
    lanes: fc.integer({ min: 1, max: 6 }),
    limitKmh: fc.integer({ min: 10, max: 130 }),
  });
  fc.assert(
    fc.property(fc.array(approach, { minLength: 1, maxLength: 32, size: 'max' }), (approaches) => {
      const plan = draftPlan(approaches);
      expect(validatePlan(plan, approaches.length)).toEqual([]);
      expect(new Set(plan.phases.map(({ name }) => name)).size).toBe(plan.phases.length);
      for (const { protectedGroups } of plan.phases.filter((phase) => phase.protectedGroups.length > 1)) {
        const [one, other, ...more] = protectedGroups.map(
          (group) => approaches[plan.groups[group]!.approach!]!.bearingDeg,
        );
        expect(more).toEqual([]);
        expect(Math.abs(Math.abs(one! - other!) - 180)).toBeLessThanOrEqual(35);
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});

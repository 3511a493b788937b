import { expect, test } from 'vitest';
import { clearanceBetween, cycleSecOf, validatePlan, validateTiming, type Phase, type SignalPlan } from '.';

const times = { greenSec: 30, minGreenSec: 5, maxGreenSec: 120, yellowSec: 3, allRedSec: 2, pedestrianClearanceSec: 8 };
const planWith = (side: Partial<Phase> = {}, rest: Partial<SignalPlan> = {}): SignalPlan => ({
  groups: [
    { name: 'North', kind: 'vehicle', approach: 0 },
    { name: 'East', kind: 'vehicle', approach: 1 },
    { name: 'Crossing', kind: 'pedestrian', approach: null },
  ],
  conflicts: [[0, 1]],
  phases: [
    { ...times, name: 'Main', protectedGroups: [0], permissiveGroups: [] },
    { ...times, name: 'Side', protectedGroups: [1, 2], permissiveGroups: [], ...side },
  ],
  offsetSec: 0,
  ...rest,
});

test('a safe plan passes, and its cycle includes the pedestrian clearance', () => {
  expect(validatePlan(planWith(), 2)).toEqual([]);
  expect(cycleSecOf(planWith())).toBe(30 + 3 + 2 + 30 + 8 + 2);
});

test.each<[SignalPlan, string]>([
  [planWith({ yellowSec: 2 }), 'Phase “Side”: yellow must be a whole number from 3 to 10 s'],
  [planWith({ minGreenSec: 4 }), 'Phase “Side”: minimum green must be'],
  [planWith({ greenSec: NaN }), 'Phase “Side”: green must be'],
  [planWith({ maxGreenSec: 20 }), 'Phase “Side”: green must be a whole number from 5 to 20 s'],
  [planWith({ allRedSec: -1 }), 'Phase “Side”: all-red must be'],
  [planWith({ pedestrianClearanceSec: 0 }), 'Phase “Side”: pedestrian clearance must be'],
  [planWith({ protectedGroups: [0, 1, 2] }), 'Phase “Side”: “North” and “East” conflict'],
  [planWith({ protectedGroups: [] }), 'Phase “Side”: no signal group is green'],
  [planWith({ permissiveGroups: [1] }), 'Phase “Side”: a signal group is listed twice'],
  [planWith({ protectedGroups: [1] }), 'Signal group “Crossing” is green in no phase'],
  [planWith({ greenSec: 110 }), 'Phase “Main”: “North” would wait 125 s'],
  [planWith({}, { conflicts: [[0, 9]] }), 'conflict table'],
  [planWith({}, { phases: [] }), 'A plan needs 2 to 16 phases'],
  [planWith({}, { offsetSec: 1.5 }), 'offset'],
])('an unsafe plan is refused with its rule (%#)', (plan, message) => {
  expect(validatePlan(plan)[0]?.phrase.en).toContain(message);
});

test('a group must belong to an approach that exists', () => {
  expect(validatePlan(planWith(), 1)).toMatchObject([{ field: 'groups.1.approach' }]);
});

test('a timing keeps within the plan’s limits', () => {
  expect(validateTiming(planWith(), { greensSec: [40, 10], offsetSec: 7 })).toEqual([]);
  expect(validateTiming(planWith(), { greensSec: [40, 4], offsetSec: 0 })).toMatchObject([
    { field: 'phases.1.greenSec' },
  ]);
  expect(validateTiming(planWith(), { greensSec: [40], offsetSec: 0 })).toMatchObject([{ rule: 'shape' }]);
});

test('a group that ends out of order keeps its own, longer yellow', () => {
  const plan = planWith();
  plan.phases.splice(1, 0, { ...plan.phases[0]!, name: 'Main, late', yellowSec: 5 });
  expect(clearanceBetween(plan, plan.phases[0]!, plan.phases[1]!).totalSec).toBe(0);
  expect(clearanceBetween(plan, plan.phases[0]!, plan.phases[2]!).yellowSec).toBe(5);
});

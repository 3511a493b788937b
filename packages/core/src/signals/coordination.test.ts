import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coordinateCorridor, type ApproachLoad, type CorridorJunction } from '.';
import { cycleSecOf, validateTiming, type SignalPlan } from '../plans';

const planWith = (greenSec: number): SignalPlan => {
  const times = { greenSec, minGreenSec: 8, maxGreenSec: 70, yellowSec: 3, allRedSec: 2, pedestrianClearanceSec: 0 };
  return {
    groups: ['West', 'East', 'Side'].map((name, approach) => ({ name, kind: 'vehicle', approach })),
    conflicts: [
      [0, 2],
      [1, 2],
    ],
    phases: [
      { ...times, name: 'Main', protectedGroups: [0, 1], permissiveGroups: [] },
      { ...times, name: 'Side', protectedGroups: [2], permissiveGroups: [] },
    ],
    offsetSec: 0,
  };
};

const flowing = (flowVph: number, occupancy = 0): ApproachLoad => ({ flowVph, occupancy, speedRatio: 0.8 });

/** 250 m from the junction before, which takes 20 s. */
const junction = (
  forward = flowing(900),
  backward = flowing(100),
  more: Partial<CorridorJunction> = {},
): CorridorJunction => ({
  plan: planWith(35),
  load: { approaches: [forward, backward, flowing(200)], flowRatios: null },
  ...{ forwardApproach: 0, backwardApproach: 1, distanceM: 250, freeFlowKmh: 45 },
  ...{ forwardSpeedKmh: 45, backwardSpeedKmh: 45, ...more },
});

const shiftSecOf = (junctions: CorridorJunction[]) => {
  const { timings, cycleSec } = coordinateCorridor(junctions);
  return (timings[1]!.offsetSec - timings[0]!.offsetSec + cycleSec) % cycleSec;
};

test('the green wave runs in the busier direction', () => {
  const homeward = junction(flowing(100), flowing(900));
  expect(coordinateCorridor([homeward, homeward]).favoured).toBe('backward');
  expect(Math.abs(shiftSecOf([junction(), junction()]) - 20)).toBeLessThanOrEqual(2);
  expect(Math.abs(shiftSecOf([homeward, homeward]) - (80 - 20))).toBeLessThanOrEqual(2);
});

test('slower traffic gets a later green, and a standing queue an earlier one', () => {
  const usualSec = shiftSecOf([junction(), junction()]);
  expect(shiftSecOf([junction(), junction(undefined, undefined, { forwardSpeedKmh: 33 })])).toBeGreaterThan(
    usualSec + 4,
  );
  expect(shiftSecOf([junction(), junction(flowing(900, 0.5))])).toBeLessThan(usualSec - 4);
});

test('traffic is held back before a bottleneck, which gets more green', () => {
  const mainGreens = ({ timings }: ReturnType<typeof coordinateCorridor>) =>
    timings.map((timing) => timing!.greensSec[0]!);
  const usual = coordinateCorridor([junction(), junction()]);
  const jammed = coordinateCorridor([junction(), junction(flowing(900, 0.8))]);
  expect([usual.metered, jammed.metered]).toEqual([[], [0]]);
  expect(mainGreens(jammed)[0]).toBeLessThan(mainGreens(usual)[0]!);
  expect(mainGreens(jammed)[1]).toBeGreaterThan(mainGreens(usual)[1]!);
});

test('a small change in speed moves no offset', () => {
  const before = coordinateCorridor([junction(), junction()]);
  expect(coordinateCorridor([junction(), junction(undefined, undefined, { forwardSpeedKmh: 42 })], before)).toEqual(
    before,
  );
});

test('for any loads, every timing is safe and has the common cycle', () => {
  const share = fc.option(fc.double({ min: 0, max: 1, noNaN: true }));
  const load = fc.record({ speedRatio: share, occupancy: share, flowVph: fc.option(fc.nat(3000)) });
  const member = fc
    .tuple(
      load,
      load,
      fc.integer({ min: 8, max: 60 }),
      fc.nat(1500),
      fc.option(fc.nat(90)),
      fc.option(fc.tuple(fc.nat(9), fc.nat(9))),
    )
    .map(([forward, backward, greenSec, distanceM, forwardSpeedKmh, tenths]) => {
      const built = junction(forward, backward, { plan: planWith(greenSec), distanceM, forwardSpeedKmh });
      return { ...built, load: { ...built.load, flowRatios: tenths?.map((tenth) => tenth / 10) ?? null } };
    });
  fc.assert(
    fc.property(fc.array(member, { maxLength: 4 }), (junctions) => {
      const { cycleSec, timings } = coordinateCorridor(junctions);
      junctions.forEach(({ plan }, index) => {
        expect(validateTiming(plan, timings[index]!)).toEqual([]);
        expect(cycleSecOf(plan, timings[index]!.greensSec)).toBe(cycleSec);
      });
    }),
    { seed: 5, numRuns: 60 },
  );
});

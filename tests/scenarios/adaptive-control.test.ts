// Adaptive control in a closed loop: simulated traffic, its sensors, the control and a cabinet.
import { sum } from '@traffic/core/collections';
import {
  isGreen,
  timingOf,
  validateTiming,
  type ControllerState,
  type SensorReport,
  type Timing,
} from '@traffic/core/plans';
import { AdaptiveControl, type JunctionPicture } from '@traffic/core/signals';
import { Cabinet } from '@traffic/simulator/controller';
import { Crossroads, crossroadsLayout } from '@traffic/simulator/crossroads';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

type Wiring = (report: SensorReport, sec: number) => SensorReport | [];
const both: Wiring = (report) => report;
const loopsOnly: Wiring = ({ approach, loops }) => ({ approach, loops });
const noDepartures: Wiring = ({ approach, vehicles }) => ({ approach, vehicles });
const unwired: Wiring = () => [];

function run(
  wiring: Wiring,
  {
    seconds = 1200,
    flowsVph = [500, 250, 500, 250],
    weights = [1, 1, 1, 1],
    speedRatios = [] as number[],
    corridorAt = (_sec: number): Timing | undefined => undefined,
  } = {},
) {
  const street = new Crossroads(flowsVph, 7);
  const cabinet = new Cabinet(crossroadsLayout.plan);
  const control = new AdaptiveControl(crossroadsLayout);
  const pictures: JunctionPicture[] = [];
  const states: ControllerState[] = [];
  let waitedSec = street.waiting.map(() => 0);
  let longestWaitSec = 0;
  for (let sec = 0; sec < seconds; sec++) {
    const { waiting } = street;
    const controller = cabinet.tick(1000 * sec, waiting);
    states.push(controller);
    waitedSec = waitedSec.map((waited, group) =>
      waiting[group] && !isGreen(controller.lamps[group]) ? waited + 1 : 0,
    );
    longestWaitSec = Math.max(longestWaitSec, ...waitedSec);
    const reports = street.step(controller.lamps).flatMap((report) => wiring(report, sec));
    pictures.push(control.observe({ nowMs: 1000 * sec, controller, reports, speedRatios }));
    const decision = control.decide(weights, corridorAt(sec));
    if (decision) expect(cabinet.request({ ...decision, expiresAtMs: 1000 * (sec + 5) }, 1000 * sec)).toBeNull();
  }
  const delaysSec = street.delaySec.map((sec, approach) => sec / street.arrived[approach]!);
  return {
    control,
    states,
    pictures,
    picture: pictures.at(-1)!,
    longestWaitSec,
    delaysSec,
    delaySec: sum(street.delaySec) / sum(street.arrived),
  };
}

describe('delay', () => {
  const fixed = run(unwired);

  test.each([
    ['tracked', both, 0.6],
    ['tracked', noDepartures, 0.6],
    ['loops', loopsOnly, 0.8],
  ])('with %s sensing is well under that of the fixed plan (%#)', (sensing, wiring, share) => {
    const { picture, delaySec } = run(wiring);
    expect(picture).toMatchObject({ sensing, setAside: [] });
    expect(delaySec).toBeLessThan(share * fixed.delaySec);
  });

  test('moves from a favoured approach to a metered one', () => {
    const flowsVph = [500, 500, 0, 0];
    const { delaysSec } = run(both, { flowsVph, weights: [3, 0.3, 1, 1] });
    expect(delaysSec[0]).toBeLessThan(0.5 * delaysSec[1]!);
  });

  test('is not bought by starving a quiet road, however little it weighs', () => {
    const { longestWaitSec } = run(both, { flowsVph: [1300, 30, 1300, 0], weights: [5, 0.01, 5, 1] });
    expect(longestWaitSec).toBeLessThanOrEqual(120);
  });
});

test('flows are measured for each approach', () => {
  const { approaches, flowRatios } = run(both, { flowsVph: [700, 150, 0, 0] }).control.load();
  expect(approaches[0]!.flowVph).toBeGreaterThan(550);
  expect(approaches[0]!.flowVph).toBeLessThan(850);
  expect(approaches[2]!.flowVph).toBe(0);
  expect(flowRatios![0]).toBeGreaterThan(2 * flowRatios![2]!);
});

/** A junction that rests in its first phase, with fixed reports on approach 0 and nothing on the others. */
function resting(report: Omit<SensorReport, 'approach'>, empty: Omit<SensorReport, 'approach'>, neighbourM?: number) {
  const control = new AdaptiveControl(crossroadsLayout);
  const neighbour = new AdaptiveControl(crossroadsLayout);
  if (neighbourM) control.setUpstream([{ approach: 0, from: neighbour, group: 0, distanceM: neighbourM }]);
  const controller = { ...new Cabinet(crossroadsLayout.plan).tick(0), stageSec: 20 };
  const reports = [0, 1, 2, 3].map((approach) => ({ approach, ...(approach === 0 ? report : empty) }));
  const pictures = Array.from({ length: 15 }, (_, sec) => control.observe({ nowMs: 1000 * sec, controller, reports }));
  return { control, controller, reports, decision: control.decide([0.01, 1, 1, 1]), queue: pictures.at(-1)!.queues[0] };
}

test('turners who wait a few metres from the junction before get a protected green at once', () => {
  const vehicles = [1, 8].map((distanceM, id) => ({ id, lane: 1, distanceM, speedKmh: 0 }));
  expect(resting({ vehicles }, { vehicles: [] }, 30).decision).toEqual({ kind: 'phase', phase: 1 });
  expect(resting({ vehicles }, { vehicles: [] }, 300).decision).toEqual({ kind: 'phase', phase: 0 });
});

test('a vehicle stranded inside the junction by the main green is let out by the quiet phase', () => {
  expect(resting({ vehicles: [], inside: [2] }, { vehicles: [] }).decision).toEqual({ kind: 'phase', phase: 1 });
});

test.each([
  ['who had the right of way puts the quiet phase before', 0, 1],
  ['who gave way is left to clear ahead of', 1, 2],
])('a driver inside the junction at yellow %s the next road', (_, group, phase) => {
  const { control, controller, reports } = resting({ vehicles: [], inside: [group] }, { vehicles: [] });
  const lamps = controller.lamps.map((lamp) => (isGreen(lamp) ? 'yellow' : lamp));
  control.observe({ nowMs: 15_000, controller: { ...controller, lamps, stage: 'clearance', phase: 2 }, reports });
  expect(control.decide()).toEqual({ kind: 'phase', phase });
});

test('a queue that stands on both loops is known to fill the road between them, though nobody was counted', () => {
  const loops = (...occupancies: number[]) => ({
    loops: occupancies.map((occupancy, n) => ({ lane: 1, distanceM: 50 * n, count: 0, occupancy })),
  });
  expect(resting(loops(1, 0), loops(0, 0)).queue).toBe(1);
  expect(resting(loops(1, 1), loops(0, 0)).queue).toBeGreaterThanOrEqual(7);
});

describe('a bad sensor', () => {
  const from =
    (startSec: number, broken: Wiring, before = both): Wiring =>
    (report, sec) =>
      report.approach === 1 && sec >= startSec ? broken(report, sec) : before(report, sec);
  const frozen = [{ id: 1, lane: 0, distanceM: 80, speedKmh: 40 }];
  const ghosts = (sec: number) =>
    [0, 1, 2, 3, 4].map((n) => ({ id: 5 * sec + n, lane: 0, distanceM: 30 * n, speedKmh: 9 }));
  const loopAt =
    (count: number, occupancy: number): Wiring =>
    ({ approach }) => ({ approach, loops: [{ lane: 0, distanceM: 0, count, occupancy }] });

  test.each<[string, string, string, Wiring]>([
    ['tracked', 'silent', 'loops', from(60, loopsOnly)],
    ['tracked', 'stuck', 'loops', from(60, (report) => ({ ...report, vehicles: frozen }))],
    ['tracked', 'chattering', 'loops', from(60, (report, sec) => ({ ...report, vehicles: ghosts(sec) }))],
    ['loops', 'silent', 'none', from(60, unwired, loopsOnly)],
    ['loops', 'stuck', 'none', from(60, loopAt(0, 1), loopsOnly)],
    ['loops', 'chattering', 'none', from(60, loopAt(3, 0.5), loopsOnly)],
  ])('(%s, %s) is set aside, leaving %s', (sensor, reason, sensing, wiring) => {
    const { picture } = run(wiring, { seconds: 400 });
    expect(picture).toMatchObject({ sensing, setAside: [{ approach: 1, sensor, reason }] });
  });

  test('is trusted again once it works', () => {
    const { pictures } = run((report, sec) => (sec >= 50 && sec < 80 ? [] : report), { seconds: 90 });
    expect([40, 70, 85].map((sec) => pictures[sec]!.sensing)).toEqual(['tracked', 'none', 'tracked']);
    expect(pictures[70]!.queues).toEqual([null, null, null, null]);
  });

  test('that sends nonsense never causes a refused request or a long wait', () => {
    const reading = { lane: fc.nat(4), distanceM: fc.integer({ min: -50, max: 1000 }) };
    const junk = fc.record(
      {
        vehicles: fc.array(fc.record({ ...reading, id: fc.nat(9), speedKmh: fc.nat(300) })),
        departures: fc.array(fc.record({ id: fc.nat(9), group: fc.nat(12) })),
        loops: fc.array(fc.record({ ...reading, count: fc.nat(1000), occupancy: fc.constantFrom(0, 0.5, 1) })),
        inside: fc.array(fc.nat(12)),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fc.array(junk, { minLength: 1 }), (reports) => {
        const wiring: Wiring = ({ approach }, sec) => ({ approach, ...reports[(sec + approach) % reports.length] });
        expect(run(wiring, { seconds: 200 }).longestWaitSec).toBeLessThanOrEqual(120);
      }),
      { seed: 3, numRuns: 25 },
    );
  });
});

describe('without sensors', () => {
  test('floating car speeds move green toward the slow road', () => {
    const { control, picture } = run(unwired, { seconds: 5, speedRatios: [0.9, 0.15, 0.9, 0.9] });
    const decision = control.decide();
    if (decision?.kind !== 'timing') throw new Error('Expected a timing');
    expect(picture.sensing).toBe('floating_car');
    expect(decision.timing.greensSec[2]).toBeGreaterThan(timingOf(crossroadsLayout.plan).greensSec[2]!);
    expect(validateTiming(crossroadsLayout.plan, decision.timing)).toEqual([]);
  });

  test('or speeds, the fixed plan runs', () => {
    const { control, picture } = run(unwired, { seconds: 5 });
    expect([picture.sensing, control.decide()]).toEqual(['none', null]);
  });
});

test('under a corridor’s timing, the wave’s green starts on time in every cycle and shifts gradually', () => {
  const corridor = { greensSec: [24, 5, 20, 5], offsetSec: 10, wave: { phase: 0, weights: [1, 1, 1, 1] } };
  const { states, delaySec } = run(both, {
    seconds: 1040,
    corridorAt: (sec) => ({ ...corridor, offsetSec: sec < 700 ? 10 : 40 }),
  });
  const waveIsGreen = (fromSec: number) =>
    states.slice(fromSec, fromSec + 12).every(({ lamps }) => lamps[0] === 'protected');
  expect([1, 2, 3, 4, 5, 6, 7, 8, 9].filter((cycle) => !waveIsGreen(10 + 70 * cycle))).toEqual([]);
  expect([710, 794, 878, 950, 1020].filter((sec) => !waveIsGreen(sec))).toEqual([]);
  expect(delaySec).toBeLessThan(run(unwired).delaySec);
});

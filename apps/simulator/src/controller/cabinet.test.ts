import { cycleSecOf, isGreen, lampIn, validatePlan } from '@traffic/core/plans';
import type { ControllerState, ControlRequest, Lamp, Phase, SignalPlan } from '@traffic/core/plans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Cabinet } from './cabinet';
import { ConflictMonitor } from './conflict-monitor';

const phase = (protectedGroups: number[], permissiveGroups: number[], times: Partial<Phase> = {}): Phase => ({
  name: `Phase ${protectedGroups}`,
  ...{ greenSec: 20, minGreenSec: 5, maxGreenSec: 50, yellowSec: 3, allRedSec: 2, pedestrianClearanceSec: 0 },
  ...{ protectedGroups, permissiveGroups, ...times },
});

/** North through (0) and left (1), south (2), east (3) and a crossing (4); yellows of 3 s and 5 s. */
const crossroads: SignalPlan = {
  groups: [0, 0, 1, 2, null].map((approach, n) => ({
    name: `G${n}`,
    kind: approach === null ? 'pedestrian' : 'vehicle',
    approach,
  })),
  conflicts: [
    [1, 2],
    [0, 3],
    [1, 3],
    [2, 3],
    [0, 4],
    [1, 4],
    [2, 4],
  ],
  phases: [
    phase([0, 2], [1], { yellowSec: 5 }),
    phase([0, 1], [], { greenSec: 8 }),
    phase([3, 4], [], { pedestrianClearanceSec: 9 }),
  ],
  offsetSec: 0,
};

function running(plan = crossroads) {
  const cabinet = new Cabinet(plan);
  const history: ControllerState[] = [];
  return {
    cabinet,
    history,
    ask: (request: object, forSec = 3600) =>
      cabinet.request(
        { ...request, expiresAtMs: (history.length + forSec) * 1000 } as ControlRequest,
        history.length * 1000,
      ),
    run(seconds: number, waiting?: boolean[]) {
      for (let n = 0; n < seconds; n++) history.push(cabinet.tick(history.length * 1000, waiting));
      return history.at(-1)!;
    },
  };
}

const greenStarts = (history: ControllerState[], phase: number) =>
  history.flatMap((state, sec) =>
    state.phase === phase && state.stage === 'green' && state.stageSec === 0 ? [sec] : [],
  );

describe('a cabinet', () => {
  test('runs its own plan on the cycle', () => {
    const { run, history } = running();
    run(200);
    expect(cycleSecOf(crossroads)).toBe(71);
    expect(greenStarts(history, 0)).toEqual([0, 71, 142]);
  });

  test.each([10, 35, 60])('shifts to an offset of %i s within three cycles', (offsetSec) => {
    const { run, ask, history } = running();
    run(1);
    ask({ kind: 'timing', timing: { greensSec: [20, 8, 20], offsetSec } });
    run(400);
    const starts = greenStarts(history, 0);
    expect(starts[3]! % 71).toBe(offsetSec);
    expect(starts[1]).toBeLessThan(71 * 1.4);
  });

  test('rests in an asked phase while nobody waits, and ends it at its maximum once someone does', () => {
    const { run, ask } = running();
    ask({ kind: 'phase', phase: 0 });
    expect(run(100, [false, false, false, false, false])).toMatchObject({ phase: 0, stageSec: 99 });
    expect(run(2, [false, false, false, true, false])).toMatchObject({ phase: 2, stage: 'clearance' });
  });

  test('protects a whole approach under priority, then serves the longest wait', () => {
    const { run, ask } = running();
    run(10);
    ask({ kind: 'priority', approach: 0 }, 20);
    expect(run(20)).toMatchObject({ priorityApproach: 0, lamps: ['protected', 'protected', 'red', 'red', 'red'] });
    expect(run(1)).toMatchObject({ phase: 2, following: 'own_plan' });
  });

  test('gives the whole yellow and all-red to a priority call dropped one second in', () => {
    const { run, ask, history } = running();
    run(10);
    ask({ kind: 'priority', approach: 2 }, 1);
    run(8);
    expect(
      history
        .slice(10)
        .map(({ lamps }) => lamps[0]![0]! + lamps[3]![0])
        .join(' '),
    ).toBe('yr yr yr yr yr rr rr rp');
  });

  test('skips the phase it was changing to when priority is called during the clearance', () => {
    const { run, ask, history } = running();
    run(10);
    ask({ kind: 'phase', phase: 2 });
    run(2);
    ask({ kind: 'priority', approach: 1 });
    expect(run(7).lamps[2]).toBe('protected');
    expect(history.some(({ lamps }) => isGreen(lamps[3]))).toBe(false);
  });

  test('takes another phase asked for during the clearance, after a second of red', () => {
    const { run, ask, history } = running();
    run(10);
    ask({ kind: 'phase', phase: 2 });
    run(2);
    ask({ kind: 'phase', phase: 1 });
    expect(run(7)).toMatchObject({ phase: 1, stage: 'green', stageSec: 0 });
    expect(history.some(({ lamps }) => isGreen(lamps[3]))).toBe(false);
  });

  test('stops oncoming traffic with a turner who gives way, even for a priority green on its approach', () => {
    const { run, ask, history } = running();
    run(10);
    ask({ kind: 'priority', approach: 1 });
    run(8);
    const turnerAndOncoming = history.slice(10).map(({ lamps }) => lamps[1]![0]! + lamps[2]![0]);
    expect(turnerAndOncoming.join(' ')).toBe('yy yy yy yy yy rr rr rp');
  });

  test('ends a hold after 30 minutes, whatever its expiry', () => {
    const { run, ask } = running();
    ask({ kind: 'hold', phase: 1 }, 1e6);
    expect(run(1800)).toMatchObject({ following: 'hold', phase: 1 });
    expect(run(1).following).toBe('own_plan');
  });

  test('names why it refuses a request', () => {
    const { ask, cabinet } = running();
    expect(ask({ kind: 'phase', phase: 3 })).toBe('invalid');
    expect(ask({ kind: 'priority', approach: 7 })).toBe('invalid');
    expect(ask({ kind: 'timing', timing: { greensSec: [2, 8, 20], offsetSec: 0 } })).toBe('invalid');
    expect(ask({ kind: 'phase', phase: 0 }, 0)).toBe('expired');
    cabinet.setFault('local_control');
    expect(ask({ kind: 'phase', phase: 0 })).toBe('local_control');
    cabinet.setFault('hardware');
    expect(ask({ kind: 'phase', phase: 0 })).toBe('fault');
  });

  test('refuses an unsafe plan, and takes a safe one through all-red', () => {
    const { run, cabinet, history } = running();
    expect(() => cabinet.loadPlan({ ...crossroads, conflicts: [[0, 2]] })).toThrow(/conflict/);
    const shifted = { ...crossroads, offsetSec: 9 };
    run(10);
    cabinet.loadPlan(shifted);
    run(10);
    expect(history[16]!.lamps).toEqual(Array(5).fill('red'));
    expect(cabinet.plan).toBe(shifted);
  });
});

test.each<[string, string[]]>([
  ['conflicting greens', ['pp']],
  ['a green against a clearing yellow', ['pr', 'yp']],
  ['green to red', ['pr', 'rr']],
  ['a short yellow', ['pr', 'yr', 'rr']],
  ['yellow back to protected green', ['pr', 'yr', 'yr', 'yr', 'pr']],
])('the conflict monitor trips on %s', (_, seconds) => {
  const monitor = new ConflictMonitor([[0, 1]]);
  const lamps: Record<string, Lamp> = { p: 'protected', y: 'yellow', r: 'red' };
  const verdicts = seconds.map((second) => monitor.accepts([...second].map((letter) => lamps[letter]!)));
  expect(verdicts.indexOf(false)).toBe(seconds.length - 1);
});

const between = (min: number, max: number) => fc.integer({ min, max });

const anyPlan = fc
  .array(
    fc.record({
      lamps: fc.array(fc.constantFrom('p', 'g', 'r', 'r'), { minLength: 5, maxLength: 5 }),
      minGreenSec: between(5, 12),
      extraSec: between(0, 30),
      yellowSec: fc.constantFrom(3, 5),
      allRedSec: between(0, 3),
      pedestrianClearanceSec: between(3, 14),
    }),
    { minLength: 2, maxLength: 6 },
  )
  .map((drawn): SignalPlan => {
    const phases = drawn.map(({ lamps, extraSec, ...times }) => {
      const showing = (lamp: string) => [0, 1, 2, 3, 4].filter((group) => lamps[group] === lamp);
      return phase(showing('p'), showing('g'), { ...times, greenSec: times.minGreenSec + extraSec });
    });
    const pairs = [0, 1, 2, 3, 4].flatMap((a) => [0, 1, 2, 3, 4].slice(a + 1).map((b): [number, number] => [a, b]));
    const together = (pair: number[]) =>
      phases.some((one) => pair.every((group) => lampIn(one, group) === 'protected'));
    return { ...crossroads, phases, conflicts: pairs.filter((pair) => !together(pair)) };
  })
  .filter((plan) => validatePlan(plan).length === 0);

const ordinary = fc.oneof(
  fc.record({ kind: fc.constant('phase'), phase: between(0, 6) }),
  fc.record({ kind: fc.constant('timing'), offsetSec: between(0, 200), greenSec: between(5, 50) }),
  fc.record({ kind: fc.constant('release') }),
);
const overriding = fc.oneof(
  fc.record({ kind: fc.constant('hold'), phase: between(0, 6) }),
  fc.record({ kind: fc.constant('priority'), approach: between(0, 3) }),
  fc.record({ kind: fc.constant('fault'), fault: fc.constantFrom('hardware', 'local_control', null, null) }),
  fc.record({ kind: fc.constant('plan') }),
);
type Command = typeof ordinary | typeof overriding extends fc.Arbitrary<infer One> ? One : never;
const script = (command: fc.Arbitrary<Command>) =>
  fc.array(fc.tuple(command, between(1, 150), fc.oneof(between(1, 6), between(1, 90))), { maxLength: 40, size: 'max' });

function play(plan: SignalPlan, steps: [Command, number, number][]) {
  const junction = running(plan);
  for (const [command, forSec, thenSec] of steps) {
    const timing = command.kind === 'timing' && { ...command, greensSec: plan.phases.map(() => command.greenSec) };
    if (command.kind === 'release') junction.cabinet.release();
    else if (command.kind === 'fault') junction.cabinet.setFault(command.fault);
    else if (command.kind === 'plan') junction.cabinet.loadPlan({ ...plan, offsetSec: forSec });
    else junction.ask({ ...command, timing }, forSec);
    junction.run(thenSec);
  }
  return junction;
}

/** One group's history as runs of green, yellow and red. */
function runsOf(history: ControllerState[], group: number) {
  const runs: { colour: string; from: number; sec: number }[] = [];
  history.forEach(({ lamps }, from) => {
    const colour = isGreen(lamps[group]) ? 'green' : lamps[group]!;
    if (runs.at(-1)?.colour === colour) runs.at(-1)!.sec++;
    else runs.push({ colour, from, sec: 1 });
  });
  return runs;
}

const longestWaitSec = (history: ControllerState[]) =>
  Math.max(
    ...[0, 1, 2, 3, 4].flatMap((group) =>
      history
        .map(({ lamps }) => (isGreen(lamps[group]) ? ' ' : 'x'))
        .join('')
        .split(' ')
        .map((wait) => wait.length),
    ),
  );

describe('for any plan and any order of commands and faults', () => {
  const options = { seed: 4, numRuns: 150 };

  test('greens never conflict, and no green, yellow or all-red is cut', () => {
    fc.assert(
      fc.property(anyPlan, script(fc.oneof(ordinary, overriding)), (plan, steps) => {
        const { history } = play(plan, steps);
        const least = (time: keyof Phase) => Math.min(...plan.phases.map((one) => one[time] as number));
        if (history.some(({ fault }) => fault === 'conflict')) return false;
        return plan.groups.every(({ kind }, group) => {
          const rivals = plan.conflicts.filter((pair) => pair.includes(group)).map(([a, b]) => a + b - group);
          const rivalGoes = ({ lamps }: ControllerState) => rivals.some((rival) => lamps[rival] === 'protected');
          if (history.some((state) => state.lamps[group] === 'protected' && rivalGoes(state))) return false;
          return runsOf(history, group).every(({ colour, from, sec }) => {
            const after = history[from + sec]?.lamps[group];
            if (!after || colour === 'red') return true;
            if (colour === 'green') return sec >= 5 && after === 'yellow';
            const wasProtected = history[from - 1]!.lamps[group] === 'protected';
            const cutShort = wasProtected && history.slice(from, from + sec + least('allRedSec')).some(rivalGoes);
            const neededSec = least(kind === 'pedestrian' ? 'pedestrianClearanceSec' : 'yellowSec');
            return sec >= neededSec && after !== 'protected' && !cutShort;
          });
        });
      }),
      options,
    );
  });

  test('no turner is trapped by a yellow while all oncoming traffic flows on, unless the plan’s own order does so', () => {
    fc.assert(
      fc.property(anyPlan, script(fc.oneof(ordinary, overriding)), (plan, steps) => {
        const { history } = play(plan, steps);
        return history.slice(1).every(({ lamps, phase: to }, sec) => {
          const before = history[sec]!;
          const inOrder =
            before.stage === 'green' && before.phase !== null && to === (before.phase + 1) % plan.phases.length;
          const vehicleGroups = [0, 1, 2, 3];
          const trapped = vehicleGroups.filter((turner) => {
            if (before.lamps[turner] !== 'permissive' || lamps[turner] !== 'yellow') return false;
            const oncoming = vehicleGroups.filter(
              (other) =>
                before.lamps[other] === 'protected' &&
                plan.conflicts.some((pair) => pair.includes(turner) && pair.includes(other)),
            );
            return oncoming.length > 0 && oncoming.every((other) => lamps[other] === 'protected');
          });
          return inOrder || trapped.length === 0;
        });
      }),
      options,
    );
  });

  test('nobody waits over 120 s outside a hold, a priority or a fault', () => {
    fc.assert(
      fc.property(anyPlan, script(ordinary), (plan, steps) => longestWaitSec(play(plan, steps).history) <= 120),
      options,
    );
  });

  test('every override ends, and the fixed plan serves everybody again', () => {
    fc.assert(
      fc.property(anyPlan, script(fc.oneof(ordinary, overriding)), (plan, steps) => {
        const { cabinet, run, history } = play(plan, steps);
        cabinet.setFault(null);
        expect(run(151).following).toBe('own_plan');
        run(600);
        expect(longestWaitSec(history.slice(-400))).toBeLessThanOrEqual(120);
      }),
      options,
    );
  });
});

// Any order of commands, faults and restarts, through the real server, broker and cabinet.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RefusedCall } from '@traffic/contract/client';
import { junctionEndpoints as api } from '@traffic/contract/junctions';
import { isGreen, signalLimits, type ControllerState, type SignalPlan } from '@traffic/core/plans';
import { signalGrid } from '@traffic/core/sample-networks';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addSensor, makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';

const dataDir = mkdtempSync(join(tmpdir(), 'junction-safety-'));
let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn({ dataDir })));
afterAll(async () => {
  await stopDevices();
  await standIn.close();
  rmSync(dataDir, { recursive: true });
});

const HAPPENINGS = [
  'hold',
  'fixed',
  'adaptive',
  'splits',
  'priority',
  'end priority',
  'claim',
  'release',
  'fault',
  'cabinet',
  'line drop',
  'cameras',
] as const;
const LONGEST_OVERRIDE_SEC = 120;

/** Each junction lives through its own seeded story, on one clock and through the same restarts. */
async function junctionWithStory(junctionId: string) {
  const params = { id: junctionId };
  const { planId, plan } = await standIn
    .supervisor(api.get, { params })
    .then(({ plans: [draft] }) => ({ planId: draft!.id, plan: draft!.plan }));
  plan.phases[1]!.yellowSec = 5;
  await standIn.supervisor(api.savePlan, { params: { ...params, planId }, body: { name: 'Mixed yellows', plan } });
  const [controller, sensor] = [await makeJunctionWork(standIn, junctionId), await addSensor(standIn, junctionId)];
  const owners: string[] = [];
  const reason = 'Drill';
  let connected = true;

  async function happen(what: (typeof HAPPENINGS)[number], pick: number) {
    const { context, city } = await standIn.inside();
    const greensSec = [10 + 10 * pick, 50 - 10 * pick];
    const steps = {
      hold: () =>
        standIn.operator(api.setMode, {
          params,
          body: { mode: 'manual', phase: pick % 2, minutes: 1 + (pick >> 1), reason },
        }),
      fixed: () => standIn.operator(api.setMode, { params, body: { mode: 'fixed', reason } }),
      adaptive: () => standIn.operator(api.setMode, { params, body: { mode: 'adaptive', reason } }),
      splits: () => standIn.operator(api.setTiming, { params, body: { planId, greensSec, reason } }),
      priority: () =>
        void city.signals.callPriority({ junctionId, approach: pick, expiresAtMs: standIn.clock.now() + 45_000 }),
      'end priority': () => city.signals.releasePriority(junctionId),
      claim() {
        const owner = { id: randomUUID(), incidentId: randomUUID(), severity: pick + 1 };
        owners.push(owner.id);
        const claims = [{ junctionId, timing: { greensSec, offsetSec: 9 * pick }, approachWeights: [0.3, 2, 0.3, 2] }];
        return context.transaction((tx) => city.signals.claim(tx, owner, claims));
      },
      release: () => context.transaction((tx) => city.signals.release(tx, owners.shift() ?? randomUUID())),
      fault: () => controller.setFault(pick === 0 ? 'hardware' : null),
      cabinet: () => controller.setFault(pick === 0 ? 'local_control' : null),
      async 'line drop'() {
        if (connected) await controller.link.disconnect();
        connected = pick > 0;
        if (connected) await controller.link.connect();
      },
      cameras() {
        const queue = [0, 1, 2].map((id) => ({ id, lane: 0, distanceM: 3 + 7 * id, speedKmh: 0 }));
        sensor.reports =
          pick === 0 ? [] : [0, 1, 2, 3].map((approach) => ({ approach, vehicles: approach === pick ? queue : [] }));
      },
    };
    try {
      await steps[what]();
    } catch (error) {
      if (!(error instanceof RefusedCall && error.status === 409)) throw error;
    }
  }

  async function calmDown() {
    await happen('fault', 1);
    await happen('line drop', 1);
    await happen('cameras', 0);
    while (owners.length > 0) await happen('release', 0);
  }
  return { params, plan, controller, happen, calmDown, isConnected: () => connected, history: [] as ControllerState[] };
}

function expectSafe(plan: SignalPlan, history: ControllerState[]) {
  const [yellowSec, redSec, waitedSec] = [1, 2, 3].map(() => plan.groups.map(() => 0)) as [
    number[],
    number[],
    number[],
  ];
  history.forEach(({ lamps, following, fault }, second) => {
    const before = history[second - 1]?.lamps ?? lamps;
    expect(fault).not.toBe('conflict');
    for (const pair of plan.conflicts) {
      for (const [one, other] of [pair, pair.toReversed()] as [number, number][]) {
        const turnsProtected = lamps[one] === 'protected' && before[one] !== 'protected';
        if (lamps[one] === 'protected') expect(lamps[other], `second ${second}`).not.toBe('protected');
        if (turnsProtected && lamps[other] === 'red' && second > 10)
          expect(redSec[other], `all-red at ${second}`).toBeGreaterThanOrEqual(2);
      }
    }
    lamps.forEach((lamp, group) => {
      const dueSec = plan.phases.find((phase) =>
        [...phase.protectedGroups, ...phase.permissiveGroups].includes(group),
      )!.yellowSec;
      if (before[group] === 'yellow' && lamp !== 'yellow' && second > 10) {
        expect(yellowSec[group], `yellow at ${second}`).toBeGreaterThanOrEqual(dueSec);
        expect(lamp).not.toBe('protected');
      }
      if (isGreen(before[group])) expect(lamp).not.toBe('red');
      yellowSec[group] = lamp === 'yellow' ? yellowSec[group]! + 1 : 0;
      redSec[group] = lamp === 'red' ? redSec[group]! + 1 : 0;
      const excused = isGreen(lamp) || following === 'hold' || following === 'priority' || fault === 'hardware';
      waitedSec[group] = excused ? 0 : waitedSec[group]! + 1;
      expect(waitedSec[group]).toBeLessThanOrEqual(signalLimits.maxWaitSec);
    });
  });
}

test('no conflict, no cut clearance and no starved approach; every override ends', { timeout: 240_000 }, async () => {
  const { junctions } = await importNetwork(standIn, signalGrid({ rows: 2, columns: 2 }));
  const stories = await Promise.all(junctions.map(({ id }) => junctionWithStory(id)));
  async function pass(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      await standIn.clock.advance(1000);
      for (const { history, controller } of stories) history.push(controller.state!);
    }
  }

  const happening = fc.tuple(fc.constantFrom(...HAPPENINGS), fc.nat(3));
  const turn = fc.tuple(fc.array(happening, { minLength: 4, maxLength: 4 }), fc.constantFrom(1, 1, 2, 4, 9, 40));
  const turns = fc.sample(turn, { seed: 4, numRuns: 75, unbiased: true });
  for (const [index, [happenings, seconds]] of turns.entries()) {
    await Promise.all(stories.map((story, junction) => story.happen(...happenings[junction]!)));
    if (index === 25 || index === 50) {
      await standIn.restart(() => pass(index === 25 ? 3 : 70));
      const links = () =>
        Promise.all(stories.map(async ({ controller }) => (await controller.read()).link === 'online'));
      await expect
        .poll(() => pass(1).then(links), { interval: 300, message: `restart at turn ${index}` })
        .toEqual(stories.map((story) => story.isConnected()));
    }
    await pass(seconds);
  }
  for (const story of stories) await story.calmDown();
  await pass(LONGEST_OVERRIDE_SEC + 10);

  const followed = new Set(stories.flatMap(({ history }) => history.map(({ following }) => following)));
  expect([...followed].sort()).toEqual(['hold', 'own_plan', 'phase', 'priority', 'timing']);
  for (const { params, plan, controller, history } of stories) {
    expectSafe(plan, history);
    const shown = await standIn.operator(api.get, { params });
    expect(shown).toMatchObject({
      state: 'normal',
      obstacle: null,
      hold: null,
      underStrategy: false,
      controller: { confirmed: true },
    });
    expect(controller.state!.following).toBe(String(shown.splitsSec) === '30,30' ? 'own_plan' : 'timing');
    expect(await controller.read()).toMatchObject({ inSync: true, revertPending: false });
  }
});

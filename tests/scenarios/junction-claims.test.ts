import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { alertEndpoints } from '@traffic/contract/alerts';
import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionEndpoints as api } from '@traffic/contract/junctions';
import { signalGrid } from '@traffic/core/sample-networks';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addSensor, addSign, makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';

const dataDir = mkdtempSync(join(tmpdir(), 'junction-claims-'));
let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn({ dataDir })));
afterEach(stopDevices);
afterAll(async () => {
  await standIn.close();
  rmSync(dataDir, { recursive: true });
});

const pass = (seconds: number) => standIn.clock.advance(seconds * 1000);

async function crossroads() {
  const city = await standIn.addTenant();
  const { junctions, segments } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const junctionId = junctions[0]!.id;
  const params = { id: junctionId };
  const { context, city: modules } = await city.inside();
  const { signals } = modules;
  return {
    city,
    params,
    segments,
    signals,
    controller: await makeJunctionWork(city, junctionId),
    read: () => city.operator(api.get, { params }),
    hold: (minutes: number) =>
      city.operator(api.setMode, { params, body: { mode: 'manual', phase: 0, minutes, reason: 'Parade' } }),
    call: (approach: number, seconds: number) =>
      signals.callPriority({ junctionId, approach, expiresAtMs: city.clock.now() + seconds * 1000 }),
    async claim(severity: number, greensSec: number[]) {
      const owner = { id: randomUUID(), incidentId: randomUUID(), severity };
      const claims = [{ junctionId, timing: { greensSec, offsetSec: 0 }, approachWeights: [1, 2, 1, 2] }];
      await context.transaction((tx) => signals.claim(tx, owner, claims));
      return {
        ownerId: owner.id,
        progress: () => signals.progressOf(owner.id)[0],
        rerank: (to: number) => context.transaction((tx) => signals.rerank(tx, owner.id, to)),
        release: () => context.transaction((tx) => signals.release(tx, owner.id)),
      };
    },
  };
}

test('each claim that ends hands the junction to the next in rank', async () => {
  const { city, params, signals, controller, read, hold, call, claim } = await crossroads();
  const worse = await claim(3, [45, 15]);
  const milder = await claim(2, [20, 40]);
  await expect.poll(milder.progress).toMatchObject({ answer: { accepted: true }, overridden: true });
  expect(await read()).toMatchObject({ underStrategy: true, timing: { greensSec: [45, 15] } });

  await hold(5);
  expect(worse.progress()!.overridden).toBe(true);
  expect(await call(1, 60)).toBe('granted');
  await pass(25);
  expect(await read()).toMatchObject({ mode: 'priority', nextMode: 'manual' });
  expect(controller.state).toMatchObject({ priorityApproach: 1, stage: 'green' });

  signals.releasePriority(params.id);
  await pass(2);
  expect(controller.state!.following).toBe('hold');
  await city.operator(api.setMode, { params, body: { mode: 'fixed', reason: 'Over' } });
  await worse.release();
  expect((await read()).timing.greensSec).toEqual([20, 40]);
  await milder.release();
  await expect.poll(controller.read).toMatchObject({ inSync: true, revertPending: false });
  await pass(1);
  expect(controller.state!.following).toBe('own_plan');
});

test('a claim whose incident has become the worse takes the junction over', async () => {
  const { claim, read } = await crossroads();
  const [first, second] = [await claim(2, [20, 40]), await claim(3, [45, 15])];
  expect((await read()).timing.greensSec).toEqual([45, 15]);
  await first.rerank(4);
  expect((await read()).timing.greensSec).toEqual([20, 40]);
  expect([first.progress()!.overridden, second.progress()!.overridden]).toEqual([false, true]);
});

test('a junction with cameras stays adaptive under a strategy', async () => {
  const { city, params, signals, controller, claim } = await crossroads();
  (await addSensor(city, params.id)).reports = [0, 1, 2, 3].map((approach) => ({ approach, vehicles: [] }));
  await pass(5);
  expect(signals.viewOf(params.id)!.sensed).toBe(true);
  const { progress } = await claim(3, [45, 15]);
  await expect.poll(progress).toMatchObject({ answer: { accepted: true }, overridden: false });
  await pass(2);
  expect(controller.state!.following).toBe('phase');
});

test('a priority that nobody releases ends by itself, and a hold that ran out meanwhile leaves it adaptive', async () => {
  const { controller, read, hold, call } = await crossroads();
  await hold(1);
  await pass(40);
  await call(1, 45);
  await pass(40);
  expect(await read()).toMatchObject({ mode: 'priority', nextMode: 'adaptive' });
  expect(controller.state!.following).toBe('priority');
  await pass(7);
  expect((await read()).mode).toBe('adaptive');
  expect(controller.state!.following).toBe('own_plan');
});

test('a fault outranks everything, with one alert, and the hold resumes after it', async () => {
  const { city, params, controller, read, hold, call, claim } = await crossroads();
  await hold(10);
  controller.setFault('hardware');
  await expect.poll(read).toMatchObject({ mode: 'fault', state: 'fault', nextMode: 'manual' });
  expect(await call(1, 30)).toBe('fault');
  expect((await claim(3, [45, 15])).progress()!.answer).toEqual({ accepted: false, reason: 'fault' });
  await pass(45);

  controller.setFault(null);
  await pass(4);
  expect(controller.state!.following).toBe('hold');
  expect((await city.operator(alertEndpoints.list)).items).toMatchObject([
    { kind: 'device_recovered', refKind: 'junction', refId: params.id },
    { kind: 'device_fault', refKind: 'junction', refId: params.id, urgent: true },
  ]);
});

test('priority is denied under local control, on a refusal and with no contact, and leaves no claim behind', async () => {
  const { controller, read, hold, call } = await crossroads();
  controller.setFault('local_control');
  await expect.poll(read).toMatchObject({ obstacle: 'local_control' });
  expect(await call(0, 30)).toBe('local_control');
  controller.setFault(null);
  await expect.poll(read).toMatchObject({ obstacle: null });

  controller.link.conduct = 'refuse';
  expect(await call(0, 30)).toBe('fault');
  expect((await read()).mode).toBe('adaptive');

  controller.link.conduct = 'ignore';
  const unanswered = call(0, 30);
  await controller.link.disconnect();
  expect(await unanswered).toBe('no_contact');
  expect(await read()).toMatchObject({ mode: 'adaptive', obstacle: 'no_contact' });
  await expect(hold(5)).rejects.toThrow('no contact');
});

test('a controller that loses the centre drops its hold, and cannot be deleted while held', async () => {
  const { city, controller, hold } = await crossroads();
  await hold(30);
  await pass(2);
  await expect(city.supervisor(deviceEndpoints.remove, { params: { id: controller.id } })).rejects.toThrow(
    'under a hold',
  );
  await controller.link.disconnect();
  await pass(61);
  expect(controller.state!.following).toBe('own_plan');
});

test('a junction whose controller is deleted shows no lamps, and no timing that it was once sent', async () => {
  const { city, params, signals, controller, read } = await crossroads();
  const own = (await read()).timing;
  signals.followCorridor(params.id, { id: randomUUID(), name: 'Coast', timing: { greensSec: [45, 15], offsetSec: 9 } });
  await expect.poll(async () => (await pass(1).then(read)).live.lamps).not.toEqual([]);
  await city.supervisor(deviceEndpoints.remove, { params: { id: controller.id } });
  signals.followCorridor(params.id, null);
  expect(await read()).toMatchObject({ obstacle: 'no_controller', timing: own, live: { lamps: [], phase: null } });
});

test('a clean stop releases the signals, and holds, claims and pending reverts come back after it', async () => {
  const { city, params, segments, controller, read, hold, claim } = await crossroads();
  const [shown, away] = [
    await addSign(city, 'speed_sign', segments[0]!.id),
    await addSign(city, 'speed_sign', segments[1]!.id),
  ];
  const owners = [shown, away].map(() => ({ id: randomUUID(), incidentId: randomUUID(), severity: 1 }));
  const { context, city: modules } = await city.inside();
  await context.transaction(async (tx) => {
    await modules.devices.claimSigns(tx, owners[0]!, [{ deviceId: shown.id, limitKmh: 40 }]);
    await modules.devices.claimSigns(tx, owners[1]!, [{ deviceId: away.id, limitKmh: 30 }]);
  });
  await expect.poll(() => away.limitKmh).toBe(30);
  await away.link.disconnect();
  await context.transaction((tx) => modules.devices.releaseSigns(tx, owners[1]!.id));
  const strategy = await claim(3, [45, 15]);
  const { holdEndsAt } = await hold(10);
  await pass(2);

  await standIn.restart(() => {
    expect(controller.tick()!.following).toBe('own_plan');
    shown.link.dropOrder();
  });
  for (const { read } of [controller, shown])
    await expect.poll(() => pass(1).then(read)).toMatchObject({ link: 'online' });
  await pass(6);
  await expect.poll(read).toMatchObject({ mode: 'manual', holdEndsAt, controller: { confirmed: true } });
  expect(controller.tick()!.following).toBe('hold');
  await expect.poll(() => shown.limitKmh).toBe(40);
  expect(await away.read()).toMatchObject({ link: 'no_contact', revertPending: true });

  await city.operator(api.setMode, { params, body: { mode: 'fixed', reason: 'Over' } });
  expect((await read()).timing.greensSec).toEqual([45, 15]);
  expect((await city.inside()).city.signals.progressOf(strategy.ownerId)).toMatchObject([{ overridden: false }]);
  await away.link.connect();
  await expect.poll(away.read).toMatchObject({ revertPending: false });
  expect(away.limitKmh).toBeNull();
});

import { junctionChannel, junctionEndpoints as api } from '@traffic/contract/junctions';
import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionSiteEndpoints } from '@traffic/contract/network';
import { channelKey } from '@traffic/contract/stream';
import { signalGrid } from '@traffic/core/sample-networks';
import { AdaptiveControl } from '@traffic/core/signals';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { addController, addSensor, makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { startStandIn, type StandIn } from '../support/stand-in';
import { openStream } from '../support/stream';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

const pass = (seconds: number) => standIn.clock.advance(seconds * 1000);

async function crossroads() {
  const city = await standIn.addTenant();
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const params = { id: junctions[0]!.id };
  const read = () => city.operator(api.get, { params });
  const hold = (phase: number, minutes?: number) =>
    city.operator(api.setMode, { params, body: { mode: 'manual', phase, minutes, reason: 'Police request' } });
  return { city, params, read, hold };
}

async function workingCrossroads() {
  const site = await crossroads();
  return { ...site, controller: await makeJunctionWork(site.city, site.params.id) };
}

describe('plans', () => {
  test('nothing is sent until a controller is attached and the draft confirmed', async () => {
    const { city, params, read, hold } = await crossroads();
    const { plans, planId, obstacle } = await read();
    expect({ obstacle, status: plans[0]!.status }).toEqual({ obstacle: 'no_controller', status: 'draft' });

    const controller = await addController(city, params.id);
    await pass(12);
    expect((await city.supervisor(deviceEndpoints.commands, { params: { id: controller.id } })).items).toEqual([]);
    await expect(hold(0)).rejects.toThrow('Its plan is still a draft');

    await city.supervisor(api.confirmPlan, { params: { ...params, planId }, body: {} });
    await expect.poll(() => controller.plan).toEqual(plans[0]!.plan);
    expect(await read()).toMatchObject({ obstacle: null, state: 'normal' });
  });

  test('an unsafe plan is refused, naming the phase and the rule, and only supervisors edit plans', async () => {
    const { city, params, read } = await crossroads();
    const { id: planId, plan } = (await read()).plans[0]!;
    const save = (caller = city.supervisor) =>
      caller(api.savePlan, { params: { ...params, planId }, body: { name: 'Day', plan } });
    await expect(save(city.operator)).rejects.toMatchObject({ status: 403 });
    plan.phases[1]!.yellowSec = 1;
    await expect(save()).rejects.toMatchObject({
      problem: { field: 'phases.1.yellowSec', message: expect.stringContaining(`“${plan.phases[1]!.name}”: yellow`) },
    });
    expect((await read()).version).toBe(0);
  });

  test('an operator chooses another confirmed plan, and the controller stores it', async () => {
    const { city, params, controller, hold } = await workingCrossroads();
    const { id: planId, plan } = (await city.supervisor(api.addPlan, { params, body: { name: 'Night' } })).plans[1]!;
    plan.phases[0]!.greenSec = 12;
    await city.supervisor(api.savePlan, { params: { ...params, planId }, body: { name: 'Night', plan } });
    const choose = () => city.operator(api.setTiming, { params, body: { planId, reason: 'Quiet' } });
    await expect(choose()).rejects.toThrow('confirm that plan first');
    await city.supervisor(api.confirmPlan, { params: { ...params, planId }, body: {} });

    await hold(0);
    await expect(choose()).rejects.toThrow('during a manual hold');
    await city.operator(api.setMode, { params, body: { mode: 'fixed', reason: 'Done' } });
    expect(await choose()).toMatchObject({ planId, splitsSec: [12, 30] });
    await pass(30);
    expect(controller.plan).toEqual(plan);
    await expect(city.supervisor(api.removePlan, { params: { ...params, planId } })).rejects.toThrow('in use');
  });

  test('changing the approaches sends the plan back to draft and releases the controller', async () => {
    const { city, params, read, controller } = await workingCrossroads();
    await city.operator(api.setTiming, {
      params,
      body: { planId: (await read()).planId, greensSec: [40, 20], reason: 'Peak' },
    });
    await pass(3);
    expect(controller.state!.following).toBe('timing');

    const site = await city.supervisor(junctionSiteEndpoints.get, { params });
    await city.supervisor(junctionSiteEndpoints.update, {
      params,
      body: { ...site, approaches: site.approaches.slice(1) },
    });
    await pass(3);
    expect((await read()).obstacle).toBe('draft_plan');
    expect(controller.state!.following).toBe('own_plan');
  });
});

describe('modes', () => {
  test('a hold outlasts the maximum green, and ends in adaptive whatever the mode before', async () => {
    const { city, params, read, hold, controller } = await workingCrossroads();
    await city.operator(api.setMode, { params, body: { mode: 'fixed', reason: 'Testing' } });
    expect(await hold(1, 3)).toMatchObject({
      mode: 'manual',
      nextMode: 'adaptive',
      hold: { userName: 'Test Operator' },
    });
    await pass(170);
    expect(controller.state).toMatchObject({ following: 'hold', phase: 1, stage: 'green' });
    expect(controller.state!.stageSec).toBeGreaterThan(120);
    expect(await city.operator(api.inForce)).toMatchObject([{ kind: 'hold', refId: params.id }]);

    await pass(15);
    expect(await read()).toMatchObject({ mode: 'adaptive', baseMode: 'adaptive', hold: null });
    expect(controller.state!.following).toBe('own_plan');
    expect(await city.operator(api.inForce)).toEqual([]);
    const [expiry, held] = await city.planner(api.changes, { params });
    expect(expiry).toMatchObject({ userName: null, summary: { en: expect.stringContaining('ran out') } });
    expect(held).toMatchObject({
      userName: 'Test Operator',
      summary: { en: expect.stringContaining('Police request') },
    });
  });

  test('a hold lasts 5 minutes unless told, and needs a reason, a real phase and at most 30 minutes', async () => {
    const { city, params, read, hold } = await workingCrossroads();
    await expect(hold(0, 31)).rejects.toMatchObject({ problem: { field: 'minutes' } });
    await expect(hold(7)).rejects.toMatchObject({ problem: { field: 'phase' } });
    const body = { mode: 'manual', phase: 0, reason: '  ' } as const;
    await expect(city.operator(api.setMode, { params, body })).rejects.toMatchObject({ problem: { field: 'reason' } });
    await expect(city.planner(api.setMode, { params, body: { ...body, reason: 'x' } })).rejects.toMatchObject({
      status: 403,
    });
    expect((await read()).mode).toBe('adaptive');
    expect(Date.parse((await hold(0)).holdEndsAt!)).toBe(city.clock.now() + 300_000);
  });

  test('the second of two operators is told who did what', async () => {
    const { city, params, read } = await workingCrossroads();
    const { version } = await read();
    const outcomes = await Promise.allSettled(
      [city.operator, city.supervisor].map((caller) =>
        caller(api.setMode, { params, body: { mode: 'fixed', reason: 'Match day', version } }),
      ),
    );
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, message: expect.stringMatching(/\(Test \w+\): Switched .* Match day/) } },
    ]);
  });

  test('green is moved within the plan’s limits', async () => {
    const { city, params, read, controller } = await workingCrossroads();
    const { planId } = await city.operator(api.setMode, { params, body: { mode: 'fixed', reason: 'Testing' } });
    const move = (greensSec: number[]) =>
      city.operator(api.setTiming, { params, body: { planId, greensSec, reason: 'Queue' } });
    await expect(move([57, 3])).rejects.toThrow('from 7 to 60 s');
    await move([45, 15]);
    await pass(2);
    expect(await read()).toMatchObject({ timing: { greensSec: [45, 15] }, controller: { confirmed: true } });
    expect(controller.state!.following).toBe('timing');
  });
});

describe('adaptive control', () => {
  const standing = (count: number) =>
    Array.from({ length: count }, (_, id) => ({ id, lane: 0, distanceM: 2 + 7 * id, speedKmh: 0 }));

  test('gives green to the queue that its cameras see, shows it live, and falls back when they go silent', async () => {
    const { city, params, read, controller } = await workingCrossroads();
    const { plan } = (await read()).plans[0]!;
    const waitingPhase = 1 - controller.state!.phase!;
    const queued = plan.groups[plan.phases[waitingPhase]!.protectedGroups[0]!]!.approach!;
    const stream = await openStream(city.url, city.operator.token);
    stream.watch(channelKey(junctionChannel, params.id));

    const sensor = await addSensor(city, params.id);
    sensor.reports = [0, 1, 2, 3].map((approach) => ({ approach, vehicles: standing(approach === queued ? 6 : 0) }));
    await pass(25);
    expect(controller.state).toMatchObject({ following: 'phase', phase: waitingPhase, stage: 'green' });
    const { live } = await read();
    expect(live.guidance).toBe('tracked');
    expect(live.approaches[queued]).toMatchObject({ lamp: 'protected', queue: 6 });
    await expect.poll(() => stream.messages.findLast(({ type }) => type === 'live')).toMatchObject({ data: live });
    stream.socket.close();

    sensor.reports = [];
    await pass(40);
    expect(await read()).toMatchObject({ live: { guidance: 'none' }, sensorNotes: { length: 4 } });
    expect(controller.state!.following).toBe('own_plan');
  });

  test('a junction hears of platoons from the sensed junction before it on the same road', async () => {
    const city = await standIn.addTenant();
    const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 2 }));
    for (const { id } of junctions) {
      await makeJunctionWork(city, id);
      (await addSensor(city, id)).reports = [0, 1, 2, 3].map((approach) => ({ approach, vehicles: [] }));
    }
    await pass(6);
    const linked = vi.spyOn(AdaptiveControl.prototype, 'setUpstream');
    await pass(5);
    const [eastbound, westbound] = [1, 3].map((approach) => [{ approach, group: approach, distanceM: 200 }]);
    const links = linked.mock.calls.map(([own]) => own.map(({ from, ...link }) => link));
    linked.mockRestore();
    expect(links).toEqual(expect.arrayContaining([eastbound, westbound]));
  });

  test('with only floating cars, moves green toward the slow road', async () => {
    const { city, params, read } = await workingCrossroads();
    const { plan } = (await read()).plans[0]!;
    const slow = plan.groups[plan.phases[1]!.protectedGroups[0]!]!.approach!;
    const { segments } = (await city.inside()).city.network.junction(params.id)!.approaches[slow]!;
    // Fed late in a minute, the speeds would be stale 80 s on.
    await standIn.clock.advance(60_000 - (standIn.clock.now() % 60_000));
    await feedSpeeds(city, (segment) => (segments.includes(segment) ? 6 : 45), 3);
    await pass(80);
    const { live, timing } = await read();
    expect(live.guidance).toBe('floating_car');
    expect(timing.greensSec[1]).toBeGreaterThan(plan.phases[1]!.greenSec);
  });
});

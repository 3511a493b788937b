// Apply, against devices on the real broker. After each case, what the console shows equals what the devices hold.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { alertEndpoints } from '@traffic/contract/alerts';
import { auditEndpoints } from '@traffic/contract/identity';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { segmentEndpoints } from '@traffic/contract/network';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addSign, stopDevices, type ScriptedSign } from '../support/field';
import { buildIncidentTown, deskOf } from '../support/incident-town';
import { startStandIn, type StandIn, type TestCity } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

async function accident(given?: TestCity) {
  const city = given ?? (await standIn.addTenant());
  const town = await buildIncidentTown(city);
  const [near, far] = await town.addMessageSigns();
  const desk = await town.raise();
  const becomes = (state: string) => expect.poll(async () => (await desk.latest()).state).toBe(state);
  const progress = async () => (await desk.latest()).devices.map((device) => device.progress);
  const alerts = async () => (await city.operator(alertEndpoints.list)).items.map(({ kind }) => kind);
  async function expectPutBack() {
    await expect.poll(progress).toEqual(['reverted', 'reverted']);
    expect([near.text, far.text]).toEqual([null, null]);
  }
  return { city, town, near, far, desk, becomes, progress, alerts, expectPutBack };
}

function commandsTo(sign: ScriptedSign) {
  const commands: { id: string }[] = [];
  sign.link.onCommand = (command) => void commands.push(command);
  return commands;
}

test('when every device confirms, the strategy is active until the incident is resolved', async () => {
  const { city, desk, near, far, becomes, progress, alerts, expectPutBack } = await accident();
  const { proposal } = await desk.offer();
  expect(await desk.apply()).toMatchObject({ state: 'applying', type: 'alt_route' });
  await becomes('active');
  expect(await progress()).toEqual(['confirmed', 'confirmed']);
  expect([near.text, far.text]).toEqual([proposal.params.signText, proposal.params.signText]);
  expect(await desk.detail()).toMatchObject({ status: 'mitigating', appliedStrategyType: 'alt_route' });
  expect(await alerts()).toEqual(['strategy_applied', 'incident_detected']);
  expect((await desk.board()).offered).toBeNull();
  const audit = await city.supervisor(auditEndpoints.list, { query: { refId: desk.incident.id } });
  expect(audit.items).toContainEqual(
    expect.objectContaining({ action: 'strategy.applied', userName: 'Test Operator' }),
  );

  await desk.resolve();
  await becomes('ended');
  await expectPutBack();
  expect(await city.operator(strategyEndpoints.inForce)).toEqual([]);
});

test('an active strategy tells of the queue as the incident has it now, between two measurements too', async () => {
  const { city, desk, becomes } = await accident();
  await desk.apply();
  await becomes('active');
  const before = (await desk.detail()).queueM;
  const body = { version: await desk.version(), queueM: before + 100 };
  await city.operator(incidentEndpoints.correct, { params: desk.params, body });
  expect(await desk.latest()).toMatchObject({ measurements: [{ queueM: before }], current: { queueM: before + 100 } });

  await desk.end();
  expect((await desk.latest()).current).toBeNull();
});

test('a nack fails the strategy at once and puts the other devices back', async () => {
  const { desk, near, far, becomes, alerts } = await accident();
  far.link.conduct = 'refuse';
  await desk.apply();
  await becomes('failed');
  expect((await desk.latest()).failure?.en).toBe('Far sign refused the order');
  await expect.poll(async () => (await desk.latest()).devices[0]!.progress).toBe('reverted');
  expect([near.text, far.text]).toEqual([null, null]);
  expect(await desk.detail()).toMatchObject({ status: 'acknowledged', appliedStrategyId: null });
  expect(await alerts()).toContain('strategy_failed');
});

test('a silent device fails it at 60 s, and its late ack revives nothing', async () => {
  const { city, desk, far, becomes, progress, expectPutBack } = await accident();
  const commands = commandsTo(far);
  far.link.conduct = 'withhold_ack';
  await desk.apply();
  await expect.poll(progress).toEqual(['confirmed', 'waiting']);
  await city.clock.advance(59_000);
  expect((await desk.latest()).state).toBe('applying');
  const beforeDeadline = [...commands];
  await city.clock.advance(1000);
  await becomes('failed');
  expect((await desk.latest()).failure?.en).toBe('Far sign did not confirm within 60 s');

  for (const { id } of beforeDeadline) far.link.send('ack', { commandId: id, accepted: true });
  await expect.poll(progress).toEqual(['reverted', 'revert_pending']);
  far.link.conduct = 'obey';
  await city.clock.advance(6000);
  await expectPutBack();
  expect((await desk.latest()).state).toBe('failed');
});

test("a duplicate ack does not stand in for another device's", async () => {
  const { desk, near, far, progress } = await accident();
  const commands = commandsTo(near);
  far.link.conduct = 'ignore';
  await desk.apply();
  await expect.poll(progress).toEqual(['confirmed', 'waiting']);
  near.link.send('ack', { commandId: commands[0]!.id, accepted: true });
  await near.link.disconnect();
  await expect.poll(progress).toEqual(['lost', 'waiting']);
  expect((await desk.latest()).state).toBe('applying');
  expect(far.text).toBeNull();
});

test('a device that is offline during rollback shows "revert pending" until it reconnects', async () => {
  const { desk, far, becomes, progress, expectPutBack } = await accident();
  await desk.apply();
  await becomes('active');
  await far.link.disconnect();
  await desk.end();
  await expect.poll(progress).toEqual(['reverted', 'revert_pending']);
  expect(far.text).not.toBeNull();
  expect((await desk.detail()).status).toBe('acknowledged');
  await far.link.connect();
  await expectPutBack();
});

test('a double tap applies once', async () => {
  const { city, desk, becomes } = await accident();
  const input = { params: desk.params, body: (await desk.offer()).body };
  const tap = () => city.operator(strategyEndpoints.apply, input, { idempotencyKey: 'one-tap' });
  const [first, second] = await Promise.all([tap(), tap()]);
  expect(second.id).toBe(first.id);
  await becomes('active');
  expect((await desk.board()).actions).toHaveLength(1);
});

test('of two operators at once, the second is told who did what', async () => {
  const { city, desk, becomes } = await accident();
  const input = { params: desk.params, body: (await desk.offer()).body };
  const outcomes = await Promise.allSettled(
    [city.operator, city.supervisor].map((call) => call(strategyEndpoints.apply, input)),
  );
  await becomes('active');
  const { userName } = await desk.latest();
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, message: expect.stringContaining(`Alternative route applied by ${userName}`) } },
  ]);
  expect((await desk.board()).actions).toHaveLength(1);
});

test('Resolve while applying cancels the strategy', async () => {
  const { city, desk, far, progress, expectPutBack } = await accident();
  far.link.conduct = 'ignore';
  await desk.apply();
  await expect.poll(progress).toEqual(['confirmed', 'waiting']);
  await desk.resolve();
  far.link.conduct = 'obey';
  await city.clock.advance(61_000);
  await expectPutBack();
  expect(await desk.latest()).toMatchObject({ state: 'ended', startedAt: null, failure: null });
  expect((await desk.detail()).status).toBe('resolved');
});

test('a proposal that changed after the sheet opened is not applied', async () => {
  const { city, desk, near, far } = await accident();
  const { body } = await desk.offer();
  await far.link.disconnect();
  await expect
    .poll(async () => (await desk.offer()).proposal.leftOut)
    .toMatchObject([{ name: 'Far sign', online: false }]);
  await expect(city.operator(strategyEndpoints.apply, { params: desk.params, body })).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('The proposal has changed'),
  });
  expect((await desk.board()).actions).toEqual([]);
  expect(near.text).toBeNull();
});

test('a new strategy replaces the active one, which stays if the new one fails', async () => {
  const { city, town, desk, near, becomes } = await accident();
  const limit = await addSign(city, 'speed_sign', town.eastboundAt(425));
  await desk.apply();
  await becomes('active');
  const detour = await desk.latest();

  limit.link.conduct = 'refuse';
  await desk.change('vsl');
  await desk.apply();
  await becomes('failed');
  expect(await desk.detail()).toMatchObject({ status: 'mitigating', appliedStrategyId: detour.id });
  expect(near.text).not.toBeNull();

  limit.link.conduct = 'obey';
  await desk.apply();
  await becomes('active');
  await expect.poll(() => [near.text, limit.limitKmh]).toEqual([null, 30]);
  expect((await desk.board()).actions.map(({ state }) => state)).toEqual(['active', 'failed', 'ended']);
});

test('a sign never shows more than a posted limit that is lowered meanwhile', async () => {
  const { city, town, desk, becomes } = await accident();
  const params = { id: town.eastboundAt(425) };
  const sign = await addSign(city, 'speed_sign', params.id);
  await desk.change('vsl');
  await desk.apply();
  await becomes('active');
  expect(sign.limitKmh).toBe(30);

  await city.supervisor(segmentEndpoints.edit, { params, body: { limitKmh: 20 } });
  await expect.poll(() => sign.limitKmh).toBeNull();
});

test('of two incidents that want one sign, the worse has it until it is resolved', async () => {
  const { city, town, desk, near, becomes, progress } = await accident();
  await desk.apply();
  await becomes('active');
  const first = near.text;

  const worse = await town.raise({ severity: 3, type: 'roadworks', eastM: 525 });
  await worse.apply();
  await expect.poll(progress).toEqual(['overridden', 'overridden']);
  await expect.poll(() => near.text).toContain('YOL ÇALIŞMASI');
  await expect.poll(async () => (await worse.latest()).state).toBe('active');
  await worse.resolve();
  await expect.poll(() => near.text).toBe(first);
  expect(await city.operator(incidentEndpoints.list)).toHaveLength(1);
});

test('an incident that gets worse takes its sign back', async () => {
  const { city, town, desk, near, becomes } = await accident();
  await desk.apply();
  await becomes('active');
  const first = near.text;
  await (await town.raise({ severity: 3, type: 'roadworks', eastM: 525 })).apply();
  await expect.poll(() => near.text).toContain('YOL ÇALIŞMASI');

  const body = { version: await desk.version(), severity: 4 };
  await city.operator(incidentEndpoints.correct, { params: desk.params, body });
  await expect.poll(() => near.text).toBe(first);
});

test('an active strategy warns once of a device that drops out, and reminds each hour', async () => {
  const { city, desk, near, far, becomes, progress, alerts } = await accident();
  await desk.apply();
  await becomes('active');
  await far.link.disconnect();
  await expect.poll(progress).toEqual(['confirmed', 'lost']);
  await city.clock.advance(62 * 60_000);
  const kinds = await alerts();
  expect(kinds.filter((kind) => kind === 'strategy_device_lost')).toHaveLength(1);
  expect(kinds.filter((kind) => kind === 'strategy_reminder')).toHaveLength(1);
  expect((await desk.latest()).measurements.length).toBeGreaterThan(60);
  expect(near.text).not.toBeNull();
});

test('the deadline outlives the server', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'traffic-apply-'));
  const own = await startStandIn({ dataDir });
  try {
    const { desk, far, near, becomes, progress, expectPutBack } = await accident(own);
    far.link.conduct = 'ignore';
    await desk.apply();
    await own.restart(() => own.clock.advance(20_000));
    await expect.poll(progress).toEqual(['confirmed', 'waiting']);
    expect(near.text).not.toBeNull();

    // Both would confirm now, but it is too late.
    far.link.conduct = 'obey';
    await own.restart(() => own.clock.advance(45_000));
    await becomes('failed');
    await expectPutBack();
    expect((await deskOf(own.planner, desk.incident.id).detail()).status).toBe('acknowledged');
  } finally {
    await stopDevices();
    await own.close();
    await rm(dataDir, { recursive: true });
  }
});

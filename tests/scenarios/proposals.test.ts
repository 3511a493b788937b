// What is on offer for an incident, and what reaches the street.
import { corridorEndpoints } from '@traffic/contract/corridors';
import { incidentEndpoints, worksEndpoints } from '@traffic/contract/incidents';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { straightRoad } from '@traffic/core/sample-networks';
import { isoOf } from '@traffic/server/platform';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addSign, makeJunctionWork, stopDevices } from '../support/field';
import { buildIncidentTown, deskOf } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

/** A road with no turning off it, two speed signs, a message sign, and an incident near its end. */
async function deadEnd(maxspeed: number, severity = 1) {
  const city = await standIn.addTenant();
  const { segments } = await importNetwork(city, straightRoad(1000, { maxspeed }));
  const signs = [
    await addSign(city, 'speed_sign', segments[4]!.id),
    await addSign(city, 'speed_sign', segments[10]!.id),
  ];
  await addSign(city, 'message_sign', segments[6]!.id);
  const body = { type: 'abandoned' as const, severity, segmentIds: [segments[17]!.id] };
  const { id } = await city.detector(incidentEndpoints.detect, { body });
  return { city, desk: deskOf(city.operator, id), limits: () => signs.map((sign) => sign.limitKmh) };
}

test('under a posted limit of 82 the signs step down from 80, and an edit must keep to the rules', async () => {
  const { desk, limits } = await deadEnd(82);
  await desk.apply();
  await expect.poll(limits).toEqual([60, 40]);
  for (const limitKmh of [90, 30, 45])
    await expect(desk.change('vsl', { limitKmh })).rejects.toMatchObject({ status: 400 });

  await expect.poll(async () => (await desk.latest()).state).toBe('active');
  await desk.change('vsl', { limitKmh: 60 });
  await desk.apply();
  await expect.poll(limits).toEqual([80, 60]);
});

test('under a posted limit of 30 nothing is on offer, and Apply is refused', async () => {
  const { city, desk, limits } = await deadEnd(30);
  const { suggested, offered, options, version } = await desk.board();
  expect([suggested, offered]).toEqual(['vsl', null]);
  expect(options[0]!.unavailable?.en).toContain('The posted limit is 30 km/h');
  const body = { version, fingerprint: 'any' };
  await expect(city.operator(strategyEndpoints.apply, { params: desk.params, body })).rejects.toMatchObject({
    status: 409,
  });
  expect(limits()).toEqual([null, null]);
});

test('a dead end has no detour: it says why, and offers the speed limit', async () => {
  const { desk } = await deadEnd(50, 2);
  const { suggested, offered, options } = await desk.board();
  expect([suggested, offered]).toEqual(['alt_route', 'vsl']);
  expect(options[1]!.unavailable?.en).toContain('No open road');
  await expect(desk.change('alt_route')).rejects.toMatchObject({ status: 409 });
});

test('a rejected proposal returns only when the severity changes', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  const desk = await town.raise();
  const reject = async (reason: string) =>
    city.operator(strategyEndpoints.reject, { params: desk.params, body: { version: await desk.version(), reason } });
  await expect(reject(' ')).rejects.toMatchObject({ status: 400 });
  expect(await reject('Police are there')).toMatchObject({
    offered: null,
    actions: [{ state: 'rejected', reason: 'Police are there' }],
  });
  await town.raise();
  expect((await desk.board()).offered).toBeNull();
  await town.raise({ severity: 3 });
  expect(await desk.board()).toMatchObject({ suggested: 'bottleneck', offered: 'alt_route', rejection: null });
});

test('a detour keeps away from works while they are under way', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  const desk = await town.raise();
  const before = (await desk.offer()).proposal.detour;
  const [lon, lat] = before[0]![12]!;
  const places = await city.operator(incidentEndpoints.placesNear, { query: { lon, lat } });
  const segmentId = places.find(({ direction }) => direction.en === 'eastbound')!.segmentIds[0]!;
  const times = { startsAt: isoOf(city.clock.now()), endsAt: isoOf(city.clock.now() + 3_600_000) };
  const { id } = await city.operator(worksEndpoints.create, {
    body: { title: 'Water main', segmentId, lengthM: 100, ...times },
  });
  expect((await desk.board()).options[1]!.proposal).toBeNull();
  await city.operator(worksEndpoints.remove, { params: { id } });
  expect((await desk.offer()).proposal.detour).toEqual(before);
});

test('bottleneck and corridor retime real controllers, and emergency priority still overrides', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  const junctionIds = [0, 400, 800].map((eastM) => town.junctionAt(eastM).id);
  const controllers = await Promise.all(junctionIds.map((id) => makeJunctionWork(city, id)));
  const desk = await town.raise({ severity: 4 });
  const becomesActive = () => expect.poll(async () => (await desk.latest()).state).toBe('active');
  const underStrategy = async () =>
    (await city.operator(junctionEndpoints.list)).filter((one) => one.underStrategy).length;

  expect(await desk.board()).toMatchObject({ suggested: 'bottleneck', offered: 'bottleneck' });
  await desk.apply();
  await becomesActive();
  await city.clock.advance(2000);
  expect(controllers.map(({ state }) => state?.following)).toEqual(['timing', 'timing', 'timing']);

  await city.supervisor(corridorEndpoints.create, { body: { name: 'Avenue', junctionIds } });
  await expect.poll(async () => (await desk.board()).offered).toBe('corridor');
  await desk.apply();
  await becomesActive();
  expect(await underStrategy()).toBe(3);

  const { signals } = (await city.inside()).city;
  expect(
    await signals.callPriority({ junctionId: junctionIds[1]!, approach: 0, expiresAtMs: city.clock.now() + 20_000 }),
  ).toBe('granted');
  expect((await desk.latest()).devices.map(({ progress }) => progress)).toEqual([
    'confirmed',
    'overridden',
    'confirmed',
  ]);
  await desk.end();
  expect(await underStrategy()).toBe(0);
});

import { junctionEndpoints } from '@traffic/contract/junctions';
import { priorityEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { connectAsync } from 'mqtt';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';
import { addVehicle, headings } from '../support/trackers';

const { east } = headings;
const [lon, lat] = samplePoint(-250, 0);
let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

async function crossroads() {
  const city = await standIn.addTenant();
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1, blockM: 400 }));
  await makeJunctionWork(city, junctions[0]!.id);
  const ambulance = await addVehicle(city);
  return {
    city,
    ambulance,
    params: { id: ambulance.vehicle.id },
    mode: async () => (await city.operator(junctionEndpoints.list))[0]!.mode,
    listed: async () => (await city.supervisor(vehicleEndpoints.list))[0]!,
  };
}

test('a tracker can report over MQTT, and is told apart from nonsense', async () => {
  const { ambulance, mode, listed } = await crossroads();
  const { url, username, topic } = ambulance.mqtt;
  const tracker = await connectAsync(url, { username, password: ambulance.secret });
  await tracker.publishAsync(topic, JSON.stringify({ lon: 'here' }));
  await expect.poll(listed).toMatchObject({ lastFix: null, lastDropped: { reason: 'malformed' } });
  await tracker.publishAsync(topic, JSON.stringify({ lon, lat, speedKmh: 50, headingDeg: east }));
  await expect.poll(mode).toBe('priority');
  await tracker.endAsync();
});

test.each([
  ['GET', `&lat=${lat}&lon=${lon}&speed=27&bearing=90`, undefined],
  ['POST', '', new URLSearchParams({ id: '123456', location: `${lat},${lon}`, speed: '27', heading: '90' })],
])('an OsmAnd %s with a query or a form is a fix', async (method, query, body) => {
  const { city, ambulance, mode } = await crossroads();
  const reply = await fetch(`${city.url}/api/v1/trackers/osmand?key=${ambulance.secret}${query}`, { method, body });
  expect(await reply.json()).toEqual({ dropped: null });
  expect(await mode()).toBe('priority');
});

test('a fix dated 2032 is dropped by name, and does not block the next', async () => {
  const { ambulance, mode, listed } = await crossroads();
  expect(await ambulance.report(-260, 0, east, 50, '2032-01-01T00:00:00Z')).toBe('future');
  expect(await ambulance.report(-250, 0, east)).toBeNull();
  expect(await mode()).toBe('priority');
  expect(await listed()).toMatchObject({ lastFix: { location: [lon, lat] }, lastDropped: { reason: 'future' } });
});

test('a wrong secret is refused, and a new secret ends the old one and its call', async () => {
  const { city, ambulance, mode, params } = await crossroads();
  const wrong = await fetch(`${city.url}/api/v1/trackers/osmand?id=${ambulance.secret}x&lat=${lat}&lon=${lon}`);
  expect(wrong.status).toBe(401);
  await ambulance.report(-250, 0, east);
  await city.supervisor(vehicleEndpoints.renewSecret, { params });
  expect(await mode()).toBe('adaptive');
  await expect(ambulance.report(-240, 0, east)).rejects.toMatchObject({ status: 401 });
});

test('deactivating a vehicle ends its call and refuses the next, and deleting it keeps its events', async () => {
  const { city, ambulance, mode, params } = await crossroads();
  await ambulance.report(-250, 0, east);
  await city.supervisor(vehicleEndpoints.update, { params, body: { ...ambulance.vehicle, active: false } });
  expect(await ambulance.report(-240, 0, east)).toBe('vehicle_inactive');
  expect(await mode()).toBe('adaptive');
  await city.supervisor(vehicleEndpoints.remove, { params });
  await expect
    .poll(async () => (await city.planner(priorityEndpoints.events)).items)
    .toMatchObject([{ callSign: 'AMB 34-12', cause: 'vehicle_removed' }]);
});

test('another municipality’s tracker on the same street gets nothing here', async () => {
  const { city, mode } = await crossroads();
  const stranger = await addVehicle(await standIn.addTenant());
  expect(await stranger.report(-250, 0, east)).toBeNull();
  expect(await mode()).toBe('adaptive');
  expect(await city.operator(priorityEndpoints.now)).toEqual({ vehicles: [], calls: [] });
});

test('a call sign or tracker in use, and an edit of an old version, are refused', async () => {
  const { city, ambulance, params } = await crossroads();
  const add = (change: object) =>
    city.supervisor(vehicleEndpoints.create, { body: { ...ambulance.vehicle, ...change } });
  await expect(add({ callSign: ' amb 34-12', trackerId: '2' })).rejects.toMatchObject({
    problem: { field: 'callSign' },
  });
  await expect(add({ callSign: 'AMB 2' })).rejects.toMatchObject({ problem: { field: 'trackerId' } });
  const edit = () => city.supervisor(vehicleEndpoints.update, { params, body: { ...ambulance.vehicle, kind: 'fire' } });
  await edit();
  await expect(edit()).rejects.toMatchObject({ status: 409 });
});

test('a flood of fixes is cut to twenty a second', async () => {
  const { city, ambulance } = await crossroads();
  for (let count = 0; count < 20; count++) await ambulance.report(-250, 0, east);
  expect(await ambulance.report(-250, 0, east)).toBe('too_frequent');
  await city.clock.advance(1000);
  expect(await ambulance.report(-240, 0, east)).toBeNull();
});

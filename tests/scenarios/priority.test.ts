import { alertEndpoints } from '@traffic/contract/alerts';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { priorityEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { scratchFolder } from '../support/command';
import { makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';
import { addVehicle, headings } from '../support/trackers';

const { north, east } = headings;
const folder = scratchFolder();
let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn({ dataDir: folder.path })));
afterEach(stopDevices);
afterAll(() => standIn.close().then(folder.remove));

/** Crossroads along a road running east, 400 m apart, the first at the origin. */
async function street(columns = 1) {
  const city = await standIn.addTenant();
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns, blockM: 400 }));
  junctions.sort((a, b) => a.location[0] - b.location[0]);
  const controllers = [];
  for (const { id } of junctions) controllers.push(await makeJunctionWork(city, id));
  const params = { id: junctions[0]!.id };
  const detail = () => city.operator(junctionEndpoints.get, { params });
  const { approaches, plans } = await detail();
  const approachOf = (bearing: number) => approaches.findIndex(({ bearingDeg }) => bearingDeg === bearing);
  const phaseOf = (bearing: number) =>
    plans[0]!.plan.phases.findIndex(({ protectedGroups }) => protectedGroups.includes(approachOf(bearing)));
  const controller = controllers[0]!;

  async function wait(seconds: number, eachSecond: () => unknown = () => {}) {
    for (let second = 0; second < seconds; second++) {
      await city.clock.advance(1000);
      await eachSecond();
    }
  }
  return {
    city,
    controller,
    wait,
    ambulance: await addVehicle(city),
    lamp: (bearing: number) => controller.state!.lamps[approachOf(bearing)],
    mode: async () => (await detail()).mode,
    events: async () => (await city.operator(priorityEndpoints.events)).items.reverse(),
    alerts: async () =>
      (await city.operator(alertEndpoints.list)).items.map(({ kind }) => kind).filter((kind) => /priority/.test(kind)),
    async holdGreenFor(bearing: number, minutes = 5) {
      const body = { mode: 'manual', phase: phaseOf(bearing), minutes, reason: 'Parade' } as const;
      await city.operator(junctionEndpoints.setMode, { params, body });
      await wait(25, detail);
    },
    async driveEast(vehicle, fromM: number, toM: number, stepM = 14) {
      for (let eastM = fromM; eastM <= toM; eastM += stepM) await wait(1, () => vehicle.report(eastM, 0, east));
    },
  };
}

test('priority overrides a manual hold, is recorded from the controller’s own word, and gives the hold back', async () => {
  const { ambulance, holdGreenFor, lamp, mode, events, alerts, driveEast, wait, city } = await street();
  await holdGreenFor(north);
  expect(lamp(east)).toBe('red');
  await ambulance.report(-250, 0, east);
  expect(await mode()).toBe('priority');
  await expect.poll(events).toMatchObject([{ outcome: 'granted', greenAt: null, releasedAt: null }]);

  await driveEast(ambulance, -236, -20);
  expect([lamp(east), lamp(north)]).toEqual(['protected', 'red']);
  expect(await city.operator(priorityEndpoints.now)).toMatchObject({
    vehicles: [{ callSign: 'AMB 34-12', speedKmh: 50 }],
    calls: [{ state: 'green', distanceM: 26 }],
  });
  await driveEast(ambulance, -12, 20);
  expect(await mode()).toBe('manual');
  await expect.poll(events).toMatchObject([{ outcome: 'granted', cause: 'passed' }]);
  const [{ requestedAt, greenAt }] = await events();
  expect(Date.parse(greenAt!) - Date.parse(requestedAt)).toBeGreaterThanOrEqual(5000);
  expect(await alerts()).toEqual(['priority_granted']);
  await wait(10, mode);
  expect(lamp(north)).toBe('protected');
});

test('a hold that expires during priority leaves the junction adaptive', async () => {
  const { ambulance, holdGreenFor, mode, driveEast, wait } = await street();
  await holdGreenFor(north, 1);
  await ambulance.report(-90, 0, east);
  await wait(45, () => ambulance.report(-80, 0, 0, 0));
  expect(await mode()).toBe('priority');
  await driveEast(ambulance, -70, 20);
  expect(await mode()).toBe('adaptive');
});

test('a call dropped one second into yellow still gets the whole yellow and all-red', async () => {
  const { city, ambulance, holdGreenFor, lamp, mode, wait, controller } = await street();
  await holdGreenFor(north);
  await ambulance.report(-250, 0, east);
  for (let second = 0; second < 20 && lamp(north) !== 'yellow'; second++) await wait(1, mode);
  const shown = [lamp(north)];
  await city.supervisor(vehicleEndpoints.remove, { params: { id: ambulance.vehicle.id } });
  expect(await mode()).toBe('manual');
  await wait(12, async () => shown.push(lamp(north)) && mode());
  const { yellowSec, allRedSec } = controller.plan!.phases[0]!;
  const clearance = [...Array(yellowSec).fill('yellow'), ...Array(allRedSec).fill('red')];
  expect(shown.slice(0, clearance.length)).toEqual(clearance);
  expect(shown.at(-1)).toBe('protected');
});

test('of two vehicles on conflicting approaches the second waits, and times out after 30 s', async () => {
  const { city, ambulance, lamp, events, alerts, wait } = await street();
  const second = await addVehicle(city, 'AMB 34-13');
  await ambulance.report(-90, 0, east);
  await second.report(0, -90, north);
  const standStill = () => Promise.all([ambulance.report(-85, 0, 0, 0), second.report(0, -85, 0, 0)]);
  await wait(29, standStill);
  expect((await city.operator(priorityEndpoints.now)).calls.map(({ state }) => state)).toEqual(['green', 'queued']);
  expect(lamp(north)).toBe('red');
  await wait(2, standStill);
  await expect.poll(events).toMatchObject([{ outcome: 'granted' }, { outcome: 'timeout', greenAt: null }]);
  expect(await alerts()).toEqual(['priority_problem', 'priority_granted']);
});

test('a second vehicle on the same approach shares the green at once', async () => {
  const { city, ambulance, events, driveEast } = await street();
  await driveEast(ambulance, -280, -40);
  await (await addVehicle(city, 'AMB 34-13')).report(-120, 0, east);
  const green = { outcome: 'granted', greenAt: expect.any(String) };
  await expect.poll(events).toMatchObject([green, green]);
});

test('a silent tracker is released after 15 s, and a vehicle that never passes at 90 s with an alert', async () => {
  const { ambulance, mode, events, alerts, wait } = await street();
  await ambulance.report(-250, 0, east);
  await wait(16, mode);
  expect(await mode()).toBe('adaptive');
  await ambulance.report(-90, 0, east);
  await wait(92, () => ambulance.report(-85, 0, 0, 0));
  expect(await mode()).toBe('adaptive');
  await expect.poll(events).toMatchObject([{ cause: 'tracker_silent' }, { cause: 'time_limit' }]);
  expect(await alerts()).toEqual(['priority_problem', 'priority_granted']);
});

test.each([
  ['fault', (controller) => controller.setFault('hardware')],
  ['local_control', (controller) => controller.setFault('local_control')],
  ['no_contact', (controller) => controller.link.disconnect()],
  ['no_contact', (controller) => (controller.link.conduct = 'ignore')],
])('a controller that cannot serve denies the call as %s', async (cause, spoil) => {
  const { ambulance, controller, events, alerts, driveEast, wait, mode } = await street();
  await spoil(controller);
  await wait(3, mode);
  await driveEast(ambulance, -280, -100);
  await expect.poll(events).toMatchObject([{ outcome: 'denied', cause, greenAt: null }]);
  expect(await alerts()).toEqual(['priority_problem']);
});

test('one run past twelve junctions makes twelve events and one alert, and the next run another', async () => {
  const { ambulance, events, alerts, driveEast, city } = await street(12);
  await driveEast(ambulance, -290, 4450, 45);
  await expect.poll(events).toMatchObject(Array(12).fill({ outcome: 'granted', cause: 'passed' }));
  expect(await alerts()).toEqual(['priority_granted']);
  await city.clock.advance(130_000);
  await ambulance.report(-250, 0, east);
  await expect.poll(alerts).toHaveLength(2);
});

test('27 knots in a query and 13.9 m/s in JSON give the same arrival time', async () => {
  const { city } = await street();
  const [one, other] = [await addVehicle(city, 'Query'), await addVehicle(city, 'JSON')];
  const [longitude, latitude] = samplePoint(-250, 0);
  const address = `${city.url}/api/v1/trackers/osmand`;
  const query = `id=${one.secret}&lat=${latitude}&lon=${longitude}&speed=27&bearing=90`;
  await fetch(`${address}?${query}`, { method: 'POST' });
  const location = {
    timestamp: new Date(city.clock.now()).toISOString(),
    coords: { latitude, longitude, speed: 13.9, heading: 90, accuracy: 5 },
  };
  const body = JSON.stringify({ device_id: '48241179', location });
  await fetch(`${address}?key=${other.secret}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  const { calls, vehicles } = await city.operator(priorityEndpoints.now);
  expect(calls.map(({ arrivalSec }) => arrivalSec)).toEqual([18, 18]);
  expect(vehicles.map(({ speedKmh }) => speedKmh)).toEqual([50, 50]);
});

test('the command leaves while the database is away, and the event is stored once it is back', async () => {
  const { city, ambulance, controller, events, alerts, wait } = await street();
  const { context } = await city.inside();
  const away = vi.spyOn(context, 'transaction').mockRejectedValue(new Error('The database is away'));
  const quiet = vi.spyOn(context.log, 'error').mockImplementation(() => {});
  await ambulance.report(-250, 0, east);
  await wait(12, () => ambulance.report(-240, 0, 0, 0));
  expect(controller.state).toMatchObject({ following: 'priority' });
  [away, quiet].forEach((spy) => spy.mockRestore());
  await wait(3);
  await expect.poll(events).toMatchObject([{ outcome: 'granted' }]);
  expect(await alerts()).toEqual(['priority_granted']);
});

test('after a restart in mid-priority, a vehicle standing in the queue gets its green back with no new alert', async () => {
  const { ambulance, controller, events, alerts, mode, wait } = await street();
  await ambulance.report(-90, 0, east);
  await expect.poll(events).toMatchObject([{ outcome: 'granted' }]);
  await standIn.restart(() => controller.link.disconnect());
  await ambulance.report(-85, 0, 0, 0);
  await controller.link.connect();
  await wait(3, mode);
  expect(await mode()).toBe('adaptive');
  await ambulance.report(-85, 0, 0, 0);
  expect(await mode()).toBe('priority');
  await expect.poll(events).toMatchObject([{ cause: 'server_restart' }, { outcome: 'granted', cause: null }]);
  expect(await alerts()).toEqual(['priority_granted']);
});

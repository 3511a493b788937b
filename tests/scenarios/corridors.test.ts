import { corridorEndpoints as api } from '@traffic/contract/corridors';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints } from '@traffic/contract/network';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addSensor, makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { startStandIn, type StandIn } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

async function avenue() {
  const city = await standIn.addTenant();
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 3, blockM: 400 }));
  const junctionIds = junctions.sort((one, other) => one.location[0] - other.location[0]).map(({ id }) => id);
  const add = (name: string, ids = junctionIds) => city.supervisor(api.create, { body: { name, junctionIds: ids } });
  const corridor = await add('Sahil');
  const turn = (on: boolean, id = corridor.id) =>
    city.operator(api.setCoordination, { params: { id }, body: { on, reason: 'Peak' } });
  const equip = () => Promise.all(junctionIds.map((id) => makeJunctionWork(city, id)));
  const states = async () =>
    (await city.operator(api.get, { params: { id: corridor.id } })).stops.map(({ state }) => state);
  return { city, junctionIds, corridor, params: { id: corridor.id }, add, turn, equip, states };
}

test('a corridor is the road between its junctions, with its travel time against the baseline', async () => {
  const { city, corridor } = await avenue();
  expect(corridor).toMatchObject({
    lengthM: 800,
    travelSec: null,
    baselineIsFreeFlow: true,
    segmentIds: { length: 16 },
  });
  expect(corridor.stops.map(({ distanceM }) => distanceM)).toEqual([0, 400, 800]);
  await feedSpeeds(city, 20);
  expect(await city.planner(api.list)).toMatchObject([{ travelSec: 144, measuredShare: 1 }]);
});

test('switching on brings its controllers to one cycle and the offsets shown; a hold outranks it; off lets go', async () => {
  const { city, junctionIds, turn, equip, states } = await avenue();
  await expect(turn(true)).rejects.toThrow('two junctions with a controller');
  const controllers = await equip();
  const { stops, cycleSec } = await turn(true);
  await city.clock.advance(280_000);

  const greenStartsSec = new Map<number, number>();
  for (let second = 0; second < cycleSec; second++) {
    await city.clock.advance(1000);
    controllers.forEach(({ state }, index) => {
      const hasJustBegun = state!.phase === 0 && state!.stage === 'green' && state!.stageSec === 0;
      if (hasJustBegun) greenStartsSec.set(index, Math.floor(city.clock.now() / 1000) % cycleSec);
    });
  }
  expect(stops.map((_, index) => greenStartsSec.get(index))).toEqual(stops.map(({ offsetSec }) => offsetSec));
  expect(stops[1]!.offsetSec).not.toBe(stops[0]!.offsetSec);

  const held = { params: { id: junctionIds[1]! } };
  await city.operator(junctionEndpoints.setMode, { ...held, body: { mode: 'manual', phase: 0, reason: 'Parade' } });
  expect(await states()).toEqual(['coordinated', 'manual', 'coordinated']);
  await turn(false);
  expect(await states()).toEqual(['normal', 'manual', 'normal']);
  expect((await city.operator(junctionEndpoints.changes, held))[0]!.summary.en).toBe(
    'Switched coordination of “Sahil” off: Peak',
  );
});

test('a junction with cameras stays adaptive around the wave, unless it is set to the fixed plan', async () => {
  const { city, junctionIds, turn, equip, states } = await avenue();
  const [first, second] = await equip();
  (await addSensor(city, junctionIds[0]!)).reports = [0, 1, 2, 3].map((approach) => ({ approach, vehicles: [] }));
  await turn(true);
  await city.clock.advance(6000);
  expect([first!.state!.following, second!.state!.following]).toEqual(['phase', 'timing']);
  expect(await states()).toEqual(['coordinated', 'coordinated', 'coordinated']);

  await city.operator(junctionEndpoints.setMode, {
    params: { id: junctionIds[0]! },
    body: { mode: 'fixed', reason: 'Camera work' },
  });
  await city.clock.advance(2000);
  expect(first!.state!.following).toBe('timing');
});

test('traffic is held back before a road that is full', async () => {
  const { city, params, turn, equip } = await avenue();
  await equip();
  await turn(true);
  const jammed = (await city.inside()).city.corridors.get(params.id)!.segments.slice(8);
  for (let minute = 0; minute < 3; minute++) {
    await feedSpeeds(city, (segment) => (jammed.includes(segment) ? 4 : 48));
    await city.clock.advance(50_000);
  }
  const { stops } = await city.operator(api.get, { params });
  expect(stops.map(({ metered }) => metered)).toEqual([false, true, false]);
  expect(stops[1]!.outboundGreens[0]!.durationSec).toBeLessThan(stops[2]!.outboundGreens[0]!.durationSec);
});

test('a junction follows one corridor at a time, and is let go when it is taken out', async () => {
  const { city, junctionIds, params, add, turn, equip } = await avenue();
  await equip();
  const { version } = await turn(true);
  const rival = await add('Kısa', junctionIds.slice(1));
  await expect(turn(true, rival.id)).rejects.toThrow('already follows the corridor “Sahil”');

  const body = { name: 'Sahil', junctionIds: junctionIds.slice(0, 2), version };
  await city.supervisor(api.update, { params, body });
  expect((await city.operator(junctionEndpoints.get, { params: { id: junctionIds[2]! } })).mode).toBe('adaptive');
  await expect(city.supervisor(api.update, { params, body })).rejects.toThrow('Test Supervisor has just changed');
  await expect(city.operator(api.update, { params, body })).rejects.toMatchObject({ status: 403 });
});

test('deleting a corridor’s junction is blocked, naming the corridor, until it is taken out', async () => {
  const { city, junctionIds, params } = await avenue();
  const remove = () => city.supervisor(junctionSiteEndpoints.remove, { params: { id: junctionIds[2]! } });
  await expect(remove()).rejects.toThrow('Sahil');
  await city.supervisor(api.update, { params, body: { name: 'Sahil', junctionIds: junctionIds.slice(0, 2) } });
  await remove();
  expect(await city.operator(junctionEndpoints.list)).toHaveLength(2);
});

test('junctions with no mapped road between them make a corridor that says so; repeats and far ones are refused', async () => {
  const { city, junctionIds, add } = await avenue();
  const place = async (name: string, northM: number) => {
    const approaches = [0, 180].map((bearingDeg) => ({ name, bearingDeg }));
    return (
      await city.supervisor(junctionSiteEndpoints.create, {
        body: { name, location: samplePoint(0, northM), approaches },
      })
    ).id;
  };
  const [near, far] = [await place('Near', 1000), await place('Far', 9000)];
  expect(await add('Unmapped', [junctionIds[0]!, near])).toMatchObject({
    lengthM: 1000,
    segmentIds: [],
    baselineTravelSec: 72,
    stops: [{}, { note: { en: expect.stringContaining('No road is mapped') } }],
  });
  await expect(add('Long', [near, far])).rejects.toThrow('more than 5 km apart');
  await expect(add('Loop', [near, junctionIds[0]!, near])).rejects.toThrow('listed twice');
});

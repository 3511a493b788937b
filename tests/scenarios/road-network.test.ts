import { importNetworkFile, settledImport } from '@traffic/contract/import-network';
import { auditEndpoints } from '@traffic/contract/identity';
import { importEndpoints, junctionSiteEndpoints, networkEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { samplePoint, sampleRoad, signalGrid, straightRoad } from '@traffic/core/sample-networks';
import { verbatim } from '@traffic/core/text';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn, type TestCity } from '../support/stand-in';

let standIn: StandIn;
let dataDir: string;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'traffic-network-'));
  standIn = await startStandIn({ dataDir });
});
afterAll(async () => {
  await standIn.close();
  await rm(dataDir, { recursive: true });
});

const draw = (city: TestCity, roadName: string, places, more = {}) =>
  city.supervisor(networkEndpoints.drawRoad, {
    body: { roadName, points: places.map(([east, north]) => samplePoint(east, north)), ...more },
  });
const preview = async ({ supervisor }: TestCity, network, mode?) =>
  settledImport(
    supervisor,
    await supervisor(importEndpoints.start, { file: JSON.stringify(network), query: { mode } }),
  );
const summaryOf = (city: TestCity) => city.planner(networkEndpoints.summary);
const exportOf = async (city: TestCity) => new TextDecoder().decode(await city.supervisor(networkEndpoints.export));
const guard = async (city: TestCity, kind: string) =>
  (await city.inside()).city.network.guardRemovals((removal) =>
    removal.kind === kind ? [verbatim('corridor Sahil')] : [],
  );

describe('importing', () => {
  test('stores nothing until it is confirmed, and a second time adds nothing', async () => {
    const city = await standIn.addTenant();
    const grid = signalGrid({ rows: 2, columns: 2 });
    const { id, preview: first } = await preview(city, grid);
    expect(first).toMatchObject({ segments: 96, lengthKm: 4.8, junctions: 4, added: 96, junctionsAdded: 4 });
    expect(await summaryOf(city)).toMatchObject({ segments: 0, junctions: 0, bounds: null });

    const done = await settledImport(
      city.supervisor,
      await city.supervisor(importEndpoints.confirm, { params: { id } }),
    );
    expect(done.state).toBe('done');
    const junctions = await city.operator(junctionSiteEndpoints.list);
    const exported = await exportOf(city);

    const again = await importNetworkFile(city.supervisor, exported, 'replace');
    expect(again.preview).toMatchObject({ added: 0, updated: 0, unchanged: 96, archived: 0, junctionsAdded: 0 });
    expect(await city.operator(junctionSiteEndpoints.list)).toEqual(junctions);
    expect(await exportOf(city)).toBe(exported);
    expect((await city.supervisor(auditEndpoints.list)).items[0].action).toBe('network.imported');
  });

  test('names the cause of a bad file, of an outdated preview and of a road in use, and changes nothing', async () => {
    const city = await standIn.addTenant();
    const broken = straightRoad(100);
    broken.features.push({ ...sampleRoad([]), geometry: { type: 'LineString', coordinates: [[3228265, 5012341]] } });
    expect((await preview(city, broken)).failure?.en).toMatch(/feature 2.*projected/);

    const { id } = await preview(city, straightRoad(100));
    await draw(city, 'Liman Yolu', [
      [0, 300],
      [40, 300],
    ]);
    const late = await settledImport(
      city.supervisor,
      await city.supervisor(importEndpoints.confirm, { params: { id } }),
    );
    expect(late.failure?.en).toMatch('has changed since this preview');

    await guard(city, 'segments');
    expect((await preview(city, straightRoad(100), 'replace')).failure?.en).toMatch('used by corridor Sahil');
    expect(await summaryOf(city)).toMatchObject({ segments: 1 });
  });
});

describe('editing', () => {
  test('a road is drawn, edited, found and deleted, and its segments stay readable', async () => {
    const city = await standIn.addTenant();
    const drawn = await draw(
      city,
      'İnönü Caddesi',
      [
        [0, 0],
        [120, 0],
      ],
      { roadClass: 'primary' },
    );
    expect(drawn.map(({ lengthM, level }) => [lengthM, level])).toEqual([
      [50, 'meso'],
      [50, 'meso'],
      [20, 'meso'],
    ]);
    const params = { id: drawn[1].id };

    await city.supervisor(segmentEndpoints.edit, { params, body: { freeFlowKmh: 42.3 } });
    await city.supervisor(segmentEndpoints.edit, { params, body: { scope: 'road', limitKmh: 70 } });
    const { items } = await city.planner(segmentEndpoints.list);
    expect(items.map(({ limitKmh, freeFlowKmh }) => [limitKmh, freeFlowKmh])).toEqual([
      [70, 70],
      [70, 42.3],
      [70, 70],
    ]);
    expect(await city.planner(networkEndpoints.searchRoads, { query: { search: 'inonu' } })).toMatchObject([
      { lengthM: 120 },
    ]);

    expect(await city.supervisor(segmentEndpoints.archive, { params, query: { scope: 'road' } })).toEqual({
      segments: 3,
    });
    expect((await city.planner(segmentEndpoints.list)).items).toEqual([]);
    expect(await city.planner(segmentEndpoints.get, { params })).toMatchObject({ archived: true });
    await expect(standIn.planner(segmentEndpoints.get, { params })).rejects.toMatchObject({ status: 404 });
  });

  test('roads drawn at the same moment are both kept, and joined', async () => {
    const city = await standIn.addTenant();
    await Promise.all([
      draw(city, 'A', [
        [-70, 0],
        [70, 0],
      ]),
      draw(city, 'B', [
        [0, -70],
        [0, 70],
      ]),
    ]);
    const suggestion = await city.supervisor(junctionSiteEndpoints.suggest, { query: { lon: 29, lat: 41 } });
    expect(suggestion.approaches.map(({ name, bearingDeg }) => [name, bearingDeg])).toEqual([
      ['B', 0],
      ['A', 90],
    ]);
  });

  test('a junction is guarded against doubles, stale edits and deletion in use', async () => {
    const city = await standIn.addTenant();
    const { supervisor } = city;
    const body = { name: 'Meydan', location: samplePoint(0, 0) };
    const { id } = await supervisor(junctionSiteEndpoints.create, { body });
    await expect(supervisor(junctionSiteEndpoints.create, { body: { ...body, name: 'B' } })).rejects.toThrow(
      'already a junction here: Meydan',
    );

    const [road] = await draw(city, 'Sahil Yolu', [
      [-100, 0],
      [100, 0],
    ]);
    const params = { id };
    const { version, approaches } = await supervisor(junctionSiteEndpoints.get, { params });
    expect(approaches.map(({ segmentIds }) => segmentIds.length)).toEqual([0, 2, 0, 0]);
    await expect(
      supervisor(junctionSiteEndpoints.update, { params, body: { ...body, version: 0 } }),
    ).rejects.toMatchObject({ status: 409 });
    await expect(
      supervisor(segmentEndpoints.archive, { params: { id: road.id }, query: { scope: 'road' } }),
    ).rejects.toThrow('junction Meydan');

    await guard(city, 'rearrange');
    const fewer = { ...body, version, approaches: approaches.slice(1) };
    await expect(supervisor(junctionSiteEndpoints.update, { params, body: fewer })).rejects.toThrow('corridor Sahil');
    const renamed = await supervisor(junctionSiteEndpoints.update, {
      params,
      body: { ...body, name: 'Çarşı', version, approaches },
    });
    expect(renamed).toMatchObject({ name: 'Çarşı', version: version + 1, approaches });

    const other = await supervisor(junctionSiteEndpoints.create, {
      body: { name: 'Liman', location: samplePoint(0, 500) },
    });
    await supervisor(junctionSiteEndpoints.remove, { params: { id: other.id } });
    await guard(city, 'junction');
    await expect(supervisor(junctionSiteEndpoints.remove, { params })).rejects.toThrow('used by corridor Sahil');
    expect(await supervisor(junctionSiteEndpoints.list)).toMatchObject([{ name: 'Çarşı' }]);
  });
});

test('the network survives a restart', async () => {
  await importNetwork(standIn, signalGrid({ rows: 1, columns: 2 }));
  await draw(
    standIn,
    'Liman Yolu',
    [
      [70, -60],
      [70, 60],
    ],
    { twoWay: true },
  );
  const stateOf = async () => [
    await summaryOf(standIn),
    await exportOf(standIn),
    (await standIn.inside()).city.network.junctions(),
  ];
  const before = await stateOf();
  await standIn.restart();
  expect(await stateOf()).toEqual(before);
});

test('OpenStreetMap is credited for as long as any of the roads are its own', async () => {
  const city = await standIn.addTenant();
  const isCredited = async () => (await summaryOf(city)).fromOpenStreetMap;
  const surveyed = JSON.stringify(straightRoad(200));
  await importNetworkFile(city.supervisor, surveyed, 'replace');
  expect(await isCredited()).toBe(false);

  const xml = `<osm><node id="1" lat="41" lon="29"/><node id="2" lat="41" lon="29.002"/>
    <way id="3"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/></way></osm>`;
  await importNetworkFile(city.supervisor, xml, 'replace');
  await importNetworkFile(city.supervisor, surveyed, 'add');
  await standIn.restart();
  expect(await isCredited()).toBe(true);

  await importNetworkFile(city.supervisor, await exportOf(city), 'replace');
  expect(await isCredited()).toBe(true);
  await importNetworkFile(city.supervisor, surveyed, 'replace');
  expect(await isCredited()).toBe(false);
});

import { urlOf } from '@traffic/contract/client';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { importNetworkFile } from '@traffic/contract/import-network';
import { mapEndpoints } from '@traffic/contract/map';
import { networkEndpoints } from '@traffic/contract/network';
import { levelOf, segmentIdOf, startOf } from '@traffic/core/graph';
import { colourAt, decodeColourTile, decodeRoadTile, tilesCovering } from '@traffic/core/map';
import { cityOfSize, samplePoint, signalGrid, straightRoad } from '@traffic/core/sample-networks';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importNetwork } from '../support/network';
import { feedReadings, feedSpeeds } from '../support/readings';
import { startStandIn, type StandIn } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

const tileAt = (zoom: number, point = samplePoint(10, 0)) => tilesCovering([...point, ...point], zoom)[0];

/** What a console would draw: the colour of each segment, by its number. */
async function drawn(city, params = tileAt(10), query = {}) {
  const colours = decodeColourTile(await city.planner(mapEndpoints.colours, { params, query }));
  const roads = decodeRoadTile(await city.planner(mapEndpoints.roads, { params }));
  expect(roads.edition).toBe(colours.edition);
  return new Map(
    [...roads.segments, ...colours.extras].map(({ segment }, index) => [
      segment,
      colourAt(colours, index, city.clock.now()),
    ]),
  );
}

test('each segment has the colour of its latest reading, until that is over 3 minutes old', async () => {
  const city = await standIn.addTenant();
  await importNetwork(city, straightRoad(300, { oneway: 'yes', free_flow_kmh: 56 }));
  await feedReadings(city, [
    { segment: 0, speedKmh: 39.2 },
    { segment: 1, speedKmh: 22.4 },
    { segment: 2, speedKmh: 0 },
    { segment: 3, speedKmh: 50, coverage: 0 },
    { segment: 4, speedKmh: 50, minutesAgo: 4 },
  ]);
  expect([...(await drawn(city)).values()]).toEqual(['green', 'amber', 'red', 'grey', 'grey', 'grey']);

  await city.clock.advance(3 * 60_000);
  expect(new Set((await drawn(city)).values())).toEqual(new Set(['grey']));
});

test('roads are cached by edition, which changes with the network and differs between tenants', async () => {
  const [city, other] = [await standIn.addTenant(), await standIn.addTenant()];
  await importNetwork(city, straightRoad(100, { oneway: 'yes' }));
  const params = tileAt(10);
  const editionOf = async ({ planner }) => decodeColourTile(await planner(mapEndpoints.colours, { params })).edition;
  const cachingOf = async (edition: string) => {
    const headers = { authorization: `Bearer ${city.planner.token}` };
    return (await fetch(urlOf(city.url, mapEndpoints.roads, { params, query: { edition } }), { headers })).headers.get(
      'cache-control',
    );
  };
  const first = await editionOf(city);
  expect(await editionOf(other)).not.toBe(first);
  expect((await drawn(other)).size).toBe(0);
  expect(await cachingOf(first)).toMatch(/private.*immutable/);

  await city.supervisor(networkEndpoints.drawRoad, {
    body: { roadName: 'Yeni Yol', points: [samplePoint(0, 60), samplePoint(40, 60)] },
  });
  expect((await drawn(city)).size).toBe(3);
  expect(await cachingOf(first)).toBe('no-store');
});

test('Macro colours only corridors and Micro only approaches, and neither hides a jam', async () => {
  const city = await standIn.addTenant();
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 2, blockM: 1000 }));
  const { id } = await city.supervisor(corridorEndpoints.create, {
    body: { name: 'Sahil', junctionIds: junctions.slice(0, 2).map(({ id }) => id) },
  });
  const { corridors, network } = (await city.inside()).city;
  const corridor = [...corridors.get(id).segments, ...corridors.get(id).reverseSegments];
  const approaches = network.junctions().flatMap((junction) => junction.approaches.flatMap(({ segments }) => segments));
  const jam = [...(await drawn(city)).keys()].find(
    (segment) => !corridor.includes(segment) && !approaches.includes(segment),
  );
  await feedSpeeds(city, (segment) => (segment === jam ? 2 : 50));

  const coloured = async (level) =>
    new Set(
      [...(await drawn(city, tileAt(8), { level }))]
        .filter(([, colour]) => colour !== 'grey')
        .map(([segment]) => segment),
    );
  expect(await coloured('macro')).toEqual(new Set([...corridor, jam]));
  expect(await coloured('micro')).toEqual(new Set([...approaches, jam]));
});

test('a large city leaves its streets out when zoomed out, except for jams and incidents', async () => {
  const city = await standIn.addTenant();
  await importNetworkFile(city.supervisor, JSON.stringify(cityOfSize(32_000)));
  const { graph } = (await city.inside()).city.network;
  const streets = Array.from(graph.lengthM.keys()).filter((segment) => levelOf(graph, segment) === 'micro');
  const [jammed, flowing, blocked] = [streets[10], streets[2000], streets[4000]];
  await feedReadings(city, [
    { segment: jammed, speedKmh: 2 },
    { segment: flowing, speedKmh: 50 },
  ]);
  await city.detector(incidentEndpoints.detect, {
    body: { type: 'accident', severity: 1, segmentIds: [segmentIdOf(city.tenant.id, blocked)] },
  });

  const far = await drawn(city, tileAt(5));
  expect([jammed, flowing, blocked].map((segment) => far.get(segment))).toEqual(['red', undefined, 'grey']);
  expect((await drawn(city, tileAt(13, startOf(graph, flowing)))).get(flowing)).toBe('green');
});

test('a forecast is drawn only for roads that probes have used', async () => {
  const city = await standIn.addTenant();
  await importNetwork(city, straightRoad(100, { oneway: 'yes', free_flow_kmh: 50 }));
  const forecast = async () => [...(await drawn(city, tileAt(10), { horizonMin: 30 })).values()];
  expect(await forecast()).toEqual(['grey', 'grey']);
  await feedReadings(city, [
    { segment: 0, speedKmh: 48, minutesAgo: 2 },
    { segment: 0, speedKmh: null, coverage: 0 },
    { segment: 1, speedKmh: 48, coverage: 0 },
  ]);
  await expect.poll(forecast).toEqual(['green', 'grey']);
});

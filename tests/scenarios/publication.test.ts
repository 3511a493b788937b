import { urlOf } from '@traffic/contract/client';
import { auditEndpoints } from '@traffic/contract/identity';
import { publicationEndpoints } from '@traffic/contract/publication';
import { sampleNetwork, sampleRoad } from '@traffic/core/sample-networks';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { scratchFolder } from '../support/command';
import { importNetwork } from '../support/network';
import { feedReadings, feedSpeeds } from '../support/readings';
import { startStandIn } from '../support/stand-in';

const { review, decide, list, publicJson, publicGeoJson, publicPage } = publicationEndpoints;
const AWKWARD_NAME = '<b>Bağdat</b> & Co';

const folder = scratchFolder();
let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ startMs: Date.parse('2027-01-06T05:14:00Z'), dataDir: folder.path });
});
afterAll(async () => {
  await standIn.close();
  folder.remove();
});

const road = (northM, name) =>
  sampleRoad(
    [
      [0, northM],
      [1000, northM],
    ],
    { name, free_flow_kmh: 50 },
  );

/** A jammed road, a flowing one and one that no probe has used. */
async function nextForecast(city) {
  await feedReadings(city, [{ segment: 45, speedKmh: 50, coverage: 0, minutesAgo: 5 }]);
  await feedSpeeds(city, (segment) => [6, 50][Math.floor(segment / 20)], 10);
  await (await city.inside()).city.analysis.settled();
  return (await city.supervisor(review)).summary;
}

async function cityWithForecast() {
  const city = await standIn.addTenant();
  await importNetwork(
    city,
    sampleNetwork([road(0, AWKWARD_NAME), road(500, 'Sahil Yolu'), road(1000, 'Sessiz Sokak')]),
  );
  const open = (declared, query = {}) =>
    fetch(urlOf(city.url, declared, { params: { tenantId: city.tenant.id }, query }));
  return { city, open, summary: await nextForecast(city) };
}

test('the media get the summary that was reviewed, in three forms, and nothing internal', async () => {
  const { city, open, summary } = await cityWithForecast();
  expect(summary).toMatchObject({
    measuredShare: 0.667,
    estimates: [{ horizonMin: 0, flowingKm: 1, jammedKm: 1 }, { horizonMin: 60 }],
  });
  expect((await open(publicJson)).status).toBe(404);

  await city.clock.advance(60_000);
  await nextForecast(city);
  const record = await city.supervisor(decide, { body: { issuedAt: summary.issuedAt } });
  await standIn.restart();

  expect(await (await open(publicJson)).json()).toEqual({
    ...summary,
    city: 'Test City',
    publishedAt: record.decidedAt,
    outOfDate: false,
  });
  const [stretch] = (await (await open(publicGeoJson)).json()).features;
  expect(stretch.properties).toEqual({
    horizonMin: 0,
    road: AWKWARD_NAME,
    state: 'jammed',
    lengthM: 1000,
    speedKmh: expect.any(Number),
  });
  expect(stretch.geometry.coordinates).toHaveLength(21);
  const page = await (await open(publicPage, { language: 'tr' })).text();
  expect(page).toContain('&lt;b&gt;Bağdat&lt;/b&gt; &amp; Co');
  expect(page).toContain('Saat 09:14 için tahmin');
  expect(page).not.toContain('benzetim');
  expect(page).not.toContain(city.supervisor.user.displayName);
  const audit = await city.supervisor(auditEndpoints.list, { query: { refId: record.id } });
  expect(audit.items).toMatchObject([{ action: 'publication.published' }]);
});

test('a forecast over 10 minutes old cannot be published, but can be withheld, which takes the last one down', async () => {
  const { city, open, summary } = await cityWithForecast();
  const publish = (body = {}) => city.supervisor(decide, { body });
  await city.clock.advance(10 * 60_000);
  await publish();
  await city.clock.advance(1000);
  expect((await city.supervisor(review)).stale).toBe(true);
  await expect(publish()).rejects.toMatchObject({ status: 409, message: 'Forecast stale' });

  await city.supervisor(decide, { body: { status: 'withheld' } });
  expect([(await open(publicJson)).status, (await open(publicGeoJson)).status]).toEqual([404, 404]);
  expect(await (await open(publicPage)).text()).toContain('No traffic estimate is published');
  expect((await city.supervisor(list)).items.map(({ status }) => status)).toEqual(['withheld', 'published']);

  await city.clock.advance(59_000);
  await nextForecast(city);
  await expect(publish({ issuedAt: summary.issuedAt })).rejects.toThrow('Forecast stale');
});

test('with no forecast there is nothing to publish', async () => {
  expect(await standIn.supervisor(review)).toEqual({ summary: null, stale: false, latest: null });
  await expect(standIn.supervisor(decide, { body: {} })).rejects.toThrow('no forecast to publish');
});

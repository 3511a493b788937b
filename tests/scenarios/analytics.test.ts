import { analyticsEndpoints } from '@traffic/contract/analytics';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { straightRoad } from '@traffic/core/sample-networks';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { feedReadings, feedSpeeds } from '../support/readings';
import { startStandIn } from '../support/stand-in';

// A Wednesday, at 23:40 in İstanbul.
const START_MS = Date.parse('2027-01-06T20:40:00Z');
const DAY_MIN = 1440;

let standIn;
beforeAll(async () => void (standIn = await startStandIn({ startMs: START_MS })));
afterEach(stopDevices);
afterAll(() => standIn.close());

async function oneSegment(timezone, properties = {}) {
  const city = await standIn.addTenant('Test City', timezone);
  const params = { kind: 'segment', id: (await importNetwork(city, straightRoad(50, properties))).segments[0].id };
  const feed = (speeds) =>
    feedReadings(
      city,
      Object.entries(speeds).map(([at, speedKmh]) => ({
        segment: 0,
        speedKmh,
        minutesAgo: (city.clock.now() - Date.parse(at)) / 60_000,
      })),
    );
  return { feed, ask: (declared, query) => city.planner(declared, { params, query }) };
}

test("days follow the tenant's clocks, also when they change, and a day with no readings is a gap", async () => {
  const { feed, ask } = await oneSegment('Europe/Berlin');
  await feed({ '2026-10-24T21:59Z': 10, '2026-10-24T22:00Z': 30, '2026-10-25T22:59Z': 60, '2026-10-26T23:00Z': 90 });
  const report = await ask(analyticsEndpoints.report, { from: '2026-10-24', to: '2026-10-26' });
  expect(report.days).toEqual([
    { date: '2026-10-24', incidentCount: 0, travel: { speedKmh: 10, travelSec: 18, measuredShare: 1 } },
    { date: '2026-10-25', incidentCount: 0, travel: { speedKmh: 40, travelSec: 4.5, measuredShare: 1 } },
    { date: '2026-10-26', incidentCount: 0, travel: null },
  ]);
  expect([report.hoursOfDay[0].speedKmh, report.hoursOfDay[1], report.overall.travelSec]).toEqual([30, null, 9]);
});

test('90 days are allowed, and 91 or a reversed range refused', async () => {
  const { ask } = await oneSegment('Asia/Kolkata');
  const upTo = (to) => ask(analyticsEndpoints.report, { from: '2026-10-09', to });
  expect((await upTo('2027-01-06')).days).toHaveLength(90);
  await expect(upTo('2027-01-07')).rejects.toMatchObject({
    status: 400,
    message: 'Choose a range of at most 90 days.',
  });
  await expect(upTo('2026-10-08')).rejects.toThrow('before the first');
});

test('the CSV suits each Excel, and a road named =1+1 stays text', async () => {
  const { feed, ask } = await oneSegment('Europe/Istanbul', { name: '=1+1' });
  await feed({ '2027-01-05T10:00Z': 22.5 });
  const linesIn = async (language) =>
    Buffer.from(await ask(analyticsEndpoints.exportCsv, { from: '2027-01-05', to: '2027-01-06', language }))
      .toString()
      .split('\r\n');
  const [english, turkish] = [await linesIn('en'), await linesIn('tr')];
  expect(english[0]).toMatch(/^\uFEFFRoad or corridor,Date,/);
  expect(english[1]).toBe(`"'=1+1, eastbound",2027-01-05,Whole day,22.5,8,100,0,,,,`);
  expect(turkish[0]).toMatch(/^\uFEFFYol veya koridor;Tarih;/);
  expect(turkish[1]).toMatch(/^'=1\+1, [^;]+;05\.01\.2027;Tüm gün;22,5;8;100;0;;;;$/);
  expect(turkish[2]).toMatch(/;06\.01\.2027;Tüm gün;;;;0;;;;$/);
});

test('an incident reported on the wrong road counts only where it was moved to', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  const { params, incident } = await town.raise({ eastM: 125 });
  const body = { version: incident.version, segmentId: town.eastboundAt(725) };
  await city.operator(incidentEndpoints.correct, { params, body });
  const query = { from: '2027-01-06', to: '2027-01-07' };
  const reportAt = (eastM) =>
    city.planner(analyticsEndpoints.report, { params: { kind: 'segment', id: town.eastboundAt(eastM) }, query });
  expect([(await reportAt(125)).incidentCount, (await reportAt(725)).incidentCount]).toEqual([0, 1]);
});

test('a corridor counts incidents from before the range, and compares a strategy with the usual', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  const body = { name: 'Sahil', junctionIds: [0, 400, 800].map((eastM) => town.junctionAt(eastM).id) };
  const params = { kind: 'corridor', id: (await city.supervisor(corridorEndpoints.create, { body })).id };
  const report = (from, direction = 'outbound') =>
    city.planner(analyticsEndpoints.report, { params, query: { from, to: '2027-01-07', direction } });

  // The same hour on three weekdays, one of them jammed, and on a Sunday.
  const earlier = Object.entries({ 1: 40, 2: 8, 3: 70, 5: 44 });
  await feedReadings(
    city,
    earlier.map(([days, speedKmh]) => ({ segment: town.numberAt(725), speedKmh, minutesAgo: days * DAY_MIN })),
  );
  await feedSpeeds(city, 45);
  const mistaken = await town.raise({ eastM: 125 });
  await city.operator(incidentEndpoints.markFalseAlarm, {
    params: mistaken.params,
    body: { version: await mistaken.version() },
  });
  const desk = await town.raise();
  await desk.apply();
  await expect.poll(async () => (await desk.latest()).state).toBe('active');
  await stopDevices();
  await city.clock.advance(21 * 60_000);
  await feedSpeeds(city, (_, minutesAgo) => (minutesAgo > 21 ? 12 : 36), 36);

  expect(await report('2027-01-06')).toMatchObject({
    lengthM: 800,
    incidentCount: 1,
    days: [{ incidentCount: 1 }, { incidentCount: 1 }],
    strategies: [
      {
        type: 'alt_route',
        incidentId: desk.incident.id,
        before: { measured: { speedKmh: 12, travelSec: 240 }, usual: { speedKmh: 40 } },
        after: { measured: { speedKmh: 36, travelSec: 80 }, usual: { speedKmh: 40 } },
      },
    ],
  });
  expect(await report('2027-01-07')).toMatchObject({ incidentCount: 1, strategies: [] });
  expect(await report('2027-01-06', 'inbound')).toMatchObject({ name: { en: 'Sahil, inbound' }, incidentCount: 0 });

  const input = { params, query: { from: '2027-01-06', to: '2027-01-06' } };
  const csv = async () => Buffer.from(await city.planner(analyticsEndpoints.exportCsv, input)).toString();
  expect(await csv()).toContain('"After, so far",36,');

  await city.clock.advance(15 * 60_000);
  expect(await csv()).toContain(',30 min after,36,');
  const speedBefore = async () => (await report('2027-01-06')).strategies[0].before.measured.speedKmh;
  expect(await speedBefore()).toBe(12);
  await feedSpeeds(city, (_, minutesAgo) => (minutesAgo > 36 ? 18 : undefined), 51);
  expect(await speedBefore()).toBe(18);
});

// Detection and forecasts in the running server, from the feed to the incident list.
import { writeFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { analysisEndpoints } from '@traffic/contract/analysis';
import { feedEndpoints } from '@traffic/contract/feed';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { minuteAt, MINUTE_MS } from '@traffic/core/time';
import { readingsCsv } from '@traffic/simulator/traffic';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { runCommand, scratchFolder } from '../support/command';
import { importNetwork } from '../support/network';
import { probeGraph, probeRoads, probeTraffic, type Conditions } from '../support/probe-road';
import { startStandIn, type StandIn } from '../support/stand-in';

vi.setConfig({ testTimeout: 240_000 });

const accident = { blockedAt: 14 };
const folder = scratchFolder();
let standIn: StandIn;

beforeAll(async () => {
  standIn = await startStandIn({ dataDir: join(folder.path, 'data'), startMs: Date.parse('2026-10-05T05:00:05Z') });
});
afterAll(async () => {
  await standIn.close();
  folder.remove();
});

/** A city that has been sent its last `historyMin` minutes, the newest of which are fresh. */
async function cityWithHistory(historyMin: number, script: (minutesAgo: number) => Conditions = () => ({})) {
  const city = await standIn.addTenant();
  const { segments } = await importNetwork(city, probeRoads);
  const drive = probeTraffic(1);
  const sent = [];
  const analysis = async () => (await city.inside()).city.analysis;
  async function deliver(minutes) {
    sent.push(...minutes);
    await city.feed(feedEndpoints.deliver, { file: readingsCsv((await city.inside()).city.network.graph, minutes) });
    await (await analysis()).settled();
  }
  async function live(minutes: number, conditions: Conditions = {}) {
    for (let count = 0; count < minutes; count++) {
      await city.clock.advance(MINUTE_MS);
      await deliver([drive(minuteAt(city.clock.now()) - 1, conditions)]);
    }
  }
  const now = minuteAt(city.clock.now());
  await deliver(
    Array.from({ length: historyMin }, (_, index) => drive(now - historyMin + index, script(historyMin - index))),
  );
  const incidents = () => city.operator(incidentEndpoints.list, {});
  return { ...city, segments, sent, analysis, live, incidents };
}

test('an accident in the readings becomes an incident with evidence, and replay raises the same', async () => {
  const city = await cityWithHistory(90);
  await city.live(10, accident);
  await expect
    .poll(city.incidents)
    .toMatchObject([{ type: 'accident', source: 'detection', road: { en: '1. Cadde' } }]);
  const [incident] = await city.incidents();

  const evidence = await city.planner(analysisEndpoints.evidence, { params: { id: incident.detectionId } });
  const speeds = evidence.minutes.flatMap(({ speedKmh }) => speedKmh ?? []);
  expect(speeds[0]).toBeGreaterThan(30);
  expect(speeds.at(-1)).toBeLessThan(5);
  expect(evidence.minutes.at(-1).cellSpeedsKmh.at(-1)).toBeNull();
  expect(evidence.reason.tr).toMatch(/olağan 4\d km\/sa/);
  const stranger = await standIn.addTenant();
  await expect(
    stranger.operator(analysisEndpoints.evidence, { params: { id: incident.detectionId } }),
  ).rejects.toMatchObject({ status: 404 });

  const [network, readings, out] = ['roads.geojson', 'readings.csv', 'out'].map((name) => join(folder.path, name));
  writeFileSync(network, JSON.stringify(probeRoads));
  writeFileSync(readings, readingsCsv(probeGraph, city.sent));
  const forecastsFrom = ['--forecasts-from', '2026-10-05 07:50'];
  const { code, stderr } = await runCommand([
    'replay',
    '--network',
    network,
    '--readings',
    readings,
    '--out',
    out,
    ...forecastsFrom,
  ]);
  expect([code, stderr]).toEqual([0, expect.stringContaining('100 % replayed')]);
  const rowsOf = (name: string) => parse(readFileSync(join(out, name)), { columns: true });
  expect(
    rowsOf('incidents.csv').map((row) => [row.id, Date.parse(row.detected_at), Date.parse(row.onset_estimate_at)]),
  ).toEqual([[incident.detectionId, Date.parse(evidence.detectedAt), Date.parse(incident.onsetEstimateAt)]]);
  const forecasts = rowsOf('forecasts.csv');
  expect(forecasts).toHaveLength(4 * probeGraph.segmentCount);
  expect(new Set(forecasts.map((row) => row.issued_at))).toEqual(new Set(['2026-10-05T05:00:00Z']));
});

test('a backfill raises nothing and teaches the usual', async () => {
  const city = await cityWithHistory(180, (minutesAgo) =>
    minutesAgo > 60 && minutesAgo < 75 ? accident : { pace: 0.6 },
  );
  const analysis = await city.analysis();
  expect(analysis.queues()).toEqual([]);
  expect((await analysis.usualSpeedsKmh([40], city.clock.now()))[0]).toSatisfy((kmh) => kmh > 24 && kmh < 32);
});

test('a restart in mid-incident raises nothing new, and keeps the usual, the forecast and the verdicts', async () => {
  const city = await cityWithHistory(120, () => ({ pace: 0.8 }));
  await city.live(10, { ...accident, pace: 0.8 });
  await expect.poll(city.incidents).toHaveLength(1);
  const [{ id, detectionId }] = await city.incidents();
  const usualKmh = async () =>
    (await (await city.analysis()).usualSpeedsKmh([40], city.clock.now() - 60 * MINUTE_MS))[0];
  const before = await usualKmh();

  await standIn.restart();
  expect(Math.abs((await usualKmh()) - before)).toBeLessThan(0.5);
  expect((await city.analysis()).forecast()).toBeDefined();
  await city.live(3, { ...accident, pace: 0.8 });
  expect((await city.analysis()).queues()).toMatchObject([{ id: detectionId, looksCleared: false }]);
  expect(await city.incidents()).toMatchObject([{ id }]);

  const { version } = await city.operator(incidentEndpoints.get, { params: { id } });
  await city.operator(incidentEndpoints.resolve, { params: { id }, body: { version } });
  await expect.poll(async () => (await city.analysis()).queues()).toEqual([]);
  await standIn.restart();
  await city.live(5, { pace: 0.8 });
  expect((await city.analysis()).queues()).toEqual([]);
  expect(await city.incidents()).toEqual([]);
});

test('forecasts cover every segment, follow the present, and go stale when the feed stops', async () => {
  const city = await cityWithHistory(90);
  await city.live(8, accident);
  const forecastOf = (segment: number) =>
    city.planner(analysisEndpoints.segmentForecast, { params: { id: city.segments[segment].id } });
  const [blocked, open] = [await forecastOf(14), await forecastOf(44)];
  expect(blocked.points.map(({ horizonMin }) => horizonMin)).toEqual([0, 15, 30, 45, 60]);
  expect(blocked.points[0].speedKmh).toBeLessThan(20);
  expect(blocked.points[4].speedKmh).toBeGreaterThan(blocked.points[0].speedKmh);
  expect(open.points[4]).toMatchObject({ speedKmh: expect.closeTo(45, -1), confidence: expect.closeTo(0.9, 0) });

  const page = await city.planner(analysisEndpoints.forecasts, { query: { horizonMin: 60, from: 100 } });
  expect(page).toMatchObject({ stale: false, next: null, items: { length: probeGraph.segmentCount - 100 } });

  await city.clock.advance(12 * MINUTE_MS);
  await city.feed(feedEndpoints.deliver, {
    file: readingsCsv((await city.inside()).city.network.graph, city.sent.slice(-2)),
  });
  await (await city.analysis()).settled();
  expect(await forecastOf(44)).toMatchObject({ stale: true, issuedAt: open.issuedAt });
});

test('replay refuses what it cannot use in one line', async () => {
  const [network, readings] = ['plain.geojson', 'wrong.csv'].map((name) => join(folder.path, name));
  writeFileSync(network, JSON.stringify(probeRoads));
  writeFileSync(readings, 'segment_id,minute,speed_kmh,coverage\nnowhere,2026-10-05T04:07:00Z,18,1\n');
  const { code, stderr } = await runCommand([
    'replay',
    '--network',
    network,
    '--readings',
    readings,
    '--out',
    folder.path,
  ]);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^(Building.*\n)?\S+wrong\.csv: .*nowhere.*\n$/);
});

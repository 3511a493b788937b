import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { analyticsEndpoints } from '@traffic/contract/analytics';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { backUp, restore } from '@traffic/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startClickHouse } from '../support/clickhouse';
import {
  cityWithRoad,
  HISTORY_START_MS,
  historyChecks,
  hourlySpeed,
  rollUp,
  storedSpeeds,
} from '../support/history-checks';
import { startPostgres } from '../support/postgres';
import { feedReadings } from '../support/readings';
import { startStandIn } from '../support/stand-in';

const OUTAGE_MS = 30_000;

let postgres, clickHouse, folder;
beforeAll(async () => {
  [postgres, clickHouse] = await Promise.all([startPostgres(), startClickHouse()]);
  folder = await mkdtemp(join(tmpdir(), 'traffic-history-'));
});
afterAll(() => Promise.all([postgres.stop(), clickHouse.stop(), rm(folder, { recursive: true })]));

const rowsOnShards = (table) =>
  Promise.all(clickHouse.shards.map(async (shard) => Number(await shard.query(`SELECT count() FROM ${table}`))));

describe.each([
  ['PostgreSQL', () => ({})],
  ['one ClickHouse server', () => ({ CLICKHOUSE_URL: clickHouse.shards[0].origin })],
  ['a ClickHouse cluster', () => ({ CLICKHOUSE_URL: clickHouse.urlOf('checks') })],
])('history in %s', (_, settings) => {
  let standIn;
  beforeAll(async () => {
    const environment = { DATABASE_URL: await postgres.newDatabase(), ...settings() };
    standIn = await startStandIn({ startMs: HISTORY_START_MS, environment });
  });
  afterAll(() => standIn.close());
  historyChecks(() => standIn);
});

test('history moves into ClickHouse when it is switched on, over both shards, and is then never read without it', async ({
  onTestFinished,
}) => {
  const environment = { DATABASE_URL: await postgres.newDatabase(), CLICKHOUSE_URL: '' };
  const standIn = await startStandIn({ startMs: HISTORY_START_MS, environment });
  onTestFinished(() => standIn.close());
  const city = await cityWithRoad(standIn, 6400);
  await feedReadings(
    city,
    [0, 64].map((segment) => ({ segment, speedKmh: 20, minutesAgo: 300 })),
  );
  await rollUp(city);

  await standIn.restart(() => (environment.CLICKHOUSE_URL = clickHouse.urlOf('moved')));
  expect(await storedSpeeds(city, 300)).toEqual(['300/0=20', '300/64=20']);
  expect(await rowsOnShards('moved.reading_tiles_shard')).toEqual([1, 1]);

  await standIn.restart(() => (environment.CLICKHOUSE_URL = ''));
  await expect(hourlySpeed(city, 0, 300)).rejects.toThrow('Set CLICKHOUSE_URL');
});

test('while ClickHouse is away for 30 s the feed carries on, history says why not, and nothing is lost', async ({
  onTestFinished,
}) => {
  const environment = {
    DATABASE_URL: await postgres.newDatabase(),
    CLICKHOUSE_URL: clickHouse.urlOf('outage'),
    TRAFFIC_LOG_LEVEL: 'silent',
  };
  const standIn = await startStandIn({ startMs: HISTORY_START_MS, environment });
  onTestFinished(() => standIn.close());
  const city = await cityWithRoad(standIn);
  const params = { kind: 'segment', id: (await city.inside()).city.network.segmentId(0) };
  const report = () =>
    city.planner(analyticsEndpoints.report, { params, query: { from: '2027-01-06', to: '2027-01-06' } });
  await feedReadings(city, [{ segment: 0, speedKmh: 20, minutesAgo: 300 }]);
  await rollUp(city);

  const storedBytes = async () =>
    Number(await clickHouse.shards[0].query('SELECT max(length(data)) FROM outage.reading_frames'));
  const bytesBefore = await storedBytes();

  await Promise.all(clickHouse.shards.map((shard) => shard.kill()));
  const outage = sleep(OUTAGE_MS);
  await feedReadings(city, [
    { segment: 0, speedKmh: 40, minutesAgo: 299 },
    { segment: 0, speedKmh: 30 },
  ]);
  await city.clock.advance(60_000);
  expect(await city.operator(trafficEndpoints.feedHealth)).toMatchObject({ state: 'live' });
  await expect(report()).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('ClickHouse is not answering'),
  });
  await outage;

  await Promise.all(clickHouse.shards.map((shard) => shard.start()));
  await city.clock.advance(60_000);
  expect(await storedSpeeds(city, 302)).toEqual(['302/0=20', '301/0=40', '3/0=30']);
  expect((await report()).overall.speedKmh).toBe(30);
  expect(await storedBytes()).toBeGreaterThan(bytesBefore);
});

test('a backup holds the history in ClickHouse, and is refused without it', async ({ onTestFinished }) => {
  const [dataDir, restoredDir, file] = ['source', 'restored', 'city.backup'].map((name) => join(folder, name));
  const environment = { CLICKHOUSE_URL: clickHouse.urlOf('backup'), DATABASE_URL: '' };
  const standIn = await startStandIn({ startMs: HISTORY_START_MS, dataDir, environment });
  onTestFinished(() => standIn.close());
  const city = await cityWithRoad(standIn);
  await feedReadings(
    city,
    [300, 1].map((minutesAgo) => ({ segment: 2, speedKmh: 20, minutesAgo })),
  );
  await rollUp(city);

  await standIn.restart(async () => {
    await expect(backUp({ dataDir, environment: {} }, file)).rejects.toThrow('Set CLICKHOUSE_URL');
    await backUp({ dataDir, environment }, file);
    Object.assign(environment, { CLICKHOUSE_URL: '', DATABASE_URL: await postgres.newDatabase() });
    await restore({ dataDir: restoredDir, environment }, file);
  });
  expect(await storedSpeeds(city, 300)).toEqual(['300/2=20', '1/2=20']);
  expect(await hourlySpeed(city, 2, 300)).toBe(20);
});

import { providerIdOf } from '@traffic/core/graph';
import { speedKmhOf } from '@traffic/core/readings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { feedEndpoints, MAX_FEED_BYTES } from '@traffic/contract/feed';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { straightRoad } from '@traffic/core/sample-networks';
import { minuteAt, minuteToIso } from '@traffic/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cityWithRoad, HISTORY_START_MS, historyChecks, storedSpeeds } from '../support/history-checks';
import { importNetwork } from '../support/network';
import { feedReadings, feedSpeeds } from '../support/readings';
import { startStandIn } from '../support/stand-in';
import { openStream } from '../support/stream';

let standIn;
let dataDir;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'traffic-feed-'));
  standIn = await startStandIn({ startMs: HISTORY_START_MS, dataDir });
});
afterAll(async () => {
  await standIn.close();
  await rm(dataDir, { recursive: true });
});

const modulesOf = async (city) => (await city.inside()).city;

describe('history on the embedded database', () => historyChecks(() => standIn));

test('a gzipped CSV keeps its good rows and reports the others by line', async () => {
  const city = await cityWithRoad(standIn);
  const { network } = await modulesOf(city);
  const [id, now] = [providerIdOf(network.graph, 0), minuteAt(city.clock.now())];
  const rows = [
    'segment_id,minute,speed_kmh,coverage,sample_count',
    `${id},${minuteToIso(now - 1)},22.4,0.6,3`,
    `${network.segmentId(0)},${minuteToIso(now - 10)},,0,`,
    `${id},${minuteToIso(now + 1)},50,1,5`,
    `${network.segmentId(99)},${minuteToIso(now - 1)},50,1,5`,
  ];
  expect(await city.feed(feedEndpoints.deliver, { file: gzipSync(rows.join('\n')) })).toMatchObject({
    accepted: 2,
    late: 1,
    rejected: 2,
    problems: [
      { line: 4, fault: 'future_minute' },
      { line: 5, fault: 'unknown_segment' },
    ],
  });
  const { readings } = await city.planner(trafficEndpoints.segmentReadings, { params: { id: network.segmentId(0) } });
  expect(readings).toEqual([
    { minute: minuteToIso(now - 10), speedKmh: null, coverage: 0, sampleCount: 0 },
    { minute: minuteToIso(now - 1), speedKmh: 22.4, coverage: 0.6, sampleCount: 3 },
  ]);
});

test('an unusable or over-expanding body is refused, and the feed carries on', async () => {
  const city = await cityWithRoad(standIn);
  const deliver = (file) => city.feed(feedEndpoints.deliver, { file });
  const megabyte = gzipSync(Buffer.alloc(1 << 20));
  const { socket, messages } = await openStream(city.url, city.supervisor.token);
  await expect(deliver('')).rejects.toMatchObject({ status: 400, message: 'The readings file is empty.' });
  await expect.poll(() => messages.flatMap(({ topics }) => topics)).toContain('traffic');
  socket.close();
  const lastRefusal = async () => (await city.supervisor(trafficEndpoints.feedHealth)).lastRefusal;
  expect((await lastRefusal()).message.en).toBe('The readings file is empty.');
  await expect(deliver(Buffer.concat(Array(8 * (MAX_FEED_BYTES >> 20)).fill(megabyte)))).rejects.toMatchObject({
    status: 413,
  });
  expect((await feedSpeeds(city, 30)).accepted).toBe(10);
  expect(await lastRefusal()).toBeNull();
});

test('each stored minute is announced whole, and only a recent one is fresh or latest', async () => {
  const city = await cityWithRoad(standIn);
  const { traffic } = await modulesOf(city);
  const heard = [];
  traffic.events.on('stored', ({ readings, fresh }) => heard.push([Array.from(readings.values, speedKmhOf), fresh]));
  await feedReadings(city, [{ segment: 1, speedKmh: 20 }]);
  await feedReadings(city, [
    { segment: 0, speedKmh: 10 },
    { segment: 1, speedKmh: 50, minutesAgo: 3 },
  ]);
  expect(heard).toEqual([
    [[20], true],
    [[50], false],
    [[10, 20], true],
  ]);
  expect([...traffic.latest().speedKmh.slice(0, 3)]).toEqual([10, 20, NaN]);
});

test('travel time pools recent minutes by probes, floors a standstill and says what it rests on', async () => {
  const city = await cityWithRoad(standIn);
  const { traffic } = await modulesOf(city);
  await feedReadings(city, [
    { segment: 0, speedKmh: 30, sampleCount: 3 },
    { segment: 0, speedKmh: 54, sampleCount: 1, minutesAgo: 5 },
    { segment: 0, speedKmh: 90, minutesAgo: 6 },
    { segment: 1, speedKmh: 0 },
  ]);
  expect(traffic.recentSpeedKmh(0)).toBe(36);
  expect(traffic.travelTime([0, 1])).toMatchObject({ travelSec: expect.closeTo(5 + 36), measuredShare: 1 });
  expect(traffic.travelTime([0, 2])).toMatchObject({ travelSec: expect.closeTo(10), measuredShare: 0.5 });
});

test('segments added later are fed at once', async () => {
  const city = await cityWithRoad(standIn);
  await feedSpeeds(city, 30);
  const longer = straightRoad(100, { name: 'Yeni Yol' });
  for (const point of longer.features[0].geometry.coordinates) point[1] += 0.01;
  await importNetwork(city, longer);
  expect(await feedSpeeds(city, 40)).toMatchObject({ accepted: 12, rejected: 0 });
});

test('the feed is waiting, live, then silent, and a restart loses nothing', async () => {
  const city = await cityWithRoad(standIn);
  const health = () => city.operator(trafficEndpoints.feedHealth);
  expect(await health()).toMatchObject({ state: 'waiting', latestMinute: null });
  const { lastMinute } = await feedSpeeds(city, (_, minutesAgo) => minutesAgo, 90);

  await standIn.restart();
  const { traffic } = await modulesOf(city);
  expect(await health()).toMatchObject({ state: 'live', latestMinute: lastMinute, reportingSegments: 10 });
  expect(traffic.latest().speedKmh[9]).toBe(1);
  expect(traffic.lastHourOf(9)).toHaveLength(60);
  expect(await storedSpeeds(city, 90)).toHaveLength(900);
  expect(await (await fetch(`${city.url}/metrics`)).text()).toContain(
    `traffic_feed_age_seconds{tenant="${city.tenant.id}"} 90`,
  );

  await city.clock.advance(2 * 60_000);
  expect(await health()).toMatchObject({ state: 'silent', latestMinute: lastMinute });
  expect(traffic.recentSpeedKmh(0)).toBeUndefined();
});

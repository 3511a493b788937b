// Detection, an outside detector and an operator all speak of one incident, and none may undo what another knows.
import { alertEndpoints } from '@traffic/contract/alerts';
import { analysisEndpoints } from '@traffic/contract/analysis';
import { feedEndpoints } from '@traffic/contract/feed';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { minuteAt, MINUTE_MS } from '@traffic/core/time';
import { isoOf } from '@traffic/server/platform';
import { readingsCsv } from '@traffic/simulator/traffic';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { scratchFolder } from '../support/command';
import { deskOf } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { probeRoads, probeTraffic, type Conditions } from '../support/probe-road';
import { startStandIn, type StandIn } from '../support/stand-in';

const HEAD = 14;
const blocked = { blockedAt: HEAD };
const folder = scratchFolder();
let standIn: StandIn;

beforeAll(async () => {
  standIn = await startStandIn({ dataDir: folder.path, startMs: Date.parse('2026-10-05T05:00:05Z') });
});
afterAll(async () => {
  await standIn.close();
  folder.remove();
});

async function watchedCity() {
  const city = await standIn.addTenant();
  const { segments } = await importNetwork(city, probeRoads);
  const drive = probeTraffic(1);

  async function deliver(minutes: number, conditions: Conditions = {}) {
    const { analysis, network } = (await city.inside()).city;
    const first = minuteAt(city.clock.now()) - minutes;
    const readings = Array.from({ length: minutes }, (_, index) => drive(first + index, conditions));
    await city.feed(feedEndpoints.deliver, { file: readingsCsv(network.graph, readings) });
    await analysis.settled();
  }
  async function pass(minutes: number, conditions: Conditions = {}) {
    for (let passed = 0; passed < minutes; passed += 2) {
      await city.clock.advance(2 * MINUTE_MS);
      await deliver(2, conditions);
    }
    // Changes take turns, so this one ends after those that detection has asked for.
    const { incidents } = (await city.inside()).city;
    for (const { id } of incidents.open()) await incidents.edit(id, { actor: null }, async () => {});
  }
  await deliver(90);

  const segmentIds = [segments[HEAD].id, segments[HEAD - 1].id];
  return {
    ...city,
    segments,
    pass,
    open: () => city.operator(incidentEndpoints.list),
    post: (more = {}) =>
      city.detector(incidentEndpoints.detect, { body: { type: 'accident', severity: 2, segmentIds, ...more } }),
  };
}

test('a reported or corrected queue keeps its length until detection sees as much of it, or sees it clear', async () => {
  const city = await watchedCity();
  const body = { segmentId: city.segments[HEAD].id, type: 'accident', severity: 2, queueM: 200 } as const;
  const { id, version } = await city.operator(incidentEndpoints.report, { body });
  await city.pass(2);
  expect(await city.open()).toMatchObject([{ queueM: 200 }]);

  await city.operator(incidentEndpoints.correct, { params: { id }, body: { version, queueM: 300 } });
  await city.pass(2);
  expect(await city.open()).toMatchObject([{ queueM: 300 }]);

  await city.pass(20, blocked);
  expect((await city.open())[0].queueM).toBeGreaterThan(300);
  await city.pass(20);
  expect(await city.open()).toMatchObject([{ id, looksCleared: true, queueM: 50 }]);
});

test('detection does not take back an outside detector’s “cleared” with no news of its own', async () => {
  const city = await watchedCity();
  await city.post();
  await city.post({ cleared: true });
  await city.pass(2);
  expect(await city.open()).toMatchObject([{ looksCleared: true }]);
});

test('a detector that disagrees with “looks cleared” does not set off that alert every minute', async () => {
  const city = await watchedCity();
  await city.post();
  await city.pass(10, blocked);
  await city.pass(20);
  for (let round = 0; round < 2; round++) {
    await city.post();
    await city.pass(2);
  }
  const { items } = await city.operator(alertEndpoints.list);
  expect(items.filter(({ kind }) => kind === 'incident_looks_cleared')).toHaveLength(1);
});

test('a detector with no ids does not raise a closed queue again, unless it is worse, new or long after', async () => {
  const city = await watchedCity();
  async function raisesAgain(more: object, afterMin = 1) {
    const { id } = await city.post({ externalId: `camera ${city.clock.now()}` });
    await deskOf(city.operator, id).resolve();
    await city.clock.advance(afterMin * MINUTE_MS);
    const again = await city.post(more);
    if (again.id !== id) await deskOf(city.operator, again.id).resolve();
    return again.id !== id;
  }
  expect(await raisesAgain({})).toBe(false);
  expect(await raisesAgain({ cleared: true })).toBe(false);
  expect(await raisesAgain({ onsetEstimateAt: isoOf(city.clock.now() + 1000) })).toBe(true);
  expect(await raisesAgain({}, 31)).toBe(true);
  expect(await raisesAgain({ severity: 3 })).toBe(true);
});

test('a restart leaves alone an open incident whose queue cleared long ago, and its evidence', async () => {
  const city = await watchedCity();
  await city.pass(10, blocked);
  await city.pass(50);
  const [incident] = await city.open();
  expect(incident).toMatchObject({ source: 'detection', looksCleared: true });
  expect((await city.inside()).city.analysis.queues()).toEqual([]);
  const evidence = () => city.operator(analysisEndpoints.evidence, { params: { id: incident.detectionId } });
  const evidenceBefore = await evidence();

  await standIn.restart();
  await city.pass(2);
  expect(await city.open()).toEqual([{ ...incident, typeConfidence: expect.closeTo(incident.typeConfidence) }]);
  expect(await evidence()).toEqual(evidenceBefore);
});

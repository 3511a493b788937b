// Incidents from first alert to closing.
import { alertEndpoints } from '@traffic/contract/alerts';
import { feedEndpoints } from '@traffic/contract/feed';
import { incidentEndpoints, worksEndpoints } from '@traffic/contract/incidents';
import { samplePoint } from '@traffic/core/sample-networks';
import { minuteAt } from '@traffic/core/time';
import { isoOf } from '@traffic/server/platform';
import { readingsCsv } from '@traffic/simulator/traffic';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildIncidentTown, deskOf } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { probeRoads, probeTraffic, type Conditions } from '../support/probe-road';
import { startStandIn, type StandIn, type TestCity } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

async function setUp() {
  const city = await standIn.addTenant();
  return { city, town: await buildIncidentTown(city) };
}
const alertKinds = async (city: TestCity) => (await city.operator(alertEndpoints.list)).items.map(({ kind }) => kind);

test('the list is worst first, then oldest first, and filters by type and status', async () => {
  const { city, town } = await setUp();
  const older = await town.raise({ eastM: 125 });
  await city.clock.advance(1000);
  const newer = await town.raise({ eastM: 525, type: 'roadworks' });
  const worst = await town.raise({ eastM: 925, severity: 3 });
  const ids = async (query = {}) => (await city.operator(incidentEndpoints.list, { query })).map(({ id }) => id);
  expect(await ids()).toEqual([worst, older, newer].map(({ incident }) => incident.id));
  expect(await ids({ type: 'roadworks' })).toEqual([newer.incident.id]);

  await expect(city.planner(incidentEndpoints.acknowledge, { params: older.params })).rejects.toMatchObject({
    status: 403,
  });
  await city.operator(incidentEndpoints.acknowledge, { params: older.params });
  await city.supervisor(incidentEndpoints.acknowledge, { params: older.params });
  expect(await ids({ status: 'acknowledged' })).toEqual([older.incident.id]);
  expect((await older.detail()).timeline.map(({ text }) => text.en)).toEqual([
    'Posted by an outside detector',
    'Acknowledged by Test Operator',
  ]);
});

test('one queue is one incident, and it alerts again only when it is worse than ever', async () => {
  const { city, town } = await setUp();
  for (const severity of [2, 2, 3, 2, 3]) await town.raise({ severity });
  expect(await city.operator(incidentEndpoints.list)).toMatchObject([{ severity: 3, suggestedStrategy: 'bottleneck' }]);
  expect(await alertKinds(city)).toEqual(['incident_worsened', 'incident_detected']);
});

test('each person marks their own alerts as read: one, those of a record, or all that they have seen', async () => {
  const { city, town } = await setUp();
  for (const eastM of [125, 525, 725, 925]) await town.raise({ eastM });
  const [newest, third, second, first] = (await city.operator(alertEndpoints.list)).items;
  const unreadAfter = async (body) => {
    await city.operator(alertEndpoints.markRead, { body });
    return (await city.operator(alertEndpoints.list)).items.filter(({ read }) => !read);
  };
  expect(await unreadAfter({ id: second.id })).toEqual([newest, third, first]);
  expect(await unreadAfter({ refId: first.refId })).toEqual([newest, third]);
  expect(await unreadAfter({ upTo: third.sequence })).toEqual([newest]);
  expect((await city.supervisor(alertEndpoints.list)).unread).toBe(4);
});

test('an operator reports by a point on the map, corrects it, and a detector does not undo that', async () => {
  const { city, town } = await setUp();
  const [lon, lat] = samplePoint(725, 10);
  const places = await city.operator(incidentEndpoints.placesNear, { query: { lon, lat } });
  expect(places.map(({ direction }) => direction.en).sort()).toEqual(['eastbound', 'westbound']);
  const body = {
    segmentId: town.eastboundAt(725),
    type: 'other',
    severity: 3,
    queueM: 200,
    note: 'Police called',
  } as const;
  const reported = await city.operator(incidentEndpoints.report, { body });
  expect(reported).toMatchObject({ status: 'acknowledged', queueM: 200, timeline: [{ quote: 'Police called' }] });
  await expect(city.supervisor(incidentEndpoints.report, { body })).rejects.toMatchObject({ status: 409 });

  const params = { id: reported.id };
  await city.supervisor(incidentEndpoints.addNote, { params, body: { text: 'Tow truck on its way' } });
  const correction = { version: reported.version, type: 'accident', severity: 2, queueM: 400 } as const;
  const corrected = await city.operator(incidentEndpoints.correct, { params, body: correction });
  expect(corrected.timeline.at(-1)!.text.en).toBe(
    'Corrected by Test Operator: queue 400 m, type accident, severity 3 to 2',
  );
  expect((await town.raise({ severity: 3 })).incident).toMatchObject({ id: reported.id, severity: 2 });
  expect((await town.raise({ severity: 4 })).incident.severity).toBe(4);
});

test('a lowered severity rises again, with an alert, once the detector has agreed and then finds it worse', async () => {
  const { city, town } = await setUp();
  const { params, incident } = await town.raise({ severity: 4 });
  await city.operator(incidentEndpoints.correct, { params, body: { version: incident.version, severity: 2 } });
  const severities = [];
  for (const severity of [4, 3, 4, 2, 4]) severities.push((await town.raise({ severity })).incident.severity);
  expect(severities).toEqual([2, 2, 2, 2, 4]);
  expect(await alertKinds(city)).toEqual(['incident_worsened', 'incident_detected']);
});

test('closing is final, names who did it, and moves the incident to the closed list', async () => {
  const { city, town } = await setUp();
  const { params, incident, resolve } = await town.raise();
  const body = { version: incident.version, reason: 'Roadside market' };
  await city.supervisor(incidentEndpoints.markFalseAlarm, { params, body });
  await expect(resolve()).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('false alarm by Test Supervisor'),
  });
  expect(await city.operator(incidentEndpoints.list)).toEqual([]);
  const closed = (status: 'resolved' | 'false_alarm') =>
    city.operator(incidentEndpoints.listClosed, { query: { status } });
  expect([(await closed('false_alarm')).items.length, (await closed('resolved')).items.length]).toEqual([1, 0]);
});

test("a detector's own id never reopens an incident, and another tenant's segment is refused", async () => {
  const { city, town } = await setUp();
  const body = { externalId: 'cam-7', type: 'accident' as const, severity: 1, segmentIds: [town.eastboundAt(725)] };
  const { id } = await city.detector(incidentEndpoints.detect, { body });
  expect(await city.detector(incidentEndpoints.detect, { body: { ...body, cleared: true } })).toMatchObject({
    id,
    looksCleared: true,
    status: 'detected',
  });
  await deskOf(city.operator, id).resolve();
  expect(await city.detector(incidentEndpoints.detect, { body })).toMatchObject({ id, status: 'resolved' });
  await expect(standIn.detector(incidentEndpoints.detect, { body })).rejects.toMatchObject({ status: 404 });
  const fromUnsetClock = { ...body, externalId: 'cam-8', onsetEstimateAt: isoOf(0) };
  await expect(city.detector(incidentEndpoints.detect, { body: fromUnsetClock })).rejects.toMatchObject({
    status: 400,
  });
});

test('planned works need an end after their start, and leave the list when they are over', async () => {
  const { city, town } = await setUp();
  const at = (minutes: number) => isoOf(city.clock.now() + minutes * 60_000);
  const works = { title: 'Resurfacing', segmentId: town.eastboundAt(25), lengthM: 200, startsAt: at(1) };
  await expect(city.operator(worksEndpoints.create, { body: { ...works, endsAt: at(0.5) } })).rejects.toMatchObject({
    problem: { field: 'endsAt' },
  });
  await city.operator(worksEndpoints.create, { body: { ...works, endsAt: at(2) } });
  expect((await city.planner(worksEndpoints.list))[0]!.segmentIds).toHaveLength(4);
  await city.clock.advance(121_000);
  expect(await city.planner(worksEndpoints.list)).toEqual([]);
});

test('of two edits of the same planned works, the second is told who was first', async () => {
  const { city, town } = await setUp();
  const [startsAt, endsAt] = [1, 2].map((hours) => isoOf(city.clock.now() + hours * 3_600_000));
  const draft = { title: 'Resurfacing', segmentId: town.eastboundAt(25), lengthM: 200, startsAt, endsAt };
  const { id, version } = await city.operator(worksEndpoints.create, { body: draft });
  const edit = (call, body) => call(worksEndpoints.update, { params: { id }, body: { ...draft, ...body } });

  const outcomes = await Promise.allSettled([
    edit(city.supervisor, { lengthM: 300, version }),
    edit(city.operator, { title: 'Gas main', version }),
  ]);
  const [stored] = await city.planner(worksEndpoints.list);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, message: expect.stringContaining(`${stored.enteredBy} has changed these works`) } },
  ]);
  expect(await edit(city.operator, { lengthM: 50, version: stored.version })).toMatchObject({ lengthM: 50 });
  expect(await edit(city.operator, { lengthM: 150 })).toMatchObject({ lengthM: 150 });
});

test('a blockage of 100 minutes stays one incident, is never resolved by itself, and is not raised again', async () => {
  const own = await startStandIn({ startMs: Date.parse('2026-10-05T05:00:05Z') });
  try {
    await importNetwork(own, probeRoads);
    const { analysis, network } = (await own.inside()).city;
    const drive = probeTraffic(1);
    async function pass(minutes: number, conditions: Conditions = {}, perDelivery = 1) {
      for (let passed = 0; passed < minutes; passed += perDelivery) {
        await own.clock.advance(perDelivery * 60_000);
        const first = minuteAt(own.clock.now()) - perDelivery;
        const readings = Array.from({ length: perDelivery }, (_, index) => drive(first + index, conditions));
        await own.feed(feedEndpoints.deliver, { file: readingsCsv(network.graph, readings) });
        await analysis.settled();
      }
    }
    const open = () => own.operator(incidentEndpoints.list);

    await pass(90, {}, 90);
    await pass(100, { blockedAt: 14 }, 2);
    await expect.poll(open).toMatchObject([{ source: 'detection', looksCleared: false }]);
    expect((await open())[0]!.queueM).toBeGreaterThan(500);

    await pass(30, {}, 2);
    await expect.poll(open).toMatchObject([{ status: 'detected', looksCleared: true }]);
    await deskOf(own.operator, (await open())[0]!.id).resolve();
    await pass(6, {}, 2);
    expect(await open()).toEqual([]);
    const kinds = await alertKinds(own);
    expect(kinds.filter((kind) => kind !== 'incident_worsened')).toEqual([
      'incident_looks_cleared',
      'incident_detected',
    ]);
  } finally {
    await own.close();
  }
}, 180_000);

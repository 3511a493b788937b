// A city with one of every kind of record, and a way to read them all back.
import { alertEndpoints } from '@traffic/contract/alerts';
import { analyticsEndpoints } from '@traffic/contract/analytics';
import { callerFor, type Caller } from '@traffic/contract/client';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { deviceEndpoints } from '@traffic/contract/devices';
import { auditEndpoints, keyEndpoints, userEndpoints } from '@traffic/contract/identity';
import { incidentEndpoints, worksEndpoints } from '@traffic/contract/incidents';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { importEndpoints, junctionSiteEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { priorityEndpoints, trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { publicationEndpoints } from '@traffic/contract/publication';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { samplePoint, straightRoad } from '@traffic/core/sample-networks';
import { isoOf } from '@traffic/server/platform';
import { makeJunctionWork } from './field';
import { buildIncidentTown } from './incident-town';
import { feedSpeeds } from './readings';
import type { TestCity } from './stand-in';
import { until } from './until';

/** Every name that a person types holds `mark`, so that a leak shows. */
export async function furnishCity(city: TestCity, mark: string) {
  const { supervisor, operator, clock } = city;
  const town = await buildIncidentTown(city);
  const [junction, neighbour] = [town.junctionAt(1200), town.junctionAt(800)];
  const segment = town.eastboundAt(725);
  await supervisor(segmentEndpoints.edit, { params: { id: segment }, body: { roadName: `${mark} Caddesi` } });
  const controller = await makeJunctionWork(city, junction.id);
  await town.addMessageSigns();
  const corridor = await supervisor(corridorEndpoints.create, {
    body: { name: `${mark} corridor`, junctionIds: [neighbour.id, junction.id] },
  });
  await feedSpeeds(city, (number) => 40 + (number % 7), 130);
  await (await city.inside()).city.analysis.settled();
  await supervisor(publicationEndpoints.decide, { body: { status: 'published' } });

  const desk = await town.raise();
  await operator(incidentEndpoints.addNote, { params: desk.params, body: { text: `${mark} note` } });
  await desk.apply();
  await until('the strategy', async () => (await desk.latest()).state === 'active');
  const period = { startsAt: isoOf(clock.now() + 3_600_000), endsAt: isoOf(clock.now() + 7_200_000) };
  const works = await operator(worksEndpoints.create, {
    body: { title: `${mark} works`, segmentId: town.eastboundAt(125), lengthM: 100, ...period },
  });

  const { vehicle, secret } = await supervisor(vehicleEndpoints.create, {
    body: { callSign: `${mark} 1`, kind: 'ambulance', trackerId: mark, active: true },
  });
  const tracker = callerFor({ serverUrl: city.url, token: secret });
  const drive = (eastM: number) => {
    const [lon, lat] = samplePoint(eastM, 0);
    return tracker(trackerEndpoints.sendFix, { body: { lon, lat, speedKmh: 50, headingDeg: 90 } });
  };
  await drive(1120);
  await until('priority', async () => (await operator(priorityEndpoints.events)).items[0]?.outcome === 'granted');
  await clock.advance(10_000);
  await drive(1260);
  const { planId } = await operator(junctionEndpoints.setMode, {
    params: { id: junction.id },
    body: { mode: 'manual', phase: 0, minutes: 30, reason: `${mark} parade` },
  });

  return {
    trackerSecret: secret,
    ids: {
      segment,
      junction: junction.id,
      neighbour: neighbour.id,
      plan: planId,
      device: controller.id,
      corridor: corridor.id,
      incident: desk.incident.id,
      works: works.id,
      vehicle: vehicle.id,
      user: city.operator.user.id,
      key: (await supervisor(keyEndpoints.list))[0]!.id,
      import: (await supervisor(importEndpoints.start, { file: JSON.stringify(straightRoad(100)) })).id,
    },
  };
}

export type RecordIds = Awaited<ReturnType<typeof furnishCity>>['ids'];

const pick = <Item extends object>(item: Item, keys: (keyof Item)[]) =>
  Object.fromEntries(keys.map((key) => [key, item[key]]));
const byId = <Item extends { id: string }>(items: Item[]) => items.toSorted((a, b) => a.id.localeCompare(b.id));

/** What users have stored, without what depends on which devices are connected just now. */
export async function readStored(supervisor: Caller, ids: RecordIds, day: string) {
  const junction = await supervisor(junctionEndpoints.get, { params: { id: ids.junction } });
  const incident = { params: { id: ids.incident } };
  const report = { params: { kind: 'corridor', id: ids.corridor }, query: { from: day, to: day } } as const;
  return {
    users: await supervisor(userEndpoints.list),
    keys: byId(await supervisor(keyEndpoints.list)),
    segments: (await supervisor(segmentEndpoints.list, { query: { limit: 2000 } })).items.filter(
      (_, n) => n % 40 === 0,
    ),
    editedSegment: await supervisor(segmentEndpoints.get, { params: { id: ids.segment } }),
    readings: await supervisor(trafficEndpoints.segmentReadings, { params: { id: ids.segment } }),
    report: await supervisor(analyticsEndpoints.report, report),
    sites: byId(await supervisor(junctionSiteEndpoints.list)),
    junction: pick(junction, ['name', 'plans', 'hold', 'baseMode', 'splitsSec']),
    devices: byId(await supervisor(deviceEndpoints.list)).map((d) =>
      pick(d, ['id', 'name', 'kind', 'hasCredential', 'wanted']),
    ),
    corridors: (await supervisor(corridorEndpoints.list)).map((corridor) => pick(corridor, ['id', 'name'])),
    incident: pick(await supervisor(incidentEndpoints.get, incident), [
      'type',
      'severity',
      'status',
      'location',
      'timeline',
    ]),
    strategies: (await supervisor(strategyEndpoints.board, incident)).actions.map((a) =>
      pick(a, ['id', 'type', 'state']),
    ),
    works: await supervisor(worksEndpoints.list),
    vehicles: (await supervisor(vehicleEndpoints.list)).map((v) => pick(v, ['id', 'callSign', 'kind', 'trackerId'])),
    priorityEvents: await supervisor(priorityEndpoints.events),
    publications: await supervisor(publicationEndpoints.list),
    alerts: await supervisor(alertEndpoints.list),
    audit: await supervisor(auditEndpoints.list, { query: { limit: 200 } }),
  };
}

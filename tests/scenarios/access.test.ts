// Walks every route of the OpenAPI document with no token, each role, each key, and another tenant's ids.
import { junctionChannel, junctionEndpoints } from '@traffic/contract/junctions';
import { channelKey } from '@traffic/contract/stream';
import { samplePoint } from '@traffic/core/sample-networks';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { stopDevices } from '../support/field';
import { furnishCity, readStored } from '../support/furnished-city';
import { startStandIn } from '../support/stand-in';
import { openStream } from '../support/stream';

const MARK = 'Gizli';
const DAY = '2026-10-06';
const RECORD_AT = {
  '/analytics/': 'corridor',
  '/corridors/': 'corridor',
  '/detections/': 'incident',
  '/devices/': 'device',
  '/incidents/': 'incident',
  '/junctions/': 'junction',
  '/keys/': 'key',
  '/network/imports/': 'import',
  '/network/junctions/': 'junction',
  '/segments/': 'segment',
  '/users/': 'user',
  '/vehicles/': 'vehicle',
  '/works/': 'works',
};

let ours, theirs, theirIds, routes, somePlan, trackerSecret;

beforeAll(async () => {
  theirs = await startStandIn({ startMs: Date.parse(`${DAY}T09:00:30Z`) });
  ours = await theirs.addTenant();
  theirIds = (await furnishCity(theirs, MARK)).ids;
  const own = await furnishCity(ours, 'Açık');
  trackerSecret = own.trackerSecret;
  somePlan = (await ours.operator(junctionEndpoints.get, { params: { id: own.ids.junction } })).plans[0].plan;
  const { paths } = await (await fetch(`${ours.url}/api/v1/openapi.json`)).json();
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace('/api/v1', ''),
      name: `${method.toUpperCase()} ${path.replace('/api/v1', '')}`,
      access: operation['x-access'],
    })),
  );
});
afterAll(async () => {
  await stopDevices();
  await theirs.close();
});

/** A request that passes the route's own checks, so that only access decides the answer. */
async function send(route, token, ids) {
  const record = Object.entries(RECORD_AT).find(([prefix]) => route.path.startsWith(prefix))?.[1];
  const [lon, lat] = samplePoint(400, 0);
  const values = {
    ...{ id: ids[record], planId: ids.plan, junctionId: ids.junction, vehicleId: ids.vehicle, refId: ids.incident },
    ...{ segmentId: ids.segment, segmentIds: [ids.segment], junctionIds: [ids.neighbour, ids.junction] },
    ...{
      tenantId: ours.tenant.id,
      z: 0,
      x: 0,
      y: 0,
      lon,
      lat,
      location: [lon, lat],
      horizonMin: 15,
      from: DAY,
      to: DAY,
    },
    ...{
      name: 'x',
      title: 'x',
      text: 'x',
      reason: 'x',
      fingerprint: 'x',
      callSign: 'x',
      trackerId: 'x',
      roadName: 'x',
    },
    ...{ version: 1, severity: 2, lengthM: 100, on: true, active: true, plan: somePlan },
    ...{ startsAt: `${DAY}T20:00:00Z`, endsAt: `${DAY}T21:00:00Z` },
    kind: { analytics: 'corridor', devices: 'speed_sign', vehicles: 'ambulance' }[route.path.split('/')[1]],
    type: route.path.endsWith('/change') ? 'vsl' : 'accident',
    mode: 'fixed',
  };
  const path = route.path.replace(
    /\{(\w+)\}/g,
    (_, name) => values[name] ?? expect.fail(`No ${name} for ${route.name}`),
  );
  const query = (route.parameters ?? [])
    .filter(({ name, required, in: place }) => place === 'query' && (required || name.endsWith('Id')) && name in values)
    .map(({ name }) => [name, values[name]]);
  const hasBody = route.requestBody?.content['application/json'];
  const reply = await fetch(`${ours.url}/api/v1${path}?${new URLSearchParams(query)}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(hasBody && { 'content-type': 'application/json' }),
    },
    body: hasBody && JSON.stringify(values),
  });
  return { status: reply.status, text: await reply.text() };
}

const nobodysIds = new Proxy({}, { get: () => randomUUID() });
const guarded = () => routes.filter(({ access }) => access !== 'public');
const namesOf = (chosen) => chosen.map(({ name }) => name).sort();

test('only signing in and what was published are open, and all else refuses a missing or forged token', async () => {
  expect(namesOf(routes.filter(({ access }) => access === 'public'))).toEqual([
    'GET /public/{tenantId}/traffic',
    'GET /public/{tenantId}/traffic.geojson',
    'GET /public/{tenantId}/traffic.json',
    'POST /session',
    'POST /session/code',
  ]);
  expect(guarded().length).toBeGreaterThan(90);
  const forged = `${ours.supervisor.token.slice(0, -8)}AAAAAAAA`;
  for (const route of guarded()) {
    for (const token of [undefined, forged]) expect((await send(route, token, theirIds)).status, route.name).toBe(401);
  }
});

test('planners change nothing, and operators no network record, user or publication', () => {
  const changesBy = (role) =>
    routes.filter(
      ({ access, method, path }) => access.includes?.(role) && method !== 'GET' && !path.startsWith('/session'),
    );
  expect(changesBy('planner')).toEqual([]);
  const shiftWork =
    /^\/(incidents|works|alerts)\b|^\/junctions\/\{id\}\/(mode|timing)$|^\/corridors\/\{id\}\/coordination$/;
  expect(namesOf(changesBy('operator').filter(({ path }) => !shiftWork.test(path)))).toEqual([]);
});

test.each(['operator', 'supervisor', 'planner'])(
  'the %s gets through exactly where the document says',
  async (role) => {
    for (const route of guarded()) {
      const { token } = route.name === 'DELETE /session' ? await ours.addUser(role) : ours[role];
      const { status, text } = await send(route, token, nobodysIds);
      if (route.access.key) expect(status, route.name).toBe(401);
      else if (!route.access.includes(role)) expect(status, route.name).toBe(403);
      else expect([200, 204, 400, 404, 409], `${route.name} ${text}`).toContain(status);
    }
  },
);

test('a key opens only the routes of its kind', async () => {
  const secrets = { feed: ours.feed.token, detector: ours.detector.token, tracker: trackerSecret };
  for (const route of guarded()) {
    for (const [kind, secret] of Object.entries(secrets)) {
      expect((await send(route, secret, nobodysIds)).status === 401, `${kind} ${route.name}`).toBe(
        route.access.key !== kind,
      );
    }
  }
});

test('another tenant’s ids find nothing, show nothing and change nothing', async () => {
  const before = await readStored(theirs.supervisor, theirIds, DAY);
  const secrets = [MARK, theirs.tenant.id, theirs.operator.email];
  for (const route of routes.filter(({ access, name }) => access.key !== 'tracker' && name !== 'DELETE /session')) {
    const { status, text } = await send(route, (ours[route.access.key] ?? ours.supervisor).token, theirIds);
    const schema = JSON.stringify(route.requestBody ?? {});
    if (route.path.includes('{id}')) expect(status, `${route.name} ${text}`).toBe(404);
    else if (/"(segmentIds?|junctionIds)"/.test(schema)) expect([400, 404], `${route.name} ${text}`).toContain(status);
    // A refusal may repeat the id that it was given.
    const forbidden = status < 300 ? [...secrets, ...Object.values(theirIds)] : secrets;
    expect(
      forbidden.filter((secret) => text.includes(secret)),
      route.name,
    ).toEqual([]);
  }
  expect(await readStored(theirs.supervisor, theirIds, DAY)).toEqual(before);
});

test('a stream carries nothing of another tenant, even for a channel that names its junction', async () => {
  const [spy, owner] = [
    await openStream(ours.url, ours.operator.token),
    await openStream(ours.url, theirs.operator.token),
  ];
  for (const stream of [spy, owner]) stream.watch(channelKey(junctionChannel, theirIds.junction));
  const liveOf = ({ messages }) => messages.filter(({ type }) => type === 'live');
  await expect.poll(() => ours.clock.advance(1000).then(() => liveOf(owner).length)).toBeGreaterThan(1);
  expect(liveOf(spy)).toEqual([]);
});

test('row-level security hides other tenants even from a query with no filter', async () => {
  const { context } = await ours.inside();
  const tables = await context.transaction((tx) =>
    tx.execute(
      `SELECT table_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'tenant_id'`,
    ),
  );
  expect(tables.length).toBeGreaterThan(20);
  for (const { name } of tables) {
    const foreign = `SELECT 1 FROM "${name}" WHERE tenant_id <> '${ours.tenant.id}'`;
    expect(await context.transaction((tx) => tx.execute(foreign)), name).toEqual([]);
  }
  const smuggle = `UPDATE users SET tenant_id = '${theirs.tenant.id}'`;
  await expect(context.transaction((tx) => tx.execute(smuggle))).rejects.toHaveProperty('cause.code', '42501');
});

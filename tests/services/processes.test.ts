// Two server processes share their tenants through PostgreSQL and Mosquitto.
import { callerFor } from '@traffic/contract/client';
import { feedEndpoints } from '@traffic/contract/feed';
import { userEndpoints } from '@traffic/contract/identity';
import { networkEndpoints } from '@traffic/contract/network';
import { STREAM_UNAUTHENTICATED } from '@traffic/contract/stream';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTenantByCommand, runCommand, serve, tenantsOf } from '../support/command';
import { liveCity } from '../support/live-city';
import { startMosquitto } from '../support/mosquitto';
import { startPostgres } from '../support/postgres';
import { openStream } from '../support/stream';
import { until } from '../support/until';

let postgres, mosquitto, env, servers, city;

const via = (server, caller) => callerFor({ serverUrl: server.url, token: caller.token });

async function onceBalanced() {
  await until('an even share', async () =>
    (await Promise.all(servers.map(tenantsOf))).every(({ length }) => length === 1),
  );
  const [owner, other] = (await tenantsOf(servers[0])).includes(city.tenant.id) ? servers : servers.toReversed();
  await until('the controller', async () => (await city.readJunction(via(other, city.operator))).controller.confirmed);
  return { owner, other };
}

beforeAll(async () => {
  [postgres, mosquitto] = await Promise.all([startPostgres(), startMosquitto()]);
  env = { DATABASE_URL: await postgres.newDatabase(), MQTT_URL: mosquitto.url };
  const [code] = await Promise.all(['One', 'Two'].map((name) => createTenantByCommand(name, [], { env })));
  servers = [await serve([], { env })];
  city = await liveCity(servers[0], code);
  servers.push(await serve([], { env }));
}, 240_000);
afterAll(async () => {
  await city?.stop();
  await Promise.all(servers?.map((server) => server.stop('SIGKILL')) ?? []);
  await Promise.all([postgres.stop(), mosquitto.stop()]);
});

test('a process answers requests, uploads, downloads and streams for a tenant that it does not own', async () => {
  const { other } = await onceBalanced();
  const stream = await openStream(other.url, city.planner.token);
  await city.setMode({ mode: 'manual', phase: 1, minutes: 30 }, via(other, city.operator));
  await expect.poll(() => city.controller.state.following).toBe('hold');
  await expect.poll(() => stream.messages.flatMap(({ topics = [] }) => topics)).toContain('junctions');

  const minute = new Date(Date.now() - 60_000).toISOString().slice(0, 16);
  const file = gzipSync(`segment_id,minute,speed_kmh,coverage\n${city.segments[0].id},${minute}:00Z,30,1\n`);
  expect(await via(other, city.feed)(feedEndpoints.deliver, { file })).toMatchObject({ accepted: 1 });
  const exported = await via(other, city.supervisor)(networkEndpoints.export);
  expect(JSON.parse(Buffer.from(exported).toString()).features.length).toBeGreaterThan(city.segments.length);

  await via(other, city.supervisor)(userEndpoints.update, {
    params: { id: city.planner.user.id },
    body: { active: false },
  });
  expect(await stream.closed).toBe(STREAM_UNAUTHENTICATED);
});

test('a frozen owner is replaced, and nothing that it says or writes on waking counts', async () => {
  const { owner, other } = await onceBalanced();
  const epochs = [];
  city.controller.link.onCommand = ({ epoch }) => epochs.push(epoch);
  owner.child.kill('SIGSTOP');
  // This waits in the frozen process's socket, and is the first thing that it does on waking.
  const staleOrder = city
    .setMode({ mode: 'manual', phase: 0, minutes: 30 }, via(owner, city.operator))
    .catch((error) => error);

  await expect.poll(() => tenantsOf(other)).toContain(city.tenant.id);
  await until('the new owner', () => city.setMode({ mode: 'fixed' }, via(other, city.operator)));
  await expect.poll(() => city.controller.state.following).toBe('own_plan');
  owner.child.kill('SIGCONT');

  // Either the old owner refused it, or it had already stood down and passed it on.
  const wasRefused = (await staleOrder) instanceof Error;
  const now = await onceBalanced();
  expect((await city.readJunction(via(now.owner, city.operator))).mode).toBe(wasRefused ? 'fixed' : 'manual');
  expect(epochs).toEqual(epochs.toSorted((a, b) => a - b));
  expect([...city.faultsSeen]).toEqual([]);
});

test('a killed owner is replaced, and its hold goes on', async () => {
  const { owner, other } = await onceBalanced();
  const { holdEndsAt } = await city.setMode({ mode: 'manual', phase: 1, minutes: 30 }, via(other, city.operator));
  await owner.stop('SIGKILL');
  const read = () => city.readJunction(via(other, city.operator));
  await expect(read()).rejects.toMatchObject({ status: 503 });
  // An upload that could not be passed on must not leave its connection blocked for the next.
  for (let tries = 0; tries < 3; tries++) {
    const upload = { file: Buffer.alloc(2 ** 20, 'x') };
    const options = { signal: AbortSignal.timeout(30_000) };
    await expect(via(other, city.feed)(feedEndpoints.deliver, upload, options)).rejects.toHaveProperty('status');
  }
  await expect
    .poll(read, { timeout: 40_000 })
    .toMatchObject({ mode: 'manual', holdEndsAt, controller: { confirmed: true } });
  expect(city.controller.state.following).toBe('hold');
});

test('a second process with no shared broker is refused', async () => {
  const { code, stderr } = await runCommand(['serve', '--port', '0'], { env: { DATABASE_URL: env.DATABASE_URL } });
  expect([code, stderr]).toEqual([1, expect.stringContaining('set MQTT_URL')]);
});

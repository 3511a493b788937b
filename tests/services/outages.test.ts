// The database and then the broker go away for 30 s, under a running server.
import { sessionEndpoints } from '@traffic/contract/identity';
import { deviceEndpoints } from '@traffic/contract/devices';
import { priorityEndpoints } from '@traffic/contract/priority';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createTenantByCommand, serve } from '../support/command';
import { liveCity } from '../support/live-city';
import { startMosquitto } from '../support/mosquitto';
import { startPostgres } from '../support/postgres';
import { PASSWORD } from '../support/stand-in';

const OUTAGE_MS = 30_000;
let postgres, mosquitto, server, city, env;

beforeAll(async () => {
  [postgres, mosquitto] = await Promise.all([startPostgres(), startMosquitto()]);
  env = { DATABASE_URL: await postgres.newDatabase(), MQTT_URL: mosquitto.url, TRAFFIC_LOG_LEVEL: 'debug' };
  const code = await createTenantByCommand('Outage', [], { env });
  server = await serve([], { env });
  city = await liveCity(server, code);
});
afterEach(() => expect([...city.faultsSeen]).toEqual([]));
afterAll(async () => {
  await city?.stop();
  await server?.stop('SIGKILL');
  await Promise.all([postgres.stop(), mosquitto.stop()]);
});

const health = async () => (await fetch(`${server.url}/healthz`)).json();
const following = () => city.controller.state?.following;

test('priority works while every table is locked', async () => {
  const blocker = new pg.Client(env.DATABASE_URL);
  await blocker.connect();
  const { rows } = await blocker.query(
    `SELECT string_agg(tablename, ',') AS tables FROM pg_tables WHERE schemaname = 'public'`,
  );
  await blocker.query(`BEGIN; LOCK TABLE ${rows[0].tables}`);
  await expect.poll(health).toMatchObject({ database: false });
  await city.approachByAmbulance();
  await expect.poll(following).toBe('priority');
  await blocker.end();
  await expect.poll(async () => (await city.operator(priorityEndpoints.events)).items[0]?.outcome).toBe('granted');
});

test('with the database away, changes are refused clearly, and afterwards all works again', async () => {
  await postgres.halt();
  const outage = sleep(OUTAGE_MS);
  const away = { status: 503, message: 'The database is not answering. Try again shortly' };
  await expect(city.setMode({ mode: 'manual', phase: 0 })).rejects.toMatchObject(away);
  await expect(city.feedOne(0, 30)).rejects.toMatchObject(away);
  await expect.poll(health).toMatchObject({ database: false });
  await outage;
  expect(following()).toBe('own_plan');

  await postgres.resume();
  await expect.poll(health).toEqual({ started: true, database: true, broker: true });
  expect(await city.feedOne(0, 30)).toMatchObject({ accepted: 1 });
  await city.setMode({ mode: 'manual', phase: 0, minutes: 10 });
  await expect.poll(following).toBe('hold');
});

test('with the broker away, the console shows no contact, and afterwards the junction is put right', async () => {
  await mosquitto.halt();
  const outage = sleep(OUTAGE_MS);
  await expect.poll(health).toMatchObject({ broker: false });
  const addSign = () =>
    city.supervisor(deviceEndpoints.create, {
      body: { kind: 'speed_sign', name: 'New', segmentId: city.segments[0].id },
    });
  await expect(addSign()).rejects.toMatchObject({ status: 503, message: expect.stringContaining('broker') });
  await city.setMode({ mode: 'fixed' });
  await outage;
  await expect.poll(city.readJunction).toMatchObject({ obstacle: 'no_contact' });

  await mosquitto.resume();
  await expect
    .poll(city.readJunction)
    .toMatchObject({ obstacle: null, mode: 'fixed', controller: { confirmed: true } });
  await expect.poll(following).toBe('own_plan');
  expect(await addSign()).toHaveProperty('credential.secret');
});

test('the metrics show feed age, cycle time, ack time and devices online', async () => {
  const metrics = await (await fetch(`${server.url}/metrics`)).text();
  expect(metrics).toContain(`traffic_devices_online{tenant="${city.tenant.id}"} 1`);
  for (const name of [
    'traffic_feed_age_seconds',
    'traffic_analysis_seconds_count',
    'traffic_device_ack_seconds_count',
  ]) {
    expect(metrics).toContain(`${name}{tenant=`);
  }
  expect((await fetch(`${server.url}/metrics`, { headers: { 'x-forwarded-for': '127.0.0.9' } })).status).toBe(401);
});

test('a clean shutdown releases the signals, and the most talkative log holds no secret', async () => {
  await city.anyone(sessionEndpoints.signIn, { body: { email: city.operator.email, password: PASSWORD } });
  await fetch(`${server.url}/api/v1/trackers/osmand?id=${city.feed.token}&lat=1&lon=1`);
  await city.setMode({ mode: 'manual', phase: 0, minutes: 10 });
  await expect.poll(following).toBe('hold');
  const { code, stderr } = await server.stop();
  expect(code).toBe(0);
  await expect.poll(following, { timeout: 10_000 }).toBe('own_plan');
  expect(stderr).toContain('/trackers/osmand');
  const secrets = [PASSWORD, 'server-password', city.operator.token, city.feed.token];
  expect(secrets.filter((secret) => stderr.includes(secret))).toEqual([]);
});

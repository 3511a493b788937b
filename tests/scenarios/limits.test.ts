// Input past the stated limits is refused quickly, and disturbs nobody else.
import { publicationEndpoints } from '@traffic/contract/publication';
import { feedEndpoints } from '@traffic/contract/feed';
import { sessionEndpoints, userEndpoints } from '@traffic/contract/identity';
import { straightRoad } from '@traffic/core/sample-networks';
import { once } from 'node:events';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { importNetwork } from '../support/network';
import { startStandIn } from '../support/stand-in';
import { openStream } from '../support/stream';

let city;
beforeAll(async () => {
  city = await startStandIn();
  await importNetwork(city, straightRoad(200));
});
afterEach(() => expect(city.operator(sessionEndpoints.account)).resolves.toHaveProperty('user'));
afterAll(() => city.close());

async function invite(body, headers = {}) {
  const reply = await fetch(`${city.url}/api/v1${userEndpoints.invite.path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${city.supervisor.token}`, 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: reply.status, ...(await reply.json()) };
}
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test('an oversized body is refused, naming the limit', async () => {
  expect(await invite(JSON.stringify({ email: 'x'.repeat(2.1 * 2 ** 20) }))).toMatchObject({
    status: 413,
    message: 'The request is larger than the limit of 2 MB',
  });
});

test('deep nesting, broken JSON and a compressed body are bad input, not faults', async () => {
  expect(await invite(nested(500_000))).toMatchObject({ status: 400, message: expect.stringContaining('nested') });
  expect(await invite('{"email":')).toMatchObject({ status: 400 });
  expect(await invite(gzipSync('{}'), { 'content-encoding': 'gzip' })).toMatchObject({ status: 400 });
  await expect(city.feed(feedEndpoints.deliver, { file: nested(500_000) })).rejects.toMatchObject({ status: 400 });
});

test('gzip that expands past the limit is refused', async () => {
  const tenMegabytes = gzipSync(Buffer.alloc(10 * 2 ** 20, '0'));
  const file = Buffer.concat(Array(400).fill(tenMegabytes));
  const peakBefore = process.resourceUsage().maxRSS;
  await expect(city.feed(feedEndpoints.deliver, { file })).rejects.toMatchObject({ status: 413 });
  expect(process.resourceUsage().maxRSS - peakBefore).toBeLessThan(600 * 1024);
});

test('a console that never reads its stream is dropped', async () => {
  const { context } = await city.inside();
  const channel = { name: 'bulky', access: ['operator'], schema: z.string() };
  const [stalled, healthy] = [
    await openStream(city.url, city.operator.token),
    await openStream(city.url, city.planner.token),
  ];
  stalled.watch('bulky:');
  stalled.socket.pause();
  await expect
    .poll(
      () => {
        context.stream.push(channel, '', () => 'x'.repeat(2 ** 19));
        return context.stream.size();
      },
      { interval: 5 },
    )
    .toBe(1);
  healthy.socket.close();
  stalled.socket.terminate();
});

test('a stranger who announces a huge MQTT packet is cut off', async () => {
  const socket = connect(Number(new URL(city.mqttUrl).port), '127.0.0.1').on('error', () => {});
  await once(socket, 'connect');
  const closed = new Promise((resolve) => socket.resume().on('close', resolve));
  socket.write(Buffer.from([0x10, 0xff, 0xff, 0xff, 0x7f]));
  for (let sent = 0; sent < 64 && !socket.destroyed; sent++) {
    await new Promise((written) => socket.write(Buffer.alloc(2 ** 20), written));
  }
  expect(socket.bytesWritten).toBeLessThan(32 * 2 ** 20);
  await closed;
});

test('a flood on a public page is turned away', async () => {
  const params = { tenantId: city.tenant.id };
  for (let read = 0; read < 600; read++) await city.anyone(publicationEndpoints.publicPage, { params });
  await expect(city.anyone(publicationEndpoints.publicPage, { params })).rejects.toMatchObject({ status: 429 });
});

test('a flood of sign-ins is turned away', async () => {
  const attempt = (n) => city.anyone(sessionEndpoints.signIn, { body: { email: `u${n}@example.org`, password: 'x' } });
  const statuses = await Promise.all(Array.from({ length: 200 }, (_, n) => attempt(n).catch(({ status }) => status)));
  expect(new Set(statuses)).toEqual(new Set([401, 429]));
  expect(statuses.filter((status) => status === 401).length).toBeLessThanOrEqual(120);
});

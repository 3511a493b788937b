import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { SimulatedSign } from '.';

const line = vi.hoisted(() => ({ client: undefined }));
vi.mock('mqtt', () => ({ connectAsync: async () => line.client }));

async function speedSign() {
  const sent = [];
  const client = (line.client = Object.assign(new EventEmitter(), {
    connected: true,
    stream: { setNoDelay() {} },
    subscribeAsync: async () => {},
    publish: (topic, payload) => sent.push({ topic, ...JSON.parse(payload) }),
  }));
  const clock = { nowMs: Date.UTC(2026, 9, 5) };
  const credential = { username: 'sign', secret: 'secret', topicPrefix: 'sign' };
  const sign = new SimulatedSign({ brokerUrl: '', credential, nowMs: () => clock.nowMs }, 'speed_sign');
  await sign.link.connect();
  const last = (kind: string) => sent.findLast(({ topic }) => topic === `sign/up/${kind}`);
  function command(order: object, { epoch = 2, lastsSec = 60 } = {}) {
    const [issuedAt, expiresAt] = [0, lastsSec].map((seconds) => new Date(clock.nowMs + 1000 * seconds).toISOString());
    client.emit('message', '', Buffer.from(JSON.stringify({ id: randomUUID(), epoch, issuedAt, expiresAt, order })));
    return last('ack').reason ?? 'accepted';
  }
  return { sign, clock, command, last };
}

const limit = (limitKmh: number) => ({ type: 'limit', limitKmh });

test('a sign goes blank when its order expires, and says so', async () => {
  const { sign, clock, command, last } = await speedSign();
  expect(command(limit(50))).toBe('accepted');
  expect(sign.limitKmh).toBe(50);
  clock.nowMs += 60_000;
  sign.link.tick();
  expect([sign.limitKmh, last('status').commandId]).toEqual([null, null]);
});

test('an older epoch, an expired command and an order for another kind of device change nothing', async () => {
  const { sign, command } = await speedSign();
  command(limit(50));
  expect(command(limit(30), { epoch: 1 })).toBe('stale_epoch');
  expect(command(limit(30), { lastsSec: -1 })).toBe('expired');
  expect(command({ type: 'message', text: 'KAZA' })).toBe('unsupported');
  expect(sign.limitKmh).toBe(50);
});

test('the highest epoch is forgotten after ten quiet minutes, so that a restored server is obeyed', async () => {
  const { clock, command } = await speedSign();
  command(limit(50));
  clock.nowMs += 600_000;
  expect(command(limit(30), { epoch: 1 })).toBe('accepted');
});

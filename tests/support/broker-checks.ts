// What must hold of the broker, whether it is the embedded one or Mosquitto.
import mqtt from 'mqtt';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import type { StandIn, TestCity } from './stand-in';

async function signIn(city: TestCity, username: string, password: string, clientId = username) {
  const client = await mqtt.connectAsync(city.mqttUrl, { username, password, clientId, reconnectPeriod: 0 }, false);
  onTestFinished(() => client.endAsync(true));
  return client;
}

async function addDevice(city: TestCity) {
  const { city: modules, context } = await city.inside();
  const id = randomUUID();
  const issue = () =>
    context.transaction((tx) => modules.identity.keys.issue(tx, { kind: 'device', subjectId: id, name: '' }));
  const revoke = () => context.transaction((tx) => modules.identity.keys.revoke(tx, id));
  const secret = await issue();
  const client = await signIn(city, id, secret);
  const topic = (rest: string) => `traffic/${city.tenant.id}/${id}/${rest}`;
  const [received, heard]: [unknown[], unknown[]] = [[], []];
  client.on('message', (_topic, payload) => received.push(JSON.parse(payload.toString())));
  await client.subscribeAsync(topic('down/#'), { qos: 1 });
  context.broker.onMessage('probe', (deviceId, payload) => deviceId === id && heard.push(payload));
  const send = (payload: unknown) => context.broker.publish(id, 'probe', payload);
  return { id, secret, client, topic, received, heard, send, issue, revoke };
}

export function checkBroker(standIn: () => StandIn): void {
  test('a device and the server hear each other, and a burst loses nothing', async () => {
    const device = await addDevice(standIn());
    const burst = Array.from({ length: 3_000 }, (_, n) => n);
    for (const n of burst) device.client.publish(device.topic('up/probe'), String(n), { qos: 1 });
    device.send({ hello: true });
    await expect.poll(() => device.heard.length).toBe(burst.length);
    await expect.poll(() => device.received).toEqual([{ hello: true }]);
  });

  test('a wrong secret, another device’s secret and a feed key are all turned away', async () => {
    const city = standIn();
    const [one, other] = [await addDevice(city), await addDevice(city)];
    for (const secret of ['wrong', other.secret, city.feed.token]) {
      await expect(signIn(city, one.id, secret)).rejects.toThrow(/not authorized|bad user/i);
    }
    expect(one.client.connected).toBe(true);
  });

  test('a device can neither read, speak for, command nor throw off another, in any tenant', async () => {
    const victim = await addDevice(standIn());
    for (const city of [standIn(), await standIn().addTenant()]) {
      const intruder = await addDevice(city);
      for (const filter of ['#', 'traffic/+/+/down/#', victim.topic('down/#'), victim.topic('up/#')]) {
        await expect(intruder.client.subscribeAsync(filter)).rejects.toThrow();
      }
      for (const rest of ['up/probe', 'down/probe']) {
        (await signIn(city, intruder.id, intruder.secret)).publish(victim.topic(rest), '"forged"');
      }
      await signIn(city, intruder.id, intruder.secret, victim.id).catch(() => {});
    }
    victim.client.publish(victim.topic('up/probe'), '"own"');
    victim.send('real');
    await expect.poll(() => [victim.heard, victim.received]).toEqual([['own'], ['real']]);
  });

  test('a device that reconnects with its old secret while the new one is being stored is still cut off', async () => {
    const city = standIn();
    const [device, { city: modules, context }] = [await addDevice(city), await city.inside()];
    const again = await context.transaction(async (tx) => {
      await modules.identity.keys.issue(tx, { kind: 'device', subjectId: device.id, name: '' });
      return signIn(city, device.id, device.secret).catch(() => undefined);
    });
    await expect.poll(() => again?.connected ?? false).toBe(false);
  });

  test.each(['issue', 'revoke'] as const)('to %s a secret ends the old one’s connection for good', async (change) => {
    const device = await addDevice(standIn());
    await device[change]();
    await expect.poll(() => device.client.connected).toBe(false);
    await expect(signIn(standIn(), device.id, device.secret)).rejects.toThrow();
  });
}

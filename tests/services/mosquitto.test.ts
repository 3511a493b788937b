import { setTimeout as sleep } from 'node:timers/promises';
import pino from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openMosquitto } from '../../apps/server/src/platform/broker/mosquitto';
import { checkBroker } from '../support/broker-checks';
import { startMosquitto } from '../support/mosquitto';
import { startPostgres } from '../support/postgres';
import { startStandIn } from '../support/stand-in';

let standIn, mosquitto, postgres;
beforeAll(async () => {
  [mosquitto, postgres] = await Promise.all([startMosquitto(), startPostgres()]);
  standIn = await startStandIn({
    environment: { MQTT_URL: mosquitto.url, DATABASE_URL: await postgres.newDatabase() },
  });
});
afterAll(async () => {
  await standIn?.close();
  await Promise.all([mosquitto?.stop(), postgres?.stop()]);
});

checkBroker(() => standIn);

test('processes that start together on a new broker all get in', async () => {
  const fresh = await startMosquitto();
  onTestFinished(fresh.stop);
  const join = (afterMs) => sleep(afterMs).then(() => openMosquitto(fresh.url, pino({ level: 'silent' })));
  const brokers = await Promise.all([0, 1, 2, 4, 8, 16, 32, 64].map(join));
  await expect.poll(() => brokers.every((broker) => broker.isConnected())).toBe(true);
  await Promise.all(brokers.map((broker) => broker.close()));
});

import { afterAll, beforeAll } from 'vitest';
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

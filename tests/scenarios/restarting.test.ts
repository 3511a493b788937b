// Devices while the server restarts. The clock stands still, so no heartbeat or repeat can make up for a lost message.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deviceEndpoints } from '@traffic/contract/devices';
import mqtt from 'mqtt';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildIncidentTown } from '../support/incident-town';
import { startStandIn } from '../support/stand-in';

let standIn, dataDir;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'traffic-restarting-'));
  standIn = await startStandIn({ dataDir });
});
afterAll(async () => {
  await standIn.close();
  await rm(dataDir, { recursive: true });
});

test('a device that keeps knocking while the server starts has its first status answered', async () => {
  const town = await buildIncidentTown(standIn);
  const body = { kind: 'speed_sign', name: 'Eager sign', segmentId: town.eastboundAt(425) };
  const { username, secret, topicPrefix } = (await standIn.supervisor(deviceEndpoints.create, { body })).credential;
  const eagerly = { reconnectPeriod: 1, reconnectOnConnackError: true, resubscribe: false };
  const client = mqtt.connect(standIn.mqttUrl, { username, password: secret, ...eagerly });
  onTestFinished(() => client.endAsync(true));
  const epochs = [];
  client.on('error', () => {});
  client.on('message', (_topic, payload) => epochs.push(JSON.parse(payload.toString()).epoch));
  client.on('connect', () =>
    client.subscribe(`${topicPrefix}/down/command`, () =>
      client.publish(`${topicPrefix}/up/status`, '{"commandId":null}'),
    ),
  );
  await expect.poll(() => epochs).toHaveLength(1);

  for (const restarts of [1, 2, 3]) {
    await standIn.restart();
    const { epoch } = (await standIn.inside()).context;
    await expect.poll(() => [epochs.length, epochs.at(-1)], { timeout: 5000 }).toEqual([restarts + 1, epoch]);
  }
});

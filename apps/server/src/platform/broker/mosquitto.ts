// An outside Mosquitto, whose dynamic security plugin is kept in step with the devices in Network Setup.
import { Refusal } from '@traffic/core/text';
import mqtt from 'mqtt';
import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import type { Logger } from '../log';
import { cannotStart, messages } from '../messages';
import { deviceTopic, type Broker, type TenantLink } from './broker';

const CONTROL_TOPIC = '$CONTROL/dynamic-security/v1';
const REPLY_PATIENCE_MS = 5_000;
const SERVER_ROLE = 'traffic-server';
const HARMLESS_ERRORS = /not found|already/i;

const allow = (acltype: string, topic: string) => ({ acltype, topic, allow: true });
const removal = (deviceId: string) => [
  { command: 'deleteClient', username: deviceId },
  { command: 'deleteRole', rolename: deviceId },
];

export async function openMosquitto(address: string, log: Logger): Promise<Broker> {
  const { protocol, host, username } = new URL(address);
  const client = await mqtt
    .connectAsync(address, { reconnectPeriod: 1_000, keepalive: 5, queueQoSZero: false }, false)
    .catch((error: Error) => Promise.reject(cannotStart(`Cannot reach the broker at MQTT_URL: ${error.message}`)));
  const sendAtOnce = () => (client.stream as Socket).setNoDelay(true);
  sendAtOnce();
  client.on('connect', sendAtOnce).on('error', (err) => log.warn({ err }, 'The broker is not answering'));

  const links = new Map<string, TenantLink>();
  const awaited = new Map<string, (error?: string) => void>();
  client.on('message', (topic, payload) => {
    if (!topic.startsWith(CONTROL_TOPIC)) return links.get(topic.split('/')[1]!)?.receive(topic, payload);
    const { responses } = JSON.parse(payload.toString()) as {
      responses: { correlationData?: string; error?: string }[];
    };
    const failure = responses.find(({ error }) => error && !HARMLESS_ERRORS.test(error));
    awaited.get(responses[0]?.correlationData ?? '')?.(failure?.error);
  });

  function administer(commands: object[]): Promise<void> {
    const away = new Refusal('unavailable', messages.brokerAway);
    if (!client.connected) return Promise.reject(away);
    const correlationData = randomUUID();
    return new Promise<void>((resolve, reject) => {
      setTimeout(() => reject(away), REPLY_PATIENCE_MS).unref();
      awaited.set(correlationData, (error) => (error ? reject(new Error(`Mosquitto: ${error}`)) : resolve()));
      client.publish(CONTROL_TOPIC, JSON.stringify({ commands: commands.map((c) => ({ ...c, correlationData })) }));
    }).finally(() => awaited.delete(correlationData));
  }

  try {
    await client.subscribeAsync(`${CONTROL_TOPIC}/response`);
    const acls = [
      allow('publishClientSend', deviceTopic('+', '+', 'down', '#')),
      allow('subscribePattern', deviceTopic('+', '+', 'up', '#')),
    ];
    await administer([{ command: 'createRole', rolename: SERVER_ROLE, acls }]);
    await grantOwnRole();
  } catch {
    await client.endAsync(true);
    throw cannotStart('The user in MQTT_URL must be the administrator of Mosquitto’s dynamic security plugin');
  }

  async function grantOwnRole(): Promise<void> {
    await administer([{ command: 'addClientRole', username: decodeURIComponent(username), rolename: SERVER_ROLE }]);
  }

  return {
    url: `${protocol}//${host}`,
    isConnected: () => client.connected,
    async attach(tenantId, link) {
      const filter = deviceTopic(tenantId, '+', 'up', '#');
      await client.subscribeAsync(filter, { qos: 1 });
      links.set(tenantId, link);
      return () => {
        links.delete(tenantId);
        client.unsubscribe(filter);
      };
    },
    // Nothing is queued through an outage: devices are brought up to date from their reported state instead.
    publish: (topic, payload, qos) => void (client.connected && client.publish(topic, payload, { qos })),
    admit: (tenantId, deviceId, password) =>
      administer([
        ...removal(deviceId),
        {
          command: 'createRole',
          rolename: deviceId,
          acls: [
            allow('publishClientSend', deviceTopic(tenantId, deviceId, 'up', '#')),
            allow('subscribePattern', deviceTopic(tenantId, deviceId, 'down', '#')),
          ],
        },
        { command: 'createClient', username: deviceId, password, roles: [{ rolename: deviceId }] },
      ]),
    expel: (deviceId) => administer(removal(deviceId)),
    close: () => client.endAsync(!client.connected),
  };
}

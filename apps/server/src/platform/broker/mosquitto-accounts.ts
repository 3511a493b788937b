// Credentials and topic rules, written to Mosquitto's dynamic security plugin over its control topic.
import { Refusal } from '@traffic/core/text';
import type { MqttClient } from 'mqtt';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { messages } from '../messages';
import { deviceTopic, type Broker } from './broker';

const CONTROL_TOPIC = '$CONTROL/dynamic-security/v1';
const REPLY_TOPIC = `${CONTROL_TOPIC}/response`;
const REPLY_PATIENCE_MS = 5_000;
const JOINING_ATTEMPTS = 3;
const SERVER_ROLE = 'traffic-server';
const HARMLESS_ERRORS = /not found|already/i;

interface PluginReply {
  correlationData?: string;
  error?: string;
  data?: { client?: { roles: { rolename: string }[] } };
}

const roleFor = (rolename: string, publishes: string, subscribes: string) => ({
  command: 'createRole',
  rolename,
  acls: [
    { acltype: 'publishClientSend', topic: publishes, allow: true },
    { acltype: 'subscribePattern', topic: subscribes, allow: true },
  ],
});

const removalOf = (deviceId: string) => [
  { command: 'deleteClient', username: deviceId },
  { command: 'deleteRole', rolename: deviceId },
];

export async function mosquittoAccounts(
  client: MqttClient,
  username: string,
): Promise<Required<Pick<Broker, 'admit' | 'expel'>>> {
  const awaited = new Map<string, (replies: PluginReply[]) => void>();
  client.on('message', (topic, payload) => {
    if (topic !== REPLY_TOPIC) return;
    const { responses } = JSON.parse(payload.toString()) as { responses: PluginReply[] };
    awaited.get(responses[0]?.correlationData ?? '')?.(responses);
  });
  const send = (commands: object[]) => client.publish(CONTROL_TOPIC, JSON.stringify({ commands }));

  async function administer(commands: object[]): Promise<PluginReply[]> {
    const away = new Refusal('unavailable', messages.brokerAway);
    if (!client.connected) throw away;
    const correlationData = randomUUID();
    const replies = await new Promise<PluginReply[]>((resolve, reject) => {
      setTimeout(() => reject(away), REPLY_PATIENCE_MS).unref();
      awaited.set(correlationData, resolve);
      send(commands.map((command) => ({ ...command, correlationData })));
    }).finally(() => awaited.delete(correlationData));
    const failure = replies.find(({ error }) => error && !HARMLESS_ERRORS.test(error));
    if (failure) throw new Error(`Mosquitto refused a change: ${failure.error}`);
    return replies;
  }

  async function hasServerRole(): Promise<boolean> {
    await client.subscribeAsync(REPLY_TOPIC);
    const [, self] = await administer([
      roleFor(SERVER_ROLE, deviceTopic('+', '+', 'down', '#'), deviceTopic('+', '+', 'up', '#')),
      { command: 'getClient', username },
    ]);
    return self?.data?.client?.roles.some(({ rolename }) => rolename === SERVER_ROLE) ?? false;
  }

  // When a user's roles change, the plugin disconnects it before it can reply, and so every other process starting now.
  for (let attempt = 1; ; attempt++) {
    const reconnected = new Promise((resolve) => client.once('connect', resolve));
    const hasRole = await hasServerRole().catch(() => undefined);
    if (hasRole) break;
    if (attempt === JOINING_ATTEMPTS) throw new Error('The server was not given its role');
    if (hasRole === false) send([{ command: 'addClientRole', username, rolename: SERVER_ROLE }]);
    await Promise.race([reconnected, sleep(REPLY_PATIENCE_MS, undefined, { ref: false })]);
  }

  return {
    async admit(tenantId, deviceId, password) {
      await administer([
        ...removalOf(deviceId),
        roleFor(deviceId, deviceTopic(tenantId, deviceId, 'up', '#'), deviceTopic(tenantId, deviceId, 'down', '#')),
        // Bound to its own client id, so that it cannot throw another device off.
        { command: 'createClient', username: deviceId, clientid: deviceId, password, roles: [{ rolename: deviceId }] },
      ]);
    },
    expel: async (deviceId) => void (await administer(removalOf(deviceId))),
  };
}

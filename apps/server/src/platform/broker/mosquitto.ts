// An outside Mosquitto, whose dynamic security plugin is kept in step with the devices in Network Setup.
import mqtt from 'mqtt';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../log';
import { cannotStart } from '../messages';
import { deviceTopic, type Broker, type TenantLink } from './broker';
import { mosquittoAccounts } from './mosquitto-accounts';

// The commands that release the signals are still on their way out at shutdown.
const FLUSH_PATIENCE_MS = 2_000;

export async function openMosquitto(address: string, log: Logger): Promise<Broker> {
  const { protocol, host, username } = new URL(address);
  const client = await mqtt
    .connectAsync(address, { reconnectPeriod: 1_000, keepalive: 5, queueQoSZero: false }, false)
    .catch((error: Error) => Promise.reject(cannotStart(`Cannot reach the broker at MQTT_URL: ${error.message}`)));
  const sendAtOnce = () => (client.stream as Socket).setNoDelay(true);
  sendAtOnce();
  client.on('connect', sendAtOnce).on('error', (err) => log.warn({ err }, 'The broker is not answering'));

  const accounts = await mosquittoAccounts(client, decodeURIComponent(username)).catch(async () => {
    await client.endAsync(true);
    throw cannotStart('The user in MQTT_URL must be the administrator of Mosquitto’s dynamic security plugin');
  });
  const links = new Map<string, TenantLink>();
  client.on('message', (topic, payload) => links.get(topic.split('/')[1]!)?.receive(topic, payload));

  return {
    ...accounts,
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
    close: () =>
      Promise.race([
        client.endAsync(),
        sleep(FLUSH_PATIENCE_MS, undefined, { ref: false }).then(() => void client.stream.destroy()),
      ]),
  };
}

// The broker inside the server process.
import { Aedes, type Client } from 'aedes';
import { createServer as createPlainServer, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { listenOn, localUrl } from '../listen';
import { tenantOfSecret } from '../secrets';
import type { Settings } from '../settings';
import { deviceTopic, type Broker, type TenantLink } from './broker';

// Aedes would buffer a packet of up to 256 MB, even from a stranger.
const MAX_BYTES_PER_WINDOW = 2 * 2 ** 20;
const WINDOW_MS = 10_000;
const SERVER_UNAVAILABLE = 3;

function limitRate(socket: Socket): void {
  let windowStart = { atMs: performance.now(), bytes: 0 };
  socket.on('readable', () => {
    if (socket.bytesRead - windowStart.bytes > MAX_BYTES_PER_WINDOW) socket.destroy();
    if (performance.now() - windowStart.atMs > WINDOW_MS) {
      windowStart = { atMs: performance.now(), bytes: socket.bytesRead };
    }
  });
}

export async function openEmbeddedBroker({ host, mqttPort, tls }: Settings): Promise<Broker> {
  const links = new Map<string, TenantLink>();
  const tenantOf = new WeakMap<Client, string>();
  const clients = new Map<string, Client>();
  const owns = (client: Client, direction: 'up' | 'down', topic: string) =>
    topic.startsWith(deviceTopic(tenantOf.get(client) ?? '', client.id, direction, ''));

  const aedes = await Aedes.createBroker({
    // A client id of its own choosing would let one device throw another off.
    preConnect(_client, packet, done) {
      packet.clientId = packet.username ?? '';
      packet.clean = true;
      done(null, true);
    },
    maxClientsIdLength: 64,
    connectTimeout: 10_000,
    // One device that stops reading holds up delivery until it is dropped.
    drainTimeout: 2_000,
    concurrency: 2_000,
    authenticate(client, deviceId = '', password, done) {
      const secret = password?.toString() ?? '';
      const tenantId = tenantOfSecret(secret);
      const known = tenantId ? links.get(tenantId)?.verify(deviceId, secret) : false;
      // While a tenant is starting, its devices must try again rather than think that their secret is wrong.
      if (known === undefined)
        return done(Object.assign(new Error('Starting'), { returnCode: SERVER_UNAVAILABLE }), null);
      if (known) tenantOf.set(client, tenantId!);
      done(null, known);
    },
    authorizePublish(client, packet, done) {
      packet.retain = false;
      done(client && owns(client, 'up', packet.topic) ? null : new Error('Not this device’s topic'));
    },
    authorizeSubscribe: (client, wish, done) => done(null, owns(client, 'down', wish.topic) ? wish : null),
  });
  aedes.on('client', (client) => clients.set(client.id, client));
  aedes.on('clientDisconnect', (client) => clients.get(client.id) === client && clients.delete(client.id));
  aedes.on('publish', ({ topic, payload }, client) => {
    if (client) links.get(tenantOf.get(client)!)?.receive(topic, payload as Buffer);
  });

  const sockets = new Set<Socket>();
  const accept = (socket: Socket) => {
    sockets.add(socket.setNoDelay(true).on('close', () => sockets.delete(socket)));
    limitRate(socket);
    aedes.handle(socket);
  };
  const server = tls ? createTlsServer(tls, accept) : createPlainServer(accept);
  const close = async () => {
    await new Promise<void>((closed) => aedes.close(closed));
    server.close();
    for (const socket of sockets) socket.destroy();
  };
  // Device secrets never cross a network in the clear: with no TLS, a proxy on this machine has to add it.
  const listenHost = tls ? host : '127.0.0.1';
  const port = await listenOn(server, listenHost, mqttPort, 'TRAFFIC_MQTT_PORT').catch(async (error: unknown) => {
    await close();
    throw error;
  });

  return {
    url: localUrl(tls ? 'mqtts' : 'mqtt', listenHost, port),
    isConnected: () => true,
    async attach(tenantId, link) {
      links.set(tenantId, link);
      return () => links.delete(tenantId);
    },
    publish: (topic, payload, qos) =>
      aedes.publish({ cmd: 'publish', topic, payload, qos, retain: false, dup: false }, () => {}),
    hangUp: (deviceId) => clients.get(deviceId)?.close(),
    close,
  };
}

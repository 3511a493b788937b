// Where RSMP controllers connect. It checks who they are, agrees versions, and hands each to the tenant that has it.
import { RSMP_VERSION, SIGNAL_LIST_VERSION, versionMessage, type RsmpMessage } from '@traffic/contract/rsmp';
import { createServer as createPlainServer, type Socket } from 'node:net';
import { createServer as createTlsServer, TLSSocket } from 'node:tls';
import { listenOn } from '../listen';
import type { Logger } from '../log';
import type { Settings } from '../settings';
import { RsmpConnection } from './connection';

const HANDSHAKE_PATIENCE_MS = 30_000;
const MAX_CONNECTIONS = 5_000;

/** By site id, who takes a controller's connection once commands may be sent on it. */
export type RsmpSites = Map<string, (connection: RsmpConnection) => void>;

function objectionTo(hello: RsmpMessage, socket: Socket, sites: RsmpSites): string | undefined {
  if (hello.type !== 'Version') return 'The first message must be Version';
  const siteId = hello.siteId[0]?.sId ?? '';
  if (!hello.RSMP.some(({ vers }) => vers === RSMP_VERSION)) return `Only RSMP ${RSMP_VERSION} is supported`;
  if (hello.SXL !== SIGNAL_LIST_VERSION) return `Only signal exchange list ${SIGNAL_LIST_VERSION} is supported`;
  // Otherwise any cabinet's certificate would open every junction.
  if (socket instanceof TLSSocket && socket.getPeerCertificate().subject.CN !== siteId) {
    return `The certificate is not for site ${siteId}`;
  }
  return sites.has(siteId) ? undefined : `Site ${siteId} is not known here`;
}

function greet(socket: Socket, sites: RsmpSites, log: Logger): RsmpConnection {
  const connection = new RsmpConnection(socket, log.child({ address: socket.remoteAddress }));
  const deadline = setTimeout(() => connection.close('The handshake was not completed'), HANDSHAKE_PATIENCE_MS);
  const sendOrClose = (message: object) =>
    connection.send(message).catch(() => connection.close('The handshake was refused'));
  connection.once('close', () => clearTimeout(deadline));

  connection.once('message', (hello) => {
    connection.rejection = objectionTo(hello, socket, sites);
    if (connection.rejection || hello.type !== 'Version') return;
    const siteId = hello.siteId[0]!.sId;
    connection.log = connection.log.child({ siteId });
    void sendOrClose(versionMessage(siteId));

    connection.once('message', ({ type }) => {
      const accept = sites.get(siteId);
      if (type !== 'Watchdog' || !accept) return void (connection.rejection = 'Version must be followed by Watchdog');
      clearTimeout(deadline);
      void sendOrClose({ type: 'Watchdog', wTs: new Date().toISOString() });
      accept(connection);
    });
  });
  return connection;
}

export async function openRsmpListener({ rsmp, tls }: Pick<Settings, 'rsmp' | 'tls'>, sites: RsmpSites, log: Logger) {
  if (!rsmp) return undefined;
  const connections = new Set<RsmpConnection>();
  const accept = (socket: Socket) => {
    const connection = greet(socket, sites, log);
    connections.add(connection.once('close', () => connections.delete(connection)));
  };
  const server = rsmp.clientAuthority
    ? createTlsServer({ ...tls, ca: rsmp.clientAuthority, requestCert: true, minVersion: 'TLSv1.3' }, accept)
    : createPlainServer();
  server.maxConnections = MAX_CONNECTIONS;
  server.on('tlsClientError', ({ message: reason }: Error) => log.warn({ reason }, 'An RSMP connection was closed'));
  server.on('connection', (socket: Socket) => {
    const { remoteAddress: address = '', remoteFamily } = socket;
    if (rsmp.allowed && !rsmp.allowed.check(address, remoteFamily === 'IPv6' ? 'ipv6' : 'ipv4')) {
      log.warn({ address, reason: 'The address is not allowed' }, 'An RSMP connection was closed');
      socket.destroy();
    } else if (!rsmp.clientAuthority) accept(socket);
  });

  return {
    port: await listenOn(server, rsmp.host, rsmp.port, 'TRAFFIC_RSMP_PORT'),
    async close(): Promise<void> {
      server.close();
      for (const connection of connections) connection.close('The server is stopping', 'info');
    },
  };
}

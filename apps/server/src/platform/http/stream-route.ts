// The consoles' WebSocket.
import { API_PREFIX } from '@traffic/contract/endpoint';
import {
  consoleMessageSchema,
  STREAM_PATH,
  STREAM_UNAUTHENTICATED,
  type ConsoleMessage,
  type ServerMessage,
} from '@traffic/contract/stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { WebSocket } from 'ws';
import { tenantOfSecret } from '../secrets';
import { sendOrDrop } from '../tenancy/tenant-stream';
import { FORWARDED_HEADER, locate, type Gate } from './gate';

const HELLO_PATIENCE_MS = 10_000;
const PING_EVERY_MS = 30_000;
const OWNER_CHECK_EVERY_MS = 1_000;
const BAD_MESSAGE = 1008;
const TRY_AGAIN_LATER = 1013;

type Watch = (channels: string[]) => void;

function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}

/** Passes the stream on to the process that owns the tenant, for as long as it does. */
async function relay(socket: WebSocket, token: string, ownerUrl: string, stillOwns: () => boolean): Promise<Watch> {
  const owner = new WebSocket(ownerUrl + API_PREFIX + STREAM_PATH, { headers: { [FORWARDED_HEADER]: '1' } });
  const tell = (message: ConsoleMessage) => owner.send(JSON.stringify(message));
  const ownerCheck = setInterval(() => stillOwns() || owner.terminate(), OWNER_CHECK_EVERY_MS);
  owner.on('message', (data: Buffer) => sendOrDrop(socket, data.toString()));
  owner.on('close', (code) => {
    clearInterval(ownerCheck);
    socket.close(code === STREAM_UNAUTHENTICATED ? code : TRY_AGAIN_LATER);
  });
  socket.on('close', () => owner.terminate());
  await new Promise((opened, failed) => owner.on('open', opened).on('error', failed));
  tell({ type: 'hello', token });
  return (channels) => tell({ type: 'watch', channels });
}

async function join<City>(gate: Gate<City>, socket: WebSocket, request: FastifyRequest, token: string) {
  const tenantId = tenantOfSecret(token);
  const place = await locate(gate, tenantId, request);
  if (typeof place === 'string') return relay(socket, token, place, () => gate.ownerUrlOf(tenantId!) === place);
  const actor = place && (await gate.actorOf(place.city, token));
  if (!place || !actor) return socket.close(STREAM_UNAUTHENTICATED);
  if (socket.readyState !== WebSocket.OPEN) return;

  const { id: userId, role, sessionId } = actor;
  const listener = { socket, userId, role, sessionId, channels: new Set<string>() };
  place.context.stream.add(listener);
  socket.send(JSON.stringify({ type: 'ready' } satisfies ServerMessage));
  return (channels: string[]) => void (listener.channels = new Set(channels));
}

export function serveStream<City>(app: FastifyInstance, gate: Gate<City>): void {
  app.get(API_PREFIX + STREAM_PATH, { websocket: true }, (socket, request) => {
    const helloDeadline = setTimeout(() => socket.terminate(), HELLO_PATIENCE_MS).unref();
    let joined: Promise<Watch | void> | undefined;
    dropWhenSilent(socket);

    socket.on('message', (data: Buffer) => {
      let message: ConsoleMessage;
      try {
        message = consoleMessageSchema.parse(JSON.parse(data.toString()));
      } catch {
        return socket.close(BAD_MESSAGE);
      }
      if (message.type === 'watch') return void joined?.then((watch) => watch?.(message.channels));
      clearTimeout(helloDeadline);
      joined ??= join(gate, socket, request, message.token).catch(() => socket.close(TRY_AGAIN_LATER));
    });
  });
}

// A console's stream, as a test sees it.
import { API_PREFIX } from '@traffic/contract/endpoint';
import { STREAM_PATH, type ServerMessage } from '@traffic/contract/stream';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Resolves once the server has accepted the token. */
export async function openStream(serverUrl: string, token: string) {
  const socket = new WebSocket(serverUrl + API_PREFIX + STREAM_PATH);
  const messages: ServerMessage[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString()) as ServerMessage));
  socket.send(JSON.stringify({ type: 'hello', token }));
  await Promise.race([once(socket, 'message'), closed.then((code) => Promise.reject(new Error(`Closed: ${code}`)))]);
  const watch = (...channels: string[]) => socket.send(JSON.stringify({ type: 'watch', channels }));
  return { socket, messages, closed, watch };
}

// One tenant's open consoles.
import type { Role } from '@traffic/contract/endpoint';
import { channelKey, STREAM_UNAUTHENTICATED, type LiveChannel, type ServerMessage } from '@traffic/contract/stream';
import type { WebSocket } from 'ws';

// Consoles hear of changes one after another, so that a full control room does not read in the same instant, and a
// burst of changes makes each read once. Alerts and live channels do not wait their turn.
const TURN_MS = 40;
const MAX_UNREAD_BYTES = 2 ** 20;
const SERVICE_RESTART = 1012;

export interface StreamListener {
  socket: WebSocket;
  userId: string;
  role: Role;
  sessionId: string;
  channels: Set<string>;
}

export type TenantStream = ReturnType<typeof tenantStream>;

/** Drops a console that has stopped reading; it reconnects and polls. */
export function sendOrDrop(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(text);
}

export function tenantStream() {
  const listeners = new Set<StreamListener>();
  const untold = new Map<StreamListener, Set<string>>();
  const revisions = new Map<string, number>();
  let telling = false;

  function send(wants: (listener: StreamListener) => boolean, compose: () => ServerMessage): void {
    let text: string | undefined;
    for (const listener of listeners) {
      if (wants(listener)) sendOrDrop(listener.socket, (text ??= JSON.stringify(compose())));
    }
  }

  function tellNextInLine(): void {
    const [next] = untold;
    if (!next) return void (telling = false);
    const [listener, topics] = next;
    untold.delete(listener);
    sendOrDrop(listener.socket, JSON.stringify({ type: 'changed', topics: [...topics] } satisfies ServerMessage));
    setTimeout(tellNextInLine, TURN_MS).unref();
  }

  return {
    /** Tells consoles to read these endpoint topics again. Inside a transaction, use `tx.changed`. */
    changed(...topics: string[]): void {
      for (const topic of topics) revisions.set(topic, (revisions.get(topic) ?? 0) + 1);
      for (const listener of listeners) untold.set(listener, new Set([...(untold.get(listener) ?? []), ...topics]));
      if (!telling) setTimeout(tellNextInLine, TURN_MS).unref();
      telling = true;
    },
    /** `read` is called only when somebody is watching. Use '' as the id of a channel for the whole city. */
    push<Data>(channel: LiveChannel<Data>, id: string, read: () => Data): void {
      const key = channelKey(channel, id);
      send(
        ({ channels, role }) => channels.has(key) && channel.access.includes(role),
        () => ({ type: 'live', channel: key, data: read() }),
      );
    },
    sendToUser(userId: string, message: ServerMessage): void {
      send(
        (listener) => listener.userId === userId,
        () => message,
      );
    },
    changeRole(userId: string, role: Role): void {
      for (const listener of listeners) if (listener.userId === userId) listener.role = role;
    },
    signOut(hasEnded: (listener: StreamListener) => boolean): void {
      for (const listener of [...listeners].filter(hasEnded)) {
        listeners.delete(listener);
        listener.socket.close(STREAM_UNAUTHENTICATED);
      }
    },
    add(listener: StreamListener): void {
      listeners.add(listener);
      listener.socket.on('close', () => {
        listeners.delete(listener);
        untold.delete(listener);
      });
    },
    revisionOf: (topic: string) => revisions.get(topic) ?? 0,
    size: () => listeners.size,
    close(): void {
      for (const { socket } of listeners) socket.close(SERVICE_RESTART);
    },
  };
}

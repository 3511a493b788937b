// The server's WebSocket. It only makes news arrive sooner: while it is down, reads poll faster.
import { API_PREFIX } from '@traffic/contract/endpoint';
import { STREAM_PATH, STREAM_UNAUTHENTICATED, type ConsoleMessage, type ServerMessage } from '@traffic/contract/stream';
import { useConnection } from '@/stores/connection';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 20_000;

const watchers = new Map<string, Set<(data: unknown) => void>>();
let socket: WebSocket | undefined;

const send = (message: ConsoleMessage) => socket?.send(JSON.stringify(message));

function sendWatchList() {
  if (useConnection.getState().streamOpen) send({ type: 'watch', channels: [...watchers.keys()] });
}

/** Returns the function that stops watching. */
export function watchChannel(key: string, onData: (data: unknown) => void): () => void {
  watchers.set(key, (watchers.get(key) ?? new Set()).add(onData));
  sendWatchList();
  return () => {
    watchers.get(key)?.delete(onData);
    if (watchers.get(key)?.size === 0) watchers.delete(key);
    sendWatchList();
  };
}

interface StreamHandlers {
  onChanged(topics: string[]): void;
  /** News may have been missed while the stream was down. */
  onReady(): void;
  onRefused(): void;
}

/** Keeps the stream open until the returned function is called. */
export function openStream(serverUrl: string, token: string, handlers: StreamHandlers): () => void {
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function receive(message: ServerMessage) {
    switch (message.type) {
      case 'ready':
        retryMs = FIRST_RETRY_MS;
        useConnection.setState({ streamOpen: true });
        sendWatchList();
        return handlers.onReady();
      case 'changed':
        return handlers.onChanged(message.topics);
      case 'alert':
        return handlers.onChanged(['alerts']);
      case 'live':
        return watchers.get(message.channel)?.forEach((onData) => onData(message.data));
    }
  }

  function connect() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${API_PREFIX}${STREAM_PATH}`);
    socket.onopen = () => send({ type: 'hello', token });
    socket.onmessage = ({ data }) => receive(JSON.parse(data as string) as ServerMessage);
    socket.onclose = ({ code }) => {
      useConnection.setState({ streamOpen: false });
      if (code === STREAM_UNAUTHENTICATED) handlers.onRefused();
      // Jitter keeps a room full of consoles from returning to a restarted server in the same instant.
      retry = setTimeout(connect, retryMs * (0.5 + Math.random()));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    useConnection.setState({ streamOpen: false });
  };
}

// The WebSocket at /api/v1/stream. It only makes news arrive sooner: everything on it can also be polled.
import { z } from 'zod';
import type { OperatorAlert } from './alerts';
import type { Role } from './endpoint';

export const STREAM_PATH = '/stream';

/** The close code for a session that has ended. */
export const STREAM_UNAUTHENTICATED = 4401;

export const consoleMessageSchema = z.discriminatedUnion('type', [
  // Browsers cannot set a header on a WebSocket, and a token in the address would end up in proxy logs.
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  // Replaces the set of live channels, each as made by `channelKey`.
  z.object({ type: z.literal('watch'), channels: z.array(z.string().max(100)).max(200) }),
]);
export type ConsoleMessage = z.infer<typeof consoleMessageSchema>;

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'changed'; topics: string[] }
  | { type: 'alert'; alert: OperatorAlert }
  | { type: 'live'; channel: string; data: unknown };

/** Data that changes every second, such as lamps, sent only to the consoles that are watching it. */
export interface LiveChannel<Data> {
  name: string;
  /** The same as for the endpoint that polls it. Others who watch hear nothing. */
  access: readonly Role[];
  schema: z.ZodType<Data>;
}

export const channelKey = ({ name }: LiveChannel<unknown>, id = ''): string => `${name}:${id}`;

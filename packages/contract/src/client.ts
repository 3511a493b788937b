// The one HTTP client, shared by the console, the simulator and the tests.
import { problemSchema, type Problem } from './common';
import { API_PREFIX, type CallInput, type CallOutput, type Endpoint } from './endpoint';

/** The server answered, and said no. */
export class RefusedCall extends Error {
  override readonly name = 'RefusedCall';

  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export interface Connection {
  serverUrl: string;
  token?: string;
  language?: string;
}

export interface CallOptions {
  /** Repeating a call with the same key returns the first answer and does nothing twice. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: RequestInit['body'];
}

export function urlOf(serverUrl: string, { path }: Endpoint, { params = {}, query = {} }: AnyInput = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)])).toString();
  return `${serverUrl}${API_PREFIX}${filled}${search && `?${search}`}`;
}

/** Throws RefusedCall when the server says no. Any other error means that it could not be reached. */
export async function callEndpoint<Declared extends Endpoint>(
  { serverUrl, token, language }: Connection,
  declared: Declared,
  input?: CallInput<Declared>,
  { idempotencyKey, signal }: CallOptions = {},
): Promise<CallOutput<Declared>> {
  const given = (input ?? {}) as AnyInput;
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (language) headers['accept-language'] = language;
  if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;
  if (declared.body) headers['content-type'] = 'application/json';
  if (declared.upload) headers['content-type'] = 'application/octet-stream';

  const body = declared.body ? JSON.stringify(given.body) : given.file;
  const reply = await fetch(urlOf(serverUrl, declared, given), { method: declared.method, headers, body, signal });
  if (!reply.ok) throw new RefusedCall(reply.status, problemSchema.parse(await reply.json()));
  if (declared.download) return new Uint8Array(await reply.arrayBuffer()) as CallOutput<Declared>;
  return (declared.response ? await reply.json() : undefined) as CallOutput<Declared>;
}

export type Caller = <Declared extends Endpoint>(
  declared: Declared,
  input?: CallInput<Declared>,
  options?: CallOptions,
) => Promise<CallOutput<Declared>>;

export const callerFor =
  (connection: Connection): Caller =>
  (declared, input, options) =>
    callEndpoint(connection, declared, input, options);

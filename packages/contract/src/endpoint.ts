// An endpoint is declared once, here in the contract. The server's route, its access rule, the OpenAPI document and
// the console's typed call all come from that declaration.
import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

export const roles = ['operator', 'supervisor', 'planner'] as const;
export type Role = (typeof roles)[number];

export const keyKinds = ['feed', 'detector', 'device', 'tracker'] as const;
export type KeyKind = (typeof keyKinds)[number];

/** A list of roles, a kind of machine key, or anyone. */
export type Access = readonly Role[] | { key: KeyKind } | 'public';

export const everyRole = roles;
export const controlRoom = ['operator', 'supervisor'] as const;
export const supervisorOnly = ['supervisor'] as const;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under API_PREFIX, with parameters as `:name`. */
  path: string;
  summary: string;
  /** Groups the API docs. When the stream says that a topic changed, the console reads its endpoints again. */
  topic: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** A file as the body, of any content type, handed to the route as it came. */
  upload?: { maxBytes: number };
  /** A JSON reply. With neither this nor `download`, the reply is 204. */
  response?: z.ZodType;
  /** The content type of a reply that is not JSON. */
  download?: string;
  /** Query parameters that may carry the key, for trackers that cannot send a header. */
  keyInQuery?: readonly string[];
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const mayCall = (role: Role, { access }: Endpoint): boolean =>
  access === 'public' || (!('key' in access) && access.includes(role));

type Part<Declared, Name extends string> =
  Declared extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.input<Schema>> : unknown;

/** What a caller passes. */
export type CallInput<Declared extends Endpoint> = Part<Declared, 'params'> &
  Partial<Part<Declared, 'query'>> &
  Part<Declared, 'body'> &
  (Declared extends { upload: object } ? { file: Uint8Array | Blob | string } : unknown);

/** What a caller gets back. */
export type CallOutput<Declared extends Endpoint> = Declared extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : Declared extends { download: string }
    ? Uint8Array
    : undefined;

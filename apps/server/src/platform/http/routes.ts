// What a module sees of HTTP: it answers the endpoints that the contract declares.
import type { CallOutput, Endpoint, KeyKind, Role } from '@traffic/contract/endpoint';
import type { Language } from '@traffic/core/text';
import type { z } from 'zod';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { TenantContext } from '../tenancy/tenant-context';

export interface Actor {
  id: string;
  role: Role;
  displayName: string;
  sessionId: string;
}

export interface KeyHolder {
  kind: KeyKind;
  /** The device or vehicle that the key belongs to; for a feed or detector, the key's own id. */
  subjectId: string;
}

/** The reply of an endpoint that declares `download`. */
export class Download {
  constructor(
    readonly content: Uint8Array | string | NodeJS.ReadableStream,
    readonly options: { fileName?: string; headers?: Record<string, string> } = {},
  ) {}
}

type Parsed<Declared, Name extends string> =
  Declared extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.output<Schema>> : unknown;

type Input<Declared extends Endpoint> = Parsed<Declared, 'params'> &
  Parsed<Declared, 'query'> &
  Parsed<Declared, 'body'> &
  (Declared extends { upload: object } ? { file: Buffer; contentType: string | undefined } : unknown) & {
    language: Language;
  };

type Caller<Declared extends Endpoint> = Declared['access'] extends 'public'
  ? unknown
  : Declared['access'] extends { key: KeyKind }
    ? { key: KeyHolder }
    : { actor: Actor };

type Output<Declared extends Endpoint> = Declared extends { download: string }
  ? Download
  : Declared extends { response: z.ZodType }
    ? CallOutput<Declared>
    : unknown;

type Handler<Declared extends Endpoint, Extra> = (
  call: Input<Declared> & Extra,
) => Output<Declared> | Promise<Output<Declared>>;

export interface Routes<City> {
  /** Runs in the process that owns the caller's tenant. A public endpoint names its tenant in a `:tenantId` parameter. */
  handle<Declared extends Endpoint>(
    declared: Declared,
    handler: Handler<Declared, Caller<Declared> & { city: City; context: TenantContext }>,
    /** `sameForAll` is for a JSON read with no input, whose answer does not depend on who asks. */
    options?: { sameForAll: boolean },
  ): void;
  /** For signing in, when no tenant is known yet. */
  handleWithoutTenant<Declared extends Endpoint & { access: 'public' }>(
    declared: Declared,
    handler: Handler<Declared, { database: Database; clock: Clock; clientAddress: string }>,
  ): void;
}

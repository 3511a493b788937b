// Session tokens and machine keys. Each begins with its tenant's id, so a request finds its tenant with no query.
import { createHash, randomBytes } from 'node:crypto';

const TENANT_BYTES = 16;
const RANDOM_BYTES = 20;
const SECRET_FORM = /^[\w-]{48}$/;

export function newSecret(tenantId: string): string {
  const tenant = Buffer.from(tenantId.replaceAll('-', ''), 'hex');
  return Buffer.concat([tenant, randomBytes(RANDOM_BYTES)]).toString('base64url');
}

export function tenantOfSecret(secret: string): string | undefined {
  if (!SECRET_FORM.test(secret)) return undefined;
  const digits = Buffer.from(secret, 'base64url').toString('hex', 0, TENANT_BYTES);
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Secrets are random, not chosen by people, so a fast hash is enough. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('hex');

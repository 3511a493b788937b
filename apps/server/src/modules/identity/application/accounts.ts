// User rows, and the single-use codes that a supervisor hands over in place of e-mail.
import type { Role } from '@traffic/contract/endpoint';
import type { User } from '@traffic/contract/identity';
import { Refusal } from '@traffic/core/text';
import { DAY_MS } from '@traffic/core/time';
import { isNull } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { hashSecret, isoOf, type Queries } from '../../../platform';
import { users } from '../infrastructure/tables';
import { messages } from '../messages';

const CODE_LIFE_MS = 7 * DAY_MS;
// Nothing that is misread when copied by hand: no 0 or O, no 1, I or L.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export type UserRow = typeof users.$inferSelect;

export const userOf = (row: UserRow): User => ({ ...row, invited: row.passwordHash === null });

export const hashCode = (typed: string): string => hashSecret(typed.toUpperCase().replace(/[\s-]/g, ''));

/** A code, and the columns that store it. The old password stops working at once. */
export function newCode(nowMs: number) {
  const group = () => Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  const code = Array.from({ length: 4 }, group).join('-');
  const expiresAt = isoOf(nowMs + CODE_LIFE_MS);
  return { code, expiresAt, columns: { codeHash: hashCode(code), codeExpiresAt: expiresAt, passwordHash: null } };
}

export interface Invitee {
  email: string;
  displayName: string;
  role: Role;
}

/** Needs a view across tenants, since an account that was removed from a municipality may be invited again. */
export async function invite(queries: Queries, tenantId: string, invitee: Invitee, nowMs: number) {
  const { columns, ...issued } = newCode(nowMs);
  const values = { ...invitee, ...columns, tenantId, active: true };
  const [row] = await queries
    .insert(users)
    .values(values)
    .onConflictDoUpdate({ target: users.email, set: values, setWhere: isNull(users.tenantId) })
    .returning();
  if (!row) throw new Refusal('conflict', messages.emailTaken, 'email');
  return { user: userOf(row), ...issued };
}

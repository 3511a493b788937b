// What only the command line can do: found a municipality, and let in a supervisor who is locked out.
import { Refusal } from '@traffic/core/text';
import { and, eq, isNotNull } from 'drizzle-orm';
import { isoOf, tenants, type Queries } from '../../../platform';
import { writeAuditEntry } from '../../audit';
import { sessions, users } from '../infrastructure/tables';
import { auditLines, messages } from '../messages';
import { invite, newCode } from './accounts';

export interface NewTenant {
  name: string;
  timezone: string;
  supervisorEmail: string;
}

function canonicalZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal('invalid', messages.unknownTimezone(timeZone), 'timezone');
  }
}

export async function createTenant(queries: Queries, wanted: NewTenant, simulated: boolean, nowMs: number) {
  const { name, timezone, supervisorEmail: email } = wanted;
  const [tenant] = await queries
    .insert(tenants)
    .values({ name, timezone: canonicalZone(timezone), simulated, createdAt: isoOf(nowMs) })
    .returning();
  const supervisor = { email, displayName: email.split('@')[0]!, role: 'supervisor' } as const;
  return { tenant: tenant!, ...(await invite(queries, tenant!.id, supervisor, nowMs)) };
}

export async function resetAccount(queries: Queries, email: string, nowMs: number) {
  const { columns, ...issued } = newCode(nowMs);
  const [user] = await queries
    .update(users)
    .set(columns)
    .where(and(eq(users.email, email), users.active, isNotNull(users.tenantId)))
    .returning();
  if (!user) throw new Refusal('not_found', messages.noSuchAccount);
  // Expired rather than deleted, so that a running server finds them and closes their streams.
  await queries
    .update(sessions)
    .set({ expiresAt: isoOf(nowMs) })
    .where(eq(sessions.userId, user.id));
  const summary = auditLines.codeIssued(user.displayName);
  await writeAuditEntry(queries, user.tenantId!, nowMs, { actor: null, action: 'user.code', refId: user.id, summary });
  return issued;
}

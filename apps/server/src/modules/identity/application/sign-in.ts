// Signing in by password or by code. No tenant is known yet, so any process does this.
import { hash } from '@node-rs/argon2';
import { Refusal, type Phrase } from '@traffic/core/text';
import { DAY_MS } from '@traffic/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { hashSecret, isoOf, newSecret, tenants, type Clock, type Database, type Queries } from '../../../platform';
import { writeAuditEntry } from '../../audit';
import { sessions, users } from '../infrastructure/tables';
import { auditLines, messages } from '../messages';
import { hashCode, userOf, type UserRow } from './accounts';
import { limitedPasswordCheck } from './password-tries';

const SESSION_LIFE_MS = 30 * DAY_MS;

interface Attempt {
  database: Database;
  clock: Clock;
}

async function openSession(queries: Queries, user: UserRow, nowMs: number, action: string, summary: Phrase) {
  const { tenantId } = user;
  if (!tenantId) throw new Refusal('forbidden', messages.notAssigned);
  if (!user.active) throw new Refusal('forbidden', messages.deactivated);
  const token = newSecret(tenantId);
  await queries
    .insert(sessions)
    .values({ tenantId, userId: user.id, tokenHash: hashSecret(token), expiresAt: isoOf(nowMs + SESSION_LIFE_MS) });
  await writeAuditEntry(queries, tenantId, nowMs, { actor: user, action, refId: user.id, summary });
  const [tenant] = await queries.select().from(tenants).where(eq(tenants.id, tenantId));
  return { token, user: userOf(user), tenant: tenant!, serverTime: isoOf(nowMs) };
}

export function passwordSignIn() {
  const isRight = limitedPasswordCheck();
  let decoyHash: Promise<string> | undefined;

  return async ({ database, clock }: Attempt, clientAddress: string, email: string, password: string) => {
    // By address as well as account, so that a stranger cannot lock an operator out of a shift.
    const caller = `${clientAddress} ${email}`;
    const [user] = await database.asSystem((queries) => queries.select().from(users).where(eq(users.email, email)));
    // An unknown e-mail takes as long to refuse as a wrong password.
    const storedHash = user?.passwordHash ?? (await (decoyHash ??= hash(newSecret(''))));
    const wrong = new Refusal('unauthenticated', messages.wrongSignIn);
    if (!(await isRight(caller, storedHash, password)) || !user) throw wrong;

    return database.asSystem(async (queries) => {
      // The account may have been reset or deactivated while the password was being checked.
      const unchanged = and(eq(users.id, user.id), eq(users.passwordHash, storedHash));
      const [current] = await queries.select().from(users).where(unchanged).for('share');
      if (!current) throw wrong;
      return openSession(queries, current, clock.now(), 'user.signed_in', auditLines.signedIn);
    });
  };
}

export async function redeemCode({ database, clock }: Attempt, code: string, password: string, displayName?: string) {
  const passwordHash = await hash(password);
  return database.asSystem(async (queries) => {
    const [user] = await queries
      .update(users)
      .set({ passwordHash, displayName, codeHash: null, codeExpiresAt: null })
      .where(and(eq(users.codeHash, hashCode(code)), gt(users.codeExpiresAt, isoOf(clock.now()))))
      .returning();
    if (!user) throw new Refusal('invalid', messages.badCode, 'code');
    return openSession(queries, user, clock.now(), 'user.password_set', auditLines.passwordSet);
  });
}

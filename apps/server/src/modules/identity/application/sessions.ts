// Who a bearer token belongs to. Every change to a user passes through this process, so its cache is never stale.
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { hashSecret, isoOf, type Actor, type TenantContext, type Tx } from '../../../platform';
import { sessions, users } from '../infrastructure/tables';

// Also how soon a reset from the command line, which is another process, takes effect.
const SWEEP_EVERY_MS = 60_000;

export type Sessions = ReturnType<typeof sessionsOf>;

export function sessionsOf(context: TenantContext) {
  const nowIso = () => isoOf(context.clock.now());
  const actors = new LRUCache<string, Actor>({ max: 10_000 });
  let changes = 0;

  function forgetAll(tx: Tx): void {
    tx.afterCommit(() => {
      changes++;
      actors.clear();
    });
  }

  async function end(tx: Tx, which: SQL | undefined): Promise<void> {
    const ended = await tx.delete(sessions).where(which).returning({ id: sessions.id });
    if (ended.length === 0) return;
    forgetAll(tx);
    tx.afterCommit(() => context.stream.signOut(({ sessionId }) => ended.some(({ id }) => id === sessionId)));
  }

  context.every(SWEEP_EVERY_MS, () => context.transaction((tx) => end(tx, lte(sessions.expiresAt, nowIso()))));

  async function actorOf(token: string): Promise<Actor | undefined> {
    const tokenHash = hashSecret(token);
    const cached = actors.get(tokenHash);
    if (cached) return cached;
    const changesBefore = changes;
    const [actor] = await context.transaction((tx) =>
      tx
        .select({ id: users.id, role: users.role, displayName: users.displayName, sessionId: sessions.id })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, nowIso()), users.active)),
    );
    if (changes !== changesBefore) return actorOf(token);
    if (actor) actors.set(tokenHash, actor);
    return actor;
  }

  return {
    actorOf,
    forgetAll,
    endOne: (tx: Tx, sessionId: string) => end(tx, eq(sessions.id, sessionId)),
    endAllOf: (tx: Tx, userId: string, exceptSessionId?: string) =>
      end(tx, and(eq(sessions.userId, userId), exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined)),
  };
}

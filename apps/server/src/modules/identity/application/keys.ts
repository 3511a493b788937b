// Machine keys. They are checked from memory, so a tracker's fix never waits for the database.
import type { KeyKind } from '@traffic/contract/endpoint';
import { eq } from 'drizzle-orm';
import { hashSecret, isoOf, newSecret, type KeyHolder, type TenantContext, type Tx } from '../../../platform';
import { machineKeys } from '../infrastructure/tables';

type KeyRow = typeof machineKeys.$inferSelect;

const usesBroker = (kind: KeyKind | undefined) => kind === 'device' || kind === 'tracker';

export async function keysOf(context: TenantContext) {
  const bySubject = new Map<string, KeyRow>();
  const byHash = new Map<string, KeyRow>();

  function forget(subjectId: string): void {
    byHash.delete(bySubject.get(subjectId)?.secretHash ?? '');
    if (bySubject.delete(subjectId)) context.broker.hangUp(subjectId);
  }
  function remember(key: KeyRow): void {
    forget(key.id);
    bySubject.set(key.id, key);
    byHash.set(key.secretHash, key);
  }
  function holderOf(secret: string): KeyHolder | undefined {
    const key = byHash.get(hashSecret(secret));
    return key && { kind: key.kind, subjectId: key.id };
  }

  (await context.transaction((tx) => tx.select().from(machineKeys))).forEach(remember);
  const isAdmitted = (subjectId: string) => usesBroker(bySubject.get(subjectId)?.kind);
  context.broker.useCredentials({
    isAdmitted,
    verify: (subjectId, secret) => isAdmitted(subjectId) && holderOf(secret)?.subjectId === subjectId,
  });

  return {
    holderOf,
    get: (subjectId: string) => bySubject.get(subjectId),
    all: () => [...bySubject.values()],

    /** Returns the secret, which is not stored. It replaces any earlier one of the same device or vehicle. */
    async issue(tx: Tx, { kind, subjectId, name }: KeyHolder & { name: string }): Promise<string> {
      const secret = newSecret(tx.tenantId);
      const values = {
        id: subjectId,
        kind,
        name,
        secretHash: hashSecret(secret),
        createdAt: isoOf(context.clock.now()),
      };
      const [key] = await tx
        .insert(machineKeys)
        .values(values)
        .onConflictDoUpdate({ target: machineKeys.id, set: values })
        .returning();
      if (usesBroker(kind)) await context.broker.admit(subjectId, secret);
      tx.afterCommit(() => remember(key!));
      return secret;
    },

    async revoke(tx: Tx, subjectId: string): Promise<void> {
      const [key] = await tx.delete(machineKeys).where(eq(machineKeys.id, subjectId)).returning();
      if (usesBroker(key?.kind)) await context.broker.expel(subjectId);
      tx.afterCommit(() => forget(subjectId));
    },
  };
}

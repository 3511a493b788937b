// Who controls which tenant, as rows in the database. Time is the database's, so processes need no common clock.
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { leases, processes, tenants } from '../database/tables';

export const LEASE_MS = 5_000;

const now = sql`clock_timestamp()`;
const holderIsAlive = and(eq(processes.id, leases.processId), gt(processes.aliveUntil, now));

export async function reportAlive(queries: Queries, id: string, url: string): Promise<void> {
  const aliveUntil = sql`${now} + ${`${LEASE_MS} milliseconds`}::interval`;
  await queries
    .insert(processes)
    .values({ id, url, aliveUntil })
    .onConflictDoUpdate({ target: processes.id, set: { aliveUntil } });
}

export const livingProcesses = (queries: Queries) =>
  queries.select({ id: processes.id }).from(processes).where(gt(processes.aliveUntil, now));

/** Every tenant, with the living process that holds it, if one does. */
export const readLeases = (queries: Queries) =>
  queries
    .select({ tenant: tenants, epoch: leases.epoch, holder: processes })
    .from(tenants)
    .leftJoin(leases, eq(leases.tenantId, tenants.id))
    .leftJoin(processes, holderIsAlive)
    .orderBy(tenants.createdAt);

/** Returns the new epoch, or nothing if another process was quicker. */
export async function takeLease(queries: Queries, tenantId: string, processId: string, seenEpoch: number | null) {
  // Never below the time in seconds, so devices also accept a database restored from an old backup.
  const floor = sql`extract(epoch from ${now})::bigint`;
  const [taken] = await queries
    .insert(leases)
    .values({ tenantId, processId, epoch: floor })
    .onConflictDoUpdate({
      target: leases.tenantId,
      set: { processId, epoch: sql`greatest(${leases.epoch} + 1, ${floor})` },
      setWhere: seenEpoch === null ? isNull(leases.epoch) : eq(leases.epoch, seenEpoch),
    })
    .returning({ epoch: leases.epoch });
  return taken?.epoch;
}

export async function giveUpLease(queries: Queries, tenantId: string, processId: string): Promise<void> {
  await queries
    .update(leases)
    .set({ processId: null })
    .where(and(eq(leases.tenantId, tenantId), eq(leases.processId, processId)));
}

/** A frozen process keeps its row locks until its connections end. */
export async function endDeadProcesses(queries: Queries): Promise<void> {
  await queries.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE usename = current_user AND application_name IN (SELECT id::text FROM ${processes} WHERE alive_until < ${now})`);
  await queries.delete(processes).where(lt(processes.aliveUntil, sql`${now} - interval '1 hour'`));
}

export async function withdrawProcess(queries: Queries, id: string): Promise<void> {
  await queries.delete(processes).where(eq(processes.id, id));
}

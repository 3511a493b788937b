// Transactions over either driver.
import { Refusal } from '@traffic/core/text';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import { z } from 'zod';
import { messages } from '../messages';
import type { Driver, SqlConnection } from './driver';

export type Queries = Omit<PgRemoteDatabase, 'transaction'>;

/** One tenant's transaction. Never start another inside it: pass it on. */
export interface Tx extends Queries {
  tenantId: string;
  /** Runs once the change is safely stored, and not at all if it is rolled back. */
  afterCommit(task: () => unknown): void;
  /** Tells open consoles, after the commit, to read these endpoint topics again. */
  changed(...topics: string[]): void;
}

export interface TenantScope {
  tenantId: string;
  /** The commit is refused unless this is still the tenant's lease. */
  epoch: number;
  /** Skips row-level security, for the rare change that crosses tenants. */
  acrossTenants?: boolean;
  /** The connection was lost during the commit of a change, which may or may not have been stored. */
  onDoubt?(): void;
}

export type Database = ReturnType<typeof databaseOn>;

const DISK_FULL = '53100';
// The embedded database turns read-only when the disk is nearly full.
const READ_ONLY = '25006';
const LEASE_LOST = 'TL001';

const queriesOn = (connection: Pick<SqlConnection, 'query'>): Queries =>
  drizzle(
    async (text, params, method) => ({
      rows: await connection.query(text, params, method === 'all' ? 'arrays' : 'objects'),
    }),
    { casing: 'snake_case' },
  );

function explain(error: unknown, { embedded }: Driver): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof Refusal) return cause;
  const code = (cause as { code?: unknown } | undefined)?.code;
  if (code === DISK_FULL || (code === READ_ONLY && embedded)) return new Refusal('unavailable', messages.diskFull);
  if (code === LEASE_LOST) return new Refusal('unavailable', messages.changingOwner);
  return error;
}

export function databaseOn(driver: Driver) {
  const transact = <Result>(
    { begin = 'BEGIN', commit = 'COMMIT', onDoubt }: { begin?: string; commit?: string } & Pick<TenantScope, 'onDoubt'>,
    work: (queries: Queries) => Promise<Result>,
  ) =>
    driver.withConnection(async (connection) => {
      let wrote = false;
      const query: SqlConnection['query'] = (text, params, rowsAs) => {
        wrote ||= !text.startsWith('select');
        return connection.query(text, params, rowsAs);
      };
      try {
        await connection.run(begin);
        const result = await work(queriesOn({ query }));
        await connection.run(commit).catch((error: unknown) => {
          // A driver refuses only when it has lost the connection. Any other error is the database's own answer.
          if (wrote && error instanceof Refusal) onDoubt?.();
          throw error;
        });
        return result;
      } catch (error) {
        // On a lost connection this fails too, and the first error says more.
        await connection.run('ROLLBACK').catch(() => {});
        throw explain(error, driver);
      }
    });

  return {
    driver,
    /** Sees every tenant. For signing in and running the installation only. */
    asSystem: <Result>(work: (queries: Queries) => Promise<Result>) => transact({}, work),

    asTenant<Result>(
      { tenantId, epoch, acrossTenants, onDoubt }: TenantScope,
      work: (queries: Queries) => Promise<Result>,
    ) {
      // Written into the script to save round trips, so checked first.
      const tenant = `'${z.uuid().parse(tenantId)}'`;
      const role = acrossTenants ? '' : 'SET LOCAL ROLE traffic_tenant;';
      const begin = `BEGIN; ${role} SET LOCAL traffic.tenant = ${tenant}`;
      const commit = `RESET ROLE; SELECT require_lease(${tenant}, ${epoch}); COMMIT`;
      return transact({ begin, commit, onDoubt }, work);
    },
  };
}

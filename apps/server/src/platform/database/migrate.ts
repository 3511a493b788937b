// Brings a database up to this version, and refuses one that a newer version has written.
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { fileURLToPath } from 'node:url';
import { cannotStart } from '../messages';
import type { Queries } from './database';

// The build puts the folder beside the bundle; tests run from the sources.
const FOLDER = import.meta.url.endsWith('.ts') ? '../../../migrations' : './migrations';
const MIGRATION_LOCK = 7_426_001;

/** Each migration's statements. The format version of a database is how many it has had. */
const readMigrations = (): string[][] =>
  readMigrationFiles({ migrationsFolder: fileURLToPath(new URL(FOLDER, import.meta.url)) }).map((file) => file.sql);

async function storedVersionOf(queries: Queries): Promise<number> {
  const [table] = await queries.execute(sql`SELECT 1 WHERE to_regclass('meta.migrations') IS NOT NULL`);
  if (!table) return 0;
  const [row] = await queries.execute<{ version: number | null }>(
    sql`SELECT max(version) AS version FROM meta.migrations`,
  );
  return row?.version ?? 0;
}

/** No other process can change the format until this transaction ends. */
export async function formatVersionOf(queries: Queries): Promise<number> {
  await queries.execute(sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await queries.execute(sql`CREATE SCHEMA IF NOT EXISTS meta`);
  await queries.execute(sql`CREATE TABLE IF NOT EXISTS meta.migrations (version integer PRIMARY KEY)`);
  return storedVersionOf(queries);
}

export function refuseNewerFormat(what: string, version: number): void {
  const known = readMigrations().length;
  if (version <= known) return;
  throw cannotStart(`${what} is from a newer version (format ${version}; this version reads up to ${known})`);
}

/** Runs inside one transaction, so a failure leaves the database as it was. */
export async function migrate(queries: Queries, upToVersion = Infinity): Promise<void> {
  // A backup holds the lock for as long as it runs, and a server that restarts meanwhile must not wait for it.
  if ((await storedVersionOf(queries)) === readMigrations().length) return;
  const current = await formatVersionOf(queries);
  refuseNewerFormat('The database', current);
  for (const [index, statements] of readMigrations().slice(current, upToVersion).entries()) {
    for (const statement of statements) await queries.execute(sql.raw(statement));
    await queries.execute(sql`INSERT INTO meta.migrations VALUES (${current + index + 1})`);
  }
}

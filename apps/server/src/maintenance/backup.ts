// Writes everything stored to one file, from a single snapshot.
import { getTableName, sql } from 'drizzle-orm';
import { createWriteStream, existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { CLICKHOUSE_MARKER_TABLE, historyRowsInClickHouse } from '../modules/traffic';
import type { Queries, Settings } from '../platform';
import { formatVersionOf } from '../platform/database/migrate';
import { connectDatabase } from '../platform/database/open-database';
import { leases, processes } from '../platform/database/tables';
import { cannotStart } from '../platform/messages';
import { headerSchema, linesOf, readHeader, tableLine } from './backup-file';
import { readTables } from './catalogue';
import { withData, type DataLocation } from './data-location';

// These describe the running installation, not the city.
const LEFT_OUT: string[] = [getTableName(leases), getTableName(processes), CLICKHOUSE_MARKER_TABLE];
const FETCH_BYTES = 8 * 2 ** 20;
const MOST_ROWS_A_FETCH = 2_000;

async function* rowsOf(queries: Queries, table: string): AsyncIterable<string> {
  await queries.execute(
    sql`DECLARE reader NO SCROLL CURSOR FOR SELECT to_jsonb(t)::text AS row FROM ${sql.identifier(table)} t`,
  );
  // Rows run from a hundred bytes to megabytes, so each fetch is sized by the last.
  for (let count = 1; ;) {
    const rows = await queries.execute<{ row: string }>(sql.raw(`FETCH ${count} FROM reader`));
    if (rows.length === 0) break;
    yield* rows.map(({ row }) => row);
    const longest = Math.max(...rows.map(({ row }) => row.length));
    count = Math.min(MOST_ROWS_A_FETCH, 2 * count, Math.ceil(FETCH_BYTES / longest));
  }
  await queries.execute(sql`CLOSE reader`);
}

async function* backupLines(queries: Queries, settings: Settings, version: number): AsyncIterable<string> {
  yield JSON.stringify(headerSchema.parse({ format: 'traffic-backup', version, madeAt: new Date().toISOString() }));
  for (const { name } of await readTables(queries)) {
    if (LEFT_OUT.includes(name)) continue;
    yield tableLine(name);
    yield* rowsOf(queries, name);
  }
  for await (const { table, rows } of historyRowsInClickHouse(queries, settings.clickhouseUrl)) {
    yield tableLine(table);
    yield* rows.map((row) => JSON.stringify({ ...row, data: `\\x${Buffer.from(row.data).toString('hex')}` }));
  }
}

async function* terminated(lines: AsyncIterable<string>): AsyncIterable<string> {
  for await (const line of lines) yield `${line}\n`;
}

export async function backUp(location: DataLocation, file: string): Promise<void> {
  const nothingStored = cannotStart(
    `Nothing is stored in ${location.environment.DATABASE_URL ? 'that database' : location.dataDir}`,
  );
  if (!location.environment.DATABASE_URL && !existsSync(join(location.dataDir, 'database'))) throw nothingStored;
  if (statSync(file, { throwIfNoEntry: false })?.size && !(await readHeader(linesOf(file)))) {
    throw cannotStart(`${file} exists and is not a backup, so it was left alone`);
  }

  // An earlier backup of the same name is replaced only by a whole one.
  const partFile = `${file}.part`;
  try {
    await withData(location, connectDatabase, async (queries, settings) => {
      await queries.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ`);
      const version = await formatVersionOf(queries);
      if (version === 0) throw nothingStored;
      await pipeline(
        terminated(backupLines(queries, settings, version)),
        createGzip({ level: constants.Z_BEST_SPEED }),
        createWriteStream(partFile, { mode: 0o600, flush: true }),
      );
    });
    await rename(partFile, file);
  } finally {
    await rm(partFile, { force: true });
  }
}

// Loads a backup into an empty database, all or nothing, and brings it up to this version.
import { sql } from 'drizzle-orm';
import { tenants, type Queries } from '../platform';
import { formatVersionOf, migrate, refuseNewerFormat } from '../platform/database/migrate';
import { connectDatabase } from '../platform/database/open-database';
import { installation } from '../platform/database/tables';
import { cannotStart } from '../platform/messages';
import { linesOf, readHeader, tableOfLine } from './backup-file';
import { advanceSequences, readTables } from './catalogue';
import { withData, type DataLocation } from './data-location';

const BATCH_BYTES = 4 * 2 ** 20;

type Table = Awaited<ReturnType<typeof readTables>>[number];

/** History from ClickHouse comes last, and replaces rows with the same key. */
async function upsert(queries: Queries, { name, columns, primaryKey }: Table, rows: string[]): Promise<void> {
  const list = (names: string[], prefix = '') =>
    sql.join(
      names.map((column) => sql`${sql.raw(prefix)}${sql.identifier(column)}`),
      sql`, `,
    );
  const table = sql.identifier(name);
  const replace = sql`ON CONFLICT (${list(primaryKey)}) DO UPDATE SET (${list(columns)}) = ROW(${list(columns, 'excluded.')})`;
  await queries.execute(sql`
    INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, ${`[${rows.join()}]`}::text::jsonb)
    ${primaryKey.length > 0 ? replace : sql``}`);
}

async function loadRows(queries: Queries, lines: AsyncIterable<string>): Promise<void> {
  const tables = await readTables(queries);
  let table: Table | undefined;
  let batch: string[] = [];
  let batchBytes = 0;
  async function flush(): Promise<void> {
    if (batch.length > 0) await upsert(queries, table!, batch);
    [batch, batchBytes] = [[], 0];
  }

  for await (const line of lines) {
    const name = tableOfLine(line);
    if (name !== undefined) {
      await flush();
      table = tables.find((candidate) => candidate.name === name);
      if (!table) throw cannotStart(`The backup holds a table "${name}" that its format does not have`);
    } else {
      batch.push(line);
      if ((batchBytes += line.length) > BATCH_BYTES) await flush();
    }
  }
  await flush();
}

export async function restore(location: DataLocation, file: string): Promise<void> {
  const lines = linesOf(file);
  const header = await readHeader(lines);
  if (!header) throw cannotStart(`${file} is not a backup made by "traffic backup"`);
  refuseNewerFormat('The backup', header.version);

  await withData(location, connectDatabase, async (queries) => {
    const existing = await formatVersionOf(queries);
    if (existing > header.version || (existing > 0 && (await queries.$count(tenants)) > 0)) {
      throw cannotStart('The target is already in use; restore into a new data folder or an empty database');
    }
    await migrate(queries, header.version);
    await queries.delete(installation);
    await loadRows(queries, lines).catch((error: NodeJS.ErrnoException) => {
      throw error.code?.startsWith('Z_')
        ? cannotStart(`${file} is damaged or cut short, so nothing was restored`)
        : error;
    });
    await advanceSequences(queries);
    await migrate(queries);
  });
}

// What the database itself says of its tables, so that a new table is backed up without anyone listing it.
import { sql } from 'drizzle-orm';
import type { Queries } from '../platform';

interface TableFacts extends Record<string, unknown> {
  name: string;
  columns: string[];
  primaryKey: string[];
  refersTo: string[];
}

/** Every table, after those that it refers to. */
export async function readTables(queries: Queries): Promise<TableFacts[]> {
  const waiting = await queries.execute<TableFacts>(sql`
    SELECT relname::text AS name,
      ARRAY(SELECT attname::text FROM pg_attribute WHERE attrelid = t.oid AND attnum > 0 AND NOT attisdropped) AS columns,
      ARRAY(SELECT attname::text FROM pg_index JOIN pg_attribute ON attrelid = indrelid AND attnum = ANY (indkey)
        WHERE indrelid = t.oid AND indisprimary) AS "primaryKey",
      ARRAY(SELECT confrelid::regclass::text FROM pg_constraint
        WHERE conrelid = t.oid AND contype = 'f' AND confrelid <> t.oid) AS "refersTo"
    FROM pg_class t WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY relname`);
  const ordered: TableFacts[] = [];
  while (waiting.length > 0) {
    const next = waiting.findIndex(({ refersTo }) => !waiting.some(({ name }) => refersTo.includes(name)));
    ordered.push(...waiting.splice(next, 1));
  }
  return ordered;
}

/** After rows were inserted with their own numbers, new rows must be numbered above them. */
export async function advanceSequences(queries: Queries): Promise<void> {
  const numbered = await queries.execute<{ table: string; column: string; sequence: string }>(sql`
    SELECT * FROM (
      SELECT table_name::text AS "table", column_name::text AS "column",
        pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) AS sequence
      FROM information_schema.columns WHERE table_schema = 'public'
    ) AS every_column WHERE sequence IS NOT NULL`);
  for (const { table, column, sequence } of numbered) {
    await queries.execute(
      sql`SELECT setval(${sequence}, max(${sql.identifier(column)})) FROM ${sql.identifier(table)}`,
    );
  }
}

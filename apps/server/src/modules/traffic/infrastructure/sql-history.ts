// History in the database's own tables.
import { and, between, gte, lt, sql, type Column } from 'drizzle-orm';
import type { Queries } from '../../../platform';
import type { Chunk } from '../domain/history/chunk';
import type { ChunkQuery, HistoryStore } from '../domain/history/history-store';
import { readingFrames, readingTiles } from './tables';

export type Transact = <Result>(work: (queries: Queries) => Promise<Result>) => Promise<Result>;

export const historyTables = { frames: readingFrames, tiles: readingTiles };

// Well under the limit on a statement's parameters.
const ROWS_PER_STATEMENT = 2000;

export function* inBatches<Row>(rows: readonly Row[]): Iterable<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
}

export const matching = (table: { period: Column; part: Column }, { fromPeriod, toPeriod, parts }: ChunkQuery) =>
  and(
    gte(table.period, fromPeriod),
    lt(table.period, toPeriod),
    // With no statistics yet, the planner uses an index for a range but not for a list.
    parts && between(table.part, parts[0] ?? 0, parts.at(-1) ?? 0),
    parts && sql`${table.part} = any(${sql.param(parts)}::int[])`,
  );

export const sqlHistory = (transact: Transact): HistoryStore => ({
  read(kind, query): Promise<Chunk[]> {
    const table = historyTables[kind];
    const { period, part, data } = table;
    return transact((tx) => tx.select({ period, part, data }).from(table).where(matching(table, query)));
  },

  write: (kind, chunks) =>
    transact(async (tx) => {
      const table = historyTables[kind];
      for (const batch of inBatches(chunks)) {
        await tx
          .insert(table)
          .values(batch)
          .onConflictDoUpdate({
            target: [table.tenantId, table.period, table.part],
            set: { data: sql`excluded.data` },
          });
      }
    }),

  forgetBefore: (kind, period) =>
    transact(async (tx) => {
      await tx.delete(historyTables[kind]).where(lt(historyTables[kind].period, period));
    }),
});

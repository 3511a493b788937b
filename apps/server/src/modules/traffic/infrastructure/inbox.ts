// Every delivery is appended here, in the database, before it is acknowledged. Nothing is read or merged on that path.
import { HOURS_PER_DAY } from '@traffic/core/time';
import { inArray, lt, sql } from 'drizzle-orm';
import type { Queries } from '../../../platform';
import type { Chunk } from '../domain/history/chunk';
import type { ChunkQuery } from '../domain/history/history-store';
import { inBatches, matching } from './sql-history';
import { feedProgress, readingInbox } from './tables';

/** The database cuts the rows out of one value. A parameter for each would hold up signal control while it was built. */
function insertJoined(tx: Queries, chunks: Chunk[]) {
  const column = (read: (chunk: Chunk) => number) => sql`${sql.param(chunks.map(read))}::int[]`;
  let end = 1;
  const starts = column(({ data }) => (end += data.length) - data.length);
  return tx.execute(sql`
    insert into ${readingInbox} (period, part, data)
    select period, part, substring(${Buffer.concat(chunks.map(({ data }) => data))}::bytea from start for size)
    from unnest(${column(({ period }) => period)}, ${column(({ part }) => part)}, ${starts}, ${column(({ data }) => data.length)})
      as chunk (period, part, start, size)`);
}

export async function appendToInbox(tx: Queries, chunks: readonly Chunk[], latestMinute: number): Promise<void> {
  for (const batch of inBatches(chunks)) await insertJoined(tx, batch);
  await tx
    .insert(feedProgress)
    .values({ latestMinute })
    .onConflictDoUpdate({
      target: feedProgress.tenantId,
      set: { latestMinute: sql`greatest(${feedProgress.latestMinute}, excluded.latest_minute)` },
    });
}

export const latestMinuteStored = async (tx: Queries): Promise<number | undefined> =>
  (await tx.select().from(feedProgress))[0]?.latestMinute;

/** In the order delivered. */
export function readInbox(tx: Queries, query: ChunkQuery) {
  const { sequence, period, part, data } = readingInbox;
  return tx
    .select({ sequence, period, part, data })
    .from(readingInbox)
    .where(matching(readingInbox, query))
    .orderBy(sequence);
}

/** Each day and block with something waiting from before this hour. */
export function waitingBefore(tx: Queries, hour: number) {
  const day = sql<number>`${readingInbox.period} / ${sql.raw(String(HOURS_PER_DAY))}`.mapWith(Number);
  return tx.selectDistinct({ day, block: readingInbox.part }).from(readingInbox).where(lt(readingInbox.period, hour));
}

export async function clearFromInbox(tx: Queries, rows: readonly { sequence: number }[]): Promise<void> {
  for (const batch of inBatches(rows.map(({ sequence }) => sequence))) {
    await tx.delete(readingInbox).where(inArray(readingInbox.sequence, batch));
  }
}

// Picks where a tenant's history lives, and moves it into ClickHouse when that is first switched on or after a restore.
import { Refusal } from '@traffic/core/text';
import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../../platform';
import { chunkKinds, type HistoryStore } from '../domain/history/history-store';
import { messages } from '../messages';
import { clickHouseHistory } from './clickhouse/clickhouse-history';
import { historyTables, sqlHistory } from './sql-history';
import { historyInClickhouse } from './tables';

const CHUNKS_PER_MOVE = { frames: 32, tiles: 2000 };

async function moveInto(target: HistoryStore, { transaction }: TenantContext) {
  // Proves that ClickHouse answers before the tenant is tied to it.
  await target.read('tiles', { fromPeriod: 0, toPeriod: 1 });
  await transaction((tx) => tx.insert(historyInClickhouse).values({}).onConflictDoNothing());
  for (const kind of chunkKinds) {
    const table = historyTables[kind];
    for (;;) {
      const readAtMs = Date.now();
      const chunks = await transaction((tx) => tx.select().from(table).limit(CHUNKS_PER_MOVE[kind]));
      if (chunks.length === 0) break;
      await target.write(kind, chunks, readAtMs);
      const keys = chunks.map(({ period, part }) => sql`(${period}::int, ${part}::int)`);
      await transaction((tx) =>
        tx.delete(table).where(sql`(${table.period}, ${table.part}) in (values ${sql.join(keys, sql`, `)})`),
      );
    }
  }
}

async function open(context: TenantContext): Promise<HistoryStore> {
  const { settings, tenant, transaction } = context;
  if (settings.clickhouseUrl) {
    const store = clickHouseHistory(settings.clickhouseUrl, tenant.id);
    await moveInto(store, context);
    return store;
  }
  const elsewhere = await transaction((tx) => tx.select().from(historyInClickhouse));
  if (elsewhere.length > 0) throw new Refusal('unavailable', messages.clickHouseNotSet);
  return sqlHistory(transaction);
}

/** Opens the store on first use, so that a server starts, and takes readings, while ClickHouse is away. */
export function historyOnDemand(context: TenantContext): () => Promise<HistoryStore> {
  let opening: Promise<HistoryStore> | undefined;
  return () =>
    (opening ??= open(context).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}

// Lets a backup hold history that is not in the database.
import { Refusal } from '@traffic/core/text';
import { getTableName } from 'drizzle-orm';
import type { Queries } from '../../../../platform';
import { chunkKinds } from '../../domain/history/history-store';
import { messages } from '../../messages';
import { historyTables } from '../sql-history';
import { historyInClickhouse } from '../tables';
import { clickHouseHistory } from './clickhouse-history';

/** A backup leaves this table out: restored history is in the database until a server moves it to ClickHouse again. */
export const CLICKHOUSE_MARKER_TABLE = getTableName(historyInClickhouse);

export interface HistoryRows {
  table: string;
  rows: { tenant_id: string; period: number; part: number; data: Uint8Array }[];
}

/**
 * Every tenant's history in ClickHouse, as rows of the database's own history tables. Read it after those tables and
 * the inbox, so that an hour being rolled up is not missed, and let these rows replace any with the same key.
 */
export async function* historyRowsInClickHouse(
  everyTenant: Queries,
  url: string | undefined,
): AsyncIterable<HistoryRows> {
  for (const { tenantId } of await everyTenant.select().from(historyInClickhouse)) {
    if (!url) throw new Refusal('unavailable', messages.clickHouseNotSet);
    const store = clickHouseHistory(url, tenantId);
    for (const kind of chunkKinds) {
      for await (const chunks of store.scan(kind)) {
        yield {
          table: getTableName(historyTables[kind]),
          rows: chunks.map((chunk) => ({ tenant_id: tenantId, ...chunk })),
        };
      }
    }
  }
}

import { index, integer, primaryKey } from 'drizzle-orm/pg-core';
import { bytes, sequence, tenantTable } from '../../../platform';

const chunkColumns = () => ({ period: integer().notNull(), part: integer().notNull(), data: bytes().notNull() });

/** Deliveries as they came, until their hour is rolled up. A later row overrides an earlier one. */
export const readingInbox = tenantTable(
  'reading_inbox',
  { sequence: sequence().primaryKey(), ...chunkColumns() },
  (table) => [index().on(table.tenantId, table.period, table.part)],
);

// Frames are read by hour and tiles by road, so each is keyed that way first.
export const readingFrames = tenantTable('reading_frames', chunkColumns(), (table) => [
  primaryKey({ columns: [table.tenantId, table.period, table.part] }),
]);

export const readingTiles = tenantTable('reading_tiles', chunkColumns(), (table) => [
  primaryKey({ columns: [table.tenantId, table.part, table.period] }),
]);

export const feedProgress = tenantTable('feed_progress', { latestMinute: integer().notNull() }, (table) => [
  primaryKey({ columns: [table.tenantId] }),
]);

/** Has a row once a tenant's history is in ClickHouse, so that it cannot be forgotten by leaving out a setting. */
export const historyInClickhouse = tenantTable('history_in_clickhouse', {}, (table) => [
  primaryKey({ columns: [table.tenantId] }),
]);

import type { Approach, LonLat } from '@traffic/core/graph';
import { boolean, integer, jsonb, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, sequence, tenantTable } from '../../../platform';

export const networkVersions = tenantTable(
  'network_versions',
  { version: integer().notNull(), fromOpenStreetMap: boolean().notNull().default(false) },
  (table) => [primaryKey({ columns: [table.tenantId] })],
);

/** The segments; see blocks.ts. */
export const networkBlocks = tenantTable(
  'network_blocks',
  {
    block: integer().notNull(),
    segmentCount: integer().notNull(),
    pointCount: integer().notNull(),
    data: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.block] })],
);

export const junctionSites = tenantTable('junction_sites', {
  id: uuid().primaryKey(),
  sequence: sequence(),
  version: integer().notNull(),
  name: text().notNull(),
  location: jsonb().$type<LonLat>().notNull(),
  nodes: jsonb().$type<number[]>().notNull(),
  approaches: jsonb().$type<Approach[]>().notNull(),
});

import type { Phrase } from '@traffic/core/text';
import { index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';

export const auditEntries = tenantTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    userId: uuid(),
    /** As it was at the time. */
    userName: text(),
    action: text().notNull(),
    refId: uuid().notNull(),
    summary: jsonb().$type<Phrase>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.tenantId, table.sequence), index().on(table.refId, table.sequence)],
);

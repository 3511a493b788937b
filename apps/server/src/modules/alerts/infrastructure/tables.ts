import type { OperatorAlert } from '@traffic/contract/alerts';
import type { Phrase } from '@traffic/core/text';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';

export const alerts = tenantTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    userId: uuid().notNull(),
    kind: text().$type<OperatorAlert['kind']>().notNull(),
    refKind: text().$type<OperatorAlert['refKind']>().notNull(),
    refId: uuid().notNull(),
    title: jsonb().$type<Phrase>().notNull(),
    detail: jsonb().$type<Phrase>().notNull(),
    urgent: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index('alerts_unread')
      .on(table.userId, table.refId)
      .where(sql`not read`),
  ],
);

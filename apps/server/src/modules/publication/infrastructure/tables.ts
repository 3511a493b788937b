import { publicationStatuses, type EstimateSummary } from '@traffic/contract/publication';
import { index, integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';
import type { Stretch } from '../domain/summarise';

export const publications = tenantTable(
  'publications',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    status: text({ enum: publicationStatuses }).notNull(),
    issuedAt: instant(),
    horizonMin: integer().notNull(),
    summary: jsonb().$type<EstimateSummary>(),
    /** Kept only for the estimate that is public now. */
    stretches: jsonb().$type<Stretch[]>(),
    userId: text().notNull(),
    userName: text().notNull(),
    decidedAt: instant().notNull(),
  },
  (table) => [index().on(table.tenantId, table.sequence)],
);

import type { Lesson, Track } from '@traffic/core/detection';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytes, tenantTable } from '../../../platform';

/** Usual speeds and forecast weights, in the pieces that the analyser hands over. */
export const learnedParts = tenantTable(
  'learned_parts',
  { name: text().notNull(), bytes: bytes().notNull(), throughMinute: integer().notNull() },
  (table) => [primaryKey({ columns: [table.tenantId, table.name] })],
);

/** Every queue that has been tracked, with its evidence and what its verdict taught. */
export const queueTracks = tenantTable(
  'queue_tracks',
  {
    id: text().notNull(),
    track: jsonb().$type<Track>().notNull(),
    tracked: boolean().notNull(),
    lesson: jsonb().$type<Lesson>(),
    lessonMinute: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index('queue_tracks_tracked')
      .on(table.tenantId)
      .where(sql`tracked`),
    index().on(table.tenantId, table.lessonMinute),
  ],
);

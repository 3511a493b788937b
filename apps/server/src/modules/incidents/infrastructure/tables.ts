import type { Incident } from '@traffic/contract/incidents';
import type { IncidentStatus, IncidentType, StrategyType } from '@traffic/core/incidents';
import type { Phrase } from '@traffic/core/text';
import { boolean, index, integer, jsonb, real, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';

export const incidents = tenantTable(
  'incidents',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    version: integer().notNull().default(0),
    /** What last raised the version, for whoever acts on an older one. */
    lastChange: jsonb().$type<Phrase>(),
    handledBy: text(),
    source: text().$type<Incident['source']>().notNull(),
    externalId: text(),
    detectionId: text().notNull(),
    status: text().$type<IncidentStatus>().notNull(),
    type: text().$type<IncidentType>().notNull(),
    typeConfidence: real(),
    severity: integer().notNull(),
    /** Set once a person or an outside detector gives the severity: the worst that detection had said by then. */
    overruledSeverity: integer(),
    /** The worst that the control room has been told of. */
    alertedSeverity: integer().notNull(),
    /** Head first. */
    segments: jsonb().$type<number[]>().notNull(),
    /** Every segment that its queue has reached. */
    reachedSegments: jsonb().$type<number[]>().notNull(),
    looksCleared: boolean().notNull().default(false),
    appliedStrategyId: uuid(),
    appliedStrategyType: text().$type<StrategyType>(),
    onsetEstimateAt: instant().notNull(),
    detectedAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.tenantId, table.closedAt),
    index().on(table.tenantId, table.sequence),
    index().on(table.tenantId, table.detectionId),
    index().on(table.tenantId, table.externalId),
  ],
);

export const timelineEntries = tenantTable(
  'incident_timeline',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
    at: instant().notNull(),
    text: jsonb().$type<Phrase>().notNull(),
    quote: text(),
  },
  (table) => [index().on(table.incidentId, table.sequence)],
);

export const plannedWorks = tenantTable('planned_works', {
  id: uuid().primaryKey().defaultRandom(),
  title: text().notNull(),
  /** In driving order. */
  segments: jsonb().$type<number[]>().notNull(),
  lengthM: integer().notNull(),
  startsAt: instant().notNull(),
  endsAt: instant().notNull(),
  enteredBy: text().notNull(),
});

export type IncidentRecord = typeof incidents.$inferSelect;
export type WorksRecord = typeof plannedWorks.$inferSelect;

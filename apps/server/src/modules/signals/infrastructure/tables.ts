import type { BaseMode } from '@traffic/core/claims';
import type { SignalPlan, Timing } from '@traffic/core/plans';
import { index, integer, jsonb, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, tenantTable } from '../../../platform';
import type { Hold, PlanRecord } from '../domain/junction-settings';

export const junctionSettings = tenantTable('junction_settings', {
  junctionId: uuid().primaryKey(),
  version: integer().notNull(),
  baseMode: text().$type<BaseMode>().notNull(),
  planId: uuid().notNull(),
  splitsSec: jsonb().$type<number[]>(),
  hold: jsonb().$type<Hold>(),
});

export const signalPlans = tenantTable(
  'signal_plans',
  {
    id: uuid().primaryKey(),
    junctionId: uuid()
      .notNull()
      .references(() => junctionSettings.junctionId, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    version: uuid().notNull(),
    plan: jsonb().$type<SignalPlan>().notNull(),
    lanes: jsonb().$type<PlanRecord['lanes']>(),
    confirmedBearings: jsonb().$type<number[]>(),
  },
  (table) => [index().on(table.junctionId)],
);

/** The claims of strategies. A hold is part of the settings, a corridor's claim follows from its switch, and a priority's from its tracker. */
export const junctionClaims = tenantTable(
  'junction_claims',
  {
    ownerId: uuid().notNull(),
    junctionId: uuid().notNull(),
    incidentId: uuid().notNull(),
    deviceId: uuid().notNull(),
    severity: integer().notNull(),
    placedAt: instant().notNull(),
    timing: jsonb().$type<Timing>().notNull(),
    approachWeights: jsonb().$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.junctionId] })],
);

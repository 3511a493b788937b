import type { DeviceChange, StrategyAction, StrategyBoard, StrategyParams } from '@traffic/contract/strategies';
import type { LonLat } from '@traffic/core/graph';
import type { StrategyState, StrategyType } from '@traffic/core/incidents';
import type { Phrase } from '@traffic/core/text';
import { index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';

/** A proposal follows the live state and is not stored. A row begins when an operator applies or rejects it. */
export const strategyActions = tenantTable(
  'strategy_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    incidentId: uuid().notNull(),
    type: text().$type<StrategyType>().notNull(),
    state: text().$type<StrategyState>().notNull(),
    params: jsonb().$type<StrategyParams>().notNull(),
    fingerprint: text().notNull(),
    sentence: jsonb().$type<Phrase>().notNull(),
    detour: jsonb().$type<LonLat[][]>().notNull(),
    devices: jsonb().$type<DeviceChange[]>().notNull(),
    limitZones: jsonb().$type<{ segments: number[]; limitKmh: number }[]>().notNull(),
    /** The stretch whose travel time is measured, head first. It stays as it was at the start. */
    segments: jsonb().$type<number[]>().notNull(),
    measurements: jsonb().$type<StrategyAction['measurements']>().notNull(),
    /** Those that the control room has been warned of, until they come back. */
    lostDeviceIds: jsonb().$type<string[]>().notNull(),
    userId: uuid().notNull(),
    userName: text().notNull(),
    reason: text(),
    failure: jsonb().$type<Phrase>(),
    deadlineAt: instant(),
    startedAt: instant(),
    remindAt: instant(),
    endedAt: instant(),
  },
  (table) => [index().on(table.incidentId, table.sequence), index().on(table.tenantId, table.endedAt)],
);

/** What operators have said of an open incident's proposal. Without a row, the suggestion is on offer. */
export const strategyChoices = tenantTable('strategy_choices', {
  incidentId: uuid().primaryKey(),
  chosen: jsonb().$type<{ type: StrategyType; params: StrategyParams; userName: string }>(),
  rejection: jsonb().$type<NonNullable<StrategyBoard['rejection']>>(),
});

export type ActionRecord = typeof strategyActions.$inferSelect;
export type Choice = Pick<typeof strategyChoices.$inferSelect, 'chosen' | 'rejection'>;

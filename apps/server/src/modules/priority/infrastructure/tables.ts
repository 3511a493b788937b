import type { EmergencyVehicle, PriorityCause, PriorityEvent, VehicleKind } from '@traffic/contract/priority';
import type { Phrase } from '@traffic/core/text';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, real, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';

export const emergencyVehicles = tenantTable('emergency_vehicles', {
  id: uuid().primaryKey(),
  version: integer().notNull(),
  callSign: text().notNull(),
  kind: text().$type<VehicleKind>().notNull(),
  trackerId: text().notNull(),
  active: boolean().notNull(),
  lastFix: jsonb().$type<EmergencyVehicle['lastFix']>(),
  lastDropped: jsonb().$type<EmergencyVehicle['lastDropped']>(),
});

/** An event names its vehicle and approach itself, so that it outlives both. */
export const priorityEvents = tenantTable(
  'priority_events',
  {
    id: uuid().primaryKey(),
    sequence: sequence(),
    junctionId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    callSign: text().notNull(),
    vehicleKind: text().$type<VehicleKind>().notNull(),
    approachLabel: jsonb().$type<Phrase>().notNull(),
    /** The vehicle's last heading, from which a restart picks the call up again. */
    headingDeg: real().notNull(),
    requestedAt: instant().notNull(),
    greenAt: instant(),
    releasedAt: instant(),
    outcome: text().$type<NonNullable<PriorityEvent['outcome']>>(),
    cause: text().$type<PriorityCause>(),
  },
  (table) => [
    index().on(table.tenantId, table.sequence),
    index().on(table.junctionId, table.sequence),
    index().on(table.vehicleId, table.sequence),
    index().on(table.tenantId, table.requestedAt),
    index('priority_events_open')
      .on(table.tenantId)
      .where(sql`released_at is null`),
  ],
);

import type { DeviceKind, DeviceProtocol } from '@traffic/contract/devices';
import type { Order } from '@traffic/contract/field';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence, tenantTable } from '../../../platform';
import type { Answer, DeviceRecord } from '../domain/device-types';
import type { Trouble } from '../domain/field-device';

export const devices = tenantTable(
  'devices',
  {
    id: uuid().primaryKey(),
    kind: text().$type<DeviceKind>().notNull(),
    name: text().notNull(),
    protocol: text().$type<DeviceProtocol>().notNull(),
    settings: jsonb().$type<DeviceRecord['settings']>().notNull(),
    junctionId: uuid(),
    approach: integer(),
    segment: integer(),
    lastSeenAt: instant(),
    alerted: text().$type<Trouble>(),
    revertPending: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('devices_one_controller')
      .on(table.junctionId)
      .where(sql`kind = 'controller'`),
    // Across tenants, or one municipality could answer for another's cabinet.
    uniqueIndex('devices_one_site').on(sql`(settings ->> 'siteId')`),
  ],
);

const deviceId = () =>
  uuid()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' });

export const deviceCommands = tenantTable(
  'device_commands',
  {
    id: uuid().primaryKey(),
    sequence: sequence(),
    deviceId: deviceId(),
    order: jsonb().$type<Order>().notNull(),
    sentAt: instant().notNull(),
    answer: jsonb().$type<Answer>(),
    answeredAt: instant(),
  },
  (table) => [index().on(table.deviceId, table.sequence), index().on(table.sentAt)],
);

export const signClaims = tenantTable(
  'sign_claims',
  {
    ownerId: uuid().notNull(),
    deviceId: deviceId(),
    severity: integer().notNull(),
    placedAt: instant().notNull(),
    limitKmh: integer(),
    text: text(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.deviceId] })],
);

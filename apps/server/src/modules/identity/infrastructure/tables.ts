import type { KeyKind, Role } from '@traffic/contract/endpoint';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, tenantPolicy, tenants, tenantTable } from '../../../platform';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once removed from the municipality. */
    tenantId: uuid().references(() => tenants.id),
    email: text().notNull().unique(),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
    pushToken: text(),
    passwordHash: text(),
    /** The invitation or reset code that is waiting to be used. */
    codeHash: text().unique('users_code_unique'),
    codeExpiresAt: instant(),
  },
  (table) => [tenantPolicy(), index().on(table.tenantId)],
);

export const sessions = tenantTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One secret for each feed, detector, device and tracker. */
export const machineKeys = tenantTable('machine_keys', {
  id: uuid().primaryKey(),
  kind: text().$type<KeyKind>().notNull(),
  name: text().notNull(),
  secretHash: text().notNull(),
  createdAt: instant().notNull(),
});

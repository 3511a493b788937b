// The platform's own tables.
import { sql } from 'drizzle-orm';
import { bigint, boolean, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './column-types';

/** The tenant of the running transaction. */
export const currentTenant = sql`nullif(current_setting('traffic.tenant', true), '')::uuid`;

export const tenants = pgTable(
  'tenants',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    timezone: text().notNull(),
    simulated: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  () => [pgPolicy('own_tenant', { for: 'select', using: sql`id = ${currentTenant}` })],
);

/** One row, saying whether this database belongs to the demo or to a real server. */
export const installation = pgTable('installation', { purpose: text().primaryKey() }).enableRLS();

/** The server processes that are alive, and where their peers reach them. */
export const processes = pgTable('processes', {
  id: uuid().primaryKey(),
  url: text().notNull(),
  aliveUntil: instant().notNull(),
}).enableRLS();

/** Which process controls each tenant. A lease lasts as long as its process is alive. */
export const leases = pgTable('leases', {
  tenantId: uuid()
    .primaryKey()
    .references(() => tenants.id),
  processId: uuid(),
  epoch: bigint({ mode: 'number' }).notNull(),
}).enableRLS();

import { sql, type BuildExtraConfigColumns } from 'drizzle-orm';
import { pgPolicy, pgTable, uuid, type PgColumnBuilderBase, type PgTableExtraConfigValue } from 'drizzle-orm/pg-core';
import { currentTenant, tenants } from './tables';

const tenantColumn = () => ({
  tenantId: uuid()
    .notNull()
    .default(currentTenant)
    .references(() => tenants.id),
});

/** Confines every read and write of a table with a `tenant_id` to the transaction's tenant. */
export const tenantPolicy = () => pgPolicy('own_tenant', { using: sql`tenant_id = ${currentTenant}` });

/** A table with a `tenantId` that fills itself in, under row-level security. Column names become snake_case. */
export function tenantTable<Name extends string, Columns extends Record<string, PgColumnBuilderBase>>(
  name: Name,
  columns: Columns,
  constraints?: (
    table: BuildExtraConfigColumns<Name, ReturnType<typeof tenantColumn> & Columns, 'pg'>,
  ) => PgTableExtraConfigValue[],
) {
  return pgTable(name, { ...tenantColumn(), ...columns }, (table) => [tenantPolicy(), ...(constraints?.(table) ?? [])]);
}

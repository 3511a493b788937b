import { boolean, integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { tenantTable } from '../../../platform';

export const corridors = tenantTable('corridors', {
  id: uuid().primaryKey(),
  version: integer().notNull(),
  name: text().notNull(),
  junctionIds: jsonb().$type<string[]>().notNull(),
  baselineTravelSec: integer(),
  coordinationOn: boolean().notNull(),
});

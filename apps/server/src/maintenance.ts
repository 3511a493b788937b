// Work that the command line does on the stored data, with no server running in this process.
import { randomUUID } from 'node:crypto';
import { createTenant, resetAccount, type NewTenant } from './modules/identity';
import type { Queries } from './platform';
import { openDatabase } from './platform/database/open-database';
import { createLog } from './platform/log';
import { readSettings } from './platform/settings';

export interface DataLocation {
  dataDir: string;
  environment: Record<string, string | undefined>;
}

async function changeData<Result>({ dataDir, environment }: DataLocation, work: (queries: Queries) => Promise<Result>) {
  const settings = readSettings({ purpose: 'real', dataDir }, environment);
  const database = await openDatabase(settings, createLog('silent'), randomUUID());
  return database.asSystem(work).finally(() => database.driver.close());
}

export const createTenantOffline = (location: DataLocation, wanted: NewTenant) =>
  changeData(location, (queries) => createTenant(queries, wanted, false, Date.now()));

export const resetAccountOffline = (location: DataLocation, email: string) =>
  changeData(location, (queries) => resetAccount(queries, email, Date.now()));

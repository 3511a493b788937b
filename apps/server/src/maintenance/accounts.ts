import { createTenant, resetAccount, type NewTenant } from '../modules/identity';
import { openDatabase } from '../platform/database/open-database';
import { withData, type DataLocation } from './data-location';

export const createTenantOffline = (location: DataLocation, wanted: NewTenant) =>
  withData(location, openDatabase, (queries) => createTenant(queries, wanted, false, Date.now()));

export const resetAccountOffline = (location: DataLocation, email: string) =>
  withData(location, openDatabase, (queries) => resetAccount(queries, email, Date.now()));

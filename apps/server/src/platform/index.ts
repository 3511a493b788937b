// What modules build on.
export { isoOf, settableClock, type Clock } from './clock';
export { bytes, instant, sequence } from './database/column-types';
export { tenantPolicy, tenantTable } from './database/tenant-table';
export type { Database, Queries, Tx } from './database/database';
export { beforeCursor, toPage } from './database/paging';
export { tenants } from './database/tables';
export { Download, type Actor, type KeyHolder, type Routes } from './http/routes';
export { finishInSlices, inSlices } from './in-slices';
export { found } from './messages';
export { NotAcknowledged, type RsmpConnection } from './rsmp/connection';
export { hashSecret, newSecret } from './secrets';
export type { Settings } from './settings';
export type { TenantContext } from './tenancy/tenant-context';
export { spawnWorker, type RunningWorker } from './workers';

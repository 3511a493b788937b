export type { City } from './city';
export { createTenantOffline, resetAccountOffline } from './maintenance/accounts';
export { backUp } from './maintenance/backup';
export { restore } from './maintenance/restore';
export { startServer, type RunningServer, type ServerOptions } from './server';

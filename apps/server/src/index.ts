export type { City } from './city';
export { createTenantOffline, resetAccountOffline } from './maintenance';
export { startServer, type RunningServer, type ServerOptions } from './server';

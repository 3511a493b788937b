// Incidents from first alert to closing, and planned works.
export { startIncidents, type Incidents } from './application/incidents';
export { bySystem, type IncidentEdit } from './application/ledger';
export type { RoadAndRange } from './application/reading';
export type { IncidentRecord } from './infrastructure/tables';
export { incidentsRoutes } from './presentation/routes';

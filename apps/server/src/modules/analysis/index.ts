// Usual speeds, incident detection and forecasts, renewed with every fresh minute of readings.
export { startAnalysis } from './application/start-analysis';
export type * from './domain/analysis-types';
export { analysisRoutes } from './presentation/routes';

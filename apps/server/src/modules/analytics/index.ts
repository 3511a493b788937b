// History for planning. It keeps nothing of its own.
export { startAnalytics } from './application/analytics';
export { analyticsRoutes } from './presentation/routes';

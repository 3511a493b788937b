// History for planning. It keeps nothing of its own.
export { startAnalytics, type Analytics } from './application/analytics';
export { analyticsRoutes } from './presentation/routes';

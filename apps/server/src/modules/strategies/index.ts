// Strategy proposals for incidents, and applying them to signs and junctions.
export { startStrategies, type Strategies } from './application/strategies';
export { strategiesRoutes } from './presentation/routes';

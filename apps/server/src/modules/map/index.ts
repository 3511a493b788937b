// The map: cacheable tiles of roads, and their colours now and as forecast.
export { startMap } from './application/map';
export { mapRoutes } from './presentation/routes';

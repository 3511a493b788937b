// Emergency vehicles, and the green lights that they are given.
export { startPriority } from './application/priority';
export { priorityRoutes } from './presentation/routes';

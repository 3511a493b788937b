// Chains of junctions that can share a cycle.
export { startCorridors, type Corridors } from './application/corridors';
export { corridorsRoutes } from './presentation/routes';

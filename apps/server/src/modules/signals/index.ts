// Plans, modes and claims of signalised junctions, and the loop that controls them.
export { startSignals, type Signals } from './application/signals';
export type * from './domain/signal-types';
export { obstacles } from './messages';
export { signalsRoutes } from './presentation/routes';

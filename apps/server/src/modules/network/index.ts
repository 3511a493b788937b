// The road network: segments, the places of junctions, and the files that they come from.
export { startNetwork, type Network } from './application/start-network';
export type * from './domain/network-types';
export { readNetworkFile, refuseOversizedFile } from './infrastructure/files/read-network-file';
export { networkRoutes } from './presentation/routes';

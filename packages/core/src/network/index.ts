export { findApproaches } from './approaches';
export * from './export';
export * from './geojson';
export { networkLimits } from './limits';
export * from './osm';
export * from './overpass';
export type { ImportedNetwork, ProgressListener } from './survey';
export * from './totals';

// The map's data: roads travel once, as cacheable tiles, and each minute only their colours follow.
export * from './colour-tile';
export * from './nearest-segment';
export * from './road-tile';
export * from './runs';
export * from './tile-grid';
export * from './viewport';

export * from './freshness';
export * from './minute-readings';
export * from './packed-minute';

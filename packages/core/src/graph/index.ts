export * from './build-graph';
export * from './labels';
export * from './road-graph';
export * from './segment-id';
export * from './segment-search';
export * from './text-column';
export * from './turns';
export * from './walk';

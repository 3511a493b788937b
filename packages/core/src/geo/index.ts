export * from './bounds';
export * from './compass';
export * from './line';
export * from './measure';

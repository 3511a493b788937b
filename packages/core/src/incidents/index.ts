export * from './extent';
export * from './life-cycle';
export * from './vocabulary';

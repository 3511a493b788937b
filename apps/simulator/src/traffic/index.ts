export type { Mishap } from './mishaps';
export { readingsCsv } from './probes';
export { stopLines, type Car, type Roads } from './roads';
export { isMainRoad, pathAlong } from './routing';
export * from './traffic-model';

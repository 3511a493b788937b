export * from './adaptive-control';
export * from './coordination';
export * from './control-types';
export { tuneSplits } from './splits';

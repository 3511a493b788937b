export { describeOrder } from './describe';
export * from './propose';
export * from './situation';

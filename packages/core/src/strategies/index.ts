export { describeOrder } from './describe';
export * from './propose';
export * from './situation';
export * from './sample-situation';

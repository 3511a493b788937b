export * from './field-reports';
export * from './lane-paths';
export * from './plan-timing';
export * from './signal-plan';
export * from './validate-plan';

export * from './field-reports';
export * from './plan-timing';
export * from './signal-plan';
export * from './validate-plan';

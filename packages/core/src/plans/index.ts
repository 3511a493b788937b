export * from './signal-plan';

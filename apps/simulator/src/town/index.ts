export * from './generate-town';

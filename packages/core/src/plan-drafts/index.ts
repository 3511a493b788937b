export * from './draft-plan';

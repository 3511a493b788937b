export * from './minutes';
export * from './zone';

export * from './queue-types';

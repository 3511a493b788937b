export * from './minute-readings';

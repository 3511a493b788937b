export * from './city-forecast';

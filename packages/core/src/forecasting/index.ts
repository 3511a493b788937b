export * from './city-forecast';
export * from './forecaster';

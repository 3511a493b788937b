export * from './open-street-map';
export * from './phrase';
export * from './search-key';

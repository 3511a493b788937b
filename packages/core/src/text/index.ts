export * from './phrase';
export * from './search-key';

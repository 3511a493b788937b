// How traffic is shown: the one rule behind the map, Segment Detail and publications.
export { isFresh } from '../readings/freshness';
export * from './road-colour';

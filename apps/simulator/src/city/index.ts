export { layOutCorridors, layOutSigns, type CorridorLayout, type SignLayout } from './layout';
export * from './simulated-city';
export type { StreetController } from './street-junction';

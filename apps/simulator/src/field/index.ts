export type { DeviceAddress, DeviceLink } from './device-link';
export * from './simulated-controller';
export * from './simulated-sensor';
export * from './simulated-sign';

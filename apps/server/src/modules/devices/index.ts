// Signal controllers, signs and sensors, behind one driver for each protocol.
export { progressTeller } from './application/claim-keeping';
export { startDevices, type Devices } from './application/devices';
export type * from './domain/device-types';
export { describeFaults, describeRefusal } from './messages';
export { devicesRoutes } from './presentation/routes';

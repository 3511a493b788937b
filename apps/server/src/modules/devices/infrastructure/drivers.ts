// The driver of each protocol.
import type { DeviceProtocol } from '@traffic/contract/devices';
import type { TenantContext } from '../../../platform';
import type { DeviceDriver, DeviceInbox } from '../domain/driver';
import { startMqttDriver } from './mqtt/mqtt-driver';
import { startRsmpDriver } from './rsmp/rsmp-driver';

export const startDrivers = (
  context: TenantContext,
  inboxFor: (protocol: DeviceProtocol) => DeviceInbox,
): Record<DeviceProtocol, DeviceDriver> => ({
  mqtt: startMqttDriver(context, inboxFor('mqtt')),
  rsmp: startRsmpDriver(context, inboxFor('rsmp')),
});

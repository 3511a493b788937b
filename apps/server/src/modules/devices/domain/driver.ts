// One driver a protocol. It translates to and from the field contract, so nothing above it knows the protocol.
import type { ControllerCapabilities, DeviceKind } from '@traffic/contract/devices';
import type { FieldCommand, upMessages } from '@traffic/contract/field';
import type { z } from 'zod';
import type { DeviceRecord } from './device-types';

export type UpMessages = { [Name in keyof typeof upMessages]: z.output<(typeof upMessages)[Name]> };

/** Where a driver hands in what its devices say. A device is online from its first `status`, and must repeat it. */
export type DeviceInbox = { [Name in keyof UpMessages]: (deviceId: string, message: UpMessages[Name]) => void };

export interface DeviceDriver {
  kinds: readonly DeviceKind[];
  /** Whether its devices sign in with a secret that the server issues. */
  usesCredential: boolean;
  /** The settings to store, or a refusal. `stored` is there to keep secrets that the console was never shown. */
  checkSettings(device: DeviceRecord, stored?: DeviceRecord['settings']): DeviceRecord['settings'];
  /** The settings without their secrets. */
  visibleSettings(device: DeviceRecord): DeviceRecord['settings'];
  capabilitiesOf(device: DeviceRecord): ControllerCapabilities;
  /** Called on start, and whenever a device is added or changed. */
  attach?(device: DeviceRecord): void;
  detach?(deviceId: string): void;
  /** Never waits or throws. The answer comes through the inbox; without one, the order is sent again under a new id. */
  send(device: DeviceRecord, command: FieldCommand): void;
}

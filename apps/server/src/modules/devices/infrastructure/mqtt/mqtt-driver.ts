// Devices that speak the field contract itself, over the broker.
import { deviceKinds } from '@traffic/contract/devices';
import { upMessages } from '@traffic/contract/field';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { TenantContext } from '../../../../platform';
import type { DeviceDriver, DeviceInbox } from '../../domain/driver';

export function startMqttDriver({ broker, log }: TenantContext, inbox: DeviceInbox): DeviceDriver {
  // A faulty gateway repeats its mistake every second.
  const lately = new LRUCache<string, true>({ max: 1000, ttl: 60_000 });

  function listen<Message>(
    name: string,
    schema: z.ZodType<Message>,
    deliver: (deviceId: string, message: Message) => void,
  ) {
    broker.onMessage(name, (deviceId, payload) => {
      const parsed = schema.safeParse(payload);
      if (parsed.success) return deliver(deviceId, parsed.data);
      if (lately.has(deviceId)) return;
      lately.set(deviceId, true);
      log.warn({ deviceId, name, problem: parsed.error.issues[0] }, 'A malformed device message was dropped');
    });
  }
  listen('status', upMessages.status, inbox.status);
  listen('ack', upMessages.ack, inbox.ack);
  listen('lamps', upMessages.lamps, inbox.lamps);
  listen('sensors', upMessages.sensors, inbox.sensors);
  listen('offline', upMessages.offline, inbox.offline);

  return {
    kinds: deviceKinds,
    usesCredential: true,
    checkSettings: () => ({}),
    visibleSettings: () => ({}),
    capabilitiesOf: () => ({ adaptive: 'phases', timing: true, holdPhases: 'all', priorityApproaches: 'all' }),
    send: ({ id }, command) => broker.publish(id, 'command', command),
  };
}

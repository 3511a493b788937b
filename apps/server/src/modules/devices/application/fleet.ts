// Every device of the tenant, in memory, joined to its driver.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { DeviceProtocol } from '@traffic/contract/devices';
import { isoOf, type TenantContext } from '../../../platform';
import type { Controller, DeviceEvents, DeviceRecord } from '../domain/device-types';
import type { DeviceInbox } from '../domain/driver';
import { FieldDevice, type DeviceMemory } from '../domain/field-device';
import { OrderChannel } from '../domain/order-channel';
import type { CommandLog } from '../infrastructure/command-log';
import { startDrivers } from '../infrastructure/drivers';

export type Fleet = ReturnType<typeof startFleet>;

export function startFleet(context: TenantContext, commandLog: CommandLog) {
  const { clock, epoch } = context;
  const byId = new Map<string, FieldDevice>();
  const bySegment = new Map<number | null, Set<FieldDevice>>();
  const controllers = new Map<string, Controller>();
  const events = new EventEmitter<DeviceEvents>();
  const drivers = startDrivers(context, inboxFor);
  const recordAckTime = context.metrics.duration('traffic_device_ack_seconds', 'From a command to its ack');

  function healthChanged({ record }: FieldDevice): void {
    events.emit('health', record.id);
    context.stream.changed('devices');
  }

  function disconnect(device: FieldDevice): void {
    if (device.disconnect()) healthChanged(device);
  }

  /** A driver is believed about its own devices only. */
  function inboxFor(protocol: DeviceProtocol): DeviceInbox {
    const from =
      <Message>(take: (device: FieldDevice, message: Message, nowMs: number) => void) =>
      (deviceId: string, message: Message) => {
        const device = byId.get(deviceId);
        if (device?.record.protocol !== protocol) return;
        const nowMs = clock.now();
        device.heard(nowMs);
        take(device, message, nowMs);
      };
    return {
      status: from((device, status, nowMs) => {
        // Those above hear first, so that a returning device is sent what they want now and not what they wanted then.
        if (device.takeStatus(status, nowMs)) healthChanged(device);
        device.channel.takeStatus(status, nowMs);
      }),
      ack: from((device, ack, nowMs) => {
        const waitedMs = device.channel.takeAck(ack, nowMs);
        if (waitedMs === undefined) return;
        recordAckTime(waitedMs / 1000);
        if (device.settleRevert()) healthChanged(device);
        events.emit('answer', device.record);
      }),
      lamps: from(({ record: { kind, junctionId } }, lamps) => {
        if (kind === 'controller') events.emit('lamps', junctionId!, lamps);
      }),
      sensors: from(({ record: { junctionId, approach } }, { reports }) => {
        const own = approach === null ? reports : reports.filter((report) => report.approach === approach);
        if (junctionId) events.emit('sensors', junctionId, own);
      }),
      offline: from(disconnect),
    };
  }

  function openChannel(deviceId: string): OrderChannel {
    return new OrderChannel({
      send(order, expiresAtMs) {
        const record = byId.get(deviceId)?.record;
        const command = { id: randomUUID(), epoch, issuedAt: isoOf(clock.now()), expiresAt: isoOf(expiresAtMs), order };
        if (record && context.holdsLease()) drivers[record.protocol].send(record, command);
        return command.id;
      },
      record: (intent) => commandLog.record(deviceId, intent),
    });
  }

  const controllerOf = (device: FieldDevice): Controller => ({
    id: device.record.id,
    name: device.record.name,
    capabilities: drivers[device.record.protocol].capabilitiesOf(device.record),
    health: () => device.health,
    wantPlan: (order) => device.channel.wantPlan(order),
    want: (order, options) => device.channel.want(order, clock.now(), options),
    answer: () => device.channel.answer,
    mark: () => device.channel.mark(),
    answerSince: (mark) => device.channel.answerSince(mark),
  });

  /** Leaves a controller on its own plan. */
  function leaveJunction({ record: { kind, junctionId }, channel }: FieldDevice): void {
    if (kind !== 'controller') return;
    controllers.delete(junctionId!);
    events.emit('controller', junctionId!);
    channel.wantPlan(null);
    channel.want({ type: 'control', planVersion: null, request: null }, clock.now());
  }

  context.every(1000, () => {
    const nowMs = clock.now();
    for (const device of byId.values()) {
      if (device.countSilentSecond()) healthChanged(device);
      device.channel.sendWhatIsDue(nowMs);
    }
  });
  const countOnline = () => [...byId.values()].filter(({ online }) => online).length;
  context.metrics.gauge('traffic_devices', 'Field devices', () => byId.size);
  context.metrics.gauge('traffic_devices_online', 'Field devices in contact', countOnline);

  return {
    events,
    drivers,
    healthChanged,
    disconnect,
    get: (deviceId: string) => byId.get(deviceId),
    all: () => [...byId.values()],
    on: (segment: number) => [...(bySegment.get(segment) ?? [])],
    controllerAt: (junctionId: string) => controllers.get(junctionId),

    /** Adds a device, or takes on its changed record. */
    put(record: DeviceRecord, memory: DeviceMemory = { lastSeenMs: null, alerted: null, revertPending: false }) {
      const device = byId.get(record.id) ?? new FieldDevice(record, memory, openChannel(record.id));
      if (device.record.junctionId !== record.junctionId) leaveJunction(device);
      bySegment.get(device.record.segment)?.delete(device);
      bySegment.set(record.segment, (bySegment.get(record.segment) ?? new Set<FieldDevice>()).add(device));
      device.record = record;
      byId.set(record.id, device);
      drivers[record.protocol].attach?.(record);
      if (record.kind !== 'controller') return;
      controllers.set(record.junctionId!, controllerOf(device));
      events.emit('controller', record.junctionId!);
    },

    drop(device: FieldDevice): void {
      const { id, protocol } = device.record;
      leaveJunction(device);
      drivers[protocol].detach?.(id);
      byId.delete(id);
      bySegment.get(device.record.segment)?.delete(device);
    },
  };
}

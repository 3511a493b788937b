// Field devices: their records, their links, and the orders that they are kept to.
import type { Device } from '@traffic/contract/devices';
import { roadNameOf, startOf } from '@traffic/core/graph';
import { isoOf, type TenantContext, type Tx } from '../../../platform';
import type { Alerts } from '../../alerts';
import type { Audit } from '../../audit';
import type { Identity } from '../../identity';
import type { Network } from '../../network';
import type { FieldDevice } from '../domain/field-device';
import { openCommandLog } from '../infrastructure/command-log';
import { devices } from '../infrastructure/tables';
import { describeOrder, messages } from '../messages';
import { expectReverts } from './claim-keeping';
import { deviceRecords } from './device-records';
import { startFleet } from './fleet';
import { startHealthKeeping } from './health-keeping';
import { startSigns } from './signs';

interface Lower {
  audit: Audit;
  identity: Identity;
  alerts: Alerts;
  network: Network;
}

export type Devices = Awaited<ReturnType<typeof startDevices>>;

export async function startDevices(context: TenantContext, lower: Lower) {
  const { identity, alerts, network } = lower;
  const commandLog = openCommandLog(context);
  const fleet = startFleet(context, commandLog);
  for (const row of await context.transaction((tx) => tx.select().from(devices))) {
    const { tenantId, lastSeenAt, alerted, revertPending, ...record } = row;
    fleet.put(record, { lastSeenMs: lastSeenAt === null ? null : Date.parse(lastSeenAt), alerted, revertPending });
  }
  const signs = await startSigns(context, fleet, network);

  const hasCredential = ({ record }: FieldDevice) => identity.keys.get(record.id) !== undefined;
  const junctionOf = ({ record }: FieldDevice) =>
    record.junctionId === null ? undefined : network.junction(record.junctionId);

  function subjectOf(device: FieldDevice) {
    const junction = device.record.kind === 'controller' ? junctionOf(device) : undefined;
    return junction
      ? { refKind: 'junction' as const, refId: junction.id, name: junction.name }
      : { refKind: 'device' as const, refId: device.record.id, name: device.record.name };
  }

  startHealthKeeping(context, fleet, {
    alerts,
    subjectOf,
    isExpected: (device) => hasCredential(device) || !fleet.drivers[device.record.protocol].usesCredential,
  });

  network.guardRemovals((removal) =>
    fleet
      .all()
      .filter(({ record: { segment, junctionId } }) =>
        removal.kind === 'segments'
          ? segment !== null && removal.segments.has(segment)
          : removal.kind === 'junction' && junctionId === removal.junctionId,
      )
      .map(({ record }) => messages.usedBy(record.name)),
  );

  function describe(device: FieldDevice): Device {
    const { record, health, channel } = device;
    const { segment, ...plain } = record;
    const junction = junctionOf(device);
    return {
      ...plain,
      version: versionOf(record),
      settings: fleet.drivers[record.protocol].visibleSettings(record),
      segmentId: segment === null ? null : network.segmentId(segment),
      place: segment === null ? (junction?.name ?? '') : roadNameOf(network.graph, segment),
      location: segment === null ? (junction?.location ?? [0, 0]) : startOf(network.graph, segment),
      hasCredential: hasCredential(device),
      rsmpPort: record.protocol === 'rsmp' ? (context.rsmpPort ?? null) : null,
      link: health.link,
      lastSeenAt: health.lastSeenMs === null ? null : isoOf(health.lastSeenMs),
      faults: health.faults,
      wanted: describeOrder(channel.wanted),
      reported: channel.confirmed && describeOrder(channel.confirmed),
      inSync: health.inSync || (device.online && !channel.wanted),
      revertPending: health.revertPending,
    };
  }

  const { find, versionOf, ...records } = deviceRecords(context, fleet, signs, lower);

  return {
    ...records,
    events: fleet.events,
    list: () => fleet.all().map(describe),
    get: (deviceId: string) => describe(find(deviceId)),
    commandsOf: (deviceId: string, page: { before?: number; limit: number }) =>
      commandLog.list(find(deviceId).record.id, page),

    recordOf: (deviceId: string) => fleet.get(deviceId)?.record,
    healthOf: (deviceId: string) => fleet.get(deviceId)?.health,
    /** Every device with what alerts call it, for the list of what is in force. */
    conditions: () => fleet.all().map((device) => ({ id: device.record.id, ...subjectOf(device), ...device.health })),

    signsOn: signs.viewsOn,
    claimSigns: signs.claim,
    rerankSigns: signs.rerank,
    releaseSigns: signs.release,
    progressOf: signs.progressOf,

    /** For the signals module alone: no other may command a controller. */
    controllerAt: fleet.controllerAt,
    expectReverts: (tx: Tx, deviceIds: string[]) => expectReverts(tx, fleet, deviceIds),
  };
}

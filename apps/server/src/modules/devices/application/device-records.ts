// Adding, changing and deleting devices, and their secrets.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { crc32 } from 'node:zlib';
import type { DeviceCredential, DeviceInput } from '@traffic/contract/devices';
import { topicPrefixOf } from '@traffic/contract/field';
import { hasFlag } from '@traffic/core/graph';
import { Refusal, type Phrase } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import type { Actor, TenantContext, Tx } from '../../../platform';
import type { Audit } from '../../audit';
import type { Identity } from '../../identity';
import type { Network } from '../../network';
import type { DeviceRecord } from '../domain/device-types';
import type { FieldDevice } from '../domain/field-device';
import { devices } from '../infrastructure/tables';
import { messages } from '../messages';
import type { Fleet } from './fleet';
import type { Signs } from './signs';

const MAX_DEVICES = 20_000;

interface Needs {
  audit: Audit;
  identity: Identity;
  network: Network;
}

export function deviceRecords(context: TenantContext, fleet: Fleet, signs: Signs, { audit, identity, network }: Needs) {
  const oneAtATime = new Mutex();
  const change = <Result>(work: (tx: Tx) => Promise<Result>) =>
    oneAtATime.runExclusive(() => context.transaction(work));

  function find(deviceId: string): FieldDevice {
    const device = fleet.get(deviceId);
    if (!device) throw new Refusal('not_found', messages.notFound);
    return device;
  }

  function placeOf(id: string, { kind, junctionId, approach, segmentId }: DeviceInput) {
    if (kind === 'speed_sign' || kind === 'message_sign') {
      const segment = segmentId === null ? null : network.segmentNumber(segmentId);
      if (segment === null || hasFlag(network.graph, segment, 'archived')) {
        throw new Refusal('invalid', messages.needsSegment, 'segmentId');
      }
      return { junctionId: null, approach: null, segment };
    }
    const junction = junctionId === null ? undefined : network.junction(junctionId);
    if (!junction) throw new Refusal('invalid', messages.needsJunction, 'junctionId');
    if (kind === 'sensor') {
      if (approach !== null && !junction.approaches[approach])
        throw new Refusal('invalid', messages.noSuchApproach, 'approach');
      return { junctionId, approach, segment: null };
    }
    const other = fleet.controllerAt(junction.id);
    if (other && other.id !== id) throw new Refusal('conflict', messages.hasController(other.name), 'junctionId');
    return { junctionId, approach: null, segment: null };
  }

  function recordFrom(id: string, input: DeviceInput, stored?: DeviceRecord): DeviceRecord {
    const { kind, name, protocol, settings } = input;
    const driver = fleet.drivers[protocol];
    if (!driver.kinds.includes(kind)) throw new Refusal('invalid', messages.wrongProtocol, 'protocol');
    const record = { id, kind, name, protocol, settings, ...placeOf(id, input) };
    return { ...record, settings: driver.checkSettings(record, stored?.settings) };
  }

  /** Follows from what a supervisor sees and can change, so it needs no storing. */
  function versionOf(record: DeviceRecord): number {
    const { name, protocol, junctionId, approach, segment } = record;
    return crc32(
      JSON.stringify([name, junctionId, approach, segment, fleet.drivers[protocol].visibleSettings(record)]),
    );
  }

  function refuseIfInUse({ id, kind, name, junctionId }: DeviceRecord): void {
    if (signs.isClaimed(id)) throw new Refusal('conflict', messages.claimed(name));
    if (kind === 'controller') fleet.events.emit('detaching', junctionId!);
  }

  async function note(tx: Tx, actor: Actor, action: string, refId: string, summary: Phrase): Promise<void> {
    await audit.record(tx, { actor, action, refId, summary });
    tx.changed('devices', 'junctions');
  }

  async function issue(tx: Tx, { id, name }: DeviceRecord): Promise<DeviceCredential> {
    const secret = await identity.keys.issue(tx, { kind: 'device', subjectId: id, name });
    return { username: id, secret, topicPrefix: topicPrefixOf(tx.tenantId, id), brokerUrl: context.broker.url };
  }

  return {
    find,
    versionOf,

    create: (actor: Actor, input: DeviceInput) =>
      change(async (tx) => {
        if (fleet.all().length >= MAX_DEVICES) throw new Refusal('conflict', messages.tooMany(MAX_DEVICES));
        const record = recordFrom(randomUUID(), input);
        await tx.insert(devices).values(record);
        await note(tx, actor, 'device.added', record.id, messages.added(record.name));
        tx.afterCommit(() => {
          fleet.put(record);
          signs.show(record.id);
        });
        return {
          id: record.id,
          credential: fleet.drivers[record.protocol].usesCredential ? await issue(tx, record) : null,
        };
      }),

    update: (actor: Actor, id: string, { version, ...input }: DeviceInput & { version?: number }) =>
      change(async (tx) => {
        const before = find(id).record;
        if (version !== undefined && version !== versionOf(before)) {
          const [latest] = (await audit.list(tx, { refId: id, limit: 1 })).items;
          throw new Refusal('conflict', messages.changedMeanwhile(latest!.userName!, latest!.summary));
        }
        if (input.kind !== before.kind || input.protocol !== before.protocol) {
          throw new Refusal('invalid', messages.kindIsFixed, 'kind');
        }
        const record = recordFrom(id, input, before);
        const moved = record.junctionId !== before.junctionId || record.segment !== before.segment;
        if (moved || !isDeepStrictEqual(record.settings, before.settings)) refuseIfInUse(before);
        await tx.update(devices).set(record).where(eq(devices.id, id));
        await note(tx, actor, 'device.changed', id, messages.changed(record.name));
        tx.afterCommit(() => fleet.put(record));
      }),

    remove: (actor: Actor, id: string) =>
      change(async (tx) => {
        const device = find(id);
        refuseIfInUse(device.record);
        await tx.delete(devices).where(eq(devices.id, id));
        await note(tx, actor, 'device.deleted', id, messages.deleted(device.record.name));
        tx.afterCommit(() => fleet.drop(device));
        await identity.keys.revoke(tx, id);
      }),

    issueCredential: (actor: Actor, id: string) =>
      change(async (tx) => {
        const device = find(id);
        if (!fleet.drivers[device.record.protocol].usesCredential) throw new Refusal('invalid', messages.noCredential);
        await note(tx, actor, 'device.secret_issued', id, messages.secretIssued(device.record.name));
        tx.afterCommit(() => fleet.disconnect(device));
        return issue(tx, device.record);
      }),

    revokeCredential: (actor: Actor, id: string) =>
      change(async (tx) => {
        const device = find(id);
        if (!fleet.drivers[device.record.protocol].usesCredential) throw new Refusal('invalid', messages.noCredential);
        await note(tx, actor, 'device.secret_revoked', id, messages.secretRevoked(device.record.name));
        await identity.keys.revoke(tx, id);
        tx.afterCommit(() => fleet.disconnect(device));
      }),
  };
}

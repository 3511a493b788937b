// The emergency vehicles. They are kept in memory, so that a fix never waits for the database.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { topicPrefixOf } from '@traffic/contract/field';
import type { EmergencyVehicle, VehicleInput, VehicleWithSecret } from '@traffic/contract/priority';
import { Refusal, searchKey } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { found, type Actor, type TenantContext, type Tx } from '../../../platform';
import type { Audit } from '../../audit';
import type { Identity } from '../../identity';
import { emergencyVehicles } from '../infrastructure/tables';
import { auditLines, messages } from '../messages';

export const FIX_TOPIC = 'fix';
const MAX_VEHICLES = 5000;
const SAVE_SIGHTINGS_EVERY_MS = 30_000;

export type Fleet = Awaited<ReturnType<typeof startFleet>>;
type Sighting = Partial<Pick<EmergencyVehicle, 'lastFix' | 'lastDropped'>>;

export async function startFleet(context: TenantContext, { audit, identity }: { audit: Audit; identity: Identity }) {
  const rows = await context.transaction((tx) => tx.select().from(emergencyVehicles));
  const vehicles = new Map(rows.map(({ tenantId, ...vehicle }): [string, EmergencyVehicle] => [vehicle.id, vehicle]));
  const events = new EventEmitter<{ withdrawn: [vehicleId: string] }>();
  const sighted = new Set<EmergencyVehicle>();
  const edits = new Mutex();
  const rowOf = (id: string) => eq(emergencyVehicles.id, id);

  async function saveSightings(): Promise<void> {
    const due = [...sighted];
    if (due.length === 0) return;
    sighted.clear();
    await context.transaction(async (tx) => {
      for (const { id, lastFix, lastDropped } of due) {
        await tx.update(emergencyVehicles).set({ lastFix, lastDropped }).where(rowOf(id));
      }
    });
  }
  context.every(SAVE_SIGHTINGS_EVERY_MS, saveSightings);
  context.onStop(saveSightings);

  function refuseDuplicate({ callSign, trackerId }: VehicleInput, ownId?: string): void {
    for (const other of vehicles.values()) {
      if (other.id === ownId) continue;
      if (searchKey(other.callSign) === searchKey(callSign)) {
        throw new Refusal('conflict', messages.callSignTaken, 'callSign');
      }
      if (searchKey(other.trackerId) === searchKey(trackerId)) {
        throw new Refusal('conflict', messages.trackerTaken(other.callSign), 'trackerId');
      }
    }
  }

  const audited = <Result>(
    actor: Actor,
    change: keyof typeof auditLines,
    { id, callSign }: Pick<EmergencyVehicle, 'id' | 'callSign'>,
    work: (tx: Tx) => Promise<Result>,
  ) =>
    context.transaction(async (tx) => {
      const result = await work(tx);
      await audit.record(tx, { actor, action: `vehicle.${change}`, refId: id, summary: auditLines[change](callSign) });
      tx.changed('vehicles');
      return result;
    });

  async function withSecret(tx: Tx, vehicle: EmergencyVehicle): Promise<VehicleWithSecret> {
    const secret = await identity.keys.issue(tx, { kind: 'tracker', subjectId: vehicle.id, name: vehicle.callSign });
    const topic = `${topicPrefixOf(tx.tenantId, vehicle.id)}/up/${FIX_TOPIC}`;
    return { vehicle, secret, mqtt: { url: context.broker.url, username: vehicle.id, topic } };
  }

  return {
    events,
    get: (id: string) => vehicles.get(id),
    list: () => [...vehicles.values()].sort((a, b) => a.callSign.localeCompare(b.callSign, 'tr', { numeric: true })),

    sight(vehicle: EmergencyVehicle, sighting: Sighting): void {
      sighted.add(Object.assign(vehicle, sighting));
    },

    create: (actor: Actor, input: VehicleInput) =>
      edits.runExclusive(async () => {
        if (vehicles.size >= MAX_VEHICLES) throw new Refusal('too_many', messages.fleetFull(MAX_VEHICLES));
        refuseDuplicate(input);
        const vehicle = { ...input, id: randomUUID(), version: 0, lastFix: null, lastDropped: null };
        return audited(actor, 'created', vehicle, async (tx) => {
          await tx.insert(emergencyVehicles).values(vehicle);
          tx.afterCommit(() => vehicles.set(vehicle.id, vehicle));
          return withSecret(tx, vehicle);
        });
      }),

    update: (actor: Actor, id: string, { version, ...input }: VehicleInput & { version: number }) =>
      edits.runExclusive(async () => {
        const vehicle = found(vehicles.get(id));
        if (version !== vehicle.version) throw new Refusal('conflict', messages.changedMeanwhile);
        refuseDuplicate(input, id);
        const edited = { ...input, version: version + 1 };
        const change = input.active === vehicle.active ? 'updated' : input.active ? 'reactivated' : 'deactivated';
        await audited(actor, change, { id, ...input }, (tx) =>
          tx.update(emergencyVehicles).set(edited).where(rowOf(id)),
        );
        Object.assign(vehicle, edited);
        if (!vehicle.active) events.emit('withdrawn', id);
        return vehicle;
      }),

    renewSecret: (actor: Actor, id: string) =>
      edits.runExclusive(async () => {
        const vehicle = found(vehicles.get(id));
        const renewed = await audited(actor, 'secret_renewed', vehicle, (tx) => withSecret(tx, vehicle));
        // Whoever held the old secret may have placed a call with it.
        events.emit('withdrawn', id);
        return renewed;
      }),

    remove: (actor: Actor, id: string) =>
      edits.runExclusive(async () => {
        await audited(actor, 'deleted', found(vehicles.get(id)), async (tx) => {
          await tx.delete(emergencyVehicles).where(rowOf(id));
          await identity.keys.revoke(tx, id);
        });
        vehicles.delete(id);
        events.emit('withdrawn', id);
      }),
  };
}

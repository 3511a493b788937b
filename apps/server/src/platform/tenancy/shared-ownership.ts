// Several processes share the tenants evenly through leases in PostgreSQL, and take over from one that dies or freezes.
import { Mutex } from 'async-mutex';
import type { Database } from '../database/database';
import type { Logger } from '../log';
import type { Cities } from './cities';
import * as store from './leases';
import type { Ownership } from './ownership';

const ROUND_MS = 500;
// This process stops sending a little before any other may start.
const TRUST_MS = store.LEASE_MS - 500;

interface Sharing<City> {
  /** A connection of its own, so that a busy pool never costs a lease. */
  database: Database;
  cities: Cities<City>;
  processId: string;
  peerUrl: string;
  log: Logger;
}

export function sharedOwnership<City>({ database, cities, processId, peerUrl, log }: Sharing<City>): Ownership {
  const oneRoundAtATime = new Mutex();
  const changing = new Map<string, Promise<void>>();
  const epochs = new Map<string, number>();
  const inDoubt = new Set<string>();
  let ownerUrls = new Map<string, string | null>();
  let confirmedAtMs = -Infinity;
  let alone = false;
  let leaving = false;

  const isConfirmed = () => performance.now() - confirmedAtMs < TRUST_MS;

  // Starting a large city takes seconds, and the next heartbeat cannot wait for it.
  function change(tenantId: string, work: () => Promise<void>): void {
    const done = work()
      .catch((err: unknown) => log.error({ err, tenant: tenantId }, 'A tenant could not be started or handed over'))
      .finally(() => changing.delete(tenantId));
    changing.set(tenantId, done);
  }

  async function release(tenantId: string): Promise<void> {
    await cities.stop(tenantId);
    epochs.delete(tenantId);
    await database.asSystem((queries) => store.giveUpLease(queries, tenantId, processId));
  }

  async function take({ tenant, epoch: seenEpoch }: Awaited<ReturnType<typeof store.readLeases>>[number]) {
    const epoch = await database.asSystem(async (queries) => {
      await store.endDeadProcesses(queries);
      return store.takeLease(queries, tenant.id, processId, seenEpoch);
    });
    if (epoch === undefined) return;
    epochs.set(tenant.id, epoch);
    // With no peer to take over, a slow database need not stop ambulances; a newcomer's higher epoch still wins.
    const isHeld = () => epochs.get(tenant.id) === epoch && (alone || isConfirmed());
    inDoubt.delete(tenant.id);
    change(tenant.id, () => cities.start({ tenant, epoch, isHeld, onDoubt: () => inDoubt.add(tenant.id) }));
  }

  async function round(): Promise<void> {
    const askedAtMs = performance.now();
    const [living, leases] = await database.asSystem(async (queries) => {
      await store.reportAlive(queries, processId, peerUrl);
      return [await store.livingProcesses(queries), await store.readLeases(queries)] as const;
    });
    for (const { tenant, epoch } of leases) {
      if (!epochs.has(tenant.id) || epochs.get(tenant.id) === epoch) continue;
      log.warn({ tenant: tenant.id }, 'Another process has taken this tenant over');
      epochs.delete(tenant.id);
      change(tenant.id, () => cities.stop(tenant.id));
    }
    confirmedAtMs = askedAtMs;
    alone = living.length <= 1;
    ownerUrls = new Map(
      leases.map(({ tenant, holder }) => [tenant.id, holder && holder.id !== processId ? holder.url : null]),
    );
    if (leaving) return;

    // A stopped tenant whose lease is still held is started again below, from its tables.
    for (const id of inDoubt) {
      if (!cities.get(id) || changing.has(id)) continue;
      log.warn({ tenant: id }, 'The answer to a commit was lost, so this tenant is being read again');
      change(id, () => cities.stop(id));
    }

    const fairShare = Math.ceil(leases.length / Math.max(living.length, 1));
    for (const lease of leases) {
      const { id } = lease.tenant;
      const failedToStart = lease.holder?.id === processId;
      if (cities.get(id) || changing.has(id)) continue;
      if (failedToStart || (!lease.holder && cities.tenantIds().length < fairShare)) await take(lease);
    }
    for (const id of cities.tenantIds().slice(fairShare)) {
      if (!changing.has(id)) change(id, () => release(id));
    }
  }

  const timer = setInterval(() => {
    if (oneRoundAtATime.isLocked()) return;
    oneRoundAtATime.runExclusive(round).catch((err: unknown) => log.debug({ err }, 'The leases were not renewed'));
  }, ROUND_MS);

  return {
    async refresh() {
      await oneRoundAtATime.runExclusive(round);
      await Promise.all(changing.values());
    },
    ownerUrlOf: (tenantId) => ownerUrls.get(tenantId),
    isHealthy: isConfirmed,
    async stop() {
      leaving = true;
      await oneRoundAtATime.waitForUnlock();
      await Promise.all([...changing.values(), ...cities.tenantIds().map(cities.stop)]);
      clearInterval(timer);
      await oneRoundAtATime.waitForUnlock();
      // If this fails, the leases run out by themselves.
      await database.asSystem((queries) => store.withdrawProcess(queries, processId)).catch(() => {});
      await database.driver.close();
    },
  };
}

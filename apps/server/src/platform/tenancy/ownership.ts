// Which process answers for a tenant.
import type { Database } from '../database/database';
import type { Cities } from './cities';
import { readLeases, takeLease } from './leases';

export interface Ownership {
  /** Takes up any tenant that has no owner, and resolves when this process's tenants are running. */
  refresh(): Promise<void>;
  /** For a tenant that is not running here: its owner's address, null while it has none, undefined if unknown. */
  ownerUrlOf(tenantId: string): string | null | undefined;
  isHealthy(): boolean;
  stop(): Promise<void>;
}

/** With the embedded database, the folder lock already makes this the only process. */
export function soleOwnership<City>(database: Database, cities: Cities<City>, processId: string): Ownership {
  const known = new Set<string>();
  let turn: Promise<void> = Promise.resolve();

  async function takeAll(): Promise<void> {
    for (const { tenant, epoch: seenEpoch } of await database.asSystem(readLeases)) {
      known.add(tenant.id);
      if (cities.get(tenant.id)) continue;
      const epoch = await database.asSystem((queries) => takeLease(queries, tenant.id, processId, seenEpoch));
      await cities.start({ tenant, epoch: epoch!, isHeld: () => true });
    }
  }

  return {
    refresh: () => (turn = turn.then(takeAll, takeAll)),
    ownerUrlOf: (tenantId) => (known.has(tenantId) ? null : undefined),
    isHealthy: () => true,
    stop: async () => void (await Promise.all(cities.tenantIds().map(cities.stop))),
  };
}

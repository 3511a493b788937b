// Compares the junctions as they should be with those that are stored.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { JunctionSite } from '@traffic/core/graph';
import type { JunctionChanges, JunctionRecord } from './network-types';

/** A site with no id is new. A record that differs gets the next version. */
export function reconcileJunctions(
  stored: ReadonlyMap<string, JunctionRecord>,
  wanted: readonly (JunctionRecord | JunctionSite)[],
) {
  const changes: JunctionChanges = { added: [], updated: [], removed: [] };
  const byId = new Map<string, JunctionRecord>();
  for (const site of wanted) {
    const before = 'id' in site ? stored.get(site.id) : undefined;
    let record = before;
    if (!before) changes.added.push((record = { id: randomUUID(), ...site, version: 0 }));
    else if (!isDeepStrictEqual(site, before))
      changes.updated.push((record = { ...before, ...site, version: before.version + 1 }));
    byId.set(record!.id, record!);
  }
  changes.removed = [...stored.values()].filter(({ id }) => !byId.has(id));
  return { byId, changes };
}

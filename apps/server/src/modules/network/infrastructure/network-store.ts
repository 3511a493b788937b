// Reads and writes the network's tables.
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../../platform';
import type { JunctionChanges, JunctionRecord } from '../domain/network-types';
import type { Block } from './blocks';
import { junctionSites, networkBlocks, networkVersions } from './tables';

const JUNCTIONS_PER_STATEMENT = 200;

export interface Edition {
  version: number;
  fromOpenStreetMap: boolean;
}

export async function readEdition(tx: Tx): Promise<Edition> {
  const [row] = await tx.select().from(networkVersions).where(eq(networkVersions.tenantId, tx.tenantId));
  return { version: row?.version ?? 0, fromOpenStreetMap: row?.fromOpenStreetMap ?? false };
}

export async function writeEdition(tx: Tx, edition: Edition): Promise<void> {
  await tx
    .insert(networkVersions)
    .values(edition)
    .onConflictDoUpdate({ target: networkVersions.tenantId, set: edition });
}

export const readBlocks = (tx: Tx): Promise<Block[]> =>
  tx.select().from(networkBlocks).where(eq(networkBlocks.tenantId, tx.tenantId));

export async function writeBlock(tx: Tx, { block, ...contents }: Block): Promise<void> {
  await tx
    .insert(networkBlocks)
    .values({ block, ...contents })
    .onConflictDoUpdate({
      target: [networkBlocks.tenantId, networkBlocks.block],
      set: { segmentCount: contents.segmentCount, pointCount: contents.pointCount, data: sql`excluded.data` },
    });
}

export async function readJunctions(tx: Tx): Promise<JunctionRecord[]> {
  const rows = await tx
    .select()
    .from(junctionSites)
    .where(eq(junctionSites.tenantId, tx.tenantId))
    .orderBy(junctionSites.sequence);
  return rows.map(({ tenantId, sequence, ...junction }) => junction);
}

export async function writeJunctions(tx: Tx, { added, updated, removed }: JunctionChanges): Promise<void> {
  const withIds = (junctions: JunctionRecord[]) =>
    and(
      eq(junctionSites.tenantId, tx.tenantId),
      inArray(
        junctionSites.id,
        junctions.map(({ id }) => id),
      ),
    );
  if (removed.length > 0) await tx.delete(junctionSites).where(withIds(removed));
  for (const junction of updated)
    await tx
      .update(junctionSites)
      .set(junction)
      .where(withIds([junction]));
  for (let from = 0; from < added.length; from += JUNCTIONS_PER_STATEMENT) {
    await tx.insert(junctionSites).values(added.slice(from, from + JUNCTIONS_PER_STATEMENT));
  }
}

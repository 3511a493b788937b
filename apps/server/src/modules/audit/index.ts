// Who did what, and when. An entry commits with the change that it describes.
import { auditEndpoints } from '@traffic/contract/identity';
import type { Phrase } from '@traffic/core/text';
import { and, desc, eq } from 'drizzle-orm';
import { beforeCursor, isoOf, toPage, type Queries, type Routes, type TenantContext, type Tx } from '../../platform';
import { auditEntries } from './infrastructure/tables';

export interface AuditedChange {
  /** Null when the system acted by itself. */
  actor: { id: string; displayName: string } | null;
  /** Such as `incident.resolved`. */
  action: string;
  refId: string;
  summary: Phrase;
}

export async function writeAuditEntry(queries: Queries, tenantId: string, atMs: number, change: AuditedChange) {
  const { actor, ...what } = change;
  await queries
    .insert(auditEntries)
    .values({ ...what, tenantId, userId: actor?.id, userName: actor?.displayName, at: isoOf(atMs) });
}

export async function startAudit(context: TenantContext) {
  return {
    async record(tx: Tx, change: AuditedChange): Promise<void> {
      await writeAuditEntry(tx, tx.tenantId, context.clock.now(), change);
      tx.changed('audit');
    },

    /** Newest first; with `refId`, one record's recent changes. */
    async list(tx: Tx, { refId, before, limit }: { refId?: string; before?: number; limit: number }) {
      const rows = await tx
        .select()
        .from(auditEntries)
        .where(and(refId ? eq(auditEntries.refId, refId) : undefined, beforeCursor(auditEntries.sequence, before)))
        .orderBy(desc(auditEntries.sequence))
        .limit(limit + 1);
      return toPage(rows, limit);
    },
  };
}

export type Audit = Awaited<ReturnType<typeof startAudit>>;

export function auditRoutes(routes: Routes<{ audit: Audit }>): void {
  routes.handle(auditEndpoints.list, ({ city, context, query }) =>
    context.transaction((tx) => city.audit.list(tx, query)),
  );
}

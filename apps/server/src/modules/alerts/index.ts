// Alerts for everybody in the control room. They commit with their cause, and are pushed after it.
import { alertEndpoints, alertSchema, type OperatorAlert } from '@traffic/contract/alerts';
import { DAY_MS } from '@traffic/core/time';
import { and, desc, eq, lt, lte, not } from 'drizzle-orm';
import { beforeCursor, isoOf, toPage, type Routes, type TenantContext, type Tx } from '../../platform';
import type { Identity } from '../identity';
import { alerts } from './infrastructure/tables';

const KEEP_DAYS = 90;
const MOST_UNREAD_COUNTED = 100;

export type NewAlert = Pick<OperatorAlert, 'kind' | 'refKind' | 'refId' | 'title' | 'detail'> & { urgent?: boolean };

export async function startAlerts(context: TenantContext, { identity }: { identity: Identity }) {
  const { clock, stream } = context;
  context.every(DAY_MS, () =>
    context.transaction((tx) => tx.delete(alerts).where(lt(alerts.createdAt, isoOf(clock.now() - KEEP_DAYS * DAY_MS)))),
  );

  return {
    async raise(tx: Tx, alert: NewAlert): Promise<void> {
      const userIds = await identity.users.controlRoomIds(tx);
      if (userIds.length === 0) return;
      const createdAt = isoOf(clock.now());
      const rows = await tx
        .insert(alerts)
        .values(userIds.map((userId) => ({ ...alert, userId, createdAt })))
        .returning();
      tx.afterCommit(() => {
        for (const row of rows) stream.sendToUser(row.userId, { type: 'alert', alert: alertSchema.parse(row) });
      });
      tx.changed('alerts');
    },
  };
}

export type Alerts = Awaited<ReturnType<typeof startAlerts>>;

const unreadOf = (userId: string) => and(eq(alerts.userId, userId), not(alerts.read));

export function alertsRoutes(routes: Routes<unknown>): void {
  routes.handle(alertEndpoints.list, ({ context, actor, query }) =>
    context.transaction(async (tx) => {
      const rows = await tx
        .select()
        .from(alerts)
        .where(and(eq(alerts.userId, actor.id), beforeCursor(alerts.sequence, query.before)))
        .orderBy(desc(alerts.sequence))
        .limit(query.limit + 1);
      const unread = await tx
        .select({ id: alerts.id })
        .from(alerts)
        .where(unreadOf(actor.id))
        .limit(MOST_UNREAD_COUNTED);
      return { ...toPage(rows, query.limit), unread: unread.length };
    }),
  );

  routes.handle(alertEndpoints.markRead, async ({ context, actor, body }) => {
    const chosen =
      'id' in body
        ? eq(alerts.id, body.id)
        : 'refId' in body
          ? eq(alerts.refId, body.refId)
          : lte(alerts.sequence, body.upTo);
    await context.transaction((tx) =>
      tx
        .update(alerts)
        .set({ read: true })
        .where(and(unreadOf(actor.id), chosen)),
    );
    context.stream.sendToUser(actor.id, { type: 'changed', topics: ['alerts'] });
  });
}

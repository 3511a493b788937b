// Priority events and their alerts, written behind the commands. While the database is away they wait in memory.
import { DAY_MS } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import { and, desc, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { beforeCursor, isoOf, toPage, type TenantContext } from '../../../platform';
import type { Alerts, NewAlert } from '../../alerts';
import { priorityEvents } from '../infrastructure/tables';

export type EventRecord = Omit<typeof priorityEvents.$inferSelect, 'tenantId' | 'sequence'>;
export type EventLog = Awaited<ReturnType<typeof startEventLog>>;

export interface EventQuery {
  junctionId?: string;
  vehicleId?: string;
  before?: number;
  limit: number;
}

const RETRY_MS = 2000;
const BATCH = 500;
const MOST_WAITING = 20_000;
/** No call lasts longer: its wait and its green together. */
const RECENT_MS = 120_000;

const laterFacts = {
  headingDeg: sql`excluded.heading_deg`,
  greenAt: sql`excluded.green_at`,
  releasedAt: sql`excluded.released_at`,
  outcome: sql`excluded.outcome`,
  cause: sql`excluded.cause`,
};

export async function startEventLog(context: TenantContext, { alerts }: { alerts: Alerts }) {
  const { clock } = context;
  const waiting = new Map<string, { event: EventRecord; alerts: NewAlert[] }>();
  const writing = new Mutex();
  let scheduled = false;

  const recent = await context.transaction(async (tx) => {
    const cut = { releasedAt: isoOf(clock.now()), cause: 'server_restart' } as const;
    await tx.update(priorityEvents).set(cut).where(isNull(priorityEvents.releasedAt));
    const since = gt(priorityEvents.requestedAt, isoOf(clock.now() - RECENT_MS));
    return tx.select().from(priorityEvents).where(since).orderBy(priorityEvents.sequence);
  });

  async function writeWaiting(): Promise<void> {
    while (waiting.size > 0) {
      const batch = [...waiting.values()].slice(0, BATCH);
      const raised = batch.map((entry) => entry.alerts.length);
      await context.transaction(async (tx) => {
        await tx
          .insert(priorityEvents)
          .values(batch.map(({ event }) => event))
          .onConflictDoUpdate({ target: priorityEvents.id, set: laterFacts });
        for (const alert of batch.flatMap((entry) => entry.alerts)) await alerts.raise(tx, alert);
        tx.changed('priority-events');
      });
      batch.forEach((written, index) => {
        const latest = waiting.get(written.event.id);
        if (latest === written) waiting.delete(written.event.id);
        else latest?.alerts.splice(0, raised[index]);
      });
    }
  }

  async function write(): Promise<void> {
    scheduled = true;
    try {
      await writing.runExclusive(writeWaiting);
    } catch (err) {
      context.log.warn({ err, waiting: waiting.size }, 'Priority events could not be stored yet');
      return void context.after(RETRY_MS, write);
    }
    scheduled = false;
    if (waiting.size > 0) await write();
  }

  context.onStop(() => writing.runExclusive(writeWaiting));
  context.every(DAY_MS, () => {
    const oldest = isoOf(clock.now() - context.settings.keepRollupsDays * DAY_MS);
    return context.transaction((tx) => tx.delete(priorityEvents).where(lt(priorityEvents.requestedAt, oldest)));
  });

  return {
    /** The events of the last two minutes before this start, oldest first. */
    recent,

    record(event: EventRecord, alert?: NewAlert): void {
      const earlier = waiting.get(event.id);
      if (!earlier && waiting.size >= MOST_WAITING) return;
      waiting.set(event.id, { event: { ...event }, alerts: [...(earlier?.alerts ?? []), ...(alert ? [alert] : [])] });
      if (!scheduled) context.inBackground(write);
    },

    async list({ junctionId, vehicleId, before, limit }: EventQuery) {
      const chosen = and(
        junctionId ? eq(priorityEvents.junctionId, junctionId) : undefined,
        vehicleId ? eq(priorityEvents.vehicleId, vehicleId) : undefined,
        beforeCursor(priorityEvents.sequence, before),
      );
      const rows = await context.transaction((tx) =>
        tx
          .select()
          .from(priorityEvents)
          .where(chosen)
          .orderBy(desc(priorityEvents.sequence))
          .limit(limit + 1),
      );
      return toPage(rows, limit);
    },
  };
}

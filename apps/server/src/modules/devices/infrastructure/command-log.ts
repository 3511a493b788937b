// The record of commands. They leave first and are written a moment later, so no command waits for the database.
import type { DeviceCommand } from '@traffic/contract/devices';
import { DAY_MS } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { beforeCursor, isoOf, toPage, type TenantContext } from '../../../platform';
import type { Intent } from '../domain/order-channel';
import { describeOrder, describeRefusal } from '../messages';
import { deviceCommands, devices } from './tables';

const KEEP_DAYS = 30;
const ROWS_A_WRITE = 500;
/** While the database is away, the oldest records give way to the newest. */
const MOST_WAITING = 20_000;

type CommandRow = typeof deviceCommands.$inferInsert;
export type CommandLog = ReturnType<typeof openCommandLog>;

export function openCommandLog(context: TenantContext) {
  const { clock } = context;
  const waiting = new Map<string, CommandRow>();
  const writing = new Mutex();

  async function writeSome(): Promise<void> {
    const rows = [...waiting.values()].slice(0, ROWS_A_WRITE);
    await context.transaction(async (tx) => {
      const deviceIds = rows.map(({ deviceId }) => deviceId);
      const kept = await tx.select({ id: devices.id }).from(devices).where(inArray(devices.id, deviceIds));
      const keptIds = new Set(kept.map(({ id }) => id));
      if (keptIds.size === 0) return;
      await tx
        .insert(deviceCommands)
        .values(rows.filter(({ deviceId }) => keptIds.has(deviceId)))
        .onConflictDoUpdate({
          target: deviceCommands.id,
          set: { answer: sql`excluded.answer`, answeredAt: sql`excluded.answered_at` },
        });
      tx.changed('devices');
    });
    for (const row of rows) if (waiting.get(row.id) === row) waiting.delete(row.id);
  }

  const flush = () =>
    writing.runExclusive(async () => {
      for (let writes = Math.ceil(waiting.size / ROWS_A_WRITE); writes > 0 && waiting.size > 0; writes--)
        await writeSome();
    });

  context.every(1000, flush);
  context.onStop(flush);
  context.every(DAY_MS, () => {
    const oldest = isoOf(clock.now() - KEEP_DAYS * DAY_MS);
    return context.transaction((tx) => tx.delete(deviceCommands).where(lt(deviceCommands.sentAt, oldest)));
  });

  return {
    record(deviceId: string, { order, notable, first, answer }: Intent): void {
      if (!first || (!notable && answer?.accepted !== false)) return;
      const { commandId: id, sentAtMs } = first;
      waiting.set(id, {
        id,
        deviceId,
        order,
        sentAt: isoOf(sentAtMs),
        answer,
        answeredAt: answer && isoOf(clock.now()),
      });
      if (waiting.size > MOST_WAITING) waiting.delete(waiting.keys().next().value!);
    },

    async list(deviceId: string, { before, limit }: { before?: number; limit: number }) {
      await flush();
      const rows = await context.transaction((tx) =>
        tx
          .select()
          .from(deviceCommands)
          .where(and(eq(deviceCommands.deviceId, deviceId), beforeCursor(deviceCommands.sequence, before)))
          .orderBy(desc(deviceCommands.sequence))
          .limit(limit + 1),
      );
      const commands = rows.map(({ answer, ...row }): DeviceCommand => ({
        ...row,
        summary: describeOrder(row.order),
        outcome: !answer ? 'unanswered' : answer.accepted ? 'accepted' : 'refused',
        reason: answer?.accepted === false ? describeRefusal(answer) : null,
      }));
      return toPage(commands, limit);
    },
  };
}

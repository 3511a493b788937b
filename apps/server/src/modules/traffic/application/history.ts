// Stored readings: the history store, overlaid with whatever still waits in the inbox.
import type { PackedMinute } from '@traffic/core/readings';
import { HOURS_PER_DAY, minuteAt, MINUTES_PER_HOUR } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import type { TenantContext } from '../../../platform';
import type { Chunk } from '../domain/history/chunk';
import { blockOf, hourOf } from '../domain/history/frames';
import type { ChunkQuery } from '../domain/history/history-store';
import { dayOf, tileOf, tilesOfBlock } from '../domain/history/tiles';
import { oldestLiveMinute } from '../domain/live-state';
import type { MinuteRange } from '../domain/traffic-types';
import type { Route } from '../domain/travel-time';
import { clearFromInbox, readInbox, waitingBefore } from '../infrastructure/inbox';
import { historyOnDemand } from '../infrastructure/open-history';
import type { OnThread } from '../infrastructure/readings-thread';

const distinct = (numbers: Iterable<number>) => [...new Set(numbers)].sort((a, b) => a - b);

export function openHistory(context: TenantContext, onThread: OnThread) {
  const { clock, settings, transaction } = context;
  const store = historyOnDemand(context);
  const oneRollUp = new Mutex();
  let lastReadAtMs = 0;
  let forgottenOnDay: number | undefined;

  /** The live hour stays in the inbox, so a restart needs nothing but the database. */
  const firstUnsettledHour = () => hourOf(oldestLiveMinute(minuteAt(clock.now())));

  async function settledFrames(query: ChunkQuery): Promise<Chunk[]> {
    return query.fromPeriod < firstUnsettledHour() ? (await store()).read('frames', query) : [];
  }

  /** The whole of each hour and block that these inbox rows add to. */
  async function completing(waiting: Chunk[]): Promise<Chunk[]> {
    if (waiting.length === 0) return [];
    const hours = distinct(waiting.map(({ period }) => period));
    const parts = distinct(waiting.map(({ part }) => part));
    const frames: Chunk[] = [];
    for (let first = 0, last = 0; last < hours.length; last++) {
      if (hours[last + 1] === hours[last]! + 1) continue;
      frames.push(...(await settledFrames({ fromPeriod: hours[first]!, toPeriod: hours[last]! + 1, parts })));
      first = last + 1;
    }
    return [...frames, ...waiting];
  }

  // The inbox is cleared last, and rolling up the same rows twice changes nothing, so a crash in between is safe.
  async function rollUpDay(day: number, block: number, beforeHour: number) {
    const readAtMs = (lastReadAtMs = Math.max(Date.now(), lastReadAtMs + 1));
    const toPeriod = Math.min((day + 1) * HOURS_PER_DAY, beforeHour);
    const waiting = await transaction((tx) =>
      readInbox(tx, { fromPeriod: day * HOURS_PER_DAY, toPeriod, parts: [block] }),
    );
    const history = await store();
    const tiles = await history.read('tiles', { fromPeriod: day, toPeriod: day + 1, parts: tilesOfBlock(block) });
    const frames = await completing(waiting);
    const rolled = await onThread((worker) => worker.rollUp(frames, tiles));
    await history.write('frames', rolled.frames, readAtMs);
    await history.write('tiles', rolled.tiles, readAtMs);
    await transaction((tx) => clearFromInbox(tx, waiting));
  }

  async function forgetExpired(today: number) {
    const history = await store();
    await history.forgetBefore('frames', (today - settings.keepMinutesDays) * HOURS_PER_DAY);
    await history.forgetBefore('tiles', today - settings.keepRollupsDays);
    forgottenOnDay = today;
  }

  return {
    rollUp: () =>
      oneRollUp.runExclusive(async () => {
        const beforeHour = firstUnsettledHour();
        for (const { day, block } of await transaction((tx) => waitingBefore(tx, beforeHour))) {
          await rollUpDay(day, block, beforeHour);
        }
        const today = dayOf(hourOf(minuteAt(clock.now())));
        if (today !== forgottenOnDay) await forgetExpired(today);
      }),

    async *minutesBetween(range: MinuteRange, segments?: Iterable<number>): AsyncIterable<PackedMinute> {
      const wanted = segments && new Uint32Array(distinct(segments));
      const parts = wanted && distinct(wanted.map(blockOf));
      const toMinute = Math.min(range.toMinute, minuteAt(clock.now()) + 1);
      for (let hour = hourOf(range.fromMinute); hour * MINUTES_PER_HOUR < toMinute; hour++) {
        const query = { fromPeriod: hour, toPeriod: hour + 1, parts };
        // The inbox first: a row that leaves it in between is then found in the store.
        const waiting = await transaction((tx) => readInbox(tx, query));
        const frames = [...(await settledFrames(query)), ...waiting];
        if (frames.length > 0) yield* await onThread((worker) => worker.decode(frames, range, wanted));
      }
    },

    async hourlyTravel(route: Route, fromHour: number, toHour: number) {
      const partsBy = (partOf: (segment: number) => number) => distinct(route.segments.map(partOf));
      const waiting = await transaction((tx) =>
        readInbox(tx, { fromPeriod: fromHour, toPeriod: toHour, parts: partsBy(blockOf) }),
      );
      const frames = await completing(waiting);
      const days = { fromPeriod: dayOf(fromHour), toPeriod: dayOf(toHour - 1) + 1, parts: partsBy(tileOf) };
      const tiles = await (await store()).read('tiles', days);
      return onThread((worker) => worker.hourlyTravel(route, tiles, frames, fromHour, toHour));
    },
  };
}

// Takes deliveries one at a time: parse, commit, then show and announce.
import type { EventEmitter } from 'node:events';
import { MAX_FEED_BYTES, type FeedReceipt } from '@traffic/contract/feed';
import type { FeedHealth } from '@traffic/contract/traffic';
import type { Steps } from '@traffic/core/collections';
import { isFresh, type PackedMinute } from '@traffic/core/readings';
import { Refusal } from '@traffic/core/text';
import { MINUTE_MS, minuteAt, MINUTES_PER_DAY, minuteToIso } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import { transfer } from 'comlink';
import { finishInSlices, isoOf, type TenantContext } from '../../../platform';
import type { NetworkView } from '../../network';
import type { LiveState } from '../domain/live-state';
import type { TrafficEvents } from '../domain/traffic-types';
import { appendToInbox, latestMinuteStored } from '../infrastructure/inbox';
import type { OnThread } from '../infrastructure/readings-thread';
import { messages } from '../messages';

const MAX_WAITING_BYTES = 2 * MAX_FEED_BYTES;
const MAX_MINUTES_PER_DELIVERY = 150_000;

interface FeedParts {
  network: NetworkView;
  live: LiveState;
  events: EventEmitter<TrafficEvents>;
  onThread: OnThread;
}

/** A file with memory of its own moves to the worker, where a copy would hold up this thread. */
const handOver = (file: Uint8Array) =>
  file.length === file.buffer.byteLength && file.length > 0 ? transfer(file, [file.buffer as ArrayBuffer]) : file;

const countRows = (minutes: PackedMinute[]) => minutes.reduce((sum, { segments }) => sum + segments.length, 0);

export async function openFeed(context: TenantContext, { network, live, events, onThread }: FeedParts) {
  const { clock, metrics, settings, tenant } = context;
  const oneAtATime = new Mutex();
  let waitingBytes = 0;
  let latestMinute = await context.transaction(latestMinuteStored);
  let lastDelivery: FeedHealth['lastDelivery'] = null;
  let lastRefusal: FeedHealth['lastRefusal'] = null;

  const recordDuration = metrics.duration('traffic_feed_delivery_seconds', 'Time to parse and store one delivery');
  metrics.gauge('traffic_feed_age_seconds', 'Age of the newest minute of readings; NaN before the first', () =>
    latestMinute === undefined ? NaN : (clock.now() - latestMinute * MINUTE_MS) / 1000,
  );

  // The readings are safely stored by now, so a listener's fault must not make the provider send them again.
  function* announce(minutes: PackedMinute[], receivedAtMs: number): Steps<void> {
    for (const delivered of minutes) {
      const readings = yield* live.add(delivered, minuteAt(clock.now()));
      latestMinute = Math.max(latestMinute ?? 0, delivered.minute);
      context.inBackground(() => events.emit('stored', { readings, fresh: isFresh(delivered.minute, receivedAtMs) }));
      yield;
    }
    context.inBackground(() => events.emit('delivered'));
    context.stream.changed('traffic');
  }

  async function store(file: Uint8Array, receivedAtMs: number): Promise<FeedReceipt> {
    const startedAt = performance.now();
    const rules = {
      timezone: tenant.timezone,
      latestMinute: minuteAt(receivedAtMs),
      earliestMinute: minuteAt(receivedAtMs) - settings.keepRollupsDays * MINUTES_PER_DAY,
      maxMinutes: MAX_MINUTES_PER_DELIVERY,
    };
    const { minutes, chunks, rejected, problems } = await onThread(
      (worker) => worker.parse(handOver(file), rules),
      network.graph,
    );
    const [first, last] = [minutes[0], minutes.at(-1)];
    if (last) {
      await context.transaction((tx) => appendToInbox(tx, chunks, last.minute));
      await finishInSlices(announce(minutes, receivedAtMs));
    }
    recordDuration((performance.now() - startedAt) / 1000);
    const receipt = {
      accepted: countRows(minutes),
      late: countRows(minutes.filter(({ minute }) => !isFresh(minute, receivedAtMs))),
      rejected,
      firstMinute: first ? minuteToIso(first.minute) : null,
      lastMinute: last ? minuteToIso(last.minute) : null,
      problems,
    };
    lastDelivery = { ...receipt, at: isoOf(receivedAtMs) };
    lastRefusal = null;
    return receipt;
  }

  return {
    async deliver(file: Uint8Array): Promise<FeedReceipt> {
      const [receivedAtMs, size] = [clock.now(), file.length];
      if (waitingBytes + size > MAX_WAITING_BYTES) throw new Refusal('too_many', messages.feedBusy);
      waitingBytes += size;
      try {
        return await oneAtATime.runExclusive(() => store(file, receivedAtMs));
      } catch (error) {
        if (error instanceof Refusal) lastRefusal = { at: isoOf(receivedAtMs), message: error.phrase };
        context.stream.changed('traffic');
        throw error;
      } finally {
        waitingBytes -= size;
      }
    },

    health(): FeedHealth {
      if (latestMinute === undefined)
        return { state: 'waiting', latestMinute: null, reportingSegments: 0, lastDelivery, lastRefusal };
      return {
        state: isFresh(latestMinute, clock.now()) ? 'live' : 'silent',
        latestMinute: minuteToIso(latestMinute),
        reportingSegments: countRows(live.between(latestMinute, latestMinute)),
        lastDelivery,
        lastRefusal,
      };
    },
  };
}

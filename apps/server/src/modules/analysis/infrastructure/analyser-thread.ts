// Starts the analyser's thread from what is stored: when it is first needed, and again after it has failed.
import type { KnownCause } from '@traffic/core/detection';
import { minuteAt, MINUTES_PER_DAY } from '@traffic/core/time';
import { RECENT_MIN } from '@traffic/core/usual';
import { Mutex } from 'async-mutex';
import { spawnWorker, type RunningWorker, type TenantContext } from '../../../platform';
import type { NetworkView } from '../../network';
import type { Traffic } from '../../traffic';
import type { AnalyserApi } from './analyser.worker';
import type { AnalysisStore } from './analysis-store';

/** Readings that were stored but not yet learned are caught up on, this far back. */
const CATCH_UP_MIN = MINUTES_PER_DAY;

export type RemoteAnalyser = RunningWorker<AnalyserApi>['call'];

export async function analyserThread(
  context: TenantContext,
  { network, traffic }: { network: NetworkView; traffic: Traffic },
  store: AnalysisStore,
) {
  const inTurn = new Mutex();
  const knownCauses = new Map<string, KnownCause[]>();
  let worker: RunningWorker<AnalyserApi> | undefined;
  let told = { graph: network.graph, knownCauses: new Map(knownCauses) };
  let stopped = false;
  // A new city's first delivery is stored before it is analysed, and must not also be read back as history.
  let hasHistory = traffic.health().latestMinute !== null || (await store.partList()).length > 0;

  async function load(analyser: RemoteAnalyser): Promise<void> {
    const parts = await store.partList();
    const throughMinute = Math.max(0, ...parts.map((part) => part.throughMinute));
    const saved = { throughMinute, tracks: await store.trackedNow(), lessons: await store.lessons() };
    told = { graph: network.graph, knownCauses: new Map() };
    await analyser.begin(told.graph, context.tenant.timezone, saved);
    for (const { name } of parts) await analyser.restore(await store.part(name));

    const toMinute = minuteAt(context.clock.now()) + 1;
    const fromMinute = Math.max(toMinute - CATCH_UP_MIN, Math.min(throughMinute + 1, toMinute - 2 * RECENT_MIN));
    if (hasHistory) {
      for await (const readings of traffic.minutesBetween({ fromMinute, toMinute })) await analyser.recall(readings);
    }
    hasHistory = true;
  }

  async function upToDate(): Promise<RemoteAnalyser> {
    if (stopped) throw new Error('Analysis has stopped');
    if (!worker) {
      worker = spawnWorker<AnalyserApi>(import.meta.url, 'analyser');
      await load(worker.call);
    }
    if (told.graph !== network.graph) await worker.call.setGraph((told.graph = network.graph));
    for (const [source, causes] of knownCauses) {
      if (told.knownCauses.get(source) !== causes) await worker.call.setKnownCauses(source, causes);
      told.knownCauses.set(source, causes);
    }
    return worker.call;
  }

  async function discard(): Promise<void> {
    const failed = worker;
    worker = undefined;
    await failed?.stop();
  }

  context.onStop(() => {
    stopped = true;
    return discard();
  });

  return {
    hadHistory: hasHistory,
    setKnownCauses: (source: string, causes: KnownCause[]) => void knownCauses.set(source, causes),
    /** One piece of work at a time, so that what is stored follows the analyser's own order. */
    run: <Result>(work: (analyser: RemoteAnalyser) => Promise<Result>): Promise<Result> =>
      inTurn.runExclusive(async () => {
        try {
          return await work(await upToDate());
        } catch (error) {
          // The analyser may now know things that were not stored, so the next work starts again from the tables.
          await discard();
          throw error;
        }
      }),
  };
}

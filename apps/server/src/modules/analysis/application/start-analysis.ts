// Feeds each delivery to the analyser, stores what comes back, and tells the modules above.
import { EventEmitter } from 'node:events';
import type { Track, TrackedQueue } from '@traffic/core/detection';
import type { CityForecast } from '@traffic/core/forecasting';
import { isFresh, type PackedMinute } from '@traffic/core/readings';
import { minuteAt } from '@traffic/core/time';
import type { TenantContext } from '../../../platform';
import type { NetworkView } from '../../network';
import type { StoredMinute, Traffic } from '../../traffic';
import type { Analysis, AnalysisEvents } from '../domain/analysis-types';
import { Backlog } from '../domain/backlog';
import { analyserThread, type RemoteAnalyser } from '../infrastructure/analyser-thread';
import { analysisStore } from '../infrastructure/analysis-store';

const openQueuesOf = (tracks: Track[]): TrackedQueue[] =>
  tracks.filter(({ closed }) => !closed).map(({ queue }) => queue);

export async function startAnalysis(
  context: TenantContext,
  lower: { network: NetworkView; traffic: Traffic },
): Promise<Analysis> {
  const { clock, metrics } = context;
  const store = analysisStore(context);
  const thread = await analyserThread(context, lower, store);
  const events = new EventEmitter<AnalysisEvents>();
  const recordCycle = metrics.duration('traffic_analysis_seconds', 'Detection and forecasts for one delivery');
  let queues = openQueuesOf(await store.trackedNow());
  let anyTracked = true;
  let forecast: CityForecast | undefined;
  let judgedMinute = 0;
  metrics.gauge('traffic_queues_tracked', 'Queues that detection is following', () => queues.length);

  async function saveTracks(analyser: RemoteAnalyser): Promise<void> {
    const tracks = await analyser.tracks();
    if (anyTracked || tracks.length > 0) await store.saveTracked(tracks);
    anyTracked = tracks.length > 0;
    queues = openQueuesOf(tracks);
  }

  async function publish(analyser: RemoteAnalyser): Promise<void> {
    await saveTracks(analyser);
    context.inBackground(() => events.emit('queues', queues));
    const issued = (forecast = await analyser.forecast(judgedMinute, clock.now()));
    context.stream.changed('forecasts');
    context.inBackground(() => events.emit('forecast', issued));
  }

  async function analyse(analyser: RemoteAnalyser, delivery: StoredMinute[]): Promise<void> {
    const startedMs = performance.now();
    let unsent: PackedMinute[] = [];
    let judgedAny = false;
    for (const { readings, fresh } of delivery) {
      unsent.push(readings);
      if (!fresh || readings.minute < judgedMinute) continue;
      await analyser.add(unsent);
      await analyser.judge(readings.minute, clock.now());
      [unsent, judgedMinute, judgedAny] = [[], readings.minute, true];
    }
    await analyser.add(unsent);
    if (judgedAny) {
      await publish(analyser);
      recordCycle((performance.now() - startedMs) / 1000);
    }
    for (let part; (part = await analyser.nextLearnedPart());) await store.savePart(part);
  }

  /** The server may have stopped between storing a minute and judging it. */
  async function resume(analyser: RemoteAnalyser, latestMinute: number): Promise<void> {
    if (!isFresh(latestMinute, clock.now())) return;
    await analyser.judge((judgedMinute = latestMinute), clock.now());
    await publish(analyser);
  }

  const backlog = new Backlog();
  lower.traffic.events.on('stored', (stored) => backlog.add(stored));
  lower.traffic.events.on('delivered', () => {
    backlog.endDelivery();
    context.inBackground(() => thread.run((analyser) => analyse(analyser, backlog.take())));
  });
  if (thread.hadHistory) {
    const latestMinute = minuteAt(Date.parse(lower.traffic.health().latestMinute ?? ''));
    context.inBackground(() => thread.run((analyser) => resume(analyser, latestMinute)));
  }

  return {
    events,
    queues: () => queues,
    forecast: () => forecast,
    setKnownCauses: thread.setKnownCauses,
    trackOf: store.track,
    settled: () => thread.run(async () => {}),
    follow: (id, segments, onsetAtMs) =>
      thread.run(async (analyser) => {
        // A queue that has been let go would start again from nothing, and lose its type, severity and evidence.
        if (!queues.some((queue) => queue.id === id) && (await store.track(id))) return;
        const track = await analyser.follow(id, segments, onsetAtMs);
        await store.saveTrack(track);
        anyTracked = true;
        queues = [...queues.filter((queue) => queue.id !== id), ...openQueuesOf([track])];
      }),
    recordVerdict: (id, verdict) =>
      thread.run(async (analyser) => {
        const stored = await store.track(id);
        if (!stored) return;
        const { track, lesson } = await analyser.recordVerdict(stored, verdict, minuteAt(clock.now()));
        await store.saveVerdict(track, lesson);
        if (track.closed) queues = queues.filter((queue) => queue.id !== id);
      }),
    usualSpeedsKmh: (segments, atMs) =>
      thread.run((analyser) => analyser.usualSpeedsKmh(Uint32Array.from(segments), minuteAt(atMs))),
  };
}

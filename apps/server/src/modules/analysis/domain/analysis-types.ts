// What higher modules see of detection, forecasts and usual speeds.
import type { EventEmitter } from 'node:events';
import type { KnownCause, Track, TrackedQueue, Verdict } from '@traffic/core/detection';
import type { CityForecast } from '@traffic/core/forecasting';

export interface AnalysisEvents {
  /** Every open queue, after each fresh minute. They are stored first, so after a restart they come with the same ids. */
  queues: [queues: readonly TrackedQueue[]];
  forecast: [forecast: CityForecast];
}

export interface Analysis {
  events: EventEmitter<AnalysisEvents>;
  queues(): readonly TrackedQueue[];
  /** A queue with its evidence, also after it has closed. */
  trackOf(id: string): Promise<Track | undefined>;
  /** Tracks a reported incident under the given id, or moves a tracked one. Nothing new is raised on its queue. */
  follow(id: string, segments: number[], onsetAtMs: number): Promise<void>;
  /** Safe to repeat. `resolved` and `false_alarm` close the queue; an unknown id is ignored. */
  recordVerdict(id: string, verdict: Verdict): Promise<void>;
  /** Replaces all that `source` has set before. Kept in memory, so each source sets its own again on start. */
  setKnownCauses(source: string, causes: KnownCause[]): void;
  /** The newest one, which may be stale. */
  forecast(): CityForecast | undefined;
  /** In the order of `segments`. A segment with no history answers from its road class. */
  usualSpeedsKmh(segments: ArrayLike<number>, atMs: number): Promise<Float32Array>;
  /** Resolves once every delivery so far has been analysed. */
  settled(): Promise<void>;
}

// The life of one queue: raised or reported, growing and shrinking, looking cleared, and let go.
import { MINUTE_MS } from '../time';
import { probabilityOf } from './boosted-trees';
import { beginEvidence, explain, extendEvidence, type QueueEvidence } from './evidence';
import { severityOf, type Extent } from './extent';
import { featuresOf, type Site } from './features';
import { reportedReason } from './messages';
import { estimateType, type DetectorModel } from './model';
import type { TrackedQueue, Verdict } from './queue-types';
import type { Scene } from './scene';

/** To look cleared, traffic must stay recovered for three minutes and four probes, or else for longer. */
const RECOVERED_MIN = 3;
const RECOVERED_PROBES = 4;
const RECOVERED_UNSEEN_MIN = 12;
const RECOVERED_RATIO = 0.7;
/** An incident has had a queue once its traffic was this slow. */
const QUEUED_RATIO = 0.5;
/** A cleared queue is still draining, and may come back, for this long. */
export const DRAINING_MIN = 30;
/** If it is still slow this long after an operator closed it, it is news again. */
const CLOSED_MIN = 60;

/** Plain data, so that it can be stored. */
export interface Track {
  queue: TrackedQueue;
  /** Every segment that it has disturbed. Nothing new is raised there. */
  wake: number[];
  /** The lowest that its traffic's speed over the usual has been. */
  speedRatio: number;
  /** Somebody gave its extent, which stands until probes show as much of it, or show it cleared. */
  extentGiven?: boolean;
  recoveredSinceMinute?: number;
  closed?: { verdict: Exclude<Verdict, 'confirmed'>; minute: number };
  evidence?: QueueEvidence;
}

export function raisedTrack(site: Site, logOdds: number, model: DetectorModel): Track {
  const { scene, segment, slowdownMin } = site;
  const detectedAtMs = (scene.minute + 1) * MINUTE_MS;
  // A blockage begins some time before the first probe meets it: on average, half the gap between probes.
  const unseenMin = Math.min(3, Math.round(0.5 / Math.max(0.01, scene.usual.probesPerMin(segment))));
  return {
    queue: {
      id: `${scene.minute}-${segment}`,
      raisedByDetection: true,
      segments: [segment],
      queueM: 0,
      onsetAtMs: detectedAtMs - (slowdownMin + unseenMin) * MINUTE_MS,
      detectedAtMs,
      severity: 1,
      ...estimateType(model, featuresOf(site)),
      confidence: probabilityOf(logOdds),
      looksCleared: false,
      reason: explain(site),
    },
    wake: [],
    speedRatio: site.bands.here.speedRatio(slowdownMin),
  };
}

export function reportedTrack(id: string, segments: number[], onsetAtMs: number): Track {
  const unknown = { queueM: 0, severity: 1, type: 'other', typeConfidence: 0, confidence: 1 } as const;
  const times = { onsetAtMs, detectedAtMs: onsetAtMs };
  return {
    queue: {
      id,
      raisedByDetection: false,
      segments,
      ...times,
      ...unknown,
      looksCleared: false,
      reason: reportedReason,
    },
    wake: segments,
    speedRatio: 1,
  };
}

/** With no probe at the head nothing is known, and a road that nobody can enter is not a clear one. */
function watchRecovery(track: Track, minute: number, speedRatio: number | undefined): void {
  if (speedRatio === undefined) return;
  const hadQueue = track.queue.raisedByDetection || track.speedRatio < QUEUED_RATIO;
  const recovered = hadQueue && speedRatio >= Math.max(RECOVERED_RATIO, Math.min(0.9, (1.1 + track.speedRatio) / 2));
  if (recovered) track.recoveredSinceMinute ??= minute;
  else if (!track.queue.looksCleared) track.recoveredSinceMinute = undefined;
}

function hasStayedRecovered({ queue, recoveredSinceMinute = Infinity }: Track, { minute, frames }: Scene): boolean {
  const since = frames.filter((frame) => frame.minute >= recoveredSinceMinute);
  const probes = since.reduce((sum, frame) => sum + frame.probes[queue.segments[0]!]!, 0);
  return (
    minute - recoveredSinceMinute >= RECOVERED_MIN &&
    (probes >= RECOVERED_PROBES || since.length >= RECOVERED_UNSEEN_MIN)
  );
}

export function advanceTrack(track: Track, scene: Scene, extent: Extent): void {
  watchRecovery(track, scene.minute, extent.speedRatio);
  const looksCleared = track.queue.looksCleared || hasStayedRecovered(track, scene);
  const worsens = !track.closed && !looksCleared;
  track.extentGiven &&= !looksCleared && extent.segments.length < track.queue.segments.length;
  track.queue = {
    ...track.queue,
    segments: track.extentGiven ? track.queue.segments : extent.segments,
    queueM: extent.queueM,
    // Severity only rises, so that the proposal does not flicker with the noise.
    severity: worsens ? Math.max(track.queue.severity, severityOf(scene, extent)) : track.queue.severity,
    looksCleared,
  };
  if (worsens) track.speedRatio = Math.min(track.speedRatio, extent.speedRatio ?? 1);
  if (!looksCleared) track.wake = [...new Set([...track.wake, ...extent.wake])];
  track.evidence ??= beginEvidence(scene, extent.segments[0]!);
  extendEvidence(track.evidence, scene);
}

/** The model sees the queue again, so it had not cleared after all. */
export function relapse(track: Track): void {
  track.recoveredSinceMinute = undefined;
  track.queue = { ...track.queue, looksCleared: false };
}

export function isOver({ queue, closed, recoveredSinceMinute = Infinity }: Track, minute: number): boolean {
  const drained = queue.looksCleared && minute - recoveredSinceMinute >= DRAINING_MIN;
  return closed ? drained || minute - closed.minute >= CLOSED_MIN : drained && queue.raisedByDetection;
}

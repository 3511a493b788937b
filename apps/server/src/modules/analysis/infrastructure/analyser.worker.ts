// Runs one tenant's analyser, away from requests and signal control.
import { Analyser } from '@traffic/core/analysis';
import type { KnownCause, Lesson, Track, Verdict } from '@traffic/core/detection';
import type { RoadGraph } from '@traffic/core/graph';
import { unpackMinute, type MinuteReadings, type PackedMinute } from '@traffic/core/readings';
import type { LearnedPart } from '@traffic/core/usual';
import { transfer } from 'comlink';
import { serveAtLowPriority } from '../../../platform/workers';

let analyser: Analyser;
let unsaved: LearnedPart[] = [];

const api = {
  begin(graph: RoadGraph, timezone: string, saved: { throughMinute: number; tracks: Track[]; lessons: Lesson[] }) {
    analyser = new Analyser(graph, timezone);
    analyser.memory.resumeAfter(saved.throughMinute);
    for (const track of saved.tracks) analyser.tracker.tracks.set(track.queue.id, track);
    for (const lesson of saved.lessons) analyser.tracker.lessons.add(lesson);
  },
  restore: (part: LearnedPart) => analyser.restore(part),
  recall: (readings: MinuteReadings) => analyser.recall(readings),
  add: (minutes: PackedMinute[]) => minutes.forEach((packed) => analyser.add(unpackMinute(packed))),
  setGraph: (graph: RoadGraph) => analyser.memory.setGraph(graph),
  setKnownCauses: (source: string, causes: KnownCause[]) => analyser.knownCauses.set(source, causes),
  tracks: () => [...analyser.tracker.tracks.values()],

  /** A provider may deliver a minute before it has ended, and nothing may be dated in the future. */
  judge(minute: number, nowMs: number) {
    analyser.judge(minute);
    for (const { queue } of analyser.tracker.tracks.values()) queue.detectedAtMs = Math.min(queue.detectedAtMs, nowMs);
  },

  forecast(minute: number, nowMs: number) {
    const { issuedAtMs, layers } = analyser.forecaster.forecast(minute);
    const buffers = Object.values(layers).flatMap((layer) => [layer.speedKmh.buffer, layer.confidencePct.buffer]);
    return transfer({ issuedAtMs: Math.min(issuedAtMs, nowMs), layers }, buffers as ArrayBuffer[]);
  },

  /** One at a time, since after a large backfill they come to hundreds of megabytes. */
  nextLearnedPart() {
    if (unsaved.length === 0) unsaved = analyser.takeLearned();
    const part = unsaved.pop();
    return part && { ...part, throughMinute: analyser.memory.usual.foldedThrough };
  },

  follow(id: string, segments: number[], onsetAtMs: number) {
    analyser.follow(id, segments, onsetAtMs);
    return analyser.tracker.tracks.get(id)!;
  },

  /** `stored` stands in for a queue that is no longer tracked. */
  recordVerdict(stored: Track, verdict: Verdict, minute: number) {
    const track = analyser.tracker.tracks.get(stored.queue.id) ?? stored;
    return { lesson: analyser.tracker.recordVerdict(track, verdict, minute), track };
  },

  usualSpeedsKmh(segments: Uint32Array, minute: number) {
    const usual = analyser.memory.usual.at(minute);
    return Float32Array.from(segments, (segment) => usual.speedKmh(segment));
  },
};

export type AnalyserApi = typeof api;
serveAtLowPriority(api);

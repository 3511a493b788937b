// Turns the model's scores into incidents: one for each queue, at its head, for as long as it lasts.
import { distanceM } from '../geo';
import { followRoad, startOf } from '../graph';
import { MINUTE_MS } from '../time';
import { logOddsOf } from './boosted-trees';
import { beginEvidence, extendEvidence } from './evidence';
import { extentOf, severityOf } from './extent';
import { featuresOf, Surveyor, type Site } from './features';
import { isWorse, Lessons, MAX_EAGERNESS, type Lesson, type Pattern } from './lessons';
import { estimateType, type DetectorModel } from './model';
import type { Verdict } from './queue-types';
import type { Scene } from './scene';
import { screen } from './screen';
import { advanceTrack, isOver, raisedTrack, relapse, reportedTrack, type Track } from './track';
import { isUnmistakable } from './unmistakable';

/** The type is estimated again while more readings come in. */
const RETYPE_MIN = 10;
/** A queue that lasts longer than this is learned, since it is becoming the usual. */
const UNUSUAL_MIN = 240;
/** More than this in one minute is a fault of the feed, and would bury the operators. The likeliest go first. */
const MAX_RAISED_A_MINUTE = 100;
const HOPELESS_LOG_ODDS = -5;
const UNMISTAKABLE_LOG_ODDS = 3.5;
/** A queue that comes back this near to a cleared one's head is the same one. */
const HEAD_M = 250;
/** Diverted traffic and spillback make queues of their own around a standstill, so more evidence is asked for there. */
const NEIGHBOURHOOD_M = 700;
const NEIGHBOURHOOD_LOG_ODDS = 1.5;
const DISTURBING_RATIO = 0.3;

export interface Suspect {
  segment: number;
  logOdds: number;
}

export class Tracker {
  readonly tracks = new Map<string, Track>();
  readonly lessons = new Lessons();
  private surveyor?: Surveyor;

  constructor(private readonly model: DetectorModel) {}

  /** The candidates that score near the threshold or over it, likeliest first. */
  findSuspects(scene: Scene): Suspect[] {
    const features = new Float32Array(this.model.features.length);
    return screen(scene)
      .map(({ segment }) => {
        const site = this.siteAt(scene, segment);
        const logOdds = logOddsOf(this.model.incident, featuresOf(site, features), HOPELESS_LOG_ODDS);
        return { segment, logOdds: isUnmistakable(site) ? Math.max(logOdds, UNMISTAKABLE_LOG_ODDS) : logOdds };
      })
      .filter(({ logOdds }) => logOdds >= this.model.threshold + MAX_EAGERNESS)
      .sort((a, b) => b.logOdds - a.logOdds || a.segment - b.segment);
  }

  /** `works` are the stretches under planned works, whose queues are nobody's incident. */
  advance(scene: Scene, suspects: Suspect[], works: number[][] = []): void {
    const wakes = new Map<number, Track[]>();
    const claimWake = (track: Track) => {
      for (const segment of track.wake) wakes.set(segment, [...(wakes.get(segment) ?? []), track]);
    };
    for (const track of this.tracks.values()) {
      if (isOver(track, scene.minute)) this.tracks.delete(track.queue.id);
      else claimWake(this.update(track, scene));
    }
    const underWorks = new Set(suspects.length > 0 ? works.flatMap((stretch) => reachOfWorks(scene, stretch)) : []);

    let raised = 0;
    for (const { segment, logOdds } of suspects) {
      if (raised === MAX_RAISED_A_MINUTE) break;
      const patternOf = () => this.patternAt(scene, segment);
      const caution = this.lessons.cautionAt(scene.graph, segment, scene.minute, patternOf);
      const margin = logOdds - this.model.threshold - caution;
      const owners = wakes.get(segment)?.filter((track) => accountsFor(track, patternOf)) ?? [];
      const returning = owners.find((track) => track.queue.looksCleared && isAtHead(scene, segment, track));
      if (returning && !returning.closed) relapse(returning);
      if (margin < 0 || underWorks.has(segment) || returning || owners.some(({ queue }) => !queue.looksCleared))
        continue;
      if (margin < NEIGHBOURHOOD_LOG_ODDS && (owners.length > 0 || this.isNearQueue(scene, segment))) continue;
      const track = raisedTrack(this.siteAt(scene, segment), logOdds, this.model);
      this.tracks.set(track.queue.id, track);
      claimWake(this.update(track, scene));
      raised++;
    }
  }

  /** `scene` is the newest, from which the evidence begins. */
  follow(id: string, segments: number[], onsetAtMs: number, scene: Scene | undefined): void {
    const known = this.tracks.get(id);
    if (known?.queue.segments[0] === segments[0]) return;
    const track = known ?? reportedTrack(id, segments, onsetAtMs);
    track.queue = { ...track.queue, segments };
    track.wake = [...new Set([...track.wake, ...segments])];
    if (scene && !(track.queue.raisedByDetection && track.evidence)) {
      track.evidence = beginEvidence(scene, segments[0]!);
      extendEvidence(track.evidence, scene);
    }
    this.tracks.set(id, track);
  }

  /** `track` may be one that has been let go. Returns what the verdict teaches, if anything. */
  recordVerdict(track: Track, verdict: Verdict, minute: number): Lesson | undefined {
    if (track.closed) return undefined;
    if (verdict !== 'confirmed') track.closed = { verdict, minute };
    const { id, segments, severity, raisedByDetection } = track.queue;
    const falseAlarm = verdict === 'false_alarm';
    if (verdict === 'resolved' || (falseAlarm && !raisedByDetection)) return undefined;
    const lesson = { queueId: id, falseAlarm, head: segments[0]!, minute, severity, speedRatio: track.speedRatio };
    this.lessons.add(lesson);
    return lesson;
  }

  /** The segments whose traffic in that minute was an incident's. */
  segmentsDisturbedAt(minute: number): number[] {
    return [...this.tracks.values()].flatMap(({ queue, closed, wake }) => {
      const ageMin = minute - queue.onsetAtMs / MINUTE_MS;
      return closed?.verdict !== 'false_alarm' && ageMin > -3 && ageMin < UNUSUAL_MIN ? wake : [];
    });
  }

  private update(track: Track, scene: Scene): Track {
    const { raisedByDetection, detectedAtMs, segments, looksCleared } = track.queue;
    if (raisedByDetection && !looksCleared && scene.minute - detectedAtMs / MINUTE_MS < RETYPE_MIN) {
      const estimate = estimateType(this.model, featuresOf(this.siteAt(scene, segments[0]!)));
      if (estimate.typeConfidence > track.queue.typeConfidence) track.queue = { ...track.queue, ...estimate };
    }
    advanceTrack(track, scene, extentOf(scene, segments[0]!));
    return track;
  }

  private isNearQueue({ graph }: Scene, segment: number): boolean {
    const place = startOf(graph, segment);
    const isNear = (other: number) => distanceM(place, startOf(graph, other)) < NEIGHBOURHOOD_M;
    return [...this.tracks.values()].some(({ queue, closed, speedRatio }) => {
      const disturbs = speedRatio < DISTURBING_RATIO && closed?.verdict !== 'false_alarm';
      return disturbs && !queue.looksCleared && (isNear(queue.segments[0]!) || isNear(queue.segments.at(-1)!));
    });
  }

  private patternAt(scene: Scene, segment: number) {
    const extent = extentOf(scene, segment);
    return { severity: severityOf(scene, extent), speedRatio: extent.speedRatio ?? 1 };
  }

  private siteAt(scene: Scene, segment: number): Site {
    if (this.surveyor?.graph !== scene.graph) this.surveyor = new Surveyor(scene.graph);
    return this.surveyor.measure(scene, segment);
  }
}

const reachOfWorks = (scene: Scene, stretch: number[]) =>
  stretch.concat([...stretch.slice(0, 1), ...stretch.slice(-1)].flatMap((end) => extentOf(scene, end).wake));

/** A false alarm never hides a worse event. */
const accountsFor = ({ queue, speedRatio, closed }: Track, patternOf: () => Pattern) =>
  closed?.verdict !== 'false_alarm' || !isWorse(patternOf(), { severity: queue.severity, speedRatio });

const isAtHead = ({ graph }: Scene, segment: number, { queue: { segments } }: Track) =>
  (['upstream', 'downstream'] as const).some((way) =>
    [segment, ...followRoad(graph, segment, way, HEAD_M)].includes(segments[0]!),
  );

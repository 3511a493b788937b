// Turns the model's scores into incidents: one for each queue, at its head, for as long as it lasts.
import { MINUTE_MS } from '../time';
import { logOddsOf } from './boosted-trees';
import { beginEvidence, extendEvidence } from './evidence';
import { extentOf, severityOf } from './extent';
import { featuresOf, Surveyor, type Site } from './features';
import { isWorse, Lessons, MAX_EAGERNESS, type Lesson, type Pattern } from './lessons';
import { estimateType, type DetectorModel } from './model';
import { cautionNear, isAtHead, NEAR_LOG_ODDS } from './neighbourhood';
import type { Verdict } from './queue-types';
import type { Scene } from './scene';
import { screen } from './screen';
import { advanceTrack, isOver, raisedTrack, relapse, reportedTrack, type Track } from './track';
import { standstillAt } from './unmistakable';

/** The type is estimated again while more readings come in. */
const RETYPE_MIN = 10;
/** A queue that lasts longer than this is learned, since it is becoming the usual. */
const UNUSUAL_MIN = 240;
/** More than this in one minute is a fault of the feed, and would bury the operators. The likeliest go first. */
const MAX_RAISED_A_MINUTE = 100;
const HOPELESS_LOG_ODDS = -5;

export interface Suspect {
  segment: number;
  logOdds: number;
  standstill: ReturnType<typeof standstillAt>;
  slowdownMin: number;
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
        return { segment, logOdds, standstill: standstillAt(site), slowdownMin: site.slowdownMin };
      })
      .filter(({ logOdds, standstill }) => standstill || logOdds >= this.model.threshold + MAX_EAGERNESS)
      .sort((a, b) => b.logOdds - a.logOdds || a.segment - b.segment);
  }

  /** `works` are the stretches under planned works, whose queues are nobody's incident. */
  advance(scene: Scene, suspects: Suspect[], works: number[][] = []): void {
    for (const track of this.tracks.values()) {
      if (isOver(track, scene.minute)) this.tracks.delete(track.queue.id);
      else this.update(track, scene);
    }
    const underWorks = new Set(suspects.length > 0 ? works.flatMap((stretch) => reachOfWorks(scene, stretch)) : []);

    let raised = 0;
    for (const suspect of suspects) {
      const { segment, standstill } = suspect;
      const floor = standstill ? this.model.threshold + (standstill === 'open' ? NEAR_LOG_ODDS : 0) : -Infinity;
      const logOdds = Math.max(floor, suspect.logOdds);
      if (raised === MAX_RAISED_A_MINUTE) break;
      if (underWorks.has(segment) || logOdds < this.model.threshold + this.cautionFor(scene, suspect)) continue;
      const track = raisedTrack(this.siteAt(scene, segment), logOdds, this.model);
      this.tracks.set(track.queue.id, track);
      this.update(track, scene);
      raised++;
    }
  }

  /** `scene` is the newest, from which the evidence begins. */
  follow(id: string, segments: number[], onsetAtMs: number, scene: Scene | undefined): void {
    const known = this.tracks.get(id);
    const moved = known?.queue.segments[0] !== segments[0];
    const track = known ?? reportedTrack(id, segments, onsetAtMs);
    track.queue = { ...track.queue, segments };
    track.extentGiven = true;
    track.wake = [...new Set([...track.wake, ...segments])];
    if (moved && scene && !(track.queue.raisedByDetection && track.evidence)) {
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

  private update(track: Track, scene: Scene): void {
    const { raisedByDetection, detectedAtMs, segments, looksCleared } = track.queue;
    if (raisedByDetection && !looksCleared && scene.minute - detectedAtMs / MINUTE_MS < RETYPE_MIN) {
      const estimate = estimateType(this.model, featuresOf(this.siteAt(scene, segments[0]!)));
      if (estimate.typeConfidence > track.queue.typeConfidence) track.queue = { ...track.queue, ...estimate };
    }
    advanceTrack(track, scene, extentOf(scene, segments[0]!));
  }

  /** Also takes up again a cleared queue whose head has come back. */
  private cautionFor(scene: Scene, { segment, slowdownMin }: Suspect): number {
    const { graph, minute } = scene;
    let pattern: Pattern | undefined;
    const patternOf = () => (pattern ??= patternAt(scene, segment));
    const slowdown = { segment, sinceMinute: minute - slowdownMin, minutes: slowdownMin };
    let caution = 0;
    for (const track of this.tracks.values()) {
      if (track.queue.looksCleared && !track.closed && isAtHead(graph, track, segment)) relapse(track);
      const near = cautionNear(graph, track, slowdown);
      if (near > caution && accountsFor(track, patternOf)) caution = near;
    }
    return caution + this.lessons.cautionAt(graph, segment, minute, patternOf);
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

function patternAt(scene: Scene, segment: number): Pattern {
  const extent = extentOf(scene, segment);
  return { severity: severityOf(scene, extent), speedRatio: extent.speedRatio ?? 1 };
}

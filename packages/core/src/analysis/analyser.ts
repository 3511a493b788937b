// Detection and forecasting for one city. The server and `traffic replay` both run this, so they cannot disagree.
import { KnownCauses, Scene, trainedModel, Tracker } from '../detection';
import { Forecaster } from '../forecasting';
import type { RoadGraph } from '../graph';
import type { MinuteReadings } from '../readings';
import { TrafficMemory, type LearnedPart } from '../usual';

export class Analyser {
  readonly memory: TrafficMemory;
  readonly forecaster: Forecaster;
  readonly tracker = new Tracker(trainedModel);
  readonly knownCauses = new KnownCauses();

  constructor(graph: RoadGraph, timezone: string) {
    this.memory = new TrafficMemory(graph, timezone, (minute) => [
      ...this.tracker.segmentsDisturbedAt(minute),
      ...this.knownCauses.segmentsAt(minute),
    ]);
    this.forecaster = new Forecaster(this.memory);
  }

  /** Takes in a minute of any age, or more of one. By itself this raises nothing. */
  add(readings: MinuteReadings): void {
    this.forecaster.observe(this.memory.add(readings));
  }

  /** Like `add`, for stored minutes that are read again after a restart. */
  recall(readings: MinuteReadings): void {
    this.forecaster.observe(this.memory.recall(readings));
  }

  /** Raises, follows and clears incidents on what is known up to the end of a minute that has been added. */
  judge(minute: number): void {
    const scene = new Scene(this.memory, minute, this.knownCauses.limitsKmhAt(minute));
    this.tracker.advance(scene, this.tracker.findSuspects(scene), this.knownCauses.worksAt(minute));
  }

  /** Tracks an incident that somebody reported, or moves a tracked one. */
  follow(id: string, segments: number[], onsetAtMs: number): void {
    const minute = this.memory.newestMinute;
    this.tracker.follow(id, segments, onsetAtMs, minute === undefined ? undefined : new Scene(this.memory, minute));
  }

  /** What has been learned since the last call, to be stored. It is empty until a half hour is complete. */
  takeLearned(): LearnedPart[] {
    const usual = this.memory.usual.takeChanges();
    return usual.length > 0 ? [...usual, ...this.forecaster.learnedParts()] : [];
  }

  restore(part: LearnedPart): void {
    this.memory.usual.restore(part);
    this.forecaster.restore(part);
  }
}

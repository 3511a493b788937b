// The last half hour of readings beside what is usual. A minute is learned only when it is a quarter of an hour old:
// by then an incident in it has been found, and its road can be left out.
import type { RoadGraph } from '../graph';
import type { MinuteReadings } from '../readings';
import { frameOf, padded, type MinuteFrame } from './minute-frame';
import { UsualTraffic } from './usual-traffic';

export const RECENT_MIN = 30;
const LEARNING_DELAY_MIN = 15;

export class TrafficMemory {
  readonly usual: UsualTraffic;
  /** Newest first. */
  private frames: MinuteFrame[] = [];
  private learnedThrough = 0;
  private skipped = new Uint8Array();

  constructor(
    public graph: RoadGraph,
    timezone: string,
    /** The segments not to learn from in a minute. */
    private readonly unusual: (minute: number) => Iterable<number>,
  ) {
    this.usual = new UsualTraffic(graph, timezone);
    this.setGraph(graph);
  }

  setGraph(graph: RoadGraph): void {
    this.graph = graph;
    this.usual.setGraph(graph);
    this.skipped = padded(this.skipped, graph.segmentCount);
    for (const frame of this.frames) {
      frame.speedKmh = padded(frame.speedKmh, graph.segmentCount);
      frame.probes = padded(frame.probes, graph.segmentCount);
    }
  }

  get newestMinute(): number | undefined {
    return this.frames[0]?.minute;
  }

  /** After a restart: the stored usual already holds everything up to this minute. */
  resumeAfter(minute: number): void {
    this.learnedThrough = this.usual.foldedThrough = minute;
  }

  /** Takes a new minute, more of a recent one, or history. */
  add(readings: MinuteReadings): MinuteFrame {
    const frame = frameOf(readings, this.graph.segmentCount);
    const isNewHistory =
      frame.minute <= this.learnedThrough && this.frames.every(({ minute }) => minute !== frame.minute);
    if (isNewHistory) this.learn(frame);
    this.keep(frame);
    return frame;
  }

  /** Takes a stored minute again after a restart, without learning from it twice. */
  recall(readings: MinuteReadings): MinuteFrame {
    const frame = frameOf(readings, this.graph.segmentCount);
    this.keep(frame);
    return frame;
  }

  /** The frames of the half hour that ends with this minute, newest first. */
  framesUpTo(minute: number): MinuteFrame[] {
    return this.frames.filter((frame) => frame.minute <= minute && frame.minute > minute - RECENT_MIN);
  }

  private keep(frame: MinuteFrame): void {
    const frames = [frame, ...this.frames.filter(({ minute }) => minute !== frame.minute)];
    frames.sort((a, b) => b.minute - a.minute);
    const newest = frames[0]!.minute;
    for (const ripe of frames.toReversed()) {
      if (ripe.minute <= this.learnedThrough || ripe.minute > newest - LEARNING_DELAY_MIN) continue;
      this.learn(ripe);
      this.learnedThrough = ripe.minute;
    }
    this.frames = frames.filter(({ minute }) => minute > newest - RECENT_MIN);
  }

  private learn(frame: MinuteFrame): void {
    this.skipped.fill(0);
    for (const segment of this.unusual(frame.minute)) this.skipped[segment] = 1;
    this.usual.learn(frame, this.skipped);
  }
}

// What operators' verdicts teach: a place that cried wolf needs more evidence, and one with real incidents a little less.
import { followRoad, type RoadGraph } from '../graph';
import { MINUTES_PER_DAY } from '../time';

export interface Lesson {
  queueId: string;
  falseAlarm: boolean;
  head: number;
  minute: number;
  /** The pattern that was judged. */
  severity: number;
  speedRatio: number;
}

const REACH_M = 150;
const HALF_LIFE_MIN = 30 * MINUTES_PER_DAY;
export const LESSON_LIFE_MIN = 4 * HALF_LIFE_MIN;
/** In log-odds. */
const FALSE_ALARM_STEP = 2;
const MAX_CAUTION = 5;
const CONFIRMED_STEP = -0.5;
export const MAX_EAGERNESS = -1;
/** Traffic slower than a false alarm's by this share of its usual speed is a worse event. */
const WORSE_BY = 0.2;

export type Pattern = Pick<Lesson, 'severity' | 'speedRatio'>;

export const isWorse = (event: Pattern, than: Pattern): boolean =>
  event.severity > than.severity || event.speedRatio < than.speedRatio - WORSE_BY;

export class Lessons {
  private readonly byQueue = new Map<string, Lesson>();
  private index?: { graph: RoadGraph; bySegment: Map<number, Lesson[]> };

  /** Replaces an earlier verdict on the same queue. */
  add(lesson: Lesson): void {
    this.byQueue.set(lesson.queueId, lesson);
    this.index = undefined;
  }

  /** What to add to the threshold here. The pattern is only worked out where there is a lesson. */
  cautionAt(graph: RoadGraph, segment: number, minute: number, patternOf: () => Pattern): number {
    const lessons = this.indexFor(graph).get(segment);
    if (!lessons) return 0;
    const pattern = patternOf();
    let caution = 0;
    for (const lesson of lessons) {
      const fading = 0.5 ** (Math.max(0, minute - lesson.minute) / HALF_LIFE_MIN);
      if (!lesson.falseAlarm) caution += CONFIRMED_STEP * fading;
      else if (!isWorse(pattern, lesson)) caution += FALSE_ALARM_STEP * fading;
    }
    return Math.max(MAX_EAGERNESS, Math.min(MAX_CAUTION, caution));
  }

  private indexFor(graph: RoadGraph): Map<number, Lesson[]> {
    if (this.index?.graph === graph) return this.index.bySegment;
    const bySegment = new Map<number, Lesson[]>();
    for (const lesson of this.byQueue.values()) {
      const around = (['upstream', 'downstream'] as const).flatMap((way) =>
        followRoad(graph, lesson.head, way, REACH_M),
      );
      for (const segment of new Set([lesson.head, ...around]))
        bySegment.set(segment, [...(bySegment.get(segment) ?? []), lesson]);
    }
    this.index = { graph, bySegment };
    return bySegment;
  }
}

// Everything that one minute is judged on: the recent readings, and what to expect of each segment today.
import type { RoadGraph } from '../graph';
import { RECENT_MIN, type MinuteFrame, type TrafficMemory, type UsualView } from '../usual';

/** City-wide figures are taken from at most this many segments, spread evenly. */
const SAMPLED_SEGMENTS = 5000;
/** City-wide figures start from "as usual" with this weight, so that in a small network one queue is not the weather. */
const PRIOR_WEIGHT = 60;
const PACE_WINDOW_MIN = 6;
const MIN_SPREAD_KMH = 3;
const MIN_SPREAD_SHARE = 0.1;
const MAX_SURPRISE = 4;
/** Drivers under a displayed limit go about this share of it. */
const UNDER_LIMIT_SHARE = 0.85;

export class Scene {
  readonly graph: RoadGraph;
  /** Newest first. A minute in which the feed was silent has no frame. */
  readonly frames: MinuteFrame[];
  readonly framesByAge: (MinuteFrame | undefined)[];
  readonly usual: UsualView;
  /** The city's probes over their usual number. Entry n sums the newest n minutes, of which a silent one adds nothing. */
  readonly supplyTotals: Float64Array;
  /** The whole city's speed over its usual: rain, fog or a holiday. */
  readonly pace: number;

  constructor(
    memory: TrafficMemory,
    readonly minute: number,
    private readonly limitsKmh: ReadonlyMap<number, number> = new Map(),
  ) {
    this.graph = memory.graph;
    this.frames = memory.framesUpTo(minute);
    this.framesByAge = Array.from({ length: RECENT_MIN }, (_, age) =>
      this.frames.find((frame) => frame.minute === minute - age),
    );
    this.usual = memory.usual.at(minute);
    const stride = Math.ceil(this.graph.segmentCount / SAMPLED_SEGMENTS);
    this.supplyTotals = this.measureSupply(stride);
    this.pace = this.measurePace(stride);
  }

  expectedKmh(segment: number): number {
    const usualKmh = Math.max(1, this.pace * this.usual.speedKmh(segment));
    const limitKmh = this.limitsKmh.size > 0 ? this.limitsKmh.get(segment) : undefined;
    return limitKmh === undefined ? usualKmh : Math.min(usualKmh, UNDER_LIMIT_SHARE * limitKmh);
  }

  spreadKmh(segment: number, expectedKmh: number): number {
    return Math.max(MIN_SPREAD_KMH, MIN_SPREAD_SHARE * expectedKmh, this.usual.spreadKmh(segment));
  }

  /** Measured over expected speed in the last minutes, or undefined if no probe came. */
  speedRatio(segments: Iterable<number>, windowMin: number): number | undefined {
    let [measuredKmh, expectedKmh] = [0, 0];
    for (const segment of segments) {
      const usualKmh = this.expectedKmh(segment);
      for (const { minute, probes, speedKmh } of this.frames) {
        if (minute <= this.minute - windowMin) break;
        measuredKmh += probes[segment]! * speedKmh[segment]!;
        expectedKmh += probes[segment]! * usualKmh;
      }
    }
    return expectedKmh > 0 ? measuredKmh / expectedKmh : undefined;
  }

  private measureSupply(stride: number): Float64Array {
    let usualProbes = 0;
    for (let segment = 0; segment < this.graph.segmentCount; segment += stride)
      usualProbes += this.usual.probesPerMin(segment);
    const totals = new Float64Array(RECENT_MIN + 1);
    for (const { minute, probes } of this.frames) {
      let seen = 0;
      for (let segment = 0; segment < probes.length; segment += stride) seen += probes[segment]!;
      totals[this.minute - minute + 1] = (seen + PRIOR_WEIGHT) / (usualProbes + PRIOR_WEIGHT);
    }
    for (let age = 1; age <= RECENT_MIN; age++) totals[age]! += totals[age - 1]!;
    return totals;
  }

  /** Queues are left out, since rain slows the traffic that moves. */
  private measurePace(stride: number): number {
    const frames = this.frames.filter(({ minute }) => minute > this.minute - PACE_WINDOW_MIN);
    let [ratios, count] = [PRIOR_WEIGHT, PRIOR_WEIGHT];
    for (let segment = 0; segment < this.graph.segmentCount; segment += stride) {
      const usualKmh = this.usual.speedKmh(segment);
      for (const { probes, speedKmh } of frames) {
        const ratio = speedKmh[segment]! / usualKmh;
        if (probes[segment] === 0 || !(ratio > 0.45 && ratio < 1.55)) continue;
        ratios += ratio;
        count++;
      }
    }
    return ratios / count;
  }
}

/** How many spreads slower than expected a reading is, bounded so that no single reading decides. */
export const surpriseOf = (speedKmh: number, expectedKmh: number, spreadKmh: number): number =>
  Math.max(-MAX_SURPRISE, Math.min(MAX_SURPRISE, (expectedKmh - speedKmh) / spreadKmh));

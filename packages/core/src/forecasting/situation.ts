// One segment's present state as the forecast's inputs, all in km/h from the usual speed at the time forecast.
import type { RoadGraph } from '../graph';
import type { UsualView } from '../usual';
import type { RecentLevels } from './recent-levels';

/** Five levels now, three usual levels then, and three amounts of recent data. */
export const REGIMES = 5 * 3 * 3;
export const SPREAD_CLASSES = 6;
const LAST_READING_MIN = 5;

/** The weights for a city with no history: what is unusual now fades over the hour. */
export function priorWeights(horizonMin: number): number[] {
  const lasting = Math.exp(-horizonMin / 45);
  return [0, 0.1 * lasting, 0.45 * lasting, 0.2, 0, 0, 0.1 * lasting, 0.1, 0, 0];
}
export const priorFirmness = [10, ...Array<number>(9).fill(500)];

/** Filled in again for each segment, since a million objects a minute would cost more than the arithmetic. */
export class Situation {
  readonly inputs = new Float64Array(priorFirmness.length);
  regime = 0;
  /** How widely the segment's readings scatter. */
  spreadClass = 0;
  usualThenKmh = 0;
  private usualNowKmh = 0;
  private openKmh = 0;
  private regimeNow = 0;

  constructor(
    private readonly graph: RoadGraph,
    private readonly levels: RecentLevels,
    private readonly usualNow: UsualView,
    private readonly minute: number,
  ) {}

  lookAt(segment: number): void {
    const { levels, inputs, usualNow } = this;
    const ageMin = levels.ageMin(segment, this.minute);
    const quickKmh = levels.quick.mean(segment, ageMin);
    const weight = levels.quick.weight(segment, ageMin);
    this.usualNowKmh = usualNow.speedKmh(segment);
    this.openKmh = usualNow.allDay.medianKmh[segment]!;
    inputs[0] = 1;
    inputs[9] = usualNow.spreadKmh(segment);
    inputs[1] = ageMin < LAST_READING_MIN ? levels.lastKmh[segment]! - this.usualNowKmh : quickKmh;
    inputs[2] = quickKmh;
    inputs[3] = levels.slow.mean(segment, ageMin);
    inputs[6] = (this.neighbourOffsetKmh(segment, segment - 1) + this.neighbourOffsetKmh(segment, segment + 1)) / 2;
    inputs[7] = levels.cityOffset * this.usualNowKmh;

    const level = (this.usualNowKmh + (inputs[1] + quickKmh) / 2) / this.openKmh;
    const levelClass = level < 0.5 ? 0 : level < 0.75 ? 1 : level < 0.92 ? 2 : level < 1.1 ? 3 : 4;
    this.regimeNow = 9 * levelClass + 3 * (weight < 0.7 ? 0 : weight < 2.5 ? 1 : 2);
  }

  /** After `lookAt`, for each horizon. */
  lookAhead(segment: number, usualThen: UsualView): void {
    this.usualThenKmh = usualThen.speedKmh(segment);
    this.inputs[4] = this.usualNowKmh - this.usualThenKmh;
    this.inputs[5] = this.openKmh - this.usualThenKmh;
    // Speeds are skewed, so their median lies off the usual mean by some share of the spread.
    const spreadKmh = usualThen.spreadKmh(segment);
    this.inputs[8] = spreadKmh;
    const level = this.usualThenKmh / this.openKmh;
    this.regime = this.regimeNow + (level < 0.75 ? 0 : level < 0.94 ? 1 : 2);
    this.spreadClass = Math.min(SPREAD_CLASSES - 1, Math.floor(spreadKmh / 3));
  }

  /** Segment numbers run along each road, so the neighbours need no search. */
  private neighbourOffsetKmh(segment: number, other: number): number {
    const { graph, levels } = this;
    if (other < 0 || other >= graph.segmentCount) return 0;
    if (graph.toNode[Math.min(segment, other)] !== graph.fromNode[Math.max(segment, other)]) return 0;
    return levels.quick.mean(other, levels.ageMin(other, this.minute));
  }
}

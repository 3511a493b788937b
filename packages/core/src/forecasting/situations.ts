// The forecast's inputs for a batch of segments, all in km/h. They are kept in columns and filled in again for each
// batch, since a million objects a minute would cost far more than the arithmetic.
import type { RoadGraph } from '../graph';
import type { UsualView } from '../usual';
import { INPUTS } from './median-regression';
import type { RecentLevels } from './recent-levels';

export const BATCH = 512;
/** Five levels now, three amounts of recent data, and three usual levels at the time forecast. */
export const REGIMES = 5 * 3 * 3;
export const SPREAD_CLASSES = 6;
const SPREAD_CLASS_KMH = 3;
const LAST_READING_MIN = 5;

/** Where each input stands in a segment's row. The first five are offsets from the usual speed now. */
const LAST = 0;
const QUICK = 1;
const SLOW = 2;
const NEIGHBOURS = 3;
const CITY = 4;
const SPREAD_NOW = 5;
const USUAL_FALL = 6;
const BELOW_MEDIAN = 7;
const SPREAD_THEN = 8;
const CONSTANT = 9;

/** The weights for a city with no history: what is unusual now fades over the hour. */
export function priorWeights(horizonMin: number): number[] {
  const lasting = Math.exp(-horizonMin / 45);
  return [0.2 * lasting, 0.65 * lasting, 0.3 - 0.25 * lasting, 0.1 * lasting, 0.1, 0, 0, 0, 0, 0];
}
export const priorFirmness = [...Array<number>(INPUTS - 1).fill(500), 10];

export class Situations {
  /** Row by row. */
  readonly inputs = new Float64Array(BATCH * INPUTS);
  readonly regimes = new Uint8Array(BATCH);
  /** How widely each segment's readings scatter. */
  readonly spreadClasses = new Uint8Array(BATCH);
  readonly usualThenKmh = new Float64Array(BATCH);
  /** The batch is `count` segments, `stride` apart. */
  first = 0;
  stride = 1;
  count = 0;
  private readonly usualNowKmh = new Float64Array(BATCH);
  private readonly spreadsKmh = new Float64Array(BATCH);
  private readonly regimesNow = new Uint8Array(BATCH);

  constructor(
    private readonly graph: RoadGraph,
    private readonly levels: RecentLevels,
    private readonly usualNow: UsualView,
    private readonly minute: number,
  ) {}

  lookAt(first: number, stride: number): void {
    const { graph, levels, inputs, minute, usualNowKmh, spreadsKmh, regimesNow } = this;
    const { medianKmh } = this.usualNow.allDay;
    const count = Math.min(BATCH, Math.ceil((graph.segmentCount - first) / stride));
    this.first = first;
    this.stride = stride;
    this.count = count;
    this.usualNow.readInto(this, usualNowKmh, spreadsKmh);
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      const ageMin = levels.ageMin(segment, minute);
      const quickKmh = levels.quick.mean(segment, ageMin);
      const lastKmh = ageMin < LAST_READING_MIN ? levels.lastKmh[segment]! - usualNowKmh[row]! : quickKmh;
      const at = row * INPUTS;
      inputs[at + LAST] = lastKmh;
      inputs[at + QUICK] = quickKmh;
      inputs[at + SLOW] = levels.slow.mean(segment, ageMin);
      inputs[at + CITY] = levels.cityOffset * usualNowKmh[row]!;
      inputs[at + SPREAD_NOW] = spreadsKmh[row]!;
      inputs[at + CONSTANT] = 1;

      const level = (usualNowKmh[row]! + (lastKmh + quickKmh) / 2) / medianKmh[segment]!;
      const weight = levels.quick.weight(segment, ageMin);
      regimesNow[row] =
        9 * (+(level > 0.5) + +(level > 0.75) + +(level > 0.92) + +(level > 1.1)) +
        3 * (+(weight > 0.7) + +(weight > 2.5));
    }
    this.poolNeighbours();
  }

  /** After `lookAt`, for each horizon. */
  lookAhead(usualThen: UsualView): void {
    const { first, stride, count, inputs, usualNowKmh, usualThenKmh, spreadsKmh, regimes, regimesNow, spreadClasses } =
      this;
    const { medianKmh } = usualThen.allDay;
    usualThen.readInto(this, usualThenKmh, spreadsKmh);
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      const thenKmh = usualThenKmh[row]!;
      const dayKmh = medianKmh[segment]!;
      inputs[row * INPUTS + USUAL_FALL] = usualNowKmh[row]! - thenKmh;
      inputs[row * INPUTS + BELOW_MEDIAN] = dayKmh - thenKmh;
      // Speeds are skewed, so their median lies off the usual mean by some share of the spread.
      inputs[row * INPUTS + SPREAD_THEN] = spreadsKmh[row]!;
      regimes[row] = regimesNow[row]! + +(thenKmh > 0.75 * dayKmh) + +(thenKmh > 0.94 * dayKmh);
      spreadClasses[row] = Math.min(SPREAD_CLASSES - 1, (spreadsKmh[row]! / SPREAD_CLASS_KMH) | 0);
    }
  }

  /** Segment numbers run along each road, so the neighbours need no search. */
  private poolNeighbours(): void {
    const {
      graph: { fromNode, toNode },
      levels,
      inputs,
      minute,
      first,
      stride,
      count,
    } = this;
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      let sumKmh = 0;
      if (segment > 0 && toNode[segment - 1] === fromNode[segment]) {
        sumKmh += levels.quick.mean(segment - 1, levels.ageMin(segment - 1, minute));
      }
      if (segment + 1 < toNode.length && toNode[segment] === fromNode[segment + 1]) {
        sumKmh += levels.quick.mean(segment + 1, levels.ageMin(segment + 1, minute));
      }
      inputs[row * INPUTS + NEIGHBOURS] = sumKmh / 2;
    }
  }
}

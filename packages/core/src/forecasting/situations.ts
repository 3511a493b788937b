// The forecast's inputs for a batch of segments, all in km/h. They are kept in columns and filled in again for each
// batch, since a million objects a minute would cost far more than the arithmetic.
import type { RoadGraph } from '../graph';
import type { UsualView } from '../usual';
import { horizonsMin } from './city-forecast';
import { INPUTS } from './median-regression';
import type { RecentLevels } from './recent-levels';

export const BATCH = 512;
/** Five levels now, three amounts of recent data, and three usual levels at the time forecast. */
export const REGIMES = 5 * 3 * 3;
const LAST_READING_MIN = 5;

/**
 * The weights for a city with no history: what is unusual now fades over the hour. They are for the last reading, the quick
 * and slow means, the neighbours and the city, all as offsets from the usual; then the spread now, the usual's fall, its
 * distance below the median, the spread then, and a constant.
 */
export function priorWeights(horizonMin: number): number[] {
  const lasting = Math.exp(-horizonMin / 45);
  return [0.2 * lasting, 0.65 * lasting, 0.3 - 0.25 * lasting, 0.1 * lasting, 0.1, 0, 0, 0, 0, 0];
}
export const priorFirmness = [...Array<number>(INPUTS - 1).fill(500), 10];

export class Situations {
  /** The batch is `count` segments, `stride` apart. */
  first = 0;
  stride = 1;
  count = 0;
  /** By horizon and then by row. The first horizon is now. */
  readonly usualKmh = new Float64Array(horizonsMin.length * BATCH);
  readonly spreadKmh = new Float64Array(horizonsMin.length * BATCH);
  /** By row, and all but the last as offsets from the usual speed now. */
  readonly lastKmh = new Float64Array(BATCH);
  readonly quickKmh = new Float64Array(BATCH);
  readonly slowKmh = new Float64Array(BATCH);
  readonly neighboursKmh = new Float64Array(BATCH);
  readonly regimesNow = new Uint8Array(BATCH);
  readonly medianKmh: Float32Array;

  constructor(
    private readonly graph: RoadGraph,
    private readonly levels: RecentLevels,
    private readonly usualByHorizon: UsualView[],
    private readonly minute: number,
  ) {
    this.medianKmh = usualByHorizon[0]!.allDay.medianKmh;
  }

  lookAt(first: number, stride: number): void {
    const { graph, levels, minute, usualKmh, spreadKmh, medianKmh, regimesNow } = this;
    const count = Math.min(BATCH, Math.ceil((graph.segmentCount - first) / stride));
    this.first = first;
    this.stride = stride;
    this.count = count;
    this.usualByHorizon.forEach((usual, horizon) =>
      usual.readInto(this, usualKmh.subarray(horizon * BATCH), spreadKmh.subarray(horizon * BATCH)),
    );
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      const ageMin = levels.ageMin(segment, minute);
      const quickKmh = levels.quick.mean(segment, ageMin);
      const lastKmh = ageMin < LAST_READING_MIN ? levels.lastKmh[segment]! - usualKmh[row]! : quickKmh;
      this.lastKmh[row] = lastKmh;
      this.quickKmh[row] = quickKmh;
      this.slowKmh[row] = levels.slow.mean(segment, ageMin);

      const level = (usualKmh[row]! + (lastKmh + quickKmh) / 2) / medianKmh[segment]!;
      const weight = levels.quick.weight(segment, ageMin);
      regimesNow[row] =
        9 * (+(level > 0.5) + +(level > 0.75) + +(level > 0.92) + +(level > 1.1)) +
        3 * (+(weight > 0.7) + +(weight > 2.5));
    }
    this.poolNeighbours();
  }

  /** Segment numbers run along each road, so the neighbours need no search, and are mostly the rows beside. */
  private poolNeighbours(): void {
    const { levels, quickKmh, neighboursKmh, minute, first, stride, count } = this;
    const { fromNode, toNode } = this.graph;
    const quickAt = (segment: number, row: number) =>
      stride === 1 && row >= 0 && row < count
        ? quickKmh[row]!
        : levels.quick.mean(segment, levels.ageMin(segment, minute));
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      let sumKmh = 0;
      if (segment > 0 && toNode[segment - 1] === fromNode[segment]) sumKmh += quickAt(segment - 1, row - 1);
      if (segment + 1 < toNode.length && toNode[segment] === fromNode[segment + 1])
        sumKmh += quickAt(segment + 1, row + 1);
      neighboursKmh[row] = sumKmh / 2;
    }
  }
}

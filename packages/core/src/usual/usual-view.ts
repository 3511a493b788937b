// What is usual at one moment: the two nearest half hours, each weighted by its history, over the all-day figures.
import type { AllDay } from './all-day';
import { daysIn, probesIn, speedIn, spreadIn } from './slot-word';

/** The all-day figures count as this many days of a half hour's own. */
const ALL_DAY_DAYS = 0.35;

export class UsualView {
  constructor(
    readonly allDay: AllDay,
    private readonly earlier: Uint32Array,
    private readonly later: Uint32Array,
    private readonly laterShare: number,
  ) {}

  speedKmh(segment: number): number {
    return this.blend(
      segment,
      speedIn(this.earlier[segment]!),
      speedIn(this.later[segment]!),
      this.allDay.speedKmh[segment]!,
    );
  }

  /** The standard deviation of one minute's reading. */
  spreadKmh(segment: number): number {
    const allDayKmh = Math.sqrt(this.allDay.variance[segment]!);
    return this.blend(segment, spreadIn(this.earlier[segment]!), spreadIn(this.later[segment]!), allDayKmh);
  }

  probesPerMin(segment: number): number {
    const allDayProbes = this.allDay.probesPerMin[segment]!;
    return this.blend(segment, probesIn(this.earlier[segment]!), probesIn(this.later[segment]!), allDayProbes);
  }

  /** The speeds and spreads of `count` segments, `stride` apart, at a fraction of the cost of asking for each. */
  readInto(
    batch: { first: number; stride: number; count: number },
    speedsKmh: Float64Array,
    spreadsKmh: Float64Array,
  ): void {
    const { first, stride, count } = batch;
    const { earlier, later, laterShare } = this;
    const { speedKmh, variance } = this.allDay;
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      const before = earlier[segment]! | 0;
      const after = later[segment]! | 0;
      const earlierDays = (1 - laterShare) * daysIn(before);
      const laterDays = laterShare * daysIn(after);
      const perDay = 1 / (earlierDays + laterDays + ALL_DAY_DAYS);
      speedsKmh[row] =
        perDay * (earlierDays * speedIn(before) + laterDays * speedIn(after) + ALL_DAY_DAYS * speedKmh[segment]!);
      spreadsKmh[row] =
        perDay *
        (earlierDays * spreadIn(before) + laterDays * spreadIn(after) + ALL_DAY_DAYS * Math.sqrt(variance[segment]!));
    }
  }

  /** Days of history at this time of day. */
  days(segment: number): number {
    return (1 - this.laterShare) * daysIn(this.earlier[segment]!) + this.laterShare * daysIn(this.later[segment]!);
  }

  private blend(segment: number, earlier: number, later: number, allDay: number): number {
    const earlierDays = (1 - this.laterShare) * daysIn(this.earlier[segment]!);
    const laterDays = this.laterShare * daysIn(this.later[segment]!);
    return (
      (earlierDays * earlier + laterDays * later + ALL_DAY_DAYS * allDay) / (earlierDays + laterDays + ALL_DAY_DAYS)
    );
  }
}

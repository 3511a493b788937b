// The readings of one minute as a file gives them: in any order, and perhaps with a segment twice.
import type { PackedMinute } from '@traffic/core/readings';

/** Small, since a backfill may hold a hundred thousand minutes of a few rows each. */
const FIRST_ROOM = 8;

export class MinuteRows {
  count = 0;
  /** Each segment, then its packed reading. */
  private pairs = new Uint32Array(2 * FIRST_ROOM);
  private isOrdered = true;

  add(segment: number, value: number): void {
    const at = 2 * this.count++;
    if (at === this.pairs.length) {
      const longer = new Uint32Array(2 * at);
      longer.set(this.pairs);
      this.pairs = longer;
    }
    if (at > 0 && this.pairs[at - 2]! >= segment) this.isOrdered = false;
    this.pairs[at] = segment;
    this.pairs[at + 1] = value;
  }

  /** Of rows for the same segment, the last one counts. */
  inSegmentOrder(): Omit<PackedMinute, 'minute'> {
    const { count, pairs } = this;
    const keys = this.isOrdered ? undefined : this.sortedKeys();
    const [segments, values] = [new Uint32Array(count), new Uint32Array(count)];
    let kept = 0;
    for (let place = 0; place < count; place++) {
      const row = keys ? keys[place]! - Math.floor(keys[place]! / count) * count : place;
      if (kept === 0 || segments[kept - 1] !== pairs[2 * row]) kept++;
      segments[kept - 1] = pairs[2 * row]!;
      values[kept - 1] = pairs[2 * row + 1]!;
    }
    return kept === count ? { segments, values } : { segments: segments.slice(0, kept), values: values.slice(0, kept) };
  }

  /** Segment and row in one number, which sorts with no callback. */
  private sortedKeys(): Float64Array {
    const keys = new Float64Array(this.count);
    for (let row = 0; row < keys.length; row++) keys[row] = this.pairs[2 * row]! * keys.length + row;
    return keys.sort();
  }
}

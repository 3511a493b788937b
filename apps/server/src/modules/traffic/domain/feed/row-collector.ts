// Checks rows one by one, keeps the good ones by minute, and notes why each of the others was rejected.
import type { RowFault, RowProblem } from '@traffic/contract/feed';
import { MAX_SPEED_KMH, packReading, type PackedMinute } from '@traffic/core/readings';
import { Refusal, type Phrase } from '@traffic/core/text';
import { isBlank, readDecimal, readMinute, readNumber, readShare } from './cell-values';
import { columnNamed, type ColumnPositions } from './columns';
import { fileMessages, rowMessages } from './messages';
import type { SegmentFinder } from './segment-finder';

const PROBLEMS_SHOWN_PER_FAULT = 20;
export const MAX_MALFORMED_ROWS = 20_000;
const MAX_REMEMBERED_TIMES = 100_000;

export interface RowRules {
  segmentOf: SegmentFinder;
  /** For times written without an offset. */
  timezone: string;
  earliestMinute?: number;
  latestMinute?: number;
  maxMinutes?: number;
}

export interface CollectedRows {
  /** Oldest first. */
  minutes: PackedMinute[];
  rejected: number;
  problems: RowProblem[];
}

interface MinuteRows {
  segments: number[];
  values: number[];
}

type CellFault = Exclude<RowFault, 'malformed_row'>;

/** Sorts by segment. Of rows for the same segment, the last one counts. */
function inSegmentOrder(minute: number, { segments, values }: MinuteRows): PackedMinute {
  const count = segments.length;
  if (segments.every((segment, row) => row === 0 || segments[row - 1]! < segment)) {
    return { minute, segments: new Uint32Array(segments), values: new Uint32Array(values) };
  }
  const keys = new Float64Array(count);
  for (let row = 0; row < count; row++) keys[row] = segments[row]! * count + row;
  keys.sort();
  const sorted = { segments: new Uint32Array(count), values: new Uint32Array(count) };
  let last = -1;
  for (let at = 0; at < count; at++) {
    const segment = Math.floor(keys[at]! / count);
    if (last < 0 || sorted.segments[last] !== segment) last++;
    sorted.segments[last] = segment;
    sorted.values[last] = values[keys[at]! - segment * count]!;
  }
  return { minute, segments: sorted.segments.slice(0, last + 1), values: sorted.values.slice(0, last + 1) };
}

export class RowCollector {
  private readonly byMinute = new Map<number, MinuteRows>();
  private readonly byMinuteText = new Map<string, MinuteRows | CellFault>();
  private readonly faultCounts = new Map<RowFault, number>();
  private readonly problems: RowProblem[] = [];
  private rejected = 0;
  private lastMinuteText = '';
  private lastMinute: MinuteRows | CellFault = 'bad_minute';

  constructor(
    private readonly rules: RowRules,
    private readonly placeOf: (line: number) => Phrase,
  ) {}

  add(line: number, id: string, minuteText: string, speedText: string, coverageText: string, samplesText: string) {
    const segment = this.rules.segmentOf(id);
    if (segment === undefined) {
      // Files joined end to end repeat their header.
      if (minuteText.length === 'minute'.length && columnNamed(minuteText)) return;
      return this.rejectCell(line, 'unknown_segment', id);
    }
    const rows = this.minuteFor(minuteText);
    if (typeof rows === 'string') return this.rejectCell(line, rows, minuteText);
    const speedKmh = readNumber(speedText);
    if (!(speedKmh <= MAX_SPEED_KMH) && !isBlank(speedText)) return this.rejectCell(line, 'bad_speed', speedText);
    const coverage = readShare(coverageText);
    if (!(coverage <= 1)) return this.rejectCell(line, 'bad_coverage', coverageText);
    const sampleCount = readNumber(samplesText);
    if (!Number.isInteger(sampleCount) && !isBlank(samplesText)) {
      return this.rejectCell(line, 'bad_sample_count', samplesText);
    }
    rows.segments.push(segment);
    rows.values.push(packReading(speedKmh, coverage, sampleCount || 0));
  }

  /**
   * The quick way in for a row with nothing unusual about it, read where it lies in the text. Cell n runs from
   * `starts[n]` to just before `starts[n + 1] - 1`. Returns false, having kept nothing, if the row needs `add`.
   */
  addIfPlain(text: string, starts: Uint32Array, { id, minute, speed, coverage, samples }: ColumnPositions): boolean {
    const segment = this.rules.segmentOf(text, starts[id], starts[id + 1]! - 1);
    const speedKmh = readDecimal(text, starts[speed]!, starts[speed + 1]! - 1);
    const share = readDecimal(text, starts[coverage]!, starts[coverage + 1]! - 1);
    const sampleCount = samples < 0 ? 0 : readDecimal(text, starts[samples]!, starts[samples + 1]! - 1);
    if (segment === undefined || !(speedKmh <= MAX_SPEED_KMH && share <= 1 && Number.isInteger(sampleCount)))
      return false;
    const rows = this.minuteFor(text.slice(starts[minute], starts[minute + 1]! - 1));
    if (typeof rows === 'string') return false;
    rows.segments.push(segment);
    rows.values.push(packReading(speedKmh, share, sampleCount));
    return true;
  }

  reject(line: number, fault: RowFault, explain: () => Phrase) {
    const count = (this.faultCounts.get(fault) ?? 0) + 1;
    this.faultCounts.set(fault, count);
    if (count <= PROBLEMS_SHOWN_PER_FAULT) {
      const [place, cause] = [this.placeOf(line), explain()];
      this.problems.push({ line, fault, message: { en: `${place.en}: ${cause.en}`, tr: `${place.tr}: ${cause.tr}` } });
    }
    this.rejected++;
    if (fault === 'malformed_row' && count > MAX_MALFORMED_ROWS) {
      throw new Refusal(
        'invalid',
        fileMessages.tooManyMalformed(this.problems.find((one) => one.fault === fault)!.message),
      );
    }
  }

  finish(): CollectedRows {
    const minutes = [...this.byMinute]
      .filter(([, rows]) => rows.segments.length > 0)
      .map(([minute, rows]) => inSegmentOrder(minute, rows))
      .sort((a, b) => a.minute - b.minute);
    return { minutes, rejected: this.rejected, problems: this.problems };
  }

  private rejectCell(line: number, fault: CellFault, value: string) {
    this.reject(line, fault, () => rowMessages[fault](value));
  }

  private minuteFor(text: string): MinuteRows | CellFault {
    if (text !== this.lastMinuteText) {
      this.lastMinuteText = text;
      this.lastMinute = this.byMinuteText.get(text) ?? this.openMinute(text);
    }
    return this.lastMinute;
  }

  private openMinute(text: string): MinuteRows | CellFault {
    const rows = this.rowsOf(readMinute(text, this.rules.timezone));
    if (this.byMinuteText.size >= MAX_REMEMBERED_TIMES) this.byMinuteText.clear();
    this.byMinuteText.set(text, rows);
    return rows;
  }

  private rowsOf(minute: number | CellFault): MinuteRows | CellFault {
    const { earliestMinute = -Infinity, latestMinute = Infinity, maxMinutes = Infinity } = this.rules;
    if (typeof minute === 'string') return minute;
    if (minute > latestMinute) return 'future_minute';
    if (minute < earliestMinute) return 'expired_minute';
    if (!this.byMinute.has(minute)) this.byMinute.set(minute, { segments: [], values: [] });
    if (this.byMinute.size > maxMinutes) throw new Refusal('too_large', fileMessages.tooManyMinutes(maxMinutes));
    return this.byMinute.get(minute)!;
  }
}

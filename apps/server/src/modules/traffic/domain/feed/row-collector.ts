// Checks rows one by one, keeps the good ones by minute, and notes why each of the others was rejected.
import type { RowFault, RowProblem } from '@traffic/contract/feed';
import { MAX_SPEED_KMH, packReading, type PackedMinute } from '@traffic/core/readings';
import { Refusal, type Phrase } from '@traffic/core/text';
import { isBlank, readDecimal, readMinute, readNumber, readShare } from './cell-values';
import { columnNamed, type ColumnPositions } from './columns';
import { fileMessages, rowMessages } from './messages';
import { MinuteRows } from './minute-rows';
import type { PlainRows } from './plain-rows';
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

type CellFault = Exclude<RowFault, 'malformed_row'>;

export class RowCollector {
  private readonly byMinute = new Map<number, MinuteRows>();
  private readonly byMinuteText = new Map<string, MinuteRows | CellFault>();
  private readonly faultCounts = new Map<RowFault, number>();
  private readonly problems: RowProblem[] = [];
  private rejected = 0;
  private last = { start: 0, end: 0, rows: 'bad_minute' as MinuteRows | CellFault };

  constructor(
    private readonly rules: RowRules,
    private readonly placeOf: (line: number) => Phrase,
  ) {}

  add(line: number, id: string, minuteText: string, speedText: string, coverageText: string, samplesText: string) {
    const segment = this.rules.segmentOf(Buffer.from(id));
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
    rows.add(segment, packReading(speedKmh, coverage, sampleCount || 0));
  }

  /** The quick way in for a row with nothing unusual about it. Returns false, having kept nothing, if it needs `add`. */
  addIfPlain({ bytes, starts, ends }: PlainRows, { id, minute, speed, coverage, samples }: ColumnPositions): boolean {
    const segment = this.rules.segmentOf(bytes, starts[id], ends[id]);
    const speedKmh = readDecimal(bytes, starts[speed]!, ends[speed]!);
    const share = readDecimal(bytes, starts[coverage]!, ends[coverage]!);
    const sampleCount = samples < 0 ? 0 : readDecimal(bytes, starts[samples]!, ends[samples]!);
    if (segment === undefined || !(speedKmh <= MAX_SPEED_KMH && share <= 1 && Number.isInteger(sampleCount)))
      return false;
    const rows = this.minuteAt(bytes, starts[minute]!, ends[minute]!);
    if (typeof rows === 'string') return false;
    rows.add(segment, packReading(speedKmh, share, sampleCount));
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
      .filter(([, rows]) => rows.count > 0)
      .map(([minute, rows]) => ({ minute, ...rows.inSegmentOrder() }))
      .sort((a, b) => a.minute - b.minute);
    return { minutes, rejected: this.rejected, problems: this.problems };
  }

  private rejectCell(line: number, fault: CellFault, value: string) {
    this.reject(line, fault, () => rowMessages[fault](value));
  }

  private minuteFor(text: string): MinuteRows | CellFault {
    return this.byMinuteText.get(text) ?? this.openMinute(text);
  }

  /** Nearly every row has the same minute as the one before, which needs no string to tell. */
  private minuteAt(bytes: Buffer, start: number, end: number): MinuteRows | CellFault {
    const { last } = this;
    let at = start;
    if (end - start === last.end - last.start) while (at < end && bytes[at] === bytes[last.start + at - start]) at++;
    if (at === end && end > start) return last.rows;
    this.last = { start, end, rows: this.minuteFor(bytes.toString('utf8', start, end)) };
    return this.last.rows;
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
    if (!this.byMinute.has(minute)) this.byMinute.set(minute, new MinuteRows());
    if (this.byMinute.size > maxMinutes) throw new Refusal('too_large', fileMessages.tooManyMinutes(maxMinutes));
    return this.byMinute.get(minute)!;
  }
}

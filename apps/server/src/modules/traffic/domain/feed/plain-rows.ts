// Most CSV is only lines, separators and quotation marks round whole cells. Reading that where it lies in the bytes is
// many times faster than a general parser, which is left the rest.

const [LINE_FEED, RETURN, QUOTE] = [0x0a, 0x0d, 0x22];

/** Steps through a file row by row. */
export class PlainRows {
  /** Where each of the row's first cells starts and ends, inside any quotation marks. */
  readonly starts: Uint32Array;
  readonly ends: Uint32Array;
  cellCount = 0;
  private rowStart = 0;
  private rowEnd = 0;
  private readonly isMark = new Uint8Array(256);
  private readonly separatorByte: number;

  constructor(
    readonly bytes: Buffer,
    /** Where the next row begins. */
    public at: number,
    private readonly separator: string,
    width: number,
  ) {
    this.starts = new Uint32Array(width);
    this.ends = new Uint32Array(width);
    this.separatorByte = separator.charCodeAt(0);
    for (const mark of [LINE_FEED, RETURN, QUOTE, this.separatorByte]) this.isMark[mark] = 1;
  }

  /** False at the end of the file, and before a row with any other use of quotation marks. */
  next(): boolean {
    const { bytes, starts, ends, isMark, separatorByte } = this;
    const { length } = bytes;
    let at = (this.rowStart = this.at);
    if (at >= length) return false;
    for (let cell = 0; ; cell++, at++) {
      const isQuoted = at < length && bytes[at] === QUOTE;
      const start = isQuoted ? ++at : at;
      while (at < length && isMark[bytes[at]!] === 0) at++;
      if (cell < starts.length) {
        starts[cell] = start;
        ends[cell] = at;
      }
      if (isQuoted && bytes[at++] !== QUOTE) return false;
      const mark = at < length ? bytes[at] : LINE_FEED;
      if (mark === separatorByte) continue;
      if (mark !== LINE_FEED && mark !== RETURN) return false;
      this.cellCount = cell + 1;
      break;
    }
    this.rowEnd = at;
    // Python on Windows writes two returns before each line feed.
    if (bytes[at] === RETURN)
      at += bytes[at + 1] === LINE_FEED ? 1 : bytes[at + 1] === RETURN && bytes[at + 2] === LINE_FEED ? 2 : 0;
    this.at = at + 1;
    return true;
  }

  get isEmpty(): boolean {
    return this.rowEnd === this.rowStart;
  }

  cells(most: number): string[] {
    const row = this.bytes.toString('utf8', this.rowStart, this.rowEnd);
    return row.split(this.separator, most).map((cell) => (cell.startsWith('"') ? cell.slice(1, -1) : cell));
  }
}

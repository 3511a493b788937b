// A text for each segment, packed into one run of bytes. As a million strings, they would be most of what every
// garbage collection has to visit, while signal control waits.
import { sharedColumn } from './shared-column';

/** Text n is the UTF-8 from `bytes[start[n]]` up to `bytes[start[n + 1] - 1]`, which is a NUL. */
export interface TextColumn {
  start: Uint32Array;
  bytes: Uint8Array;
}

const MOST_BYTES_PER_UNIT = 3;
const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export class TextColumnBuilder {
  private readonly start: Uint32Array;
  private bytes = new Uint8Array();
  private count = 0;

  constructor(texts: number) {
    this.start = sharedColumn(Uint32Array, texts + 1);
  }

  add(text: string): void {
    const at = this.makeRoom(MOST_BYTES_PER_UNIT * text.length + 1);
    this.start[++this.count] = at + encoder.encodeInto(text, this.bytes.subarray(at)).written + 1;
  }

  /** Takes over the texts that `source` has from the next number up to `end`. */
  copyUpTo({ start, bytes }: TextColumn, end: number): void {
    const copied = bytes.subarray(start[this.count], start[end]);
    const at = this.makeRoom(copied.length);
    this.bytes.set(copied, at);
    const shift = at - start[this.count]!;
    while (this.count < end) this.start[++this.count] = start[this.count]! + shift;
  }

  finish(): TextColumn {
    const bytes = sharedColumn(Uint8Array, this.start[this.count]!);
    bytes.set(this.bytes.subarray(0, bytes.length));
    return { start: this.start, bytes };
  }

  /** Returns where the room begins. */
  private makeRoom(length: number): number {
    const used = this.start[this.count]!;
    if (used + length > this.bytes.length) {
      const larger = new Uint8Array(2 * (used + length));
      larger.set(this.bytes.subarray(0, used));
      this.bytes = larger;
    }
    return used;
  }
}

export function textColumnOf(texts: readonly string[]): TextColumn {
  const column = new TextColumnBuilder(texts.length);
  for (const text of texts) column.add(text);
  return column.finish();
}

export const textAt = ({ start, bytes }: TextColumn, index: number): string =>
  decoder.decode(bytes.subarray(start[index], start[index + 1]! - 1));

export const textsOf = (column: TextColumn, from = 0, to = column.start.length - 1): string[] =>
  Array.from({ length: to - from }, (_, index) => textAt(column, from + index));

const FINGERPRINTS = 2 ** 16;

/** Ids differ most at their ends. */
function fingerprintAt({ start, bytes }: TextColumn, index: number): number {
  const end = start[index + 1]! - 1;
  let print = 0;
  for (let at = Math.max(start[index]!, end - 5); at < end; at++) print = 37 * print + bytes[at]!;
  return print % FINGERPRINTS;
}

/** Where each of a few texts stands, if it is there. Only those that could match are decoded. */
export function findTexts(column: TextColumn, texts: readonly string[]): Map<string, number> {
  const [wanted, packed] = [new Set(texts), textColumnOf(texts)];
  const possible = new Uint8Array(FINGERPRINTS);
  for (const index of texts.keys()) possible[fingerprintAt(packed, index)] = 1;
  const found = new Map<string, number>();
  for (let index = 0; index < column.start.length - 1; index++) {
    if (!possible[fingerprintAt(column, index)]) continue;
    const text = textAt(column, index);
    if (wanted.has(text)) found.set(text, index);
  }
  return found;
}

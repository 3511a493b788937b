// The one reader of readings files, for the live feed and for replay: CSV or JSON, gzipped or not.
import { gunzipSync } from 'node:zlib';
import { Refusal } from '@traffic/core/text';
import { fileMessages, places } from './messages';
import { readCsv } from './read-csv';
import { readJson } from './read-json';
import { RowCollector, type CollectedRows, type RowRules } from './row-collector';

const MEGABYTE = 1024 * 1024;
const OPENING_BYTES = 64 * 1024;
/** Just under the longest string that Node can hold. */
const MAX_TEXT_BYTES = 500 * MEGABYTE;

export interface ParseOptions extends RowRules {
  /** The most that the file may hold once gzip is undone. */
  maxBytes?: number;
}

function unpack(file: Uint8Array, maxBytes: number): Buffer {
  const tooLarge = () => new Refusal('too_large', fileMessages.tooLarge(Math.floor(maxBytes / MEGABYTE)));
  if (file.length > maxBytes) throw tooLarge();
  if (file[0] !== 0x1f || file[1] !== 0x8b) return Buffer.from(file.buffer, file.byteOffset, file.length);
  try {
    return gunzipSync(file, { maxOutputLength: maxBytes, chunkSize: MEGABYTE });
  } catch (error) {
    throw error instanceof RangeError ? tooLarge() : new Refusal('invalid', fileMessages.brokenGzip);
  }
}

/** Keeps the good rows and reports the others. Throws a Refusal when nothing in the file can be used. */
export function parseReadings(file: Uint8Array, { maxBytes = MAX_TEXT_BYTES, ...rules }: ParseOptions): CollectedRows {
  const bytes = unpack(file, maxBytes);
  const opening = new TextDecoder().decode(bytes.subarray(0, OPENING_BYTES));
  if (!/\S/.test(opening)) throw new Refusal('invalid', fileMessages.empty);

  const isJson = /^\s*(\{|\[\s*[[\]{"\d])/.test(opening);
  const rows = new RowCollector(rules, isJson ? places.json : places.csv);
  (isJson ? readJson : readCsv)(bytes, rows);

  const collected = rows.finish();
  const [firstProblem] = collected.problems;
  if (firstProblem && collected.minutes.length === 0) {
    throw new Refusal('invalid', fileMessages.nothingKept(firstProblem.message));
  }
  return collected;
}

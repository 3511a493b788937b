// A backup is gzipped JSON lines: a header, then for each table a line naming it and a line for each row.
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';

export const headerSchema = z.object({
  format: z.literal('traffic-backup'),
  /** How many migrations the database had had. */
  version: z.int().positive(),
  madeAt: z.string(),
});

/** A table's line is a JSON string, and a row's is an object, so the first character tells them apart. */
export const tableLine = (table: string): string => JSON.stringify(table);
export const tableOfLine = (line: string): string | undefined =>
  line.startsWith('"') ? (JSON.parse(line) as string) : undefined;

/** Throws at the end of a file that was cut short or damaged, since gzip carries a checksum. */
export async function* linesOf(file: string): AsyncIterableIterator<string> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  // Not readline: newer versions of Node also end a line at U+2028, which a pasted name or note can hold.
  let unfinished = '';
  for await (const text of input.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = text.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

/** Undefined when the file is not a backup. */
export async function readHeader(lines: AsyncIterator<string>) {
  try {
    return headerSchema.parse(JSON.parse((await lines.next()).value as string));
  } catch (error) {
    if ('syscall' in (error as Error)) throw error;
    return undefined;
  }
}

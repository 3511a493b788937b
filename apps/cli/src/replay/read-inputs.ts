// Reads a replay's files as the server would read the same uploads.
import { readFile, stat } from 'node:fs/promises';
import { mergeMinutes, type PackedMinute } from '@traffic/core/readings';
import { Refusal, verbatim } from '@traffic/core/text';
import { readNetworkFile, refuseOversizedFile } from '@traffic/server/modules/network';
import { parseReadings, segmentFinder } from '@traffic/server/modules/traffic';

const PROBLEMS_SHOWN = 3;

/** Names the file in a refusal, since a replay reads many. */
async function reading<Result>(path: string, read: (file: Uint8Array) => Result | Promise<Result>): Promise<Result> {
  try {
    const about = await stat(path);
    if (about.isDirectory()) throw new Refusal('invalid', verbatim('This is a folder. Name the files in it.'));
    return await read(await readFile(path));
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.kind, verbatim(`${path}: ${error.message}`)) : error;
  }
}

export async function readInputs(networkPath: string, readingsPaths: string[], timezone: string) {
  refuseOversizedFile((await stat(networkPath)).size);
  const { graph } = await reading(networkPath, readNetworkFile);
  const segmentOf = segmentFinder(graph);
  const byMinute = new Map<number, PackedMinute>();
  for (const [index, path] of readingsPaths.entries()) {
    const { minutes, rejected, problems } = await reading(path, (file) => parseReadings(file, { segmentOf, timezone }));
    console.error(
      `Read ${path} (${index + 1} of ${readingsPaths.length})${rejected > 0 ? `, leaving out ${rejected} rows` : ''}`,
    );
    for (const { message } of problems.slice(0, PROBLEMS_SHOWN)) console.error(`  ${message.en}`);
    for (const packed of minutes) {
      const earlier = byMinute.get(packed.minute);
      byMinute.set(packed.minute, earlier ? mergeMinutes(earlier, packed) : packed);
    }
  }
  if (byMinute.size === 0) throw new Refusal('invalid', verbatim('The readings files have no rows.'));
  return { graph, minutes: [...byMinute.values()].sort((a, b) => a.minute - b.minute) };
}

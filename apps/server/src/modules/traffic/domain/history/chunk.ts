// History is kept in compressed chunks, each covering one period of time and one run of segment numbers.
import { constants, deflateSync, inflateSync } from 'node:zlib';

export interface Chunk {
  /** Hours since the epoch for minute frames, and days for tiles; both in UTC. */
  period: number;
  /** The block of minute frames, or the tile. */
  part: number;
  data: Uint8Array;
}

// Readings hardly ever repeat in sequence, so searching for matches would only cost time. A small memory level makes
// short deflate blocks, which lets each plane of bytes have a Huffman code of its own.
export const compress = (bytes: Uint8Array): Uint8Array =>
  deflateSync(bytes, { strategy: constants.Z_RLE, memLevel: 5 });

export const expand = (bytes: Uint8Array): Uint8Array => inflateSync(bytes);

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

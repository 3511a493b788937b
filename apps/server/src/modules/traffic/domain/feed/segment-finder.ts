// Looks up segments by the id that readings give them. A Map would need each id cut out of the file as a string of its
// own, and with a million keys that took most of the parser's time and 80 MB.
import { segmentFlags, type RoadGraph } from '@traffic/core/graph';

const LOOK_AHEAD = 16;

/** The segment number for the id in a text, or in a part of it. */
export type SegmentFinder = (text: string, start?: number, end?: number) => number | undefined;

/** No id can hold a NUL, since the database cannot store one. */
export const joinIds = (providerIds: readonly string[]): string => `${providerIds.join('\0')}\0`;

/** FNV-1a. */
function hashOf(text: string, start: number, end: number): number {
  let hash = 0x811c9dc5;
  for (let at = start; at < end; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  // Never 0, which marks an archived segment.
  return (hash ^ (hash >>> 15)) | (1 << 29);
}

/** An open-addressing hash table over the joined ids. Archived segments are left out. */
export function joinedIdFinder(ids: string, flags: Uint8Array): SegmentFinder {
  const starts = new Uint32Array(flags.length + 1);
  const hashes = new Int32Array(flags.length);
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * flags.length + 1))).fill(-1);
  const mask = slots.length - 1;
  for (let segment = 0; segment < flags.length; segment++) {
    const end = ids.indexOf('\0', starts[segment]);
    starts[segment + 1] = end + 1;
    if (flags[segment]! & segmentFlags.archived) continue;
    hashes[segment] = hashOf(ids, starts[segment]!, end);
    let slot = hashes[segment]! & mask;
    while (slots[slot] !== -1) slot = (slot + 1) & mask;
    slots[slot] = segment;
  }

  function isIdOf(segment: number, text: string, start: number, end: number): boolean {
    let at = starts[segment]!;
    if (starts[segment + 1]! - at - 1 !== end - start) return false;
    while (start < end) if (text.charCodeAt(start++) !== ids.charCodeAt(at++)) return false;
    return true;
  }

  let lastFound = -1;
  return (text, start = 0, end = text.length) => {
    const hash = hashOf(text, start, end);
    // Files mostly follow the order of the network export, and the next few hashes are already in the processor's cache.
    const lookAheadEnd = Math.min(lastFound + LOOK_AHEAD, hashes.length);
    for (let segment = lastFound + 1; segment < lookAheadEnd; segment++) {
      if (hashes[segment] === hash && isIdOf(segment, text, start, end)) return (lastFound = segment);
    }
    for (let slot = hash & mask; slots[slot] !== -1; slot = (slot + 1) & mask) {
      const segment = slots[slot]!;
      if (hashes[segment] === hash && isIdOf(segment, text, start, end)) return (lastFound = segment);
    }
  };
}

export const segmentFinder = ({ providerIds, flags }: Pick<RoadGraph, 'providerIds' | 'flags'>): SegmentFinder =>
  joinedIdFinder(joinIds(providerIds), flags);

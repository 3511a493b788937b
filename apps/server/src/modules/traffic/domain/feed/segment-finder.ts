// Looks up segments by the id that readings give them. A Map would need each id cut out of the file as a string of its
// own, and with a million keys that took most of the parser's time and 80 MB.
import { segmentFlags, type RoadGraph } from '@traffic/core/graph';

const LOOK_AHEAD = 16;

/** The segment number for the id in some UTF-8, or in a part of it. */
export type SegmentFinder = (bytes: Buffer, start?: number, end?: number) => number | undefined;

/** FNV-1a. */
function hashOf(bytes: Uint8Array, start: number, end: number): number {
  let hash = 0x811c9dc5;
  for (let at = start; at < end; at++) hash = Math.imul(hash ^ bytes[at]!, 0x01000193);
  // Never 0, which marks an archived segment or an empty slot.
  return (hash ^ (hash >>> 15)) | (1 << 29);
}

/** An open-addressing hash table over the packed ids. Archived segments are left out. */
export function segmentFinder({ providerIds, flags }: Pick<RoadGraph, 'providerIds' | 'flags'>): SegmentFinder {
  const { start: starts, bytes: ids } = providerIds;
  const hashes = new Int32Array(flags.length);
  const slotCount = Math.ceil(1.5 * flags.length) + 1;
  // A slot is a hash, a segment and where its id starts, side by side: fetching from memory is most of a look-up's cost.
  const slots = new Int32Array(3 * slotCount);
  const firstSlot = (hash: number) => 3 * ((hash >>> 0) % slotCount);
  const slotAfter = (slot: number) => (slot + 3 < slots.length ? slot + 3 : 0);
  for (let segment = 0; segment < flags.length; segment++) {
    if (flags[segment]! & segmentFlags.archived) continue;
    const hash = (hashes[segment] = hashOf(ids, starts[segment]!, starts[segment + 1]! - 1));
    let slot = firstSlot(hash);
    while (slots[slot] !== 0) slot = slotAfter(slot);
    slots[slot] = hash;
    slots[slot + 1] = segment;
    slots[slot + 2] = starts[segment]!;
  }

  function isIdAt(at: number, bytes: Uint8Array, start: number, end: number): boolean {
    for (; start < end; start++, at++) if (ids[at] === 0 || bytes[start] !== ids[at]) return false;
    return ids[at] === 0;
  }

  let lastFound = -1;
  let seemsInOrder = true;
  return (bytes, start = 0, end = bytes.length) => {
    const hash = hashOf(bytes, start, end);
    // Files mostly follow the order of the network export, and the next few hashes are already in the processor's cache.
    const lookAheadEnd = seemsInOrder ? Math.min(lastFound + LOOK_AHEAD, hashes.length) : 0;
    for (let segment = lastFound + 1; segment < lookAheadEnd; segment++) {
      if (hashes[segment] === hash && isIdAt(starts[segment]!, bytes, start, end)) return (lastFound = segment);
    }
    for (let slot = firstSlot(hash); slots[slot] !== 0; slot = slotAfter(slot)) {
      if (slots[slot] !== hash || !isIdAt(slots[slot + 2]!, bytes, start, end)) continue;
      seemsInOrder = Math.abs(slots[slot + 1]! - lastFound) < LOOK_AHEAD * LOOK_AHEAD;
      return (lastFound = slots[slot + 1]!);
    }
  };
}

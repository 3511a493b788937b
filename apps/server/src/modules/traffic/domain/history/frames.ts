// A frame is one minute of one block of 4,096 segments: a bit for each segment that reported, then the readings'
// bytes in four planes, deflated. A chunk is the frames of one hour end to end, each after its minute and length.
// Chunks of the same hour and block can therefore be joined as they are, and a later frame overrides an earlier one.
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from '@traffic/core/collections';
import { mergeMinutes, rowFrom, type PackedMinute } from '@traffic/core/readings';
import { MINUTES_PER_HOUR } from '@traffic/core/time';
import type { MinuteRange } from '../traffic-types';
import type { Chunk } from './chunk';

export const BLOCK_SEGMENTS = 4096;
const BITMAP_BYTES = BLOCK_SEGMENTS / 8;
const PREFIX_BYTES = 3;
// Readings hardly ever repeat in sequence, so searching for matches would only cost time. A small memory level makes
// short deflate blocks, which lets each plane of bytes have a Huffman code of its own.
const DEFLATE_OPTIONS = { strategy: constants.Z_RLE, memLevel: 5 };

export const blockOf = (segment: number): number => Math.floor(segment / BLOCK_SEGMENTS);
export const hourOf = (minute: number): number => Math.floor(minute / MINUTES_PER_HOUR);

interface Frame {
  minute: number;
  block: number;
  deflated: Uint8Array;
}

function deflateRows(segments: Uint32Array, values: Uint32Array): Uint8Array {
  const count = segments.length;
  const bytes = new Uint8Array(BITMAP_BYTES + 4 * count);
  for (let row = 0, at = BITMAP_BYTES; row < count; row++, at++) {
    const offset = segments[row]! % BLOCK_SEGMENTS;
    const value = values[row]!;
    bytes[offset >>> 3]! |= 1 << (offset & 7);
    bytes[at] = value >>> 16;
    bytes[at + count] = value >>> 8;
    // The top of the speed shares a byte with the bottom of the sample count, which leaves a plane of zeros.
    bytes[at + 2 * count] = ((value >>> 20) & 0xf0) | (value & 0x0f);
    bytes[at + 3 * count] = value & 0xf0;
  }
  return deflateSync(bytes, DEFLATE_OPTIONS);
}

function inflateFrame({ minute, block, deflated }: Frame): PackedMinute {
  const bytes = inflateSync(deflated);
  const count = (bytes.length - BITMAP_BYTES) / 4;
  const segments = new Uint32Array(count);
  const values = new Uint32Array(count);
  for (let index = 0, row = 0; row < count && index < BITMAP_BYTES; index++) {
    for (let bits = bytes[index]!; bits !== 0; bits &= bits - 1, row++) {
      const at = BITMAP_BYTES + row;
      segments[row] = block * BLOCK_SEGMENTS + 8 * index + 31 - Math.clz32(bits & -bits);
      const shared = bytes[at + 2 * count]!;
      values[row] =
        ((shared & 0xf0) << 20) |
        (bytes[at]! << 16) |
        (bytes[at + count]! << 8) |
        bytes[at + 3 * count]! |
        (shared & 0x0f);
    }
  }
  return { minute, segments, values };
}

function* framesOfMinute({ minute, segments, values }: PackedMinute): Iterable<Frame> {
  for (let start = 0; start < segments.length;) {
    const block = blockOf(segments[start]!);
    const end = rowFrom(segments, (block + 1) * BLOCK_SEGMENTS);
    yield { minute, block, deflated: deflateRows(segments.subarray(start, end), values.subarray(start, end)) };
    start = end;
  }
}

function* framesOfChunk({ period, part, data }: Chunk): Iterable<Frame> {
  for (let at = 0; at < data.length;) {
    const end = at + PREFIX_BYTES + (data[at + 1]! << 8) + data[at + 2]!;
    yield {
      minute: period * MINUTES_PER_HOUR + data[at]!,
      block: part,
      deflated: data.subarray(at + PREFIX_BYTES, end),
    };
    at = end;
  }
}

function joinFrames(frames: Frame[]): Chunk {
  const data = new Uint8Array(frames.reduce((size, { deflated }) => size + PREFIX_BYTES + deflated.length, 0));
  let at = 0;
  for (const { minute, deflated } of frames) {
    data.set([minute % MINUTES_PER_HOUR, deflated.length >>> 8, deflated.length & 0xff], at);
    data.set(deflated, at + PREFIX_BYTES);
    at += PREFIX_BYTES + deflated.length;
  }
  return { period: hourOf(frames[0]!.minute), part: frames[0]!.block, data };
}

const toChunks = (frames: Frame[]) =>
  [...groupBy(frames, ({ minute, block }) => `${hourOf(minute)}/${block}`).values()].map(joinFrames);

export const encodeMinutes = (minutes: readonly PackedMinute[]): Chunk[] =>
  toChunks(minutes.flatMap((minute) => [...framesOfMinute(minute)]));

const upsert = (frames: Frame[]) => frames.map(inflateFrame).reduce(mergeMinutes);

function joinBlocks(blocks: PackedMinute[]): PackedMinute {
  const count = blocks.reduce((sum, { segments }) => sum + segments.length, 0);
  const joined = { minute: blocks[0]!.minute, segments: new Uint32Array(count), values: new Uint32Array(count) };
  let at = 0;
  for (const { segments, values } of blocks) {
    joined.segments.set(segments, at);
    joined.values.set(values, at);
    at += segments.length;
  }
  return joined;
}

const inKeyOrder = <Item>(groups: Map<number, Item>) => [...groups].sort(([a], [b]) => a - b).map(([, item]) => item);

/** Takes chunks in the order that they were delivered, and gives minutes oldest first. */
export function decodeMinutes(chunks: readonly Chunk[], range?: MinuteRange): PackedMinute[] {
  const frames = chunks
    .flatMap((chunk) => [...framesOfChunk(chunk)])
    .filter(({ minute }) => !range || (minute >= range.fromMinute && minute < range.toMinute));
  return inKeyOrder(groupBy(frames, ({ minute }) => minute)).map((ofMinute) =>
    joinBlocks(inKeyOrder(groupBy(ofMinute, ({ block }) => block)).map(upsert)),
  );
}

/** One chunk for each hour and block, with one frame for each minute. Only repeated minutes are deflated again. */
export function compactChunks(chunks: readonly Chunk[]): Chunk[] {
  const frames = chunks.flatMap((chunk) => [...framesOfChunk(chunk)]);
  const repeats = groupBy(frames, ({ minute, block }) => `${minute}/${block}`).values();
  return toChunks([...repeats].flatMap((same) => (same.length === 1 ? same : [...framesOfMinute(upsert(same))])));
}

// Parsing, deflating and adding up readings, away from the thread that controls signals.
import { MAX_FEED_BYTES } from '@traffic/contract/feed';
import { segmentNumberOf, segmentFlags, type TextColumn } from '@traffic/core/graph';
import { keepSegments, type PackedMinute } from '@traffic/core/readings';
import { transfer } from 'comlink';
import { serveAtLowPriority } from '../../../platform/workers';
import { parseReadings } from '../domain/feed/parse-readings';
import type { RowRules } from '../domain/feed/row-collector';
import { segmentFinder, type SegmentFinder } from '../domain/feed/segment-finder';
import type { Chunk } from '../domain/history/chunk';
import { compactChunks, decodeMinutes, encodeMinutes } from '../domain/history/frames';
import { TileSet } from '../domain/history/tiles';
import type { MinuteRange } from '../domain/traffic-types';
import type { Route } from '../domain/travel-time';

let segmentOf: SegmentFinder = () => undefined;

const memoryOf = (minutes: PackedMinute[]) =>
  minutes.flatMap(({ segments, values }) => [segments.buffer, values.buffer] as ArrayBuffer[]);

// Handing over memory costs more than copying it when the pieces are many and small.
const MAX_MINUTES_HANDED_OVER = 60;
const withMinutes = <Result>(result: Result, minutes: PackedMinute[]) =>
  minutes.length <= MAX_MINUTES_HANDED_OVER ? transfer(result, memoryOf(minutes)) : result;

const api = {
  useSegments(tenantId: string, providerIds: TextColumn, flags: Uint8Array) {
    const byProviderId = segmentFinder({ providerIds, flags });
    const byPublicId = (id: string) => {
      const segment = id.length === tenantId.length ? segmentNumberOf(tenantId, id) : undefined;
      const inUse = segment !== undefined && segment < flags.length && !(flags[segment]! & segmentFlags.archived);
      return inUse ? segment : undefined;
    };
    segmentOf = (bytes, start, end) =>
      byProviderId(bytes, start, end) ?? byPublicId(bytes.toString('utf8', start, end));
  },

  parse(file: Uint8Array, rules: Omit<RowRules, 'segmentOf'>) {
    const rows = parseReadings(file, { ...rules, segmentOf, maxBytes: MAX_FEED_BYTES });
    return withMinutes({ ...rows, chunks: encodeMinutes(rows.minutes) }, rows.minutes);
  },

  decode(frames: Chunk[], range: MinuteRange, segments?: Uint32Array) {
    const all = decodeMinutes(frames, range);
    const minutes = segments ? all.map((minute) => keepSegments(minute, segments)) : all;
    return withMinutes(
      minutes.filter((minute) => minute.segments.length > 0),
      minutes,
    );
  },

  rollUp(frames: Chunk[], tiles: Chunk[]) {
    const compacted = compactChunks(frames);
    const tileSet = new TileSet(tiles);
    tileSet.rollUp(compacted);
    return { frames: compacted, tiles: tileSet.storeOpened() };
  },

  hourlyTravel(route: Route, tiles: Chunk[], unrolledFrames: Chunk[], fromHour: number, toHour: number) {
    const tileSet = new TileSet(tiles);
    tileSet.rollUp(compactChunks(unrolledFrames));
    return tileSet.hourlyTravel(route, fromHour, toHour);
  },
};

export type ReadingsWorker = typeof api;
serveAtLowPriority(api);

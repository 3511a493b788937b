// A tile is one UTC day of 64 consecutive segments: the pooled speed of each in each hour. Segments are numbered
// along their road, so a corridor over 90 days is a few hundred tiles.
import { speedKmhOf, type PackedMinute } from '@traffic/core/readings';
import { HOURS_PER_DAY } from '@traffic/core/time';
import type { TravelTime } from '../traffic-types';
import { probeWeightOf, travelTimeOver, type Route } from '../travel-time';
import type { Chunk } from './chunk';
import { BLOCK_SEGMENTS, decodeMinutes } from './frames';

const TILE_SEGMENTS = 64;
const TILES_PER_BLOCK = BLOCK_SEGMENTS / TILE_SEGMENTS;
const CELLS = TILE_SEGMENTS * HOURS_PER_DAY;

export const tileOf = (segment: number): number => Math.floor(segment / TILE_SEGMENTS);
export const dayOf = (hour: number): number => Math.floor(hour / HOURS_PER_DAY);
export const tilesOfBlock = (block: number): number[] =>
  Array.from({ length: TILES_PER_BLOCK }, (_, index) => block * TILES_PER_BLOCK + index);

/**
 * Cells hold tenths of a km/h plus one, so that 0 is "no reading": all the high bytes, then all the low ones. A tile is
 * not deflated, because inflating hundreds took longer than adding them up. The stores compress sparse ones themselves.
 */
class Tile {
  constructor(readonly bytes: Uint8Array = new Uint8Array(2 * CELLS)) {}

  /** NaN with no reading. */
  speedKmh(segment: number, hourOfDay: number): number {
    const cell = hourOfDay * TILE_SEGMENTS + (segment & (TILE_SEGMENTS - 1));
    const stored = (this.bytes[cell]! << 8) | this.bytes[CELLS + cell]!;
    return stored === 0 ? NaN : (stored - 1) / 10;
  }

  /** NaN clears the cell. */
  set(segment: number, hourOfDay: number, speedKmh: number) {
    const cell = hourOfDay * TILE_SEGMENTS + (segment & (TILE_SEGMENTS - 1));
    const stored = Number.isNaN(speedKmh) ? 0 : Math.round(speedKmh * 10) + 1;
    this.bytes[cell] = stored >>> 8;
    this.bytes[CELLS + cell] = stored;
  }
}

/** Calls back for each segment of one block that has a row in these minutes; with NaN if none was measured. */
function poolBlock(minutes: PackedMinute[], block: number, onSegment: (segment: number, speedKmh: number) => void) {
  const weightedKmh = new Float64Array(BLOCK_SEGMENTS);
  const weights = new Float64Array(BLOCK_SEGMENTS);
  const reported = new Uint8Array(BLOCK_SEGMENTS);
  for (const { segments, values } of minutes) {
    for (let row = 0; row < segments.length; row++) {
      const offset = segments[row]! % BLOCK_SEGMENTS;
      const weight = probeWeightOf(values[row]!);
      reported[offset] = 1;
      weights[offset]! += weight;
      if (weight > 0) weightedKmh[offset]! += weight * speedKmhOf(values[row]!);
    }
  }
  reported.forEach((hasRow, offset) => {
    if (hasRow) onSegment(block * BLOCK_SEGMENTS + offset, weightedKmh[offset]! / weights[offset]!);
  });
}

/** Tiles by day and number, made when first used. */
export class TileSet {
  private readonly stored: Map<string, Uint8Array>;
  private readonly opened = new Map<string, { day: number; number: number; tile: Tile }>();

  constructor(tiles: readonly Chunk[]) {
    this.stored = new Map(tiles.map(({ period, part, data }) => [`${period}/${part}`, data]));
  }

  at(day: number, number: number): Tile {
    const key = `${day}/${number}`;
    if (!this.opened.has(key)) this.opened.set(key, { day, number, tile: new Tile(this.stored.get(key)) });
    return this.opened.get(key)!.tile;
  }

  /** Each chunk must hold all that is known of its hour and block. */
  rollUp(frames: readonly Chunk[]) {
    for (const chunk of frames) {
      const tiles: Tile[] = [];
      poolBlock(decodeMinutes([chunk]), chunk.part, (segment, speedKmh) => {
        const tile = (tiles[tileOf(segment) % TILES_PER_BLOCK] ??= this.at(dayOf(chunk.period), tileOf(segment)));
        tile.set(segment, chunk.period % HOURS_PER_DAY, speedKmh);
      });
    }
  }

  hourlyTravel(route: Route, fromHour: number, toHour: number): TravelTime[] {
    const { segments } = route;
    const times: TravelTime[] = [];
    const speedsKmh = new Float64Array(segments.length);
    let tiles: Tile[] = [];
    for (let hour = fromHour; hour < toHour; hour++) {
      const hourOfDay = hour % HOURS_PER_DAY;
      if (hour === fromHour || hourOfDay === 0) tiles = this.along(segments, dayOf(hour));
      for (let position = 0; position < segments.length; position++) {
        speedsKmh[position] = tiles[position]!.speedKmh(segments[position]!, hourOfDay);
      }
      times.push(travelTimeOver(route, speedsKmh));
    }
    return times;
  }

  /** The tile of each segment. */
  private along(segments: Uint32Array, day: number): Tile[] {
    const tiles: Tile[] = [];
    segments.forEach((segment, position) => {
      const sameTile = position > 0 && tileOf(segments[position - 1]!) === tileOf(segment);
      tiles.push(sameTile ? tiles[position - 1]! : this.at(day, tileOf(segment)));
    });
    return tiles;
  }

  storeOpened(): Chunk[] {
    return [...this.opened.values()].map(({ day, number, tile }) => ({
      period: day,
      part: number,
      data: tile.bytes,
    }));
  }
}

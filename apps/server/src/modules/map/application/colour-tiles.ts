// The colours of one moment at one level, cut into tiles on demand. Every console that asks gets the same bytes.
import { colourCode, encodeColourTile, encodeRoadTile, GREY_CODE, type TileId } from '@traffic/core/map';
import { LRUCache } from 'lru-cache';
import type { Painter } from '../domain/painters';
import { tileKey, type RoadTiles } from './road-tiles';

const CACHE_BYTES = 4 * 2 ** 20;

export interface Emphasis {
  /** Shown at every zoom and every level. */
  incidents: ReadonlySet<number>;
  /** The segments that this level colours; all of them when undefined. */
  level?: ReadonlySet<number>;
}

export function colourTilesOf(roads: RoadTiles, painter: Painter, { incidents, level }: Emphasis) {
  const { graph, edition } = roads;
  const cache = new LRUCache<string, Uint8Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ length }) => length + 200,
  });
  let jammed: number[] | undefined;

  function findJammed(): number[] {
    const found: number[] = [];
    for (let segment = 0; segment < graph.segmentCount; segment++) {
      if (painter.colourOf(segment) === 'red') found.push(segment);
    }
    return found;
  }

  function codeOf(segment: number): number {
    const colour = painter.colourOf(segment);
    const shown = !level || colour === 'red' || level.has(segment) || incidents.has(segment);
    return shown ? colourCode(colour, painter.ageMinOf(segment)) : GREY_CODE;
  }

  /** However far out the view is, a jam, an incident or a corridor on a minor road is not hidden. */
  function extrasOf(tile: TileId): Uint32Array {
    if (roads.holdsEveryClass(tile.z)) return new Uint32Array();
    const jams = roads.omittedOf(tile, (jammed ??= findJammed()), { thinned: true });
    const emphasised = [
      ...roads.omittedOf(tile, incidents),
      ...roads.omittedOf(tile, level ?? [], { thinned: tile.z < 11 }),
    ];
    return Uint32Array.from(new Set([...jams, ...emphasised])).sort();
  }

  function encode(tile: TileId): Uint8Array {
    const [listed, extras] = [roads.segmentsOf(tile), extrasOf(tile)];
    const codes = new Uint8Array(listed.length + extras.length);
    listed.forEach((segment, index) => (codes[index] = codeOf(segment)));
    extras.forEach((segment, index) => (codes[listed.length + index] = codeOf(segment)));
    const extraRoads = extras.length > 0 ? encodeRoadTile(graph, extras, tile, edition, { named: false }) : undefined;
    return encodeColourTile({ edition, minute: painter.minute, codes, extraRoads });
  }

  return (tile: TileId): Uint8Array => {
    const bytes = cache.get(tileKey(tile)) ?? encode(tile);
    cache.set(tileKey(tile), bytes);
    return bytes;
  };
}

// One edition of the network, cut into tiles on demand.
import type { RoadGraph } from '@traffic/core/graph';
import { encodeRoadTile, type TileId } from '@traffic/core/map';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { tileContents } from '../domain/tile-contents';

const CACHE_BYTES = 24 * 2 ** 20;

export const tileKey = ({ z, x, y }: TileId): string => `${z}/${x}/${y}`;

export type RoadTiles = ReturnType<typeof roadTilesOf>;

export function roadTilesOf(graph: RoadGraph) {
  // Random, so that a browser's cache can never mistake one tenant's or one backup's tile for another's.
  const edition = randomUUID();
  const contents = tileContents(graph);
  const cache = new LRUCache<string, Uint8Array | Uint32Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ byteLength }) => byteLength + 200,
  });

  function remembered<Bytes extends Uint8Array | Uint32Array>(key: string, make: () => Bytes): Bytes {
    const bytes = (cache.get(key) as Bytes | undefined) ?? make();
    cache.set(key, bytes);
    return bytes;
  }

  const segmentsOf = (tile: TileId) => remembered(`segments ${tileKey(tile)}`, () => contents.segmentsOf(tile));
  const encoded = (tile: TileId) =>
    remembered(`roads ${tileKey(tile)}`, () => encodeRoadTile(graph, segmentsOf(tile), tile, edition));
  return { ...contents, graph, edition, segmentsOf, encoded };
}

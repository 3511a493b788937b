// A tile is two downloads: its colours every minute, and its roads once for each edition of the network.
import type { QueryFunctionContext } from '@tanstack/react-query';
import { mapEndpoints, type MapLevel } from '@traffic/contract/map';
import { decodeColourTile, decodeRoadTile, type MapTile, type TileId } from '@traffic/core/map';
import { call } from './call';

/** Decoded tiles are large, and the HTTP cache brings their roads back cheaply. */
export const KEEP_UNUSED_TILE_MS = 2 * 60_000;

export interface MapLayer {
  horizonMin: number;
  level: MapLevel;
}

export interface LoadedTile extends MapTile {
  layer: MapLayer;
  /** As downloaded, for keeping on the device. */
  bytes: { roads: Uint8Array; colours: Uint8Array };
}

export async function loadTile(
  params: TileId,
  layer: MapLayer,
  { client: cache, queryKey, signal }: QueryFunctionContext,
): Promise<LoadedTile> {
  const colourBytes = await call(mapEndpoints.colours, { params, query: layer }, { signal });
  const colours = decodeColourTile(colourBytes);
  const { edition } = colours;
  // The cache soon forgets roads that nothing observes, and the same roads decoded anew would all be drawn again.
  const shown = cache.getQueryData<LoadedTile>(queryKey);
  if (shown?.roads.edition === edition) return { ...shown, colours, bytes: { ...shown.bytes, colours: colourBytes } };

  const { roads, roadBytes } = await cache.fetchQuery({
    queryKey: ['map-roads', edition, params],
    async queryFn() {
      const roadBytes = await call(mapEndpoints.roads, { params, query: { edition } });
      return { roadBytes, roads: decodeRoadTile(roadBytes) };
    },
    staleTime: 'static',
    gcTime: KEEP_UNUSED_TILE_MS,
    structuralSharing: false,
    meta: { transient: true },
  });
  if (roads.edition !== edition) throw new Error('The network changed between the two downloads');
  return { roads, colours, layer, bytes: { roads: roadBytes, colours: colourBytes } };
}

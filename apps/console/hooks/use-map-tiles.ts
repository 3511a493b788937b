// The roads and colours of a map's view.
import { useQueries, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';
import { colourRunsOf, streetsOf, tilesOfView, type MapView, type Size } from '@traffic/core/map';
import { MINUTE_MS } from '@traffic/core/time';
import { useEffect, useMemo, useState } from 'react';
import { KEEP_UNUSED_TILE_MS, loadTile, type LoadedTile, type MapLayer } from '@/services/api/map-tiles';
import { loadSavedMap, saveMap } from '@/services/storage/saved-map';
import { useHeldWhile } from './use-held-while';
import { useNow } from './use-now';

// Just over a minute, so that the stream's news of the next minute comes first and saves a download.
const REFRESH_MS = 62_000;
const SAVE_AFTER_REST_MS = 3_000;

const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const progressOf = (reads: UseQueryResult<LoadedTile>[]) => ({
  loaded: reads.flatMap(({ data }) => data ?? []),
  waiting: reads.some(({ isPending }) => isPending),
  failed: reads.some(({ isError, data }) => isError && !data),
});

interface TileOptions extends MapLayer {
  view: MapView | undefined;
  size: Size | undefined;
  /** Keep the view on the device. */
  saved?: boolean;
  asleep?: boolean;
}

export function useMapTiles({ view, size, horizonMin, level, saved, asleep = false }: TileOptions) {
  const wanted = view && size ? tilesOfView(view, size) : [];
  const { loaded, waiting, failed } = progressOf(
    useQueries({
      queries: wanted.map((tile) => ({
        queryKey: [horizonMin === 0 ? 'map' : 'map-forecast', tile, horizonMin, level],
        queryFn: (read: QueryFunctionContext) => loadTile(tile, { horizonMin, level }, read),
        enabled: !asleep,
        refetchInterval: REFRESH_MS,
        gcTime: KEEP_UNUSED_TILE_MS,
        structuralSharing: false,
        meta: { transient: true },
      })),
    }),
  );

  // The last complete view stays until the next one is whole, so that zooming never flashes an empty map.
  const [tiles, setTiles] = useState<LoadedTile[]>([]);
  const [roads, setRoads] = useState<LoadedTile['roads'][]>([]);
  if (loaded.length > 0 && !waiting && !sameItems(tiles, loaded)) setTiles(loaded);
  const shownRoads = tiles.map((tile) => tile.roads);
  if (!sameItems(roads, shownRoads)) setRoads(shownRoads);

  const needsSaved = failed && tiles.length === 0;
  useEffect(() => {
    if (needsSaved) void loadSavedMap().then((restored) => setTiles((shown) => (shown.length > 0 ? shown : restored)));
  }, [needsSaved]);

  useEffect(() => {
    if (!saved || tiles[0]?.layer.horizonMin !== 0) return;
    const rest = setTimeout(() => void saveMap(tiles), SAVE_AFTER_REST_MS);
    return () => clearTimeout(rest);
  }, [saved, tiles]);

  // Readings fade on the minute, so nothing needs drawing again in between.
  const minuteEndMs = useHeldWhile(asleep, Math.ceil(useNow(5_000) / MINUTE_MS) * MINUTE_MS);
  // Colours of another moment must not stand under this one's label.
  const misleading = failed && tiles.some(({ layer }) => layer.horizonMin !== horizonMin);
  return {
    tiles,
    failed,
    /** The first roads are still on their way. */
    awaited: tiles.length === 0 && !failed,
    streets: useMemo(() => streetsOf(roads), [roads]),
    runs: useMemo(() => (misleading ? [] : colourRunsOf(tiles, minuteEndMs)), [misleading, tiles, minuteEndMs]),
  };
}

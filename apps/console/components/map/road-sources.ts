// Answers MapLibre's requests for road tiles from memory, and has it ask again when the roads change.
import type { Run } from '@traffic/core/map';
import { addProtocol, removeProtocol, type Map as MapLibre, type VectorTileSource } from 'maplibre-gl';
import { NAMES_FROM_ZOOM, roadLayers, roadTilesUrl, type RoadSourceName } from './maplibre-style';
import { baseWidthOf, groupedByKind } from './road-style';
import { tileCutter, type LineGroup } from './vector-tiles';

/** A handful of multi-lines, however many segments are in view. */
const roadGroups = (runs: readonly Run[]): LineGroup[] =>
  groupedByKind(runs).map(({ kind, runs: alike }) => ({
    properties: { ...kind, width: baseWidthOf(kind) },
    lines: alike.map(({ points }) => points),
  }));

const nameGroups = (streets: readonly Run[], zoom: number): LineGroup[] =>
  streets
    .filter(({ name, main }) => name !== '' && zoom >= Math.floor(NAMES_FROM_ZOOM[main ? 'main' : 'street']))
    .map(({ name, main, points }) => ({ properties: { name, main }, lines: [points] }));

const groupsOf = { streets: roadGroups, runs: roadGroups, names: nameGroups };
let opened = 0;

export type RoadSources = ReturnType<typeof openRoadSources>;

export function openRoadSources(map: MapLibre) {
  const protocol = `roads${opened++}`;
  const nothing = tileCutter(() => []);
  const cutters = { streets: nothing, runs: nothing, names: nothing };
  const served = new Set<RoadSourceName>();
  const outdated = new Set<RoadSourceName>();

  let begin!: () => void;
  const begun = new Promise<void>((resolve) => (begin = resolve));

  addProtocol(protocol, async ({ url }) => {
    await begun;
    const [, , name, z, x, y] = url.split('/') as [string, string, RoadSourceName, string, string, string];
    served.add(name);
    return { data: cutters[name]({ z: Number(z), x: Number(x), y: Number(y) }) };
  });

  const isLoaded = (name: RoadSourceName) => map.getSource(name) !== undefined && map.isSourceLoaded(name);

  function reloadOutdated(): void {
    for (const name of outdated) {
      // MapLibre does not ask again for a tile that is still on its way, which would then keep its old colours.
      if (!isLoaded(name)) continue;
      outdated.delete(name);
      map.getSource<VectorTileSource>(name)!.setTiles([roadTilesUrl(protocol, name)]);
    }
  }
  map.on('render', reloadOutdated);
  map.on('remove', () => removeProtocol(protocol));

  return {
    protocol,
    /** Tiles wait for this, so that the first ones are not empty and asked for again. */
    begin,
    areLoaded: () => roadLayers.every(isLoaded),
    show(name: RoadSourceName, runs: readonly Run[]): void {
      cutters[name] = tileCutter((zoom) => groupsOf[name](runs, zoom));
      if (served.delete(name)) outdated.add(name);
      reloadOutdated();
    },
  };
}

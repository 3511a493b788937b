// Makes MapLibre maps. The first is made while the person signs in, since compiling its shaders can take half a second.
import type { MapView, Run } from '@traffic/core/map';
import { Map as MapLibre, prewarm, setWorkerCount, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { palettes } from '@/constants/theme';
import { mapStyle } from './maplibre-style';
import { openRoadSources, type RoadSources } from './road-sources';
import { MAX_ZOOM, MIN_ZOOM } from './surface-props';
import { VEILED_PIXEL_RATIO, veilUntilWhole, type Veil } from './veil';

const WORKERS = 2;
const SAMPLE_VIEW: MapView = { centre: [0.01, 0.01], zoom: 13 };
const SAMPLE_ROAD: Run = {
  name: 'Aa',
  colour: 'green',
  main: true,
  twoWay: true,
  points: [
    [0, 0.01],
    [0.02, 0.01],
  ],
};

export interface OpenMap {
  map: MapLibre;
  roads: RoadSources;
  veil: Veil;
}

function createMap(parent: HTMLElement, { centre, zoom }: MapView): MapLibre | undefined {
  const container = parent.appendChild(document.createElement('div'));
  container.style.cssText = 'position: absolute; inset: 0';
  try {
    const map = new MapLibre({
      container,
      center: centre,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      fadeDuration: 0,
      pixelRatio: VEILED_PIXEL_RATIO,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('remove', () => container.remove());
    return map;
  } catch {
    return void container.remove();
  }
}

/** Draws one road and its name, out of sight. */
function rehearse(wings: HTMLElement): MapLibre | undefined {
  wings.style.cssText = 'position: fixed; top: 0; width: 200px; height: 100px; visibility: hidden';
  const map = createMap(document.body.appendChild(wings), SAMPLE_VIEW);
  if (!map) return undefined;
  const roads = openRoadSources(map);
  for (const name of ['streets', 'runs', 'names'] as const) roads.show(name, [SAMPLE_ROAD]);
  roads.begin();
  return map.setStyle(mapStyle(palettes.light, roads.protocol), { validate: false });
}

setWorkerUrl('/maplibre-gl-worker.mjs');
setWorkerCount(WORKERS);
// Keeps the workers between maps.
prewarm();
const wings = document.createElement('div');
let rehearsed = rehearse(wings);

function takeRehearsed(parent: HTMLElement, { centre, zoom }: MapView): MapLibre | undefined {
  const map = rehearsed;
  rehearsed = undefined;
  if (map) parent.append(map.getContainer());
  wings.remove();
  return map?.setStyle(null).resize().jumpTo({ center: centre, zoom });
}

/** Undefined in a browser without WebGL. The map has no style yet. */
export function openMap(parent: HTMLElement, view: MapView): OpenMap | undefined {
  const map = takeRehearsed(parent, view) ?? createMap(parent, view);
  if (!map) return undefined;
  const roads = openRoadSources(map);
  return { map, roads, veil: veilUntilWhole(map, roads) };
}

// A new map draws nothing until its first roads have all loaded. Without a graphics card, each frame in between would
// take the processor from loading them, and even an empty one of full size holds up the page.
import type { Map as MapLibre } from 'maplibre-gl';
import { roadLayers } from './maplibre-style';
import type { RoadSources } from './road-sources';

export const VEILED_PIXEL_RATIO = 0.05;
/** MapLibre documents null as "follow the screen", but types the parameter as a number. */
const SCREEN_PIXEL_RATIO = null as never;

export interface Veil {
  lift(): void;
  /** The first roads are on screen. */
  lifted: Promise<void>;
}

export function veilUntilWhole(map: MapLibre, roads: RoadSources): Veil {
  function setOpacity(opacity: number) {
    map.getCanvas().style.opacity = String(opacity);
    for (const layer of roadLayers) if (map.getLayer(layer)) map.setPaintProperty(layer, 'line-opacity', opacity);
  }
  const liftIfWhole = () => roads.areLoaded() && lift();
  const listeners = [
    map.on('style.load', () => setOpacity(0)),
    map.on('sourcedata', ({ tile }) => tile !== undefined && liftIfWhole()),
    // A tile that fails, or is no longer wanted, sends no data.
    map.on('render', liftIfWhole),
  ];
  let announce!: () => void;
  const lifted = new Promise<void>((resolve) => (announce = resolve));

  function lift() {
    if (listeners.length === 0) return;
    for (const listener of listeners.splice(0)) listener.unsubscribe();
    setOpacity(1);
    map.setPixelRatio(SCREEN_PIXEL_RATIO);
    void map.once('idle', () => announce());
  }
  return { lift, lifted };
}

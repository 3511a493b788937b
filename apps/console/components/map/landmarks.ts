// Something to steer by on a map that has neither roads nor a background.
import type { LonLat } from '@traffic/core/geo';
import type { MapCamera } from '@/hooks/use-map-camera';
import type { MapMarker } from './map-props';

const CITY_ZOOM = 15;

const CITY_CENTRES: Record<string, LonLat> = {
  İstanbul: [28.98, 41.01],
  Ankara: [32.85, 39.93],
  İzmir: [27.14, 38.42],
  Antalya: [30.71, 36.89],
  Adana: [35.32, 37.0],
  Samsun: [36.33, 41.29],
  Trabzon: [39.72, 41.0],
  Diyarbakır: [40.23, 37.91],
  Van: [43.38, 38.5],
};

/** Gone once the map is close enough to draw on, where they would only be in the way. */
export function landmarksFor({ view, moveTo }: MapCamera): MapMarker[] {
  if (!view || view.zoom >= CITY_ZOOM - 1) return [];
  return Object.entries(CITY_CENTRES).map(([name, centre]) => ({
    id: name,
    position: centre,
    label: name,
    caption: name,
    tone: 'quiet',
    onPress: () => moveTo({ centre, zoom: CITY_ZOOM }),
  }));
}

// What the three map surfaces (MapLibre, Google and the plain view) are given to draw.
import type { LonLat } from '@traffic/core/graph';
import type { MapView, Run, Size } from '@traffic/core/map';
import type { MapLine, MapMarker } from './map-props';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

export interface SurfaceProps {
  label: string;
  size: Size;
  /** The surface moves here whenever this is another object. */
  destination: MapView;
  /** Where the surface last came to rest. */
  view: MapView;
  onViewChange(view: MapView): void;
  streets: Run[];
  runs: Run[];
  awaitingRoads: boolean;
  /** Wide and pale, under the roads. */
  underlines: MapLine[];
  lines: MapLine[];
  markers: MapMarker[];
  onTap(position: LonLat): void;
}

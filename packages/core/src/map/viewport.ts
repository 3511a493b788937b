// Web Mercator, with zoom counted as MapLibre does: the world is 512 pixels wide at zoom 0.
import type { Bounds, LonLat } from '../geo';

const WORLD_PX = 512;
const EQUATOR_M = 40_075_017;
const MAX_LATITUDE = 85.05;
const RADIANS = Math.PI / 180;

export interface MapView {
  centre: LonLat;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Both run from 0 to 1, east and south. */
export const worldX = (lon: number): number => lon / 360 + 0.5;
export const worldY = (lat: number): number =>
  0.5 - Math.atanh(Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS)) / (2 * Math.PI);

export const lonAt = (x: number): number => (x - 0.5) * 360;
export const latAt = (y: number): number => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

const worldPx = (zoom: number) => WORLD_PX * 2 ** zoom;

export const metresPerPixel = ({ centre, zoom }: MapView): number =>
  (EQUATOR_M * Math.cos(centre[1] * RADIANS)) / worldPx(zoom);

/** From the top left corner of the view. */
export const pixelOf = ([lon, lat]: LonLat, { centre, zoom }: MapView, { width, height }: Size): [number, number] => [
  (worldX(lon) - worldX(centre[0])) * worldPx(zoom) + width / 2,
  (worldY(lat) - worldY(centre[1])) * worldPx(zoom) + height / 2,
];

export const positionAt = (x: number, y: number, { centre, zoom }: MapView, { width, height }: Size): LonLat => [
  lonAt(worldX(centre[0]) + (x - width / 2) / worldPx(zoom)),
  latAt(worldY(centre[1]) + (y - height / 2) / worldPx(zoom)),
];

export const boundsOfView = (view: MapView, size: Size, marginPx = 0): Bounds => [
  ...positionAt(-marginPx, size.height + marginPx, view, size),
  ...positionAt(size.width + marginPx, -marginPx, view, size),
];

/** The closest view, up to `maxZoom`, that holds the bounds. */
export function viewHolding([west, south, east, north]: Bounds, { width, height }: Size, maxZoom: number): MapView {
  const scale = Math.min(width / (worldX(east) - worldX(west)), height / (worldY(south) - worldY(north)));
  return {
    centre: [(west + east) / 2, latAt((worldY(south) + worldY(north)) / 2)],
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale / WORLD_PX))),
  };
}

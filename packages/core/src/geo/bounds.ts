// Boxes of longitude and latitude.
import { rulerAt, type LonLat } from './measure';

export type Bounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: Iterable<LonLat>): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export const boundsAround = (centre: LonLat, radiusM: number): Bounds =>
  rulerAt(centre[1]).bufferPoint(centre, radiusM);

export const boundsOverlap = (a: Bounds, b: Bounds): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

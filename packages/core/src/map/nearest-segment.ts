import { boundsAround, boundsOf, boundsOverlap, destination, nearestOnLine, type LonLat } from '../geo';
import type { TileSegment } from './road-tile';
import type { MapTile } from './runs';

// Enough to tell the two directions apart, and too little to prefer another road.
const SIDE_M = 0.5;

export interface NearestSegment extends TileSegment {
  /** Its nearest point. */
  position: LonLat;
}

/** A two-way road's directions share one line and are drawn each to its right, so the side of the tap picks one. */
export function nearestSegment(tiles: readonly MapTile[], tap: LonLat, withinM: number): NearestSegment | undefined {
  const reach = boundsAround(tap, withinM);
  let best: (NearestSegment & { awayM: number }) | undefined;
  for (const segment of tiles.flatMap(({ roads, colours }) => roads.segments.concat(colours.extras))) {
    if (!boundsOverlap(boundsOf(segment.points), reach)) continue;
    const { point, distanceM, bearingDeg } = nearestOnLine(segment.points, tap);
    const toTheRight =
      segment.twoWay && nearestOnLine(segment.points, destination(tap, SIDE_M, bearingDeg + 90)).distanceM;
    const awayM = toTheRight === false ? distanceM : distanceM + (distanceM - toTheRight);
    if (distanceM <= withinM && (!best || awayM < best.awayM)) best = { ...segment, position: point, awayM };
  }
  return best;
}

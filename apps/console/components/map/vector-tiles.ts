// Cuts lines into vector tiles. Given GeoJSON, MapLibre would copy, index and cut a whole district before it drew any of it.
import { fromVectorTileJs, type VectorTileFeatureLike } from '@maplibre/vt-pbf';
import type { Bounds, LonLat } from '@traffic/core/geo';
import { worldX, worldY, type TileId } from '@traffic/core/map';
import { clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

export const EXTENT = 8192;
const UNITS_PER_PX = EXTENT / 512;
/** The widest road reaches this far into the next tile. */
export const OVERLAP = 16 * UNITS_PER_PX;
export const TOLERANCE = 0.375 * UNITS_PER_PX;

export interface LineGroup {
  properties: VectorTileFeatureLike['properties'];
  lines: LonLat[][];
}

export type TileCutter = (tile: TileId) => ArrayBuffer;

type Point = { x: number; y: number };

/** In the units of one zoom, from the corner of the world. */
function projected(line: LonLat[], worldUnits: number) {
  const points: Point[] = [];
  let [left, top, right, bottom] = [worldUnits, worldUnits, 0, 0];
  for (const position of line) {
    const x = Math.round(worldX(position[0]) * worldUnits);
    const y = Math.round(worldY(position[1]) * worldUnits);
    points.push({ x, y });
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { points: simplify(points, TOLERANCE, true), left, top, right, bottom };
}

type Projected = ReturnType<typeof projected>;

const clipped = (points: Point[], kept: Bounds): Point[][] =>
  clipPolyline(
    points.map(({ x, y }) => [x, y]),
    kept,
  ).map((piece) => piece.map(([x, y]) => ({ x: Math.round(x), y: Math.round(y) })));

function cut(lines: Projected[], tile: TileId): Point[][] {
  const [originX, originY] = [tile.x * EXTENT, tile.y * EXTENT];
  const kept: Bounds = [originX - OVERLAP, originY - OVERLAP, originX + EXTENT + OVERLAP, originY + EXTENT + OVERLAP];
  const [west, north, east, south] = kept;
  const pieces: Point[][] = [];
  for (const { points, left, top, right, bottom } of lines) {
    if (right < west || left > east || bottom < north || top > south) continue;
    if (left >= west && right <= east && top >= north && bottom <= south) pieces.push(points);
    else pieces.push(...clipped(points, kept));
  }
  const inTile = ({ x, y }: Point) => ({ x: x - originX, y: y - originY });
  return pieces.map((piece) => piece.map(inTile));
}

/** The one layer of a tile. */
export const TILE_LAYER = 'roads';

function encode(groups: { properties: LineGroup['properties']; lines: Projected[] }[], tile: TileId): ArrayBuffer {
  const features = groups.flatMap(({ properties, lines }): VectorTileFeatureLike[] => {
    // The writer reads only x and y of its points.
    const pieces = cut(lines, tile) as ReturnType<VectorTileFeatureLike['loadGeometry']>;
    return pieces.length > 0
      ? [{ type: 2, id: undefined, extent: EXTENT, properties, loadGeometry: () => pieces }]
      : [];
  });
  const layer = {
    name: TILE_LAYER,
    version: 2,
    extent: EXTENT,
    length: features.length,
    feature: (index: number) => features[index]!,
  };
  return fromVectorTileJs({ layers: { [TILE_LAYER]: layer } }).slice().buffer;
}

/** `groupsAt` gives what the tiles of a zoom hold. */
export function tileCutter(groupsAt: (zoom: number) => LineGroup[]): TileCutter {
  const project = (zoom: number) => ({
    zoom,
    groups: groupsAt(zoom).map(({ properties, lines }) => ({
      properties,
      lines: lines.map((line) => projected(line, EXTENT * 2 ** zoom)),
    })),
  });
  // A view's tiles are asked for together, and the megabytes that they share can then go.
  let lastAsked: WeakRef<ReturnType<typeof project>> | undefined;
  return (tile) => {
    let projection = lastAsked?.deref();
    if (projection?.zoom !== tile.z) lastAsked = new WeakRef((projection = project(tile.z)));
    return encode(projection.groups, tile);
  };
}

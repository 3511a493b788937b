import type { Bounds } from '../geo';
import { boundsOfView, latAt, lonAt, worldX, worldY, type MapView, type Size } from './viewport';

/** Closer views enlarge these tiles. */
export const MAX_TILE_ZOOM = 14;

const MARGIN_PX = 64;

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export const boundsOfTile = ({ z, x, y }: TileId): Bounds => [
  lonAt(x / 2 ** z),
  latAt((y + 1) / 2 ** z),
  lonAt((x + 1) / 2 ** z),
  latAt(y / 2 ** z),
];

export function tilesCovering([west, south, east, north]: Bounds, viewZoom: number): TileId[] {
  const z = Math.max(0, Math.min(MAX_TILE_ZOOM, Math.floor(viewZoom)));
  const cell = (world: number) => Math.max(0, Math.min(2 ** z - 1, Math.floor(world * 2 ** z)));
  const tiles: TileId[] = [];
  for (let y = cell(worldY(north)); y <= cell(worldY(south)); y++) {
    for (let x = cell(worldX(west)); x <= cell(worldX(east)); x++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** With a margin, so that a small pan shows no empty edge. */
export const tilesOfView = (view: MapView, size: Size): TileId[] =>
  tilesCovering(boundsOfView(view, size, MARGIN_PX), view.zoom);

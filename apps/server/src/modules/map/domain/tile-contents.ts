// Which segments a tile holds. Zoomed out, a large network shows only its more important roads.
import { boundsOverlap, type Bounds } from '@traffic/core/geo';
import {
  boundsOfSegment,
  hasFlag,
  roadClasses,
  segmentsWithin,
  type RoadClass,
  type RoadGraph,
} from '@traffic/core/graph';
import { boundsOfTile, worldX, worldY, type TileId } from '@traffic/core/map';

/** A district of this many segments is light enough to show whole at any zoom. */
const ALWAYS_SHOWN_SEGMENTS = 30_000;
/** Tiles are 512 to 1,024 pixels wide, so a cell is 4 to 8. */
const CELLS_ACROSS_TILE = 128;

const leastClassByZoom: [fromZoom: number, RoadClass][] = [
  [13, 'living_street'],
  [11, 'tertiary'],
  [10, 'secondary'],
  [8, 'primary'],
  [6, 'trunk'],
  [0, 'motorway'],
];

const touches = (graph: RoadGraph, segment: number, bounds: Bounds) =>
  boundsOverlap(boundsOfSegment(graph, segment), bounds);

export function tileContents(graph: RoadGraph) {
  const counts = roadClasses.map(() => 0);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (!hasFlag(graph, segment, 'archived')) counts[graph.roadClass[segment]!]!++;
  }
  let total = 0;
  const alwaysShownRank = counts.map((count) => (total += count)).findLastIndex((sum) => sum <= ALWAYS_SHOWN_SEGMENTS);

  /** The least important road class that tiles of this zoom hold, as its index. */
  const leastRankAt = (zoom: number): number =>
    Math.max(alwaysShownRank, roadClasses.indexOf(leastClassByZoom.find(([fromZoom]) => zoom >= fromZoom)![1]));

  const holdsEveryClass = (zoom: number) => leastRankAt(zoom) === roadClasses.length - 1;

  function segmentsOf(tile: TileId): Uint32Array {
    const bounds = boundsOfTile(tile);
    if (holdsEveryClass(tile.z)) return Uint32Array.from(segmentsWithin(graph, bounds)).sort();
    // The spatial index would list every street of a province, only for nearly all to be dropped.
    const leastRank = leastRankAt(tile.z);
    const segments: number[] = [];
    for (let segment = 0; segment < graph.segmentCount; segment++) {
      if (graph.roadClass[segment]! > leastRank || hasFlag(graph, segment, 'archived')) continue;
      if (touches(graph, segment, bounds)) segments.push(segment);
    }
    return Uint32Array.from(segments);
  }

  /** Of the given segments, those in the tile that its zoom leaves out. With `thinned`, one for each few pixels. */
  function omittedOf(tile: TileId, segments: Iterable<number>, { thinned = false } = {}): number[] {
    const bounds = boundsOfTile(tile);
    const leastRank = leastRankAt(tile.z);
    const cells = 2 ** tile.z * CELLS_ACROSS_TILE;
    const taken = new Set<number>();
    const omitted: number[] = [];
    for (const segment of segments) {
      if (graph.roadClass[segment]! <= leastRank || hasFlag(graph, segment, 'archived')) continue;
      if (!touches(graph, segment, bounds)) continue;
      const at = 2 * graph.pointStart[segment]!;
      const cell =
        Math.floor(worldX(graph.coordinates[at]!) * cells) * cells +
        Math.floor(worldY(graph.coordinates[at + 1]!) * cells);
      if (thinned && taken.has(cell)) continue;
      taken.add(cell);
      omitted.push(segment);
    }
    return omitted;
  }

  return { holdsEveryClass, segmentsOf, omittedOf };
}

// The roads of one tile, as Protocol Buffers. Every column holds differences, so that a road of many segments
// deflates to very little.
import { PbfReader, PbfWriter } from 'pbf';
import type { LonLat } from '../geo';
import { hasFlag, levelOf, roadNameOf, segmentLevels, type RoadGraph } from '../graph';
import { MAX_TILE_ZOOM, type TileId } from './tile-grid';
import { latAt, lonAt, worldX, worldY } from './viewport';

const field = { edition: 1, zoom: 2, segments: 3, kinds: 4, nameIndexes: 5, pointCounts: 6, steps: 7, name: 8 };
const TWO_WAY = 4;

/** Points snap to about half a pixel, and to about 10 cm in the tiles that are enlarged and drawn on. */
const gridAt = (zoom: number) => 2 ** zoom * (zoom === MAX_TILE_ZOOM ? 16_384 : 2_048);

export interface TileSegment {
  segment: number;
  name: string;
  /** Index into `segmentLevels`. */
  level: number;
  twoWay: boolean;
  points: LonLat[];
  /** It carries on the same road from where the segment before it in the tile ends. */
  continues: boolean;
}

export interface RoadTile {
  /** Changes with the network. Colours fit only the roads of their own edition. */
  edition: string;
  segments: TileSegment[];
}

/** Give the segments in rising order, which keeps each road together. */
export function encodeRoadTile(
  graph: RoadGraph,
  segments: Iterable<number>,
  { z }: TileId,
  edition: string,
  { named = true } = {},
): Uint8Array {
  const grid = gridAt(z);
  const names = new Map<string, number>();
  const columns = { segments: [], kinds: [], nameIndexes: [], pointCounts: [], steps: [] } as Record<
    'segments' | 'kinds' | 'nameIndexes' | 'pointCounts' | 'steps',
    number[]
  >;
  const last = { segment: 0, name: 0, x: 0, y: 0 };

  for (const segment of segments) {
    const roadName = named ? roadNameOf(graph, segment) : '';
    const name = names.get(roadName) ?? names.size;
    names.set(roadName, name);
    columns.segments.push(segment - last.segment);
    columns.nameIndexes.push(name - last.name);
    columns.kinds.push(
      segmentLevels.indexOf(levelOf(graph, segment)) | (hasFlag(graph, segment, 'twoWay') ? TWO_WAY : 0),
    );
    last.segment = segment;
    last.name = name;

    const [first, end] = [graph.pointStart[segment]!, graph.pointStart[segment + 1]!];
    let kept = 0;
    for (let point = first; point < end; point++) {
      const x = Math.round(worldX(graph.coordinates[2 * point]!) * grid);
      const y = Math.round(worldY(graph.coordinates[2 * point + 1]!) * grid);
      const isEnd = point === first || point === end - 1;
      if (!isEnd && Math.abs(x - last.x) + Math.abs(y - last.y) <= 2) continue;
      columns.steps.push(x - last.x, y - last.y);
      last.x = x;
      last.y = y;
      kept++;
    }
    columns.pointCounts.push(kept);
  }

  const writer = new PbfWriter();
  writer.writeStringField(field.edition, edition);
  writer.writeVarintField(field.zoom, z);
  for (const [name, values] of Object.entries(columns))
    writer.writePackedSVarint(field[name as keyof typeof columns], values);
  for (const name of names.keys()) writer.writeStringField(field.name, name);
  return writer.finish();
}

export function decodeRoadTile(bytes: Uint8Array): RoadTile {
  const reader = new PbfReader(bytes);
  const columns: number[][] = [];
  const names: string[] = [];
  let [edition, grid] = ['', 1];
  reader.readFields((tag) => {
    if (tag === field.edition) edition = reader.readString();
    else if (tag === field.zoom) grid = gridAt(reader.readVarint());
    else if (tag === field.name) names.push(reader.readString());
    else columns[tag] = reader.readPackedSVarint();
  }, undefined);

  const steps = columns[field.steps] ?? [];
  const kinds = columns[field.kinds] ?? [];
  let [segment, name, x, y, at] = [0, 0, 0, 0, 0];
  const segments = kinds.map((kind, index): TileSegment => {
    const nameStep = columns[field.nameIndexes]![index]!;
    const continues =
      index > 0 && nameStep === 0 && kind === kinds[index - 1] && steps[at] === 0 && steps[at + 1] === 0;
    segment += columns[field.segments]![index]!;
    name += nameStep;
    const points: LonLat[] = [];
    for (let left = columns[field.pointCounts]![index]!; left > 0; left--) {
      x += steps[at++]!;
      y += steps[at++]!;
      points.push([lonAt(x / grid), latAt(y / grid)]);
    }
    return { segment, name: names[name]!, level: kind & ~TWO_WAY, twoWay: (kind & TWO_WAY) !== 0, points, continues };
  });
  return { edition, segments };
}

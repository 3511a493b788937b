// Only the web map uses the cutter, so it is tested here and not under jest-expo. MapLibre's own decoder reads the tiles.
import { VectorTile } from '@mapbox/vector-tile';
import { latAt, lonAt } from '@traffic/core/map';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { EXTENT, OVERLAP, TILE_LAYER, tileCutter, TOLERANCE } from '../../apps/console/components/map/vector-tiles';

const ROUNDING = 2;

const positionIn = ({ z, x, y }, point) => [
  lonAt((x + point.x / EXTENT) / 2 ** z),
  latAt((y + point.y / EXTENT) / 2 ** z),
];

function featuresOf(bytes) {
  const layer = new VectorTile(new PbfReader(new Uint8Array(bytes))).layers[TILE_LAYER];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

function distanceToEdge(point, from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

const distanceToLines = (point, lines) =>
  Math.min(...lines.flatMap((line) => line.slice(1).map((to, index) => distanceToEdge(point, line[index], to))));

const pointsAlong = (line) =>
  line.slice(1).flatMap((to, index) =>
    [0, 0.25, 0.5, 0.75, 1].map((share) => ({
      x: line[index].x + share * (to.x - line[index].x),
      y: line[index].y + share * (to.y - line[index].y),
    })),
  );

test('a tile holds every part of a line that touches it, and nothing that is not on a line', () => {
  const coordinate = fc.oneof(fc.integer({ min: 0, max: EXTENT }), fc.integer({ min: -4 * EXTENT, max: 4 * EXTENT }));
  const line = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2, maxLength: 6 });
  const tiles = fc
    .integer({ min: 5, max: 17 })
    .map((z) => ({ z, x: Math.floor(0.58 * 2 ** z), y: Math.floor(0.37 * 2 ** z) }));
  fc.assert(
    fc.property(tiles, fc.array(line, { maxLength: 4 }), (tile, lines) => {
      const cut = tileCutter(() => [
        { properties: {}, lines: lines.map((each) => each.map((point) => positionIn(tile, point))) },
      ]);
      const drawn = featuresOf(cut(tile)).flatMap((feature) => feature.loadGeometry());
      const isWithin =
        (margin) =>
        ({ x, y }) =>
          Math.min(x, y) >= -margin && Math.max(x, y) <= EXTENT + margin;

      expect(drawn.flat().every(isWithin(OVERLAP))).toBe(true);
      for (const point of lines.flatMap(pointsAlong).filter(isWithin(OVERLAP / 2)))
        expect(distanceToLines(point, drawn)).toBeLessThan(TOLERANCE + ROUNDING);
      for (const point of drawn.flatMap(pointsAlong))
        expect(distanceToLines(point, lines)).toBeLessThan(TOLERANCE + ROUNDING);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a line keeps its direction and properties, and each zoom gets its own lines', () => {
  const tile = { z: 14, x: 9514, y: 6143 };
  const westwards = [
    { x: 900, y: 100 },
    { x: 500, y: 100 },
    { x: 100, y: 100 },
  ].map((point) => positionIn(tile, point));
  const properties = { name: 'İnönü Caddesi', twoWay: true, width: 1.4 };
  const cut = tileCutter((zoom) => (zoom === tile.z ? [{ properties, lines: [westwards] }] : []));

  expect(featuresOf(cut({ z: 13, x: 4757, y: 3071 }))).toEqual([]);
  const [road] = featuresOf(cut(tile));
  expect({ ...road.properties }).toEqual(properties);
  expect(road.loadGeometry()).toEqual([
    [
      { x: 900, y: 100 },
      { x: 100, y: 100 },
    ],
  ]);
});

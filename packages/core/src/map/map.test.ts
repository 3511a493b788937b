import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  boundsOfTile,
  boundsOfView,
  colourCode,
  colourRunsOf,
  decodeColourTile,
  decodeRoadTile,
  encodeColourTile,
  encodeRoadTile,
  nearestSegment,
  pixelOf,
  positionAt,
  streetsOf,
  tilesCovering,
  viewHolding,
  withinBudget,
} from '.';
import { boundsOverlap, distanceM, lineLengthM } from '../geo';
import { bearingOf, pointsOf } from '../graph';
import { networkFromGeoJson } from '../network';
import { sampleNetwork, samplePoint, sampleRoad } from '../sample-networks';

const MINUTE = 30_000_000;
const at = (minutesLater: number) => (MINUTE + minutesLater) * 60_000;

const graphOf = (...roads) => networkFromGeoJson(sampleNetwork(roads)).graph;
const eastward = (lengthM: number, properties = {}) =>
  sampleRoad(
    [
      [0, 0],
      [lengthM, 0],
    ],
    { name: 'İnönü Caddesi', oneway: 'yes', ...properties },
  );

function tileOf(graph, codes: number[] = [], minute = MINUTE) {
  const all = Array.from({ length: graph.segmentCount }, (_, segment) => segment);
  return {
    roads: decodeRoadTile(encodeRoadTile(graph, all, { z: 14, x: 0, y: 0 }, 'first')),
    colours: decodeColourTile(encodeColourTile({ edition: 'first', minute, codes: Uint8Array.from(codes) })),
  };
}

describe('road tiles', () => {
  test('keep every segment, its name and its ends to within 10 cm', () => {
    const place = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }));
    fc.assert(
      fc.property(
        fc.uniqueArray(place, { minLength: 2, maxLength: 6, selector: ([east]) => Math.round(east / 10) }),
        (places) => {
          const graph = graphOf(eastward(100), sampleRoad(places, { name: 'Şair Nefi Sokağı' }));
          const { segments } = tileOf(graph).roads;
          expect(segments).toHaveLength(graph.segmentCount);
          for (const { segment, name, points } of segments) {
            expect(name).toBe(graph.names[graph.nameIndex[segment]]);
            for (const end of [0, -1])
              expect(distanceM(points.at(end), pointsOf(graph, segment).at(end))).toBeLessThan(0.1);
          }
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  test('may be empty', () => {
    expect(decodeRoadTile(encodeRoadTile(graphOf(eastward(50)), [], { z: 3, x: 0, y: 0 }, 'first'))).toEqual({
      edition: 'first',
      segments: [],
    });
  });
});

describe('runs', () => {
  const [green, red] = [colourCode('green'), colourCode('red')];
  const summary = (runs) => runs.map(({ colour, points }) => `${colour} ${Math.round(lineLengthM(points))}`);

  test('join neighbours of one colour, and leave grey to the backdrop', () => {
    const tile = tileOf(graphOf(eastward(300)), [green, green, red, red, 0, red]);
    expect(summary(colourRunsOf([tile], at(0)))).toEqual(['green 100', 'red 100', 'red 50']);
    expect(summary(streetsOf([tile.roads]))).toEqual(['grey 300']);
  });

  test('keep the two directions of a road apart', () => {
    expect(summary(streetsOf([tileOf(graphOf(eastward(200, { oneway: 'no' }))).roads]))).toEqual([
      'grey 200',
      'grey 200',
    ]);
  });

  test('fade by the age of each reading, without new data', () => {
    const tile = tileOf(graphOf(eastward(100)), [colourCode('red', 2), green]);
    expect(summary(colourRunsOf([tile], at(1)))).toEqual(['red 50', 'green 50']);
    expect(summary(colourRunsOf([tile], at(1.1)))).toEqual(['green 50']);
    expect(colourRunsOf([tile], at(3.1))).toEqual([]);
  });

  test('of a forecast do not fade', () => {
    expect(colourRunsOf([tileOf(graphOf(eastward(50)), [red], 0)], at(60))).toHaveLength(1);
  });

  test('over budget lose quiet streets first, and never a red one', () => {
    const run = (colour, main) => ({ colour, main, name: '', twoWay: false, points: [] });
    const runs = [run('green', false), run('grey', true), run('red', false), run('green', true), run('red', false)];
    expect(withinBudget(runs, 3)).toEqual([run('red', false), run('red', false), run('green', true)]);
    expect(withinBudget(runs, 1)).toHaveLength(2);
  });
});

describe('a tap', () => {
  const graph = graphOf(eastward(200, { oneway: 'no' }));
  const tapped = (eastM, northM) => nearestSegment([tileOf(graph)], samplePoint(eastM, northM), 20);

  test('picks the direction that drives on that side of the road', () => {
    expect(bearingOf(graph, tapped(75, -4).segment)).toBeCloseTo(90, 0);
    expect(bearingOf(graph, tapped(75, 4).segment)).toBeCloseTo(270, 0);
    expect(distanceM(tapped(75, 4).position, samplePoint(75, 0))).toBeLessThan(0.2);
  });

  test('far from any road picks none', () => {
    expect(tapped(75, 25)).toBeUndefined();
  });
});

test('a view holds what it was fitted to, and its tiles cover it', () => {
  const size = { width: 390, height: 700 };
  fc.assert(
    fc.property(
      fc.integer({ min: -170, max: 170 }),
      fc.integer({ min: -70, max: 70 }),
      fc.integer({ min: 0, max: 900 }),
      (lon, lat, span) => {
        const corner = [lon + span / 1000, lat + span / 2000];
        const view = viewHolding([lon, lat, ...corner], size, 17);
        const [x, y] = pixelOf(corner, view, size);
        expect(x).toBeLessThanOrEqual(size.width + 0.01);
        expect(y).toBeGreaterThanOrEqual(-0.01);
        expect(distanceM(positionAt(x, y, view, size), corner)).toBeLessThan(0.01);
        const tiles = tilesCovering(boundsOfView(view, size), view.zoom);
        expect(tiles.length).toBeLessThanOrEqual(6);
        expect(tiles.some((tile) => boundsOverlap(boundsOfTile(tile), [...view.centre, ...view.centre]))).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

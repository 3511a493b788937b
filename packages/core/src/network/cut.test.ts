import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { draftOf, endOf, segmentsAfter, startOf, textsOf } from '../graph';
import { cityOfSize, sampleNetwork, sampleRoad, signalGrid, straightRoad } from '../sample-networks';
import { geoJsonChunksOf, networkFromGeoJson } from '.';

const read = (...features) => networkFromGeoJson(sampleNetwork(features));
const draftsOf = ({ graph }) => textsOf(graph.providerIds).map((_, segment) => draftOf(graph, segment));

describe('cutting', () => {
  test.each([
    [120, [50, 50, 20]],
    [100.0000001, [50, 50]],
    [100.6, [50, 50, 1]],
    [1, [1]],
  ])('%d m gives %j', (lengthM, pieces) => {
    expect([...networkFromGeoJson(straightRoad(lengthM)).graph.lengthM]).toEqual(pieces);
  });

  test('a two-way road is two chains, and nobody turns round on it', () => {
    const { graph } = networkFromGeoJson(straightRoad(120, { oneway: null }));
    expect([...graph.lengthM]).toEqual([50, 50, 20, 20, 50, 50]);
    expect([0, 1, 2, 3].map((segment) => segmentsAfter(graph, segment))).toEqual([[1], [2], [], [4]]);
  });

  test('roads meet at a shared point, and pass over each other without one', () => {
    const across = sampleRoad([
      [0, 0],
      [30, 0],
      [60, 0],
    ]);
    expect(
      segmentsAfter(
        read(
          across,
          sampleRoad([
            [30, -20],
            [30, 0],
            [30, 20],
          ]),
        ).graph,
        0,
      ),
    ).toEqual([1, 3]);
    expect(
      segmentsAfter(
        read(
          across,
          sampleRoad([
            [30, -20],
            [30, 20],
          ]),
        ).graph,
        0,
      ),
    ).toEqual([1]);
  });

  test('a road under a metre is left out, and the roads around it stay connected', () => {
    const { graph, warnings } = read(
      sampleRoad([
        [0, 0],
        [30, 0],
      ]),
      sampleRoad([
        [30, 0],
        [30.4, 0],
      ]),
      sampleRoad([
        [30.4, 0],
        [60, 0],
      ]),
    );
    expect(segmentsAfter(graph, 0)).toEqual([1]);
    expect(warnings[0].en).toBe('Roads under 1 m long, left out: 1 (feature 2)');
  });

  test('a road that ends on the side of another, or a hair from its end, joins it', () => {
    const { graph } = read(
      sampleRoad([
        [0, 0],
        [60, 0],
      ]),
      sampleRoad([
        [30, -20],
        [30, -0.2],
      ]),
      sampleRoad([
        [60.3, 0],
        [90, 0],
      ]),
      sampleRoad([
        [45, -20],
        [45, -2],
      ]),
    );
    expect([...graph.lengthM]).toEqual([30, 30, 20, 30, 18]);
    expect([2, 1, 4].map((segment) => segmentsAfter(graph, segment))).toEqual([[1], [3], []]);
  });

  test('a line given twice is taken once', () => {
    const road = sampleRoad([
      [0, 0],
      [30, 5],
      [90, 0],
    ]);
    expect(draftsOf(read(road, road))).toEqual(draftsOf(read(road)));
    expect(read(road, road).warnings[0].en).toMatch(/repeat another.*feature 2/);
  });

  test('any roads give connected pieces of 1 to 50 m that survive an export', () => {
    const place = fc.tuple(fc.nat(6), fc.nat(6)).map(([x, y]) => [x * 37, y * 41]);
    const road = fc.tuple(fc.array(place, { minLength: 2, maxLength: 5 }), fc.constantFrom('yes', 'no', '-1'));
    fc.assert(
      fc.property(fc.array(road, { maxLength: 6 }), (roads) => {
        const network = read(
          sampleRoad([
            [0, 0],
            [74, 0],
          ]),
          ...roads.map(([places, oneway]) => sampleRoad(places, { oneway })),
        );
        const { graph } = network;
        graph.lengthM.forEach((lengthM, segment) => {
          expect(lengthM >= 1 && lengthM <= 50).toBe(true);
          for (const next of segmentsAfter(graph, segment)) expect(startOf(graph, next)).toEqual(endOf(graph, segment));
        });
        const again = networkFromGeoJson(JSON.parse([...geoJsonChunksOf(network)].join(''))).graph;
        expect(again.providerIds).toEqual(graph.providerIds);
        expect(again.lengthM).toEqual(graph.lengthM);
        textsOf(graph.providerIds).forEach((_, segment) =>
          expect(segmentsAfter(again, segment)).toEqual(segmentsAfter(graph, segment)),
        );
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  test('an export keeps every fact and junction', () => {
    const sample = signalGrid({ rows: 2, columns: 2 });
    Object.assign(sample.features[0].properties, {
      highway: 'trunk_link',
      free_flow_kmh: 42.3,
      lanes: 6,
      name: '"=1+1"',
    });
    const network = networkFromGeoJson(sample);
    const again = networkFromGeoJson(JSON.parse([...geoJsonChunksOf(network)].join('')));
    const withoutNodes = ({ fromNode, toNode, nodes, ...rest }) => rest;
    expect(draftsOf(again).map(withoutNodes)).toEqual(draftsOf(network).map(withoutNodes));
    expect(again.junctions.map(withoutNodes)).toEqual(network.junctions.map(withoutNodes));
    expect(again.warnings).toEqual([]);
  });

  test('a sample city has at least the segments asked for', () => {
    expect(networkFromGeoJson(cityOfSize(5000)).graph.segmentCount).toBe(5472);
  });
});

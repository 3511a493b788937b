import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildGraph,
  draftOf,
  endOf,
  hasFlag,
  providerIdOf,
  reviseGraph,
  segmentFlags,
  segmentsAfter,
  startOf,
  textsOf,
  walk,
} from '../graph';
import { sampleNetwork, samplePoint, sampleRoad, signalGrid, straightRoad } from '../sample-networks';
import { Refusal } from '../text';
import { drawRoad, mergeGraphs, networkFromGeoJson, newJunctions, refitJunctions, totalsOf, wholeRoadOf } from '.';

function draw(before, places, options = {}, maySplit = undefined) {
  const points = places.map(([east, north]) => samplePoint(east, north));
  const drawing = drawRoad(
    before,
    { points, roadName: 'Yeni', twoWay: false, joinsCrossings: true, ...options },
    maySplit,
  );
  const graph = reviseGraph(before, drawing.revision);
  return { ...drawing, graph, lengths: drawing.drawn.map((segment) => graph.lengthM[segment]) };
}
const reaches = (graph, from, to) => walk(graph, from, 'downstream', 5000).some((step) => step.segment === to);
const graphOf = (sample) => networkFromGeoJson(sample).graph;
const empty = buildGraph([]);

describe('drawing', () => {
  const street = graphOf(straightRoad(200, { oneway: 'no' }));

  test('120 m gives 50, 50 and 20, and under a metre is refused', () => {
    expect(
      draw(empty, [
        [0, 0],
        [120, 0],
      ]).lengths,
    ).toEqual([50, 50, 20]);
    expect(() =>
      draw(empty, [
        [0, 0],
        [0.7, 0],
      ]),
    ).toThrow('at least 1 m');
  });

  test('a road that ends near a node joins it, and splits nothing', () => {
    const { graph, drawn, split } = draw(street, [
      [102, 80],
      [102, 2],
    ]);
    expect(split).toEqual([]);
    expect(segmentsAfter(graph, drawn.at(-1))).toEqual([2, 6]);
  });

  test('a crossing splits both directions, and the longer part keeps its id', () => {
    const { graph, drawn, split, lengths } = draw(street, [
      [70, -60],
      [70, 60],
    ]);
    expect(lengths).toEqual([50, 10, 50, 10]);
    expect(split.toSorted()).toEqual([1, 6]);
    expect([graph.lengthM[1], providerIdOf(graph, 1)]).toEqual([30, providerIdOf(street, 1)]);
    expect([reaches(graph, 0, 3), reaches(graph, 0, drawn[3]), reaches(graph, drawn[0], 7)]).toEqual([
      true,
      true,
      true,
    ]);
    expect(totalsOf(graph).lengthKm).toBe(0.52);
  });

  test('a bridge joins nothing, and a segment in use is joined at its end', () => {
    const bridge = draw(
      street,
      [
        [70, -60],
        [70, 60],
      ],
      { joinsCrossings: false },
    );
    expect(reaches(bridge.graph, 0, bridge.drawn[2])).toBe(false);
    const spared = draw(
      street,
      [
        [70, 60],
        [70, 0],
      ],
      {},
      () => false,
    );
    expect([spared.split, endOf(spared.graph, spared.drawn.at(-1))]).toEqual([[], endOf(street, 0)]);
  });

  test('a road on top of another is refused, but a deleted one comes back with its numbers', () => {
    expect(() =>
      draw(street, [
        [10, 1],
        [170, 1],
      ]),
    ).toThrow('already on the map');
    const { graph } = draw(empty, [
      [0, 0],
      [40, 0],
    ]);
    const deleted = reviseGraph(graph, new Map([[0, { ...draftOf(graph, 0), flags: segmentFlags.archived }]]));
    expect(
      draw(deleted, [
        [0, 0],
        [40, 0],
      ]).drawn,
    ).toEqual([0]);
  });

  test('whatever is drawn, ids stay unique and old roads stay passable', () => {
    const places = fc.array(fc.tuple(fc.integer({ min: -20, max: 220 }), fc.integer({ min: -40, max: 40 })), {
      minLength: 2,
      maxLength: 4,
    });
    fc.assert(
      fc.property(fc.array(fc.tuple(places, fc.boolean()), { maxLength: 4 }), (roads) => {
        let graph = street;
        for (const [line, twoWay] of roads) {
          try {
            graph = draw(graph, line, { twoWay }).graph;
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
        }
        expect(new Set(textsOf(graph.providerIds)).size).toBe(graph.segmentCount);
        expect([reaches(graph, 0, 3), reaches(graph, 4, 7)]).toEqual([true, true]);
        graph.lengthM.forEach((lengthM, segment) => {
          expect(lengthM >= 1 && lengthM <= 50).toBe(true);
          for (const next of segmentsAfter(graph, segment)) expect(startOf(graph, next)).toEqual(endOf(graph, segment));
        });
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('a junction placed first takes the roads drawn through it, and its approaches keep their order', () => {
    const arms = [270, 0, 90].map((bearingDeg) => ({ name: '', bearingDeg, segments: [] }));
    let [graph, junction] = [empty, { name: 'Meydan', location: samplePoint(0, 0), nodes: [], approaches: arms }];
    for (const [roadName, line] of [
      [
        'Cadde',
        [
          [-120, 0],
          [120, 0],
        ],
      ],
      [
        'Sokak',
        [
          [0, -120],
          [0, 120],
        ],
      ],
    ]) {
      const next = draw(graph, line, { roadName, twoWay: true }).graph;
      [junction] = refitJunctions(next, graph, [junction]);
      graph = next;
    }
    expect(junction.approaches.map(({ name, bearingDeg }) => `${name} ${bearingDeg}`)).toEqual([
      'Cadde 270',
      'Sokak 0',
      'Cadde 90',
      'Sokak 180',
    ]);
    for (const { segments } of junction.approaches) expect(junction.nodes).toEqual([graph.toNode[segments[0]]]);
  });

  test('a whole road runs through crossings, in both directions', () => {
    const { chain, segments } = wholeRoadOf(graphOf(signalGrid({ rows: 1, columns: 2 })), 5);
    expect([chain[0], chain.length, segments.length]).toEqual([0, 12, 24]);
  });
});

describe('a second import', () => {
  const coast = sampleRoad([
    [0, 0],
    [200, 0],
  ]);
  const stored = graphOf(sampleNetwork([coast]));
  const merge = (features, replace = false) => {
    const merged = mergeGraphs(stored, graphOf(sampleNetwork(features)), replace);
    return { ...merged, graph: reviseGraph(stored, merged.revision) };
  };

  test('of the same file changes nothing, junctions included', () => {
    const { graph, junctions } = networkFromGeoJson(signalGrid({ rows: 2, columns: 2 }));
    const { revision, unchanged, nodeOf } = mergeGraphs(graph, graph, true);
    expect([revision.size, unchanged]).toEqual([0, graph.segmentCount]);
    expect(newJunctions(graph, junctions, junctions, nodeOf)).toEqual([]);
    expect(refitJunctions(graph, graph, junctions)).toEqual(junctions);
  });

  test('updates facts in place', () => {
    const { graph, updated } = merge([
      sampleRoad(
        [
          [0, 0],
          [200, 0],
        ],
        { maxspeed: 70 },
      ),
    ]);
    expect([updated, graph.segmentCount, graph.limitKmh[2]]).toEqual([4, 4, 70]);
  });

  test('connects a neighbouring district, and keeps the roads that it lacks', () => {
    const { graph, added, archived } = merge([
      sampleRoad([
        [200, 0],
        [300, 0],
      ]),
    ]);
    expect([added, archived, reaches(graph, 0, 5)]).toEqual([2, [], true]);
  });

  test('never leaves a redrawn road there twice', () => {
    const { graph, archived } = merge([
      sampleRoad([
        [-10, 1],
        [200, 1],
      ]),
    ]);
    expect(archived).toEqual([0, 1, 2, 3]);
    expect(totalsOf(graph).lengthKm).toBe(0.21);
  });

  test('archives what it lacks when replacing, and a later import brings that back under its old numbers', () => {
    const { graph } = merge(
      [
        sampleRoad([
          [0, 500],
          [40, 500],
        ]),
      ],
      true,
    );
    expect(totalsOf(graph).segments).toBe(1);
    const restored = reviseGraph(graph, mergeGraphs(graph, stored, false).revision);
    expect([restored.segmentCount, hasFlag(restored, 0, 'archived'), reaches(restored, 0, 3)]).toEqual([
      5,
      false,
      true,
    ]);
  });
});

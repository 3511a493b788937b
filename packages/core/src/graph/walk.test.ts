import { expect, test } from 'vitest';
import { networkFromGeoJson } from '../network';
import { sampleNetwork, samplePoint, sampleRoad, signalGrid, straightRoad } from '../sample-networks';
import {
  buildGraph,
  draftOf,
  followRoad,
  inheritIndex,
  reviseGraph,
  roadNameOf,
  segmentFlags,
  segmentsNear,
  walk,
} from '.';

test('a walk gives each segment once, nearest first, within its bound', () => {
  const { graph } = networkFromGeoJson(straightRoad(500));
  expect(walk(graph, 5, 'upstream', 120)).toEqual([
    { segment: 4, gapM: 0, via: 5 },
    { segment: 3, gapM: 50, via: 4 },
    { segment: 2, gapM: 100, via: 3 },
  ]);
  expect(walk(graph, 5, 'downstream', 1000, (segment) => segment < 8).map((step) => step.segment)).toEqual([6, 7]);
});

test('following a road goes straight through crossings and stops at a T-junction', () => {
  const { graph } = networkFromGeoJson(signalGrid({ rows: 2, columns: 2 }));
  const chain = followRoad(graph, 0, 'downstream', 5000);
  expect(chain).toHaveLength(11);
  expect(new Set(chain.map((segment) => roadNameOf(graph, segment)))).toEqual(new Set(['1. Cadde']));

  const stem = sampleRoad(
    [
      [0, -100],
      [0, 0],
    ],
    { name: 'Stem' },
  );
  const tee = networkFromGeoJson(
    sampleNetwork([
      stem,
      sampleRoad(
        [
          [-100, 0],
          [0, 0],
          [100, 0],
        ],
        { oneway: 'no' },
      ),
    ]),
  );
  expect(followRoad(tee.graph, 0, 'downstream', 500)).toEqual([1]);
});

test('the search finds the nearest segment, and follows edits', () => {
  const { graph } = networkFromGeoJson(straightRoad(200));
  const found = (searched, east, north) =>
    segmentsNear(searched, samplePoint(east, north), 12).map((match) => match.segment);
  expect(found(graph, 70, 10)).toEqual([1]);
  expect(found(graph, 70, 13)).toEqual([]);
  expect(found(buildGraph([]), 0, 0)).toEqual([]);

  const moved = { ...draftOf(graph, 0), points: [samplePoint(0, 100), samplePoint(20, 100), samplePoint(50, 100)] };
  const revision = new Map([
    [0, moved],
    [1, { ...draftOf(graph, 1), flags: segmentFlags.archived }],
  ]);
  const revised = reviseGraph(graph, revision);
  inheritIndex(revised, graph, revision.keys());
  expect([found(revised, 20, 0), found(revised, 20, 100), found(revised, 70, 0), found(revised, 120, 0)]).toEqual([
    [],
    [0],
    [],
    [2],
  ]);
  expect(draftOf(revised, 3)).toEqual(draftOf(graph, 3));
});

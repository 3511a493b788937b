import { expect, test } from 'vitest';
import { distanceM } from '../geo';
import { approachLabel } from '../graph';
import { sampleNetwork, samplePoint, sampleRoad, sampleSignal, signalGrid } from '../sample-networks';
import { networkFromGeoJson } from '.';

const read = (...features) => networkFromGeoJson(sampleNetwork(features));
const stops = [-400, -25, -10, 10, 25, 400];

test('two dual carriageways with a signal on each arm are one junction with four approaches', () => {
  const { junctions, graph } = read(
    sampleRoad(
      stops.map((x) => [x, -10]),
      { name: 'Bağdat Caddesi' },
    ),
    sampleRoad(
      stops.map((x) => [-x, 10]),
      { name: 'Bağdat Caddesi' },
    ),
    sampleRoad(
      stops.map((y) => [10, y]),
      { name: 'Noter Sokağı', highway: 'tertiary' },
    ),
    sampleRoad(
      stops.map((y) => [-10, -y]),
      { name: 'Noter Sokağı', highway: 'tertiary' },
    ),
    ...[
      [-25, -10],
      [25, 10],
      [10, -25],
      [-10, 25],
    ].map(([x, y]) => sampleSignal(x, y)),
  );
  expect(junctions).toHaveLength(1);
  const [{ name, location, approaches, nodes }] = junctions;
  expect(name).toBe('Bağdat Caddesi / Noter Sokağı');
  expect(distanceM(location, samplePoint(0, 0))).toBeLessThan(1);
  expect(approaches.map((approach) => approach.bearingDeg)).toEqual([0, 90, 180, 270]);
  expect(approachLabel(approaches[1]).en).toBe('Bağdat Caddesi, eastbound');
  expect(approaches[0].segments.reduce((sum, segment) => sum + graph.lengthM[segment], 0)).toBeGreaterThan(300);
  expect(nodes.map((node) => graph.signalled[node])).toEqual(Array(8).fill(1));
});

test('neighbouring crossings stay apart', () => {
  expect(networkFromGeoJson(signalGrid({ rows: 2, columns: 3, blockM: 60 })).junctions).toHaveLength(6);
});

test('pedestrian signals on one road get distinct names, and a signal in a field is left out', () => {
  const road = sampleRoad(
    [
      [0, 0],
      [130, 0],
      [600, 0],
    ],
    { oneway: 'no' },
  );
  const { junctions, warnings } = read(road, sampleSignal(130, 0), sampleSignal(381, 4), sampleSignal(300, 200));
  expect(junctions.map(({ name, approaches }) => [name, approaches.length])).toEqual([
    ['Sahil Yolu', 2],
    ['Sahil Yolu (2)', 2],
  ]);
  expect(warnings[0].en).toMatch(/on no imported road.*feature 4/);
});

test('a provider’s junctions are taken as given, however close', () => {
  const segment = (index) =>
    sampleRoad(
      [
        [index * 20, 0],
        [index * 20 + 20, 0],
      ],
      { segment_id: index, from_node: index, to_node: index + 1 },
    );
  const { junctions } = read(
    segment(0),
    segment(1),
    segment(2),
    sampleSignal(20, 0, { node: 1 }),
    sampleSignal(40, 0, { node: 2, name: 'Meydan' }),
  );
  expect(junctions.map(({ name }) => name)).toEqual(['Sahil Yolu', 'Meydan']);
});

test('a junction always has an approach, even where no mapped road enters it', () => {
  const { junctions } = read(
    sampleRoad([
      [0, 0],
      [90, 0],
    ]),
    sampleSignal(0, 0),
    sampleSignal(0, 900, { nodes: [] }),
  );
  expect(junctions.map(({ approaches }) => approaches.map(({ bearingDeg }) => bearingDeg))).toEqual([
    [0, 90, 180, 270],
    [90],
  ]);
});

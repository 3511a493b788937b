import { walk } from '@traffic/core/graph';
import { networkFromGeoJson } from '@traffic/core/network';
import { expect, test } from 'vitest';
import { layOutCorridors, layOutSigns } from '../city';
import { generateTown } from '.';

test('a seed always gives the same town, and another seed another', () => {
  expect(generateTown(1)).toEqual(generateTown(1));
  expect(generateTown(2)).not.toEqual(generateTown(1));
});

test.each([1, 2])('town %i imports cleanly as one connected network with signals, corridors and signs', (seed) => {
  const network = networkFromGeoJson(generateTown(seed));
  const { graph, junctions, warnings } = network;
  expect(warnings).toEqual([]);
  expect(graph.segmentCount).toBeGreaterThan(3000);
  expect(graph.segmentCount).toBeLessThan(8000);
  expect(walk(graph, 0, 'downstream', Infinity).length).toBeGreaterThan(0.9 * graph.segmentCount);
  expect(Math.abs(junctions.length - 25)).toBeLessThanOrEqual(3);

  const corridors = layOutCorridors(network);
  expect(corridors.map(({ name }) => name)).toEqual(['Atatürk Bulvarı', 'Cumhuriyet Bulvarı']);
  expect(new Set(layOutSigns(network, corridors).map(({ kind }) => kind)).size).toBe(2);
});

import { finish } from '@traffic/core/collections';
import { networkFromGeoJson } from '@traffic/core/network';
import { sampleNetwork, sampleRoad } from '@traffic/core/sample-networks';
import { expect, test } from 'vitest';
import { searchRoads } from './road-search';

const road = (northM, lengthM, name, highway) =>
  sampleRoad(
    [
      [0, northM],
      [lengthM, northM],
    ],
    { name, highway, oneway: 'no' },
  );
const { graph } = networkFromGeoJson(
  sampleNetwork([
    road(0, 100, 'İnönü Sokağı', 'residential'),
    road(5000, 300, 'İnönü Sokağı', 'residential'),
    road(900, 200, 'İsmet İnönü Bulvarı', 'trunk'),
    road(99, 50, '', 'trunk'),
  ]),
);
const found = (text) => finish(searchRoads(graph, text, 10)).map(({ name, lengthM }) => `${name} ${lengthM}`);

test('roads are found without accents, and namesakes far apart are told apart', () => {
  expect(found('INONU')).toEqual(['İnönü Sokağı 300', 'İnönü Sokağı 100', 'İsmet İnönü Bulvarı 200']);
  expect(found('bulv ismet')).toEqual(['İsmet İnönü Bulvarı 200']);
  expect(found('bağdat')).toEqual([]);
});

test('with no text the main roads come first', () => {
  expect(found('')[0]).toBe('İsmet İnönü Bulvarı 200');
});

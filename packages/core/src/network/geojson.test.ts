import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { draftOf, segmentsAfter, textsOf } from '../graph';
import { sampleNetwork, samplePoint, sampleRoad, straightRoad } from '../sample-networks';
import { Refusal } from '../text';
import { geoJsonChunksOf, networkFromGeoJson, totalsOf } from '.';

const read = (...features) => networkFromGeoJson(sampleNetwork(features));
const draftsOf = ({ graph }) => textsOf(graph.providerIds).map((_, segment) => draftOf(graph, segment));
const line = (coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates },
});
const east = [samplePoint(0, 0), samplePoint(40, 0)];

describe('tags', () => {
  test.each([
    [{}, { limitKmh: 50, freeFlowKmh: 50, lanes: 1, roadName: '' }, 2],
    [{ highway: 'residential', maxspeed: null }, { limitKmh: 30 }, 2],
    [{ maxspeed: '30 mph' }, { limitKmh: 48 }, 2],
    [{ maxspeed: 'TR:urban', highway: 'trunk' }, { limitKmh: 50 }, 2],
    [{ maxspeed: 'DE:zone:30' }, { limitKmh: 30 }, 2],
    [{ maxspeed: '70;50' }, { limitKmh: 50 }, 2],
    [{ maxspeed: '70 km/h', free_flow_kmh: '42,5' }, { limitKmh: 70, freeFlowKmh: 42.5 }, 2],
    [{ lanes: '2;3', oneway: true }, { lanes: 2 }, 1],
    [{ lanes: '4' }, { lanes: 2 }, 2],
    [{ lanes: 3, 'lanes:forward': 2 }, { lanes: 2 }, 2],
    [
      { NAME: ' Bağdat\nCaddesi ', Highway: 'Primary', ONEWAY: 'Yes' },
      { roadName: 'Bağdat Caddesi', roadClass: 'primary' },
      1,
    ],
    [{ highway: 'motorway', ref: 'O-1' }, { limitKmh: 120, roadName: 'O-1' }, 1],
    [{ highway: 'motorway', oneway: 'no' }, {}, 2],
    [{ junction: 'roundabout' }, {}, 1],
    [{ oneway: -1 }, { points: [expect.anything(), [29, 41]] }, 1],
    [{ osm_id: '7', highway: 'primary', other_tags: '"oneway"=>"yes","maxspeed"=>"70"' }, { limitKmh: 70 }, 1],
    [{ osm_id: '7', fclass: 'secondary', oneway: 'F', maxspeed: 0 }, { roadClass: 'secondary', limitKmh: 50 }, 1],
    [{ type: 'way', tags: { highway: 'tertiary', oneway: 'yes' } }, { roadClass: 'tertiary' }, 1],
  ])('%j', (properties, expected, segments) => {
    const network = read(line(east, properties));
    expect(draftsOf(network)).toHaveLength(segments);
    expect(draftsOf(network)[0]).toMatchObject(expected);
    expect(network.warnings).toEqual([]);
  });

  test.each([{ maxspeed: 'fast' }, { maxspeed: 900 }, { lanes: -2 }, { oneway: 'maybe' }, { highway: 'cadde' }])(
    '%j is never misread in silence',
    (properties) => {
      expect(read(line(east, properties)).warnings[0].en).toMatch(
        `could not be read, replaced by the default: 1 (feature 1, ${Object.keys(properties)}`,
      );
    },
  );

  test.each([{ highway: 'service' }, { highway: 'footway' }, { osm_id: '1' }, { waterway: 'stream' }])(
    '%j is no road',
    (properties) => {
      expect(
        totalsOf(
          read(
            sampleRoad([
              [0, 9],
              [30, 9],
            ]),
            line(east, properties),
          ).graph,
        ).segments,
      ).toBe(1);
    },
  );
});

describe('shapes that tools write', () => {
  test.each([
    ['altitude', line(east.map((point) => [...point, 31.5]))],
    ['numbers as strings', line(east.map((point) => point.map(String)))],
    ['repeated points', line([east[0], east[0], east[1], east[1]])],
    ['null properties', line(east, null)],
    ['MultiLineString', { type: 'Feature', geometry: { type: 'MultiLineString', coordinates: [east] } }],
    [
      'GeometryCollection',
      { type: 'Feature', geometry: { type: 'GeometryCollection', geometries: [line(east).geometry] } },
    ],
  ])('%s', (_, feature) => {
    expect(draftsOf(read(feature, { type: 'Feature', geometry: null }))).toEqual(draftsOf(read(line(east))));
  });
});

describe('a provider’s segments', () => {
  const segment = (id, from, to, properties) =>
    line([samplePoint(from, 0), samplePoint(to, 0)], { segment_id: id, ...properties });

  test('are not cut, keep their ids and run one way', () => {
    expect(draftsOf(read(segment(41, 0, 130)))).toMatchObject([{ providerId: '41', lengthM: 130 }]);
  });

  test('connect by node name first, and else by place', () => {
    const { graph } = read(
      segment('a', 0, 50, { to_node: 'x' }),
      segment('b', 60, 100, { from_node: 'x', to_node: 'unmatched' }),
      segment('under', 50, 90, { from_node: 'y' }),
      segment('c', 100, 150),
      sampleRoad([
        [150, 0],
        [190, 0],
      ]),
    );
    expect([0, 1, 3].map((number) => segmentsAfter(graph, number))).toEqual([[1], [3], [4]]);
  });
});

describe('refusals', () => {
  test.each([
    [{ hello: 1 }, /neither GeoJSON nor/],
    [sampleNetwork([]), /no public roads/],
    [sampleNetwork([line(east), 'road']), /feature 2, the content is not/],
    [
      line([
        [29, 41],
        [29, null],
      ]),
      /feature 1, \[29,null\] is not a longitude/,
    ],
    [
      line([
        [3228265, 5012341],
        [3228365, 5012341],
      ]),
      /feature 1.*projected/,
    ],
    [
      line([
        [34.05, -118.2],
        [34.06, -118.2],
      ]),
      /feature 1.*swapped/,
    ],
    [
      line([
        [41, 29],
        [41.001, 29],
      ]),
      /feature 1.*Türkiye with longitude and latitude swapped/,
    ],
    [{ ...straightRoad(50), crs: { properties: { name: 'urn:ogc:def:crs:EPSG::4230' } } }, /another datum.*4230/],
    [
      sampleNetwork([line(east, { segment_id: 'a' }), line(east.toReversed(), { segment_id: 'a' })]),
      /feature 2, segment_id "a" already/,
    ],
    [line(east, { segment_id: 2 ** 60 }), /at most 15 digits/],
    [line(Array.from({ length: 40 }, (_, index) => [index % 2 ? 100 : -100, 10])), /too large/],
  ])('bad file %# is refused with its cause', (json, message) => {
    expect(() => networkFromGeoJson(json)).toThrow(message);
  });

  test('roads that really lie where swapped ones would can say so, and their export does', () => {
    const network = networkFromGeoJson({
      ...line([
        [41, 29],
        [41.001, 29],
      ]),
      axis_order: 'lonlat',
    });
    expect(networkFromGeoJson(JSON.parse([...geoJsonChunksOf(network)].join(''))).graph.providerIds).toEqual(
      network.graph.providerIds,
    );
  });

  test('no JSON makes the reader fail in any other way', () => {
    const degrees = fc.double({ min: 20, max: 20.01, noNaN: true });
    const positions = fc.array(fc.oneof({ arbitrary: fc.tuple(degrees, degrees), weight: 20 }, fc.jsonValue()), {
      maxLength: 4,
    });
    const geometry = fc.record({
      type: fc.constantFrom('LineString', 'MultiLineString', 'Point', 'MultiPoint', 'Polygon', 'GeometryCollection'),
      coordinates: fc.oneof(
        positions,
        fc.array(positions, { maxLength: 2 }),
        fc.tuple(degrees, degrees),
        fc.jsonValue(),
      ),
    });
    const keys = fc.constantFrom(
      'segment_id',
      'highway',
      'maxspeed',
      'lanes',
      'node',
      'nodes',
      'from_node',
      'length_m',
      'tags',
      'name',
    );
    const properties = fc.dictionary(keys, fc.oneof(fc.constantFrom('primary', 'traffic_signals'), fc.jsonValue()));
    fc.assert(
      fc.property(fc.array(fc.record({ geometry, properties }), { maxLength: 3 }), (features) => {
        try {
          expect(read(line(east), ...features).graph.lengthM.every(Number.isFinite)).toBe(true);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }),
      { seed: 3, numRuns: 1500 },
    );
  });
});

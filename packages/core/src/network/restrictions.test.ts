import { expect, test } from 'vitest';
import { hasFlag, isBannedTurn, roadNameOf, segmentsAfter, type RoadGraph } from '../graph';
import { geoJsonChunksOf, networkFromGeoJson, networkFromOverpass } from '.';

const places = { 1: [0, 0], 2: [0, -1], 3: [-1, 0], 4: [0, 1], 5: [1, 0], 6: [0.3, 1], 7: [1, 1], 8: [1, -1] };
const arms = { South: [2, 1], West: [1, 3], North: [4, 1], East: [1, 5], Fork: [1, 6], Up: [5, 7], Down: [5, 8] };
const wayId = (name: string) => 10 + Object.keys(arms).indexOf(name);
const way = (role: string, name: string) => ({ type: 'way', role, ref: wayId(name) });
const centre = { type: 'node', role: 'via', ref: 1 };

const townWith = (members: unknown, tags: object, roadTags = {}) =>
  networkFromOverpass({
    elements: [
      { type: 'relation', id: 1, members, tags: { type: 'restriction', ...tags } },
      ...Object.entries(places).map(([id, [x, y]]) => ({ type: 'node', id, lon: 29 + x! / 1e3, lat: 41 + y! / 1e3 })),
      ...Object.entries(arms).map(([name, nodes]) => ({
        ...{ type: 'way', id: wayId(name), nodes },
        tags: { highway: 'secondary', name, ...roadTags },
      })),
    ],
  });

const bansIn = (graph: RoadGraph) =>
  [...graph.flags.keys()]
    .flatMap((from) =>
      segmentsAfter(graph, from).flatMap((to) =>
        isBannedTurn(graph, from, to) ? [`${roadNameOf(graph, from)} to ${roadNameOf(graph, to)}`] : [],
      ),
    )
    .sort();

const southTo = (name: string) => [way('from', 'South'), centre, way('to', name)];

test.each([
  [southTo('West'), { restriction: 'no_left_turn' }, ['South to West']],
  [southTo('West'), { 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' }, ['South to West']],
  [southTo('North'), { restriction: 'only_straight_on' }, ['South to East', 'South to Fork', 'South to West']],
  [[way('from', 'South'), way('via', 'East'), way('to', 'Down')], { restriction: 'no_u_turn' }, ['East to Down']],
  [southTo('South'), { restriction: 'no_u_turn' }, []],
  [southTo('West'), { restriction: 'no_left_turn', except: 'psv;motorcar' }, []],
  [southTo('West'), { 'restriction:hgv': 'no_left_turn' }, []],
  [southTo('Not in the extract'), { restriction: 'only_left_turn' }, []],
  [[null, 7, centre], { restriction: 'no_left_turn' }, []],
])('restriction %# bans what it should, and nothing else', (members, tags, bans) => {
  expect(bansIn(townWith(members, tags).graph)).toEqual(bans);
});

test('the most specific access tag says whether a road is closed to through traffic', () => {
  const closed = (tags: object) => hasFlag(townWith([], {}, tags).graph, 0, 'noThroughTraffic');
  expect(
    [{}, { access: 'private' }, { access: 'no', motorcar: 'yes' }, { motor_vehicle: 'destination' }].map(closed),
  ).toEqual([false, true, false, true]);
});

test('an export keeps bans and access', () => {
  const network = townWith(southTo('North'), { restriction: 'only_straight_on' }, { access: 'private' });
  const { graph } = networkFromGeoJson(JSON.parse([...geoJsonChunksOf(network)].join('')));
  expect([graph.flags, bansIn(graph)]).toEqual([network.graph.flags, bansIn(network.graph)]);
});

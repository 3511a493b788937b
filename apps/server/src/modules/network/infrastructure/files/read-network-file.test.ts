import { deflateSync, gzipSync } from 'node:zlib';
import { segmentFlags } from '@traffic/core/graph';
import { totalsOf } from '@traffic/core/network';
import { straightRoad } from '@traffic/core/sample-networks';
import { Refusal } from '@traffic/core/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNetworkFile } from './read-network-file';

const nodes = [
  { type: 'node', id: 1, lon: 29, lat: 41 },
  { type: 'node', id: 2, lon: 29.001, lat: 41, tags: { highway: 'traffic_signals' } },
  { type: 'node', id: 3, lon: 29.002, lat: 41 },
];
const way = { type: 'way', id: 9, nodes: [1, 2, 3], tags: { highway: 'primary', name: 'Çarşı & Liman' } };
const overpass = (elements, more = {}) => JSON.stringify({ elements, ...more });

const xml = (extra = '') => `<?xml version='1.0' encoding='UTF-8'?>
<osm version='0.6' generator='JOSM'>
  <node id='1' lon='29' lat='41' />
  <node id='2' lon='29.001' lat='41'><tag k='highway' v='traffic_signals' /></node>
  <node id='-3' action='modify' lon='29.002' lat='41' />
  <way id='9'><nd ref='1' /><nd ref='2' /><nd ref='-3' /><tag k='highway' v='primary' /><tag k='name' v='Çarşı &amp; Liman' /></way>
  ${extra}
</osm>`;

/** The same three nodes and one way, by the field numbers of OpenStreetMap's fileformat.proto and osmformat.proto. */
function pbf() {
  const varint = (value) => (value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))]);
  const number = (field, value) => [...varint(field * 8), ...varint(value)];
  const bytes = (field, content) => [...varint(field * 8 + 2), ...varint(content.length), ...content];
  const rising = (field, steps) =>
    bytes(
      field,
      steps.flatMap((step) => varint(2 * step)),
    );
  const blob = (type, content) => {
    const body = [...number(2, content.length), ...bytes(3, deflateSync(Buffer.from(content)))];
    const header = [...bytes(1, Buffer.from(type)), ...number(3, body.length)];
    return [0, 0, 0, header.length, ...header, ...body];
  };
  const strings = ['', 'highway', 'traffic_signals', 'primary', 'name', way.tags.name].flatMap((text) =>
    bytes(1, Buffer.from(text)),
  );
  const dense = [
    ...rising(1, [1, 1, 1]),
    ...rising(8, [41e7, 0, 0]),
    ...rising(9, [29e7, 1e4, 1e4]),
    ...bytes(10, [0, 1, 2, 0, 0]),
  ];
  const road = [...number(1, 9), ...bytes(2, [1, 4]), ...bytes(3, [3, 5]), ...rising(8, [1, 1, 1])];
  const data = [...bytes(1, strings), ...bytes(2, bytes(2, dense)), ...bytes(2, bytes(3, road))];
  return Buffer.from([...blob('OSMHeader', bytes(4, Buffer.from('OsmSchema-V0.6'))), ...blob('OSMData', data)]);
}

const read = (file) => readNetworkFile(Buffer.from(file));

test.each([
  ['Overpass JSON with the way first', overpass([way, ...nodes])],
  [
    'Overpass JSON from `out geom`',
    overpass([{ ...way, geometry: nodes.map(({ lon, lat }) => ({ lon, lat })) }, nodes[1]]),
  ],
  ['JSON with a byte-order mark', `\ufeff${overpass([...nodes, way])}`],
  ['XML', xml()],
  ['gzipped XML', gzipSync(xml())],
  [
    'JOSM XML with a deleted way',
    xml(`<way id='8' action='delete'><nd ref='1'/><nd ref='-3'/><tag k='highway' v='trunk'/></way>`),
  ],
  ['PBF', pbf()],
])('%s gives the same network', async (_, file) => {
  const network = await read(file);
  expect(network).toEqual(await read(overpass([...nodes, way])));
  expect([totalsOf(network.graph).lengthKm, network.junctions[0].name]).toEqual([0.336, 'Çarşı & Liman']);
});

test('a turn restriction in XML bans the turn', async () => {
  const member = (type, ref, role) => `<member type='${type}' ref='${ref}' role='${role}'/>`;
  const side = (id, lat) =>
    `<node id='${id}' lon='29.002' lat='${lat}'/><way id='${id}'><nd ref='-3'/><nd ref='${id}'/><tag k='highway' v='primary'/></way>`;
  const { graph } = await read(
    xml(`${side(4, 41.001)}${side(5, 40.999)}
      <relation id='1'>${member('way', 9, 'from')}${member('node', -3, 'via')}${member('way', 4, 'to')}
        <tag k='restriction' v='no_left_turn'/></relation>`),
  );
  expect([...graph.flags].filter((flags) => flags & segmentFlags.noLeftTurn)).toHaveLength(1);
});

test('an extract cut at a boundary keeps what it has, bridges no gap, and warns', async () => {
  const { graph, warnings } = await read(overpass([...nodes, { ...way, nodes: [7, 1, 2, 8, 3] }]));
  expect(totalsOf(graph).lengthKm).toBe(0.168);
  expect(warnings[0].en).toMatch(/nodes missing.*way 9/);
});

test.each([
  ['', /empty/],
  [' \n', /empty/],
  ['PK\x03\x04', /Unpack a .zip/],
  [
    JSON.stringify(straightRoad(80), null, 1).split('\n').slice(0, 7).join('\n'),
    /JSON file is corrupt or cut short at line 7/,
  ],
  [xml().replace('</way>', ''), /XML file is corrupt or cut short at line 8/],
  [xml().replace("lon='29'", "lon='x'"), /node 1, \["x","41"\] is not a longitude/],
  [JSON.stringify(straightRoad(80), null, 1).replace('50', 'NaN'), /JSON file is corrupt or cut short at line 10/],
  ['<kml></kml>', /holds <kml>/],
  [Buffer.from(xml(), 'latin1'), /not UTF-8/],
  [gzipSync(xml()).subarray(0, 60), /gzip file is corrupt/],
  [pbf().subarray(0, 100), /PBF file is corrupt/],
  [overpass([way]), /no public roads/],
  [overpass([...nodes, way], { remark: 'runtime error: Query timed out' }), /Overpass did not finish/],
  [xml('<remark> runtime error: Query timed out </remark>'), /Overpass did not finish/],
])('bad file %# is refused with its cause', async (file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test('a damaged file is read or refused, and nothing else', async () => {
  const files = fc.constantFrom(pbf(), Buffer.from(xml()), Buffer.from(overpass([...nodes, way])));
  await fc.assert(
    fc.asyncProperty(files, fc.nat(), fc.constantFrom(0, 34, 45, 60, 123, 128, 255), async (file, at, byte) => {
      const damaged = Buffer.from(file).fill(byte, at % file.length, (at % file.length) + 1);
      await read(damaged).catch((error) => expect(error).toBeInstanceOf(Refusal));
    }),
    { seed: 5, numRuns: 300 },
  );
});

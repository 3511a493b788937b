import { geoJsonChunksOf, totalsOf } from '@traffic/core/network';
import { readNetworkFile } from '@traffic/server/modules/network';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

const dataDir = process.env.TRAFFIC_TEST_DATA;
const read = async (name: string) => readNetworkFile(await readFile(join(dataDir!, 'networks', name)));

describe.skipIf(!dataDir)('real extracts', () => {
  test.each([
    ['kadikoy.osm.pbf', 884],
    ['kadikoy.overpass.json', 884],
    ['eskisehir.osm.gz', 37],
    ['ankara-etlik.geojson', 363],
  ])('%s is within 3 per cent of %d km, and survives an export', async (name, expectedKm) => {
    const network = await read(name);
    expect(Math.abs(totalsOf(network.graph).lengthKm / expectedKm - 1)).toBeLessThan(0.03);
    const again = await readNetworkFile(Buffer.from([...geoJsonChunksOf(network)].join('')));
    expect(again.graph.providerIds).toEqual(network.graph.providerIds);
    expect(again.junctions.map(({ approaches }) => approaches)).toEqual(
      network.junctions.map(({ approaches }) => approaches),
    );
  });

  test('two formats of one extract give the same network', async () => {
    const [pbf, json] = [await read('kadikoy.osm.pbf'), await read('kadikoy.overpass.json')];
    expect(pbf.graph.providerIds).toEqual(json.graph.providerIds);
    expect(pbf.junctions).toEqual(json.junctions);
  });
});

// Reads OpenStreetMap's binary format.
import { finished } from 'node:stream/promises';
import { OsmExtract, type ProgressListener } from '@traffic/core/network';
import { Refusal } from '@traffic/core/text';
import { OSMTransform } from 'osm-pbf-parser-node';
import { fileMessages } from './messages';

const CHUNK_BYTES = 2 ** 18;

type PbfElement =
  | { type: 'node'; id: number; lon: number; lat: number; tags?: object }
  | { type: 'way'; id: number; refs: number[]; tags?: object }
  | { type?: 'relation'; members?: unknown; tags?: object };

export async function readOsmPbf(file: Buffer, onProgress: ProgressListener): Promise<OsmExtract> {
  const extract = new OsmExtract();
  const parser = new OSMTransform({ withTags: { node: ['highway'], way: true, relation: true } });
  try {
    // The parser throws from `write` on bad data, which a pipe would turn into an uncaught exception.
    for (let at = 0; at < file.length; at += CHUNK_BYTES) {
      onProgress(at / file.length);
      parser.write(file.subarray(at, at + CHUNK_BYTES));
      for (let batch: PbfElement[] | null; (batch = parser.read() as PbfElement[] | null);) {
        for (const element of batch) {
          if (element.type === 'node') extract.addNode(element.id, element.lon, element.lat, element.tags);
          if (element.type === 'way') extract.addWay(element.id, element.refs, element.tags);
          if (element.type === 'relation') extract.addRelation(element.members, element.tags);
        }
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', fileMessages.corrupt('PBF'));
  }
  return extract;
}

// Reads OpenStreetMap XML, as the API, Overpass and JOSM write it.
import { OsmExtract, refuseFailedQuery, type ProgressListener } from '@traffic/core/network';
import { Refusal } from '@traffic/core/text';
import { SaxesParser } from 'saxes';
import { fileMessages } from './messages';

const CHUNK_CHARACTERS = 2 ** 20;
const MAX_DEPTH = 32;

export function readOsmXml(text: string, onProgress: ProgressListener): OsmExtract {
  const extract = new OsmExtract();
  const parser = new SaxesParser();
  const corrupt = () => new Refusal('invalid', fileMessages.corrupt('XML', parser.line));
  let depth = 0;
  let tags: Record<string, string | undefined> = {};
  let nodeIds: number[] = [];
  let members: object[] = [];

  parser.on('error', () => {
    throw corrupt();
  });
  parser.on('opentag', ({ name, attributes: { k, v, ref, lon, lat, type, role } }) => {
    if (++depth > MAX_DEPTH) throw corrupt();
    if (depth === 1 && name !== 'osm') throw new Refusal('invalid', fileMessages.notOsm(name.slice(0, 40)));
    if (depth === 2) [tags, nodeIds, members] = [{}, [], []];
    if (name === 'member') members.push({ type, ref, role });
    if (name === 'tag' && k) tags[k] = v;
    if (name !== 'nd' || depth !== 3) return;
    nodeIds.push(Number(ref));
    // Overpass's `out geom` puts each position on the way itself.
    if (lon !== undefined) extract.addNode(Number(ref), lon, lat);
  });
  parser.on('text', (content) => {
    if (depth === 2) refuseFailedQuery(content);
  });
  parser.on('closetag', ({ name, attributes: { id, lon, lat, action, visible } }) => {
    // JOSM keeps what the user deleted in the file, and only marks it.
    if (depth-- !== 2 || action === 'delete' || visible === 'false') return;
    if (name === 'node' && (lon ?? lat) !== undefined) extract.addNode(Number(id), lon, lat, tags);
    if (name === 'way') extract.addWay(Number(id), nodeIds, tags);
    if (name === 'relation') extract.addRelation(members, tags);
  });

  const body = text.trimStart();
  for (let at = 0; at < body.length; at += CHUNK_CHARACTERS) {
    onProgress(at / body.length);
    parser.write(body.slice(at, at + CHUNK_CHARACTERS));
  }
  parser.close();
  return extract;
}

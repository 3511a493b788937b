// Reads the JSON of an Overpass query, written with `out body` and its nodes, or with `out geom`.
import { Refusal } from '../text';
import { refusalMessages } from './messages';
import { OsmExtract } from './osm';
import { isRecord } from './properties';
import type { ImportedNetwork, ProgressListener } from './survey';

interface OverpassResult {
  elements: unknown[];
  remark?: unknown;
}

export const isOverpassResult = (json: unknown): json is OverpassResult =>
  isRecord(json) && Array.isArray(json.elements);

/** A query that times out still answers 200, with part of the data and a remark. */
export function refuseFailedQuery(remark: unknown): void {
  if (typeof remark !== 'string' || !remark.includes('runtime error')) return;
  throw new Refusal('invalid', refusalMessages.overpassFailed(remark.trim()));
}

const idOf = (value: unknown) => (typeof value === 'number' || typeof value === 'string' ? Number(value) : NaN);

export function networkFromOverpass(
  { elements, remark }: OverpassResult,
  onProgress?: ProgressListener,
): ImportedNetwork {
  refuseFailedQuery(remark);
  const extract = new OsmExtract();
  let spareId = Number.MIN_SAFE_INTEGER;
  for (const { type: givenType, id, lon, lat, tags, nodes, geometry, members } of elements.filter(isRecord)) {
    const type = typeof givenType === 'string' ? givenType.trim().toLowerCase() : undefined;
    if (type === 'node' && (lon !== undefined || lat !== undefined)) extract.addNode(idOf(id), lon, lat, tags);
    if (type === 'relation') extract.addRelation(members, tags);
    if (type !== 'way') continue;
    const points: unknown[] = Array.isArray(geometry) ? geometry : [];
    const nodeIds = Array.isArray(nodes) ? nodes.map(idOf) : points.map(() => spareId++);
    points.forEach((point, index) => {
      if (isRecord(point)) extract.addNode(nodeIds[index] ?? NaN, point.lon, point.lat);
    });
    extract.addWay(idOf(id), nodeIds, tags);
  }
  return extract.toNetwork(onProgress);
}

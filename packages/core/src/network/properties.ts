// Turns the properties of a feature, as GIS tools write them, into OpenStreetMap-style tags.
import { networkLimits } from './limits';

/** Lower-case keys, and trimmed values that are never empty. */
export type Tags = ReadonlyMap<string, string>;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A shapefile cuts column names to ten letters, and Geofabrik calls the class `fclass`. */
const aliases = new Map([
  ['free_flow_', 'free_flow_kmh'],
  ['fclass', 'highway'],
]);
const geofabrikOneway = new Map([
  ['F', 'yes'],
  ['T', '-1'],
  ['B', 'no'],
]);
/** GDAL, and so QGIS, packs the tags that have no column into `other_tags` as "key"=>"value" pairs. */
const packedTag = /"([^"\\]{1,100})"=>"((?:[^"\\]|\\.){0,500})"/g;

export function tagsOf(properties: unknown): Tags {
  const tags = new Map<string, string>();
  if (!isRecord(properties)) return tags;
  const put = (key: string, value: unknown) => {
    // OSMnx writes a list where it has merged ways that differ.
    const first: unknown = Array.isArray(value) ? value[0] : value;
    const text = typeof first === 'object' || first === undefined ? '' : String(first).trim();
    const name = key.trim().toLowerCase();
    if (text !== '' && text !== 'NULL') tags.set(aliases.get(name) ?? name, text);
  };
  if (isRecord(properties.tags)) for (const key in properties.tags) put(key, properties.tags[key]);
  if (typeof properties.other_tags === 'string') {
    for (const [, key, value] of properties.other_tags.matchAll(packedTag)) put(key!, value!.replace(/\\(.)/g, '$1'));
  }
  for (const key in properties) put(key, properties[key]);
  if ('fclass' in properties) put('oneway', geofabrikOneway.get(tags.get('oneway') ?? ''));
  return tags;
}

export const nameIn = (tags: Tags): string =>
  (tags.get('name') ?? tags.get('ref') ?? '')
    .slice(0, networkLimits.nameLength)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();

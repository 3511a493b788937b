// Reads a road network from a file of any supported format, told apart by its first bytes and never by its name.
import { gunzipSync } from 'node:zlib';
import { MAX_NETWORK_FILE_BYTES } from '@traffic/contract/network';
import {
  isOverpassResult,
  networkFromGeoJson,
  networkFromOverpass,
  type ImportedNetwork,
  type ProgressListener,
} from '@traffic/core/network';
import { Refusal } from '@traffic/core/text';
import { fileMessages } from './messages';
import { readOsmPbf } from './osm-pbf';
import { readOsmXml } from './osm-xml';

/** The share of the work that parsing takes; the rest is cutting and connecting. */
const PARSING_SHARE = 0.3;

/** As overpass-turbo, QGIS, ogr2ogr and this server's own export leave them, near the top of a GeoJSON file. */
const OPENSTREETMAP_MARKS = /openstreetmap|"(osm_id|@id|full_id)"/i;
const MARKS_WITHIN_BYTES = 64 * 1024;

type NetworkWithSource = ImportedNetwork & { fromOpenStreetMap: boolean };
const ofOpenStreetMap = (network: ImportedNetwork): NetworkWithSource => ({ ...network, fromOpenStreetMap: true });

export function refuseOversizedFile(sizeBytes: number): void {
  if (sizeBytes > MAX_NETWORK_FILE_BYTES) throw new Refusal('too_large', fileMessages.tooLarge);
}

function unpacked(file: Buffer): Buffer {
  refuseOversizedFile(file.length);
  if (file[0] !== 0x1f || file[1] !== 0x8b) return file;
  try {
    return gunzipSync(file, { maxOutputLength: MAX_NETWORK_FILE_BYTES });
  } catch (error) {
    if (error instanceof RangeError) throw new Refusal('too_large', fileMessages.tooLarge);
    throw new Refusal('invalid', fileMessages.corrupt('gzip'));
  }
}

function textOf(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new Refusal('invalid', fileMessages.notUtf8);
  }
}

/** V8 gives the position of a JSON error, or else quotes the ten characters on either side of it. */
function lineOfJsonError(text: string, message: string): number | undefined {
  const quoted = /\.\.\."(.*)"(\.\.\.)? is not valid/s.exec(message)?.[1];
  const given = message.includes('end of JSON') ? text.trimEnd().length : Number(/position (\d+)/.exec(message)?.[1]);
  const position = quoted ? text.indexOf(quoted) + 10 : given;
  let line = 1;
  for (let at = text.indexOf('\n'); at >= 0 && at < position; at = text.indexOf('\n', at + 1)) line++;
  return Number.isNaN(position) ? undefined : line;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal('invalid', fileMessages.corrupt('JSON', lineOfJsonError(text, String(error))));
  }
}

/** Keeps its thread busy, for seconds on a large city, so the server calls it in a worker. */
export async function readNetworkFile(bytes: Uint8Array, onProgress?: ProgressListener): Promise<NetworkWithSource> {
  const file = unpacked(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const parsing = (share: number) => onProgress?.(PARSING_SHARE * share);
  const building = (share: number) => onProgress?.(PARSING_SHARE + (1 - PARSING_SHARE) * share);
  if (file.toString('latin1', 6, 15) === 'OSMHeader')
    return ofOpenStreetMap((await readOsmPbf(file, parsing)).toNetwork(building));

  const opening = file.toString('utf8', 0, 4096).trimStart()[0];
  if (opening === undefined) throw new Refusal('invalid', fileMessages.empty);
  if (opening === '<') return ofOpenStreetMap(readOsmXml(textOf(file), parsing).toNetwork(building));
  if (opening !== '{' && opening !== '[') throw new Refusal('invalid', fileMessages.unknownFormat);
  const json = parseJson(textOf(file));
  if (isOverpassResult(json)) return ofOpenStreetMap(networkFromOverpass(json, building));
  const fromOpenStreetMap = OPENSTREETMAP_MARKS.test(file.toString('latin1', 0, MARKS_WITHIN_BYTES));
  return { ...networkFromGeoJson(json, building), fromOpenStreetMap };
}

// Reads GeoJSON: roads, a provider's ready-made segments, and signals.
import type { LonLat } from '../geo';
import { Refusal, type Phrase } from '../text';
import { assembleNetwork } from './assemble';
import { networkLimits } from './limits';
import { joinLooseEnds } from './loose-ends';
import { refusalMessages, sources, withTag } from './messages';
import { looksSwapped, readPosition, samePlace, withoutRepeats } from './position';
import { isRecord, nameIn, tagsOf, type Tags } from './properties';
import { decimalIn, isSignal, roadClassIn, RoadTags } from './road-tags';
import { Survey, type ImportedNetwork, type ProgressListener } from './survey';

/** WGS84, and the European and Turkish frames that agree with it to within a metre. */
const wgs84Names = /(CRS:?84h?|\b(4326|4979|4258|5252))$/i;
const otherHighways =
  /^(service|services|footway|path|steps|pedestrian|track(_grade\d)?|cycleway|bridleway|corridor|busway|bus_\w+|construction|proposed|planned|abandoned|disused|razed|platform|raceway|escape|elevator|rest_area|emergency_bay|via_ferrata|no)$/i;
/** In data from OpenStreetMap, a line with no `highway` is a stream, a wall or a border. */
const osmKeys = [
  'osm_id',
  '@id',
  'full_id',
  'waterway',
  'railway',
  'barrier',
  'building',
  'boundary',
  'power',
  'natural',
  'landuse',
];
const geometryTypes = /^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;

function featuresOf(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  if (isRecord(json)) {
    if (Array.isArray(json.features)) return json.features;
    if (json.type === 'Feature') return [json];
    if (typeof json.type === 'string' && geometryTypes.test(json.type)) return [{ geometry: json }];
  }
  throw new Refusal('invalid', refusalMessages.notANetwork);
}

function listOf(value: unknown, source: Phrase): unknown[] {
  if (!Array.isArray(value)) throw new Refusal('invalid', refusalMessages.badPosition(source, value));
  return value;
}

function isRoad(tags: Tags): boolean {
  const highway = tags.get('highway');
  if (tags.get('area') === 'yes') return false;
  return highway === undefined ? !osmKeys.some((key) => tags.has(key)) : !otherHighways.test(highway);
}

function linesOf({ type, coordinates }: Record<string, unknown>, tags: Tags, source: Phrase): LonLat[][] {
  // Some tools write a closed road, such as a roundabout, as a polygon.
  const several = type === 'MultiLineString' || (type === 'Polygon' && roadClassIn(tags));
  const lines = type === 'LineString' ? [coordinates] : several ? listOf(coordinates, source) : [];
  return lines.map((line) => listOf(line, source).map((position) => readPosition(position, source)));
}

function addProviderSegment(survey: Survey, lines: LonLat[][], tags: Tags, source: Phrase, properties: unknown) {
  const providerId = tags.get('segment_id')!;
  const given = isRecord(properties) ? properties.segment_id : undefined;
  // JSON has already rounded a longer number, so readings would never match it.
  const rounded = typeof given === 'number' && !Number.isSafeInteger(Math.trunc(given));
  if (rounded || providerId.length > networkLimits.idLength) {
    throw new Refusal('invalid', refusalMessages.badSegmentId(source));
  }
  const joined = (line: LonLat[], index: number) =>
    line.length >= 2 && (index === 0 || samePlace(lines[index - 1]!.at(-1)!, line[0]!));
  if (!lines.every(joined)) throw new Refusal('invalid', refusalMessages.brokenSegment(source));
  const points = withoutRepeats(lines.length === 1 ? lines[0]! : lines.flat());
  survey.segments.push({
    source,
    providerId,
    points: points.length > 1 ? points : [points[0]!, points[0]!],
    carriageway: new RoadTags(tags, source, survey.warnings).directed(),
    lengthM: decimalIn(tags.get('length_m') ?? '') || undefined,
    fromName: tags.get('from_node'),
    toName: tags.get('to_node'),
  });
}

function addRoads(survey: Survey, lines: LonLat[][], tags: Tags, source: Phrase) {
  if (!isRoad(tags)) return survey.warnings.add('notARoad', source);
  const highway = tags.get('highway');
  if (highway && !roadClassIn(tags)) survey.warnings.add('unreadable', withTag(source, 'highway', highway));
  const directions = new RoadTags(tags, source, survey.warnings).directions();
  for (const line of lines) survey.roads.push({ source, points: withoutRepeats(line), ...directions });
}

function addSignals(
  survey: Survey,
  { type, coordinates }: Record<string, unknown>,
  tags: Tags,
  source: Phrase,
  properties: unknown,
) {
  const listed = isRecord(properties) && Array.isArray(properties.nodes) ? properties.nodes.map(String) : undefined;
  const node = tags.get('node');
  const nodeNames = listed ?? (node === undefined ? undefined : [node]);
  for (const position of type === 'Point' ? [coordinates] : listOf(coordinates, source)) {
    survey.signals.push({
      source,
      location: readPosition(position, source),
      name: nameIn(tags) || undefined,
      nodeNames,
    });
  }
}

function addFeature(survey: Survey, feature: unknown, source: Phrase) {
  if (!isRecord(feature)) throw new Refusal('invalid', refusalMessages.notAFeature(source));
  const { geometry, properties } = feature;
  if (!isRecord(geometry)) return survey.warnings.add('noGeometry', source);
  const tags = tagsOf(properties);
  const lines: LonLat[][] = [];
  for (const part of geometry.type === 'GeometryCollection' ? listOf(geometry.geometries, source) : [geometry]) {
    if (!isRecord(part) || typeof part.type !== 'string' || !geometryTypes.test(part.type)) {
      throw new Refusal('invalid', refusalMessages.notAFeature(source));
    }
    if (part.type.endsWith('Point') && isSignal(tags)) addSignals(survey, part, tags, source, properties);
    for (const line of linesOf(part, tags, source)) lines.push(line);
  }
  if (lines.length === 0) return;
  if (tags.has('segment_id')) addProviderSegment(survey, lines, tags, source, properties);
  else addRoads(survey, lines, tags, source);
}

function refuseOtherCrs({ crs }: Record<string, unknown>) {
  const name = isRecord(crs) && isRecord(crs.properties) ? crs.properties.name : undefined;
  if (typeof name === 'string' && !wgs84Names.test(name)) throw new Refusal('invalid', refusalMessages.otherCrs(name));
}

function refuseSwapped({ roads, segments }: Survey) {
  const swapped = [...roads, ...segments].find(({ points }) => points.some(looksSwapped));
  if (!swapped) return;
  throw new Refusal('invalid', refusalMessages.probablySwapped(swapped.source, swapped.points.find(looksSwapped)));
}

/** Takes parsed JSON of any shape, and refuses what is not a network. */
export function networkFromGeoJson(json: unknown, onProgress?: ProgressListener): ImportedNetwork {
  const features = featuresOf(json);
  const members = isRecord(json) ? json : {};
  refuseOtherCrs(members);
  const survey = new Survey();
  features.forEach((feature, index) => {
    if (index % 20_000 === 0) onProgress?.((0.4 * index) / features.length);
    addFeature(survey, feature, sources.feature(index));
  });
  if (members.axis_order !== 'lonlat') refuseSwapped(survey);
  joinLooseEnds(survey.roads);
  return assembleNetwork(survey, (share) => onProgress?.(0.4 + 0.6 * share));
}

// Writes a network as GeoJSON that reads back to the same segments, ids and junctions.
import {
  freeFlowOf,
  hasFlag,
  pointsOf,
  providerIdOf,
  roadClassOf,
  roadNameOf,
  turnBans,
  turnSides,
  type JunctionSite,
  type RoadGraph,
  type RoadNetwork,
} from '../graph';
import { openStreetMap } from '../text';
import { looksSwapped } from './position';

const FEATURES_PER_CHUNK = 1000;

const nodeName = (node: number) => `n${node}`;

const segmentFeature = (graph: RoadGraph, segment: number) => ({
  type: 'Feature',
  properties: {
    segment_id: providerIdOf(graph, segment),
    name: roadNameOf(graph, segment),
    highway: roadClassOf(graph, segment) + (hasFlag(graph, segment, 'link') ? '_link' : ''),
    junction: hasFlag(graph, segment, 'roundabout') ? 'roundabout' : undefined,
    access: hasFlag(graph, segment, 'noThroughTraffic') ? 'destination' : undefined,
    banned_turns: turnSides.filter((side) => hasFlag(graph, segment, turnBans[side])).join(';') || undefined,
    maxspeed: graph.limitKmh[segment],
    free_flow_kmh: freeFlowOf(graph, segment),
    lanes: graph.lanes[segment],
    length_m: graph.lengthM[segment],
    from_node: nodeName(graph.fromNode[segment]!),
    to_node: nodeName(graph.toNode[segment]!),
  },
  geometry: { type: 'LineString', coordinates: pointsOf(graph, segment) },
});

const junctionFeature = ({ name, location, nodes }: JunctionSite) => ({
  type: 'Feature',
  properties: { highway: 'traffic_signals', name, nodes: nodes.map(nodeName) },
  geometry: { type: 'Point', coordinates: location },
});

/** The text in pieces, a feature to a line, so that a large network can be streamed. Archived segments are left out. */
export function* geoJsonChunksOf({
  graph,
  junctions,
  fromOpenStreetMap,
}: {
  graph: RoadGraph;
  junctions: Readonly<RoadNetwork['junctions']>;
  fromOpenStreetMap?: boolean;
}): Generator<string> {
  const copyright = fromOpenStreetMap ? `"copyright":"${openStreetMap.credit.en}, ${openStreetMap.licenceUrl}",` : '';
  let chunk = `{"type":"FeatureCollection",${copyright}"features":[`;
  let count = 0;
  let abroad = false;
  const add = (feature: object) => (chunk += `${count++ > 0 ? ',' : ''}\n${JSON.stringify(feature)}`);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (hasFlag(graph, segment, 'archived')) continue;
    const feature = segmentFeature(graph, segment);
    abroad ||= feature.geometry.coordinates.some(looksSwapped);
    add(feature);
    if (count % FEATURES_PER_CHUNK > 0) continue;
    yield chunk;
    chunk = '';
  }
  for (const junction of junctions) add(junctionFeature(junction));
  yield `${chunk}\n]${abroad ? ',"axis_order":"lonlat"' : ''}}\n`;
}

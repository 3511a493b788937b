// A junction's approaches and its name, read from the roads around its nodes.
import { bearingDeg, lineLengthM, pointAlong, type LonLat } from '../geo';
import { bearingOf, followRoad, pointsOf, roadNameOf, segmentsAt, type Approach, type RoadGraph } from '../graph';
import { networkLimits } from './limits';

/** Emergency priority starts 300 m out, so an approach reaches a little further, past other signals if need be. */
const APPROACH_LENGTH_M = 350;
/** The last few metres often curve into the junction, so the direction is taken over this much road. */
const BEARING_BASE_M = 20;

function approachEndingAt(graph: RoadGraph, stopLine: number, nodes: readonly number[]): Approach {
  const upstream = followRoad(graph, stopLine, 'upstream', APPROACH_LENGTH_M - graph.lengthM[stopLine]!);
  const loopsBack = upstream.findIndex((segment) => nodes.includes(graph.toNode[segment]!));
  const segments = [stopLine, ...(loopsBack < 0 ? upstream : upstream.slice(0, loopsBack))];
  const backwards = segments.slice(0, 3).flatMap((segment) => pointsOf(graph, segment).reverse());
  const behind = pointAlong(backwards, Math.min(BEARING_BASE_M, lineLengthM(backwards)));
  return {
    name:
      segments
        .slice(0, 3)
        .map((segment) => roadNameOf(graph, segment))
        .find(Boolean) ?? '',
    bearingDeg: Math.round(bearingDeg(behind, backwards[0]!)) % 360,
    segments,
  };
}

/** One for each road that enters the nodes from outside, in order of bearing. */
export const findApproaches = (graph: RoadGraph, nodes: readonly number[]): Approach[] =>
  nodes
    .flatMap((node) => [...segmentsAt(graph.entering, node)])
    .filter((segment) => !nodes.includes(graph.fromNode[segment]!))
    .map((segment) => approachEndingAt(graph, segment, nodes))
    .sort((a, b) => a.bearingDeg - b.bearingDeg || a.segments[0]! - b.segments[0]!);

/**
 * Never empty, since a plan needs one. Where the map ends at the junction, traffic is taken to arrive in line with the
 * roads that leave it; where there is no road at all, the junction starts as a plain crossroads.
 */
export function approachesAt(graph: RoadGraph, nodes: readonly number[]): Approach[] {
  const found = findApproaches(graph, nodes);
  if (found.length > 0) return found;
  const inLine = nodes
    .flatMap((node) => [...segmentsAt(graph.leaving, node)])
    .filter((segment) => !nodes.includes(graph.toNode[segment]!))
    .map((segment) => ({ name: roadNameOf(graph, segment), bearingDeg: Math.round(bearingOf(graph, segment)) % 360 }));
  const arms = inLine.length > 0 ? inLine : [0, 90, 180, 270].map((bearingDeg) => ({ name: '', bearingDeg }));
  return arms.map((arm) => ({ ...arm, segments: [] }));
}

/** Its two most important roads, or its coordinates where no road has a name. A name in use gets a number. */
export function junctionNameAt(
  graph: RoadGraph,
  nodes: readonly number[],
  [lon, lat]: LonLat,
  namesInUse: ReadonlySet<string | undefined>,
): string {
  const roads = nodes
    .flatMap((node) => [...segmentsAt(graph.entering, node), ...segmentsAt(graph.leaving, node)])
    .sort((a, b) => graph.roadClass[a]! - graph.roadClass[b]! || a - b)
    .map((segment) => roadNameOf(graph, segment));
  const named = [...new Set(roads)].filter(Boolean).slice(0, 2).join(' / ');
  const base = named.slice(0, networkLimits.nameLength - ' (10000)'.length) || `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  let name = base;
  for (let count = 2; namesInUse.has(name); count++) name = `${base} (${count})`;
  return name;
}

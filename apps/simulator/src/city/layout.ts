// Where a city would put its corridors and signs, worked out from its roads alone.
import { followRoad, roadClasses, roadNameOf, type RoadGraph, type RoadNetwork } from '@traffic/core/graph';

export interface CorridorLayout {
  name: string;
  /** Indexes into the network's junctions, in driving order. */
  junctions: number[];
}

export interface SignLayout {
  kind: 'speed_sign' | 'message_sign';
  segment: number;
}

const CORRIDORS = 2;
const CORRIDOR_JUNCTIONS = 6;
const LONGEST_LINK_M = 1100;
const MESSAGE_SIGN_SETBACK_M = 150;
const SPEED_SIGN_SPACING_M = 300;
const SIGNS_OF_EACH_KIND = 120;

/** The junctions met along one road from each approach. */
function chainsOf({ graph, junctions }: RoadNetwork) {
  const junctionAt = new Map(
    junctions.flatMap(({ approaches }, index) => approaches.map(({ segments }) => [segments[0], index] as const)),
  );
  return [...junctionAt].flatMap(([stopLine, first]) => {
    if (stopLine === undefined) return [];
    const chain = new Set([first]);
    const ahead = followRoad(graph, stopLine, 'downstream', CORRIDOR_JUNCTIONS * LONGEST_LINK_M);
    let linkM = 0;
    for (const segment of ahead) {
      if ((linkM += graph.lengthM[segment]!) > LONGEST_LINK_M || chain.size === CORRIDOR_JUNCTIONS) break;
      const junction = junctionAt.get(segment);
      if (junction === undefined) continue;
      chain.add(junction);
      linkM = 0;
    }
    return chain.size < 2 ? [] : [{ road: ahead[0]!, junctions: [...chain] }];
  });
}

export function layOutCorridors(network: RoadNetwork): CorridorLayout[] {
  const { graph } = network;
  // Boulevards are what cities coordinate; a ring road or a back street comes second.
  const merit = ({ road, junctions }: { road: number; junctions: number[] }) =>
    junctions.length - 1.5 * Math.abs(graph.roadClass[road]! - roadClasses.indexOf('primary'));
  const corridors: CorridorLayout[] = [];
  for (const { road, junctions } of chainsOf(network).sort((a, b) => merit(b) - merit(a))) {
    const name = roadNameOf(graph, road) || network.junctions[junctions[0]!]!.name;
    const overlaps = (other: CorridorLayout) =>
      other.name === name || junctions.filter((junction) => other.junctions.includes(junction)).length > 1;
    if (corridors.length < CORRIDORS && !corridors.some(overlaps)) corridors.push({ name, junctions });
  }
  return corridors;
}

/** The road before a stop line, nearest first, back to the signal before it. */
export function linkBefore(graph: RoadGraph, stopLine: number): number[] {
  const upstream = followRoad(graph, stopLine, 'upstream', LONGEST_LINK_M);
  const signal = upstream.findIndex((segment) => graph.signalled[graph.toNode[segment]!]);
  return [stopLine, ...(signal < 0 ? upstream : upstream.slice(0, signal))];
}

function spacedAlong(graph: RoadGraph, link: number[], spacingM: number): number[] {
  let sinceM = 0;
  return link.filter((segment) => {
    if ((sinceM += graph.lengthM[segment]!) < spacingM) return false;
    sinceM = 0;
    return true;
  });
}

/** A message sign before each junction and speed signs between them, on the corridors first and then by road class. */
export function layOutSigns({ graph, junctions }: RoadNetwork, corridors: CorridorLayout[]): SignLayout[] {
  const onCorridor = new Set(corridors.flatMap((corridor) => corridor.junctions));
  const links = junctions
    .flatMap(({ approaches }, junction) =>
      approaches.flatMap(({ segments: [stopLine] }) =>
        stopLine === undefined ? [] : [{ stopLine, rank: onCorridor.has(junction) ? -1 : graph.roadClass[stopLine]! }],
      ),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ stopLine }) => linkBefore(graph, stopLine));
  const signs = (kind: SignLayout['kind'], segments: number[]) =>
    [...new Set(segments)].slice(0, SIGNS_OF_EACH_KIND).map((segment) => ({ kind, segment }));
  const beforeJunctions = links.map((link) => spacedAlong(graph, link, MESSAGE_SIGN_SETBACK_M)[0] ?? link.at(-1)!);
  const alongLinks = links.flatMap((link) => spacedAlong(graph, link, SPEED_SIGN_SPACING_M));
  return [...signs('message_sign', beforeJunctions), ...signs('speed_sign', alongLinks)];
}

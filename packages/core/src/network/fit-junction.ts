// Keeps a junction true to the roads as they change. Signal plans refer to approaches by position, so those never move.
import { angleBetweenDeg, distanceM, type LonLat } from '../geo';
import type { Approach, JunctionSite, RoadGraph } from '../graph';
import { approachesAt, findApproaches, junctionNameAt } from './approaches';
import { armCountOf, isCrossing, nodesAround } from './junction-nodes';

const SAME_ARM_DEG = 45;
/** A junction in a file this close to a stored one is the same junction. */
const SAME_JUNCTION_M = 20;

export type Arm = Pick<Approach, 'name' | 'bearingDeg'> & Partial<Approach>;

/** Gives each arm the road that enters most nearly on its bearing. `spare` has the roads that no arm took. */
export function fitArms(
  graph: RoadGraph,
  nodes: readonly number[],
  arms: readonly Arm[],
): { approaches: Approach[]; spare: Approach[] } {
  const spare = new Set(findApproaches(graph, nodes));
  const pairs = arms.flatMap((arm, index) =>
    [...spare].map((road) => {
      const sameStopLine = arm.segments?.[0] === road.segments[0];
      return { index, road, apartDeg: sameStopLine ? -1 : angleBetweenDeg(arm.bearingDeg, road.bearingDeg) };
    }),
  );
  const roadOf = new Map<number, Approach>();
  for (const { index, road, apartDeg } of pairs.sort((a, b) => a.apartDeg - b.apartDeg)) {
    if (apartDeg <= SAME_ARM_DEG && !roadOf.has(index) && spare.delete(road)) roadOf.set(index, road);
  }
  const approaches = arms.map(({ name, bearingDeg }, index) => {
    const road = roadOf.get(index);
    return { name: name || (road?.name ?? ''), bearingDeg, segments: road?.segments ?? [] };
  });
  return { approaches, spare: [...spare] };
}

/** What a junction placed by hand would be. */
export function siteAt(graph: RoadGraph, location: LonLat, others: readonly JunctionSite[]): JunctionSite {
  const taken = new Set(others.flatMap(({ nodes }) => nodes));
  const nodes = nodesAround(graph, location, (node) => !taken.has(node));
  const name = junctionNameAt(graph, nodes, location, new Set(others.map((other) => other.name)));
  return { name, location, nodes, approaches: approachesAt(graph, nodes) };
}

/** Whether two sites are one junction. */
export const coincide = (a: JunctionSite, b: JunctionSite): boolean =>
  a.nodes.some((node) => b.nodes.includes(node)) || distanceM(a.location, b.location) <= SAME_JUNCTION_M;

/**
 * Fits junctions to a revised graph, in the same order. One with no crossing of its own takes a crossing that has
 * just appeared at its place, and a new road into a junction becomes its last approach.
 */
export function refitJunctions<Site extends JunctionSite>(
  graph: RoadGraph,
  previous: RoadGraph,
  junctions: readonly Site[],
  isAffected: (junction: Site) => boolean = () => true,
): Site[] {
  const ownerOf = new Map(junctions.flatMap((junction) => junction.nodes.map((node) => [node, junction] as const)));
  const gainedRoad = (node: number) =>
    node >= previous.nodeCount || armCountOf(graph, node) > armCountOf(previous, node);
  return junctions.map((junction) => {
    if (!isAffected(junction)) return junction;
    const isFree = (node: number) => (ownerOf.get(node) ?? junction) === junction;
    let nodes = junction.nodes.filter((node) => armCountOf(graph, node) > 0);
    if (!nodes.some((node) => isCrossing(graph, node))) {
      const around = nodesAround(graph, junction.location, isFree);
      if (around.every(isFree) && (nodes.length === 0 || around.some(gainedRoad))) nodes = around;
      for (const node of nodes) ownerOf.set(node, junction);
    }
    const { approaches, spare } = fitArms(graph, nodes, junction.approaches);
    const fresh = spare.filter(({ segments }) => gainedRoad(graph.toNode[segments[0]!]!));
    return { ...junction, nodes, approaches: [...approaches, ...fresh] };
  });
}

/** The junctions of a file that are not stored yet, on the nodes of the merged graph. */
export function newJunctions(
  graph: RoadGraph,
  stored: readonly JunctionSite[],
  inFile: readonly JunctionSite[],
  nodeOf: Int32Array,
): JunctionSite[] {
  return inFile
    .map((site) => ({ ...site, nodes: site.nodes.map((node) => nodeOf[node]!) }))
    .filter((site) => !stored.some((other) => coincide(site, other)))
    .map((site) => ({ ...site, approaches: approachesAt(graph, site.nodes) }));
}

// Works out which nodes of the graph make up one junction.
import { distanceM, type LonLat } from '../geo';
import { endOf, segmentsAt, segmentsNear, startOf, walk, type RoadGraph } from '../graph';

/** A signal stands at most this far from the crossing that it controls. */
const STOP_LINE_REACH_M = 30;
/** A road this short between two nodes of a junction is inside it. */
const INNER_ROAD_M = 60;
/** How far from a road a junction may be placed and still belong to it. */
const OFF_ROAD_M = 25;

/** Segments that touch a node in either direction, with the node at their other end. */
const linksOf = (graph: RoadGraph, node: number) => [
  ...Array.from(segmentsAt(graph.leaving, node), (segment) => ({ segment, other: graph.toNode[segment]! })),
  ...Array.from(segmentsAt(graph.entering, node), (segment) => ({ segment, other: graph.fromNode[segment]! })),
];

/** 0 for a node with no road left, 2 along a road, and 3 or more at a crossing. */
export const armCountOf = (graph: RoadGraph, node: number): number =>
  new Set(linksOf(graph, node).map(({ other }) => other)).size;

export const isCrossing = (graph: RoadGraph, node: number): boolean => armCountOf(graph, node) >= 3;

/** The node must have a road. */
export function locationOf(graph: RoadGraph, node: number): LonLat {
  const entering = segmentsAt(graph.entering, node)[0];
  return entering === undefined ? startOf(graph, segmentsAt(graph.leaving, node)[0]!) : endOf(graph, entering);
}

/** The node that a point stands for: the nearest crossing if one is close, or else the nearest node. */
export function nodeNear(graph: RoadGraph, point: LonLat): number | undefined {
  const ends = segmentsNear(graph, point, OFF_ROAD_M)
    .flatMap(({ segment }) => [graph.fromNode[segment]!, graph.toNode[segment]!])
    .map((node) => ({ node, awayM: distanceM(point, locationOf(graph, node)) }))
    .sort((a, b) => a.awayM - b.awayM);
  return (ends.find(({ node, awayM }) => awayM <= STOP_LINE_REACH_M && isCrossing(graph, node)) ?? ends[0])?.node;
}

/** A signal's node, and the road from there to the crossing that it controls, if there is one. */
export function nodesToCrossing(graph: RoadGraph, signal: number): number[] {
  const open = [{ path: [signal], lengthM: 0 }];
  const reached = new Set<number>();
  for (let next = open.shift(); next; next = open.sort((a, b) => a.lengthM - b.lengthM).shift()) {
    const node = next.path.at(-1)!;
    if (isCrossing(graph, node)) return next.path;
    reached.add(node);
    for (const { segment, other } of linksOf(graph, node)) {
      const lengthM = next.lengthM + graph.lengthM[segment]!;
      if (reached.has(other) || lengthM > STOP_LINE_REACH_M) continue;
      reached.add(other);
      open.push({ path: [...next.path, other], lengthM });
    }
  }
  return [signal];
}

/** Adds the nodes on short roads from one member to another, which would otherwise pass for approaches. */
export function withInnerNodes(
  graph: RoadGraph,
  members: readonly number[],
  isFree: (node: number) => boolean,
): number[] {
  const nodes = new Set(members);
  const outside = (_: number, via: number) => !members.includes(graph.toNode[via]!) && isFree(graph.toNode[via]!);
  for (const first of members.flatMap((node) => [...segmentsAt(graph.leaving, node)])) {
    const leftM = INNER_ROAD_M - graph.lengthM[first]!;
    const steps = walk(graph, first, 'downstream', leftM, outside);
    const viaOf = new Map(steps.map(({ segment, via }) => [segment, via]));
    for (const { segment, gapM } of steps) {
      if (!members.includes(graph.toNode[segment]!) || gapM + graph.lengthM[segment]! > leftM) continue;
      for (let via = viaOf.get(segment); via !== undefined; via = viaOf.get(via)) nodes.add(graph.toNode[via]!);
    }
  }
  return [...nodes].sort((a, b) => a - b);
}

/** The nodes of a junction placed at a point. Where dual carriageways cross, that is several crossings close together. */
export function nodesAround(graph: RoadGraph, point: LonLat, isFree: (node: number) => boolean): number[] {
  const centre = nodeNear(graph, point);
  if (centre === undefined) return [];
  const nodes = new Set([centre]);
  for (const node of nodes) {
    for (const { other } of linksOf(graph, node)) {
      const close = distanceM(point, locationOf(graph, other)) <= STOP_LINE_REACH_M;
      if (close && isFree(other) && isCrossing(graph, other)) nodes.add(other);
    }
  }
  return withInnerNodes(graph, [...nodes], isFree);
}

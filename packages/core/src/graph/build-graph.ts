// Packs a list of segments into a RoadGraph.
import { roadClasses, segmentFlags, type Adjacency, type LonLat, type RoadClass, type RoadGraph } from './road-graph';

export interface SegmentDraft {
  providerId: string;
  roadName: string;
  points: LonLat[];
  fromNode: number;
  toNode: number;
  lengthM: number;
  freeFlowKmh: number;
  limitKmh: number;
  lanes: number;
  roadClass: RoadClass;
  flags: number;
}

/** Groups the segments that are not archived by the node that `nodeOf` gives each. */
export function groupByNode(nodeOf: Uint32Array, flags: Uint8Array, nodeCount: number): Adjacency {
  const inUse = (segment: number) => (flags[segment]! & segmentFlags.archived) === 0;
  const start = new Uint32Array(nodeCount + 1);
  nodeOf.forEach((node, segment) => {
    if (inUse(segment)) start[node + 1]!++;
  });
  for (let node = 0; node < nodeCount; node++) start[node + 1]! += start[node]!;
  const next = start.slice();
  const segments = new Uint32Array(start[nodeCount]!);
  nodeOf.forEach((node, segment) => {
    if (inUse(segment)) segments[next[node]!++] = segment;
  });
  return { start, segments };
}

/** A draft's position in the list becomes its segment number. */
export function buildGraph(drafts: readonly SegmentDraft[], signalledNodes: Iterable<number> = []): RoadGraph {
  const nodeCount = drafts.reduce((count, draft) => Math.max(count, draft.fromNode + 1, draft.toNode + 1), 0);
  const nameIndexes = new Map<string, number>();
  const pointStart = new Uint32Array(drafts.length + 1);
  drafts.forEach(({ roadName, points }, segment) => {
    if (!nameIndexes.has(roadName)) nameIndexes.set(roadName, nameIndexes.size);
    pointStart[segment + 1] = pointStart[segment]! + points.length;
  });
  const coordinates = new Float64Array(2 * pointStart[drafts.length]!);
  drafts.forEach(({ points }, segment) => {
    points.forEach((point, index) => coordinates.set(point, 2 * (pointStart[segment]! + index)));
  });
  const signalled = new Uint8Array(nodeCount);
  for (const node of signalledNodes) signalled[node] = 1;

  const column = (pick: (draft: SegmentDraft) => number) => drafts.map(pick);
  const fromNode = new Uint32Array(column((draft) => draft.fromNode));
  const toNode = new Uint32Array(column((draft) => draft.toNode));
  const flags = new Uint8Array(column((draft) => draft.flags));
  return {
    segmentCount: drafts.length,
    nodeCount,
    fromNode,
    toNode,
    flags,
    lengthM: new Float32Array(column((draft) => draft.lengthM)),
    freeFlowKmh: new Float32Array(column((draft) => draft.freeFlowKmh)),
    limitKmh: new Uint8Array(column((draft) => draft.limitKmh)),
    lanes: new Uint8Array(column((draft) => draft.lanes)),
    roadClass: new Uint8Array(column((draft) => roadClasses.indexOf(draft.roadClass))),
    nameIndex: new Uint32Array(column((draft) => nameIndexes.get(draft.roadName)!)),
    names: [...nameIndexes.keys()],
    providerIds: drafts.map((draft) => draft.providerId),
    pointStart,
    coordinates,
    leaving: groupByNode(fromNode, flags, nodeCount),
    entering: groupByNode(toNode, flags, nodeCount),
    signalled,
  };
}

// Packs segments into a RoadGraph, and makes changed copies of one.
import { finish, type Steps } from '../collections';
import {
  freeFlowOf,
  pointsOf,
  providerIdOf,
  roadClasses,
  roadClassOf,
  roadNameOf,
  segmentFlags,
  type Adjacency,
  type LonLat,
  type RoadClass,
  type RoadGraph,
} from './road-graph';
import { sharedColumn } from './shared-column';
import { TextColumnBuilder, textColumnOf } from './text-column';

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

/** New contents by segment number. Numbers past the end of the graph are new, and must leave no gap. */
export type Revision = ReadonlyMap<number, SegmentDraft>;

/** Groups the segments that are not archived by the node that `nodeOf` gives each. */
function groupByNode(nodeOf: Uint32Array, flags: Uint8Array, nodeCount: number): Adjacency {
  const start = sharedColumn(Uint32Array, nodeCount + 1);
  for (let segment = 0; segment < nodeOf.length; segment++) {
    if (!(flags[segment]! & segmentFlags.archived)) start[nodeOf[segment]! + 1]!++;
  }
  for (let node = 0; node < nodeCount; node++) start[node + 1]! += start[node]!;
  const next = start.slice();
  const segments = sharedColumn(Uint32Array, start[nodeCount]!);
  for (let segment = 0; segment < nodeOf.length; segment++) {
    if (!(flags[segment]! & segmentFlags.archived)) segments[next[nodeOf[segment]!]!++] = segment;
  }
  return { start, segments };
}

/** A graph of zeroes for its maker to fill, and then pass to `connect`. */
export function blankGraph(segmentCount: number, pointCount: number): RoadGraph {
  const nothing = { start: sharedColumn(Uint32Array, 1), segments: sharedColumn(Uint32Array, 0) };
  return {
    segmentCount,
    nodeCount: 0,
    fromNode: sharedColumn(Uint32Array, segmentCount),
    toNode: sharedColumn(Uint32Array, segmentCount),
    lengthM: sharedColumn(Float32Array, segmentCount),
    freeFlowKmh: sharedColumn(Float32Array, segmentCount),
    limitKmh: sharedColumn(Uint8Array, segmentCount),
    lanes: sharedColumn(Uint8Array, segmentCount),
    roadClass: sharedColumn(Uint8Array, segmentCount),
    flags: sharedColumn(Uint8Array, segmentCount),
    nameIndex: sharedColumn(Uint32Array, segmentCount),
    names: [],
    providerIds: textColumnOf([]),
    pointStart: sharedColumn(Uint32Array, segmentCount + 1),
    coordinates: sharedColumn(Float64Array, 2 * pointCount),
    leaving: nothing,
    entering: nothing,
    signalled: sharedColumn(Uint8Array, 0),
  };
}

/** Works out which segments meet at each node. No node is signalled yet. */
export function* connect(graph: RoadGraph): Steps<RoadGraph> {
  const { fromNode, toNode, flags } = graph;
  let nodeCount = graph.nodeCount;
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    nodeCount = Math.max(nodeCount, fromNode[segment]! + 1, toNode[segment]! + 1);
  }
  yield;
  const leaving = groupByNode(fromNode, flags, nodeCount);
  yield;
  const entering = groupByNode(toNode, flags, nodeCount);
  yield;
  return { ...graph, nodeCount, leaving, entering, signalled: sharedColumn(Uint8Array, nodeCount) };
}

export function withSignals(graph: RoadGraph, signalledNodes: Iterable<number>): RoadGraph {
  const signalled = sharedColumn(Uint8Array, graph.nodeCount);
  for (const node of signalledNodes) signalled[node] = 1;
  return { ...graph, signalled };
}

export const draftOf = (graph: RoadGraph, segment: number): SegmentDraft => ({
  providerId: providerIdOf(graph, segment),
  roadName: roadNameOf(graph, segment),
  points: pointsOf(graph, segment),
  fromNode: graph.fromNode[segment]!,
  toNode: graph.toNode[segment]!,
  lengthM: graph.lengthM[segment]!,
  freeFlowKmh: freeFlowOf(graph, segment),
  limitKmh: graph.limitKmh[segment]!,
  lanes: graph.lanes[segment]!,
  roadClass: roadClassOf(graph, segment),
  flags: graph.flags[segment]!,
});

/** The columns that a draft and a graph hold alike, one number for each segment. */
export const plainColumns = ['fromNode', 'toNode', 'lengthM', 'freeFlowKmh', 'limitKmh', 'lanes', 'flags'] as const;

/** A new graph with these drafts, listed by rising segment number, in place. The rest is copied in whole runs. */
function* withDrafts(
  previous: RoadGraph,
  numbers: readonly number[],
  drafts: readonly SegmentDraft[],
): Steps<RoadGraph> {
  const { segmentCount: previousCount, pointStart: previousStart } = previous;
  const pointsBefore = (segment: number) => previousStart[Math.min(segment, previousCount)]!;
  const pointCount = numbers.reduce(
    (count, segment, index) => count + drafts[index]!.points.length - pointsBefore(segment + 1) + pointsBefore(segment),
    pointsBefore(previousCount),
  );
  const graph = blankGraph(Math.max(previousCount, (numbers.at(-1) ?? -1) + 1), pointCount);
  for (const column of [...plainColumns, 'roadClass', 'nameIndex'] as const) {
    graph[column].set(previous[column]);
    yield;
  }
  const ids = new TextColumnBuilder(graph.segmentCount);
  const nameIndexes = new Map(previous.names.map((name, index) => [name, index]));
  yield;

  let done = 0;
  const keepUpTo = (end: number) => {
    if (end === done) return;
    ids.copyUpTo(previous.providerIds, end);
    const shift = graph.pointStart[done]! - previousStart[done]!;
    graph.coordinates.set(
      previous.coordinates.subarray(2 * previousStart[done]!, 2 * previousStart[end]!),
      2 * graph.pointStart[done]!,
    );
    for (; done < end; done++) graph.pointStart[done + 1] = previousStart[done + 1]! + shift;
  };
  numbers.forEach((segment, index) => {
    const draft = drafts[index]!;
    keepUpTo(segment);
    for (const column of plainColumns) graph[column][segment] = draft[column];
    if (!nameIndexes.has(draft.roadName)) nameIndexes.set(draft.roadName, nameIndexes.size);
    graph.nameIndex[segment] = nameIndexes.get(draft.roadName)!;
    graph.roadClass[segment] = roadClasses.indexOf(draft.roadClass);
    ids.add(draft.providerId);
    let point = graph.pointStart[segment]!;
    for (const [lon, lat] of draft.points) {
      graph.coordinates[2 * point] = lon;
      graph.coordinates[2 * point++ + 1] = lat;
    }
    graph.pointStart[++done] = point;
  });
  keepUpTo(graph.segmentCount);
  yield;
  const providerIds = ids.finish();
  return yield* connect({ ...graph, nodeCount: previous.nodeCount, providerIds, names: [...nameIndexes.keys()] });
}

/** A draft's position in the list becomes its segment number. */
export const buildGraph = (drafts: readonly SegmentDraft[], signalledNodes: Iterable<number> = []): RoadGraph =>
  withSignals(finish(withDrafts(blankGraph(0, 0), [...drafts.keys()], drafts)), signalledNodes);

/** No node of the result is signalled: junctions are fitted to the new roads afterwards. */
export function reviseInSteps(graph: RoadGraph, revision: Revision): Steps<RoadGraph> {
  const numbers = [...revision.keys()].sort((a, b) => a - b);
  return withDrafts(
    graph,
    numbers,
    numbers.map((segment) => revision.get(segment)!),
  );
}

export const reviseGraph = (graph: RoadGraph, revision: Revision): RoadGraph => finish(reviseInSteps(graph, revision));

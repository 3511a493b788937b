// Finds segments by place.
import Flatbush from 'flatbush';
import { boundsAround, nearestOnLine, type Bounds, type LineMatch, type LonLat } from '../geo';
import { boundsOfSegment, hasFlag, pointsOf, type RoadGraph } from './road-graph';

export interface SegmentMatch extends LineMatch {
  segment: number;
}

interface SpatialIndex {
  tree: Flatbush;
  /** Segments edited since the tree was built, with a small tree of their own. */
  patch?: { segments: number[]; members: Set<number>; tree: Flatbush };
}

const indexes = new WeakMap<Float64Array, SpatialIndex>();

function treeOf(graph: RoadGraph, count: number, segmentAt: (item: number) => number): Flatbush {
  const tree = new Flatbush(count);
  for (let item = 0; item < count; item++) tree.add(...boundsOfSegment(graph, segmentAt(item)));
  tree.finish();
  return tree;
}

/** Built on first use, and shared by graphs that share their geometry. */
function indexOf(graph: RoadGraph): SpatialIndex {
  const index = indexes.get(graph.coordinates) ?? { tree: treeOf(graph, graph.segmentCount, (segment) => segment) };
  indexes.set(graph.coordinates, index);
  return index;
}

/** Indexing a million segments is slow enough to leave to a worker, which hands these bytes to `adoptIndex`. */
export const buildIndex = (graph: RoadGraph): ArrayBuffer =>
  treeOf(graph, graph.segmentCount, (segment) => segment).data as ArrayBuffer;

export function adoptIndex(graph: RoadGraph, bytes: ArrayBuffer): void {
  indexes.set(graph.coordinates, { tree: Flatbush.from(bytes) });
}

/** Spares a graph that differs from another in a few segments the cost of a new index. */
export function inheritIndex(graph: RoadGraph, previous: RoadGraph, edited: Iterable<number>): void {
  const known = indexes.get(previous.coordinates);
  const members = new Set([...(known?.patch?.segments ?? []), ...edited]);
  if (!known || members.size === 0) return;
  const segments = [...members];
  const tree = treeOf(graph, segments.length, (item) => segments[item]!);
  indexes.set(graph.coordinates, { tree: known.tree, patch: { segments, members, tree } });
}

/** Segments in use whose bounding box touches the bounds, in no order. */
export function segmentsWithin(graph: RoadGraph, bounds: Bounds): number[] {
  if (graph.segmentCount === 0) return [];
  const { tree, patch } = indexOf(graph);
  const inUse = (segment: number) => !hasFlag(graph, segment, 'archived');
  if (!patch) return tree.search(...bounds, inUse);
  const edited = patch.tree.search(...bounds).map((item) => patch.segments[item]!);
  return tree
    .search(...bounds, (segment) => inUse(segment) && !patch.members.has(segment))
    .concat(edited.filter(inUse));
}

/** Nearest first. Both directions of a two-way road match; tell them apart by `bearingDeg`. */
export const segmentsNear = (graph: RoadGraph, point: LonLat, radiusM: number): SegmentMatch[] =>
  segmentsWithin(graph, boundsAround(point, radiusM))
    .map((segment) => ({ segment, ...nearestOnLine(pointsOf(graph, segment), point) }))
    .filter((match) => match.distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM || a.segment - b.segment);

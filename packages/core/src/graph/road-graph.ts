// The road network as flat arrays indexed by segment number, so that a million segments fit in memory and cross
// to a worker thread in one copy.
import type { Bounds, LonLat } from '../geo';
import { textAt, type TextColumn } from './text-column';

export type { LonLat };

export const roadClasses = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
] as const;
export type RoadClass = (typeof roadClasses)[number];

export const segmentFlags = {
  /** Deleted, but kept for its history. No route or neighbour list includes it. */
  archived: 1,
  roundabout: 2,
  /** A slip road. */
  link: 4,
  /** The same road also has a chain in the other direction. */
  twoWay: 8,
  /** Bans at the segment's end. */
  noLeftTurn: 16,
  noStraightOn: 32,
  noRightTurn: 64,
  /** Private, or for buses or residents only. */
  noThroughTraffic: 128,
} as const;

/** Segments by node: those of node n are `segments[start[n]]` up to `segments[start[n + 1]]`. */
export interface Adjacency {
  start: Uint32Array;
  segments: Uint32Array;
}

/** Segment numbers run consecutively along each road and are never reused. A graph is never changed in place. */
export interface RoadGraph {
  segmentCount: number;
  nodeCount: number;
  fromNode: Uint32Array;
  toNode: Uint32Array;
  lengthM: Float32Array;
  freeFlowKmh: Float32Array;
  limitKmh: Uint8Array;
  lanes: Uint8Array;
  /** Index into `roadClasses`; lower is more important. */
  roadClass: Uint8Array;
  flags: Uint8Array;
  nameIndex: Uint32Array;
  names: string[];
  /** The id that readings use for each segment. */
  providerIds: TextColumn;
  /** Segment s has the points `pointStart[s]` up to `pointStart[s + 1]`; point p is at `coordinates[2 * p]`. */
  pointStart: Uint32Array;
  coordinates: Float64Array;
  leaving: Adjacency;
  entering: Adjacency;
  /** 1 for each node that belongs to a signalised junction. */
  signalled: Uint8Array;
}

/** One arm of a junction, as traffic drives in. */
export interface Approach {
  name: string;
  /** Direction of travel at the stop line, clockwise from north. */
  bearingDeg: number;
  /** From the stop line backwards. Empty when the junction has no road geometry. */
  segments: number[];
}

/** Where a signalised junction sits in the graph. */
export interface JunctionSite {
  name: string;
  location: LonLat;
  nodes: number[];
  approaches: Approach[];
}

export interface RoadNetwork {
  graph: RoadGraph;
  junctions: JunctionSite[];
}

export const segmentsAt = ({ start, segments }: Adjacency, node: number): Uint32Array =>
  segments.subarray(start[node], start[node + 1]);

export const hasFlag = (graph: RoadGraph, segment: number, flag: keyof typeof segmentFlags): boolean =>
  (graph.flags[segment]! & segmentFlags[flag]) !== 0;

/** Whether `other` is the same stretch of road in the opposite direction. */
const isReverseOf = (graph: RoadGraph, segment: number, other: number): boolean =>
  graph.fromNode[segment] === graph.toNode[other] && graph.toNode[segment] === graph.fromNode[other];

function neighboursOf(graph: RoadGraph, segment: number, { start, segments }: Adjacency, node: number): number[] {
  const neighbours: number[] = [];
  for (let at = start[node]!; at < start[node + 1]!; at++) {
    if (!isReverseOf(graph, segment, segments[at]!)) neighbours.push(segments[at]!);
  }
  return neighbours;
}

/** Where traffic can go next, U-turns left out. */
export const segmentsAfter = (graph: RoadGraph, segment: number): number[] =>
  neighboursOf(graph, segment, graph.leaving, graph.toNode[segment]!);

/** Where traffic comes from, U-turns left out. */
export const segmentsBefore = (graph: RoadGraph, segment: number): number[] =>
  neighboursOf(graph, segment, graph.entering, graph.fromNode[segment]!);

export const roadNameOf = (graph: RoadGraph, segment: number): string => graph.names[graph.nameIndex[segment]!]!;

export const providerIdOf = (graph: RoadGraph, segment: number): string => textAt(graph.providerIds, segment);

export function pointsOf(graph: RoadGraph, segment: number): LonLat[] {
  const points: LonLat[] = [];
  for (let point = graph.pointStart[segment]!; point < graph.pointStart[segment + 1]!; point++) {
    points.push([graph.coordinates[2 * point]!, graph.coordinates[2 * point + 1]!]);
  }
  return points;
}

export const startOf = ({ coordinates, pointStart }: RoadGraph, segment: number): LonLat => [
  coordinates[2 * pointStart[segment]!]!,
  coordinates[2 * pointStart[segment]! + 1]!,
];

export const endOf = ({ coordinates, pointStart }: RoadGraph, segment: number): LonLat => [
  coordinates[2 * pointStart[segment + 1]! - 2]!,
  coordinates[2 * pointStart[segment + 1]! - 1]!,
];

export const segmentLevels = ['micro', 'meso', 'macro'] as const;
export type SegmentLevel = (typeof segmentLevels)[number];

export const roadClassOf = (graph: RoadGraph, segment: number): RoadClass => roadClasses[graph.roadClass[segment]!]!;

/** Macro for motorways and trunk roads, meso for other main roads, micro for streets. */
export function levelOf(graph: RoadGraph, segment: number): SegmentLevel {
  const rank = graph.roadClass[segment]!;
  if (rank <= roadClasses.indexOf('trunk')) return 'macro';
  return rank <= roadClasses.indexOf('tertiary') ? 'meso' : 'micro';
}

/** As it was given, without the noise that 32 bits add to 42.3. */
export const freeFlowOf = (graph: RoadGraph, segment: number): number =>
  Math.round(graph.freeFlowKmh[segment]! * 1000) / 1000;

/** Widens `bounds`, when given, to hold the segment too. */
export function boundsOfSegment(
  { coordinates, pointStart }: RoadGraph,
  segment: number,
  bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity],
): Bounds {
  for (let at = 2 * pointStart[segment]!; at < 2 * pointStart[segment + 1]!; at += 2) {
    bounds[0] = Math.min(bounds[0], coordinates[at]!);
    bounds[1] = Math.min(bounds[1], coordinates[at + 1]!);
    bounds[2] = Math.max(bounds[2], coordinates[at]!);
    bounds[3] = Math.max(bounds[3], coordinates[at + 1]!);
  }
  return bounds;
}

/** The same stretch of road in the opposite direction, if there is one in use. */
export const reverseOf = (graph: RoadGraph, segment: number): number | undefined =>
  segmentsAt(graph.leaving, graph.toNode[segment]!).find(
    (other) => other !== segment && isReverseOf(graph, segment, other),
  );

export const lengthOfM = (graph: RoadGraph, segments: readonly number[]): number =>
  segments.reduce((sum, segment) => sum + graph.lengthM[segment]!, 0);

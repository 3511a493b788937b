// A SUMO model as the road network that the server would hold for the same streets.
import { cutLine, lineLengthM, offsetBy, type LonLat } from '@traffic/core/geo';
import { bearingOf, buildGraph, endOf, followRoad, roadClasses } from '@traffic/core/graph';
import type { JunctionSite, RoadNetwork, SegmentDraft } from '@traffic/core/graph';
import { lanesInside } from './model';
import type { SumoEdge, SumoLane, SumoLink, SumoModel } from './model';
import type { SumoSignal } from './signals';

export interface SumoRoadNetwork extends RoadNetwork {
  /** In driving order. The turns between edges are segments too, so that a banned turn does not exist. */
  segmentsOfEdge: Map<string, number[]>;
  /** From the model's own metres. */
  placeOf(x: number, y: number): LonLat;
}

const SEGMENT_M = 50;
const APPROACH_M = 350;
/** Any place on Earth serves, since only distances and directions matter. */
const ANCHOR: LonLat = [29, 41];

const middleOf = <Item>(items: Item[]): Item => items[Math.floor(items.length / 2)]!;

/** The junctions and their approaches are in the order of `signals`. */
export function roadNetworkOf(model: SumoModel, signals: SumoSignal[]): SumoRoadNetwork {
  const edges = [...model.edges.values()].filter(({ kind, lanes }) => kind === 'normal' && lanes.length > 0);
  const [originX, originY] = edges[0]?.lanes[0]!.shape[0] ?? [0, 0];
  const placeOf = (x: number, y: number) => offsetBy(ANCHOR, x - originX, y - originY);
  const lineOf = (lane: SumoLane) => lane.shape.map(([x, y]) => placeOf(x, y));
  const isTurn = ({ to, turn }: SumoLink) => to.edge.kind === 'normal' && turn !== 't';
  // Pavements and cycle lanes join nothing but their own kind.
  const carriagewayOf = ({ lanes }: SumoEdge) => {
    const driven = lanes.filter(({ incoming, outgoing }) => [...incoming, ...outgoing].some(isTurn));
    return driven.length > 0 ? driven : lanes;
  };

  const drafts: SegmentDraft[] = [];
  let nodeCount = 0;
  const add = (edge: SumoEdge, providerId: string, points: LonLat[], fromNode: number, toNode: number) => {
    const lanes = carriagewayOf(edge);
    const limitKmh = Math.round(3.6 * middleOf(lanes).speedLimitMs);
    const roadClass = roadClasses.find((name) => edge.type.startsWith(`highway.${name}`)) ?? 'tertiary';
    // An import from OpenStreetMap numbers the parts of one street after a #, and its other direction with a minus.
    const roadName = edge.id.replace(/^-|#.*$/g, '');
    const lengthM = Math.max(0.1, lineLengthM(points));
    const road = { roadName, roadClass, limitKmh, freeFlowKmh: limitKmh, lanes: lanes.length, flags: 0 };
    return drafts.push({ ...road, providerId, points, fromNode, toNode, lengthM }) - 1;
  };

  const segmentsOfEdge = new Map<string, number[]>();
  for (const edge of edges) {
    const line = lineOf(middleOf(carriagewayOf(edge)));
    const count = Math.max(1, Math.ceil(lineLengthM(line) / SEGMENT_M));
    const cutsM = Array.from({ length: count - 1 }, (_, cut) => ((cut + 1) * lineLengthM(line)) / count);
    const pieces = cutLine(line, cutsM).map((points, piece) =>
      add(edge, `${edge.id}/${piece}`, points, nodeCount, ++nodeCount),
    );
    segmentsOfEdge.set(edge.id, pieces);
    nodeCount++;
  }
  const lastOf = (edge: SumoEdge) => segmentsOfEdge.get(edge.id)!.at(-1)!;
  for (const edge of edges) {
    const turns = edge.lanes.flatMap(({ outgoing }) => outgoing.filter(isTurn));
    for (const onto of new Set(turns.map(({ to }) => to.edge))) {
      const turn = middleOf(turns.filter(({ to }) => to.edge === onto));
      const points = [lineOf(turn.from).at(-1)!, ...lanesInside(turn).flatMap(lineOf), lineOf(turn.to)[0]!];
      const first = segmentsOfEdge.get(onto.id)![0]!;
      add(onto, `${edge.id}>${onto.id}`, points, drafts[lastOf(edge)]!.toNode, drafts[first]!.fromNode);
    }
  }

  const stopLines = signals.map(({ approaches }) => approaches.map(({ edge }) => lastOf(edge)));
  const graph = buildGraph(
    drafts,
    stopLines.flat().map((segment) => drafts[segment]!.toNode),
  );
  const junctions = stopLines.map((segments, index): JunctionSite => ({
    name: signals[index]!.id,
    location: segments[0] === undefined ? ANCHOR : endOf(graph, segments[0]),
    nodes: segments.map((segment) => graph.toNode[segment]!),
    approaches: segments.map((segment) => ({
      name: drafts[segment]!.roadName,
      bearingDeg: bearingOf(graph, segment),
      segments: [segment, ...followRoad(graph, segment, 'upstream', APPROACH_M)],
    })),
  }));
  return { graph, junctions, segmentsOfEdge, placeOf };
}

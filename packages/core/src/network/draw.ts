// Adds a road drawn on the map, joined to the roads that it touches.
import { cutLine, lineLengthM, nearestOnLine, type LonLat } from '../geo';
import {
  draftOf,
  findTexts,
  hasFlag,
  providerIdOf,
  reverseOf,
  type Revision,
  type RoadGraph,
  type SegmentDraft,
} from '../graph';
import { Refusal } from '../text';
import { cutRoad, isTooShort, shapeId, tidyLine, wholeMetres } from './cut';
import { networkLimits } from './limits';
import { refusalMessages } from './messages';
import { NodeTable } from './node-table';
import { liesOnRoad } from './overlap';
import { classDefaults } from './road-tags';
import { ON_ROAD_M, snapToRoad, withCrossings } from './snap';
import type { Carriageway } from './survey';

export interface RoadSketch extends Partial<Omit<Carriageway, 'flags'>> {
  points: LonLat[];
  twoWay: boolean;
  joinsCrossings: boolean;
}

export interface Drawing {
  revision: Revision;
  /** The new road's segments, each direction in driving order. */
  drawn: number[];
  /** Segments that it joins in the middle. The longest part of each keeps its number, id and history. */
  split: number[];
}

function carriagewayOf({ roadName = '', roadClass = 'unclassified', ...given }: RoadSketch): Carriageway {
  const { limitKmh = classDefaults[roadClass].limitKmh, lanes = classDefaults[roadClass].lanes } = given;
  return { roadName, roadClass, limitKmh, lanes, freeFlowKmh: given.freeFlowKmh ?? limitKmh, flags: 0 };
}

/** Longest part first. */
function splitAt(whole: SegmentDraft, joints: Map<number, LonLat>): SegmentDraft[] {
  const cuts = [...joints]
    .map(([node, point]) => ({ node, point, alongM: nearestOnLine(whole.points, point).alongM }))
    .sort((a, b) => a.alongM - b.alongM);
  let usedM = 0;
  const parts = cutLine(
    whole.points,
    cuts.map(({ alongM }) => alongM),
  ).map((piece, index) => {
    const [from, to] = [cuts[index - 1], cuts[index]];
    const points = tidyLine([from?.point ?? piece[0]!, ...piece.slice(1, -1), to?.point ?? piece.at(-1)!]);
    const lengthM = wholeMetres((to?.alongM ?? whole.lengthM) - usedM);
    usedM += lengthM;
    const ends = { fromNode: from?.node ?? whole.fromNode, toNode: to?.node ?? whole.toNode };
    return { ...whole, ...ends, points, lengthM, providerId: shapeId(points) };
  });
  return parts.sort((a, b) => b.lengthM - a.lengthM);
}

/** New numbers, except that a deleted segment drawn again gets back its number and its history. */
function numbersFor(graph: RoadGraph, drafts: SegmentDraft[]): number[] {
  const ids = drafts.map(({ providerId }) => providerId);
  const known = findTexts(graph.providerIds, ids);
  const doubled = new Set(ids).size < ids.length;
  if (doubled || [...known.values()].some((segment) => !hasFlag(graph, segment, 'archived'))) {
    throw new Refusal('conflict', refusalMessages.roadExists, 'points');
  }
  let next = graph.segmentCount;
  const numbers = ids.map((id) => known.get(id) ?? next++);
  if (next > networkLimits.segments) throw new Refusal('too_large', refusalMessages.tooManySegments);
  return numbers;
}

/** Where a segment may not be split, the road joins it at its nearer end instead. */
export function drawRoad(graph: RoadGraph, sketch: RoadSketch, maySplit?: (segment: number) => boolean): Drawing {
  if (lineLengthM(sketch.points) > networkLimits.drawnRoadM) {
    throw new Refusal('invalid', refusalMessages.roadTooLong, 'points');
  }
  const nodes = new NodeTable(graph.nodeCount);
  const joints = new Map<number, Map<number, LonLat>>();
  const join = (point: LonLat): LonLat => {
    const snap = snapToRoad(graph, point, ON_ROAD_M, maySplit);
    if (!snap) return point;
    nodes.breakAt(snap.point);
    if (snap.node !== undefined) nodes.claim(snap.point, snap.node);
    for (const side of snap.node === undefined ? [snap.segment, reverseOf(graph, snap.segment)] : []) {
      if (side !== undefined) joints.set(side, new Map(joints.get(side)).set(nodes.at(snap.point), snap.point));
    }
    return snap.point;
  };
  const points = tidyLine((sketch.joinsCrossings ? withCrossings(graph, sketch.points) : sketch.points).map(join));
  if (isTooShort(points)) throw new Refusal('invalid', refusalMessages.roadTooShort, 'points');
  for (const point of points) nodes.visit(point);

  const forward = carriagewayOf(sketch);
  const drafts = cutRoad({ points, forward, backward: sketch.twoWay ? forward : undefined }, nodes);
  const repeatedM = drafts.reduce((sum, draft) => sum + (liesOnRoad(graph, draft.points) ? draft.lengthM : 0), 0);
  if (repeatedM > lineLengthM(points) / 2) throw new Refusal('conflict', refusalMessages.roadExists, 'points');

  const drawnCount = drafts.length;
  const revision = new Map<number, SegmentDraft>();
  for (const [segment, at] of joints) {
    const [longest, ...rest] = splitAt(draftOf(graph, segment), at);
    revision.set(segment, { ...longest!, providerId: providerIdOf(graph, segment) });
    drafts.push(...rest);
  }
  const numbers = numbersFor(graph, drafts);
  numbers.forEach((segment, index) => revision.set(segment, drafts[index]!));
  return { revision, drawn: numbers.slice(0, drawnCount), split: [...joints.keys()] };
}

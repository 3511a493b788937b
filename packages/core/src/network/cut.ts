// Cuts a stretch of road between two crossings into directed segments of 50 m.
import { cutLine, lineLengthM, type LonLat } from '../geo';
import { segmentFlags, type SegmentDraft } from '../graph';
import { onGrid, STEPS_PER_DEGREE, withoutRepeats } from './position';
import type { Carriageway, SurveyedRoad } from './survey';

export const SEGMENT_LENGTH_M = 50;

/** Rounded before cutting, so that 100.0000001 m gives two pieces and not three. */
export const wholeMetres = (lengthM: number): number => Math.max(1, Math.round(lengthM));

/** Under a metre, allowing for the centimetre to which positions are kept. */
export const isTooShort = (line: readonly LonLat[]): boolean => lineLengthM(line) < 0.99;

/**
 * An id made from the shape alone, so that a road keeps its ids in every format and in next year's extract.
 * Two multiplicative hashes give 62 bits: two of a million segments collide in one network out of nine million.
 */
export function shapeId(points: readonly LonLat[]): string {
  let [high, low] = [0x2545f491, 0x6a09e667];
  for (const point of points) {
    for (const degrees of point) {
      const steps = Math.round(degrees * STEPS_PER_DEGREE);
      high = Math.imul(high ^ steps, 0x9e3779b1);
      high ^= high >>> 15;
      low = Math.imul(low + steps, 0x85ebca6b) ^ high;
      low ^= low >>> 13;
    }
  }
  const letters = (hash: number) => (hash >>> 1).toString(36).padStart(6, '0');
  // The leading letter keeps a spreadsheet from reading the id as a number.
  return `s${letters(high)}${letters(low)}`;
}

/** A line as a graph holds it: on the grid, with no repeats, and never fewer than two points. */
export function tidyLine(line: readonly LonLat[]): LonLat[] {
  const points = withoutRepeats(line.map(onGrid));
  return points.length > 1 ? points : [points[0]!, points[0]!];
}

export const draftAlong = (
  { roadName, roadClass, limitKmh, freeFlowKmh, lanes, flags }: Carriageway,
  providerId: string,
  points: LonLat[],
  fromNode: number,
  toNode: number,
  lengthM: number,
): SegmentDraft => ({
  providerId,
  roadName,
  points,
  fromNode,
  toNode,
  lengthM,
  freeFlowKmh,
  limitKmh,
  lanes,
  roadClass,
  flags,
});

interface Chains {
  forward: SegmentDraft[];
  /** In its own direction of travel. It mirrors the forward chain, node for node. */
  backward: SegmentDraft[];
}

function cutStretch(
  { points, forward, backward }: Omit<SurveyedRoad, 'source'>,
  [fromNode, toNode]: [number, number],
  newNode: () => number,
): Chains {
  const lengthM = wholeMetres(lineLengthM(points));
  const cutsM: number[] = [];
  for (let cutM = SEGMENT_LENGTH_M; cutM < lengthM; cutM += SEGMENT_LENGTH_M) cutsM.push(cutM);
  const nodes = [fromNode, ...cutsM.map(newNode), toNode];
  const chains: Chains = { forward: [], backward: [] };
  cutLine(points, cutsM).forEach((piece, index) => {
    const pieceM = Math.min(SEGMENT_LENGTH_M, lengthM - index * SEGMENT_LENGTH_M);
    const add = (chain: SegmentDraft[], side: Carriageway, line: LonLat[], from: number, to: number) => {
      const draft = draftAlong(side, shapeId(line), line, from, to, pieceM);
      if (forward && backward) draft.flags |= segmentFlags.twoWay;
      chain.push(draft);
    };
    const line = tidyLine(piece);
    if (forward) add(chains.forward, forward, line, nodes[index]!, nodes[index + 1]!);
    if (backward) add(chains.backward, backward, line.toReversed(), nodes[index + 1]!, nodes[index]!);
  });
  chains.backward.reverse();
  return chains;
}

/** Cuts a whole road, with a node at both ends and wherever `breaksAt` says. Each direction comes out in driving order. */
export function cutRoad(
  road: Omit<SurveyedRoad, 'source'>,
  nodes: { breaksAt(point: LonLat): boolean; at(point: LonLat): number; create(): number },
): SegmentDraft[] {
  const { points } = road;
  const stretches: Chains[] = [];
  for (let from = 0, to = 1; to < points.length; to++) {
    if (to < points.length - 1 && !nodes.breaksAt(points[to]!)) continue;
    const ends: [number, number] = [nodes.at(points[from]!), nodes.at(points[to]!)];
    stretches.push(cutStretch({ ...road, points: points.slice(from, to + 1) }, ends, () => nodes.create()));
    from = to;
  }
  return [...stretches.flatMap(({ forward }) => forward), ...stretches.reverse().flatMap(({ backward }) => backward)];
}

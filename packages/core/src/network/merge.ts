// Lays an imported network over the stored one. A segment whose id is known keeps its number, and so its history.
import {
  draftOf,
  endOf,
  hasFlag,
  plainColumns,
  pointsOf,
  segmentFlags,
  startOf,
  textsOf,
  type Revision,
  type RoadGraph,
  type SegmentDraft,
} from '../graph';
import { Refusal } from '../text';
import { shapeId } from './cut';
import { networkLimits } from './limits';
import { refusalMessages } from './messages';
import { liesOnRoad } from './overlap';
import { placeKey, samePlace } from './position';

export interface Merge {
  revision: Revision;
  /** The stored number of each node in the file. */
  nodeOf: Int32Array;
  added: number;
  updated: number;
  unchanged: number;
  archived: number[];
}

const segmentEnds = [
  { column: 'fromNode', placeOf: startOf },
  { column: 'toNode', placeOf: endOf },
] as const;

/** A node is the stored one at the same end of the same segment, or else the one at the same place, or else new. */
function matchNodes(stored: RoadGraph, file: RoadGraph, knownAs: (number | undefined)[]): Int32Array {
  const nodeOf = new Int32Array(file.nodeCount).fill(-1);
  const taken = new Uint8Array(stored.nodeCount);
  const match = (node: number, storedNode: number | undefined) => {
    if (nodeOf[node] !== -1 || storedNode === undefined || taken[storedNode]) return;
    nodeOf[node] = storedNode;
    taken[storedNode] = 1;
  };
  for (const { column, placeOf } of segmentEnds) {
    knownAs.forEach((known, segment) => {
      if (known === undefined || !samePlace(placeOf(stored, known), placeOf(file, segment))) return;
      match(file[column][segment]!, stored[column][known]);
    });
  }
  const byPlace = new Map<string, number>();
  for (const { column, placeOf } of segmentEnds) {
    stored[column].forEach((node, segment) => {
      if (!taken[node] && !hasFlag(stored, segment, 'archived')) byPlace.set(placeKey(placeOf(stored, segment)), node);
    });
  }
  let next = stored.nodeCount;
  for (const { column, placeOf } of segmentEnds) {
    file[column].forEach((node, segment) => {
      if (nodeOf[node] === -1 && byPlace.size > 0) match(node, byPlace.get(placeKey(placeOf(file, segment))));
    });
  }
  return nodeOf.map((node) => (node === -1 ? next++ : node));
}

const sameFacts = (a: SegmentDraft, b: SegmentDraft) =>
  a.roadName === b.roadName && a.roadClass === b.roadClass && plainColumns.every((column) => a[column] === b[column]);

/**
 * A stored segment that the file lacks is archived when the file has put another in its place, so that no road
 * is there twice. With `replace` it is archived in any case.
 */
export function mergeGraphs(stored: RoadGraph, file: RoadGraph, replace: boolean): Merge {
  const numbers = new Map(textsOf(stored.providerIds).map((id, segment) => [id, segment]));
  const knownAs = textsOf(file.providerIds).map((id) => numbers.get(id));
  const revision = new Map<number, SegmentDraft>();
  const merge: Merge = {
    revision,
    nodeOf: matchNodes(stored, file, knownAs),
    added: 0,
    updated: 0,
    unchanged: 0,
    archived: [],
  };
  const inFile = new Uint8Array(stored.segmentCount);
  const newlyPlaced = new Uint8Array(file.segmentCount);
  let next = stored.segmentCount;

  knownAs.forEach((known, segment) => {
    const draft = draftOf(file, segment);
    draft.fromNode = merge.nodeOf[draft.fromNode]!;
    draft.toNode = merge.nodeOf[draft.toNode]!;
    if (known !== undefined) inFile[known] = 1;
    const before = known === undefined || hasFlag(stored, known, 'archived') ? undefined : draftOf(stored, known);
    const inPlace = before !== undefined && shapeId(before.points) === shapeId(draft.points);
    const outcome = !before ? 'added' : inPlace && sameFacts(before, draft) ? 'unchanged' : 'updated';
    merge[outcome]++;
    if (!inPlace) newlyPlaced[segment] = 1;
    if (outcome !== 'unchanged') revision.set(known ?? next++, draft);
  });
  if (next > networkLimits.segments) throw new Refusal('too_large', refusalMessages.tooManySegments);

  for (let segment = 0; segment < stored.segmentCount; segment++) {
    if (inFile[segment] || hasFlag(stored, segment, 'archived')) continue;
    if (!replace && !liesOnRoad(file, pointsOf(stored, segment), (other) => newlyPlaced[other] === 1)) continue;
    merge.archived.push(segment);
    revision.set(segment, { ...draftOf(stored, segment), flags: stored.flags[segment]! | segmentFlags.archived });
  }
  return merge;
}

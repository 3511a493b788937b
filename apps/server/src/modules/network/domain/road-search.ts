// Finds roads by name. A city has many streets of one name, so each stretch that lies apart is its own result.
import type { Steps } from '@traffic/core/collections';
import { boundsAround, boundsOf, boundsOverlap, distanceM, type Bounds, type LonLat } from '@traffic/core/geo';
import { boundsOfSegment, hasFlag, roadClasses, startOf, type RoadGraph } from '@traffic/core/graph';
import { searchKey } from '@traffic/core/text';

const SAME_ROAD_GAP_M = 400;
const SEGMENTS_PER_STEP = 32_768;

export interface FoundRoad {
  name: string;
  segment: number;
  location: LonLat;
  bounds: Bounds;
  lengthM: number;
}

interface Stretch {
  segments: number[];
  bounds: Bounds;
}

type Catalogue = { nameIndex: number; key: string }[];
const catalogues = new WeakMap<Uint32Array, Catalogue>();

function* visitSegmentsInUse(graph: RoadGraph, visit: (segment: number) => void): Steps<void> {
  for (let first = 0; first < graph.segmentCount; first += SEGMENTS_PER_STEP) {
    const end = Math.min(graph.segmentCount, first + SEGMENTS_PER_STEP);
    for (let segment = first; segment < end; segment++) if (!hasFlag(graph, segment, 'archived')) visit(segment);
    yield;
  }
}

/** The names in use, most important road first. */
function* catalogueOf(graph: RoadGraph): Steps<Catalogue> {
  const known = catalogues.get(graph.nameIndex);
  if (known) return known;
  const rank = new Uint8Array(graph.names.length).fill(roadClasses.length);
  const count = new Uint32Array(graph.names.length);
  yield* visitSegmentsInUse(graph, (segment) => {
    const name = graph.nameIndex[segment]!;
    rank[name] = Math.min(rank[name]!, graph.roadClass[segment]!);
    count[name]!++;
  });
  const catalogue: Catalogue = [];
  for (const [nameIndex, name] of graph.names.entries()) {
    const key = searchKey(name);
    if (key !== '' && count[nameIndex]! > 0) catalogue.push({ nameIndex, key });
    yield;
  }
  catalogue.sort((a, b) => rank[a.nameIndex]! - rank[b.nameIndex]! || count[b.nameIndex]! - count[a.nameIndex]!);
  catalogues.set(graph.nameIndex, catalogue);
  return catalogue;
}

function stretchesOf(graph: RoadGraph, segments: number[]): Stretch[] {
  let stretches: Stretch[] = [];
  for (const segment of segments) {
    const around = boundsAround(startOf(graph, segment), SAME_ROAD_GAP_M);
    const [first, ...others] = stretches.filter(({ bounds }) => boundsOverlap(bounds, around));
    const stretch = first ?? { segments: [], bounds: boundsOf([]) };
    if (!first) stretches.push(stretch);
    if (others.length > 0) stretches = stretches.filter((other) => !others.includes(other));
    for (const member of [segment, ...others.flatMap((other) => other.segments)]) {
      stretch.segments.push(member);
      boundsOfSegment(graph, member, stretch.bounds);
    }
  }
  return stretches.sort((a, b) => b.segments.length - a.segments.length);
}

function describe(graph: RoadGraph, name: string, { segments, bounds }: Stretch): FoundRoad {
  const centre: LonLat = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  let [segment, nearestM, lengthM] = [segments[0]!, Infinity, 0];
  for (const member of segments) {
    const awayM = distanceM(centre, startOf(graph, member));
    if (awayM < nearestM) [segment, nearestM] = [member, awayM];
    lengthM += graph.lengthM[member]! / (hasFlag(graph, member, 'twoWay') ? 2 : 1);
  }
  return { name, segment, location: startOf(graph, segment), bounds, lengthM };
}

/** Every word typed must be in the name. Names that begin with the text come first; with no text, the main roads. */
export function* searchRoads(graph: RoadGraph, text: string, limit: number): Steps<FoundRoad[]> {
  const typed = searchKey(text);
  const words = typed.split(/\s+/);
  const matches = (yield* catalogueOf(graph)).filter(({ key }) => words.every((word) => key.includes(word)));
  const best = matches
    .sort((a, b) => Number(b.key.startsWith(typed)) - Number(a.key.startsWith(typed)))
    .slice(0, limit);
  const segmentsByName = new Array<number[] | undefined>(graph.names.length);
  for (const { nameIndex } of best) segmentsByName[nameIndex] = [];
  yield* visitSegmentsInUse(graph, (segment) => segmentsByName[graph.nameIndex[segment]!]?.push(segment));
  const found: FoundRoad[] = [];
  for (const { nameIndex } of best) {
    for (const stretch of stretchesOf(graph, segmentsByName[nameIndex]!))
      found.push(describe(graph, graph.names[nameIndex]!, stretch));
    if (found.length >= limit) break;
    yield;
  }
  return found.slice(0, limit);
}

// Finds roads by name. A city has many streets of one name, so each stretch that lies apart is its own result.
import { boundsAround, boundsOf, boundsOverlap, distanceM, type Bounds, type LonLat } from '@traffic/core/geo';
import { boundsOfSegment, hasFlag, roadClasses, startOf, type RoadGraph } from '@traffic/core/graph';
import { searchKey } from '@traffic/core/text';

const SAME_ROAD_GAP_M = 400;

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

const catalogues = new WeakMap<Uint32Array, { nameIndex: number; key: string }[]>();

/** The names in use, most important road first. */
function catalogueOf(graph: RoadGraph) {
  const known = catalogues.get(graph.nameIndex);
  if (known) return known;
  const rank = new Uint8Array(graph.names.length).fill(roadClasses.length);
  const count = new Uint32Array(graph.names.length);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (hasFlag(graph, segment, 'archived')) continue;
    const name = graph.nameIndex[segment]!;
    rank[name] = Math.min(rank[name]!, graph.roadClass[segment]!);
    count[name]!++;
  }
  const catalogue = graph.names
    .map((name, nameIndex) => ({ nameIndex, key: searchKey(name) }))
    .filter(({ nameIndex, key }) => key !== '' && count[nameIndex]! > 0)
    .sort((a, b) => rank[a.nameIndex]! - rank[b.nameIndex]! || count[b.nameIndex]! - count[a.nameIndex]!);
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
export function searchRoads(graph: RoadGraph, text: string, limit: number): FoundRoad[] {
  const typed = searchKey(text);
  const words = typed.split(/\s+/);
  const matches = catalogueOf(graph).filter(({ key }) => words.every((word) => key.includes(word)));
  const best = matches
    .sort((a, b) => Number(b.key.startsWith(typed)) - Number(a.key.startsWith(typed)))
    .slice(0, limit);
  const segmentsByName = new Array<number[] | undefined>(graph.names.length);
  for (const { nameIndex } of best) segmentsByName[nameIndex] = [];
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (!hasFlag(graph, segment, 'archived')) segmentsByName[graph.nameIndex[segment]!]?.push(segment);
  }
  return best
    .flatMap(({ nameIndex }) =>
      stretchesOf(graph, segmentsByName[nameIndex]!).map((stretch) =>
        describe(graph, graph.names[nameIndex]!, stretch),
      ),
    )
    .slice(0, limit);
}

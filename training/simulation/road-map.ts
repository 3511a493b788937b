// A simulated city's streets as the platform would import them: cut into 50 m segments.
import { buildGraph, segmentFlags, type LonLat, type RoadGraph, type SegmentDraft } from '@traffic/core/graph';
import type { City } from './city';
import type { Obstacle } from './obstacles';

export const PIECE_M = 50;
const METRES_PER_DEGREE = 111_195;
const kindFlags = {
  'one-way': 0,
  'two-way': segmentFlags.twoWay,
  link: segmentFlags.link,
  roundabout: segmentFlags.roundabout,
};

export interface RoadMap {
  graph: RoadGraph;
  lengthsM: number[];
  /** The segment at a distance along a street. */
  segmentAt(street: number, atM: number): number;
  /** SUMO measures along lanes, which stop short of junctions. */
  alongStreetM(street: number, lanePositionM: number): number;
}

export function roadMapOf({ layout: { crossings, streets }, network }: City): RoadMap {
  const drafts: SegmentDraft[] = [];
  const [firstSegments, lengthsM] = [[] as number[], [] as number[]];
  let nodeCount = crossings.length;
  for (const { from, to, lanes, limitKmh, roadClass, kind } of streets) {
    const [start, end] = [crossings[from]!, crossings[to]!];
    const lengthM = Math.round(Math.hypot(end.xM - start.xM, end.yM - start.yM));
    const pointAt = (atM: number): LonLat => [
      (start.xM + ((end.xM - start.xM) * atM) / lengthM) / METRES_PER_DEGREE,
      (start.yM + ((end.yM - start.yM) * atM) / lengthM) / METRES_PER_DEGREE,
    ];
    firstSegments.push(drafts.length);
    lengthsM.push(lengthM);
    for (let atM = 0, fromNode = from; atM < lengthM; atM += PIECE_M) {
      const toM = Math.min(lengthM, atM + PIECE_M);
      const toNode = toM === lengthM ? to : nodeCount++;
      const shape = { points: [pointAt(atM), pointAt(toM)], fromNode, toNode, lengthM: toM - atM };
      const road = { roadName: '', freeFlowKmh: limitKmh, limitKmh, lanes, roadClass, flags: kindFlags[kind] };
      drafts.push({ providerId: String(drafts.length), ...shape, ...road });
      fromNode = toNode;
    }
  }
  return {
    graph: buildGraph(
      drafts,
      crossings.flatMap(({ signalled }, node) => (signalled ? node : [])),
    ),
    lengthsM,
    segmentAt: (street, atM) => firstSegments[street]! + Math.floor(Math.min(atM, lengthsM[street]! - 0.01) / PIECE_M),
    alongStreetM(street, lanePositionM) {
      const spareM = lengthsM[street]! - network[street]!.laneLengthM;
      return Math.max(0, Math.min(lengthsM[street]!, lanePositionM + spareM / 2));
    },
  };
}

/** In driving order. */
export function segmentsUnder(map: RoadMap, { street, positionM, lengthM }: Obstacle): number[] {
  const first = map.segmentAt(street, map.alongStreetM(street, positionM - 1));
  const last = map.segmentAt(street, map.alongStreetM(street, positionM + lengthM));
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

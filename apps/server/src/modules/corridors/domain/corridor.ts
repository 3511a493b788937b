// A corridor: what its supervisor entered, and where that puts it on the road network.
import type { CorridorInput } from '@traffic/contract/corridors';
import type { RoadGraph } from '@traffic/core/graph';
import type { CorridorRoute } from './corridor-route';
import type { Leg } from './legs';

/** Taken for a stretch between two junctions that has no mapped road. */
const UNMAPPED_KMH = 50;

export interface CorridorRecord extends CorridorInput {
  id: string;
  version: number;
  coordinationOn: boolean;
}

export interface Corridor extends CorridorRecord {
  route: CorridorRoute;
  /** From the first junction to the last, and back, in driving order. */
  segments: number[];
  reverseSegments: number[];
}

export const corridorOn = (record: CorridorRecord, route: CorridorRoute): Corridor => ({
  ...record,
  route,
  segments: route.outbound.flatMap(({ segments }) => segments),
  reverseSegments: route.inbound.toReversed().flatMap(({ segments }) => segments),
});

export const driveSec = (lengthM: number, speedKmh: number): number => (3.6 * lengthM) / speedKmh;

export const freeFlowSecOf = (graph: RoadGraph, { segments, lengthM }: Leg): number =>
  segments.length === 0
    ? driveSec(lengthM, UNMAPPED_KMH)
    : segments.reduce((total, segment) => total + driveSec(graph.lengthM[segment]!, graph.freeFlowKmh[segment]!), 0);

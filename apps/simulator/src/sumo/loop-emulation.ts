// Induction loops worked out from vehicle positions: one at each stop line, and one up to 50 m before it.
import type { LoopReading } from '@traffic/core/plans';
import type { ApproachZone } from './approach-zone';

const LOOP_LENGTH_M = 2.5;
const ADVANCE_M = 50;
/** Vehicles enter a model a little way into its first lane, and would miss a loop at the very start. */
const ENTRY_MARGIN_M = 12;

/** One vehicle's last second: the distance of its front from the stop line before and after, negative past it. */
export interface Movement {
  lane: number;
  fromM: number;
  toM: number;
  lengthM: number;
}

export type LoopPlace = Pick<LoopReading, 'lane' | 'distanceM'>;

export function loopPlacesOf({ edge, lanes }: ApproachZone): LoopPlace[] {
  const places = new Map<string, LoopPlace>();
  for (const stopLane of edge.lanes.filter((lane) => lanes.has(lane))) {
    let lane = stopLane;
    while (lanes.get(lane)!.startM < ADVANCE_M + ENTRY_MARGIN_M) {
      const ways = lane.incoming.filter(({ from }) => (lanes.get(from)?.startM ?? 0) > lanes.get(lane)!.startM);
      const way = ways.find(({ turn }) => turn === 's') ?? ways[0];
      if (!way) break;
      lane = way.from;
    }
    const wantedM = Math.min(ADVANCE_M, lanes.get(lane)!.startM - ENTRY_MARGIN_M);
    // A loop lies wholly on one lane, and never inside a side junction.
    while (lane !== stopLane && (lane.edge.kind === 'internal' || lanes.get(lane)!.startM - lane.lengthM > wantedM)) {
      const ways = lane.outgoing.filter(({ next }) => (lanes.get(next)?.startM ?? Infinity) < lanes.get(lane)!.startM);
      const way = ways.find(({ turn }) => turn === 's') ?? ways[0];
      if (!way) break;
      lane = way.next;
    }
    const distanceM = Math.floor(Math.min(wantedM, lanes.get(lane)!.startM - LOOP_LENGTH_M));
    const both = [
      { lane: lanes.get(stopLane)!.lane, distanceM: 0 },
      { lane: lanes.get(lane)!.lane, distanceM },
    ];
    for (const place of distanceM >= 10 ? both : both.slice(0, 1)) places.set(JSON.stringify(place), place);
  }
  return [...places.values()];
}

/** `laneAt` says in which lane a movement passed a loop. */
export function readLoop(place: LoopPlace, movements: Movement[], laneAt: (movement: Movement) => number): LoopReading {
  const entryM = place.distanceM + LOOP_LENGTH_M;
  let [count, occupancy] = [0, 0];
  for (const movement of movements) {
    const { fromM, toM, lengthM } = movement;
    const clearM = place.distanceM - lengthM;
    if (toM > entryM || fromM < clearM || laneAt(movement) !== place.lane) continue;
    if (fromM > entryM) count++;
    occupancy += fromM <= toM ? 1 : (Math.min(fromM, entryM) - Math.max(toM, clearM)) / (fromM - toM);
  }
  return { ...place, count, occupancy: Math.min(1, occupancy) };
}

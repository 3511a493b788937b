// Junctions a few metres apart. A turner who gives way at each end of the road between them can lock both for good,
// as each is blocked by the tail of the other's queue. So a turner who waits there gets a protected green.
import type { ApproachTraffic } from './approach-traffic';
import type { JunctionModel } from './junction-model';
import type { Feeder } from './platoons';
import { STANDING_MS } from './standing-vehicles';

/** From stop line to stop line. Such a road stores about three cars a lane. */
const CLOSE_M = 50;

/** For each vehicle that waits on a road from a close neighbour, or inside the junction, the groups that it may want. */
export function waitingBetween(feeders: Feeder[], { vehicles, inside, paths }: ApproachTraffic): number[][] {
  if (!feeders.some(({ distanceM }) => distanceM <= CLOSE_M)) return [];
  const standing = vehicles.filter(({ speedMs }) => speedMs < STANDING_MS);
  return [...inside.map((group) => [group]), ...standing.map(({ lane }) => paths[lane]!.groups)];
}

/** The `wanted` phase, unless it would make one of those give way and another phase would not. */
export function protectingPhase({ lamps }: JunctionModel, waiting: number[][], wanted: number): number {
  const givingWay = waiting.find((groups) => groups.every((group) => lamps[wanted]![group] === 'permissive'));
  if (!givingWay) return wanted;
  const phase = lamps.findIndex((shown) => givingWay.every((group) => shown[group] === 'protected'));
  return phase < 0 ? wanted : phase;
}

// Where vehicles go from each lane of an approach, learned from those that went before.
import { lanePathsOf, type ApproachLayout } from '../plans';

/** Nearer than this, drivers have mostly chosen their lane. */
const CHOSEN_WITHIN_M = 45;
const MEMORY_VEHICLES = 120;
/** In vehicles: how much the lane markings count before anything has been seen. */
const PRIOR_VEHICLES = 2;

/** A place is a lane, near the stop line or far from it. */
export const placeOf = (lane: number, distanceM: number) => 2 * lane + (distanceM < CHOSEN_WITHIN_M ? 0 : 1);

export class TurningShares {
  /** The approach's signal groups. A turn is an index into them. */
  readonly groups: number[];
  /** By place and turn. What is missing from 1 turns off or parks before the stop line. */
  readonly shares: number[][];
  private readonly vehicles: number[];

  constructor(layout: ApproachLayout) {
    this.groups = [...new Set(layout.lanes.flatMap((lane) => lane.groups))];
    this.shares = lanePathsOf(layout).flatMap(({ groups: open }) => {
      const prior = this.groups.map((group) => (open.includes(group) ? 1 / open.length : 0));
      return [prior, [...prior]];
    });
    this.vehicles = this.shares.map(() => PRIOR_VEHICLES);
  }

  /** `group` is null for a vehicle that never reached the stop line. */
  learn(place: number, group: number | null): void {
    const vehicles = (this.vehicles[place] = Math.min(MEMORY_VEHICLES, this.vehicles[place]! + 1));
    const shares = this.shares[place]!;
    this.groups.forEach((candidate, turn) => {
      shares[turn]! += (Number(candidate === group) - shares[turn]!) / vehicles;
    });
  }
}

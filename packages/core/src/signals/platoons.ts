// What one junction tells the next: the vehicles that it has sent on, and those that it plans to send.
import type { ApproachTraffic } from './approach-traffic';
import { travelSec, type Inflow } from './expected-traffic';
import { RecentRate } from './recent-rate';
import { tuning } from './tuning';

const SENSING_RANGE_M = 200;
/** The past and the future each fill half of it. */
const RING_SEC = 128;
const PLAN_LIFE_SEC = 20;

/** Departures by signal group and second. */
export class Outflow {
  readonly flows: RecentRate[];
  private readonly ring: Float32Array;
  private nowSec = RING_SEC;
  private plannedAtSec = -Infinity;

  constructor(groups: number) {
    this.flows = Array.from({ length: groups }, () => new RecentRate());
    this.ring = new Float32Array(groups * RING_SEC);
  }

  /** One second has passed, in which vehicles of these groups left. */
  tick(departed: number[]): void {
    this.flows.forEach((flow, group) => {
      flow.tick();
      this.ring[this.slot(group, 0)] = this.ring[this.slot(group, RING_SEC / 2)] = 0;
    });
    for (const group of departed) {
      this.ring[this.slot(group, 0)]!++;
      this.flows[group]!.add();
    }
    this.nowSec++;
  }

  startPlan(): void {
    this.plannedAtSec = this.nowSec;
    for (let group = 0; group < this.flows.length; group++) {
      for (let sec = 0; sec < RING_SEC / 2; sec++) this.ring[this.slot(group, sec)] = 0;
    }
  }

  plan(group: number, inSec: number, vehicles: number): void {
    if (inSec < RING_SEC / 2) this.ring[this.slot(group, Math.floor(inSec))]! += vehicles;
  }

  /** Negative times are the past. A junction that is not planning is expected to send its usual flow. */
  at(group: number, inSec: number): number {
    const known = inSec < 0 || this.nowSec - this.plannedAtSec < PLAN_LIFE_SEC;
    return known && Math.abs(inSec) < RING_SEC / 2 ? this.ring[this.slot(group, inSec)]! : this.flows[group]!.perSec;
  }

  private slot(group: number, inSec: number): number {
    return group * RING_SEC + ((this.nowSec + inSec) % RING_SEC);
  }
}

export interface Feeder {
  outflow: Outflow;
  group: number;
  distanceM: number;
}

/** The vehicles from upstream that the approach's own sensor cannot see yet. */
export function inflowOf(feeders: Feeder[], { entrances, speedLimitMs }: ApproachTraffic): Inflow | null {
  if (feeders.length === 0 || !tuning.feed) return null;
  const fromM = Math.min(SENSING_RANGE_M, ...feeders.map(({ distanceM }) => distanceM)) - 20;
  const seenFlow = entrances.reduce((total, { distanceM, flow }) => total + (distanceM >= fromM ? flow.perSec : 0), 0);
  const sentFlow = feeders.reduce((total, { outflow, group }) => total + outflow.flows[group]!.perSec, 0);
  if (seenFlow === 0 || sentFlow === 0) return null;
  const arrivingShare = Math.min(1, seenFlow / sentFlow);
  const bySec = new Float64Array(tuning.horizonSec);
  for (const { outflow, group, distanceM } of feeders) {
    const tripSec = Math.round(travelSec(distanceM, speedLimitMs / 2, speedLimitMs));
    const hiddenSec = Math.round(Math.max(0, distanceM - SENSING_RANGE_M) / speedLimitMs);
    for (let sec = Math.max(0, tripSec - hiddenSec); sec < bySec.length; sec++) {
      bySec[sec]! += arrivingShare * outflow.at(group, sec - tripSec);
    }
  }
  return { bySec, fromM, explainedShare: Math.min(1, sentFlow / seenFlow) };
}

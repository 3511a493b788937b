// Decides whether to believe one sensor. It is distrusted by named rules: silent, stuck and chattering.
import type { LoopReading, TrackedVehicle } from '../plans';
import type { SetAsideSensor } from './control-types';

const SILENT_AFTER_SEC = 5;
/** Far longer than any red, so nothing real stands this still. */
const STUCK_ON_SEC = 300;
const STUCK_EMPTY_SEC = 4 * 3600;
/** A picture that claims movement, yet does not change. */
const FROZEN_SEC = 10;
/** No lane carries more than about one vehicle in 1.5 s for long. */
const MOST_PER_LANE_SEC = 1;
const CHATTER_ALLOWANCE = 25;

/** One loop, or one camera's whole picture. */
class Channel {
  private sameSec = 0;
  private signature = NaN;
  private excess = 0;
  private chattering = false;

  judge(signature: number, sameLimitSec: number, countPerLane: number): SetAsideSensor['reason'] | null {
    this.sameSec = signature === this.signature ? this.sameSec + 1 : 0;
    this.signature = signature;
    this.excess = Math.min(2 * CHATTER_ALLOWANCE, Math.max(0, this.excess + countPerLane - MOST_PER_LANE_SEC));
    this.chattering = this.excess > (this.chattering ? 0 : CHATTER_ALLOWANCE);
    return this.chattering ? 'chattering' : this.sameSec >= sameLimitSec ? 'stuck' : null;
  }
}

export class SensorHealth {
  /** Null until it has been heard: an approach with no such sensor has nothing to set aside. */
  private silentSec: number | null = null;
  private fault: SetAsideSensor['reason'] | null = null;
  private readonly channels = new Map<number, Channel>();
  private ids: number[] = [];

  get reason(): SetAsideSensor['reason'] | null {
    return (this.silentSec ?? 0) > SILENT_AFTER_SEC ? 'silent' : this.fault;
  }

  get usable(): boolean {
    return this.silentSec !== null && this.reason === null;
  }

  tick(): void {
    if (this.silentSec !== null) this.silentSec++;
  }

  hearVehicles(vehicles: TrackedVehicle[], lanes: number): void {
    let [signature, moving, added] = [0, false, 0];
    for (const { id, distanceM, speedKmh } of vehicles) {
      signature += id + distanceM + 1;
      moving ||= speedKmh > 10;
      if (!this.ids.includes(id)) added++;
    }
    const limitSec = vehicles.length === 0 ? STUCK_EMPTY_SEC : moving ? FROZEN_SEC : STUCK_ON_SEC;
    // After a gap, a whole queue comes into view at once.
    const addedPerLane = this.silentSec === 1 ? added / lanes : 0;
    this.ids = vehicles.map(({ id }) => id);
    this.fault = this.channel(0).judge(signature, limitSec, addedPerLane);
    this.silentSec = 0;
  }

  hearLoops(loops: LoopReading[]): void {
    this.fault = null;
    for (const { lane, distanceM, count, occupancy } of loops) {
      // One turning lane can be empty all day, so only a whole approach can be stuck empty.
      const limitSec = occupancy > 0 ? STUCK_ON_SEC : Infinity;
      const verdict = this.channel(1 + lane * 2000 + Math.abs(Math.round(distanceM))).judge(
        count + occupancy,
        limitSec,
        count,
      );
      this.fault ??= verdict;
    }
    const activity = loops.reduce((total, { count, occupancy }) => total + count + occupancy, 0);
    const verdict = this.channel(0).judge(activity, STUCK_EMPTY_SEC, 0);
    this.fault ??= verdict;
    this.silentSec = 0;
  }

  private channel(key: number): Channel {
    if (!this.channels.has(key)) this.channels.set(key, new Channel());
    return this.channels.get(key)!;
  }
}

// How quickly a queue leaves by each turn of an approach, learned from the gaps between departures.
import type { Lamp } from '../plans';
import { tuning } from './tuning';

const MEMORY_VEHICLES = 60;
const PRIOR_VEHICLES = 8;
/** A longer gap means that the queue was held up, which says nothing of its rate. */
const LONGEST_GAP_SEC = 5;

export class DischargeRates {
  /** By turn, on a protected green and when giving way. */
  readonly headwaySec: Record<'protected' | 'permissive', number[]>;
  private readonly vehicles: Record<'protected' | 'permissive', number[]>;
  /** By lane, when its last vehicle left. */
  private readonly lastSec: number[] = [];
  private nowSec = 0;

  constructor(turns: number) {
    const filled = (value: number) => Array<number>(turns).fill(value);
    this.headwaySec = { protected: filled(tuning.headwaySec), permissive: filled(1.3 * tuning.headwaySec) };
    this.vehicles = { protected: filled(PRIOR_VEHICLES), permissive: filled(PRIOR_VEHICLES) };
  }

  tick(): void {
    this.nowSec++;
  }

  learn(lane: number, turn: number, lamp: Lamp | undefined, queued: boolean): void {
    const gapSec = this.nowSec - (this.lastSec[lane] ?? -Infinity);
    this.lastSec[lane] = this.nowSec;
    if (!queued || gapSec > LONGEST_GAP_SEC || (lamp !== 'protected' && lamp !== 'permissive')) return;
    const vehicles = (this.vehicles[lamp][turn] = Math.min(MEMORY_VEHICLES, this.vehicles[lamp][turn]! + 1));
    this.headwaySec[lamp][turn]! += (Math.max(1, gapSec) - this.headwaySec[lamp][turn]!) / vehicles;
  }
}

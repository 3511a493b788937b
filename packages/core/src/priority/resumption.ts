// The calls that a restart cut, until their vehicles have made them again.
import type { DenialCause } from './call-queues';
import { SILENCE_SEC } from './fixes';

export interface CutCall {
  vehicleId: string;
  junctionId: string;
  headingDeg: number;
  wasServed: boolean;
}

const RESUME_WITHIN_SEC = 60;

export class Resumption {
  /** `cut` is oldest first. */
  constructor(
    private cut: readonly CutCall[] = [],
    private readonly startedAtMs = 0,
  ) {}

  /** A vehicle that has one is on its way, even if it is standing in a queue. */
  headingOf(vehicleId: string, nowMs: number): number | undefined {
    if (nowMs - this.startedAtMs >= RESUME_WITHIN_SEC * 1000) return undefined;
    return this.cut.findLast((call) => call.vehicleId === vehicleId)?.headingDeg;
  }

  /** Controllers and trackers come back in any order, which must neither deny a call nor let it jump the queue. */
  putsOff(vehicleId: string, junctionId: string, obstacle: DenialCause | null, nowMs: number): boolean {
    if (nowMs - this.startedAtMs >= SILENCE_SEC * 1000) return false;
    const here = this.cut.filter((call) => call.junctionId === junctionId);
    const own = here.findLast((call) => call.vehicleId === vehicleId);
    if (own && obstacle === 'no_contact') return true;
    return !own?.wasServed && here.some(({ wasServed }) => wasServed);
  }

  /** After a fix, the vehicle has called or gone by every junction but those that were put off. */
  heard(vehicleId: string, putOff: ReadonlySet<string>): void {
    this.cut = this.cut.filter((call) => call.vehicleId !== vehicleId || putOff.has(call.junctionId));
  }
}

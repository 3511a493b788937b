// Each junction's calls, first come, first served. Calls on the approach being served share its green.
import type { StopAhead } from './signal-map';

export type DenialCause = 'no_contact' | 'fault' | 'local_control' | 'unsupported';

export type EndCause =
  | DenialCause
  | 'passed'
  | 'turned_off'
  | 'gave_way'
  | 'tracker_silent'
  | 'time_limit'
  | 'waited_too_long'
  | 'vehicle_removed'
  | 'server_restart';

export interface Call {
  readonly vehicleId: string;
  readonly requestedAtMs: number;
  /** As of the last fix that was heading for it. */
  stop: StopAhead;
  arrivalSec: number;
  seenAtMs: number;
  /** When its turn came; null while it waits behind another approach. */
  servedAtMs: number | null;
  ended: { atMs: number; cause: EndCause } | null;
}

export const LONGEST_WAIT_SEC = 30;
export const LONGEST_PRIORITY_SEC = 90;

export class CallQueues {
  private readonly byJunction = new Map<string, Call[]>();
  private changed = new Set<Call>();

  /** Oldest first. */
  at(junctionId: string): readonly Call[] {
    return this.byJunction.get(junctionId) ?? [];
  }

  all(): Call[] {
    return [...this.byJunction.values()].flat();
  }

  /** The approach that should be green, or null when nobody is calling. */
  approachServed(junctionId: string): number | null {
    return this.at(junctionId).find((call) => call.servedAtMs !== null)?.stop.approach ?? null;
  }

  add(call: Call): void {
    const { junctionId } = call.stop;
    this.byJunction.set(junctionId, [...this.at(junctionId), call]);
    this.changed.add(call);
    this.serve(junctionId, call.requestedAtMs);
  }

  end(call: Call, cause: EndCause, nowMs: number): void {
    if (call.ended) return;
    const { junctionId } = call.stop;
    call.ended = { atMs: nowMs, cause };
    this.changed.add(call);
    const left = this.at(junctionId).filter((other) => other !== call);
    if (left.length > 0) this.byJunction.set(junctionId, left);
    else this.byJunction.delete(junctionId);
    this.serve(junctionId, nowMs);
  }

  expire(nowMs: number): void {
    for (const call of this.all()) {
      const { servedAtMs, requestedAtMs } = call;
      if (servedAtMs === null && nowMs - requestedAtMs >= LONGEST_WAIT_SEC * 1000) {
        this.end(call, 'waited_too_long', nowMs);
      } else if (servedAtMs !== null && nowMs - servedAtMs >= LONGEST_PRIORITY_SEC * 1000) {
        this.end(call, 'time_limit', nowMs);
      }
    }
  }

  /** The calls that were made, served or ended since this was last asked. */
  takeChanges(): Call[] {
    const changes = [...this.changed];
    this.changed = new Set();
    return changes;
  }

  private serve(junctionId: string, nowMs: number): void {
    const calls = this.at(junctionId);
    const approach = this.approachServed(junctionId) ?? calls[0]?.stop.approach;
    for (const call of calls) {
      if (call.servedAtMs !== null || call.stop.approach !== approach) continue;
      call.servedAtMs = nowMs;
      this.changed.add(call);
    }
  }
}

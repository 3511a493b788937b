// One device as the centre knows it: its link, its faults, and the alert that is standing for it.
import { isDeepStrictEqual } from 'node:util';
import { CONTACT_LOST_SEC, type DeviceFault, type FieldStatus } from '@traffic/contract/field';
import type { DeviceHealth, DeviceRecord } from './device-types';
import type { OrderChannel } from './order-channel';

export type Trouble = 'no_contact' | 'fault';

/** A device that fails again this soon after recovering has to stay well for a while before the next all-clear. */
const FLAPPING_WINDOW_MS = 600_000;
const FLAPPING_SETTLE_MS = 60_000;

/** What is kept across restarts besides the record. */
export interface DeviceMemory {
  lastSeenMs: number | null;
  /** The trouble that operators have been alerted to, and not yet told has passed. */
  alerted: Trouble | null;
  revertPending: boolean;
}

export class FieldDevice {
  online = false;
  faults: DeviceFault[] = [];
  localControl = false;
  /** The channel's mark when a strategy last let go. */
  revertMark = 0;
  private silentSec = 0;
  private unwellAtMs = -Infinity;
  private recoveredAtMs = -Infinity;

  constructor(
    public record: DeviceRecord,
    readonly memory: DeviceMemory,
    readonly channel: OrderChannel,
  ) {}

  get health(): DeviceHealth {
    const { lastSeenMs, revertPending } = this.memory;
    return {
      link: this.online ? 'online' : lastSeenMs === null ? 'never_seen' : 'no_contact',
      lastSeenMs,
      faults: this.faults,
      localControl: this.localControl,
      usable: this.online && !this.localControl && !this.faults.some(({ major }) => major),
      inSync: this.online && this.channel.answer?.accepted === true,
      revertPending,
    };
  }

  /** Returns whether a pending revert has just been confirmed. */
  settleRevert(): boolean {
    if (!this.memory.revertPending || !this.channel.answerSince(this.revertMark)?.accepted) return false;
    this.memory.revertPending = false;
    return true;
  }

  heard(nowMs: number): void {
    if (!this.online) return;
    this.silentSec = 0;
    this.memory.lastSeenMs = nowMs;
  }

  /** Returns whether its health changed. */
  takeStatus(status: FieldStatus, nowMs: number): boolean {
    const changed =
      !this.online || this.localControl !== status.localControl || !isDeepStrictEqual(this.faults, status.faults);
    [this.online, this.faults, this.localControl] = [true, status.faults, status.localControl];
    this.heard(nowMs);
    if (changed) this.channel.retryRefused();
    return changed;
  }

  /** Returns whether it was online. */
  disconnect(): boolean {
    const wasOnline = this.online;
    [this.online, this.faults, this.localControl] = [false, [], false];
    this.channel.close();
    return wasOnline;
  }

  /**
   * Silence is counted in the seconds that the server spent listening, so that a restart, a stall or a step of its clock
   * does not make every device look lost. Returns whether contact has just been lost.
   */
  countSilentSecond(): boolean {
    return ++this.silentSec >= CONTACT_LOST_SEC && this.disconnect();
  }

  /** The alert that is owed now, if any. A brief drop, and a device that was never installed, raise none. */
  alertDue(nowMs: number): Trouble | 'recovered' | undefined {
    const { alerted, lastSeenMs } = this.memory;
    if (!this.online || this.faults.length > 0) this.unwellAtMs = nowMs;
    if (this.faults.length > 0) return alerted === 'fault' ? undefined : 'fault';
    if (!this.online)
      return !alerted && lastSeenMs !== null && this.silentSec >= CONTACT_LOST_SEC ? 'no_contact' : undefined;

    const flapping = nowMs - this.recoveredAtMs < FLAPPING_WINDOW_MS;
    return alerted && (!flapping || nowMs - this.unwellAtMs >= FLAPPING_SETTLE_MS) ? 'recovered' : undefined;
  }

  noteAlerted(news: Trouble | 'recovered', nowMs: number): void {
    if (news === 'recovered') this.recoveredAtMs = nowMs;
    this.memory.alerted = news === 'recovered' ? null : news;
  }
}

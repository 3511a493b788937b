// One device as the centre knows it: its link, its faults, and the alert that is standing for it.
import { isDeepStrictEqual } from 'node:util';
import { CONTACT_LOST_SEC, type DeviceFault, type FieldStatus } from '@traffic/contract/field';
import type { DeviceHealth, DeviceRecord } from './device-types';
import type { OrderChannel } from './order-channel';

export type Trouble = 'fault' | 'no_contact' | 'major_fault';
export type News = Trouble | 'recovered';

/** A blown lamp can stand for weeks, and must not hide anything worse. */
const BEST_FIRST: News[] = ['recovered', 'fault', 'no_contact', 'major_fault'];
const rankOf = (news: News | null) => BEST_FIRST.indexOf(news ?? 'recovered');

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
  alertDue(nowMs: number): News | undefined {
    const { condition } = this;
    const worseBy = condition ? rankOf(condition) - rankOf(this.memory.alerted) : 0;
    if (!this.online || worseBy >= 0) {
      this.unwellAtMs = nowMs;
      return worseBy > 0 ? condition : undefined;
    }
    const flapping = nowMs - this.recoveredAtMs < FLAPPING_WINDOW_MS;
    return !flapping || nowMs - this.unwellAtMs >= FLAPPING_SETTLE_MS ? condition : undefined;
  }

  noteAlerted(news: News, nowMs: number): void {
    if (rankOf(news) < rankOf(this.memory.alerted)) this.recoveredAtMs = nowMs;
    this.memory.alerted = news === 'recovered' ? null : news;
  }

  /** Undefined while it is too soon to call a silence lost contact. */
  private get condition(): News | undefined {
    if (this.faults.length > 0) return this.faults.some(({ major }) => major) ? 'major_fault' : 'fault';
    if (this.online) return 'recovered';
    return this.memory.lastSeenMs !== null && this.silentSec >= CONTACT_LOST_SEC ? 'no_contact' : undefined;
  }
}

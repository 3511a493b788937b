// The minutes that wait for the analyser. A provider may send a minute in a hundred parts, faster than each could be
// judged, so only the fullest version of a minute waits.
import type { StoredMinute } from '../../traffic';

export class Backlog {
  private arriving: StoredMinute[] = [];
  private readonly waiting = new Map<number, StoredMinute>();

  add(stored: StoredMinute): void {
    this.arriving.push(stored);
  }

  /** Until then its minutes are held back, so that the late ones among them are known when the fresh ones are judged. */
  endDelivery(): void {
    for (const { readings, fresh } of this.arriving.splice(0)) {
      const wasFresh = this.waiting.get(readings.minute)?.fresh ?? false;
      this.waiting.set(readings.minute, { readings, fresh: fresh || wasFresh });
    }
  }

  /** Oldest first. */
  take(): StoredMinute[] {
    const minutes = [...this.waiting.values()].sort((a, b) => a.readings.minute - b.readings.minute);
    this.waiting.clear();
    return minutes;
  }
}

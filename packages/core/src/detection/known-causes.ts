// Slow traffic that the control room has caused or planned, which is no incident.
import { MINUTE_MS } from '../time';
import type { KnownCause } from './queue-types';

/** Traffic needs a while to speed up again, and the detector's windows to forget. */
const AFTERMATH_MIN = 15;

export class KnownCauses {
  private readonly bySource = new Map<string, KnownCause[]>();
  private readonly lastLimits = new Map<number, { limitKmh: number; minute: number }>();

  set(source: string, causes: KnownCause[]): void {
    this.bySource.set(source, causes);
  }

  /** By segment, the lowest limit in force or only just lifted. */
  limitsKmhAt(minute: number): Map<number, number> {
    for (const [segment, last] of this.lastLimits) {
      if (minute - last.minute > AFTERMATH_MIN) this.lastLimits.delete(segment);
    }
    for (const cause of this.all()) {
      if (cause.kind !== 'speed_limit') continue;
      for (const segment of cause.segments) {
        const lowestKmh = this.lastLimits.get(segment)?.limitKmh ?? Infinity;
        if (cause.limitKmh <= lowestKmh) this.lastLimits.set(segment, { limitKmh: cause.limitKmh, minute });
      }
    }
    return new Map([...this.lastLimits].map(([segment, { limitKmh }]) => [segment, limitKmh]));
  }

  /** The segments of each of the works under way. */
  worksAt(minute: number): number[][] {
    return this.all().flatMap((cause) => {
      const started = cause.kind === 'works' && cause.fromMs < (minute + 1) * MINUTE_MS;
      return started && cause.toMs > (minute - AFTERMATH_MIN) * MINUTE_MS ? [cause.segments] : [];
    });
  }

  /** Where traffic is not its usual self. */
  segmentsAt(minute: number): number[] {
    return [...this.lastLimits.keys(), ...this.worksAt(minute).flat()];
  }

  private all(): KnownCause[] {
    return [...this.bySource.values()].flat();
  }
}

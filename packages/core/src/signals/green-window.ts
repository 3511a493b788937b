// Coordination at a junction with live sensing: the green wave's start is kept, and the rest of the cycle stays adaptive.
import { modulo, phaseStartsSecOf, type Timing } from '../plans';
import type { JunctionModel } from './junction-model';

/** The platoon's head is sure of this share of the timing's green. Its tail keeps the green by being seen. */
const RESERVED_SHARE = 0.5;
/** A new offset is reached by at most this share of a cycle each cycle. */
const SHIFT_SHARE = 0.2;
const REQUEST_TRIP_SEC = 1;

export class GreenWindow {
  private opensAtSec = -Infinity;

  constructor(private readonly model: JunctionModel) {}

  /** The `wanted` phase, unless showing it now would keep the corridor's phase from its window. */
  constrain({ greensSec, offsetSec, wave }: Timing, nowSec: number, current: number, wanted: number): number {
    const { plan, clearanceSec } = this.model;
    const wavePhase = wave?.phase ?? -1;
    if (!plan.phases[wavePhase] || greensSec.length !== plan.phases.length) return wanted;
    const startsSec = phaseStartsSecOf(plan, greensSec);
    const cycleSec = startsSec.at(-1)!;
    const dueAtSec = offsetSec + startsSec[wavePhase]!;
    if (Math.abs(nowSec - this.opensAtSec) > 2 * cycleSec)
      this.opensAtSec = nowSec + modulo(dueAtSec - nowSec, cycleSec);
    while (nowSec >= this.opensAtSec + RESERVED_SHARE * greensSec[wavePhase]!) {
      const earlySec = modulo(dueAtSec - this.opensAtSec + cycleSec / 2, cycleSec) - cycleSec / 2;
      this.opensAtSec +=
        cycleSec + Math.sign(earlySec) * Math.min(Math.abs(earlySec), Math.ceil(SHIFT_SHARE * cycleSec));
    }

    const leftSec = this.opensAtSec - nowSec - REQUEST_TRIP_SEC;
    const backSec = (phase: number) => clearanceSec[phase]![wavePhase]!;
    if (wanted === wavePhase || leftSec <= backSec(current)) return wavePhase;
    const detourSec = clearanceSec[current]![wanted]! + plan.phases[wanted]!.minGreenSec + backSec(wanted);
    return detourSec <= leftSec ? wanted : current;
  }
}

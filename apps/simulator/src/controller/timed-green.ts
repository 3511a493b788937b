// How long a green lasts under a timing, including the gradual shift to a new offset.
import { sum } from '@traffic/core/collections';
import { modulo, phaseStartsSecOf, type SignalPlan, type Timing } from '@traffic/core/plans';

// With these shares of a cycle, the worst offset error is gone in two cycles where the plan's limits leave room.
const SHORTEN_SHARE = 1 / 5;
const LENGTHEN_SHARE = 1 / 3;

export class TimedGreens {
  private readonly startsSec: number[];
  private readonly cycleSec: number;
  private readonly shortenSec: number[];
  private readonly lengthenSec: number[];

  constructor(
    plan: SignalPlan,
    private readonly timing: Timing,
  ) {
    const { greensSec } = timing;
    this.startsSec = phaseStartsSecOf(plan, greensSec);
    this.cycleSec = this.startsSec.at(-1)!;
    const room = (share: number, limitSec: 'minGreenSec' | 'maxGreenSec') =>
      greensSec.map((greenSec, phase) =>
        Math.min(
          Math.abs(plan.phases[phase]![limitSec] - greenSec),
          Math.ceil((this.cycleSec * share * greenSec) / sum(greensSec)),
        ),
      );
    this.shortenSec = room(SHORTEN_SHARE, 'minGreenSec');
    this.lengthenSec = room(LENGTHEN_SHARE, 'maxGreenSec');
  }

  /** The phase that the timing is in at a moment. */
  phaseAt(nowSec: number): number {
    const positionSec = modulo(nowSec - this.timing.offsetSec, this.cycleSec);
    return this.startsSec.findLastIndex((startSec) => startSec <= positionSec);
  }

  /** A green that began off schedule is cut or stretched, whichever gets back in step sooner. */
  greenSec(phase: number, beganSec: number): number {
    const greenSec = this.timing.greensSec[phase]!;
    const lateSec = modulo(beganSec - this.timing.offsetSec - this.startsSec[phase]!, this.cycleSec);
    const earlySec = this.cycleSec - lateSec;
    return lateSec * sum(this.lengthenSec) <= earlySec * sum(this.shortenSec)
      ? greenSec - Math.min(lateSec, this.shortenSec[phase]!)
      : greenSec + Math.min(earlySec, this.lengthenSec[phase]!);
  }
}

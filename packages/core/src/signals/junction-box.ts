// Vehicles held up inside the junction. Those from both roads at once can lock it for good, so the earlier ones leave first.
import type { ControllerState } from '../plans';
import type { JunctionModel } from './junction-model';
import { tuning } from './tuning';

/** A green is held this long at most for vehicles of an earlier phase to leave. */
const LONGEST_CLEARING_SEC = 15;
/** One that has not left by then is cut off by the stream that has green. */
const CUT_OFF_SEC = 6;

export class JunctionBox {
  /** The group of each vehicle. */
  private inside: number[] = [];
  private stranded = false;
  /** For how long the running green has had someone stranded. A few seconds of creeping forward do not reset it. */
  private strandedSec = 0;
  private lastGreen: number | null = null;
  /** By phase: the one that keeps the fewest of its greens and starts none, which may be itself. */
  private readonly quietest: number[];

  constructor(private readonly model: JunctionModel) {
    const greens = model.lamps.map((shown) => [...shown.keys()].filter((group) => shown[group] !== 'red'));
    this.quietest = greens.map((running, phase) =>
      greens.reduce(
        (best, kept, other) =>
          kept.length < greens[best]!.length && kept.every((group) => running.includes(group)) ? other : best,
        phase,
      ),
    );
  }

  observe(inside: number[], { lamps, stage, phase }: ControllerState): void {
    if (stage === 'green') this.lastGreen = phase;
    this.inside = inside;
    this.stranded = inside.some((group) => lamps[group] === 'red');
    this.strandedSec = stage === 'clearance' ? 0 : Math.max(0, this.strandedSec + (this.stranded ? 1 : -1));
  }

  /**
   * What to ask for during a change to `next`. Someone who had the right of way and still stands inside, behind a turner,
   * would be cut off by the next road, so a quiet phase comes in between.
   */
  phaseAfterClearance(next: number): number {
    const { lastGreen, model } = this;
    if (lastGreen === null || this.quietest[lastGreen] === lastGreen) return next;
    const isCaught = (group: number) =>
      model.lamps[lastGreen]?.[group] === 'protected' && model.lamps[next]![group] === 'red';
    return this.inside.some(isCaught) ? this.quietest[lastGreen]! : next;
  }

  /** The phase that lets the stranded leave, or null when control is free to choose. */
  clearingPhase(phase: number, shownSec: number): number | null {
    if (!this.stranded) return null;
    const quietest = this.quietest[phase]!;
    if (this.strandedSec >= CUT_OFF_SEC && quietest !== phase) return quietest;
    return shownSec < LONGEST_CLEARING_SEC ? phase : null;
  }

  /** By phase: how long those inside would hold up its start. */
  obstructedSec(): number[] {
    return this.model.lamps.map(
      (shown) => tuning.insideSec * Math.max(0, this.inside.filter((group) => shown[group] === 'red').length - 1),
    );
  }
}

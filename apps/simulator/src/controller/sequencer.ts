// Takes the lamps from one pattern of greens to the next, with every clearance in full.
import { clearanceBetween, lampIn } from '@traffic/core/plans';
import type { Clearance, Lamp, SignalPlan, Stage } from '@traffic/core/plans';

interface Change {
  /** The greens that stay on throughout. */
  kept: Stage;
  clearance: Clearance;
}

export class Sequencer {
  /** Seconds for which this green or clearance has been shown. */
  shownSec = 0;
  private change: Change | null = null;
  private lamps: Lamp[];

  /** `stage` is the one that is green, or that the running clearance leads to. */
  constructor(
    private readonly plan: SignalPlan,
    public stage: Stage,
  ) {
    this.lamps = plan.groups.map(() => 'red');
  }

  get clearing(): boolean {
    return this.change !== null;
  }

  /** The clearance has run its time and the next green has not been lit, so it can still be swapped for another. */
  get cleared(): boolean {
    return this.change !== null && this.shownSec >= this.change.clearance.totalSec;
  }

  get mayLeave(): boolean {
    return this.change === null && this.shownSec >= this.stage.minGreenSec;
  }

  /** Does nothing during a minimum green or a clearance. */
  moveTo(to: Stage): void {
    if (to === this.stage || !(this.mayLeave || this.cleared)) return;
    this.change = this.changeTo(to);
    this.stage = to;
    this.shownSec = 0;
  }

  /** What moving to a stage now would take. */
  changeTo(to: Stage): Change {
    const from = this.change?.kept ?? this.stage;
    const clearance = clearanceBetween(this.plan, from, to);
    const stays = (group: number) => !clearance.ending.includes(group);
    // A yellow that has just run out shows red before it may turn protected.
    if (this.change) clearance.totalSec = Math.max(clearance.totalSec, 1);
    const kept = {
      ...from,
      protectedGroups: from.protectedGroups.filter(stays),
      permissiveGroups: from.permissiveGroups.filter(stays),
    };
    return { kept, clearance };
  }

  /** The lamps for the next second. */
  show(): Lamp[] {
    if (this.cleared) [this.change, this.shownSec] = [null, 0];
    const { change } = this;
    if (change) {
      this.lamps = this.plan.groups.map(({ kind }, group) => {
        const { ending, yellowSec, pedestrianClearanceSec } = change.clearance;
        if (!ending.includes(group)) return lampIn(change.kept, group);
        return this.shownSec < (kind === 'pedestrian' ? pedestrianClearanceSec : yellowSec) ? 'yellow' : 'red';
      });
    } else if (this.shownSec === 0) this.lamps = this.plan.groups.map((_, group) => lampIn(this.stage, group));
    this.shownSec++;
    return this.lamps;
  }
}

// Keeps the promise that nobody waits over two minutes, whatever phases the centre asks for.
import {
  clearanceBetween,
  greenGroupsOf,
  isGreen,
  signalLimits,
  type Lamp,
  type SignalPlan,
} from '@traffic/core/plans';

/**
 * The way out of any state is the plan's own order at minimum greens, which the validator has shown to be quick enough.
 * A step is allowed only if that way out would still reach everybody in time afterwards.
 */
export class WaitGuard {
  private readonly waitedSec: number[];
  /** By phase and phase. */
  private readonly clearanceSec: number[][];
  /** By phase and group: from the end of that phase's green to the group's next green, on the way out. */
  private readonly reachSec: number[][];
  private readonly serves: boolean[][];

  constructor(private readonly plan: SignalPlan) {
    const { phases, groups } = plan;
    this.waitedSec = groups.map(() => 0);
    this.clearanceSec = phases.map((from) => phases.map((to) => clearanceBetween(plan, from, to).totalSec));
    this.serves = phases.map((phase) => groups.map((_, group) => greenGroupsOf(phase).includes(group)));
    this.reachSec = phases.map((_, start) =>
      groups.map((_, group) => {
        for (let phase = start, sec = 0; ; sec += phases[phase]!.minGreenSec) {
          sec += this.clearanceSec[phase]![this.after(phase)]!;
          phase = this.after(phase);
          if (this.serves[phase]![group]) return sec;
        }
      }),
    );
  }

  after(phase: number): number {
    return (phase + 1) % this.plan.phases.length;
  }

  /** Counts one second. Without detectors every group is taken to have someone waiting. */
  count(lamps: Lamp[], waiting?: boolean[]): void {
    lamps.forEach((lamp, group) => {
      this.waitedSec[group] = isGreen(lamp) || waiting?.[group] === false ? 0 : this.waitedSec[group]! + 1;
    });
  }

  /** Whether going from one phase to another now, or staying in it one more second, leaves time for everybody. */
  allows(from: number, to: number): boolean {
    return from === to ? this.allowsGreenIn(0, to, 1) : this.allowsGreenIn(this.clearanceSec[from]![to]!, to);
  }

  /** The same for a green that starts in `startSec`. */
  allowsGreenIn(startSec: number, to: number, greenSec = this.plan.phases[to]!.minGreenSec): boolean {
    return this.waitedSec.every((waitedSec, group) => {
      const moreSec = startSec + (this.serves[to]![group] ? 0 : greenSec + this.reachSec[to]![group]!);
      return waitedSec + moreSec <= signalLimits.maxWaitSec;
    });
  }

  /** The phase for whoever has waited longest, or null when nobody waits. Among equals, the one that serves most. */
  longestWait(): number | null {
    const longestSec = Math.max(...this.waitedSec);
    if (longestSec === 0) return null;
    const group = this.waitedSec.indexOf(longestSec);
    const relief = this.serves.map((served) =>
      served[group] ? this.waitedSec.reduce((total, sec, other) => total + (served[other] ? sec : 0), 0) : 0,
    );
    return relief.indexOf(Math.max(...relief));
  }
}

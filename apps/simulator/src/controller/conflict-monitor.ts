// The cabinet's watchdog. It sees only the lamps and the conflict table, and shares no logic with the sequencer.
import { signalLimits, type Lamp, type SignalPlan } from '@traffic/core/plans';

export class ConflictMonitor {
  private before: Lamp[] = [];
  /** By group: it has the right of way, which lasts through the yellow after a protected green. */
  private readonly hasWay: boolean[] = [];
  private readonly yellowSec: number[] = [];

  constructor(private readonly conflicts: SignalPlan['conflicts']) {}

  /** Call it with each second's lamps before they are shown. */
  accepts(lamps: Lamp[]): boolean {
    let safe = true;
    lamps.forEach((lamp, group) => {
      const before = this.before[group] ?? 'red';
      if (before === 'yellow' && lamp !== 'yellow') {
        safe &&= lamp !== 'protected' && this.yellowSec[group]! >= signalLimits.minYellowSec;
      } else if (lamp === 'red') safe &&= before === 'red';
      this.yellowSec[group] = lamp === 'yellow' ? (this.yellowSec[group] ?? 0) + 1 : 0;
      if (lamp !== 'yellow') this.hasWay[group] = lamp === 'protected';
    });
    this.before = lamps;
    return safe && !this.conflicts.some(([one, other]) => this.hasWay[one] && this.hasWay[other]);
  }
}

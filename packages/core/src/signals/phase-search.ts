// The rolling-horizon search: when to end the running green, and which phase to show next.
import type { JunctionModel } from './junction-model';
import { MAX_LEVELS, type Green, type Playout } from './playout';
import type { QueueModel } from './queue-model';
import { tuning } from './tuning';

export interface ScheduledGreen extends Green {
  endSec: number;
}

/** Greens after this are not played out; whoever still waits is charged a rough sum. */
const LAST_START_SEC = 100;
const LONGEST_EXTENSION_SEC = 30;

/**
 * Branch and bound over the next few greens, each tried at a few telling lengths.
 * From there on a simple rule serves everybody, so that no schedule looks good by leaving a queue behind.
 */
export class PhaseSearch {
  private bestCost = Infinity;
  private best: ScheduledGreen[] = [];
  private readonly path: ScheduledGreen[] = [];

  constructor(
    private readonly model: JunctionModel,
    private readonly queues: QueueModel,
    private readonly playout: Playout,
  ) {}

  /** `startSec` is when the running green began, so it is negative. */
  schedule(phase: number, startSec: number): ScheduledGreen[] {
    this.explore(0, { phase, after: phase, afterEndSec: 0, startSec, endSec: 0 }, 0);
    return this.best;
  }

  private explore(level: number, green: ScheduledGreen, costBefore: number): void {
    this.path[level] = green;
    for (const endSec of this.endsOf(level, green)) {
      green.endSec = endSec;
      const cost = costBefore + this.playout.serve(level, green, endSec);
      const owed = this.playout.owed(level + 1, endSec, tuning.headwaySec);
      if (cost + Math.max(0, owed) >= this.bestCost) continue;
      if (owed < 0) this.keep(level, cost);
      else if (endSec > LAST_START_SEC || level === MAX_LEVELS - 1) {
        this.keep(level, cost + this.playout.owed(level + 1, endSec + 10, 2 * tuning.headwaySec));
      } else {
        for (const phase of this.phasesAfter(level, green)) {
          const startSec = endSec + this.model.clearanceSec[green.phase]![phase]!;
          this.explore(level + 1, { phase, after: green.phase, afterEndSec: endSec, startSec, endSec: 0 }, cost);
        }
      }
    }
  }

  private keep(level: number, cost: number): void {
    if (cost >= this.bestCost - 1e-6) return;
    this.bestCost = cost;
    this.best = this.path.slice(0, level + 1).map((green) => ({ ...green }));
  }

  /** The most promising first. The running phase goes on only when no other has anyone to serve. */
  private phasesAfter(level: number, { phase: current, endSec }: ScheduledGreen): number[] {
    const { plan, clearanceSec } = this.model;
    const searching = level < tuning.searchDepth;
    const options: { phase: number; worth: number }[] = [];
    for (let phase = 0; phase < plan.phases.length; phase++) {
      if (phase === current) continue;
      const lostSec = clearanceSec[current]![phase]!;
      const bySec = endSec + lostSec + plan.phases[phase]!.minGreenSec + (searching ? 10 : 0);
      const worth = this.playout.worth(level + 1, phase, bySec, lostSec);
      if (worth > 0) options.push({ phase, worth });
    }
    if (options.length === 0) return [current];
    options.sort((a, b) => b.worth - a.worth);
    return searching ? options.map(({ phase }) => phase) : [options[0]!.phase];
  }

  /** When its queues have cleared, at its minimum, and just after each of the next platoons. */
  private endsOf(level: number, green: Green): number[] {
    const { minGreenSec, maxGreenSec } = this.model.plan.phases[green.phase]!;
    const earliestSec = Math.max(0, green.startSec + minGreenSec);
    const latestSec = Math.max(earliestSec + 2, green.startSec + maxGreenSec);
    const clearedSec = Math.min(latestSec, Math.max(earliestSec, Math.ceil(this.playout.clearingSec(level, green))));
    if (level >= tuning.searchDepth) return [clearedSec];

    // Staying comes before leaving, so that a tie changes nothing.
    const ends =
      level === 0 ? [Math.max(clearedSec, earliestSec + 1), earliestSec, earliestSec + 2] : [clearedSec, earliestSec];
    const departing = new Float64Array(LONGEST_EXTENSION_SEC + 2);
    this.playout.onDeparture = (_, packet, departureSec) => {
      const extensionSec = Math.ceil(departureSec - tuning.usedYellowSec) - earliestSec;
      if (extensionSec > 0) departing[extensionSec]! += this.queues.vehicles[packet]!;
    };
    this.playout.serve(level, green, Math.min(latestSec, earliestSec + LONGEST_EXTENSION_SEC));
    this.playout.onDeparture = null;
    let room = level === 0 ? tuning.firstEnds : tuning.laterEnds;
    for (let sec = 1; sec <= LONGEST_EXTENSION_SEC && room > 0; sec++) {
      const platoonEnds = departing[sec]! >= 0.45 && departing[sec + 1]! < 0.45 && !(departing[sec + 2]! >= 0.45);
      if (platoonEnds && !ends.includes(earliestSec + sec)) {
        ends.push(earliestSec + sec);
        room--;
      }
    }
    return [...new Set(ends)];
  }
}

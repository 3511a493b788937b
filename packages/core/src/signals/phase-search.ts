// The rolling-horizon search: when to end the running green, and which phase to show next.
import type { JunctionModel } from './junction-model';
import { MAX_LEVELS, type Green, type Playout } from './playout';
import type { QueueModel } from './queue-model';
import { tuning } from './tuning';

export interface ScheduledGreen extends Green {
  endSec: number;
}

/** For each green that is searched, how many platoon ends are tried. */
const PLATOON_ENDS = [6, 2];
const SEARCHED_GREENS = PLATOON_ENDS.length;
/** Greens after this are not played out; whoever still waits is charged a rough sum. */
const LAST_START_SEC = 80;
const LONGEST_EXTENSION_SEC = 30;
/** A second in which fewer vehicles than this leave counts as a gap. */
const GAP_VEHICLES = 0.45;

const departing = new Float64Array(LONGEST_EXTENSION_SEC + 3);
const path = Array.from({ length: MAX_LEVELS }, (): ScheduledGreen => ({
  phase: 0,
  after: 0,
  afterEndSec: 0,
  startSec: 0,
  endSec: 0,
}));

/**
 * Branch and bound over the running green and the next, each tried at a few telling lengths.
 * From there on a simple rule serves everybody, so that no schedule looks good by leaving a queue behind.
 */
export class PhaseSearch {
  private bestCost = Infinity;
  private best: ScheduledGreen[] = [];

  /** `obstructedSec` is, by phase, how long turners inside the junction would hold up its start. */
  constructor(
    private readonly model: JunctionModel,
    private readonly queues: QueueModel,
    private readonly playout: Playout,
    private readonly obstructedSec: number[],
  ) {}

  /** `startSec` is when the running green began, so it is negative. */
  schedule(phase: number, startSec: number): ScheduledGreen[] {
    Object.assign(path[0]!, { phase, after: phase, afterEndSec: 0, startSec });
    this.explore(0, 0);
    return this.best;
  }

  private explore(level: number, costBefore: number): void {
    const green = path[level]!;
    const { minGreenSec, maxGreenSec } = this.model.plan.phases[green.phase]!;
    const earliestSec = Math.max(0, green.startSec + minGreenSec);
    const latestSec = Math.max(earliestSec + 2, green.startSec + maxGreenSec);
    const clearedSec = Math.min(latestSec, Math.max(earliestSec, Math.ceil(this.playout.clearingSec(level, green))));
    if (level >= SEARCHED_GREENS) return this.end(level, clearedSec, costBefore);
    // Staying comes before leaving, so that a tie changes nothing.
    const ends =
      level === 0 ? [Math.max(clearedSec, earliestSec + 1), earliestSec, earliestSec + 2] : [clearedSec, earliestSec];

    this.addPlatoonEnds(ends, level, earliestSec, latestSec);
    ends.forEach((endSec, n) => ends.indexOf(endSec) === n && this.end(level, endSec, costBefore));
  }

  private end(level: number, endSec: number, costBefore: number): void {
    const { playout, model } = this;
    const green = path[level]!;
    green.endSec = endSec;
    const cost = costBefore + playout.serve(level, green, endSec);
    if (cost >= this.bestCost) return;
    if (playout.isEmpty(level + 1)) return this.keep(level, cost);
    if (endSec > LAST_START_SEC || level === MAX_LEVELS - 1) {
      return this.keep(level, cost + playout.owed(level + 1, endSec + 10, 2 * tuning.headwaySec));
    }
    // The running phase goes on only when no other has anyone to serve.
    const searching = level < SEARCHED_GREENS;
    let worthiest = green.phase;
    let mostWorth = 0;
    for (let phase = 0; phase < model.plan.phases.length; phase++) {
      if (phase === green.phase) continue;
      const lostSec = model.clearanceSec[green.phase]![phase]!;
      const bySec = endSec + lostSec + model.plan.phases[phase]!.minGreenSec + (searching ? 10 : 0);
      const worth = playout.worth(level + 1, phase, bySec, lostSec);
      if (worth > 0 && searching) this.follow(level, phase, cost);
      if (worth > mostWorth) {
        worthiest = phase;
        mostWorth = worth;
      }
    }
    if (!searching || mostWorth === 0) this.follow(level, worthiest, cost);
  }

  private follow(level: number, phase: number, cost: number): void {
    const before = path[level]!;
    const costBefore = cost + (phase === before.phase ? 0 : tuning.changeCost);
    const soonestSec = this.model.soonestSec[before.phase]![phase];
    if (costBefore + this.playout.owed(level + 1, before.endSec, tuning.headwaySec, soonestSec) >= this.bestCost)
      return;
    const green = path[level + 1]!;
    green.phase = phase;
    green.after = before.phase;
    green.afterEndSec = before.endSec;
    green.startSec =
      before.endSec + this.model.clearanceSec[before.phase]![phase]! + (level === 0 ? this.obstructedSec[phase]! : 0);
    this.explore(level + 1, costBefore);
  }

  private keep(level: number, cost: number): void {
    if (cost >= this.bestCost - 1e-6) return;
    this.bestCost = cost;
    this.best = path.slice(0, level + 1).map((green) => ({ ...green }));
  }

  /** A green is worth ending just after a platoon has passed. */
  private addPlatoonEnds(ends: number[], level: number, earliestSec: number, latestSec: number): void {
    departing.fill(0);
    this.playout.onDeparture = (_, packet, departureSec) => {
      const extensionSec = Math.ceil(departureSec - tuning.usedYellowSec) - earliestSec;
      if (extensionSec > 0) departing[extensionSec]! += this.queues.vehicles[packet]!;
    };
    this.playout.serve(level, path[level]!, Math.min(latestSec, earliestSec + LONGEST_EXTENSION_SEC));
    this.playout.onDeparture = null;
    const most = ends.length + PLATOON_ENDS[level]!;
    for (let sec = 1; sec <= LONGEST_EXTENSION_SEC && ends.length < most; sec++) {
      const platoonEnds =
        departing[sec]! >= GAP_VEHICLES && Math.max(departing[sec + 1]!, departing[sec + 2]!) < GAP_VEHICLES;
      if (platoonEnds && !ends.includes(earliestSec + sec)) ends.push(earliestSec + sec);
    }
  }
}

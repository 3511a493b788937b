// Plays greens through the queue model and adds up the delay. A level holds the state after that many greens.
import type { JunctionModel } from './junction-model';
import type { QueueModel } from './queue-model';
import { tuning } from './tuning';

export const MAX_LEVELS = 14;
const PROBE = -1;

/** One green in a schedule. Times are seconds from now. */
export interface Green {
  phase: number;
  /** The phase before it, and when that one ended. The running green follows itself. */
  after: number;
  afterEndSec: number;
  startSec: number;
}

export class Playout {
  /** When set, it receives each packet's departure. */
  onDeparture: ((lane: number, packet: number, departureSec: number) => void) | null = null;
  private readonly laneCount: number;
  private packetCount = 0;
  /** By level and lane: the next packet, the earliest that it may leave, and until when its give-way turns wait. */
  private readonly next: Int32Array;
  private readonly readySec: Float64Array;
  private readonly opposedSec: Float64Array;
  private readonly clearedSec: Float64Array;

  constructor(
    private readonly model: JunctionModel,
    private readonly queues: QueueModel,
  ) {
    this.laneCount = model.lanes.length;

    const size = (MAX_LEVELS + 1) * this.laneCount;
    this.next = new Int32Array(size);
    this.readySec = new Float64Array(size);
    this.opposedSec = new Float64Array(size);
    this.clearedSec = new Float64Array(this.laneCount);
  }

  /** Call it when the queue model has been loaded. */
  restart(): void {
    this.packetCount = this.queues.packets.length;
    for (let lane = 0; lane < this.laneCount; lane++) this.next[lane] = this.queues.first[lane]!;
  }

  /** When a green's queues would have cleared. Call it before `serve`, as it also works out who gives way until when. */
  clearingSec(level: number, green: Green): number {
    const served = this.model.served[green.phase]!;
    const opposing = this.model.opposing[green.phase]!;
    const base = level * this.laneCount;
    let latestSec = green.startSec;
    for (const lane of served) {
      this.opposedSec[base + lane] = 0;
      this.clearedSec[lane] = this.run(level, lane, green, PROBE);
      latestSec = Math.max(latestSec, this.clearedSec[lane]!);
    }
    for (const lane of served) {
      let opposedSec = 0;
      for (const other of opposing[lane]!) opposedSec = Math.max(opposedSec, this.clearedSec[other]!);
      if (opposedSec === 0 || this.clearedSec[lane] === 0) continue;
      this.opposedSec[base + lane] = opposedSec + 1;
      latestSec = Math.max(latestSec, this.run(level, lane, green, PROBE));
    }
    return latestSec - tuning.usedYellowSec;
  }

  /** Runs a green to its end, fills the next level, and returns the cost of the delay to those who left. */
  serve(level: number, green: Green, endSec: number): number {
    const base = level * this.laneCount;
    for (let at = base; at < base + this.laneCount; at++) {
      this.next[at + this.laneCount] = this.next[at]!;
      this.readySec[at + this.laneCount] = this.readySec[at]!;
    }
    let cost = 0;
    for (const lane of this.model.served[green.phase]!)
      cost += this.run(level, lane, green, endSec + tuning.usedYellowSec);
    return cost;
  }

  isEmpty(level: number): boolean {
    for (let lane = 0; lane < this.laneCount; lane++)
      if (this.next[level * this.laneCount + lane]! < this.queues.first[lane + 1]!) return false;
    return true;
  }

  /** The least that those still waiting will cost, if none leaves before `fromSec` plus its lane's `laterSec`. */
  owed(level: number, fromSec: number, secPerVehicle: number, laterSec?: number[]): number {
    const { arrivalSec, cost, vehicles, first } = this.queues;
    let total = 0;
    for (let lane = 0; lane < this.laneCount; lane++) {
      let sec = laterSec ? fromSec + laterSec[lane]! : fromSec;
      for (let packet = this.next[level * this.laneCount + lane]!; packet < first[lane + 1]!; packet++) {
        if (arrivalSec[packet]! >= sec) break;
        total += cost[packet]! * (sec - arrivalSec[packet]!);
        sec += vehicles[packet]! * secPerVehicle;
      }
    }
    return total;
  }

  /** How much waiting a phase would relieve for each second that it takes, counting arrivals up to `bySec`. */
  worth(level: number, phase: number, bySec: number, clearanceSec: number): number {
    const { arrivalSec, cost, vehicles, first, green, givingWay } = this.queues;
    const row = phase * this.packetCount;
    let relief = 0;
    let most = 0;
    for (const lane of this.model.served[phase]!) {
      let count = 0;
      let passing = 1;
      for (let packet = this.next[level * this.laneCount + lane]!; packet < first[lane + 1]!; packet++) {
        passing *= 1 - Math.min(1, vehicles[packet]!) * (1 - green[row + packet]!);
        if (arrivalSec[packet]! > bySec || passing < 0.5) break;
        relief += cost[packet]! * (green[row + packet]! - 0.3 * givingWay[row + packet]!);
        count += vehicles[packet]!;
      }
      most = Math.max(most, count);
    }
    return relief / (clearanceSec + Math.max(this.model.plan.phases[phase]!.minGreenSec, most * tuning.headwaySec));
  }

  /** With an end, it serves the lane and returns the cost. With PROBE, it returns when its queue has cleared, or 0. */
  private run(level: number, lane: number, { phase, after, afterEndSec, startSec }: Green, endSec: number): number {
    const { arrivalSec, cost, vehicles, moving, first, green, givingWay, takesSec } = this.queues;
    const at = level * this.laneCount + lane;
    const last = first[lane + 1]!;
    let packet = this.next[at]!;
    if (packet === last) return 0;
    const row = phase * this.packetCount;
    const before = after * this.packetCount;
    const probing = endSec < 0;
    const opensSec = startSec + tuning.startLossSec;
    const opposedSec = this.opposedSec[at]!;

    const runsOn = this.model.runsOn[after]![phase]![lane];
    let readySec = Math.max(this.readySec[at]!, runsOn ? afterEndSec : opensSec);
    let result = 0;
    let passing = 1;
    let passingBefore = 1;
    let turners = 0;
    let chainSec = Math.max(readySec, opensSec);

    for (; packet < last; packet++) {
      const count = vehicles[packet]!;
      const presence = count < 1 ? count : 1;
      passing *= 1 - presence * (1 - green[row + packet]!);
      if (passing < 0.5) break;
      const dueSec = arrivalSec[packet]!;
      let leavesSec = dueSec > readySec ? dueSec : readySec;
      if (leavesSec < opensSec && (passingBefore *= 1 - presence * (1 - green[before + packet]!)) < 0.5)
        leavesSec = opensSec;
      const turning = givingWay[row + packet]!;
      if (leavesSec < opposedSec && (turners += count * turning) > tuning.giveWayStorage) leavesSec = opposedSec;
      if (probing) {
        if (dueSec > chainSec + tuning.gapSec) break;
        if (dueSec <= chainSec + tuning.gapSec * presence) chainSec = (result = leavesSec) + takesSec[row + packet]!;
      } else {
        if (leavesSec > endSec) break;
        const delaySec = leavesSec - dueSec;
        // A driver who sees red ahead brakes, even if it then turns green just in time.
        const brakingSec = runsOn ? 0 : (opensSec + tuning.brakingLeadSec - dueSec) / 2;
        const stopSec = moving[packet] ? Math.min(Math.max(delaySec, brakingSec), tuning.stopCostSec) : 0;
        result += cost[packet]! * (delaySec + stopSec);
        this.onDeparture?.(lane, packet, leavesSec);
      }
      readySec = leavesSec + takesSec[row + packet]!;
    }
    if (!probing) {
      this.next[at + this.laneCount] = packet;
      this.readySec[at + this.laneCount] = readySec;
    }
    return result;
  }
}

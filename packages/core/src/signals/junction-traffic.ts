// All the traffic of one junction: what its approaches see, what its neighbours announce, and what it tells them.
import { sum } from '../collections';
import { isGreen, type Lamp, type SensorReport } from '../plans';
import type { JunctionLayout } from './control-types';
import { ExpectedTraffic } from './expected-traffic';
import type { JunctionModel } from './junction-model';
import type { ScheduledGreen } from './phase-search';
import { inflowOf, Outflow, spillbackOf, tellRoom, type Feeder } from './platoons';
import type { Playout } from './playout';
import type { Packet, QueueModel } from './queue-model';
import { SensedApproach } from './sensed-approach';
import { tuning } from './tuning';

export class JunctionTraffic {
  readonly approaches: SensedApproach[];
  readonly outflow: Outflow;
  /** By approach. */
  feeders: Feeder[][];
  private readonly expected: ExpectedTraffic[];
  /** By lane: seconds since all of it last had green. */
  private readonly redSec: number[];

  constructor(
    private readonly model: JunctionModel,
    layout: JunctionLayout,
  ) {
    this.approaches = layout.approaches.map((approach, index) => new SensedApproach(index, approach));
    this.expected = this.approaches.map(({ traffic }, index) => new ExpectedTraffic(traffic, index, model.lanes));
    this.outflow = new Outflow(layout.plan.groups.length);
    this.feeders = layout.approaches.map(() => []);
    this.redSec = model.lanes.map(() => 0);
  }

  observe(reports: SensorReport[], lamps: Lamp[]): void {
    const departed: number[] = [];
    for (const approach of this.approaches) {
      approach.observe(reports, lamps);
      if (approach.sensor) departed.push(...approach.traffic.departed);
    }
    this.outflow.tick(departed);
    for (const expected of this.expected) expected.addHeld(this.outflow.held);
    this.model.lanes.forEach(({ groups }, lane) => {
      this.redSec[lane] = groups.every((group) => isGreen(lamps[group])) ? 0 : this.redSec[lane]! + 1;
    });
  }

  /** Vehicles a second, by lane and by the lane's groups. */
  laneFlows(): number[][] {
    const flows = this.model.lanes.map(() => [tuning.crossingFlow]);
    for (const expected of this.expected) expected.setFlows(flows);
    return flows;
  }

  fill(queues: QueueModel, weights: number[]): void {
    const flows = this.laneFlows();
    const totals = flows.map(sum);
    // Someone whom no sensor saw may be waiting at any red, and the longer the red the likelier that is.
    const byLane = this.model.lanes.map(({ approach }, lane): Packet[] => {
      const vehicles = Math.min(1, totals[lane]! * this.redSec[lane]! * (approach === null ? 1 : tuning.missedShare));
      if (vehicles < 0.02) return [];
      return [
        {
          arrivalSec: 0,
          vehicles,
          cost: vehicles,
          moving: false,
          mix: flows[lane]!.map((flow) => flow / totals[lane]!),
        },
      ];
    });
    this.expected.forEach((expected, approach) => {
      const { traffic } = this.approaches[approach]!;
      const weight = weights[approach] ?? 1;
      expected.addSeen(byLane, weight, spillbackOf(this.feeders[approach]!, traffic), this.outflow.roomInSec);
      expected.addUnseen(byLane, weight, inflowOf(this.feeders[approach]!, traffic));
    });
    queues.load(this.model, byLane, totals);
  }

  /** Plays the chosen schedule once more, to tell the neighbours what is coming and when there will be room. */
  announce(schedule: ScheduledGreen[], queues: QueueModel, playout: Playout): void {
    this.outflow.startPlan();
    const movesInSec = this.approaches.map((): number[] => []);
    playout.onDeparture = (lane, packet, departureSec) => {
      const { vehicles, mix } = queues.packets[packet]!;
      const stop = this.model.lanes[lane]!;
      if (stop.approach !== null && vehicles > 0.5) movesInSec[stop.approach]![stop.lane] ??= departureSec;
      for (let turn = 0; turn < mix.length; turn++)
        this.outflow.plan(stop.groups[turn]!, departureSec, vehicles * mix[turn]!);
    };
    schedule.forEach((green, level) => {
      playout.clearingSec(level, green);
      playout.serve(level, green, green.endSec);
    });
    playout.onDeparture = null;
    this.approaches.forEach(({ traffic }, approach) =>
      tellRoom(this.feeders[approach]!, traffic, movesInSec[approach]!),
    );
  }
}

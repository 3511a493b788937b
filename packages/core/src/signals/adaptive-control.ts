// Adaptive control of one junction: watch every second, then ask for the phase that keeps total delay lowest.
import { isGreen, type ControllerState, type Timing } from '../plans';
import type {
  Decision,
  JunctionLayout,
  JunctionLoad,
  JunctionPicture,
  Observation,
  Sensing,
  UpstreamLink,
} from './control-types';
import { ExpectedTraffic } from './expected-traffic';
import { flowRatiosOf } from './flow-ratios';
import { GreenWindow } from './green-window';
import { modelOf, type JunctionModel } from './junction-model';
import { PhaseSearch, type ScheduledGreen } from './phase-search';
import { inflowOf, spillbackOf, tellRoom, Outflow, type Feeder } from './platoons';
import { Playout } from './playout';
import { QueueModel, type Packet } from './queue-model';
import { SensedApproach } from './sensed-approach';
import { tuneSplits } from './splits';
import { tuning } from './tuning';

const LONGEST_CLEARING_SEC = 15;

const queues = new QueueModel();
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export class AdaptiveControl {
  private readonly model: JunctionModel;
  private readonly approaches: SensedApproach[];
  private readonly expected: ExpectedTraffic[];
  private readonly outflow: Outflow;
  private readonly window: GreenWindow;
  private nowSec = 0;
  private feeders: Feeder[][];
  /** By lane: seconds since it last had a green. */
  private readonly redSec: number[];
  private controller: ControllerState | null = null;
  private sensing: Sensing = 'none';

  constructor(layout: JunctionLayout) {
    this.model = modelOf(layout);
    this.window = new GreenWindow(this.model);
    this.approaches = layout.approaches.map((approach, index) => new SensedApproach(index, approach));
    this.expected = this.approaches.map(({ traffic }, index) => new ExpectedTraffic(traffic, index, this.model.lanes));
    this.outflow = new Outflow(layout.plan.groups.length);
    this.feeders = layout.approaches.map(() => []);
    this.redSec = this.model.lanes.map(() => 0);
  }

  /** Names the neighbours that send platoons here, replacing those named before. It works without any. */
  setUpstream(links: UpstreamLink<AdaptiveControl>[]): void {
    this.feeders = this.approaches.map((_, approach) =>
      links
        .filter((link) => link.approach === approach && link.from.outflow.flows[link.group])
        .map(({ from, group, distanceM }) => ({ outflow: from.outflow, group, distanceM })),
    );
  }

  /** Call it every second in every mode, so that queues and turning shares stay current. */
  observe({ nowMs, controller, reports, speedRatios }: Observation): JunctionPicture {
    const { approaches } = this;
    this.controller = controller;
    this.nowSec = Math.floor(nowMs / 1000);
    approaches.forEach((approach, index) => {
      approach.observe(reports, controller.lamps);
      approach.speedRatio = speedRatios?.[index] ?? null;
    });
    this.outflow.tick(approaches.flatMap(({ sensor, traffic }) => (sensor ? traffic.departed : [])));
    this.outflow.held.fill(0);
    for (const expected of this.expected) expected.addHeld(this.outflow.held);
    this.model.lanes.forEach(({ groups }, lane) => {
      this.redSec[lane] = groups.every((group) => isGreen(controller.lamps[group])) ? 0 : this.redSec[lane]! + 1;
    });
    this.sensing = this.bestSensing();
    return {
      sensing: this.sensing,
      setAside: approaches.flatMap((approach) => approach.setAside()),
      queues: approaches.map(({ sensor, traffic }) => (sensor ? traffic.queue : null)),
    };
  }

  /**
   * What to ask of the controller now. A weight over 1 favours that approach, and one under 1 meters it.
   * With a corridor's timing, its green wave is kept; without live sensing, that timing itself is the answer.
   */
  decide(weights: number[] = [], corridor?: Timing): Decision {
    const { controller, model, sensing } = this;
    if (corridor && !this.sensed) return { kind: 'timing', timing: corridor };
    if (!controller || sensing === 'none') return null;
    if (sensing === 'floating_car') return { kind: 'timing', timing: tuneSplits(model.plan, this.load(), weights) };
    const phase = controller.phase ?? 0;
    const shownSec = controller.stageSec + 1;
    const minGreenSec = model.plan.phases[phase]?.minGreenSec ?? Infinity;
    // Asking one second before the minimum green ends covers the trip to the controller.
    if (controller.stage === 'clearance' || shownSec + 1 < minGreenSec) return { kind: 'phase', phase };

    // Turners from both roads inside the junction at once can lock it for good, so the earlier ones leave first.
    const inside = this.approaches.flatMap(({ traffic }) => traffic.inside);
    if (shownSec < LONGEST_CLEARING_SEC && inside.some((group) => controller.lamps[group] === 'red'))
      return { kind: 'phase', phase };
    const obstructedSec = model.lamps.map(
      (shown) => tuning.boxSec * Math.max(0, inside.filter((group) => shown[group] === 'red').length - 1),
    );

    const flows = this.laneFlows();
    queues.load(model, this.packets(weights, flows), this.headwaysSec(flows));
    const playout = new Playout(model, queues);
    const schedule = new PhaseSearch(model, queues, playout, obstructedSec).schedule(phase, -shownSec);
    this.announce(schedule, playout);
    const [running, next] = schedule;
    const endsNow = running && next && running.endSec <= Math.max(0, minGreenSec - shownSec);
    const wanted = endsNow ? next.phase : phase;
    return { kind: 'phase', phase: corridor ? this.window.constrain(corridor, this.nowSec, phase, wanted) : wanted };
  }

  /** The last few minutes, for `tuneSplits` and `coordinateCorridor`. */
  load(): JunctionLoad {
    return {
      approaches: this.approaches.map((approach) => approach.load()),
      flowRatios: this.sensed ? flowRatiosOf(this.model, this.laneFlows()) : null,
    };
  }

  private get sensed(): boolean {
    return this.sensing === 'tracked' || this.sensing === 'loops';
  }

  private bestSensing(): Sensing {
    const sensors = this.approaches.filter(({ traffic }) => traffic.flows.length > 0).map(({ sensor }) => sensor);
    if (sensors.length > 0 && !sensors.includes(null)) return sensors.includes('loops') ? 'loops' : 'tracked';
    return this.approaches.some(({ speedRatio }) => speedRatio !== null) ? 'floating_car' : 'none';
  }

  private laneFlows(): number[][] {
    const flows = this.model.lanes.map(() => [tuning.crossingFlow]);
    for (const expected of this.expected) for (const lane of expected.laneFlows()) flows[lane.index] = lane.flows;
    return flows;
  }

  /** By phase, lane and the lane's groups. */
  private headwaysSec(flows: number[][]): number[][][] {
    const { lamps, lanes, opposing } = this.model;
    const totals = flows.map(sum);
    return lamps.map((shown, phase) =>
      lanes.map(({ approach, groups }, lane) => {
        const traffic = this.approaches[approach ?? -1]?.traffic;
        const giveWaySec = tuning.giveWaySecPerFlow * sum(opposing[phase]![lane]!.map((other) => totals[other]!));
        return groups.map((group) => {
          const lamp = shown[group] === 'permissive' ? 'permissive' : 'protected';
          const learnedSec = tuning.learn
            ? traffic?.discharge.headwaySec[lamp][traffic.turning.groups.indexOf(group)]
            : undefined;
          return (learnedSec ?? tuning.headwaySec) + (lamp === 'permissive' ? giveWaySec : 0);
        });
      }),
    );
  }

  private packets(weights: number[], flows: number[][]): Packet[][] {
    // Someone whom no sensor saw may be waiting at any red, and the longer the red the likelier that is.
    const byLane = this.model.lanes.map(({ approach }, lane): Packet[] => {
      const flow = sum(flows[lane]!);
      const vehicles = Math.min(1, flow * this.redSec[lane]! * (approach === null ? 1 : tuning.missedShare));
      if (vehicles < 0.02) return [];
      return [{ arrivalSec: 0, vehicles, cost: vehicles, moving: false, mix: flows[lane]!.map((part) => part / flow) }];
    });
    this.expected.forEach((expected, approach) => {
      const weight = weights[approach] ?? 1;
      const { traffic } = this.approaches[approach]!;
      expected.addSeen(byLane, weight, spillbackOf(this.feeders[approach]!, traffic), this.outflow.roomInSec);
      expected.addUnseen(byLane, weight, inflowOf(this.feeders[approach]!, traffic));
    });
    return byLane;
  }

  /** Plays the chosen schedule once more, to tell the junctions downstream what is coming. */
  private announce(schedule: ScheduledGreen[], playout: Playout): void {
    this.outflow.startPlan();
    const movesInSec = this.approaches.map((): number[] => []);
    playout.onDeparture = (lane, packet, departureSec) => {
      const { vehicles, mix } = queues.packets[packet]!;
      const stop = this.model.lanes[lane]!;
      if (stop.approach !== null && vehicles > 0.5) movesInSec[stop.approach]![stop.lane] ??= departureSec;
      this.model.lanes[lane]!.groups.forEach((group, turn) =>
        this.outflow.plan(group, departureSec, vehicles * mix[turn]!),
      );
    };
    schedule.forEach((green, level) => {
      playout.clearingSec(level, green);
      playout.serve(level, green, green.endSec);
    });
    this.approaches.forEach(({ traffic }, approach) =>
      tellRoom(this.feeders[approach]!, traffic, movesInSec[approach]!),
    );
  }
}

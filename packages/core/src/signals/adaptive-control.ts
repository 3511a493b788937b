// Adaptive control of one junction: watch every second, then ask for the phase that keeps total delay lowest.
import type { ControllerState, Timing } from '../plans';
import { protectingPhase, waitingBetween } from './close-junctions';
import type {
  Decision,
  JunctionLayout,
  JunctionLoad,
  JunctionPicture,
  Observation,
  Sensing,
  UpstreamLink,
} from './control-types';
import { flowRatiosOf } from './flow-ratios';
import { GreenWindow } from './green-window';
import { JunctionBox } from './junction-box';
import { modelOf, type JunctionModel } from './junction-model';
import { JunctionTraffic } from './junction-traffic';
import { PhaseSearch } from './phase-search';
import { Playout } from './playout';
import { QueueModel } from './queue-model';
import { combinedWeights, tuneSplits } from './splits';

const queues = new QueueModel();

export class AdaptiveControl {
  private readonly model: JunctionModel;
  private readonly traffic: JunctionTraffic;
  private readonly box: JunctionBox;
  private readonly playout: Playout;
  private readonly window: GreenWindow;
  private controller: ControllerState | null = null;
  private sensing: Sensing = 'none';
  private nowSec = 0;

  constructor(layout: JunctionLayout) {
    this.model = modelOf(layout);
    this.traffic = new JunctionTraffic(this.model, layout);
    this.box = new JunctionBox(this.model);
    this.playout = new Playout(this.model, queues);
    this.window = new GreenWindow(this.model);
  }

  /** Names the neighbours that send platoons here, replacing those named before. It works without any. */
  setUpstream(links: UpstreamLink<AdaptiveControl>[]): void {
    this.traffic.feeders = this.traffic.approaches.map((_, approach) =>
      links
        .filter((link) => link.approach === approach && link.from.model.plan.groups[link.group])
        .map(({ from, group, distanceM }) => ({ outflow: from.traffic.outflow, group, distanceM })),
    );
  }

  /** Call it every second in every mode, so that queues and turning shares stay current. */
  observe({ nowMs, controller, reports, speedRatios }: Observation): JunctionPicture {
    const { approaches } = this.traffic;
    this.controller = controller;
    this.nowSec = Math.floor(nowMs / 1000);
    this.traffic.observe(reports, controller.lamps);
    this.box.observe(
      approaches.flatMap(({ traffic }) => traffic.inside),
      controller,
    );
    approaches.forEach((approach, index) => (approach.speedRatio = speedRatios?.[index] ?? null));
    this.sensing = this.bestSensing();
    const picture: JunctionPicture = { sensing: this.sensing, setAside: [], queues: [] };
    for (const approach of approaches) {
      picture.setAside.push(...approach.setAside());
      picture.queues.push(approach.sensor ? approach.traffic.queue : null);
    }
    return picture;
  }

  /**
   * What to ask of the controller now. A weight over 1 favours that approach, and one under 1 meters it.
   * With a corridor's timing, its green wave is kept; without live sensing, that timing itself is the answer.
   */
  decide(weights: number[] = [], corridor?: Timing): Decision {
    if (this.sensed) return { kind: 'phase', phase: this.nextPhase(this.controller!, weights, corridor) };
    if (corridor) return { kind: 'timing', timing: corridor };
    return this.sensing === 'none'
      ? null
      : { kind: 'timing', timing: tuneSplits(this.model.plan, this.load(), weights) };
  }

  /** The last few minutes, for `tuneSplits` and `coordinateCorridor`. */
  load(): JunctionLoad {
    return {
      approaches: this.traffic.approaches.map((approach) => approach.load()),
      flowRatios: this.sensed ? flowRatiosOf(this.model, this.traffic.laneFlows()) : null,
    };
  }

  private get sensed(): boolean {
    return this.sensing === 'tracked' || this.sensing === 'loops';
  }

  private bestSensing(): Sensing {
    const { approaches } = this.traffic;
    const sensors = approaches.filter(({ traffic }) => traffic.flows.length > 0).map(({ sensor }) => sensor);
    if (sensors.length > 0 && !sensors.includes(null)) return sensors.includes('loops') ? 'loops' : 'tracked';
    return approaches.some(({ speedRatio }) => speedRatio !== null) ? 'floating_car' : 'none';
  }

  private nextPhase({ phase, stage, stageSec }: ControllerState, weights: number[], corridor?: Timing): number {
    const { model, traffic, box, playout } = this;
    // After a priority green, the controller itself picks the longest wait.
    if (phase === null || !model.plan.phases[phase]) return 0;
    if (stage === 'clearance') return box.phaseAfterClearance(phase);
    const shownSec = stageSec + 1;
    const owedSec = Math.max(0, model.plan.phases[phase].minGreenSec - shownSec);
    // Asking one second before the minimum green ends covers the trip to the controller.
    if (owedSec > 1) return phase;

    const clearing = box.clearingPhase(phase, shownSec);
    if (clearing !== null) return clearing;

    traffic.fill(queues, corridor?.wave ? combinedWeights(corridor.wave.weights, weights) : weights);
    playout.restart();
    const schedule = new PhaseSearch(model, queues, playout, box.obstructedSec()).schedule(phase, -shownSec);
    traffic.announce(schedule, queues, playout);
    const [running, next] = schedule;
    const waiting = traffic.approaches.flatMap((one, index) => waitingBetween(traffic.feeders[index]!, one.traffic));
    const wanted = protectingPhase(model, waiting, running && next && running.endSec <= owedSec ? next.phase : phase);
    return corridor ? this.window.constrain(corridor, this.nowSec + owedSec, phase, wanted) : wanted;
  }
}

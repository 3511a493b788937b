// One SUMO signal with what a street would have: sensors, the centre's control, and a cabinet between them and the lamps.
import type { ControllerState, Timing } from '@traffic/core/plans';
import { AdaptiveControl, type JunctionPicture } from '@traffic/core/signals';
import { Cabinet } from '@traffic/simulator/controller';
import { SignalSensors, type SensingKind, type SumoSignal, type VehiclesByLane } from '@traffic/simulator/sumo';

const REQUEST_LIFE_MS = 5000;

export class ControlledSignal {
  readonly control: AdaptiveControl;
  /** Null until the first second has run. */
  state: ControllerState | null = null;
  picture: JunctionPicture | null = null;
  /** Emergency priority for this approach, for as long as it is set. It overrides everything else. */
  priorityApproach: number | null = null;
  /** A timing to run, for as long as it is set. */
  timing: Timing | null = null;
  /** Adaptive control keeps this timing's green wave, for as long as it is set. */
  corridorTiming: Timing | null = null;
  /** By approach, under adaptive control: over 1 favours it, and under 1 meters it. */
  weights: number[] = [];
  private readonly cabinet: Cabinet;
  private readonly sensors: SignalSensors;

  constructor(
    readonly signal: SumoSignal,
    sensing: SensingKind,
    private readonly adaptive: boolean,
    seed: number,
  ) {
    this.control = new AdaptiveControl({
      plan: signal.plan,
      approaches: signal.approaches.map(({ layout }) => layout),
    });
    this.cabinet = new Cabinet(signal.plan);
    this.sensors = new SignalSensors(signal, sensing, seed);
  }

  observe(nowMs: number, vehicles: VehiclesByLane): void {
    const reports = this.sensors.read(vehicles);
    if (this.state) this.picture = this.control.observe({ nowMs, controller: this.state, reports });
  }

  /** Asks the cabinet for what ranks highest, and returns the lamps that it then shows, in SUMO's letters. */
  act(nowMs: number): string {
    const request = this.wanted();
    if (request) this.cabinet.request({ ...request, expiresAtMs: nowMs + REQUEST_LIFE_MS }, nowMs);
    else this.cabinet.release();
    this.state = this.cabinet.tick(nowMs, this.sensors.waiting);
    return this.signal.lettersOf(this.state.lamps);
  }

  private wanted() {
    if (this.priorityApproach !== null) return { kind: 'priority', approach: this.priorityApproach } as const;
    if (this.timing) return { kind: 'timing', timing: this.timing } as const;
    return this.adaptive ? this.control.decide(this.weights, this.corridorTiming ?? undefined) : null;
  }
}

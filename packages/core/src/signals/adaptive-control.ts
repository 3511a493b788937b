// Adaptive control of one junction.
import type { Decision, JunctionLayout, JunctionLoad, JunctionPicture, Observation } from './control-types';
import { tuneSplits } from './splits';

export class AdaptiveControl {
  private speedRatios: (number | null)[] = [];

  constructor(private readonly layout: JunctionLayout) {}

  /** Call it every second in every mode, so that queues and turning shares stay current. */
  observe(observation: Observation): JunctionPicture {
    this.speedRatios = observation.speedRatios ?? [];
    const sensing = this.speedRatios.some((ratio) => ratio !== null) ? 'floating_car' : 'none';
    return { sensing, setAside: [], queues: this.layout.approaches.map(() => null) };
  }

  /** What to ask of the controller now. A weight over 1 favours that approach, and one under 1 meters it. */
  decide(weights?: number[]): Decision {
    return { kind: 'timing', timing: tuneSplits(this.layout.plan, this.load(), weights) };
  }

  /** The last few minutes, for `tuneSplits` and `coordinateCorridor`. */
  load(): JunctionLoad {
    const approaches = this.layout.approaches.map((_, approach) => ({
      speedRatio: this.speedRatios[approach] ?? null,
      occupancy: null,
      flowVph: null,
    }));
    return { approaches, flowRatios: null };
  }
}

// Green splits and cycle length from measured load, for junctions that run timings.
import { clearancesSecOf, cycleSecOf, greenGroupsOf, timingOf, validateTiming } from '../plans';
import type { SignalPlan, Timing } from '../plans';
import type { JunctionLoad } from './control-types';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const approachesOfPhase = (plan: SignalPlan, phase: number): number[] => [
  ...new Set(greenGroupsOf(plan.phases[phase]!).flatMap((group) => plan.groups[group]!.approach ?? [])),
];

/** Webster's cycle where there are counts, and the plan's own otherwise. */
export function neededCycleSec(plan: SignalPlan, { flowRatios }: JunctionLoad): number {
  if (!flowRatios) return cycleSecOf(plan);
  const lostSec = sum(clearancesSecOf(plan));
  const shortestSec = lostSec + sum(plan.phases.map((phase) => phase.minGreenSec));
  const websterSec = (1.5 * lostSec + 5) / Math.max(0.1, 1 - sum(flowRatios));
  return Math.round(Math.max(shortestSec + 10, Math.min(websterSec, Math.max(90, cycleSecOf(plan)))));
}

/** Each phase's claim on the cycle. Without counts, a slow approach stretches the plan's green by up to a half. */
function claimsOf(plan: SignalPlan, load: JunctionLoad, weights: number[]): number[] {
  return plan.phases.map((phase, index) => {
    const approaches = approachesOfPhase(plan, index);
    const slowness = approaches.map((approach) => 1 - Math.min(1, load.approaches[approach]?.speedRatio ?? 0.7));
    const claim = load.flowRatios
      ? load.flowRatios[index]! + 0.01
      : phase.greenSec * (1 + Math.max(0, ...slowness) / 2);
    return approaches.reduce((weighted, approach) => weighted * Math.sqrt(weights[approach] ?? 1), claim);
  });
}

/** Greens that fill the cycle exactly, in proportion to load, or null when the plan's limits do not allow that cycle. */
export function greensFor(plan: SignalPlan, load: JunctionLoad, cycleSec: number, weights: number[] = []) {
  const claims = claimsOf(plan, load, weights);
  const greensSec = plan.phases.map((phase) => phase.minGreenSec);
  for (let spareSec = cycleSec - cycleSecOf(plan, greensSec); spareSec !== 0; spareSec--) {
    const open = [...greensSec.keys()].filter((phase) => greensSec[phase]! < plan.phases[phase]!.maxGreenSec);
    if (spareSec < 0 || open.length === 0) return null;
    const neediest = open.reduce((a, b) => (claims[b]! / greensSec[b]! > claims[a]! / greensSec[a]! ? b : a));
    greensSec[neediest]!++;
  }
  return validateTiming(plan, { greensSec, offsetSec: 0 }).length === 0 ? greensSec : null;
}

/** New splits on the plan's own cycle and offset, so that the junction stays in step with fixed-time neighbours. */
export function tuneSplits(plan: SignalPlan, load: JunctionLoad, weights?: number[]): Timing {
  const greensSec = greensFor(plan, load, cycleSecOf(plan), weights);
  return greensSec ? { greensSec, offsetSec: plan.offsetSec } : timingOf(plan);
}

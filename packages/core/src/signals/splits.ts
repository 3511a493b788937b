// Green splits and cycle length from measured load, for junctions that run timings.
import { sum } from '../collections';
import { clearancesSecOf, cycleSecOf, greenGroupsOf, timingOf, validateTiming } from '../plans';
import type { SignalPlan, Timing } from '../plans';
import type { JunctionLoad } from './control-types';

export const combinedWeights = (weights: number[], more: number[] = []): number[] =>
  weights.map((weight, approach) => weight * (more[approach] ?? 1));

const approachesOfPhase = (plan: SignalPlan, phase: number): number[] => [
  ...new Set(greenGroupsOf(plan.phases[phase]!).flatMap((group) => plan.groups[group]!.approach ?? [])),
];

/** A green that is this full on average seldom leaves anyone behind. */
const PRACTICAL_SATURATION = 0.85;
const START_LOSS_SEC = 2;
const LONGEST_CYCLE_SEC = 90;

/** The shortest cycle in which every phase has green to spare. Without counts, the plan's own. */
export function neededCycleSec(plan: SignalPlan, { flowRatios }: JunctionLoad): number {
  if (!flowRatios) return cycleSecOf(plan);
  const lostSec = sum(clearancesSecOf(plan));
  const greensSecIn = (cycleSec: number) =>
    plan.phases.map(({ minGreenSec }, phase) =>
      Math.max(minGreenSec, START_LOSS_SEC + (cycleSec * flowRatios[phase]!) / PRACTICAL_SATURATION),
    );
  const longestSec = Math.max(LONGEST_CYCLE_SEC, cycleSecOf(plan));
  let cycleSec = lostSec;
  while (cycleSec < longestSec && lostSec + sum(greensSecIn(cycleSec)) > cycleSec) cycleSec++;
  return cycleSec;
}

/** Each phase's claim on the cycle. Without counts, a slow approach stretches the plan's green by up to a half. */
function claimsOf(plan: SignalPlan, load: JunctionLoad, weights: number[]): number[] {
  return plan.phases.map((phase, index) => {
    const approaches = approachesOfPhase(plan, index);
    const slowness = approaches.map((approach) => 1 - Math.min(1, load.approaches[approach]?.speedRatio ?? 0.7));
    // Counts cannot exceed what the green lets through, so a standing queue claims more.
    const fullest = Math.max(0, ...approaches.map((approach) => load.approaches[approach]?.occupancy ?? 0));
    const claim = load.flowRatios
      ? (load.flowRatios[index]! + 0.02) * (1 + fullest)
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

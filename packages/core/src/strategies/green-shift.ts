// Moves green towards or away from one approach, keeping the cycle and every phase's limits.
import { groupsOfApproach, lampIn, validateTiming, type SignalPlan } from '../plans';
import type { SignalOrder, StopLine } from './situation';

export const DEFAULT_SHIFT_SEC = 12;
const WEIGHT_RANGE = { min: 0.5, max: 2 };

/** By phase, the share of the approach's signal groups that it lets go. */
function serviceOf(plan: SignalPlan, approach: number): number[] {
  const groups = groupsOfApproach(plan, approach);
  return plan.phases.map((phase) => groups.filter((group) => lampIn(phase, group) !== 'red').length / groups.length);
}

/** The green in a cycle for most of an approach. A phase for one turn alone does not count. */
export function greenOfApproachSec(plan: SignalPlan, greensSec: number[], approach: number): number {
  const service = serviceOf(plan, approach);
  const best = Math.max(...service);
  return greensSec.reduce((sum, greenSec, phase) => (service[phase] === best ? sum + greenSec : sum), 0);
}

/** A positive shift favours the approach. Undefined when the plan leaves no room to move any green. */
export function shiftGreen({ junction, approach }: StopLine, shiftSec: number): SignalOrder | undefined {
  const { plan, timing } = junction;
  const service = serviceOf(plan, approach);
  const own = [...service.keys()].filter((phase) => service[phase] === Math.max(...service));
  const others = [...service.keys()].filter((phase) => service[phase] === 0);
  const [takers, givers] = shiftSec > 0 ? [own, others] : [others, own];
  const greensSec = [...timing.greensSec];
  const spareSec = (phase: number) => greensSec[phase]! - plan.phases[phase]!.minGreenSec;
  // No phase gives up more than half of its green, or its own queue would become the next incident.
  const mayGive = (phase: number) => spareSec(phase) > 0 && 2 * (greensSec[phase]! - 1) >= timing.greensSec[phase]!;
  const mayTake = (phase: number) => greensSec[phase]! < plan.phases[phase]!.maxGreenSec;
  const growthOf = (phase: number) => greensSec[phase]! / timing.greensSec[phase]!;

  let movedSec = 0;
  for (; movedSec < Math.abs(shiftSec); movedSec++) {
    const giver = givers.filter(mayGive).sort((a, b) => spareSec(b) - spareSec(a))[0];
    const taker = takers.filter(mayTake).sort((a, b) => growthOf(a) - growthOf(b))[0];
    if (giver === undefined || taker === undefined) break;
    greensSec[giver]!--;
    greensSec[taker]!++;
  }
  const shifted = { greensSec, offsetSec: timing.offsetSec };
  if (movedSec === 0 || validateTiming(plan, shifted).length > 0) return undefined;

  // Adaptive control is near its best already, so a weight moves in step with the green and no further.
  const ratio = greenOfApproachSec(plan, greensSec, approach) / greenOfApproachSec(plan, timing.greensSec, approach);
  const weight = Math.round(20 * Math.min(WEIGHT_RANGE.max, Math.max(WEIGHT_RANGE.min, ratio))) / 20;
  const approachWeights = junction.approaches.map((_, index) => (index === approach ? weight : 1));
  return { kind: 'signal', device: junction, approach, timing: shifted, approachWeights };
}

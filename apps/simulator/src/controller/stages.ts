// The patterns of green that a cabinet can show besides its plan's phases.
import { groupsOfApproach, signalLimits, type SignalPlan, type Stage } from '@traffic/core/plans';

/** Leaving a stage that is no phase takes the longest times of the plan. */
function stageOf(plan: SignalPlan, protectedGroups: number[], permissiveGroups: number[]): Stage {
  const longest = (time: 'yellowSec' | 'allRedSec') => Math.max(...plan.phases.map((phase) => phase[time]));
  return {
    protectedGroups,
    permissiveGroups,
    minGreenSec: signalLimits.minGreenSec,
    yellowSec: longest('yellowSec'),
    allRedSec: longest('allRedSec'),
    pedestrianClearanceSec: 0,
  };
}

export const allRedStage = (plan: SignalPlan): Stage => ({ ...stageOf(plan, [], []), minGreenSec: 1 });

/** Every turn of one approach, protected unless two of them conflict. Null for an approach with no signal group. */
export function priorityStage(plan: SignalPlan, approach: number): Stage | null {
  const groups = groupsOfApproach(plan, approach).filter((group) => plan.groups[group]!.kind === 'vehicle');
  if (groups.length === 0) return null;
  const givesWay = (group: number) =>
    plan.conflicts.some((pair) => Math.max(...pair) === group && groups.includes(Math.min(...pair)));
  return stageOf(
    plan,
    groups.filter((group) => !givesWay(group)),
    groups.filter(givesWay),
  );
}

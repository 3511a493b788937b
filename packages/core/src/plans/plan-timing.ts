// The arithmetic of a plan: what each phase shows, how long a change takes, and the cycle.
import type { ApproachLayout } from './field-reports';
import type { Lamp, Phase, SignalPlan, Timing } from './signal-plan';

export const signalLimits = {
  minGreenSec: 5,
  maxGreenSec: 120,
  minYellowSec: 3,
  maxYellowSec: 10,
  maxAllRedSec: 15,
  minPedestrianClearanceSec: 3,
  maxPedestrianClearanceSec: 60,
  /** Outside a manual hold or a priority, nobody waits longer for green. */
  maxWaitSec: 120,
  maxPhases: 16,
  maxGroups: 64,
} as const;

/** One pattern of greens with the times that leaving it takes: a phase, or a whole approach under priority. */
export type Stage = Pick<
  Phase,
  'minGreenSec' | 'yellowSec' | 'allRedSec' | 'pedestrianClearanceSec' | 'protectedGroups' | 'permissiveGroups'
>;

/** A time within the cycle, never negative. */
export const modulo = (sec: number, cycleSec: number): number => ((sec % cycleSec) + cycleSec) % cycleSec;

export const isGreen = (lamp: Lamp | undefined): boolean => lamp === 'protected' || lamp === 'permissive';

export const lampIn = (stage: Stage, group: number): Lamp =>
  stage.protectedGroups.includes(group) ? 'protected' : stage.permissiveGroups.includes(group) ? 'permissive' : 'red';

export const greenGroupsOf = (stage: Stage): number[] => [...stage.protectedGroups, ...stage.permissiveGroups];

export const groupsOfApproach = (plan: SignalPlan, approach: number): number[] =>
  plan.groups.flatMap((group, index) => (group.approach === approach ? [index] : []));

/** The groups that must show yellow on the way: those that stop, and those that lose their protection. */
const endingGroups = (from: Stage, to: Stage): number[] => [
  ...from.protectedGroups.filter((group) => lampIn(to, group) !== 'protected'),
  ...from.permissiveGroups.filter((group) => lampIn(to, group) === 'red'),
];

/**
 * The yellow trap: a turner who gets yellow takes it that oncoming traffic is stopping too, and turns across it.
 * Returns the groups that would flow on in such a change. A change in the plan's own order runs as it was designed.
 */
function trappingGroups(plan: SignalPlan, from: Stage, to: Stage): number[] {
  if (plan.phases.some((phase, index) => phase === from && nextPhaseOf(plan, index) === to)) return [];
  const drives = (group: number) => plan.groups[group]?.kind === 'vehicle';
  const stopping = from.permissiveGroups.filter((group) => drives(group) && lampIn(to, group) === 'red');
  return stopping.flatMap((turner) => {
    const rivals = plan.conflicts.flatMap(([one, other]) => (one === turner ? other : other === turner ? one : []));
    const oncoming = from.protectedGroups.filter((group) => drives(group) && rivals.includes(group));
    return oncoming.every((group) => lampIn(to, group) === 'protected') ? oncoming : [];
  });
}

export interface Clearance {
  /** The groups that show yellow. */
  ending: number[];
  yellowSec: number;
  pedestrianClearanceSec: number;
  /** From the end of one green to the start of the next, all-red included. */
  totalSec: number;
}

/**
 * A change of stage. Out of the plan's order a group can end in a phase where it normally runs on,
 * so it brings along the times of the phase in which it normally ends.
 */
export function clearanceBetween(plan: SignalPlan, from: Stage, to: Stage): Clearance {
  const trapping = trappingGroups(plan, from, to);
  const ending = [...new Set([...endingGroups(from, to), ...trapping])];
  // Oncoming traffic stops with the turner, and shows red before its next green.
  let [yellowSec, pedestrianClearanceSec, allRedSec] = [0, 0, trapping.length > 0 ? 1 : 0];
  for (const group of ending) {
    const endsIn = plan.phases.filter((phase, index) => endingGroups(phase, nextPhaseOf(plan, index)).includes(group));
    const needed = (time: 'yellowSec' | 'allRedSec' | 'pedestrianClearanceSec') =>
      Math.max(from[time], endsIn.length > 0 ? Math.min(...endsIn.map((phase) => phase[time])) : 0);
    allRedSec = Math.max(allRedSec, needed('allRedSec'));
    if (plan.groups[group]?.kind === 'pedestrian') {
      pedestrianClearanceSec = Math.max(pedestrianClearanceSec, needed('pedestrianClearanceSec'));
    } else yellowSec = Math.max(yellowSec, needed('yellowSec'));
  }
  return {
    ending,
    yellowSec,
    pedestrianClearanceSec,
    totalSec: Math.max(yellowSec, pedestrianClearanceSec) + allRedSec,
  };
}

const nextPhaseOf = (plan: SignalPlan, phase: number): Phase => plan.phases[(phase + 1) % plan.phases.length]!;

/** By phase, the time from the end of its green to the next green in the plan's order. */
export const clearancesSecOf = (plan: SignalPlan): number[] =>
  plan.phases.map((phase, index) => clearanceBetween(plan, phase, nextPhaseOf(plan, index)).totalSec);

/** The fixed plan, as a timing. */
export const timingOf = (plan: SignalPlan): Timing => ({
  greensSec: plan.phases.map((phase) => phase.greenSec),
  offsetSec: plan.offsetSec,
});

/** By phase, when its green starts, counted from the first phase's. One more entry at the end is the cycle. */
export function phaseStartsSecOf(plan: SignalPlan, greensSec = timingOf(plan).greensSec): number[] {
  const startsSec = [0];
  clearancesSecOf(plan).forEach((clearanceSec, phase) => {
    startsSec.push(startsSec[phase]! + greensSec[phase]! + clearanceSec);
  });
  return startsSec;
}

export const cycleSecOf = (plan: SignalPlan, greensSec?: number[]): number => phaseStartsSecOf(plan, greensSec).at(-1)!;

/** For an approach whose lane markings are not known: every lane may take every turn. */
export const plainLayout = (plan: SignalPlan, approach: number, lanes = 1, speedLimitKmh = 50): ApproachLayout => ({
  speedLimitKmh,
  lanes: Array.from({ length: lanes }, () => ({ groups: groupsOfApproach(plan, approach) })),
});

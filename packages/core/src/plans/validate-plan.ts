// The one validator that guards every plan and timing: typed, imported or generated.
import { Refusal, type Phrase } from '../text';
import { messages, type PhaseTime } from './messages';
import { greenGroupsOf, lampIn, phaseStartsSecOf, signalLimits as limits } from './plan-timing';
import type { Phase, SignalPlan, Timing } from './signal-plan';

export interface PlanProblem {
  rule: 'shape' | 'time' | 'conflict' | 'starvation';
  /** The input to correct, such as `phases.1.yellowSec`. */
  field: string;
  /** Names the phase and the rule. */
  phrase: Phrase;
}

const isWholeWithin = (value: number, low: number, high: number) =>
  Number.isInteger(value) && value >= low && value <= high;

/** Everything wrong with a plan; an empty list means that it is safe. Pass `approachCount` where it is known. */
export function validatePlan(plan: SignalPlan, approachCount = Infinity): PlanProblem[] {
  const malformed = [...shapeProblems(plan, approachCount)];
  if (malformed.length > 0) return malformed;
  const unsafe = plan.phases.flatMap((phase, index) => [
    ...timeProblems(plan, phase, index),
    ...conflictProblems(plan, phase, index),
  ]);
  return unsafe.length > 0 ? unsafe : [...waitProblems(plan)];
}

/** The same rules for other greens and another offset on a valid plan. */
export function validateTiming(plan: SignalPlan, { greensSec, offsetSec }: Timing): PlanProblem[] {
  if (greensSec.length !== plan.phases.length) {
    return [{ rule: 'shape', field: 'greensSec', phrase: messages.greenCount(plan.phases.length) }];
  }
  const phases = plan.phases.map((phase, index) => ({ ...phase, greenSec: greensSec[index]! }));
  return validatePlan({ ...plan, phases, offsetSec });
}

/** Throws the first problem as a refusal. */
export function refuseProblems([first]: PlanProblem[]): void {
  if (first) throw new Refusal('invalid', first.phrase, first.field);
}

function* shapeProblems(plan: SignalPlan, approachCount: number): Generator<PlanProblem> {
  const problem = (field: string, phrase: Phrase): PlanProblem => ({ rule: 'shape', field, phrase });
  const isGroup = (group: number) => isWholeWithin(group, 0, plan.groups.length - 1);
  if (!isWholeWithin(plan.phases.length, 2, limits.maxPhases)) {
    return yield problem('phases', messages.phaseCount(limits.maxPhases));
  }
  if (!isWholeWithin(plan.groups.length, 1, limits.maxGroups)) {
    return yield problem('groups', messages.groupCount(limits.maxGroups));
  }
  if (!isWholeWithin(plan.offsetSec, 0, Infinity)) yield problem('offsetSec', messages.badOffset);
  if (plan.conflicts.some(([one, other]) => !isGroup(one) || !isGroup(other) || one === other)) {
    yield problem('conflicts', messages.badConflict);
  }
  for (const [index, { name, kind, approach }] of plan.groups.entries()) {
    if (approach === null ? kind === 'vehicle' : !isWholeWithin(approach, 0, approachCount - 1)) {
      yield problem(`groups.${index}.approach`, messages.badApproach(name));
    }
  }
  for (const [index, phase] of plan.phases.entries()) {
    const green = greenGroupsOf(phase);
    const field = `phases.${index}.protectedGroups`;
    if (green.length === 0) yield problem(field, messages.emptyPhase(phase.name));
    if (!green.every(isGroup) || new Set(green).size < green.length) {
      yield problem(field, messages.unknownGroup(phase.name));
    }
  }
}

function* timeProblems(plan: SignalPlan, phase: Phase, index: number): Generator<PlanProblem> {
  const hasCrossing = greenGroupsOf(phase).some((group) => plan.groups[group]!.kind === 'pedestrian');
  const ranges: [PhaseTime, number, number][] = [
    ['minGreenSec', limits.minGreenSec, limits.maxGreenSec],
    ['maxGreenSec', Math.max(limits.minGreenSec, phase.minGreenSec), limits.maxGreenSec],
    ['greenSec', phase.minGreenSec, phase.maxGreenSec],
    ['yellowSec', limits.minYellowSec, limits.maxYellowSec],
    ['allRedSec', 0, limits.maxAllRedSec],
    ['pedestrianClearanceSec', hasCrossing ? limits.minPedestrianClearanceSec : 0, limits.maxPedestrianClearanceSec],
  ];
  for (const [time, lowSec, highSec] of ranges) {
    if (isWholeWithin(phase[time], lowSec, highSec)) continue;
    const phrase = messages.timeOutOfRange(phase.name, time, lowSec, highSec);
    yield { rule: 'time', field: `phases.${index}.${time}`, phrase };
  }
}

function* conflictProblems(plan: SignalPlan, phase: Phase, index: number): Generator<PlanProblem> {
  for (const [one, other] of plan.conflicts) {
    if (lampIn(phase, one) !== 'protected' || lampIn(phase, other) !== 'protected') continue;
    const phrase = messages.conflictingGreens(phase.name, plan.groups[one]!.name, plan.groups[other]!.name);
    yield { rule: 'conflict', field: `phases.${index}.protectedGroups`, phrase };
  }
}

function* waitProblems(plan: SignalPlan): Generator<PlanProblem> {
  const startsSec = phaseStartsSecOf(plan);
  for (const [group, { name }] of plan.groups.entries()) {
    const greenIn = plan.phases.flatMap((phase, index) => (lampIn(phase, group) === 'red' ? [] : [index]));
    if (greenIn.length === 0) yield { rule: 'starvation', field: `groups.${group}`, phrase: messages.neverGreen(name) };
    for (const [nth, phase] of greenIn.entries()) {
      const before = greenIn.at(nth - 1)!;
      const endedSec = startsSec[before]! + plan.phases[before]!.greenSec - (nth === 0 ? startsSec.at(-1)! : 0);
      const waitSec = startsSec[phase]! - endedSec;
      if (waitSec <= limits.maxWaitSec) continue;
      const phrase = messages.longWait(plan.phases[phase]!.name, name, waitSec, limits.maxWaitSec);
      yield { rule: 'starvation', field: `phases.${phase}.greenSec`, phrase };
    }
  }
}

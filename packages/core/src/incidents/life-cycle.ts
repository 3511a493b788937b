// The state machines of incidents and strategies, and the severity table.
import { strategyTypes, type IncidentStatus, type StrategyState, type StrategyType } from './vocabulary';

export type IncidentStep = 'acknowledge' | 'mitigate' | 'stand_down' | 'resolve' | 'false_alarm';
export type StrategyStep = 'apply' | 'reject' | 'confirm' | 'fail' | 'end';

const closing = { resolve: 'resolved', false_alarm: 'false_alarm' } as const;

const incidentSteps: Record<IncidentStatus, Partial<Record<IncidentStep, IncidentStatus>>> = {
  detected: { acknowledge: 'acknowledged', mitigate: 'mitigating', ...closing },
  acknowledged: { mitigate: 'mitigating', ...closing },
  mitigating: { mitigate: 'mitigating', stand_down: 'acknowledged', ...closing },
  resolved: {},
  false_alarm: {},
};

const strategySteps: Record<StrategyState, Partial<Record<StrategyStep, StrategyState>>> = {
  proposed: { apply: 'applying', reject: 'rejected' },
  applying: { confirm: 'active', fail: 'failed', end: 'ended' },
  active: { end: 'ended' },
  failed: {},
  rejected: {},
  ended: {},
};

/** Undefined when the step is not allowed from that status. */
export const incidentStatusAfter = (status: IncidentStatus, step: IncidentStep) => incidentSteps[status][step];

/** Undefined when the step is not allowed from that state. */
export const strategyStateAfter = (state: StrategyState, step: StrategyStep) => strategySteps[state][step];

export const isClosed = (status: IncidentStatus): boolean => status === 'resolved' || status === 'false_alarm';

export function suggestedStrategy(severity: number, inCorridor: boolean): StrategyType {
  const suggested = strategyTypes[severity - 1]!;
  return suggested === 'corridor' && !inCorridor ? 'bottleneck' : suggested;
}

/** The order in which strategies are offered when the suggested one cannot work: milder ones first, then stronger. */
export function fallbackOrder(suggested: StrategyType): StrategyType[] {
  const rank = strategyTypes.indexOf(suggested);
  return [...strategyTypes.slice(0, rank + 1).reverse(), ...strategyTypes.slice(rank + 1)];
}

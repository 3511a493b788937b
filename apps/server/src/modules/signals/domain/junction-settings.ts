// What people have decided about a junction, and the plan that follows from it. A value is never changed in place.
import type { PlanInput } from '@traffic/contract/junctions';
import type { BaseMode } from '@traffic/core/claims';
import { angleBetweenDeg } from '@traffic/core/geo';
import { draftPlan } from '@traffic/core/plan-drafts';
import type { SignalPlan } from '@traffic/core/plans';
import type { Site } from './site';

export interface PlanRecord extends PlanInput {
  id: string;
  /** New with each change, so that a controller can say which plan it holds. */
  version: string;
  /** The bearings of the approaches that the supervisor confirmed it for; null for a draft. */
  confirmedBearings: number[] | null;
}

export interface Hold {
  phase: number;
  reason: string;
  userName: string;
  placedAtMs: number;
  expiresAtMs: number;
}

export interface JunctionSettings {
  version: number;
  baseMode: BaseMode;
  planId: string;
  /** Null runs the plan's own greens. */
  splitsSec: number[] | null;
  hold: Hold | null;
  plans: PlanRecord[];
}

const SAME_APPROACH_DEG = 30;

/** A junction that nobody has touched has no stored settings. Its draft takes the junction's id and follows its approaches. */
export const untouchedSettings = ({ id, approaches }: Site): JunctionSettings => ({
  version: 0,
  baseMode: 'adaptive',
  planId: id,
  splitsSec: null,
  hold: null,
  plans: [{ id, name: 'Plan 1', version: id, plan: draftPlan(approaches), lanes: null, confirmedBearings: null }],
});

export const planInUse = ({ plans, planId }: JunctionSettings): PlanRecord => plans.find(({ id }) => id === planId)!;

/** Signal groups name approaches by index, so a plan goes back to draft when approaches are added, removed or swapped. */
export const isConfirmed = ({ confirmedBearings }: PlanRecord, { approaches }: Site): boolean =>
  confirmedBearings?.length === approaches.length &&
  approaches.every(
    ({ bearingDeg }, index) => angleBetweenDeg(bearingDeg, confirmedBearings[index]!) <= SAME_APPROACH_DEG,
  );

/** The plan in use, with the greens that operators have moved. */
export function planWithSplits(settings: JunctionSettings): SignalPlan {
  const [{ plan }, { splitsSec }] = [planInUse(settings), settings];
  if (!splitsSec) return plan;
  return { ...plan, phases: plan.phases.map((phase, index) => ({ ...phase, greenSec: splitsSec[index]! })) };
}

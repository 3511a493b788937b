// The rules for each thing that a person can change at a junction. Each returns the new settings, or refuses.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { offers } from '@traffic/contract/devices';
import type { ModeChange, PlanInput, TimingChange } from '@traffic/contract/junctions';
import { draftPlan } from '@traffic/core/plan-drafts';
import { groupsOfApproach, refuseProblems, timingOf, validatePlan, validateTiming } from '@traffic/core/plans';
import { Refusal, type Phrase } from '@traffic/core/text';
import { messages } from '../messages';
import { isConfirmed, type JunctionSettings, type PlanRecord } from './junction-settings';
import type { RunningJunction } from './running-junction';

const MAX_PLANS = 12;

export interface SettingsChange {
  changed: Partial<JunctionSettings>;
  /** For the audit trail. */
  action: string;
  summary: Phrase;
}

/** A junction's audit trail also holds what strategies, corridors and the road network did to it. */
export const changesVersion = (action: string): boolean => action.startsWith('signals.');

function planOf({ settings }: RunningJunction, planId: string): PlanRecord {
  const record = settings.plans.find(({ id }) => id === planId);
  if (!record) throw new Refusal('not_found', messages.noSuchPlan);
  return record;
}

const replacing = ({ settings }: RunningJunction, record: PlanRecord) =>
  settings.plans.map((other) => (other.id === record.id ? record : other));

/** A hold names a phase of the plan in use, and a new plan takes the junction through all-red. */
function refuseIfOverridden({ settings, priority }: RunningJunction): void {
  if (settings.hold || priority) throw new Refusal('conflict', messages.planIsOverridden);
}

function refuseUnsafe({ site }: RunningJunction, { plan, lanes }: PlanInput): void {
  refuseProblems(validatePlan(plan, site.approaches.length));
  const approachFits = (own: NonNullable<typeof lanes>[number], approach: number) =>
    own.every(
      ({ groups, leadsTo = [] }) =>
        groups.every((group) => groupsOfApproach(plan, approach).includes(group)) &&
        leadsTo.every((lane) => lane < own.length),
    );
  if (lanes && (lanes.length !== site.approaches.length || !lanes.every(approachFits))) {
    throw new Refusal('invalid', messages.badLanes, 'lanes');
  }
}

export function changeMode(
  junction: RunningJunction,
  change: ModeChange,
  userName: string,
  nowMs: number,
): SettingsChange {
  const { site, plan, controller, obstacle } = junction;
  const { reason } = change;
  if (change.mode !== 'manual') {
    if (change.mode === 'adaptive' && controller?.capabilities.adaptive === 'none') {
      throw new Refusal('conflict', messages.notOffered, 'mode');
    }
    const summary = messages.switched(site.name, change.mode, reason);
    return { changed: { baseMode: change.mode, hold: null }, action: 'signals.mode_changed', summary };
  }

  const { phase, minutes } = change;
  if (!plan.phases[phase]) throw new Refusal('invalid', messages.noSuchPhase, 'phase');
  // A hold that waited for contact to return would begin at a moment that nobody chose.
  if (obstacle) throw new Refusal('conflict', messages.cannotHold(obstacle));
  const { holdPhases, longestHoldMin = Infinity } = controller!.capabilities;
  if (!offers(holdPhases, phase)) throw new Refusal('conflict', messages.notOffered, 'phase');
  if (minutes > longestHoldMin) throw new Refusal('conflict', messages.holdTooLong(longestHoldMin), 'minutes');
  return {
    changed: { hold: { phase, reason, userName, placedAtMs: nowMs, expiresAtMs: nowMs + minutes * 60_000 } },
    action: 'signals.held',
    summary: messages.held(site.name, plan.phases[phase].name, minutes, reason),
  };
}

export const expireHold = ({ site }: RunningJunction): SettingsChange => ({
  changed: { baseMode: 'adaptive', hold: null },
  action: 'signals.hold_expired',
  summary: messages.holdExpired(site.name),
});

export function changeTiming(junction: RunningJunction, change: TimingChange): SettingsChange {
  const record = planOf(junction, change.planId);
  if (!isConfirmed(record, junction.site)) throw new Refusal('conflict', messages.planIsDraft, 'planId');
  if (record.id !== junction.settings.planId) refuseIfOverridden(junction);

  const own = timingOf(record.plan);
  const greensSec = change.greensSec ?? own.greensSec;
  const splitsSec = isDeepStrictEqual(greensSec, own.greensSec) ? null : greensSec;
  refuseProblems(validateTiming(record.plan, { ...own, greensSec }));
  if (splitsSec && junction.controller?.capabilities.timing === false) {
    throw new Refusal('conflict', messages.notOffered, 'greensSec');
  }
  const summary = messages.retimed(junction.site.name, record.name, greensSec, change.reason);
  return { changed: { planId: record.id, splitsSec }, action: 'signals.retimed', summary };
}

export function addPlan(
  junction: RunningJunction,
  input: Omit<PlanInput, 'plan'> & Partial<PlanInput>,
): SettingsChange {
  const { site, settings } = junction;
  if (settings.plans.length >= MAX_PLANS) throw new Refusal('conflict', messages.tooManyPlans(MAX_PLANS));
  const plan = input.plan ?? draftPlan(site.approaches);
  const record = { ...input, plan, id: randomUUID(), version: randomUUID(), confirmedBearings: null };
  refuseUnsafe(junction, record);
  const summary = messages.planAdded(site.name, input.name);
  return { changed: { plans: [...settings.plans, record] }, action: 'signals.plan_added', summary };
}

export function savePlan(junction: RunningJunction, planId: string, input: PlanInput): SettingsChange {
  const before = planOf(junction, planId);
  refuseUnsafe(junction, input);
  const differs = !isDeepStrictEqual(before.plan, input.plan);
  const changesSignals = differs && planId === junction.settings.planId;
  if (changesSignals) refuseIfOverridden(junction);
  const plans = replacing(junction, { ...before, ...input, version: differs ? randomUUID() : before.version });
  const summary = messages.planSaved(junction.site.name, input.name);
  return { changed: changesSignals ? { plans, splitsSec: null } : { plans }, action: 'signals.plan_changed', summary };
}

/** A junction whose own plan is still a draft goes over to the one confirmed. */
export function confirmPlan(junction: RunningJunction, planId: string): SettingsChange {
  const record = planOf(junction, planId);
  refuseUnsafe(junction, record);
  const confirmedBearings = junction.site.approaches.map(({ bearingDeg }) => bearingDeg);
  const plans = replacing(junction, {
    ...record,
    confirmedBearings,
    version: record.confirmedBearings ? record.version : randomUUID(),
  });
  const summary = messages.planConfirmed(junction.site.name, record.name);
  const changed = junction.confirmed ? { plans } : { plans, planId, splitsSec: null, hold: null };
  return { changed, action: 'signals.plan_confirmed', summary };
}

export function removePlan(junction: RunningJunction, planId: string): SettingsChange {
  const { name } = planOf(junction, planId);
  const { site, settings } = junction;
  if (planId === settings.planId) throw new Refusal('conflict', messages.planIsInUse);
  const plans = settings.plans.filter(({ id }) => id !== planId);
  return { changed: { plans }, action: 'signals.plan_deleted', summary: messages.planRemoved(site.name, name) };
}

// How a junction's state, phases and approaches are put into words and colours.
import type { JunctionDetail, JunctionState, JunctionSummary } from '@traffic/contract/junctions';
import { greenGroupsOf, type SignalPlan } from '@traffic/core/plans';
import { t } from 'i18next';
import type { BadgeProps, IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import type { Format } from './format';

export const stateLooks: Record<JunctionState, { icon: IconName; tone: Tone }> = {
  normal: { icon: 'git-network-outline', tone: 'accent' },
  coordinated: { icon: 'swap-horizontal-outline', tone: 'info' },
  priority: { icon: 'flash', tone: 'priority' },
  manual: { icon: 'hand-left-outline', tone: 'caution' },
  fault: { icon: 'warning-outline', tone: 'danger' },
};

type Condition = Pick<JunctionSummary, 'state' | 'obstacle'>;

/** A junction that the centre cannot reach is not shown as running normally. */
export function junctionBadge({ state, obstacle }: Condition): BadgeProps {
  if (obstacle && obstacle !== 'fault') {
    const isSetUp = obstacle === 'no_contact' || obstacle === 'local_control';
    return { label: t(`junctions:obstacles.${obstacle}`), tone: isSetUp ? 'caution' : 'quiet' };
  }
  return { label: t(`junctions:states.${state}`), tone: state === 'normal' ? 'good' : stateLooks[state].tone };
}

export const contactLine = (lastSeenAt: string | null, format: Format, nowMs: number): string => {
  if (lastSeenAt === null) return t('junctions:neverSeen');
  return t('junctions:noContactSince', { time: format.when(lastSeenAt, nowMs) });
};

export const planInUse = ({ plans, planId }: JunctionDetail) => plans.find(({ id }) => id === planId)!;

/** By index, the approaches that have no green in a phase. */
export function approachesOnRed(plan: SignalPlan, phase: number, approachCount: number): number[] {
  const served = plan.phases[phase]
    ? greenGroupsOf(plan.phases[phase]).map((group) => plan.groups[group]!.approach)
    : [];
  return Array.from({ length: approachCount }, (_, approach) => approach).filter(
    (approach) => !served.includes(approach),
  );
}

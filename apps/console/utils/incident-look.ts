// How incidents and strategies look wherever they are shown.
import type { Incident, IncidentStatus, IncidentType, Place, StrategyType } from '@traffic/contract/incidents';
import type { DeviceProgress, Proposal, StrategyAction } from '@traffic/contract/strategies';
import { t } from 'i18next';
import type { BadgeProps, IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import type { Format } from './format';

export const incidentIcons: Record<IncidentType, IconName> = {
  abandoned: 'car',
  accident: 'warning',
  roadworks: 'construct',
  other: 'alert-circle',
};

export const strategyIcons: Record<StrategyType, IconName> = {
  vsl: 'speedometer-outline',
  alt_route: 'navigate-outline',
  bottleneck: 'funnel-outline',
  corridor: 'swap-horizontal-outline',
};

export const severityTone = (severity: number): Tone =>
  severity >= 3 ? 'danger' : severity === 2 ? 'caution' : 'info';

const statusTones: Record<IncidentStatus, Tone> = {
  detected: 'caution',
  acknowledged: 'info',
  mitigating: 'accent',
  resolved: 'good',
  false_alarm: 'quiet',
};

export const strategyTones: Record<StrategyAction['state'], Tone> = {
  proposed: 'info',
  applying: 'caution',
  active: 'good',
  failed: 'danger',
  rejected: 'quiet',
  ended: 'quiet',
};

const progressTones: Record<DeviceProgress, Tone> = {
  waiting: 'caution',
  confirmed: 'good',
  overridden: 'priority',
  lost: 'danger',
  refused: 'danger',
  revert_pending: 'caution',
  reverted: 'quiet',
};

export const effectTones: Record<Proposal['effect']['verdict'], Tone> = {
  helps: 'good',
  neutral: 'quiet',
  harms: 'danger',
};

export const severityBadge = ({ severity }: Incident): BadgeProps => ({
  label: t('incidents:severity', { severity }),
  tone: severityTone(severity),
});

export const statusBadge = ({ status }: Incident): BadgeProps => ({
  label: t(`incidents:statuses.${status}`),
  tone: statusTones[status],
});

export const progressBadge = (progress: DeviceProgress): BadgeProps => ({
  label: t(`incidents:strategy.progress.${progress}`),
  tone: progressTones[progress],
});

/** "Bağdat Caddesi, eastbound". */
export const placeLine = ({ road, direction }: Place, format: Format): string =>
  `${format.phrase(road)}, ${format.phrase(direction)}`;

export const confirmedCount = ({ devices }: StrategyAction) => ({
  confirmed: devices.filter(({ progress }) => progress === 'confirmed' || progress === 'overridden').length,
  total: devices.length,
});

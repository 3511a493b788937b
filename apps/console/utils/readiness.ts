// How far a junction is from working, as a badge.
import type { JunctionSummary } from '@traffic/contract/junctions';
import { t } from 'i18next';
import type { BadgeProps } from '@/components/shared';

export const readinessBadge = (obstacle: JunctionSummary['obstacle']): BadgeProps =>
  obstacle === null
    ? { label: t('network:junction.working'), tone: 'good' }
    : { label: t(`network:junction.obstacles.${obstacle}`), tone: obstacle === 'fault' ? 'danger' : 'caution' };

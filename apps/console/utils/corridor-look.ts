import type { CorridorSummary } from '@traffic/contract/corridors';
import { t } from 'i18next';
import type { BadgeProps } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import type { Format } from './format';

const SLOW_FROM = 1.25;
const VERY_SLOW_FROM = 2;

export const coordinationBadge = ({ coordinationOn }: CorridorSummary): BadgeProps =>
  coordinationOn ? { label: t('corridors:on'), tone: 'info' } : { label: t('corridors:off'), tone: 'quiet' };

/** Minutes alone would hide the difference between two short trips. */
export const tripTime = (seconds: number, format: Format): string =>
  seconds < 60
    ? format.duration(seconds)
    : t('corridors:tripTime', { minutes: Math.floor(seconds / 60), seconds: Math.round(seconds % 60) });

/** The travel time against the baseline, as "+35%". */
export function delayOf(
  { travelSec, baselineTravelSec }: CorridorSummary,
  format: Format,
): { value: string; tone: Tone } {
  if (travelSec === null) return { value: t('corridors:noData'), tone: 'quiet' };
  const ratio = travelSec / baselineTravelSec;
  const tone = ratio >= VERY_SLOW_FROM ? 'danger' : ratio >= SLOW_FROM ? 'caution' : 'good';
  return { value: `${ratio < 1 ? '−' : '+'}${format.percent(Math.abs(ratio - 1))}`, tone };
}

import type { JunctionSummary } from '@traffic/contract/junctions';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go, useIsOpenRecord } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { contactLine, junctionBadge, stateLooks } from '@/utils/junction-look';

export function JunctionEntry({ junction }: { junction: JunctionSummary }) {
  const { t } = useTranslation('junctions');
  const { id, name, mode, state, obstacle, cycleSec, lastSeenAt, holdEndsAt, underStrategy } = junction;
  const [format, now] = [useFormat(), useNow(holdEndsAt ? 1000 : undefined)];

  function describe(): string {
    if (obstacle === 'no_contact') return contactLine(lastSeenAt, format, now);
    if (obstacle) return t(`obstacleHints.${obstacle}`);
    const detail = holdEndsAt
      ? t('hold.left', { time: format.countdown((Date.parse(holdEndsAt) - now) / 1000) })
      : underStrategy
        ? t('underStrategy')
        : t('cycleOf', { seconds: cycleSec });
    return `${t(`modes.${mode}`)} · ${detail}`;
  }

  return (
    <RecordCard
      {...stateLooks[state]}
      {...(obstacle && obstacle !== 'fault' && { tone: 'quiet' })}
      title={name}
      subtitle={describe()}
      badge={junctionBadge(junction)}
      selected={useIsOpenRecord(id)}
      onPress={() => go('Junction', { id })}
    />
  );
}

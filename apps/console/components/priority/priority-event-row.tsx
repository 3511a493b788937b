import type { PriorityEvent } from '@traffic/contract/priority';
import { useTranslation } from 'react-i18next';
import { Column, RecordRow, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { outcomeTones, vehicleIcons } from './appearance';

const secondsBetween = (from: string, to: string) => Math.round((Date.parse(to) - Date.parse(from)) / 1000);

/** Who asked and when, how soon it was green, and why it ended. */
export function PriorityEventRow({ event }: { event: PriorityEvent }) {
  const { t } = useTranslation('vehicles');
  const format = useFormat();
  const now = useNow();
  const { requestedAt, greenAt, releasedAt, cause } = event;
  const outcome = event.outcome ?? (releasedAt ? 'withdrawn' : 'waiting');
  const green = greenAt && t('greenAfter', { seconds: secondsBetween(requestedAt, greenAt) });
  const ending =
    releasedAt &&
    cause &&
    t('endedAfter', { cause: t(`causes.${cause}`), seconds: secondsBetween(requestedAt, releasedAt) });
  return (
    <Column gap={space.tight}>
      <RecordRow
        icon={vehicleIcons[event.vehicleKind]}
        tone="priority"
        title={event.callSign}
        subtitle={[format.when(requestedAt, now, { withSeconds: true }), green].filter(Boolean).join(' · ')}
        badge={{ label: t(`outcomes.${outcome}`), tone: outcomeTones[outcome] }}
      />
      <Text variant="secondary">{[format.phrase(event.approachLabel), ending].filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

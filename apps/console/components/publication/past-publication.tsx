import type { PublicationRecord } from '@traffic/contract/publication';
import { useTranslation } from 'react-i18next';
import { RecordCard, Sheet } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { EstimateCards } from './estimate-cards';

const looks = {
  published: { icon: 'megaphone-outline', tone: 'good' },
  withheld: { icon: 'eye-off-outline', tone: 'quiet' },
} as const;

export function PastPublication({ record, onOpen }: { record: PublicationRecord; onOpen(): void }) {
  const { t } = useTranslation('publication');
  const format = useFormat();
  const { status, decidedAt, userName, summary } = record;
  const [now = '', later = ''] = summary?.estimates.map(({ speedKmh }) => format.speed(speedKmh)) ?? [];
  return (
    <RecordCard
      {...looks[status]}
      title={format.dateTime(decidedAt)}
      subtitle={t('decidedBy', { name: userName })}
      badge={{ label: t(`statuses.${status}`), tone: looks[status].tone }}
      {...(summary && { facts: t('speeds', { now, later }), link: t('view'), onPress: onOpen })}
    />
  );
}

export function PastSummarySheet({ record, onClose }: { record: PublicationRecord | undefined; onClose(): void }) {
  const { t } = useTranslation('publication');
  const format = useFormat();
  if (!record?.summary) return null;
  const title = `${t(`statuses.${record.status}`)} · ${format.dateTime(record.decidedAt)}`;
  return (
    <Sheet open wide title={title} onClose={onClose} closeLabel={t('close', { ns: 'common' })}>
      <EstimateCards summary={record.summary} />
    </Sheet>
  );
}

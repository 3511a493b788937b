// What the provider was told of its last delivery, so that a supervisor can see why the map stays grey.
import type { FeedReceipt } from '@traffic/contract/feed';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { useTranslation } from 'react-i18next';
import { Card, Facts, Notice, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';

export function LastDelivery() {
  const { t } = useTranslation('network');
  const format = useFormat();
  const now = useNow();
  const feed = useRead(trafficEndpoints.feedHealth).data;
  if (!feed) return null;
  const { lastDelivery, lastRefusal } = feed;
  const at = (lastRefusal ?? lastDelivery)?.at;
  return (
    <Card label={t('delivery.title')} aside={at && <Text variant="secondary">{format.when(at, now)}</Text>}>
      {lastRefusal ? (
        <Notice tone="danger" icon="close-circle-outline" text={format.phrase(lastRefusal.message)} />
      ) : lastDelivery ? (
        <Receipt {...lastDelivery} />
      ) : (
        <Text variant="secondary">{t('delivery.none')}</Text>
      )}
    </Card>
  );
}

function Receipt({ accepted, late, rejected, problems }: FeedReceipt) {
  const { t } = useTranslation('network');
  const format = useFormat();
  const firstOfEachFault = problems.filter((one) => one === problems.find(({ fault }) => fault === one.fault));
  return (
    <>
      <Facts
        facts={[
          { label: t('delivery.accepted'), value: format.number(accepted) },
          { label: t('delivery.late'), value: format.number(late) },
          { label: t('delivery.rejected'), value: format.number(rejected), tone: rejected > 0 ? 'danger' : undefined },
        ]}
      />
      {late > 0 && <Text variant="secondary">{t('delivery.lateHint')}</Text>}
      {firstOfEachFault.map(({ fault, message }) => (
        <Text key={fault}>{format.phrase(message)}</Text>
      ))}
    </>
  );
}

import { junctionEndpoints } from '@traffic/contract/junctions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Loaded, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';

const SHOWN_AT_FIRST = 4;

export function RecentChanges({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation(['junctions', 'common']);
  const format = useFormat();
  const read = useRead(junctionEndpoints.changes, { params: { id: junctionId } });
  const [showAll, setShowAll] = useState(false);
  return (
    <Card label={t('changes.title')}>
      <Loaded read={read}>
        {(changes) => (
          <>
            {changes.length === 0 && <Text variant="secondary">{t('changes.none')}</Text>}
            {changes.slice(0, showAll ? undefined : SHOWN_AT_FIRST).map(({ id, at, userName, summary }) => (
              <Column key={id} gap={0} accessible>
                <Text>{format.phrase(summary)}</Text>
                <Text variant="secondary">{`${format.dateTime(at)} · ${userName ?? t('changes.automatic')}`}</Text>
              </Column>
            ))}
            {!showAll && changes.length > SHOWN_AT_FIRST && (
              <Button variant="link" label={t('common:showMore')} onPress={() => setShowAll(true)} />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}

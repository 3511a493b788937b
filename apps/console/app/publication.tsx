import { publicationEndpoints, type PublicationRecord } from '@traffic/contract/publication';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EstimateReview } from '@/components/publication/estimate-review';
import { PastPublication, PastSummarySheet } from '@/components/publication/past-publication';
import { PublicAddresses } from '@/components/publication/public-addresses';
import { Label, List, Loaded, Page } from '@/components/shared';
import { usePagedRead, useRead } from '@/hooks/use-read';

export function PublicationScreen() {
  const { t } = useTranslation('publication');
  const review = useRead(publicationEndpoints.review);
  const past = usePagedRead(publicationEndpoints.list);
  const [opened, setOpened] = useState<PublicationRecord>();
  return (
    <Page fill title={t('screens.Publication', { ns: 'common' })}>
      <List
        read={past}
        items={past.data}
        keyOf={({ id }) => id}
        renderItem={(record) => <PastPublication record={record} onOpen={() => setOpened(record)} />}
        empty={{ icon: 'megaphone-outline', title: t('none') }}
        header={
          <>
            <Loaded read={review}>
              {(loaded) => (
                <>
                  <EstimateReview review={loaded} />
                  <PublicAddresses latest={loaded.latest} />
                </>
              )}
            </Loaded>
            <Label role="heading">{t('past')}</Label>
          </>
        }
      />
      <PastSummarySheet record={opened} onClose={() => setOpened(undefined)} />
    </Page>
  );
}

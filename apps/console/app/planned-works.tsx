import { worksEndpoints, type PlannedWorks } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WorksCard } from '@/components/incidents/works-card';
import { WorksMap } from '@/components/incidents/works-map';
import { WorksSheet } from '@/components/incidents/works-sheet';
import { Button, List, Page } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function PlannedWorksScreen() {
  const { t } = useTranslation('incidents');
  const read = useRead(worksEndpoints.list);
  const [editing, setEditing] = useState<{ works?: PlannedWorks }>();
  const edited = read.data?.find(({ id }) => id === editing?.works?.id) ?? editing?.works;
  return (
    <Page fill title={t('works.title')} eyebrow={t('works.eyebrow')}>
      <List
        read={read}
        header={read.data?.length ? <WorksMap works={read.data} /> : undefined}
        items={read.data}
        keyOf={({ id }) => id}
        renderItem={(works) => <WorksCard works={works} onEdit={() => setEditing({ works })} />}
        empty={{ icon: 'construct-outline', title: t('works.none'), hint: t('works.noneHint') }}
        footer={
          <Button variant="outline" icon="add" label={t('works.add')} needsServer onPress={() => setEditing({})} />
        }
      />
      {editing && <WorksSheet works={edited} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}

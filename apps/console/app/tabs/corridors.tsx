import { corridorEndpoints } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { TravelFacts } from '@/components/corridors/travel-facts';
import { Button, IconButton, List, Page, RecordCard } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { go, useOpenRecordId } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { coordinationBadge } from '@/utils/corridor-look';

export function CorridorsScreen() {
  const { t } = useTranslation(['corridors', 'common']);
  const read = useRead(corridorEndpoints.list);
  const [format, mayAdd, openId] = [useFormat(), useMayCall(corridorEndpoints.create), useOpenRecordId()];
  const add = { label: t('add'), needsServer: true, onPress: () => go('CorridorSetup') };
  return (
    <Page fill title={t('common:screens.Corridors')} actions={mayAdd && <IconButton onHeader icon="add" {...add} />}>
      <List
        read={read}
        items={read.data}
        keyOf={({ id }) => id}
        renderItem={(corridor) => (
          <RecordCard
            icon="swap-horizontal-outline"
            title={corridor.name}
            subtitle={t('extent', { count: corridor.junctionIds.length, length: format.distance(corridor.lengthM) })}
            badge={coordinationBadge(corridor)}
            facts={t('restsOn', { share: format.percent(corridor.measuredShare) })}
            selected={openId === corridor.id}
            onPress={() => go('Corridor', { id: corridor.id })}
          >
            <TravelFacts corridor={corridor} />
          </RecordCard>
        )}
        empty={{
          icon: 'swap-horizontal-outline',
          title: t('none'),
          hint: t('noneHint'),
          children: mayAdd && <Button {...add} />,
        }}
      />
    </Page>
  );
}

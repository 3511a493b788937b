import { networkEndpoints, type RoadMatch } from '@traffic/contract/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, LinkRow, Loaded, SearchBox, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';

/** The main roads, or those that match a search. */
export function RoadFinder({ hint, onChoose }: { hint: string; onChoose(road: RoadMatch): void }) {
  const { t } = useTranslation(['network', 'common']);
  const format = useFormat();
  const [search, setSearch] = useState('');
  const read = useRead(
    networkEndpoints.searchRoads,
    { query: { search, limit: 15 } },
    { keepPrevious: true, transient: search !== '' },
  );
  const isEmpty = useRead(networkEndpoints.summary).data?.segments === 0;
  if (isEmpty) return <Empty icon="map-outline" title={t('roads.none')} hint={t('roads.noneHint')} />;
  return (
    <>
      <SearchBox label={t('roads.search')} value={search} onChange={setSearch} />
      <Loaded read={read}>
        {(roads) => (
          <>
            <Text variant="secondary">{roads.length === 0 && search !== '' ? t('common:noMatches') : hint}</Text>
            {roads.map((road) => (
              <LinkRow
                key={road.segmentId}
                icon="git-commit-outline"
                title={road.name}
                subtitle={format.distance(road.lengthM)}
                onPress={() => onChoose(road)}
              />
            ))}
          </>
        )}
      </Loaded>
    </>
  );
}

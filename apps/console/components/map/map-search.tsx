// Finds a road or a junction by name.
import { junctionEndpoints } from '@traffic/contract/junctions';
import { networkEndpoints } from '@traffic/contract/network';
import type { Bounds } from '@traffic/core/geo';
import { searchKey } from '@traffic/core/text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LinkRow, Loaded, SearchBox, Text, type IconName } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useMapStyles } from './styles/map.styles';

const MOST_OF_EACH = 5;

export interface FoundPlace {
  key: string;
  icon: IconName;
  name: string;
  detail: string;
  bounds: Bounds;
  location: [number, number];
}

export function MapSearch({ onPick }: { onPick(place: FoundPlace): void }) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useMapStyles();
  const format = useFormat();
  const [text, setText] = useState('');
  const search = searchKey(text);
  const junctions = useRead(junctionEndpoints.list).data ?? [];
  const roads = useRead(
    networkEndpoints.searchRoads,
    { query: { search, limit: MOST_OF_EACH } },
    { enabled: search !== '', keepPrevious: true, transient: true },
  );

  const startsWithSearch = ({ name }: { name: string }) => Number(searchKey(name).startsWith(search));
  const bestFirst = (one: { name: string }, other: { name: string }) => startsWithSearch(other) - startsWithSearch(one);
  const places = [
    ...(roads.data ?? []).map(({ segmentId, name, lengthM, bounds, location }): FoundPlace => ({
      key: segmentId,
      icon: 'trail-sign-outline',
      name,
      detail: `${t('road')} · ${format.distance(lengthM)}`,
      bounds,
      location,
    })),
    ...junctions
      .filter(({ name }) => searchKey(name).includes(search))
      .sort(bestFirst)
      .slice(0, MOST_OF_EACH)
      .map(({ id, name, location }): FoundPlace => ({
        key: id,
        icon: 'git-network-outline',
        name,
        detail: t('common:screens.Junction'),
        bounds: [...location, ...location],
        location,
      })),
  ].sort(bestFirst);

  // Enter may come before the roads for what was typed, and then waits for them.
  const [submitted, setSubmitted] = useState<string>();
  const chosen = submitted === search && search !== '' && !roads.isFetching ? places[0] : undefined;
  useEffect(() => chosen && onPick(chosen), [chosen, onPick]);

  return (
    <View style={styles.search}>
      <SearchBox autoFocus label={t('search')} value={text} onChange={setText} onSubmit={() => setSubmitted(search)} />
      {search !== '' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.resultList}
        >
          {places.map((place) => (
            <LinkRow
              key={place.key}
              icon={place.icon}
              title={place.name}
              subtitle={place.detail}
              onPress={() => onPick(place)}
            />
          ))}
          {places.length === 0 && (
            <Loaded read={roads}>{() => <Text variant="secondary">{t('common:noMatches')}</Text>}</Loaded>
          )}
        </ScrollView>
      )}
    </View>
  );
}

// Chooses the corridor or the segment that a report is about.
import { directions, subjectKinds } from '@traffic/contract/analytics';
import type { CorridorStop, CorridorSummary } from '@traffic/contract/corridors';
import { networkEndpoints, segmentEndpoints, type RoadMatch } from '@traffic/contract/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityMap } from '@/components/map/city-map';
import { Chip, Choice, Empty, Loaded, Row, SearchBox, Segmented, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import type { RoadChoice } from '@/hooks/use-analytics';
import { useRead, type Read } from '@/hooks/use-read';
import { useAnalyticsStyles } from './styles/analytics.styles';

const MATCHES_SHOWN = 6;

interface RoadPickerProps {
  corridors: Read<CorridorSummary[]>;
  /** Of the chosen corridor. */
  stops: CorridorStop[] | undefined;
  isOneWay: boolean;
  choice: RoadChoice;
  onChange(change: Partial<RoadChoice>): void;
}

function CorridorPicker({ corridors, stops, isOneWay, choice, onChange }: RoadPickerProps) {
  const { t } = useTranslation('analytics');
  const styles = useAnalyticsStyles();
  const ends = [stops?.[0]?.name, stops?.at(-1)?.name];
  const [from, to] = choice.direction === 'outbound' ? ends : ends.reverse();
  return (
    <Loaded read={corridors}>
      {(all) =>
        all.length === 0 ? (
          <Empty icon="swap-horizontal-outline" title={t('noCorridors')} hint={t('noCorridorsHint')} />
        ) : (
          <>
            <Row wrap gap={space.between}>
              <View style={styles.half}>
                <Choice
                  label={t('kinds.corridor')}
                  options={all.map(({ id, name }) => ({ value: id, label: name }))}
                  value={choice.corridorId}
                  onChange={(corridorId) => onChange({ corridorId })}
                />
              </View>
              {!isOneWay && (
                <View style={styles.half}>
                  <Segmented
                    label={t('direction')}
                    options={directions.map((value) => ({ value, label: t(`directions.${value}`) }))}
                    value={choice.direction}
                    onChange={(direction) => onChange({ direction })}
                  />
                </View>
              )}
            </Row>
            {from && to && <Text variant="secondary">{t(isOneWay ? 'oneWay' : 'fromTo', { from, to })}</Text>}
          </>
        )
      }
    </Loaded>
  );
}

function SegmentPicker({ choice: { segmentId }, onChange }: RoadPickerProps) {
  const { t } = useTranslation('analytics');
  const styles = useAnalyticsStyles();
  const [search, setSearch] = useState('');
  const query = { search, limit: MATCHES_SHOWN };
  const matches = useRead(
    networkEndpoints.searchRoads,
    { query },
    { enabled: search !== '', keepPrevious: true, transient: true },
  );
  const chosen = useRead(
    segmentEndpoints.get,
    { params: { id: segmentId ?? '' } },
    { enabled: Boolean(segmentId), keepPrevious: true },
  );

  const position = chosen.data?.geometry.coordinates[0];

  function pick(road: RoadMatch) {
    setSearch('');
    onChange({ segmentId: road.segmentId });
  }

  return (
    <>
      <SearchBox label={t('findRoad')} value={search} onChange={setSearch} />
      {search !== '' && (
        <Loaded read={matches}>
          {(roads) => (
            <Row wrap>
              {roads.map((road) => (
                <Chip key={road.segmentId} label={road.name} onPress={() => pick(road)} />
              ))}
              {roads.length === 0 && <Text variant="secondary">{t('noMatches', { ns: 'common' })}</Text>}
            </Row>
          )}
        </Loaded>
      )}
      <View style={styles.map}>
        <CityMap
          label={t('pickOnMap')}
          focus={chosen.data?.geometry.coordinates}
          segmentIds={segmentId ? [segmentId] : []}
          markers={
            position && [{ id: 'chosen', position, label: t('kinds.segment'), tone: 'accent', icon: 'stats-chart' }]
          }
          onTap={({ segment }) => segment && onChange({ segmentId: segment.id })}
        />
      </View>
      {!segmentId && <Empty icon="locate-outline" title={t('noSegment')} hint={t('noSegmentHint')} />}
    </>
  );
}

export function RoadPicker(props: RoadPickerProps) {
  const { t } = useTranslation('analytics');
  return (
    <>
      <Segmented
        label={t('subject')}
        options={subjectKinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={props.choice.kind}
        onChange={(kind) => props.onChange({ kind })}
      />
      {props.choice.kind === 'corridor' ? <CorridorPicker {...props} /> : <SegmentPicker {...props} />}
    </>
  );
}

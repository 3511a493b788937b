import type { Segment } from '@traffic/contract/network';
import { travelDirection } from '@traffic/core/geo';
import { roadLabel } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { InsetMap } from '@/components/map/inset-map';
import { Card, Column, Facts, Notice, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import type { SegmentTraffic } from '@/hooks/use-segment-traffic';
import { colourTones } from './appearance';

export function SegmentSummary({ segment, traffic }: { segment: Segment; traffic: SegmentTraffic }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { id, geometry, roadName, bearingDeg, lanes, limitKmh, freeFlowKmh, lengthM, archived } = segment;
  const { current, colour } = traffic;
  const name = format.phrase(roadLabel(roadName));
  const about = [
    format.phrase(travelDirection(bearingDeg)),
    t('segment.lanes', { count: lanes }),
    t('segment.limit', { speed: format.speed(limitKmh) }),
  ];
  return (
    <>
      <InsetMap label={name} focus={geometry.coordinates} segmentIds={[id]} height={170} />
      <Column gap={0}>
        <Text variant="title">{name}</Text>
        <Text variant="secondary">{format.sentence(about.join(' · '))}</Text>
      </Column>
      {archived && <Notice text={t('segment.archived')} />}
      <Card>
        <Facts
          facts={[
            {
              label: t('now'),
              value: current ? format.speed(current.speedKmh!) : '–',
              tone: colour && colourTones[colour],
            },
            { label: t('segment.freeFlow'), value: format.speed(freeFlowKmh) },
            { label: t('segment.length'), value: format.distance(lengthM) },
            { label: t('segment.coverage'), value: format.percent(current?.coverage ?? 0) },
          ]}
        />
      </Card>
    </>
  );
}

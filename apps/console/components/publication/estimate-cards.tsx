// The estimate for now and for an hour ahead, exactly as the media get it.
import type { Estimate, EstimateSummary } from '@traffic/contract/publication';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Facts, Label, Row, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePublicationStyles } from './styles/publication.styles';

function EstimateCard({ horizonMin, speedKmh, flowingKm, slowKm, jammedKm, roads }: Estimate) {
  const { t } = useTranslation('publication');
  const format = useFormat();
  const styles = usePublicationStyles();
  const length = (km: number) => format.distance(km * 1000);
  return (
    <Card label={t(horizonMin === 0 ? 'now' : 'inAnHour')} style={styles.estimate}>
      <Row align="baseline">
        <Text variant="figure">{format.speed(speedKmh)}</Text>
        <Text variant="secondary">{t('speed')}</Text>
      </Row>
      <Facts
        facts={[
          { label: t('flowing'), value: length(flowingKm), tone: 'good' },
          { label: t('slow'), value: length(slowKm), tone: 'caution' },
          { label: t('jammed'), value: length(jammedKm), tone: 'danger' },
        ]}
      />
      <Divider />
      <Column gap={space.tight}>
        {roads.length > 0 && <Label>{t('mostCongested')}</Label>}
        {roads.map((road) => (
          <Row spread key={road.name} align="flex-start">
            <Text>{road.name}</Text>
            <Text variant="secondary" style={styles.roadFigures}>
              {t('congested', { length: length(road.slowKm + road.jammedKm), speed: format.speed(road.speedKmh) })}
            </Text>
          </Row>
        ))}
        {slowKm + jammedKm === 0 && <Text variant="secondary">{t('noCongestion')}</Text>}
      </Column>
    </Card>
  );
}

export function EstimateCards({ summary }: { summary: EstimateSummary }) {
  return (
    <Row wrap align="stretch" gap={space.between}>
      {summary.estimates.map((estimate) => (
        <EstimateCard key={estimate.horizonMin} {...estimate} />
      ))}
    </Row>
  );
}

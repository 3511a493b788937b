import type { Segment } from '@traffic/contract/network';
import { colourOfSpeed } from '@traffic/core/display';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  Label,
  LineChart,
  Loaded,
  Notice,
  Row,
  Text,
  type ChartSeries,
} from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import type { SegmentTraffic } from '@/hooks/use-segment-traffic';
import { colourTones } from './appearance';

interface Props {
  segment: Segment;
  traffic: SegmentTraffic;
}

function Estimates({ segment, traffic: { estimates, staleSinceMs } }: Props) {
  const { t } = useTranslation('map');
  const format = useFormat();
  if (estimates.length === 0) return <Text variant="secondary">{t('noForecast')}</Text>;
  return (
    <>
      {staleSinceMs !== undefined && (
        <Notice icon="alert-circle-outline" text={t('segment.stale', { time: format.time(staleSinceMs) })} />
      )}
      <Row wrap spread align="flex-start">
        {estimates
          .filter(({ horizonMin }) => horizonMin > 0)
          .map(({ horizonMin, speedKmh, confidence }) => (
            <Column key={horizonMin} gap={0} accessible>
              <Label>{t('inMinutes', { minutes: horizonMin })}</Label>
              <Text variant="title" tone={colourTones[colourOfSpeed(speedKmh, segment.freeFlowKmh)]}>
                {format.speed(speedKmh)}
              </Text>
              <Text variant="secondary">{format.percent(confidence)}</Text>
            </Column>
          ))}
      </Row>
      <Text variant="secondary">{t('segment.confidence')}</Text>
    </>
  );
}

export function SegmentCharts({ segment, traffic }: Props) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { history, forecast, range, thisMinuteMs, speeds, forecastSpeeds, coverage } = traffic;
  const series: ChartSeries[] = [
    { label: t('segment.measured'), points: speeds, tone: 'info' },
    { label: t('segment.forecast'), points: forecastSpeeds, tone: 'info', dashed: true },
    {
      label: t('segment.freeFlow'),
      points: range.map((x) => ({ x, y: segment.freeFlowKmh })),
      tone: 'quiet',
      dashed: true,
    },
  ];
  return (
    <>
      <Card label={t('segment.speed')}>
        <Loaded read={history}>
          {() => (
            <>
              <LineChart
                label={t('segment.speedChart')}
                series={series}
                xRange={range}
                formatX={format.time}
                mark={{ x: thisMinuteMs, label: t('now'), shadeAfter: true }}
              />
              {speeds.length === 0 && <Text variant="secondary">{t('segment.noReadings')}</Text>}
            </>
          )}
        </Loaded>
        <Divider />
        <Loaded read={forecast}>{() => <Estimates segment={segment} traffic={traffic} />}</Loaded>
      </Card>
      {history.data && (
        <Card label={t('segment.coverageTitle')}>
          <LineChart
            label={t('segment.coverageChart')}
            series={[{ label: t('segment.coverage'), points: coverage, tone: 'quiet', filled: true }]}
            xRange={[range[0], thisMinuteMs]}
            yMax={100}
            formatX={format.time}
            height={96}
          />
        </Card>
      )}
    </>
  );
}

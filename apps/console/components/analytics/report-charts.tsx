// Speed and travel time against free flow, by day or by hour of the day.
import type { AnalyticsReport } from '@traffic/contract/analytics';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chips, Empty, LineChart, Row, Text, type ChartSeries } from '@/components/shared';
import { space } from '@/constants/theme';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { useAnalyticsStyles } from './styles/analytics.styles';

const groupings = ['days', 'hours'] as const;
const IN_MINUTES_FROM_SEC = 120;

interface ChartCardProps {
  title: string;
  /** Names the line in the legend. */
  name: string;
  values: (number | undefined)[];
  freeFlow: number;
  /** The position of the slowest day or hour. */
  slowest: number;
  labelAt(position: number): string;
}

function ChartCard({ title, name, values, freeFlow, slowest, labelAt }: ChartCardProps) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const styles = useAnalyticsStyles();
  const known = values.filter((value) => value !== undefined);
  const [lowest, highest] = [format.number(Math.min(...known), 1), format.number(Math.max(...known), 1)];
  const series: ChartSeries[] = [
    { label: t('freeFlow'), tone: 'quiet', dashed: true, points: values.map((_, x) => ({ x, y: freeFlow })) },
    { label: name, tone: 'info', filled: true, points: values.map((y, x) => ({ x, y: y ?? null })) },
  ];
  return (
    <Card label={title} style={styles.half}>
      <LineChart
        label={t('chartSummary', { title, lowest, highest })}
        series={series}
        mark={{ x: slowest, label: labelAt(slowest) }}
        formatX={labelAt}
        formatY={(y) => format.number(y, 1)}
      />
    </Card>
  );
}

export function ReportCharts({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const language = useLanguage();
  const [chosen, setChosen] = useState<(typeof groupings)[number]>();
  if (!report.overall) return <Empty icon="analytics-outline" title={t('noReadings')} hint={t('noReadingsHint')} />;

  // A line needs two points.
  const grouping = chosen ?? (report.days.filter(({ travel }) => travel).length > 1 ? 'days' : 'hours');
  const figures = grouping === 'days' ? report.days.map(({ travel }) => travel) : report.hoursOfDay;
  const labelAt = (position: number) =>
    grouping === 'days'
      ? dayjs(report.days[position]?.date).locale(language).format('D MMM')
      : `${String(position).padStart(2, '0')}:00`;
  const speeds = figures.map((travel) => travel?.speedKmh);
  const lowestKmh = Math.min(...speeds.filter((speed) => speed !== undefined));
  const slowest = speeds.indexOf(lowestKmh);
  const [unit, unitSec] =
    report.overall.travelSec < IN_MINUTES_FROM_SEC ? (['seconds', 1] as const) : (['minutes', 60] as const);

  return (
    <>
      <Row wrap spread>
        <Chips
          label={t('grouping')}
          options={groupings.map((value) => ({ value, label: t(`groupings.${value}`) }))}
          value={grouping}
          onChange={setChosen}
        />
        <Text variant="secondary">{t('slowest', { when: labelAt(slowest), speed: format.speed(lowestKmh) })}</Text>
      </Row>
      <Row wrap gap={space.between}>
        <ChartCard
          title={t('speedChart')}
          name={t('speed')}
          values={speeds}
          freeFlow={report.freeFlowKmh}
          slowest={slowest}
          labelAt={labelAt}
        />
        <ChartCard
          title={t(`travelChart.${unit}`)}
          name={t('travelTime')}
          values={figures.map((travel) => (travel ? travel.travelSec / unitSec : undefined))}
          freeFlow={report.freeFlowSec / unitSec}
          slowest={slowest}
          labelAt={labelAt}
        />
      </Row>
    </>
  );
}

import type { AnalyticsReport } from '@traffic/contract/analytics';
import { useTranslation } from 'react-i18next';
import { Divider, Facts, RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useTravelTimeText } from '@/hooks/use-travel-time-text';

export function ReportSummary({ report }: { report: AnalyticsReport }) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const travelTimeText = useTravelTimeText();
  const { name, lengthM, freeFlowSec, overall, incidentCount } = report;
  const measured = overall && [
    { label: t('speed'), value: format.speed(overall.speedKmh) },
    { label: t('travelTime'), value: travelTimeText(overall.travelSec) },
    { label: t('measured'), value: format.percent(overall.measuredShare) },
  ];
  return (
    <RecordCard
      icon="stats-chart-outline"
      title={format.phrase(name)}
      subtitle={t('aboutRoad', { length: format.distance(lengthM), time: travelTimeText(freeFlowSec) })}
    >
      <Divider />
      <Facts facts={[...(measured ?? []), { label: t('incidents'), value: format.number(incidentCount) }]} />
    </RecordCard>
  );
}

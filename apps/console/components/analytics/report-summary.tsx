import type { AnalyticsReport } from '@traffic/contract/analytics';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Facts, RecordCard, Row, Text } from '@/components/shared';
import type { ActionState } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useTravelTimeText } from '@/hooks/use-travel-time-text';

interface ReportSummaryProps {
  report: AnalyticsReport;
  exporting: ActionState;
  onExport(): unknown;
}

export function ReportSummary({ report, exporting, onExport }: ReportSummaryProps) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const travelTimeText = useTravelTimeText();
  const { name, lengthM, freeFlowSec, overall, incidentCount } = report;
  const measured = overall && [
    { label: t('speed'), value: format.speed(overall.speedKmh) },
    { label: t('travelTime'), value: travelTimeText(overall.travelSec) },
  ];
  return (
    <RecordCard
      icon="stats-chart-outline"
      title={format.phrase(name)}
      subtitle={t('aboutRoad', { length: format.distance(lengthM), time: travelTimeText(freeFlowSec) })}
    >
      <Divider />
      <Facts facts={[...(measured ?? []), { label: t('incidents'), value: format.number(incidentCount) }]} />
      <Row spread>
        <Text variant="secondary">{overall && t('measured', { share: format.percent(overall.measuredShare) })}</Text>
        <Button variant="link" icon="download-outline" label={t('exportCsv')} action={exporting} onPress={onExport} />
      </Row>
    </RecordCard>
  );
}

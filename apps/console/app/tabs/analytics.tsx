import { useTranslation } from 'react-i18next';
import { RangePicker } from '@/components/analytics/range-picker';
import { ReportCharts } from '@/components/analytics/report-charts';
import { ReportSummary } from '@/components/analytics/report-summary';
import { RoadPicker } from '@/components/analytics/road-picker';
import { StrategyEffects } from '@/components/analytics/strategy-effects';
import { Loaded, Page } from '@/components/shared';
import { useAnalytics } from '@/hooks/use-analytics';

interface AnalyticsProps {
  segmentId?: string;
  corridorId?: string;
}

function Report(opened: AnalyticsProps) {
  const { choose, hasRoad, today, range, setRange, rangeFault, report, exporting, exportCsv, ...road } =
    useAnalytics(opened);
  return (
    <>
      <RoadPicker {...road} onChange={choose} />
      {hasRoad && <RangePicker today={today} range={range} fault={rangeFault} onChange={setRange} />}
      {hasRoad && !rangeFault && (
        <Loaded read={report}>
          {(loaded) => (
            <>
              <ReportSummary report={loaded} exporting={exporting} onExport={exportCsv} />
              <ReportCharts report={loaded} />
              <StrategyEffects effects={loaded.strategies} />
            </>
          )}
        </Loaded>
      )}
    </>
  );
}

export function AnalyticsScreen(opened: AnalyticsProps) {
  const { t } = useTranslation();
  return (
    <Page title={t('screens.Analytics')}>
      <Report {...opened} />
    </Page>
  );
}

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

function Analytics(opened: AnalyticsProps) {
  const { t } = useTranslation();
  const { corridors, choice, choose, hasRoad, today, range, setRange, rangeFault, report, exporting, exportCsv } =
    useAnalytics(opened);
  return (
    <Page title={t('screens.Analytics')}>
      <RoadPicker corridors={corridors} choice={choice} onChange={choose} />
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
    </Page>
  );
}

// The tab stays mounted, so a link from another road must start it afresh.
export const AnalyticsScreen = ({ segmentId, corridorId }: AnalyticsProps) => (
  <Analytics key={segmentId ?? corridorId} segmentId={segmentId} corridorId={corridorId} />
);

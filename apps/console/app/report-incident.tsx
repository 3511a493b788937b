import { segmentEndpoints } from '@traffic/contract/network';
import { centreOf } from '@traffic/core/geo';
import { useTranslation } from 'react-i18next';
import { ReportForm } from '@/components/incidents/report-form';
import { DetailPage } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function ReportIncidentScreen({ segmentId }: { segmentId?: string }) {
  const { t } = useTranslation();
  const segment = useRead(segmentEndpoints.get, { params: { id: segmentId ?? '' } }, { enabled: Boolean(segmentId) });
  return (
    <DetailPage title={t('screens.ReportIncident')}>
      <ReportForm
        key={segmentId}
        segmentId={segmentId}
        startAt={segment.data && centreOf(segment.data.geometry.coordinates)}
      />
    </DetailPage>
  );
}

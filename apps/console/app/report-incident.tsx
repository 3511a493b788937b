import { useTranslation } from 'react-i18next';
import { DetailPage } from '@/components/shared';

export function ReportIncidentScreen(_: { segmentId?: string }) {
  const { t } = useTranslation();
  return <DetailPage title={t('screens.ReportIncident')} />;
}

import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function AnalyticsScreen(_: { segmentId?: string; corridorId?: string }) {
  const { t } = useTranslation();
  return <Page title={t('screens.Analytics')} />;
}

import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function RoadsScreen(_: { segmentId?: string }) {
  const { t } = useTranslation();
  return <Page title={t('screens.Roads')} />;
}

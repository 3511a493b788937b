import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function AlertsScreen() {
  const { t } = useTranslation();
  return <Page title={t('screens.Alerts')} />;
}

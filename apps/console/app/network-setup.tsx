import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function NetworkSetupScreen() {
  const { t } = useTranslation();
  return <Page title={t('screens.NetworkSetup')} />;
}

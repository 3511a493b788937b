import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function CorridorSetupScreen(_: { id?: string }) {
  const { t } = useTranslation();
  return <Page title={t('screens.CorridorSetup')} />;
}

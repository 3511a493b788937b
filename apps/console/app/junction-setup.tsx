import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function JunctionSetupScreen(_: { id?: string }) {
  const { t } = useTranslation();
  return <Page title={t('screens.JunctionSetup')} />;
}

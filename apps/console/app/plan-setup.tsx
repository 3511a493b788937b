import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function PlanSetupScreen(_: { junctionId: string }) {
  const { t } = useTranslation();
  return <Page title={t('screens.PlanSetup')} />;
}

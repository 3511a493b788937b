import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function KeysScreen() {
  const { t } = useTranslation();
  return <Page title={t('screens.Keys')} />;
}

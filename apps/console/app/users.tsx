import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared';

export function UsersScreen() {
  const { t } = useTranslation();
  return <Page title={t('screens.Users')} />;
}

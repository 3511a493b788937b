import { useTranslation } from 'react-i18next';
import { DetailPage } from '@/components/shared';

export function JunctionScreen(_: { id: string }) {
  const { t } = useTranslation();
  return <DetailPage title={t('screens.Junction')} />;
}

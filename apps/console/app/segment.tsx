import { useTranslation } from 'react-i18next';
import { DetailPage } from '@/components/shared';

export function SegmentScreen(_: { id: string }) {
  const { t } = useTranslation();
  return <DetailPage title={t('screens.Segment')} />;
}

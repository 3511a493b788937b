import type { Device } from '@traffic/contract/devices';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared';

/** What to enter in a cabinet that is not connected. */
export function DialNotice({ device: { rsmpPort, settings } }: { device: Device }) {
  const { t } = useTranslation('rsmp');
  if (rsmpPort === null) return <Notice icon="warning-outline" tone="danger" text={t('listenerOff')} />;
  return <Notice icon="link-outline" tone="info" text={t('dial', { port: rsmpPort, siteId: settings.siteId })} />;
}

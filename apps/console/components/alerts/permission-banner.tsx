import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/shared';
import { feedback } from '@/services/feedback';
import { notifier } from '@/services/push/notifier';
import { askForPush } from '@/stores/push-permission';

export function PermissionBanner() {
  const { t } = useTranslation('alerts');

  async function turnOn() {
    if (await askForPush()) return;
    if (notifier.openSettings) await notifier.openSettings();
    else feedback.error(t('allowInBrowser'));
  }

  return (
    <Notice icon="notifications-off-outline" text={t('backgroundOff')}>
      <Button variant="link" tone="caution" label={t('turnOn')} onPress={turnOn} />
    </Notice>
  );
}

// What a tracker has to be given, shown once.
import { urlOf } from '@traffic/contract/client';
import { trackerEndpoints, type VehicleWithSecret } from '@traffic/contract/priority';
import { useTranslation } from 'react-i18next';
import { SecretSheet, Text } from '@/components/shared';
import { useSession } from '@/stores/session';

export function TrackerSecretSheet({ issued, onClose }: { issued: VehicleWithSecret; onClose(): void }) {
  const { t } = useTranslation('vehicles');
  const serverUrl = useSession((session) => session.serverUrl);
  const { vehicle, secret, mqtt } = issued;
  const values = [
    { label: t('setUp.osmAnd'), value: urlOf(serverUrl, trackerEndpoints.osmAndPost, { query: { key: secret } }) },
    { label: t('setUp.secret'), value: secret },
    { label: t('setUp.json'), value: urlOf(serverUrl, trackerEndpoints.sendFix) },
    { label: t('setUp.broker'), value: mqtt.url },
    { label: t('setUp.username'), value: mqtt.username },
    { label: t('setUp.topic'), value: mqtt.topic },
  ];
  return (
    <SecretSheet title={t('setUp.title', { callSign: vehicle.callSign })} values={values} onClose={onClose}>
      <Text variant="secondary">{t('setUp.hint')}</Text>
    </SecretSheet>
  );
}

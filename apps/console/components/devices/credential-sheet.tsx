import type { DeviceCredential } from '@traffic/contract/devices';
import { useTranslation } from 'react-i18next';
import { SecretSheet } from '@/components/shared';

const PARTS = ['brokerUrl', 'username', 'secret', 'topicPrefix'] as const;

export function CredentialSheet({
  credential,
  onClose,
}: {
  credential: DeviceCredential | undefined;
  onClose(): void;
}) {
  const { t } = useTranslation('devices');
  const values = credential && PARTS.map((part) => ({ label: t(`credential.${part}`), value: credential[part] }));
  return <SecretSheet title={t('credential.title')} values={values} onClose={onClose} />;
}

import type { CallOutput } from '@traffic/contract/endpoint';
import type { userEndpoints } from '@traffic/contract/identity';
import { useTranslation } from 'react-i18next';
import { SecretSheet, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/stores/session';

export type IssuedCode = CallOutput<typeof userEndpoints.issueCode>;

/** An invitation or reset code, for the supervisor to hand over. */
export function CodeSheet({ issued: { user, code, expiresAt }, onClose }: { issued: IssuedCode; onClose(): void }) {
  const { t } = useTranslation('users');
  const format = useFormat();
  const serverUrl = useSession((session) => session.serverUrl);
  const values = [
    { label: t('code'), value: code },
    { label: t('consoleAddress'), value: serverUrl },
  ];
  return (
    <SecretSheet title={t('codeFor', { name: user.displayName })} values={values} onClose={onClose}>
      <Text variant="secondary">{t('codeHint', { expiry: format.dateTime(expiresAt) })}</Text>
    </SecretSheet>
  );
}

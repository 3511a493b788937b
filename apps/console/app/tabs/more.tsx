import { sessionEndpoints } from '@traffic/contract/identity';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LanguageSwitch } from '@/components/account/language-switch';
import { MoreMenu } from '@/components/account/more-menu';
import { Button, Card, Page, RecordCard } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';
import { call } from '@/services/api/call';
import { forgetSession } from '@/services/session';

/** Works offline too: the device forgets the session even if the server cannot be told. */
async function signOut() {
  const told = call(sessionEndpoints.signOut);
  // Sign-in opens the address that the browser is at, and the next person starts on the Map.
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
  await Promise.allSettled([told, forgetSession({ expired: false })]);
}

export function MoreScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { user } = useAccount();
  return (
    <Page title={t('common:screens.More')}>
      <RecordCard
        icon="person-outline"
        title={user.displayName}
        subtitle={user.email}
        badge={{ label: t(`common:roles.${user.role}`), tone: 'accent' }}
      />
      <MoreMenu />
      <Card label={t('language')}>
        <LanguageSwitch />
      </Card>
      <Button variant="outline" icon="log-out-outline" label={t('signOut')} onPress={signOut} />
    </Page>
  );
}

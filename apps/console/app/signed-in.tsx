// Everything that lives as long as one account's session.
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { OfflineBanner } from '@/components/shell/offline-banner';
import { AccountContext } from '@/hooks/use-account';
import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { useIncidentsAhead } from '@/hooks/use-incidents-ahead';
import { useServerLink } from '@/hooks/use-server-link';
import { createReadCache, persistenceFor } from '@/services/api/read-cache';
import type { Account } from '@/stores/session';
import { Navigator } from './navigation/navigator';

function Background() {
  useServerLink();
  useAlertDelivery();
  useIncidentsAhead();
  return null;
}

export function SignedIn({ account }: { account: Account }) {
  const [cache] = useState(createReadCache);
  const [persistence] = useState(() => persistenceFor(account.user.id));
  useEffect(() => () => cache.clear(), [cache]);
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={cache} persistOptions={persistence}>
        <Background />
        <OfflineBanner />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Navigator key={account.user.role} />
        </KeyboardAvoidingView>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

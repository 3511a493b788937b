// Everything that lives as long as one account's session.
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { OfflineBanner } from '@/components/shell/offline-banner';
import { AccountContext } from '@/hooks/use-account';
import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { useServerLink } from '@/hooks/use-server-link';
import { createReadCache, persistenceFor } from '@/services/api/read-cache';
import type { Account } from '@/stores/session';
import { Navigator } from './navigation/navigator';

function Background() {
  useServerLink();
  useAlertDelivery();
  return null;
}

export function SignedIn({ account }: { account: Account }) {
  const [cache] = useState(createReadCache);
  const [persistence] = useState(() => persistenceFor(account.user.id));
  useEffect(() => () => cache.clear(), [cache]);
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={cache} persistOptions={persistence}>
        <StatusBar style="light" />
        <Background />
        <OfflineBanner />
        <Navigator key={account.user.role} />
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

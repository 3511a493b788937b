// Signing in by password or by code. A refusal stays on the screen, since there is nothing else to look at.
import { RefusedCall } from '@traffic/contract/client';
import { t } from 'i18next';
import { useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { failureMessage } from '@/services/api/call';
import { beginSession, chooseServer } from '@/services/session';
import { useSession } from '@/stores/session';

/** The web console is served by its server. The phone has to be told where that is. */
export const asksForServer = Platform.OS !== 'web';

export const serverUrlSchema = z
  .string()
  .trim()
  .min(1)
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .pipe(z.url({ protocol: /^https?$/, error: () => t('account:serverInvalid') }));

export function useSignIn() {
  const expired = useSession((session) => session.expired);
  const serverUrl = useSession((session) => session.serverUrl);
  const [pending, setPending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function attempt(server: string, request: () => Promise<Parameters<typeof beginSession>[0]>) {
    setPending(true);
    setError(undefined);
    if (asksForServer) await chooseServer(server);
    await request().then(beginSession).catch(setError);
    setPending(false);
  }

  const refusal = error === undefined ? undefined : failureMessage(error);
  return {
    attempt,
    serverUrl,
    expired: expired && !(error instanceof RefusedCall),
    refusal,
    action: { pending, disabled: pending },
  };
}

// Keeps a signed-in console in touch: the stream, the server's clock, and finding the way back after an outage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { sessionEndpoints } from '@traffic/contract/identity';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { call } from '@/services/api/call';
import { POLL_MS } from '@/services/api/read-cache';
import { openStream } from '@/services/api/stream';
import { adoptAccount } from '@/services/session';
import { storageKeys } from '@/services/storage/keys';
import { useConnection, useOffline } from '@/stores/connection';
import { serverNow, useSession } from '@/stores/session';

const PROBE_WHILE_OFFLINE_MS = 5_000;

// NetInfo would otherwise probe a public address, which says nothing about a server on the city's own network.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function checkIn() {
  const account = await call(sessionEndpoints.account);
  if (useSession.getState().token) {
    await adoptAccount(account);
    await AsyncStorage.setItem(storageKeys.updatedAt, String(serverNow()));
  }
  return account.serverTime;
}

export function useServerLink(): void {
  const cache = useQueryClient();
  const token = useSession((session) => session.token);
  const serverUrl = useSession((session) => session.serverUrl);
  const networkUp = useConnection((state) => state.networkUp);
  const offline = useOffline();

  const missedCheckIn = useRef(false);
  const { refetch: checkInNow } = useQuery({
    queryKey: ['session'],
    queryFn: () =>
      checkIn().catch((error: unknown) => {
        missedCheckIn.current = true;
        throw error;
      }),
    refetchInterval: offline ? PROBE_WHILE_OFFLINE_MS : POLL_MS,
    refetchIntervalInBackground: true,
    meta: { transient: true },
  });

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => useConnection.setState({ networkUp: isConnected !== false })),
    [],
  );

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => watch.remove();
  }, []);

  // A check-in tells an outage from one call that fails. Reading everything again after such a call would repeat it,
  // and so go round without end.
  useEffect(() => {
    if (offline) void checkInNow({ cancelRefetch: false });
    else if (missedCheckIn.current) {
      missedCheckIn.current = false;
      void cache.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'session' });
    }
  }, [cache, checkInNow, offline]);

  useEffect(() => {
    if (!token || !networkUp) return;
    const refresh = (topic: string) => void cache.invalidateQueries({ queryKey: [topic] });
    return openStream(serverUrl, token, {
      onChanged: (topics) => topics.forEach(refresh),
      onReady: () => void cache.invalidateQueries(),
      // The account tells an ended session, which signs out, from a changed role, which does not.
      onRefused: () => refresh('session'),
    });
  }, [cache, networkUp, serverUrl, token]);
}

// Starting, restoring and ending the session on this device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { useConnection } from '@/stores/connection';
import { useSession, type Account } from '@/stores/session';
import { feedback } from './feedback';
import { ACCOUNT_PREFIX, storageKeys } from './storage/keys';
import { tokenStore } from './storage/token-store';

type TimedAccount = Account & { serverTime: string };

/** Opens with the account last seen, so that the console also starts without a network. */
export async function restoreSession(): Promise<void> {
  const [token, stored, serverUrl, updatedAt] = await Promise.all([
    tokenStore.load(),
    AsyncStorage.getItem(storageKeys.account),
    AsyncStorage.getItem(storageKeys.serverUrl),
    AsyncStorage.getItem(storageKeys.updatedAt),
  ]);
  const ownServer = Platform.OS === 'web' ? window.location.origin : '';
  useConnection.setState({ updatedAt: updatedAt ? Number(updatedAt) : undefined });
  useSession.setState({
    restored: true,
    serverUrl: serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? ownServer,
    ...(token && stored && { token, ...(JSON.parse(stored) as { account: Account; clockOffsetMs: number }) }),
  });
}

export async function chooseServer(serverUrl: string): Promise<void> {
  useSession.setState({ serverUrl });
  await AsyncStorage.setItem(storageKeys.serverUrl, serverUrl);
}

/** Takes over the server's view of the account and of the time. */
export async function adoptAccount({ user, tenant, serverTime }: TimedAccount): Promise<void> {
  const known = useSession.getState().account;
  const account = known && JSON.stringify(known) === JSON.stringify({ user, tenant }) ? known : { user, tenant };
  const adopted = { account, clockOffsetMs: Date.parse(serverTime) - Date.now() };
  useSession.setState(adopted);
  await AsyncStorage.setItem(storageKeys.account, JSON.stringify(adopted));
}

export async function beginSession({ token, ...account }: TimedAccount & { token: string }): Promise<void> {
  await tokenStore.save(token);
  useSession.setState({ token, expired: false });
  await adoptAccount(account);
}

export async function forgetSession({ expired }: { expired: boolean }): Promise<void> {
  useSession.setState({ token: undefined, account: undefined, expired });
  useConnection.setState({ updatedAt: undefined });
  feedback.dismissAll();
  await tokenStore.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
}

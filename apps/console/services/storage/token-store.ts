// The session token, in the phone's keychain.
import * as SecureStore from 'expo-secure-store';

const NAME = 'session-token';

export const tokenStore = {
  load: (): Promise<string | null> => SecureStore.getItemAsync(NAME),
  save: (token: string): Promise<void> => SecureStore.setItemAsync(NAME, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(NAME),
};

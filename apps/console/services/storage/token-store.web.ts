// Browsers have no keychain, so the token lives in this origin's storage until sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Phone from './token-store';

const NAME = 'session-token';

export const tokenStore: typeof Phone.tokenStore = {
  load: () => AsyncStorage.getItem(NAME),
  save: (token) => AsyncStorage.setItem(NAME, token),
  clear: () => AsyncStorage.removeItem(NAME),
};

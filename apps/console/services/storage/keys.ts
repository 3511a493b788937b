// Everything that the console keeps on the device, apart from the token.

/** Keys under this prefix belong to the signed-in account and are removed with its session. */
export const ACCOUNT_PREFIX = 'account:';

export const storageKeys = {
  language: 'language',
  serverUrl: 'server-url',
  account: `${ACCOUNT_PREFIX}profile`,
  updatedAt: `${ACCOUNT_PREFIX}updated-at`,
  map: `${ACCOUNT_PREFIX}map`,
  pushToken: `${ACCOUNT_PREFIX}push-token`,
  reads: (userId: string) => `${ACCOUNT_PREFIX}reads:${userId}`,
};

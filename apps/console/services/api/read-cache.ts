// One cache of reads per account, kept on the device so that the last known state shows offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { RefusedCall } from '@traffic/contract/client';
import { useSession } from '@/stores/session';
import { storageKeys } from '../storage/keys';

export const POLL_MS = 60_000;
const KEEP_MS = 24 * 60 * 60_000;
const UNUSED_KEEP_MS = 30 * 60_000;

export const createReadCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 5_000,
        gcTime: UNUSED_KEEP_MS,
        retry: (failures, error) => failures < 1 && !(error instanceof RefusedCall && error.status < 500),
      },
    },
  });

export const persistenceFor = (userId: string): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  maxAge: KEEP_MS,
  dehydrateOptions: {
    // A read whose refresh failed still holds the last good answer, which is just what offline needs.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
  },
  persister: createAsyncStoragePersister({
    key: storageKeys.reads(userId),
    throttleTime: 5_000,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write may come due after sign-out has cleared the device.
      setItem: async (key, value) => {
        if (useSession.getState().account?.user.id === userId) await AsyncStorage.setItem(key, value);
      },
    },
  }),
});

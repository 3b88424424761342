import { DAY_MS } from '@fees/core/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { STORAGE_KEYS } from '../config/storageKeys';
import { ApiError } from './ApiError';

export const ME_KEY = ['me'] as const;
/** Every query of an institute has a key that starts with this. */
export const instituteKey = (instituteId: string): readonly string[] => ['institute', instituteId];

/** Android reads no stored value over about 2 MB, so a long list keeps only its start. */
const STORED_PAGES = 10;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTemporary,
    },
    // A change made offline fails at once, where the default would hold it unseen.
    mutations: { networkMode: 'always' },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

/** Spread into a query's options to keep its answer on the device, for use offline. */
export const KEPT_ON_DEVICE = { meta: { persist: true }, gcTime: Infinity } as const;

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEYS.cache,
    retry: removeOldestQuery,
  }),
  maxAge: 30 * DAY_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: DAY_MS } } },
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    serializeData: (data) =>
      data?.pageParams
        ? {
            pages: data.pages.slice(0, STORED_PAGES),
            pageParams: data.pageParams.slice(0, STORED_PAGES),
          }
        : data,
  },
};

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

import { DAY_MS } from '@fees/core/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { STORAGE_KEYS } from '../config/storageKeys';
import { tokenStore } from '../platform/tokenStore';
import { store } from '../redux/store';
import { ApiError } from './ApiError';
import { splitStorage } from './splitStorage';

export const ME_KEY = ['me'] as const;
/** Every query of an institute has a key that starts with this. */
export const instituteKey = (instituteId: string): readonly string[] => ['institute', instituteId];

/** Android stores about 6 MB for an app, so a long list keeps only its start. */
const STORED_PAGES = 10;
const STORED_MS = 30 * DAY_MS;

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

/** Ties the stored cache to one sign-in: a second browser tab may still write an earlier one's. */
const ownerMark = (token: string | null): string => token?.slice(-6) ?? '';

/** Emptying the cache at sign-out itself sets off a save, of all that is not yet removed. */
function isSignedOut(): boolean {
  const { restored, token } = store.getState().session;
  return restored && token === null;
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: splitStorage,
    key: STORAGE_KEYS.cache,
    retry: removeOldestQuery,
    serialize: (client) =>
      JSON.stringify({ ...client, owner: ownerMark(store.getState().session.token) }),
    async deserialize(text) {
      const { owner, ...client } = JSON.parse(text);
      return owner === ownerMark(await tokenStore.read())
        ? client
        : { ...client, buster: 'foreign' };
    },
  }),
  maxAge: STORED_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: DAY_MS } } },
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      !isSignedOut() &&
      query.meta?.persist === true &&
      query.state.dataUpdatedAt > Date.now() - STORED_MS,
    serializeData: (data) =>
      data?.pageParams
        ? {
            pages: data.pages.slice(0, STORED_PAGES),
            pageParams: data.pageParams.slice(0, STORED_PAGES),
          }
        : data,
  },
};

/** What the device kept is shown at once, but never trusted as current. */
export const distrustStoredCache = (): Promise<void> =>
  queryClient.invalidateQueries({ refetchType: 'none' });

/** Tabs stay mounted, so moving between screens is what brings old figures up to date. */
export function refreshStale(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

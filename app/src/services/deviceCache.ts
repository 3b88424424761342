import { DAY_MS } from '@fees/core/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { STORAGE_KEYS } from '../config/storageKeys';
import { tokenStore } from '../platform/tokenStore';
import { store } from '../redux/store';
import { queryClient } from './queryClient';
import { splitStorage } from './splitStorage';

// One row lists the kept queries, and each answer has its own, written only when it has changed.

type KeptQuery = DehydratedState['queries'][number];

/** Android stores about 6 MB for an app, so a long list keeps only its start. */
const STORED_PAGES = 10;
const STORED_MS = 30 * DAY_MS;
const ANSWER_PREFIX = `${STORAGE_KEYS.cache}.`;

/** The answer that each row is known to hold. */
const stored = new Map<string, unknown>();

/** Ties an answer to one sign-in: a second browser tab may still write an earlier one's. */
const rowOf = (token: string | null, { queryHash }: KeptQuery): string =>
  `${ANSWER_PREFIX}${token?.slice(-6)}.${encodeURIComponent(queryHash)}`;

const isPaged = (data: unknown): data is InfiniteData<unknown> => 'pageParams' in Object(data);

function startOf(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, STORED_PAGES),
    pageParams: data.pageParams.slice(0, STORED_PAGES),
  };
}

const withData = (query: KeptQuery, data: unknown): KeptQuery => ({
  ...query,
  state: { ...query.state, data },
});

const withQueries = (client: PersistedClient, queries: KeptQuery[]): PersistedClient => ({
  ...client,
  clientState: { ...client.clientState, queries },
});

async function keepOnly(answers: Map<string, unknown>): Promise<void> {
  const rows = await splitStorage.keys(ANSWER_PREFIX);
  for (const row of new Set([...rows, ...stored.keys()])) {
    if (answers.has(row) && rows.includes(row)) continue;
    stored.delete(row);
    await splitStorage.removeItem(row);
  }
  for (const [row, data] of answers) {
    if (stored.get(row) === data) continue;
    await splitStorage.setItem(row, JSON.stringify(startOf(data)));
    stored.set(row, data);
  }
}

async function serialize(client: PersistedClient): Promise<string> {
  const { restored, token } = store.getState().session;
  // Emptying the cache at sign-out itself sets off a save, of all that is not yet removed.
  const queries = restored && token === null ? [] : client.clientState.queries;
  const answers = new Map(queries.map((query) => [rowOf(token, query), query.state.data]));
  if (restored) await keepOnly(answers);
  const listed = queries.map((query) => withData(query, undefined));
  return JSON.stringify(withQueries(client, listed));
}

async function deserialize(text: string): Promise<PersistedClient> {
  const client = JSON.parse(text) as PersistedClient;
  const token = await tokenStore.read();
  const queries = await Promise.all(
    client.clientState.queries.map(async (query) => {
      const answer = await splitStorage.getItem(rowOf(token, query));
      if (answer === null) return [];
      const data: unknown = JSON.parse(answer);
      stored.set(rowOf(token, query), data);
      return withData(query, data);
    }),
  );
  return withQueries(client, queries.flat());
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEYS.cache,
    retry: removeOldestQuery,
    serialize,
    deserialize,
  }),
  maxAge: STORED_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: DAY_MS } } },
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      query.meta?.persist === true && query.state.dataUpdatedAt > Date.now() - STORED_MS,
  },
};

/** What the device kept is shown at once, but never trusted as current. */
export const distrustStoredCache = (): Promise<void> =>
  queryClient.invalidateQueries({ refetchType: 'none' });

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await Promise.all([persistOptions.persister.removeClient(), keepOnly(new Map())]);
}

import { focusManager, QueryClient } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { AppState } from 'react-native';
import { ApiError } from './ApiError';

export const ME_KEY = ['me'] as const;
/** Every query of an institute has a key that starts with this. */
export const instituteKey = (instituteId: string): readonly string[] => ['institute', instituteId];

export const STALE_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_MS,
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

export function refreshInstitute(instituteId: string): Promise<void> {
  const itsQueries = { queryKey: instituteKey(instituteId) };
  // An answer that is still on its way may be from before the change, and would pass for current.
  void queryClient.cancelQueries(itsQueries);
  return queryClient.invalidateQueries(itsQueries);
}

/** Lets the new screen's own requests go first. */
const AFTER_MOVE_MS = 500;

/** What belongs to no screen, such as the account, is brought up to date by moving between them. */
export const refreshStale = debounce(() => {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}, AFTER_MOVE_MS);

import type { Page } from '@fees/core/api/common';
import type { Roster, RosterEntry } from '@fees/core/api/students';
import { MINUTE_MS } from '@fees/core/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readRoster } from '../services/roster';
import { useBatches } from './useBatches';
import { useReadScope } from './useInstituteData';
import type { Listing } from './usePagedQuery';

const BACKGROUND_STALE_MS = 5 * MINUTE_MS;
const ON_SCREEN_STALE_MS = MINUTE_MS;

export function useWholeRoster(staleMs = BACKGROUND_STALE_MS): UseQueryResult<Roster> {
  const { api, options } = useReadScope(['roster'], { persist: true, staleMs });
  return useQuery<Roster>({
    ...options,
    queryFn: ({ client, queryKey }) => readRoster(api, client.getQueryData(queryKey)),
    // `readRoster` keeps what has not changed, without comparing every student.
    structuralSharing: false,
  });
}

/** Mounted with the app, so that every batch and student is there offline, opened or not. */
export function useOfflineRosters(): void {
  useWholeRoster();
  useBatches(BACKGROUND_STALE_MS);
}

/** A list drawn from the students kept on the device. Memoise `pick`. */
export function useRoster<Item>(
  pick: (everyone: RosterEntry[]) => Item[],
  staleMs = ON_SCREEN_STALE_MS,
): Listing<Page<Item>> {
  const roster = useWholeRoster(staleMs);
  const everyone = roster.data?.items;
  const data = useMemo(
    () => everyone && { pages: [{ items: pick(everyone), nextCursor: null }] },
    [everyone, pick],
  );
  return { ...roster, data, listKey: pick };
}

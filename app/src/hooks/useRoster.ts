import type { Page } from '@fees/core/api/common';
import type { RosterEntry } from '@fees/core/api/students';
import { MINUTE_MS } from '@fees/core/calendar';
import { useMemo } from 'react';
import { getRoster } from '../services/students';
import { useBatches } from './useBatches';
import { usePagedQuery, type PagedQuery } from './useInstituteData';

const BACKGROUND_STALE_MS = 5 * MINUTE_MS;
const ON_SCREEN_STALE_MS = MINUTE_MS;

export const useWholeRoster = (staleMs = BACKGROUND_STALE_MS): PagedQuery<Page<RosterEntry>> =>
  usePagedQuery(['roster'], getRoster, { persist: true, staleMs });

/** Mounted with the app, so that every batch and student is there offline, opened or not. */
export function useOfflineRosters(): void {
  useWholeRoster();
  useBatches(BACKGROUND_STALE_MS);
}

/** A list drawn from the students kept on the device. Memoise `pick`. */
export function useRoster<Item>(
  pick: (everyone: RosterEntry[]) => Item[],
  staleMs = ON_SCREEN_STALE_MS,
): PagedQuery<Page<Item>> {
  const roster = useWholeRoster(staleMs);
  const { data } = roster;
  const picked = useMemo(
    () =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: pick(page.items) })) },
    [data, pick],
  );
  return { ...roster, data: picked } as unknown as PagedQuery<Page<Item>>;
}

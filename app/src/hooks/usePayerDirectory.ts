import type { Page } from '@fees/core/api/common';
import type { DirectoryEntry } from '@fees/core/api/payments';
import { MINUTE_MS } from '@fees/core/calendar';
import { studentMatcher } from '@fees/core/search';
import { useMemo } from 'react';
import { getPayerDirectory } from '../services/payments';
import { usePagedQuery, type PagedQuery } from './useInstituteData';
import { useCan } from './useMembership';

type Directory = PagedQuery<Page<DirectoryEntry>>;

const ON_SCREEN_STALE_MS = 10_000;

/** Mounted with the app, so that any student can pay offline without having been opened. */
export function usePayerDirectory(staleMs = 5 * MINUTE_MS): Directory {
  const enabled = useCan()('payments');
  return usePagedQuery(['payerDirectory'], getPayerDirectory, {
    enabled,
    persist: true,
    staleMs,
  });
}

/** Searches on the device, so it works the same offline. */
export function usePayerSearch(search: string): Directory {
  const directory = usePayerDirectory(ON_SCREEN_STALE_MS);
  const { data } = directory;
  const found = useMemo(
    () =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(studentMatcher(search)),
        })),
      },
    [data, search],
  );
  return { ...directory, data: found } as Directory;
}

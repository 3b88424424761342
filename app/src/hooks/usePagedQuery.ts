import type { Page } from '@fees/core/api/common';
import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Api } from '../services/http';
import { useReadScope, type ReadOptions } from './useInstituteData';
import { useOnSight } from './useSight';

interface PagedOptions extends ReadOptions {
  /** Not part of the key. Its results are never persisted, and stay while the next ones load. */
  search?: string;
}

/** The rows of a list as a screen draws them. */
export interface Listing<Answer>
  extends
    Pick<UseInfiniteQueryResult, 'error' | 'isError' | 'isPaused' | 'isFetching' | 'dataUpdatedAt'>,
    Partial<Paging> {
  data: { pages: Answer[] } | undefined;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
  /** Changes when this becomes another list, as by a search or a filter. */
  listKey: unknown;
}

interface Paging extends Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> {
  /** Says which rows are on screen. A refresh then reads only their pages and the first. */
  showRows: (first: number, last: number) => void;
}

export type PagedQuery<Answer> = Listing<Answer> & Paging;

interface Place {
  index: number;
  cursor?: string;
}

/** `outdatedSince` is when a page that a refresh passed over was last read. */
type Pages<Answer> = InfiniteData<Answer & { outdatedSince?: number }, Place>;

/** Rows this close to the screen count as on it, so that they are fresh when they arrive. */
const MARGIN_ROWS = 20;

export function usePagedQuery<Answer extends Page<unknown>>(
  key: QueryKey,
  read: (api: Api, cursor: string | undefined) => Promise<Answer>,
  { search, persist, ...readOptions }: PagedOptions = {},
): PagedQuery<Answer> {
  const client = useQueryClient();
  const { api, options } = useReadScope([...key, 'pages', search], {
    ...readOptions,
    persist: persist && !search,
  });
  const { queryKey, enabled } = options;
  const shown = useRef({ first: 0, last: Infinity });

  function isNeeded(index: number, pages: Answer[]): boolean {
    const size = pages[0]?.items.length ?? 0;
    const { first, last } = shown.current;
    // The first page carries the list's totals.
    if (index === 0) return true;
    return index * size <= last + MARGIN_ROWS && (index + 1) * size > first - MARGIN_ROWS;
  }

  async function readPage({ index, cursor }: Place): Promise<Pages<Answer>['pages'][number]> {
    const held = client.getQueryState<Pages<Answer>>(queryKey);
    const page = held?.data?.pages[index];
    if (!page || isNeeded(index, held.data?.pages ?? [])) return read(api, cursor);
    return { outdatedSince: held.dataUpdatedAt, ...page };
  }

  const isSameButForSearch = (other: QueryKey = []): boolean =>
    hashKey(other.slice(0, -1)) === hashKey(queryKey.slice(0, -1));

  const query = useInfiniteQuery<Answer, Error, Pages<Answer>, QueryKey, Place>({
    placeholderData: (earlier, from) => (isSameButForSearch(from?.queryKey) ? earlier : undefined),
    ...options,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: { index: 0 },
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor === null ? null : { index: pages.length, cursor: nextCursor },
  });
  const pages = query.data?.pages ?? [];

  function catchUp(): void {
    if (!enabled() || query.fetchStatus !== 'idle' || query.isError) return;
    if (pages.some((page, index) => page.outdatedSince && isNeeded(index, pages)))
      void query.refetch({ cancelRefetch: false });
  }
  useEffect(catchUp);
  useOnSight(catchUp);

  return {
    ...query,
    // Offline, the earlier search's rows would stay for good.
    data: query.isPlaceholderData && query.isPaused ? undefined : query.data,
    dataUpdatedAt: Math.min(
      query.dataUpdatedAt,
      ...pages.flatMap((one) => one.outdatedSince ?? []),
    ),
    // By default this would call off a refresh, and leave the old totals standing as current.
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
    listKey: hashKey(queryKey),
    showRows(first, last) {
      shown.current = { first, last };
      catchUp();
    },
  };
}

import type { Page } from '@fees/core/api/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { instituteApi, type Api } from '../services/http';
import { instituteKey, KEPT_ON_DEVICE, queryClient } from '../services/queryClient';
import { useInSight } from './useInSight';
import { useMembership } from './useMembership';

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the device, for use offline. */
  persist?: boolean;
  /** Shows the last answer while a changed key, such as a search, loads. */
  keepPrevious?: boolean;
  /** For a large answer: how long moving between screens leaves it alone. A change still refreshes it. */
  staleMs?: number;
}

export type PagedQuery<Answer> = UseInfiniteQueryResult<InfiniteData<Answer>>;

interface Scope {
  api: Api;
  options: { queryKey: QueryKey; enabled: boolean; placeholderData?: typeof keepPreviousData };
}

function useScope(
  key: QueryKey,
  { enabled = true, persist, keepPrevious, staleMs }: ReadOptions,
): Scope {
  const { instituteId } = useMembership();
  const inSight = useInSight();
  return {
    api: instituteApi(instituteId),
    options: {
      queryKey: [...instituteKey(instituteId), ...key],
      // A covered screen keeps its figures, and reads them again when it is next seen.
      enabled: enabled && inSight,
      ...(keepPrevious && { placeholderData: keepPreviousData }),
      ...(staleMs && { staleTime: staleMs }),
      ...(persist && KEPT_ON_DEVICE),
    },
  };
}

export function useInstituteQuery<Answer>(
  key: QueryKey,
  read: (api: Api) => Promise<Answer>,
  readOptions: ReadOptions = {},
): UseQueryResult<Answer> {
  const { api, options } = useScope(key, readOptions);
  return useQuery<Answer>({ ...options, queryFn: () => read(api) });
}

export function usePagedQuery<Answer extends Page<unknown>>(
  key: QueryKey,
  read: (api: Api, cursor: string | undefined) => Promise<Answer>,
  readOptions: ReadOptions = {},
): PagedQuery<Answer> {
  const { api, options } = useScope([...key, 'pages'], readOptions);
  return useInfiniteQuery<Answer, Error, InfiniteData<Answer>, QueryKey, string | undefined>({
    ...options,
    queryFn: ({ pageParam }) => read(api, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Follows the cursor to the end, for short lists that fill a picker. */
export async function readAllPages<Item>(
  api: Api,
  path: string,
  params: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<Item> = await api.get(path, { ...params, limit: 200, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const refreshInstitute = (instituteId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: instituteKey(instituteId) });

/** One change can move any total, so every query of the institute is stale after it. */
export function useInstituteMutation<Answer, Input = void>(
  write: (api: Api, input: Input) => Promise<Answer>,
): UseMutationResult<Answer, Error, Input> {
  const { instituteId } = useMembership();
  return useMutation({
    mutationFn: (input: Input) => write(instituteApi(instituteId), input),
    onSuccess: () => void refreshInstitute(instituteId),
  });
}

import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { instituteApi, type Api } from '../services/http';
import {
  instituteKey,
  KEPT_ON_DEVICE,
  queryClient,
  refreshInstitute,
  STALE_MS,
} from '../services/queryClient';
import { useMembership } from './useMembership';
import { useInSight, useOnSight } from './useSight';

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the device, for use offline. */
  persist?: boolean;
  /** Shows the last answer while a changed key, such as a search, loads. */
  keepPrevious?: boolean;
  /** For a large answer: how long moving between screens leaves it alone. A change still refreshes it. */
  staleMs?: number;
}

interface ReadScope {
  api: Api;
  options: {
    queryKey: QueryKey;
    enabled: () => boolean;
    staleTime: number;
    placeholderData?: typeof keepPreviousData;
  };
}

export function useReadScope(
  key: QueryKey,
  { enabled = true, persist, keepPrevious, staleMs = STALE_MS }: ReadOptions,
): ReadScope {
  const { instituteId } = useMembership();
  const queryKey = [...instituteKey(instituteId), ...key];
  // A covered screen keeps its figures, and reads them again when it is next seen.
  const isInSight = useInSight();
  useOnSight(() => {
    void queryClient.refetchQueries(
      { queryKey, exact: true, predicate: (query) => query.isStaleByTime(staleMs) },
      { cancelRefetch: false },
    );
  });
  return {
    api: instituteApi(instituteId),
    options: {
      queryKey,
      enabled: () => enabled && isInSight(),
      staleTime: staleMs,
      ...(keepPrevious && { placeholderData: keepPreviousData }),
      ...(persist && KEPT_ON_DEVICE),
    },
  };
}

export function useInstituteQuery<Answer>(
  key: QueryKey,
  read: (api: Api) => Promise<Answer>,
  readOptions: ReadOptions = {},
): UseQueryResult<Answer> {
  const { api, options } = useReadScope(key, readOptions);
  return useQuery<Answer>({ ...options, queryFn: () => read(api) });
}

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

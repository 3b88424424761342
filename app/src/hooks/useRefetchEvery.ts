import { useEffect } from 'react';

/** For what the server changes by itself, such as a queued reminder that leaves. */
export function useRefetchEvery(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  ms: number | false,
): void {
  useEffect(() => {
    if (!ms) return;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), ms);
    return () => clearInterval(timer);
  }, [refetch, ms]);
}

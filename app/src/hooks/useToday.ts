import { formatDay, type Day, type Instant } from '@fees/core/calendar';
import { dayAt, formatTime } from '@fees/core/zone';
import { useCallback, useSyncExternalStore } from 'react';
import { serverClock } from '../services/serverClock';
import { useMembership } from './useMembership';

/** Today in the institute's zone, by the server's clock. */
export function useToday(): Day {
  const { timeZone } = useMembership().institute;
  return useSyncExternalStore(serverClock.subscribe, () => dayAt(serverClock.now(), timeZone));
}

/** Formats an instant as `5 Mar 2027, 9:05 AM` in the institute's zone. */
export function useInstantFormat(): (instant: Instant) => string {
  const { timeZone } = useMembership().institute;
  return useCallback(
    (instant) => `${formatDay(dayAt(instant, timeZone))}, ${formatTime(instant, timeZone)}`,
    [timeZone],
  );
}

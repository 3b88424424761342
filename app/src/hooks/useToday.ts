import { formatDay, MINUTE_MS, type Day, type Instant } from '@fees/core/calendar';
import { dayAt, formatTime } from '@fees/core/zone';
import { useCallback, useSyncExternalStore } from 'react';
import { serverClock } from '../services/serverClock';
import { useMembership } from './useMembership';

let latest = { key: '', day: '' };

/** Every row of a list asks, at each render and each answer, and a day turns on a whole minute. */
function todayIn(timeZone: string): Day {
  const now = serverClock.now();
  const key = `${Math.floor(Date.parse(now) / MINUTE_MS)} ${timeZone}`;
  if (key !== latest.key) latest = { key, day: dayAt(now, timeZone) };
  return latest.day;
}

/** Today in the institute's zone, by the server's clock. */
export function useToday(): Day {
  const { timeZone } = useMembership().institute;
  return useSyncExternalStore(serverClock.subscribe, () => todayIn(timeZone));
}

/** Formats an instant as `5 Mar 2027, 9:05 AM` in the institute's zone. */
export function useInstantFormat(): (instant: Instant) => string {
  const { timeZone } = useMembership().institute;
  return useCallback(
    (instant) => `${formatDay(dayAt(instant, timeZone))}, ${formatTime(instant, timeZone)}`,
    [timeZone],
  );
}

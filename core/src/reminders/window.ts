import { HOUR_MS, addDays, addMs, type Instant } from '../calendar';
import { dayAt, instantAt } from '../zone';
import type { SendTime } from './plan';

const QUIET_FROM_HOUR = 21;

/** The first moment from `now` on at which an automatic message may go. */
export function nextSendingTime(now: Instant, { reminderHour, timeZone }: SendTime): Instant {
  const today = dayAt(now, timeZone);
  const opens = instantAt(today, reminderHour, timeZone);
  const closes =
    reminderHour < QUIET_FROM_HOUR
      ? instantAt(today, QUIET_FROM_HOUR, timeZone)
      : addMs(opens, HOUR_MS);
  if (now < opens) return opens;
  return now < closes ? now : instantAt(addDays(today, 1), reminderHour, timeZone);
}

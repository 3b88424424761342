import moment from 'moment-timezone';
import { MINUTE_MS, utcDay, type Day, type Instant } from './calendar';

/** Aliases count too: many devices report `Asia/Calcutta`. */
export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;
export const timeZoneNames = (): string[] => moment.tz.names();

export function dayAt(instant: Instant, timeZone: string): Day {
  const ms = Date.parse(instant);
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(ms) ?? 0;
  return utcDay(ms - minutesBehind * MINUTE_MS);
}

export const hourAt = (instant: Instant, timeZone: string): number =>
  moment.tz(Date.parse(instant), timeZone).hour();

/** `9:05 AM` */
export const formatTime = (instant: Instant, timeZone: string): string =>
  moment.tz(Date.parse(instant), timeZone).format('h:mm A');

const REMEMBERED_HOURS = 10_000;
const knownHours = new Map<string, Instant>();

/** When the clocks of a zone show `hour` on `day`. A night's job asks this of few days, often. */
export function instantAt(day: Day, hour: number, timeZone: string): Instant {
  const key = `${day} ${hour} ${timeZone}`;
  const known = knownHours.get(key);
  if (known) return known;
  if (knownHours.size >= REMEMBERED_HOURS) knownHours.clear();
  const instant = moment.tz(`${day} ${hour}`, 'YYYY-MM-DD H', timeZone).toISOString();
  knownHours.set(key, instant);
  return instant;
}

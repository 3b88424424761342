/** A calendar day, `2027-03-05`. Days compare correctly as strings. */
export type Day = string;
/** A calendar month, `2027-03`. */
export type Month = string;
/** A moment in ISO UTC with milliseconds, so that instants compare correctly as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);
const yearOf = (date: Day | Month): number => Number(date.slice(0, 4));
const utcMidnight = (day: Day): number =>
  Date.UTC(yearOf(day), monthNumber(day) - 1, dayNumber(day));

export const monthOf = (day: Day): Month => day.slice(0, 7);
/** 1 for January. */
export const monthNumber = (date: Day | Month): number => Number(date.slice(5, 7));
export const dayNumber = (day: Day): number => Number(day.slice(8, 10));
export const dayIn = (month: Month, number: number): Day => `${month}-${twoDigits(number)}`;
export const firstDay = (month: Month): Day => dayIn(month, 1);
export const lastDay = (month: Month): Day => addDays(firstDay(addMonths(month, 1)), -1);
export const later = (a: string, b: string): string => (a > b ? a : b);
export const earlier = (a: string, b: string): string => (a < b ? a : b);

export function makeDay(year: number, month: number, day: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function utcDay(ms: number): Day {
  const date = new Date(ms);
  return makeDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addDays(day: Day, count: number): Day {
  const number = dayNumber(day) + count;
  // Most steps stay inside a month, and a night takes many of them.
  if (number >= 1 && number <= 28) return dayIn(monthOf(day), number);
  return utcDay(utcMidnight(day) + count * DAY_MS);
}

export function addMonths(month: Month, count: number): Month {
  const index = yearOf(month) * 12 + monthNumber(month) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const monthsBetween = (from: Month, to: Month): number =>
  (yearOf(to) - yearOf(from)) * 12 + monthNumber(to) - monthNumber(from);

/** 0 for Sunday. */
export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();

export const isDay = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && utcDay(utcMidnight(text)) === text;

export const isMonth = (text: string): boolean => isDay(firstDay(text));

export const addMs = (instant: Instant, ms: number): Instant =>
  new Date(Date.parse(instant) + ms).toISOString();

export const monthName = (date: Day | Month): string => MONTH_NAMES[monthNumber(date) - 1] ?? '';
export const shortMonthName = (date: Day | Month): string => monthName(date).slice(0, 3);
/** `March 2027` */
export const formatMonth = (month: Month): string => `${monthName(month)} ${yearOf(month)}`;
/** `Mar 2027` */
export const formatShortMonth = (month: Month): string =>
  `${shortMonthName(month)} ${yearOf(month)}`;
/** `5 Mar` */
export const formatShortDay = (day: Day): string => `${dayNumber(day)} ${shortMonthName(day)}`;
/** `5 Mar 2027` */
export const formatDay = (day: Day): string => `${formatShortDay(day)} ${yearOf(day)}`;
/** `9:00 AM` */
export const formatHour = (hour: number): string =>
  `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'}`;

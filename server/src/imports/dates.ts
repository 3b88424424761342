import { day } from '@fees/core/api/common';
import { addDays, isDay, makeDay, MONTH_NAMES, type Day } from '@fees/core/calendar';
import { asciiDigits } from '@fees/core/money';

export type ParsedDay = { day: Day } | { problem: string };

const EXCEL_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 60;
const TIME = /(t|,? +)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FIX = 'Write it like 9 Jan 2027.';

function partsOf(typed: string): string[] {
  const text = asciiDigits(typed.slice(0, LONGEST_DATE))
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  return text.match(/\d+|\p{L}+/gu) ?? [];
}

/** Which way round a date in digits must be, if only one way is possible. */
function orderOf(typed: string): 'dayFirst' | 'monthFirst' | 'either' | null {
  const parts = partsOf(typed);
  if (!/^\d\d? \d\d? \d+$/.test(parts.join(' '))) return null;
  const [first = 0, second = 0] = parts.map(Number);
  if (first > 12) return 'dayFirst';
  if (second > 12) return second <= 31 ? 'monthFirst' : null;
  return first === second ? null : 'either';
}

export function isMonthFirstColumn(cells: readonly string[]): boolean {
  const orders = new Set(cells.map(orderOf));
  return orders.has('monthFirst') && !orders.has('dayFirst');
}

function monthFrom(part: string): number {
  if (/^\d+$/.test(part)) return Number(part);
  const isIt = (name: string): boolean => part.length > 2 && name.toLowerCase().startsWith(part);
  return MONTH_NAMES.findIndex(isIt) + 1;
}

function dayFrom(parts: readonly string[]): Day | null {
  const text = parts.join(' ');
  // A date cell that lost its format shows Excel's count of days.
  if (/^[3-5]\d{4}$/.test(text)) return addDays(EXCEL_DAY_ZERO, Number(text));
  const {
    d = '1',
    m,
    y,
  } = (
    /^(?<y>\d{4}) (?<m>\w+) (?<d>\d\d?)$/.exec(text) ??
    /^(?<d>\d\d?) (?<m>\w+) (?<y>\d\d|\d{4})$/.exec(text) ??
    /^(?<m>[a-z]+) (?<d>\d\d?) (?<y>\d\d|\d{4})$/.exec(text) ??
    /^(?<m>[a-z]+) (?<y>\d{4})$/.exec(text)
  )?.groups ?? {};
  if (!m || !y) return null;
  const century = y.length === 4 ? 0 : Number(y) < 90 ? 2000 : 1900;
  return makeDay(century + Number(y), monthFrom(m), Number(d));
}

/** Reads a date as people in India write it: day first, unless the year leads. */
export function parseDay(typed: string, columnIsMonthFirst: boolean): ParsedDay {
  const order = orderOf(typed);
  if (order === 'monthFirst') {
    return { problem: `It has the month first, but dates are read day first. ${FIX}` };
  }
  if (order === 'either' && columnIsMonthFirst) {
    return { problem: `Other dates in this column have the month first, so it is unclear. ${FIX}` };
  }
  const found = dayFrom(partsOf(typed));
  if (found === null) return { problem: `It is not a full date. ${FIX}` };
  if (!isDay(found)) return { problem: `There is no such date. ${FIX}` };
  const outOfRange = day.safeParse(found).error?.issues[0];
  return outOfRange ? { problem: outOfRange.message } : { day: found };
}

import { truncate } from 'lodash-es';
import type { z } from 'zod';
import { email, line } from '@fees/core/api/common';
import type { ImportField, ImportRow } from '@fees/core/api/imports';
import { studentFields } from '@fees/core/api/students';
import { firstDay, type Day, type Month } from '@fees/core/calendar';
import { MINOR_PER_UNIT, parseAmount, type Currency, type Money } from '@fees/core/money';
import { normalisePhone } from '@fees/core/phone';
import { isMonthFirstColumn, parseDay } from './dates';
import type { Table, TableRow } from './table';

/** One row with its cells understood, before it is compared with the institute's records. */
export interface Entry extends ImportRow {
  subject: string;
}

type Problems = Pick<ImportRow, 'problems'>;

export const block = (row: Problems, field: ImportField, message: string): void =>
  void row.problems.push({ field, message, blocks: true });
export const warn = (row: Problems, field: ImportField, message: string): void =>
  void row.problems.push({ field, message, blocks: false });

const quoted = (cell: string): string => `"${truncate(cell, { length: 40 })}"`;
const oneLine = (cell: string): string => cell.replace(/\s+/g, ' ');

const PER_MONTH = /(\/|per) ?(month|mo|m)\.?$|p\.?m\.?$/i;
const NOTHING_OWED = /^(paid|clear(ed)?|no( dues?)?|₹ ?-)$/i;
const LABEL = line('', 80);

function readText(row: Problems, field: ImportField, schema: z.ZodString, cell: string): string {
  const fault = cell && schema.safeParse(cell).error?.issues[0];
  if (fault) block(row, field, `${quoted(cell)} is too long. ${fault.message}`);
  return cell;
}

function readAmount(row: Problems, field: ImportField, what: string, cell: string): Money | null {
  if (cell === '') return null;
  const parsed = parseAmount(cell.replace(PER_MONTH, ''));
  if ('amount' in parsed) return parsed.amount;
  block(row, field, `The ${what} ${quoted(cell)} cannot be read. ${parsed.problem}`);
  return null;
}

/** Undoes what a spreadsheet does to a long number, where no digit was lost. */
function phoneDigits(cell: string): string {
  const [, decimals, exponent] = /^\d\.(\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  if (decimals && decimals.length >= Number(exponent) - 1) return String(Number(cell));
  return cell
    .replace(/^'|^="|"$|\.0+$/g, '')
    .replace(/^(\d{1,3}(,\d{2,3})+)$/, (all) => all.replaceAll(',', ''));
}

function readPhone(
  row: Problems,
  cell: string,
  currency: Currency,
): Pick<Entry['student'], 'payerPhone' | 'phoneValid'> {
  const typed = oneLine(cell).slice(0, 40);
  const digits = phoneDigits(typed);
  // Of two numbers in one cell, the first that works is taken.
  for (const candidate of new Set([digits, ...digits.split(/[,;/&]| or |(?<=\d{10}) /)])) {
    const phone = normalisePhone(candidate, currency);
    if (phone) return { payerPhone: phone, phoneValid: true };
  }
  const cause = /e\+\d/i.test(typed)
    ? `Excel shortened the phone to ${quoted(typed)}. Format its column as text.`
    : `The phone ${typed ? `${quoted(typed)} is not a valid mobile number` : 'is missing'}.`;
  warn(row, 'payerPhone', `${cause} No reminder is sent until it is corrected.`);
  return { payerPhone: typed, phoneValid: false };
}

function readEmail(row: Problems, cell: string): string | null {
  const address = cell ? email.safeParse(cell).data : null;
  if (address === undefined)
    warn(row, 'payerEmail', `The email ${quoted(cell)} is not valid, and is left out.`);
  return address ?? null;
}

function readDiscount(
  row: Problems,
  cell: string,
  columnIsPercent: boolean,
): Pick<Entry['student'], 'discount' | 'discountPercent'> {
  const isMarked = cell.endsWith('%');
  // Excel keeps a cell that shows 10% as 0.1, and nobody gives a discount of ten paise.
  if (!isMarked && Number(cell) > 0 && Number(cell) <= 1) {
    const discountPercent = Number((Number(cell) * 100).toFixed(2));
    warn(row, 'discount', `The discount ${quoted(cell)} is read as ${discountPercent}%.`);
    return { discount: 0, discountPercent };
  }
  const discount = readAmount(row, 'discount', 'discount', cell.replace(/%$/, '')) ?? 0;
  if (discount === 0 || !(isMarked || columnIsPercent)) return { discount, discountPercent: null };
  const discountPercent = discount / MINOR_PER_UNIT;
  if (discountPercent > 100) block(row, 'discount', `The discount ${quoted(cell)} is over 100%.`);
  return { discount: 0, discountPercent };
}

function readStart(row: Problems, cell: string, columnIsMonthFirst: boolean): Day | null {
  const parsed = parseDay(cell, columnIsMonthFirst);
  if ('day' in parsed) return parsed.day;
  block(row, 'startDate', `The start date ${quoted(cell)} cannot be used. ${parsed.problem}`);
  return null;
}

function fullName({ name, lastName }: TableRow['values']): string {
  const hasLastName = name.toLowerCase().endsWith(` ${lastName.toLowerCase()}`);
  return oneLine(hasLastName ? name : `${name} ${lastName}`).trim();
}

export function readEntries(table: Table, currency: Currency, billFrom: Month): Entry[] {
  const monthFirst = isMonthFirstColumn(table.rows.map(({ values }) => values.startDate));
  const inPercent = table.columns.some(
    ({ field, heading }) => field === 'discount' && /%|percent/i.test(heading),
  );
  return table.rows.map(({ line: lineNumber, values, overflows }) => {
    const row: Problems = { problems: [] };
    if (overflows) {
      block(
        row,
        'name',
        'This row has more cells than there are headings. Give each column a heading, and put an amount like "1,500" in quotation marks.',
      );
    }
    const name = fullName(values);
    if (!/\p{L}/u.test(name)) block(row, 'name', "The student's name is missing.");
    // A fee plan column often holds just the amount.
    const planIsAmount = !values.monthlyFee && 'amount' in parseAmount(values.feePlan);
    const balance = values.openingBalance.replace(NOTHING_OWED, '');
    const student = {
      name: readText(row, 'name', studentFields.shape.name, name),
      payerName: readText(
        row,
        'payerName',
        studentFields.shape.payerName,
        oneLine(values.payerName),
      ),
      ...readPhone(row, values.payerPhone, currency),
      payerEmail: readEmail(row, values.payerEmail),
      batch: readText(row, 'batch', LABEL, oneLine(values.batch || values.subject)),
      feePlan: planIsAmount ? '' : readText(row, 'feePlan', LABEL, oneLine(values.feePlan)),
      fee: readAmount(row, 'monthlyFee', 'fee', planIsAmount ? values.feePlan : values.monthlyFee),
      startDate: values.startDate
        ? readStart(row, values.startDate, monthFirst)
        : firstDay(billFrom),
      ...readDiscount(row, values.discount, inPercent),
      openingBalance: readAmount(row, 'openingBalance', 'balance', balance) ?? 0,
      notes: readText(row, 'notes', studentFields.shape.notes.unwrap(), values.notes),
    };
    return { line: lineNumber, outcome: 'new', student, subject: values.subject, ...row };
  });
}

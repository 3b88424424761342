import type { FastifyReply } from 'fastify';
import { capitalize } from 'lodash-es';
import Papa from 'papaparse';
import type { ListedDue } from '@fees/core/api/dueList';
import type { Defaulter, Share, Statement } from '@fees/core/api/totals';
import { MINOR_PER_UNIT, sumOf, type Money } from '@fees/core/money';
import type { PaymentLine } from './collected';
import { METHOD_NAMES } from './reports';

type Columns<Row> = Record<string, (row: Row) => string | number>;

/** Without it, Excel reads Hindi as another encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would run as a formula, or spoil by taking it for a number. */
const NEEDS_QUOTE_MARK = /^(\s*[=+\-@]|[\t\r]|0\d+$|\d{12,}$)/;

const units = (amount: Money): number => amount / MINOR_PER_UNIT;

export function csvFile<Row>(
  reply: FastifyReply,
  name: string,
  columns: Columns<Row>,
  rows: readonly Row[],
): string {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${name}.csv"`);
  const cells = Object.values(columns);
  const lines = [Object.keys(columns), ...rows.map((row) => cells.map((cell) => cell(row)))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(lines, { escapeFormulae: NEEDS_QUOTE_MARK })}`;
}

function paidFor({ amount, allocations }: PaymentLine): string {
  const labels = new Set(allocations.map(({ periodLabel }) => periodLabel));
  const hasAdvance = amount > sumOf(allocations, (part) => part.amount);
  return [...labels, ...(hasAdvance ? ['Advance'] : [])].join(' / ');
}

export const PAYMENT_COLUMNS: Columns<PaymentLine> = {
  Date: (payment) => payment.paidOn,
  Receipt: (payment) => payment.receiptNumber,
  Student: (payment) => payment.studentName,
  Amount: (payment) => units(payment.amount),
  Method: (payment) => METHOD_NAMES[payment.method],
  Reference: (payment) => payment.reference,
  'Paid for': paidFor,
};

export const DUE_COLUMNS: Columns<ListedDue> = {
  Student: (due) => due.studentName,
  For: (due) => due.periodLabel,
  'Due date': (due) => due.dueDate,
  'Pay by': (due) => due.payBy,
  Status: (due) => capitalize(due.status),
  Fee: (due) => units(due.amount),
  'Late fee': (due) => units(due.lateFeeApplied),
  Paid: (due) => units(due.paidAmount),
  Waived: (due) => units(due.amount + due.lateFeeApplied - due.paidAmount - due.unsettled),
  Owed: (due) => units(due.unsettled),
};

export const DEFAULTER_COLUMNS: Columns<Defaulter> = {
  Student: (student) => student.name,
  Payer: (student) => student.payerName,
  Phone: (student) => student.payerPhone,
  Overdue: (student) => units(student.overdue),
  Dues: (student) => student.dues,
  'Days late': (student) => student.daysLate,
};

export const shareColumns = (heading: string): Columns<Pick<Share, 'name' | 'amount'>> => ({
  [capitalize(heading)]: (share) => share.name ?? `No ${heading}`,
  Amount: (share) => units(share.amount),
});

/** Signed, so that the lines above the last add up to it. */
export const statementLines = (statement: Statement): Pick<Share, 'name' | 'amount'>[] => [
  { name: 'Owed at the start', amount: statement.owedAtStart },
  { name: 'Brought in', amount: statement.broughtIn },
  { name: 'Billed', amount: statement.billed },
  { name: 'Late fees', amount: statement.lateFees },
  { name: 'Waived', amount: -statement.waived },
  { name: 'Collected', amount: -statement.collected },
  { name: 'Refunded', amount: statement.refunded },
  { name: 'Owed at the end', amount: statement.owedAtEnd },
];

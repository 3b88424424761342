import type { DueView } from '@fees/core/api/dues';
import type { Day } from '@fees/core/calendar';
import { dueStatus, isUpcoming, type StatusFacts } from '@fees/core/ledger/status';
import type { DueRow, StudentRow } from '../db/schema';

export const DUE_VIEW_COLUMNS = [
  'dues.id',
  'studentId',
  'kind',
  'feePlanId',
  'periodLabel',
  'dueDate',
  'payBy',
  'amount',
  'lateFeeApplied',
  'paidAmount',
  'unsettled',
  'waivedOn',
] as const;

/** Adds what depends on the day to a row, in place. */
export function dueView<Row extends StatusFacts & Pick<DueRow, 'dueDate'>>(
  row: Row,
  today: Day,
): Row & Pick<DueView, 'status' | 'upcoming'> {
  return Object.assign(row, { status: dueStatus(row, today), upcoming: isUpcoming(row, today) });
}

export function creditView(student: StudentRow, today: Day): DueView {
  return {
    id: `credit.${student.id}`,
    studentId: student.id,
    kind: 'credit',
    feePlanId: null,
    periodLabel: 'Credit',
    amount: -student.credit,
    lateFeeApplied: 0,
    paidAmount: 0,
    unsettled: 0,
    dueDate: today,
    payBy: today,
    status: 'paid',
    upcoming: false,
  };
}

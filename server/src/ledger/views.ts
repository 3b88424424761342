import type { DueView } from '@fees/core/api/dues';
import type { Day } from '@fees/core/calendar';
import { dueStatus, isUpcoming } from '@fees/core/ledger/status';
import type { DueRow, StudentRow } from '../db/schema';

export function dueView<Row extends DueRow>(row: Row, today: Day): Row & DueView {
  return { ...row, status: dueStatus(row, today), upcoming: isUpcoming(row, today) };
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

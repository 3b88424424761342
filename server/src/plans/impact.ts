// Previews read fees and recent dues alone: replaying every history would take seconds.
import type { PlanImpact } from '@fees/core/api/plans';
import { addMonths, firstDay, formatMonth, monthOf, type Month } from '@fees/core/calendar';
import type { Due, Fee, Pause } from '@fees/core/ledger/types';
import type { StudentRow } from '../db/schema';
import { invalid } from '../http/errors';
import type { Scope } from '../institutes/scope';

const MOST_MONTHS_AHEAD = 24;

export const NO_IMPACT: Readonly<PlanImpact> = {
  students: 0,
  dues: 0,
  difference: 0,
  nextBefore: 0,
  nextAfter: 0,
  startLater: 0,
  skipped: 0,
  alongside: 0,
  discountsKept: 0,
  discountsDropped: 0,
};

export function checkFromMonth(scope: Scope, fromMonth: Month): void {
  const thisMonth = monthOf(scope.today);
  if (fromMonth < thisMonth)
    throw invalid(
      'fromMonth',
      `Choose ${formatMonth(thisMonth)} or later. Earlier dues do not change.`,
    );
  if (fromMonth > addMonths(thisMonth, MOST_MONTHS_AHEAD))
    throw invalid('fromMonth', `Choose a month at most ${MOST_MONTHS_AHEAD} months ahead.`);
}

export interface StudentFee extends Fee, Pick<StudentRow, 'status'> {
  studentId: string;
}

/** The fees on one plan, ended ones too. */
export async function feesOn(scope: Scope, planId: string): Promise<StudentFee[]> {
  const rows = await scope
    .from('fees')
    .innerJoin('students', 'students.id', 'fees.studentId')
    .selectAll('fees')
    .select('students.status')
    .where('feePlanId', '=', planId)
    .execute();
  return rows.map((row) => Object.assign(row, { pauses: JSON.parse(row.pauses) as Pause[] }));
}

export type DueOutline = Pick<Due, 'feeId' | 'dueDate' | 'amount' | 'loweredTo' | 'waivedOn'>;

export function duesFrom(scope: Scope, planId: string, month: Month): Promise<DueOutline[]> {
  return scope
    .from('dues')
    .select(['feeId', 'dueDate', 'amount', 'loweredTo', 'waivedOn'])
    .where('dueDate', '>=', firstDay(month))
    .where('feePlanId', '=', planId)
    .where('withdrawnOn', 'is', null)
    .execute();
}

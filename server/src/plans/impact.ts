// Previews read fees and recent dues alone, grouped by their terms: replaying every history would
// take seconds, and even a row for each student is too slow while the owner types.
import { sql } from 'kysely';
import { MOST_MONTHS_AHEAD, type PlanImpact } from '@fees/core/api/plans';
import { addMonths, firstDay, formatMonth, monthOf, type Month } from '@fees/core/calendar';
import type { Due, Fee, Pause } from '@fees/core/ledger/types';
import type { StudentRow } from '../db/schema';
import { invalid } from '../http/errors';
import type { Scope } from '../institutes/scope';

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

export interface StudentFee extends Pick<StudentRow, 'status'> {
  id: string;
  studentId: string;
  /** Fees with the same terms share this object, so what is worked out for one serves them all. */
  alike: Fee;
}

const TERMS = [
  'batchId',
  'startDate',
  'endMonth',
  'discount',
  'discountPercent',
  'discountReason',
  'firstPeriod',
  'billFrom',
  'pauses',
] as const;

/** The fees on one plan, ended ones too. `seq` and `enteredOn` decide no amount, and are not read. */
export async function feesOn(scope: Scope, planId: string): Promise<StudentFee[]> {
  const groups = await scope
    .from('fees')
    .innerJoin('students', 'students.id', 'fees.studentId')
    .select([...TERMS, 'status'])
    .select(sql<string>`string_agg("fees"."id" || ' ' || "studentId", ',')`.as('members'))
    .where('feePlanId', '=', planId)
    .groupBy([...TERMS, 'status'])
    .execute();
  return groups.flatMap(({ members, status, pauses, ...terms }) => {
    const alike: Fee = {
      ...terms,
      id: '',
      seq: 0,
      feePlanId: planId,
      enteredOn: scope.today,
      pauses: JSON.parse(pauses) as Pause[],
    };
    return members.split(',').map((member) => {
      const [id = '', studentId = ''] = member.split(' ');
      return { id, studentId, status, alike };
    });
  });
}

export type DueOutline = Pick<
  Due,
  'amount' | 'loweredTo' | 'listAmount' | 'discount' | 'waivedOn'
> & { month: Month };

/** A plan's dues from a month on, by fee id. */
export async function duesFrom(
  scope: Scope,
  planId: string,
  month: Month,
): Promise<Map<string, DueOutline[]>> {
  const groups = await scope
    .from('dues')
    .select(['dueDate', 'amount', 'loweredTo', 'listAmount', 'discount', 'waivedOn'])
    .select(sql<string>`string_agg("feeId", ',')`.as('feeIds'))
    .where('dueDate', '>=', firstDay(month))
    .where('feePlanId', '=', planId)
    .where('withdrawnOn', 'is', null)
    .groupBy(['dueDate', 'amount', 'loweredTo', 'listAmount', 'discount', 'waivedOn'])
    .execute();
  const byFee = new Map<string, DueOutline[]>();
  for (const { feeIds, dueDate, ...amounts } of groups) {
    const due = { ...amounts, month: monthOf(dueDate) };
    for (const feeId of feeIds.split(',')) byFee.set(feeId, [...(byFee.get(feeId) ?? []), due]);
  }
  return byFee;
}

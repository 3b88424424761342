// Which dues stand behind each figure. Cards, lists, files and reminders all ask here.
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { DueFilter, DueFilterName } from '@fees/core/api/dueList';
import { addDays, lastDay, monthOf, type Day, type Month } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import type { Tables } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { matchesSearch } from '../students/search';
import { LAST_DAY_EVER, spanOf, tally, within, type Tally } from './sums';

export type DuesQuery = SelectQueryBuilder<Tables, 'dues', object>;
type Condition = RawBuilder<SqlBool>;

export const DUE_DATE = sql.ref<Day>('dues.dueDate');
export const PAY_BY = sql.ref<Day>('dues.payBy');
export const UNSETTLED = sql.ref<Money>('dues.unsettled');

export const datedIn = (month: Month): Condition => within(DUE_DATE, spanOf(month));
// The bound is always true, but without one SQLite may walk every due, not just the open ones.
const IS_OPEN_ON_ANY_DAY: Condition = sql`${IS_OPEN} and ${PAY_BY} > ''`;
const isLate = (today: Day): Condition => sql`${PAY_BY} < ${today}`;

/** The running month also takes in last month's joiner, who may still have days left to pay. */
const countsIn = (today: Day, month: Month = monthOf(today)): Condition =>
  month === monthOf(today) ? sql`${DUE_DATE} <= ${lastDay(month)}` : datedIn(month);

// Bounded on both sides, or SQLite would walk every earlier due by its date.
const isAwaited = (today: Day, month?: Month): Condition =>
  sql`${within(PAY_BY, [today, LAST_DAY_EVER])} and ${countsIn(today, month)}`;

function conditionOf(name: DueFilterName, today: Day, month: Month | undefined): Condition {
  const standing = sql<SqlBool>`"dues"."withdrawnOn" is null and ${month ? datedIn(month) : sql`true`}`;
  switch (name) {
    case 'toCollect':
      return sql`${IS_OPEN_ON_ANY_DAY} and (${countsIn(today, month)} or ${isLate(today)})`;
    case 'overdue':
      return sql`${IS_OPEN} and ${isLate(today)}`;
    case 'pending':
      return sql`${IS_OPEN} and ${isAwaited(today, month)}`;
    case 'next7Days':
      return sql`${IS_OPEN} and ${within(PAY_BY, [today, addDays(today, 6)])}`;
    case 'partial':
      return sql`${IS_OPEN} and ${isAwaited(today, month)} and "dues"."paidAmount" > 0`;
    case 'paid':
      return sql`${standing} and ${UNSETTLED} = 0 and "dues"."waivedOn" is null`;
    case 'waived':
      // A bound, for the same reason as that on open dues.
      return sql`${standing} and "dues"."waivedOn" > ''`;
    case 'all':
      return standing;
  }
}

const SETTLED_FIGURES: Partial<Record<DueFilterName, RawBuilder<Money>>> = {
  paid: sql.ref('dues.paidAmount'),
  waived: sql.ref('dues.waivedAmount'),
  all: sql`"dues"."amount" + "dues"."lateFeeApplied"`,
};

/** The amount that a filter adds up. */
export const figureOf = (name: DueFilterName): RawBuilder<Money> =>
  SETTLED_FIGURES[name] ?? UNSETTLED;

export function studentsMatching(scope: Scope, search: string): Expression<{ id: string }> {
  return scope.from('students').select('students.id').where(matchesSearch(scope.db, search));
}

export const openDues = (scope: Scope): DuesQuery => scope.from('dues').where(IS_OPEN_ON_ANY_DAY);

export function filteredDues(scope: Scope, filter: DueFilter): DuesQuery {
  // The students found are the institute's own, and the short way to open dues leads through them.
  const goesByStudent = filter.search && !(filter.filter in SETTLED_FIGURES);
  let dues = goesByStudent ? scope.db.selectFrom('dues') : scope.from('dues');
  dues = dues.where(conditionOf(filter.filter, scope.today, filter.month));
  if (filter.datedIn) dues = dues.where(datedIn(filter.datedIn));
  if (filter.batchId) dues = dues.where('dues.batchId', '=', filter.batchId);
  if (filter.feePlanId) dues = dues.where('dues.feePlanId', '=', filter.feePlanId);
  if (filter.search)
    dues = dues.where(
      sql<SqlBool>`"dues"."studentId" in ${studentsMatching(scope, filter.search)}`,
    );
  return dues;
}

export const tallyDues = (scope: Scope, filter: DueFilter): Promise<Tally> =>
  tally(filteredDues(scope, filter), figureOf(filter.filter));

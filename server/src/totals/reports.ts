import { sql } from 'kysely';
import type { Defaulter, Revenue, RevenueView, Share } from '@fees/core/api/totals';
import { addMonths, daysBetween, formatMonth, type Day, type Month } from '@fees/core/calendar';
import type { PaymentMethod } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { collectedByMethod, collectedIn } from './collected';
import { filteredDues, UNSETTLED } from './dueFilter';
import { placeCollected, sharesBy } from './month';
import { COUNT, spanOf, sum } from './sums';

const REPORT_MONTHS = 12;

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  upi: 'UPI',
  bank: 'Bank',
  card: 'Card',
  other: 'Other',
};

const REVENUE_ROWS: Record<RevenueView, (scope: Scope, month: Month) => Promise<Share[]>> = {
  async month(scope, last) {
    const rows: Share[] = [];
    for (let back = 0; back < REPORT_MONTHS; back++) {
      const month = addMonths(last, -back);
      const { total } = await collectedIn(scope, spanOf(month));
      rows.push({ id: month, name: formatMonth(month), amount: total });
    }
    return rows;
  },
  async batch(scope, month) {
    const { total } = await collectedIn(scope, spanOf(month));
    return sharesBy(scope, 'batches', await placeCollected(scope, month, total));
  },
  async method(scope, month) {
    const shares = await collectedByMethod(scope, spanOf(month));
    return shares.map(({ method, amount }) => ({ id: method, name: METHOD_NAMES[method], amount }));
  },
};

/** By month: the twelve months that end with `month`. Otherwise that month alone. */
export async function revenueOf(scope: Scope, by: RevenueView, month: Month): Promise<Revenue> {
  const rows = await REVENUE_ROWS[by](scope, month);
  return { rows, total: sumOf(rows, ({ amount }) => amount) };
}

/** Everyone with something overdue, the largest amount first. Leavers who still owe are in. */
export async function everyDefaulter(scope: Scope): Promise<Defaulter[]> {
  const owed = filteredDues(scope, { filter: 'overdue' })
    .select([
      'studentId',
      sum(UNSETTLED).as('overdue'),
      COUNT.as('dues'),
      sql<Day>`min("payBy")`.as('since'),
    ])
    .groupBy('studentId');
  const rows = await scope.db
    .selectFrom(owed.as('owed'))
    .innerJoin('students', 'students.id', 'owed.studentId')
    .select(['id', 'name', 'payerName', 'payerPhone', 'overdue', 'owed.dues', 'since'])
    .orderBy('overdue', 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ daysLate: daysBetween(row.since, scope.today), ...row }));
}

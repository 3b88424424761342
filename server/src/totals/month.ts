import { sql } from 'kysely';
import { groupBy, orderBy } from 'lodash-es';
import type { AgeBand, MonthSummary, Share } from '@fees/core/api/totals';
import { daysBetween, type Month } from '@fees/core/calendar';
import { sumOf, type Money } from '@fees/core/money';
import { displayName } from '../auth/users';
import type { Scope } from '../institutes/scope';
import { collectedByMethod, PAID, paymentsIn } from './collected';
import { filteredDues, UNSETTLED } from './dueFilter';
import { statementOf } from './statement';
import { COUNT, spanOf, sum } from './sums';

const AGE_BANDS = [
  { fromDays: 1, toDays: 7 },
  { fromDays: 8, toDays: 30 },
  { fromDays: 31, toDays: 60 },
  { fromDays: 61, toDays: null },
];

/** Collected money by the dues it rests on. `dueMonth` is null for what rests on none. */
interface Placed {
  dueMonth: Month | null;
  batchId: string | null;
  feePlanId: string | null;
  amount: Money;
}

const amountOf = ({ amount }: { amount: Money }): Money => amount;

export async function placeCollected(
  scope: Scope,
  month: Month,
  collected: Money,
): Promise<Placed[]> {
  const dueMonth = sql<Month>`substr("dues"."dueDate", 1, 7)`;
  const placed = await paymentsIn(scope, spanOf(month))
    .innerJoin('allocations', 'allocations.paymentId', 'payments.id')
    .innerJoin('dues', 'dues.id', 'allocations.dueId')
    .select([
      dueMonth.as('dueMonth'),
      'dues.batchId',
      'dues.feePlanId',
      sum(sql.ref('allocations.amount')).as('amount'),
    ])
    .groupBy([dueMonth, 'dues.batchId', 'dues.feePlanId'])
    .execute();
  const amount = collected - sumOf(placed, amountOf);
  return [...placed, { dueMonth: null, batchId: null, feePlanId: null, amount }];
}

/** Rows for money that no fee accounts for, so that it does not pass for fees without a batch. */
const OUTSIDE_FEES = {
  charges: 'Charges and opening balances',
  advances: 'Advances, unused or refunded',
};

/** Largest first. Fees outside any batch, or in a deleted one, make a row without a name. */
export async function sharesBy(
  scope: Scope,
  table: 'batches' | 'feePlans',
  placed: readonly Placed[],
): Promise<Share[]> {
  const column = table === 'batches' ? 'batchId' : 'feePlanId';
  const rows = await scope.from(table).select(['id', 'name']).execute();
  const known = new Set<string | null>(rows.map(({ id }) => id));
  const groups = groupBy(placed, (part) => {
    if (known.has(part[column])) return part[column];
    if (part.dueMonth === null) return 'advances';
    return part.feePlanId === null ? 'charges' : null;
  });
  const shareOf = (id: string | null, name: string | null): Share => ({
    id,
    name,
    amount: sumOf(groups[String(id)] ?? [], amountOf),
  });
  const named = rows.map(({ id, name }) => shareOf(id, name));
  return [
    ...orderBy(named, ['amount', 'name'], ['desc', 'asc']),
    shareOf(null, null),
    ...Object.entries(OUTSIDE_FEES).map(([id, name]) => shareOf(id, name)),
  ].filter(amountOf);
}

async function collectedByRecorder(scope: Scope, month: Month): Promise<Share[]> {
  const sums = paymentsIn(scope, spanOf(month))
    .select(['recordedBy', sum(PAID).as('amount')])
    .groupBy('recordedBy');
  const rows = await scope.db
    .selectFrom(sums.as('sums'))
    .leftJoin('users', 'users.id', 'sums.recordedBy')
    .select(['sums.recordedBy as id', 'users.name', 'users.phone', 'users.email', 'sums.amount'])
    .orderBy('sums.amount', 'desc')
    .execute();
  return rows.map(({ id, amount, name, ...contact }) => ({
    id,
    amount,
    name: name === null ? null : displayName({ name, ...contact }),
  }));
}

async function overdueByAge(scope: Scope): Promise<AgeBand[]> {
  const days = await filteredDues(scope, { filter: 'overdue' })
    .select(['payBy', sum(UNSETTLED).as('amount'), COUNT.as('count')])
    .groupBy('payBy')
    .execute();
  return AGE_BANDS.map((band) => {
    const inside = days.filter(({ payBy }) => {
      const late = daysBetween(payBy, scope.today);
      return late >= band.fromDays && late <= (band.toDays ?? Infinity);
    });
    return { ...band, amount: sumOf(inside, amountOf), count: sumOf(inside, (day) => day.count) };
  });
}

export async function monthSummaryOf(scope: Scope, month: Month): Promise<MonthSummary> {
  const statement = await statementOf(scope, month);
  const { collected, refunded } = statement;
  const placed = await placeCollected(scope, month, collected);
  const thisMonth = sumOf(placed, (part) => (part.dueMonth === month ? part.amount : 0));
  const arrears = sumOf(placed, (part) =>
    part.dueMonth && part.dueMonth < month ? part.amount : 0,
  );
  return {
    month,
    collected,
    refunded,
    net: collected - refunded,
    split: { thisMonth, arrears, advances: collected - thisMonth - arrears },
    byBatch: await sharesBy(scope, 'batches', placed),
    byPlan: await sharesBy(scope, 'feePlans', placed),
    byMethod: await collectedByMethod(scope, spanOf(month)),
    byRecorder: await collectedByRecorder(scope, month),
    overdueByAge: await overdueByAge(scope),
    statement,
  };
}

// Which payments count as collected, for cards, lists and files alike.
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { groupBy, keyBy } from 'lodash-es';
import type { PageQuery } from '@fees/core/api/common';
import type { ListedPayment, PaymentFilter, PaymentList } from '@fees/core/api/dueList';
import type { MethodShare } from '@fees/core/api/totals';
import { monthOf } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import type { Tables } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { IS_LIVE } from '../ledger/queries';
import { remembered } from './closedMonths';
import { studentsMatching } from './dueFilter';
import { COUNT, spanOf, sum, tally, within, type Span, type Tally } from './sums';

type PaymentsQuery = SelectQueryBuilder<Tables, 'payments', object>;

export const PAID = sql.ref<Money>('payments.amount');

export const paymentsIn = (scope: Scope, span: Span): PaymentsQuery =>
  scope
    .from('payments')
    .where(IS_LIVE)
    .where(within(sql.ref('payments.paidOn'), span));

export const collectedIn = (scope: Scope, span: Span): Promise<Tally> =>
  remembered(scope, 'collected', span, () => tally(paymentsIn(scope, span), PAID));

export async function refundedIn(scope: Scope, span: Span): Promise<Money> {
  const refunds = scope.from('refunds').where(within(sql.ref('refundedOn'), span));
  return (await tally(refunds, sql.ref('amount'))).total;
}

export function collectedByMethod(scope: Scope, span: Span): Promise<MethodShare[]> {
  return paymentsIn(scope, span)
    .select(['method', sum(PAID).as('amount'), COUNT.as('count')])
    .groupBy('method')
    .orderBy(sum(PAID), 'desc')
    .orderBy('method')
    .execute();
}

function filteredPayments(
  scope: Scope,
  { month, day, method, search }: PaymentFilter,
): PaymentsQuery {
  let payments = paymentsIn(scope, day ? [day, day] : spanOf(month ?? monthOf(scope.today)));
  if (method) payments = payments.where('payments.method', '=', method);
  if (search)
    payments = payments.where(
      sql<SqlBool>`"payments"."studentId" in ${studentsMatching(scope, search)}`,
    );
  return payments;
}

/** What a file shows of a payment. */
export type PaymentLine = Pick<
  ListedPayment,
  | 'id'
  | 'paidOn'
  | 'receiptNumber'
  | 'studentName'
  | 'amount'
  | 'method'
  | 'reference'
  | 'allocations'
>;

/** Oldest first. */
async function linesOf(payments: PaymentsQuery): Promise<PaymentLine[]> {
  const rows = await payments
    .innerJoin('students', 'students.id', 'payments.studentId')
    .select(['payments.id', 'paidOn', 'receiptNumber', 'amount', 'method', 'reference'])
    .select('students.name as studentName')
    .orderBy('payments.paidOn')
    .orderBy('payments.createdAt')
    .orderBy('payments.id')
    .execute();
  const allocations = await payments
    .innerJoin('allocations', 'allocations.paymentId', 'payments.id')
    .innerJoin('dues', 'dues.id', 'allocations.dueId')
    .select(['paymentId', 'allocations.dueId', 'allocations.amount', 'periodLabel'])
    .orderBy('dueDate')
    .execute();
  const byPayment = groupBy(allocations, ({ paymentId }) => paymentId);
  return rows.map((row) => Object.assign(row, { allocations: byPayment[row.id] ?? [] }));
}

export const everyPayment = (scope: Scope, filter: PaymentFilter): Promise<PaymentLine[]> =>
  linesOf(filteredPayments(scope, filter));

export async function listPayments(
  scope: Scope,
  query: PaymentFilter & PageQuery,
): Promise<PaymentList> {
  const payments = filteredPayments(scope, query);
  const { items, nextCursor } = await fetchPage(
    payments.select(['id', 'paidOn', 'createdAt', 'studentId', 'dueId', 'recordedBy', 'voidedAt']),
    query,
    {
      by: ['paidOn', 'createdAt', 'id'],
      direction: 'desc',
      keyOf: (row) => [row.paidOn, row.createdAt, row.id],
    },
  );
  const ids = items.map(({ id }) => id);
  const shown = scope.db.selectFrom('payments').where(isAmong(scope.db, 'payments.id', ids));
  const lines = keyBy(await linesOf(shown), 'id');
  return {
    items: items.map((row) => Object.assign(row, lines[row.id] as PaymentLine)),
    nextCursor,
    ...(await tally(payments, PAID)),
  };
}

import { maxBy, orderBy } from 'lodash-es';
import type { PageQuery } from '@fees/core/api/common';
import type { PayerLedger, PaymentHistory, Receipt } from '@fees/core/api/payments';
import { advanceOf } from '@fees/core/ledger/settle';
import { standingOf } from '@fees/core/ledger/status';
import type { PaymentMethod } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import { slicePage } from '../db/paging';
import type { PaymentRow } from '../db/schema';
import { withFeeNames } from '../fees/names';
import type { Scope } from '../institutes/scope';
import { previewLedger } from '../ledger/change';
import { IS_LIVE } from '../ledger/queries';

const isLive = ({ voidedAt }: PaymentRow): boolean => voidedAt === null;

export async function describeReceipt(scope: Scope, paymentId: string): Promise<Receipt> {
  const payment = await scope.find('payments', paymentId);
  const ledger = (await previewLedger(scope, payment.studentId)).after;
  const { student, allocations } = ledger;
  const dues = await withFeeNames(scope, ledger);
  const recorder = await scope.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', payment.recordedBy)
    .executeTakeFirst();
  const labels = new Map(dues.map(({ id, periodLabel }) => [id, periodLabel]));
  return {
    ...payment,
    studentName: student.name,
    payerName: student.payerName,
    recordedByName: recorder?.name || null,
    allocations: allocations
      .filter((allocation) => allocation.paymentId === paymentId)
      .map(({ dueId, amount }) => ({ dueId, amount, periodLabel: labels.get(dueId) ?? '' })),
    balance: standingOf(dues, scope.today).balance,
    balanceOn: scope.today,
  };
}

export async function describeHistory(
  scope: Scope,
  studentId: string,
  page: PageQuery,
): Promise<PaymentHistory> {
  const { student, dues, payments, refunds } = (await previewLedger(scope, studentId)).after;
  const entries = [
    ...payments.map((row) => ({ ...row, kind: 'payment' as const, day: row.paidOn })),
    ...refunds.map((row) => ({ ...row, kind: 'refund' as const, day: row.refundedOn })),
  ];
  return {
    ...slicePage(orderBy(entries, ['day', 'seq'], ['desc', 'desc']), page),
    total: sumOf(payments.filter(isLive), ({ amount }) => amount),
    refunded: sumOf(refunds, ({ amount }) => amount),
    advance: advanceOf({ credit: student.credit, dues }, scope.today),
  };
}

async function institutesLastMethod(scope: Scope): Promise<PaymentMethod | null> {
  const latest = await scope
    .from('payments')
    .select('method')
    .where(IS_LIVE)
    .orderBy('paidOn', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.method ?? null;
}

export async function describePayerLedger(scope: Scope, studentId: string): Promise<PayerLedger> {
  const ledger = (await previewLedger(scope, studentId)).after;
  const { student, refunds } = ledger;
  const payments = ledger.payments.filter(isLive);
  return {
    studentName: student.name,
    lastMethod: maxBy(payments, 'seq')?.method ?? (await institutesLastMethod(scope)),
    lastSeq: student.lastSeq,
    dues: orderBy(await withFeeNames(scope, ledger), ['dueDate', 'seq']),
    payments,
    refunds,
  };
}

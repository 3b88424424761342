import {
  PAYMENT_FIELDS,
  type PaymentCorrection,
  type PaymentFields,
} from '@fees/core/api/payments';
import { earlier, formatDay, type Instant } from '@fees/core/calendar';
import type { PaymentRow } from '../db/schema';
import { conflict, invalid, type Refusal } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';
import type { StudentLedger } from '../ledger/load';
import { dueIn, refuseFuture } from './checks';

type Field = keyof PaymentFields;

const FIELD_NAMES: Record<Field, string> = {
  amount: 'amount',
  paidOn: 'date',
  method: 'method',
  reference: 'reference',
  dueId: 'chosen due',
};

const refundInTheWay = (): Refusal =>
  conflict('refund_rests_on_it', 'A refund was made out of this payment. Undo the refund first.');

function inWords(change: Change, ledger: StudentLedger, row: PaymentRow, field: Field): string {
  return {
    amount: change.money(row.amount),
    paidOn: formatDay(row.paidOn),
    method: row.method === 'upi' ? 'UPI' : row.method,
    reference: row.reference ? `"${row.reference}"` : 'none',
    dueId: ledger.dues.find(({ id }) => id === row.dueId)?.periodLabel ?? 'none',
  }[field];
}

/** For each field the latest edit wins, whichever arrives first. */
export async function correctPayment(
  change: Change,
  id: string,
  edit: PaymentCorrection,
): Promise<PaymentRow> {
  const stored = await change.find('payments', id);
  const { studentId, receiptNumber } = stored;
  if (stored.voidedAt !== null)
    throw conflict('payment_deleted', 'This payment has been deleted, so it cannot be corrected.');
  if (edit.studentId !== undefined && edit.studentId !== studentId)
    throw invalid(
      'studentId',
      'To move a payment to another student, delete it and record it anew.',
    );
  refuseFuture(change, 'paidOn', edit.paidOn);

  // A clock that runs ahead must not outrank every edit still to come.
  const editedAt = earlier(edit.editedAt ?? change.now, change.now);
  const stamps = JSON.parse(stored.editedAt) as Partial<Record<Field, Instant>>;
  const given = PAYMENT_FIELDS.filter((field) => edit[field] !== undefined);
  const winning = given.filter((field) => editedAt >= (stamps[field] ?? ''));
  const corrected = { ...stored };
  for (const field of winning) {
    Object.assign(corrected, { [field]: edit[field] });
    stamps[field] = editedAt;
  }
  corrected.editedAt = JSON.stringify(stamps);
  const changed = winning.filter((field) => corrected[field] !== stored[field]);
  const outdated = given.filter((field) => corrected[field] !== edit[field]);

  const { undercutsRefund } = await changeLedger(change, studentId, (ledger) => {
    if (changed.includes('dueId') && corrected.dueId !== null) dueIn(ledger, corrected.dueId);
    ledger.payments = ledger.payments.map((payment) => (payment.id === id ? corrected : payment));
    const subject = `${ledger.student.name}'s payment (receipt ${receiptNumber})`;
    const log = (action: string, detail: string): void =>
      change.log({ action, detail, need: 'payments', studentId });
    const changes = changed.map(
      (field) =>
        `${FIELD_NAMES[field]} from ${inWords(change, ledger, stored, field)} to ${inWords(change, ledger, corrected, field)}`,
    );
    if (changes.length > 0) log('payment.updated', `Corrected ${subject}: ${changes.join('; ')}.`);
    const names = outdated.map((field) => FIELD_NAMES[field]).join(' and ');
    if (names)
      log('payment.kept', `Kept the ${names} of ${subject}, as a later correction stands.`);
  });
  if (undercutsRefund) throw refundInTheWay();
  return corrected;
}

/** The payment stays on record as void, and keeps its receipt number. */
export async function voidPayment(change: Change, id: string): Promise<PaymentRow> {
  const stored = await change.find('payments', id);
  if (stored.voidedAt !== null) return stored;
  const voided = { ...stored, voidedAt: change.now };
  const { undercutsRefund } = await changeLedger(change, stored.studentId, (ledger) => {
    ledger.payments = ledger.payments.filter((payment) => payment.id !== id);
    ledger.voidPayments.push(voided);
    change.log({
      action: 'payment.deleted',
      detail: `Deleted the payment of ${change.money(stored.amount)} from ${ledger.student.name}, paid on ${formatDay(stored.paidOn)} (receipt ${stored.receiptNumber}).`,
      need: 'payments',
      studentId: stored.studentId,
    });
  });
  if (undercutsRefund) throw refundInTheWay();
  return voided;
}

import type { NewPayment } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import { nextSeq } from '@fees/core/ledger/entries';
import type { PaymentRow } from '../db/schema';
import { invalid, notFound } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';

async function takeReceiptNumber({ db, institute }: Change): Promise<string> {
  institute.lastReceipt += 1;
  await db
    .updateTable('institutes')
    .set({ lastReceipt: institute.lastReceipt })
    .where('id', '=', institute.id)
    .execute();
  return `${institute.receiptSeries}${institute.lastReceipt}`;
}

/** The id is the client's, so sending a payment again changes nothing. */
export async function recordPayment(
  change: Change,
  id: string,
  input: NewPayment,
): Promise<PaymentRow> {
  const repeat = await change.repeatOf('payments', id);
  if (repeat) return repeat;
  if (input.paidOn > change.today) throw invalid('paidOn', 'The date cannot be in the future.');
  const payment: PaymentRow = {
    id,
    instituteId: change.institute.id,
    studentId: input.studentId,
    seq: 0,
    amount: input.amount,
    paidOn: input.paidOn,
    dueId: input.dueId ?? null,
    method: input.method,
    reference: input.reference ?? '',
    receiptNumber: await takeReceiptNumber(change),
    recordedBy: change.userId,
    editedAt: '{}',
    voidedAt: null,
    createdAt: change.now,
  };
  await changeLedger(change, input.studentId, (ledger) => {
    if (payment.dueId !== null && !ledger.dues.some((due) => due.id === payment.dueId))
      throw notFound('due');
    payment.seq = nextSeq(ledger);
    ledger.payments.push(payment);
    const detail = `Recorded ${change.money(payment.amount)} from ${ledger.student.name}, paid on ${formatDay(payment.paidOn)} (receipt ${payment.receiptNumber}).`;
    change.log({
      action: 'payment.created',
      detail,
      need: 'payments',
      studentId: payment.studentId,
    });
  });
  return payment;
}

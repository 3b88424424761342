import type { NewPayment } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import { nextSeq } from '@fees/core/ledger/entries';
import type { PaymentRow } from '../db/schema';
import { labelOf, namesOfSeveralFees, type FeeNames } from '../fees/names';
import { forbidden } from '../http/errors';
import type { Change } from '../institutes/change';
import { updateInstitute } from '../institutes/update';
import { changeLedger } from '../ledger/change';
import type { StudentLedger } from '../ledger/load';
import { dueIn, refuseFuture } from './checks';

async function takeReceiptNumber(change: Change): Promise<string> {
  const { institute } = change;
  await updateInstitute(change, { lastReceipt: institute.lastReceipt + 1 });
  return `${institute.receiptSeries}${institute.lastReceipt}`;
}

function waiveLateFee(change: Change, ledger: StudentLedger, dueId: string, names: FeeNames): void {
  const due = dueIn(ledger, dueId);
  // A payment that waited offline may find the late fee already gone.
  if (due.lateFeeApplied === 0) return;
  due.lateFeeWaivedOn = change.today;
  change.log({
    action: 'lateFee.waived',
    detail: `Waived the late fee of ${change.money(due.lateFeeApplied)} on ${ledger.student.name}'s ${labelOf(due, names)} fee.`,
    need: 'payments',
    studentId: ledger.student.id,
  });
}

/** The id is the client's, so sending a payment again changes nothing. */
export async function recordPayment(
  change: Change,
  id: string,
  input: NewPayment,
): Promise<PaymentRow> {
  const repeat = await change.repeatOf('payments', id);
  if (repeat) return repeat;
  const { waiveLateFees = [] } = input;
  if (waiveLateFees.length > 0 && !change.can('owner'))
    throw forbidden('Only the owner can waive a late fee.');
  refuseFuture(change, 'paidOn', input.paidOn);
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
  const names = await namesOfSeveralFees(change.db, [input.studentId]);
  await changeLedger(change, input.studentId, (ledger) => {
    if (payment.dueId !== null) dueIn(ledger, payment.dueId);
    payment.seq = nextSeq(ledger);
    ledger.payments.push(payment);
    const detail = `Recorded ${change.money(payment.amount)} from ${ledger.student.name}, paid on ${formatDay(payment.paidOn)} (receipt ${payment.receiptNumber}).`;
    change.log({
      action: 'payment.created',
      detail,
      need: 'payments',
      studentId: payment.studentId,
    });
    for (const dueId of waiveLateFees) waiveLateFee(change, ledger, dueId, names);
  });
  return payment;
}

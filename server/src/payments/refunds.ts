import type { NewRefund } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { nextSeq } from '@fees/core/ledger/entries';
import { advanceOf } from '@fees/core/ledger/settle';
import type { RefundRow } from '../db/schema';
import { invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';
import { refuseFuture } from './checks';

export async function recordRefund(
  change: Change,
  studentId: string,
  input: NewRefund,
): Promise<RefundRow> {
  const repeat = await change.repeatOf('refunds', input.id);
  if (repeat) return repeat;
  refuseFuture(change, 'refundedOn', input.refundedOn);
  const refund: RefundRow = {
    id: input.id ?? newId(),
    instituteId: change.institute.id,
    studentId,
    seq: 0,
    amount: input.amount,
    refundedOn: input.refundedOn,
    method: input.method,
    note: input.note ?? '',
    recordedBy: change.userId,
    createdAt: change.now,
  };
  const { undercutsRefund } = await changeLedger(change, studentId, (ledger) => {
    const { name } = ledger.student;
    const advance = advanceOf(ledger, change.today);
    if (refund.amount > advance) {
      throw invalid(
        'amount',
        advance === 0
          ? `${name} has paid nothing in advance, so there is nothing to refund.`
          : `A refund can be at most ${change.money(advance)}, which is what ${name} has paid in advance.`,
      );
    }
    refund.seq = nextSeq(ledger);
    ledger.refunds.push(refund);
    change.log({
      action: 'refund.created',
      detail: `Refunded ${change.money(refund.amount)} to ${name} on ${formatDay(refund.refundedOn)}.`,
      need: 'payments',
      studentId,
    });
  });
  if (undercutsRefund)
    throw invalid('refundedOn', 'That much had not been paid in advance by this date.');
  return refund;
}

export async function undoRefund(change: Change, id: string): Promise<void> {
  const { studentId, amount, refundedOn } = await change.find('refunds', id);
  await changeLedger(change, studentId, (ledger) => {
    ledger.refunds = ledger.refunds.filter((refund) => refund.id !== id);
    change.log({
      action: 'refund.deleted',
      detail: `Undid the refund of ${change.money(amount)} to ${ledger.student.name}, dated ${formatDay(refundedOn)}.`,
      need: 'payments',
      studentId,
    });
  });
}

import type { Concession, DueLowering, DueWaiver } from '@fees/core/api/dues';
import { monthOf } from '@fees/core/calendar';
import { waiveDue } from '@fees/core/ledger/entries';
import { isOneTime, termsFor } from '@fees/core/ledger/periods';
import { planOf } from '@fees/core/ledger/schedule';
import type { Due, Fee, PlanBook } from '@fees/core/ledger/types';
import type { Money } from '@fees/core/money';
import { conflict, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { editDue } from './edit';

/** A due's amount before any lowering, with the discount that it was billed with. */
export function unloweredAmount(due: Due, fees: readonly Fee[], plans: PlanBook): Money {
  if (due.loweredTo === null) return due.amount;
  const discounted = due.listAmount - due.discount;
  const fee = fees.find(({ id }) => id === due.feeId);
  const month = monthOf(due.dueDate);
  if (!fee || isOneTime(planOf(plans, fee))) return discounted;
  const priceThen = { ...planOf(plans, fee), baseAmount: discounted, prices: [] };
  return termsFor({ ...fee, discount: 0, discountPercent: null }, priceThen, month).amount;
}

export function waive(change: Change, dueId: string, { lateFeeOnly }: DueWaiver): Promise<void> {
  return editDue(change, dueId, (due, { ledger, title, log }) => {
    if (lateFeeOnly) {
      if (due.lateFeeWaivedOn !== null) return;
      if (due.lateFeeApplied === 0) throw conflict('no_late_fee', 'This due has no late fee.');
      due.lateFeeWaivedOn = change.today;
      log(
        'lateFee.waived',
        `Waived the late fee of ${change.money(due.lateFeeApplied)} on ${title}.`,
      );
    } else if (due.waivedOn === null) {
      if (due.unsettled === 0)
        throw conflict('due_paid', 'This due is paid. Nothing is left to waive.');
      waiveDue(ledger, due, change.today);
      log('due.waived', `Waived ${change.money(due.unsettled)} of ${title}.`);
    }
  });
}

export function lower(
  change: Change,
  dueId: string,
  { amount, reason }: DueLowering,
): Promise<void> {
  return editDue(change, dueId, (due, { ledger, plans, title, log }) => {
    if (due.waivedOn !== null) throw conflict('due_waived', 'This due is waived. Undo that first.');
    if (due.loweredTo === amount && due.loweredReason === reason) return;
    const full = unloweredAmount(due, ledger.fees, plans);
    if (amount >= full) throw invalid('amount', `Enter less than ${change.money(full)}.`);
    log(
      'due.lowered',
      `Lowered ${title} from ${change.money(due.amount)} to ${change.money(amount)} (${reason}).`,
    );
    Object.assign(due, { amount, loweredTo: amount, loweredReason: reason });
  });
}

export function undoConcession(change: Change, dueId: string, what: Concession): Promise<void> {
  return editDue(change, dueId, (due, { ledger, plans, title, log }) => {
    if (what === 'waiver' && due.waivedOn !== null) {
      log('due.unwaived', `Undid the waiver of ${change.money(due.waivedAmount)} on ${title}.`);
      Object.assign(due, { waivedOn: null, waivedSeq: null });
    } else if (what === 'lateFeeWaiver' && due.lateFeeWaivedOn !== null) {
      log('lateFee.unwaived', `Undid the waiver of the late fee on ${title}.`);
      due.lateFeeWaivedOn = null;
    } else if (what === 'lowering' && due.loweredTo !== null) {
      const amount = unloweredAmount(due, ledger.fees, plans);
      log('due.restored', `Put ${title} back to ${change.money(amount)}.`);
      Object.assign(due, { amount, loweredTo: null, loweredReason: null });
    }
  });
}

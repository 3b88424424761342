import { addDays, firstDay, later, monthOf, type Day, type Month } from '../calendar';
import type { Money } from '../money';
import { isOneTime, payByWhenEntered } from './periods';
import type { Due, DueTerms, Fee, Ledger, PlanTerms } from './types';

export function emptyLedger(): Ledger {
  return {
    archived: false,
    lastSeq: 0,
    nextRaiseOn: null,
    credit: 0,
    fees: [],
    dues: [],
    payments: [],
    refunds: [],
    allocations: [],
  };
}

export const nextSeq = (ledger: Ledger): number => ++ledger.lastSeq;

type DueSource = Pick<Due, 'id' | 'kind' | 'feeId' | 'feePlanId' | 'batchId'>;

export function addDue(ledger: Ledger, source: DueSource, terms: DueTerms): Due {
  const due: Due = {
    id: source.id,
    kind: source.kind,
    feeId: source.feeId,
    feePlanId: source.feePlanId,
    batchId: source.batchId,
    seq: nextSeq(ledger),
    periodLabel: terms.periodLabel,
    listAmount: terms.listAmount,
    discount: terms.discount,
    amount: terms.amount,
    dueDate: terms.dueDate,
    payBy: terms.payBy,
    lateFee: terms.lateFee,
    graceDays: terms.graceDays,
    riseAmount: 0,
    riseOn: null,
    loweredTo: null,
    loweredReason: null,
    waivedOn: null,
    waivedSeq: null,
    lateFeeWaivedOn: null,
    withdrawnOn: null,
    paidAmount: 0,
    lateFeeApplied: 0,
    lateFeeOn: null,
    lateFeeWaived: 0,
    waivedAmount: 0,
    unsettled: 0,
  };
  ledger.dues.push(due);
  return due;
}

export type FeeChoices = Pick<Fee, 'id' | 'feePlanId' | 'startDate'> &
  Partial<Omit<Fee, 'seq' | 'enteredOn' | 'pauses'>>;

/** The fee's dues appear when `raiseDues` next runs. */
export function addFee(ledger: Ledger, choices: FeeChoices, today: Day): Fee {
  const fee: Fee = {
    id: choices.id,
    seq: nextSeq(ledger),
    feePlanId: choices.feePlanId,
    batchId: choices.batchId ?? null,
    startDate: choices.startDate,
    endMonth: choices.endMonth ?? null,
    discount: choices.discount ?? 0,
    discountPercent: choices.discountPercent || null,
    discountReason: choices.discountReason ?? '',
    firstPeriod: choices.firstPeriod ?? 'full',
    billFrom: choices.billFrom ?? monthOf(today),
    enteredOn: today,
    pauses: [],
  };
  ledger.fees.push(fee);
  return fee;
}

/** Bills again from this month, as for a joiner, and never for the gap. Instalments all return. */
export function resumeFee(fee: Fee, plan: PlanTerms, today: Day): void {
  fee.enteredOn = today;
  if (!isOneTime(plan)) fee.billFrom = later(fee.billFrom, monthOf(today));
}

export interface ChargeChoices {
  id: string;
  label: string;
  amount: Money;
  dueDate: Day;
  batchId?: string | null;
}

export function addCharge(ledger: Ledger, charge: ChargeChoices, today: Day): Due {
  const { id, label, amount, dueDate, batchId = null } = charge;
  return addDue(
    ledger,
    { id, kind: 'charge', feeId: null, feePlanId: null, batchId },
    {
      periodLabel: label,
      listAmount: amount,
      discount: 0,
      amount,
      dueDate,
      payBy: payByWhenEntered(dueDate, today),
      lateFee: 0,
      graceDays: 0,
    },
  );
}

/** What the student owed before the app: dated the last day of the previous month. */
export function addOpeningBalance(ledger: Ledger, id: string, amount: Money, today: Day): Due {
  const dueDate = addDays(firstDay(monthOf(today)), -1);
  const due = addCharge(ledger, { id, label: 'Opening balance', amount, dueDate }, today);
  due.kind = 'opening';
  return due;
}

export function withdrawDue(due: Due, today: Day): void {
  Object.assign(due, { withdrawnOn: today, amount: 0, riseAmount: 0, riseOn: null });
}

/** Unlike a charge that archiving withdrew, a removed one never comes back. */
export function removeCharge(due: Due, today: Day): void {
  withdrawDue(due, today);
  due.listAmount = 0;
}

export function waiveDue(ledger: Ledger, due: Due, today: Day): void {
  due.waivedOn = today;
  due.waivedSeq = nextSeq(ledger);
}

/** One due per fee and period. The month leads, so that a night's rows land side by side. */
export const feeDueId = (feeId: string, month: Month): string => `${month}.${feeId}`;

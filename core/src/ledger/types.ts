import type { Day, Month } from '../calendar';
import type { Money } from '../money';

export const FREQUENCIES = ['monthly', 'quarterly', 'one_time', 'custom'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const FIRST_PERIODS = ['full', 'prorata', 'skip'] as const;
export type FirstPeriod = (typeof FIRST_PERIODS)[number];

export const PAYMENT_METHODS = ['cash', 'upi', 'bank', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type DueKind = 'fee' | 'charge' | 'opening';
export type DueStatus = 'pending' | 'partial' | 'paid' | 'overdue' | 'waived';

export interface Instalment {
  monthOffset: number;
  amount: Money;
}

export interface Price {
  fromMonth: Month;
  amount: Money;
}

export interface PlanTerms {
  id: string;
  /** The price before the first entry of `prices`. Instalments add up to it. */
  baseAmount: Money;
  /** Later prices, oldest first. */
  prices: Price[];
  frequency: Frequency;
  customMonths: number | null;
  dueDay: number;
  lateFee: Money;
  graceDays: number;
  breakMonths: number[];
  instalments: Instalment[];
  reminderOffsets: number[];
  followUpOffsets: number[];
}

export type PlanBook = ReadonlyMap<string, PlanTerms>;

export interface Pause {
  fromMonth: Month;
  toMonth: Month;
}

/**
 * Fees, dues, payments, refunds and waivers each take the student's next `seq` when entered.
 * That one order tells which dues existed when a payment came in.
 */
interface Entry {
  id: string;
  seq: number;
}

/** One student on one plan. */
export interface Fee extends Entry {
  feePlanId: string;
  batchId: string | null;
  startDate: Day;
  endMonth: Month | null;
  discount: Money;
  /** Takes the place of `discount` when set. */
  discountPercent: number | null;
  discountReason: string;
  firstPeriod: FirstPeriod;
  billFrom: Month;
  /** The day the fee was saved, or last resumed. */
  enteredOn: Day;
  pauses: Pause[];
}

/** What the schedule, or the owner for a charge, decides about a due. */
export interface DueTerms {
  periodLabel: string;
  /** The plan's price, before `discount`, pro rata and lowering. */
  listAmount: Money;
  discount: Money;
  amount: Money;
  dueDate: Day;
  payBy: Day;
  /** What would be added if it is paid late. */
  lateFee: Money;
  graceDays: number;
}

/** Written by `settle` and nothing else. */
export interface DueSettlement {
  paidAmount: Money;
  lateFeeApplied: Money;
  /** The day the late fee arose, also if it was then waived. */
  lateFeeOn: Day | null;
  lateFeeWaived: Money;
  waivedAmount: Money;
  unsettled: Money;
}

export interface Due extends Entry, DueTerms, DueSettlement {
  kind: DueKind;
  feeId: string | null;
  feePlanId: string | null;
  batchId: string | null;
  /** What a price rise added after the month began, and when. It causes no late fee backwards. */
  riseAmount: Money;
  riseOn: Day | null;
  loweredTo: Money | null;
  loweredReason: string | null;
  waivedOn: Day | null;
  waivedSeq: number | null;
  lateFeeWaivedOn: Day | null;
  /** A withdrawn due keeps its row for its reminders and waivers, with every amount at 0. */
  withdrawnOn: Day | null;
}

export interface LedgerPayment extends Entry {
  amount: Money;
  paidOn: Day;
  dueId: string | null;
}

export interface LedgerRefund extends Entry {
  amount: Money;
  refundedOn: Day;
}

export interface Allocation {
  paymentId: string;
  dueId: string;
  amount: Money;
}

/** All of one student's money. Functions that take a ledger change it in place. */
export interface Ledger {
  archived: boolean;
  lastSeq: number;
  /** The next day on which the schedule has a due to raise. */
  nextRaiseOn: Day | null;
  credit: Money;
  fees: Fee[];
  dues: Due[];
  /** Void payments are left out. */
  payments: LedgerPayment[];
  refunds: LedgerRefund[];
  allocations: Allocation[];
}

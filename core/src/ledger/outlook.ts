import { addMonths, firstDay, monthOf, type Day, type Month } from '../calendar';
import type { Money } from '../money';
import { addFee, emptyLedger, type FeeChoices } from './entries';
import { isBilled, periodMonths, termsFor } from './periods';
import { raiseDues } from './schedule';
import type { DueTerms, Ledger, Pause, PlanBook, PlanTerms } from './types';

const MONTHS_AHEAD = 48;

export interface FeeOutlook {
  /** Raised on saving. */
  raised: DueTerms[];
  /** The first due that is left for later. */
  next: DueTerms | null;
  /** Periods since the start that lie before `billFrom`. */
  leftOut: DueTerms[];
}

/** What saving a new fee today would bill, and what it would not. */
export function outlookOfFee(
  choices: Omit<FeeChoices, 'id' | 'feePlanId'>,
  plan: PlanTerms,
  today: Day,
  pauses: Pause[] = [],
): FeeOutlook {
  const ledger = emptyLedger();
  const fee = addFee(ledger, { ...choices, id: 'preview', feePlanId: plan.id }, today);
  fee.pauses = pauses;
  const raised = raiseDues(ledger, new Map([[plan.id, plan]]), today);
  const start = monthOf(fee.startDate);
  const backBilled = { ...fee, billFrom: start };
  const lastRaised = monthOf(raised.at(-1)?.dueDate ?? '');
  const leftOut: DueTerms[] = [];
  for (const month of periodMonths(fee, plan, start)) {
    if (!isBilled(backBilled, plan, month)) continue;
    if (month < fee.billFrom) leftOut.push(termsFor(fee, plan, month));
    else if (month > lastRaised) return { raised, leftOut, next: termsFor(fee, plan, month) };
  }
  return { raised, leftOut, next: null };
}

export interface Coverage {
  /** The last month that the money received covers in full, credit included. */
  paidThrough: Month | null;
  nextToPay: { amount: Money; payBy: Day } | null;
}

/** Spends a settled ledger's credit on the dues still to be raised. The ledger is left as it is. */
export function coverageOf(ledger: Ledger, plans: PlanBook, today: Day): Coverage {
  const thisMonth = monthOf(today);
  const horizon = firstDay(addMonths(thisMonth, MONTHS_AHEAD));
  const ahead = { ...ledger, dues: ledger.dues.map((due) => ({ ...due })) };
  let { credit } = ledger;
  for (const due of raiseDues(ahead, plans, horizon)) {
    const covered = Math.min(credit, due.amount);
    credit -= covered;
    due.unsettled = due.amount - covered;
  }
  const live = ahead.dues
    .filter((due) => due.withdrawnOn === null)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const [firstOpen, ...open] = live.filter((due) => due.unsettled > 0);
  if (!firstOpen) return { paidThrough: null, nextToPay: null };
  const amount = open.reduce(
    (total, due) => total + (due.payBy === firstOpen.payBy ? due.unsettled : 0),
    firstOpen.unsettled,
  );
  const lastClear = addMonths(monthOf(firstOpen.dueDate), -1);
  const hasPaid = live.some((due) => due.kind === 'fee' && due.paidAmount > 0);
  return {
    paidThrough: hasPaid && lastClear >= thisMonth ? lastClear : null,
    nextToPay: { amount, payBy: firstOpen.payBy },
  };
}

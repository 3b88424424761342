import { addDays, earlier, firstDay, later, monthOf, type Day, type Month } from '../calendar';
import { addDue, feeDueId, nextSeq, resumeFee, withdrawDue } from './entries';
import {
  discountOn,
  isBilled,
  isOneTime,
  payByWhenEntered,
  periodMonths,
  termsFor,
} from './periods';
import { isUpcoming } from './status';
import type { Due, DueTerms, Fee, Ledger, PlanBook, PlanTerms } from './types';

const LEAD_DAYS = 30;

export function planOf(plans: PlanBook, fee: Pick<Fee, 'feePlanId'>): PlanTerms {
  const plan = plans.get(fee.feePlanId);
  if (!plan) throw new Error(`The fee plan ${fee.feePlanId} was not loaded.`);
  return plan;
}

const leadDays: Partial<Record<Month, Day>> = {};
/** A night asks this of the same few months for every student. */
const leadDay = (month: Month): Day => (leadDays[month] ??= addDays(firstDay(month), -LEAD_DAYS));

/** Saving raises what has begun, or a near first period. The rest wait for a night. */
function raiseDay(fee: Fee, plan: PlanTerms, month: Month): Day {
  if (isOneTime(plan) || month <= monthOf(fee.enteredOn)) return fee.enteredOn;
  const isFirst = month === monthOf(fee.startDate);
  return later(leadDay(month), isFirst ? fee.enteredOn : addDays(fee.enteredOn, 1));
}

function withLowering(due: Due, terms: DueTerms): DueTerms {
  return { ...terms, amount: Math.min(terms.amount, due.loweredTo ?? Infinity) };
}

/** Upcoming dues follow every change to their student, fee and plan. */
function reviseUpcoming(ledger: Ledger, plans: PlanBook, today: Day): void {
  for (const due of ledger.dues) {
    if (due.withdrawnOn !== null || !isUpcoming(due, today)) continue;
    const fee = ledger.fees.find(({ id }) => id === due.feeId);
    if (ledger.archived) withdrawDue(due, today);
    else if (fee) reviseDue(due, fee, planOf(plans, fee), today);
  }
}

function reviseDue(due: Due, fee: Fee, plan: PlanTerms, today: Day): void {
  const month = monthOf(due.dueDate);
  const [nextPeriod] = periodMonths(fee, plan, month);
  if (nextPeriod !== month || !isBilled(fee, plan, month)) withdrawDue(due, today);
  else if (due.waivedOn === null) {
    Object.assign(due, withLowering(due, termsFor(fee, plan, month)), { batchId: fee.batchId });
  }
}

interface OwedPeriod {
  fee: Fee;
  month: Month;
  on: Day;
  withdrawn: Due | undefined;
}

/**
 * Works out all that is owed up to `today` and merges it with the dues that exist, so a repeated
 * or missed run is harmless. Returns the dues that it raised.
 */
export function raiseDues(ledger: Ledger, plans: PlanBook, today: Day): Due[] {
  reviseUpcoming(ledger, plans, today);
  const unworkedFrom = earlier(ledger.nextRaiseOn ?? today, today);
  const existing = new Map(ledger.dues.map((due) => [due.id, due]));
  const owed: OwedPeriod[] = [];
  ledger.nextRaiseOn = null;

  for (const fee of ledger.archived ? [] : ledger.fees) {
    const plan = planOf(plans, fee);
    const from = fee.enteredOn >= unworkedFrom ? fee.billFrom : monthOf(unworkedFrom);
    for (const month of periodMonths(fee, plan, from)) {
      const due = existing.get(feeDueId(fee.id, month));
      if (due?.withdrawnOn === null || !isBilled(fee, plan, month)) continue;
      const on = raiseDay(fee, plan, month);
      if (on > today && !(due && leadDay(month) <= today)) {
        ledger.nextRaiseOn = earlier(ledger.nextRaiseOn ?? on, on);
        break;
      }
      // A begun period that an earlier run passed over stays unbilled, whatever was edited since.
      if (on >= unworkedFrom || month > monthOf(today))
        owed.push({ fee, month, on, withdrawn: due });
    }
  }

  owed.sort(
    (a, b) => a.on.localeCompare(b.on) || a.month.localeCompare(b.month) || a.fee.seq - b.fee.seq,
  );
  return owed.map(({ fee, month, withdrawn }) => {
    const terms = termsFor(fee, planOf(plans, fee), month);
    if (withdrawn) {
      const back = { seq: nextSeq(ledger), withdrawnOn: null, batchId: fee.batchId };
      return Object.assign(withdrawn, withLowering(withdrawn, terms), back);
    }
    const { id: feeId, feePlanId, batchId } = fee;
    return addDue(
      ledger,
      { id: feeDueId(feeId, month), kind: 'fee', feeId, feePlanId, batchId },
      terms,
    );
  });
}

/** A fee holds only its latest discount. A due that was given another keeps it in a price change. */
export function feeAsBilled(
  fee: Fee,
  plan: PlanTerms,
  due: Pick<Due, 'listAmount' | 'discount'>,
): Fee {
  const isCurrent = isOneTime(plan) || due.discount === discountOn(fee, due.listAmount);
  return isCurrent ? fee : { ...fee, discount: due.discount, discountPercent: null };
}

/** Carries a new price or discount into a fee's dues from `fromMonth` on, waived ones aside. */
export function repriceDues(
  ledger: Ledger,
  fee: Fee,
  plan: PlanTerms,
  fromMonth: Month,
  today: Day,
  cause: 'price' | 'discount',
): void {
  for (const due of ledger.dues) {
    const month = monthOf(due.dueDate);
    if (due.feeId !== fee.id || month < fromMonth) continue;
    if (due.waivedOn !== null || due.withdrawnOn !== null) continue;
    const billed = cause === 'price' ? feeAsBilled(fee, plan, due) : fee;
    const { listAmount, discount, amount } = withLowering(due, termsFor(billed, plan, month));
    if (amount !== due.amount && !isUpcoming(due, today)) {
      const earlierRise = due.riseOn !== null && due.riseOn > due.payBy ? due.riseAmount : 0;
      due.riseAmount = Math.max(0, earlierRise + amount - due.amount);
      due.riseOn = today;
    }
    Object.assign(due, { listAmount, discount, amount });
  }
}

/** Undoes archiving. The months in between are never billed. */
export function restoreLedger(ledger: Ledger, plans: PlanBook, today: Day): void {
  ledger.archived = false;
  for (const fee of ledger.fees) resumeFee(fee, planOf(plans, fee), today);
  for (const due of ledger.dues) {
    const isWithdrawnCharge =
      due.kind === 'charge' && due.withdrawnOn !== null && due.listAmount > 0;
    if (!isWithdrawnCharge || monthOf(due.dueDate) < monthOf(today)) continue;
    due.withdrawnOn = null;
    due.seq = nextSeq(ledger);
    due.amount = due.loweredTo ?? due.listAmount;
    due.payBy = payByWhenEntered(due.dueDate, today);
  }
}

import { addMonths, firstDay, later, monthOf, type Month } from '../calendar';
import type { Money } from '../money';
import { isBilled, isOneTime, monthsPerPeriod, periodMonths } from './periods';
import type { Fee, PlanTerms } from './types';

/** The first month from `from` on in which the fee is charged. */
export function nextBilledMonth(fee: Fee, plan: PlanTerms, from: Month): Month | undefined {
  for (const month of periodMonths(fee, plan, later(from, fee.billFrom))) {
    if (isBilled(fee, plan, month)) return month;
  }
  return undefined;
}

/**
 * The first month from `wanted` on that another fee can take over. A period that has begun, or
 * begins before `wanted`, stays billed to its end. `hasDue` knows of dues raised on older terms.
 */
export function firstFreeMonth(
  fee: Fee,
  plan: PlanTerms,
  { wanted, thisMonth }: { wanted: Month; thisMonth: Month },
  hasDue: (month: Month) => boolean,
): Month {
  const length = monthsPerPeriod(plan);
  let free = wanted;
  for (const month of periodMonths(fee, plan, addMonths(wanted, 1 - length))) {
    if (month >= wanted && month > thisMonth) break;
    if (hasDue(month) || isBilled(fee, plan, month)) free = addMonths(month, length);
  }
  return free;
}

/** 200 off a month is 600 off a quarter. Between one-time and recurring there is no such rate. */
function scaledDiscount(discount: Money, from: PlanTerms, to: PlanTerms): Money {
  if (isOneTime(from) !== isOneTime(to)) return 0;
  return Math.round((discount * monthsPerPeriod(to)) / monthsPerPeriod(from));
}

export const hasDiscount = (fee: Pick<Fee, 'discount' | 'discountPercent'>): boolean =>
  (fee.discountPercent ?? fee.discount) > 0;

export type CarriedTerms = Pick<
  Fee,
  | 'startDate'
  | 'billFrom'
  | 'endMonth'
  | 'firstPeriod'
  | 'pauses'
  | 'discount'
  | 'discountPercent'
  | 'discountReason'
>;

export const plainTerms = (month: Month): CarriedTerms => ({
  startDate: firstDay(month),
  billFrom: month,
  endMonth: null,
  firstPeriod: 'full',
  pauses: [],
  discount: 0,
  discountPercent: null,
  discountReason: '',
});

/** What a fee takes along when it moves to another plan in `month`. */
export function carriedTerms(
  old: Fee,
  plans: { from: PlanTerms; to: PlanTerms },
  month: Month,
  keepsDiscount: boolean,
): CarriedTerms {
  const terms = plainTerms(month);
  terms.pauses = old.pauses.filter(({ toMonth }) => toMonth >= month);
  // An end month would cut a one-time plan's later instalments off.
  if (!isOneTime(plans.to)) terms.endMonth = old.endMonth;
  if (month === monthOf(old.startDate)) {
    terms.startDate = old.startDate;
    terms.firstPeriod = old.firstPeriod;
  }
  if (keepsDiscount) {
    terms.discount = scaledDiscount(old.discount, plans.from, plans.to);
    terms.discountPercent = old.discountPercent;
    if (hasDiscount(terms)) terms.discountReason = old.discountReason;
  }
  return terms;
}

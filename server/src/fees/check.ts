import { MAX_BACK_BILLED_MONTHS, type FeeFields } from '@fees/core/api/fees';
import type { FeePlan } from '@fees/core/api/plans';
import { addMonths, formatMonth, later, monthOf, type Day } from '@fees/core/calendar';
import type { StudentRow } from '../db/schema';
import { conflict, invalid, notFound } from '../http/errors';

/** Refuses a new fee that could not be billed as asked. */
export function checkNewFee(fee: FeeFields, plans: ReadonlyMap<string, FeePlan>, today: Day): void {
  const plan = plans.get(fee.feePlanId);
  if (!plan) throw notFound('fee plan');
  if (plan.retired)
    throw conflict('plan_retired', `${plan.name} is retired. Choose another fee plan.`);
  const earliest = addMonths(monthOf(today), -MAX_BACK_BILLED_MONTHS);
  if (fee.billFrom !== undefined && later(fee.billFrom, monthOf(fee.startDate)) < earliest) {
    throw invalid(
      'billFrom',
      `Billing can go back ${MAX_BACK_BILLED_MONTHS} months at most, to ${formatMonth(earliest)}.`,
    );
  }
  if (fee.endMonth && fee.endMonth < monthOf(fee.startDate)) {
    throw invalid('endMonth', 'The last month is before the start date.');
  }
  checkDiscount(fee);
}

export function checkDiscount({
  discount,
  discountPercent,
}: Pick<FeeFields, 'discount' | 'discountPercent'>): void {
  if (discount && discountPercent) {
    throw invalid('discount', 'Give the discount as an amount or as a percentage, not both.');
  }
}

export function checkActive({ name, status }: StudentRow): void {
  if (status === 'archived')
    throw conflict('student_archived', `${name} is archived. Restore the student first.`);
}

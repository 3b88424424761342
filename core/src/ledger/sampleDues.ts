import { addMonths, dayNumber, firstDay, monthOf, type Day } from '../calendar';
import { addFee, emptyLedger } from './entries';
import { isBilled, isOneTime, periodMonths, termsFor } from './periods';
import type { DueTerms, PlanTerms } from './types';

const PERIODS_SHOWN = 3;

/** The first dues, or all instalments, of a student who starts before the next due day. */
export function sampleDues(plan: PlanTerms, today: Day): { startDate: Day; dues: DueTerms[] } {
  const startDate = dayNumber(today) < plan.dueDay ? today : firstDay(addMonths(monthOf(today), 1));
  const fee = addFee(emptyLedger(), { id: 'sample', feePlanId: plan.id, startDate }, today);
  const dues: DueTerms[] = [];
  for (const month of periodMonths(fee, plan, monthOf(startDate))) {
    if (isBilled(fee, plan, month)) dues.push(termsFor(fee, plan, month));
    if (!isOneTime(plan) && dues.length === PERIODS_SHOWN) break;
  }
  return { startDate, dues };
}

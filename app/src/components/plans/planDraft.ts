import type { FeePlan, newFeePlan } from '@fees/core/api/plans';
import { instalmentsAt } from '@fees/core/ledger/periods';
import omit from 'lodash/omit';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

export type PlanDraft = z.input<typeof newFeePlan>;

export const BLANK_PLAN: DefaultValues<PlanDraft> = {
  name: '',
  frequency: 'monthly',
  lateFee: 0,
  graceDays: 0,
  breakMonths: [],
  instalments: [],
  reminderOffsets: [3, 0],
  followUpOffsets: [3, 10],
};

/** A saved plan as the form holds it, at this month's price. */
export function draftOf(plan: FeePlan): PlanDraft {
  return {
    ...omit(plan, 'id'),
    instalments: plan.instalments.length > 0 ? instalmentsAt(plan, plan.amount) : [],
  };
}

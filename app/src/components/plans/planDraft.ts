import { USUAL_REMINDERS, type newFeePlan } from '@fees/core/api/plans';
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
  ...USUAL_REMINDERS,
};

import { z } from 'zod';
import { FIRST_PERIODS } from '../ledger/types';
import { amount, clientId, day, id, month, text } from './common';

export const MAX_BACK_BILLED_MONTHS = 36;

const PERCENT_MESSAGE = 'A percentage must be from 0 to 100.';

export const feeFields = z.object({
  feePlanId: z.string('Choose a fee plan.').min(1, 'Choose a fee plan.').pipe(id),
  startDate: day,
  endMonth: month.nullish(),
  batchId: id.nullish(),
  discount: amount.optional(),
  discountPercent: z
    .number(PERCENT_MESSAGE)
    .min(0, PERCENT_MESSAGE)
    .max(100, PERCENT_MESSAGE)
    .nullish(),
  discountReason: text(100).optional(),
  firstPeriod: z.enum(FIRST_PERIODS, 'Choose full, pro rata or skip.').optional(),
  billFrom: month.optional(),
});
export type FeeFields = z.output<typeof feeFields>;

export const newFee = feeFields.extend({ id: clientId.optional() });
export type NewFee = z.output<typeof newFee>;

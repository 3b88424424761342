import { z } from 'zod';
import { FIRST_PERIODS } from '../ledger/types';
import type { Need } from '../permissions';
import { amount, clientId, day, id, line, month, pageOf, positiveAmount, text } from './common';

export const MAX_BACK_BILLED_MONTHS = 36;

/** Who may add to or change what a student is billed. Forgiving a debt is the owner's alone. */
export const BILLING_NEED: Need = ['students', 'payments'];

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

export const feeEdit = feeFields
  .pick({ batchId: true, discount: true, discountPercent: true, discountReason: true })
  .extend({
    /** The first month with the new discount: next month, unless an earlier one is named. */
    discountFrom: month.optional(),
  });
export type FeeEdit = z.output<typeof feeEdit>;

export const newPause = z
  .object({ fromMonth: month, toMonth: month })
  .refine((pause) => pause.fromMonth <= pause.toMonth, {
    path: ['toMonth'],
    error: 'The last month is before the first.',
  });
export const feeResumption = z.object({ fromMonth: month });
export const feeEnding = z.object({ endMonth: month.nullable() });

export const newCharge = z.object({
  id: clientId.optional(),
  label: line('Say what the charge is for.', 60),
  amount: positiveAmount,
  dueDate: day,
});
export type NewCharge = z.output<typeof newCharge>;

export const newOpeningBalance = newCharge.pick({ id: true, amount: true });
export type NewOpeningBalance = z.output<typeof newOpeningBalance>;

export const batchCharged = z.object({ students: z.number(), total: z.number() });
export type BatchCharged = z.output<typeof batchCharged>;

export const studentFee = z.object({
  id: z.string(),
  feePlanId: z.string(),
  planName: z.string(),
  /** Null for a one-time fee. */
  periodMonths: z.number().nullable(),
  /** The plan's price now, and what is left of it after the discount. */
  price: z.number(),
  payable: z.number(),
  batchId: z.string().nullable(),
  batchName: z.string().nullable(),
  startDate: z.string(),
  endMonth: z.string().nullable(),
  /** The month of its first due. */
  billedFrom: z.string(),
  firstPeriod: z.enum(FIRST_PERIODS),
  discount: z.number(),
  discountPercent: z.number().nullable(),
  discountReason: z.string(),
  pauses: z.array(z.object({ fromMonth: z.string(), toMonth: z.string() })),
});
export type StudentFee = z.output<typeof studentFee>;

export const studentFees = pageOf(studentFee).extend({
  paidThrough: z.string().nullable(),
  nextToPay: z.object({ amount: z.number(), payBy: z.string() }).nullable(),
});
export type StudentFees = z.output<typeof studentFees>;

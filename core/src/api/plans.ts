import { z } from 'zod';
import { FREQUENCIES } from '../ledger/types';
import { formatMoney, sumOf } from '../money';
import { amount, clientId, line, positiveAmount, wholeNumber } from './common';

function distinctNumbers(
  item: z.ZodNumber,
  most: number,
  tooMany: string,
): z.ZodArray<z.ZodNumber> {
  return z
    .array(item)
    .overwrite((numbers) => [...new Set(numbers)])
    .max(most, tooMany);
}

const instalment = z.object({
  monthOffset: wholeNumber(0, 60, 'The months after the start'),
  amount: positiveAmount,
});

export const planFields = z.object({
  name: line('Give the fee plan a name.'),
  amount: positiveAmount,
  frequency: z.enum(FREQUENCIES, 'Choose monthly, quarterly, one-time or custom.'),
  customMonths: wholeNumber(1, 24, 'The number of months').nullish(),
  dueDay: wholeNumber(1, 28, 'The due day'),
  lateFee: amount,
  graceDays: wholeNumber(0, 60, 'The grace days').optional(),
  breakMonths: distinctNumbers(
    wholeNumber(1, 12, 'A break month'),
    11,
    'At least one month must be billed.',
  ).optional(),
  instalments: z.array(instalment).max(12, 'Use at most 12 instalments.').optional(),
  reminderOffsets: distinctNumbers(
    wholeNumber(0, 10, 'The days before'),
    3,
    'Choose at most 3 reminders.',
  ),
  followUpOffsets: distinctNumbers(
    wholeNumber(1, 60, 'The days after'),
    3,
    'Choose at most 3 follow-ups.',
  ).optional(),
});

export const newFeePlan = planFields
  .extend({ id: clientId.optional() })
  .superRefine((plan, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (plan.frequency === 'custom' && !plan.customMonths)
      refuse('customMonths', 'Say every how many months it is due.');
    if (plan.frequency !== 'monthly' && plan.breakMonths?.length)
      refuse('breakMonths', 'Only a monthly plan can have break months.');
    if (!plan.instalments?.length) return;
    const total = sumOf(plan.instalments, (part) => part.amount);
    const digits = (value: number): string => formatMoney(value, 'INR').slice(1);
    if (plan.frequency !== 'one_time')
      refuse('instalments', 'Only a one-time plan can have instalments.');
    else if (total !== plan.amount) {
      refuse(
        'instalments',
        `The instalments add up to ${digits(total)}, but the amount is ${digits(plan.amount)}.`,
      );
    } else if (
      new Set(plan.instalments.map((part) => part.monthOffset)).size < plan.instalments.length
    ) {
      refuse('instalments', 'Two instalments fall in the same month.');
    }
  });
export type NewFeePlan = z.output<typeof newFeePlan>;

export const feePlan = z.object({
  id: z.string(),
  name: z.string(),
  /** This month's price. */
  amount: z.number(),
  baseAmount: z.number(),
  prices: z.array(z.object({ fromMonth: z.string(), amount: z.number() })),
  frequency: z.enum(FREQUENCIES),
  customMonths: z.number().nullable(),
  dueDay: z.number(),
  lateFee: z.number(),
  graceDays: z.number(),
  breakMonths: z.array(z.number()),
  instalments: z.array(instalment),
  reminderOffsets: z.array(z.number()),
  followUpOffsets: z.array(z.number()),
  retired: z.boolean(),
});
export type FeePlan = z.output<typeof feePlan>;

import { z } from 'zod';
import { instalmentsAt } from '../ledger/periods';
import { FREQUENCIES, type PlanTerms } from '../ledger/types';
import { formatMoney, sumOf } from '../money';
import { amount, clientId, id, line, month, positiveAmount, wholeNumber } from './common';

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

export const MAX_INSTALMENTS = 12;

/** The reminder days that a new plan starts with. */
export const USUAL_REMINDERS = { reminderOffsets: [3, 0], followUpOffsets: [3, 10] };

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
  instalments: z
    .array(instalment)
    .max(MAX_INSTALMENTS, `Use at most ${MAX_INSTALMENTS} instalments.`)
    .optional(),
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

/** What staff without the payments permission see of a plan. */
export const planOutline = feePlan.pick({
  id: true,
  name: true,
  frequency: true,
  customMonths: true,
  dueDay: true,
  retired: true,
});
export type PlanOutline = z.output<typeof planOutline>;

export const listedPlan = feePlan.extend({
  studentCount: z.number(),
  /** After discounts: a month's share of the fees, or all of them for a one-time plan. */
  income: z.number(),
  /** A student is or was on it, so it cannot be deleted. */
  used: z.boolean(),
  /** It has dues, which locks its frequency and instalments. */
  billed: z.boolean(),
});
export type ListedPlan = z.output<typeof listedPlan>;

export const hasAmounts = (plan: PlanOutline): plan is ListedPlan => 'amount' in plan;

export const planEdit = planFields.partial().extend({ retired: z.boolean().optional() });
export type PlanEdit = z.output<typeof planEdit>;

/** How far ahead a new price or a move may begin. */
export const MOST_MONTHS_AHEAD = 24;

export const priceChange = z.object({ amount: positiveAmount, fromMonth: month });
export type PriceChange = z.output<typeof priceChange>;

export const enrolmentFields = z.object({
  /** Everyone in this batch. A new fee counts towards it. */
  batchId: id.nullish(),
  studentIds: z.array(id).max(5000, 'Choose at most 5,000 students at once.').optional(),
  /** The plan to move them off. Alone, it means everyone on it. */
  fromPlanId: id.nullish(),
  fromMonth: month,
  /** Whether a moved fee takes its discount along. It does unless this is false. */
  keepDiscounts: z.boolean().optional(),
});

export const enrolment = enrolmentFields
  .refine((who) => who.batchId || who.studentIds?.length || who.fromPlanId, {
    path: ['studentIds'],
    error: 'Choose a batch or some students.',
  })
  .refine((who) => !(who.batchId && who.studentIds?.length), {
    path: ['studentIds'],
    error: 'Choose a batch or some students, not both.',
  });
export type Enrolment = z.output<typeof enrolment>;

export const planImpact = z.object({
  students: z.number(),
  /** Dues that are repriced, raised or withdrawn on saving, and what that adds to them in all. */
  dues: z.number(),
  difference: z.number(),
  /** What each student's first due on the new terms comes to, raised yet or not, added up. */
  nextBefore: z.number(),
  nextAfter: z.number(),
  /** Students for whom it begins later, because the chosen month is already billed. */
  startLater: z.number(),
  /** Students left as they are: on this plan already, or not on the plan to move from. */
  skipped: z.number(),
  /** Students who get this fee on top of another. */
  alongside: z.number(),
  discountsKept: z.number(),
  discountsDropped: z.number(),
});
export type PlanImpact = z.output<typeof planImpact>;

/** The terms that a filled-in form stands for, with its defaults. */
export function termsOf(plan: NewFeePlan): Omit<PlanTerms, 'id' | 'prices'> {
  return {
    baseAmount: plan.amount,
    frequency: plan.frequency,
    customMonths: plan.frequency === 'custom' ? (plan.customMonths ?? null) : null,
    dueDay: plan.dueDay,
    lateFee: plan.lateFee,
    graceDays: plan.graceDays ?? 0,
    breakMonths: plan.breakMonths ?? [],
    instalments: [...(plan.instalments ?? [])].sort((a, b) => a.monthOffset - b.monthOffset),
    reminderOffsets: plan.reminderOffsets,
    followUpOffsets: plan.followUpOffsets ?? [],
  };
}

/** A saved plan as its form holds it, at this month's price. */
export function fieldsOf(plan: FeePlan): NewFeePlan {
  const instalments = plan.instalments.length > 0 ? instalmentsAt(plan, plan.amount) : [];
  return { ...plan, id: undefined, instalments };
}

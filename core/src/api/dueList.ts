import { z } from 'zod';
import { day, id, month, pageOf, pageQuery, text } from './common';
import { due } from './dues';
import { payment, paymentMethod } from './payments';

export const DUE_FILTERS = [
  'toCollect',
  'overdue',
  'pending',
  'next7Days',
  'partial',
  'paid',
  'waived',
  'all',
] as const;
export type DueFilterName = (typeof DUE_FILTERS)[number];

export const dueFilter = z.object({
  filter: z.enum(DUE_FILTERS, `Choose one of ${DUE_FILTERS.join(', ')}.`).default('all'),
  /** The month as the cards take it: `overdue` and `next7Days` are as of today, whatever it is. */
  month: month.optional(),
  /** Narrows any filter to the dues dated in one month. */
  datedIn: month.optional(),
  batchId: id.optional(),
  feePlanId: id.optional(),
  search: text(100).optional(),
});
export type DueFilter = z.output<typeof dueFilter>;

export const DUE_SORTS = ['date', 'amount', 'daysLate'] as const;
export type DueSort = (typeof DUE_SORTS)[number];

export const dueListQuery = dueFilter.extend({
  ...pageQuery.shape,
  sort: z.enum(DUE_SORTS, 'Sort by date, amount or daysLate.').default('date'),
});
export type DueListQuery = z.output<typeof dueListQuery>;

export const listedDue = due.extend({
  studentName: z.string(),
  /** What the row adds to `total`: what is owed, or else what was paid, waived or charged. */
  figure: z.number(),
});
export type ListedDue = z.output<typeof listedDue>;

/** Over all the pages of a list. */
export const wholeList = { total: z.number(), count: z.number() };

export const dueList = pageOf(listedDue).extend(wholeList);
export type DueList = z.output<typeof dueList>;

export const paymentFilter = z.object({
  /** This month, unless given. */
  month: month.optional(),
  /** One day, in place of a month. */
  day: day.optional(),
  method: paymentMethod.optional(),
  search: text(100).optional(),
});
export type PaymentFilter = z.output<typeof paymentFilter>;

export const listedPayment = payment.extend({
  studentName: z.string(),
  /** The dues that it settled. The rest of it is an advance. */
  allocations: z.array(
    z.object({ dueId: z.string(), periodLabel: z.string(), amount: z.number() }),
  ),
});
export type ListedPayment = z.output<typeof listedPayment>;

export const paymentList = pageOf(listedPayment).extend(wholeList);
export type PaymentList = z.output<typeof paymentList>;

import { z } from 'zod';
import { PAYMENT_METHODS } from '../ledger/types';
import { month, pageOf } from './common';
import { listedDue, wholeList } from './dueList';

const money = z.number();
const count = z.number();

/** This month, unless given. */
export const monthQuery = z.object({ month: month.optional() });

const methodShare = z.object({ method: z.enum(PAYMENT_METHODS), amount: money, count });
export type MethodShare = z.output<typeof methodShare>;

export const dashboard = z.object({
  month: z.string(),
  today: z.string(),
  collected: money,
  pending: money,
  overdue: money,
  next7Days: money,
  refunded: money,
  stillToCollect: money,
  counts: z.object({ collected: count, pending: count, overdue: count, next7Days: count }),
  /** The month before: up to the same day while this one runs, otherwise all of it. */
  collectedBefore: money,
  /** The part of `overdue` that is dated in today's month. The rest is older. */
  overdueThisMonth: money,
  /** The month's own fees and charges, whenever they were paid. Late fees are left out. */
  progress: z.object({
    billed: money,
    paid: money,
    waived: money,
    students: count,
    studentsPaid: count,
  }),
  chart: z.array(z.object({ month: z.string(), billed: money, collected: money })),
  nearest: z.array(listedDue),
  takingsToday: z.array(methodShare),
  refundedToday: money,
  setup: z.object({ hasBatch: z.boolean(), hasPlan: z.boolean(), hasStudent: z.boolean() }),
});
export type Dashboard = z.output<typeof dashboard>;

/** `id` and `name` are null for fees outside any batch, or a closed account's. */
const share = z.object({ id: z.string().nullable(), name: z.string().nullable(), amount: money });
export type Share = z.output<typeof share>;

const statement = z.object({
  owedAtStart: money,
  broughtIn: money,
  billed: money,
  lateFees: money,
  waived: money,
  collected: money,
  refunded: money,
  owedAtEnd: money,
});
export type Statement = z.output<typeof statement>;

const ageBand = z.object({ fromDays: count, toDays: count.nullable(), amount: money, count });
export type AgeBand = z.output<typeof ageBand>;

export const monthSummary = z.object({
  month: z.string(),
  collected: money,
  refunded: money,
  net: money,
  split: z.object({ thisMonth: money, arrears: money, advances: money }),
  byBatch: z.array(share),
  byPlan: z.array(share),
  byMethod: z.array(methodShare),
  byRecorder: z.array(share),
  /** As of today. */
  overdueByAge: z.array(ageBand),
  statement,
});
export type MonthSummary = z.output<typeof monthSummary>;

export const forecast = z.object({
  months: z.array(z.object({ month: z.string(), expected: money })),
  /** Already paid, and resting on no due yet. It will cover part of what is expected. */
  credit: money,
});
export type Forecast = z.output<typeof forecast>;

export const REVENUE_VIEWS = ['month', 'batch', 'method'] as const;
export type RevenueView = (typeof REVENUE_VIEWS)[number];

export const revenueQuery = monthQuery.extend({
  by: z.enum(REVENUE_VIEWS, 'Choose month, batch or method.').default('month'),
});
export type RevenueQuery = z.output<typeof revenueQuery>;

export const revenue = z.object({ rows: z.array(share), total: money });
export type Revenue = z.output<typeof revenue>;

const defaulter = z.object({
  id: z.string(),
  name: z.string(),
  payerName: z.string(),
  payerPhone: z.string(),
  overdue: money,
  dues: count,
  daysLate: count,
});
export type Defaulter = z.output<typeof defaulter>;

export const defaulterList = pageOf(defaulter).extend(wholeList);
export type DefaulterList = z.output<typeof defaulterList>;

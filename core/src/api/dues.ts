import { z } from 'zod';
import { PAYMENT_METHODS } from '../ledger/types';
import { REMINDER_KINDS, REMINDER_REASONS, REMINDER_STATUSES } from '../reminders/types';
import { amount, line } from './common';

export const due = z.object({
  id: z.string(),
  studentId: z.string(),
  /** Credit is shown as a due with a negative amount, and enters no total. */
  kind: z.enum(['fee', 'charge', 'opening', 'credit']),
  feePlanId: z.string().nullable(),
  periodLabel: z.string(),
  amount: z.number(),
  lateFeeApplied: z.number(),
  paidAmount: z.number(),
  unsettled: z.number(),
  dueDate: z.string(),
  payBy: z.string(),
  status: z.enum(['pending', 'partial', 'paid', 'overdue', 'waived']),
  upcoming: z.boolean(),
});
export type DueView = z.output<typeof due>;

/** `feeName` tells two fees of one month apart. It is null for a charge. */
export const namedDue = due.extend({ feeName: z.string().nullable() });
export type NamedDue = z.output<typeof namedDue>;

/** listAmount - discount - proRataOff - loweredBy = amount. */
export const dueStory = namedDue.extend({
  studentName: z.string(),
  listAmount: z.number(),
  discount: z.number(),
  discountReason: z.string(),
  proRataOff: z.number(),
  startDate: z.string().nullable(),
  loweredBy: z.number(),
  loweredReason: z.string().nullable(),
  lateFee: z.number(),
  graceDays: z.number(),
  lateFeeOn: z.string().nullable(),
  lateFeeWaived: z.number(),
  lateFeeWaivedOn: z.string().nullable(),
  waivedAmount: z.number(),
  waivedOn: z.string().nullable(),
  withdrawnOn: z.string().nullable(),
  /** Whether it is one of the dues that a charge to a whole batch made. */
  ofBatchCharge: z.boolean(),
  payments: z.array(
    z.object({
      id: z.string(),
      paidOn: z.string(),
      method: z.enum(PAYMENT_METHODS),
      amount: z.number(),
      /** The part of the payment that went to this due. */
      share: z.number(),
    }),
  ),
  reminders: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(REMINDER_KINDS),
      status: z.enum(REMINDER_STATUSES),
      reason: z.enum(REMINDER_REASONS).nullable(),
      scheduledFor: z.string(),
    }),
  ),
});
export type DueStory = z.output<typeof dueStory>;

export const dueWaiver = z.object({ lateFeeOnly: z.boolean().optional() });
export type DueWaiver = z.output<typeof dueWaiver>;

export const dueLowering = z.object({ amount, reason: line('Say why it is lowered.') });
export type DueLowering = z.output<typeof dueLowering>;

export const dueUndoing = z.object({
  what: z.enum(['waiver', 'lateFeeWaiver', 'lowering'], 'Say what to undo.'),
});
export type Concession = z.output<typeof dueUndoing>['what'];

import { z } from 'zod';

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

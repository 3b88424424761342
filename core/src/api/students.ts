import { z } from 'zod';
import { FEE_STATUSES } from '../ledger/status';
import { amount, clientId, email, id, line, pageOf, pageQuery, text } from './common';
import { feeFields } from './fees';

export const MAX_BATCHES = 20;

export const studentFields = z.object({
  name: line("Enter the student's name."),
  payerName: text(100),
  /** Saved even if invalid: the student is then flagged, and reminders are blocked. */
  payerPhone: text(40),
  payerEmail: z
    .union([z.literal(''), email], 'Enter an email address like name@example.com.')
    .nullish(),
  notes: text(2000).optional(),
  batchIds: z
    .array(id)
    .max(MAX_BATCHES, `A student can be in at most ${MAX_BATCHES} batches.`)
    .optional(),
});

export const newStudent = studentFields
  .partial({ payerName: true, payerPhone: true })
  .extend({ ...feeFields.shape, id: clientId.optional(), openingBalance: amount.optional() });
export type NewStudent = z.output<typeof newStudent>;

export const student = z.object({
  id: z.string(),
  name: z.string(),
  payerName: z.string(),
  payerPhone: z.string(),
  phoneValid: z.boolean(),
  payerEmail: z.string().nullable(),
  notes: z.string(),
  status: z.enum(['active', 'archived']),
  batchIds: z.array(z.string()),
  /** Of the student's first fee, as is `discount`. */
  feePlanId: z.string().nullable(),
  startDate: z.string().nullable(),
  createdAt: z.string(),
  // These reach only those who may see payments.
  discount: z.number().optional(),
  balance: z.number().optional(),
  overdue: z.number().optional(),
  credit: z.number().optional(),
  feeStatus: z.enum(FEE_STATUSES).optional(),
});
export type Student = z.output<typeof student>;

export const studentEdit = studentFields.partial();
export type StudentEdit = z.output<typeof studentEdit>;

const studentFilter = z.object({
  search: text(100).optional(),
  batchId: id.optional(),
  feeStatus: z.enum(FEE_STATUSES, 'Choose overdue, partial, pending or paid.').optional(),
  /** Active unless given. */
  status: z.enum(['active', 'archived'], 'Choose active or archived.').optional(),
});
export type StudentFilter = z.output<typeof studentFilter>;
export const studentQuery = pageQuery.extend(studentFilter.shape);

/** What a phone keeps of every student, for rosters, search and payments without a connection. */
export const rosterEntry = student.pick({
  id: true,
  name: true,
  payerName: true,
  payerPhone: true,
  status: true,
  batchIds: true,
  balance: true,
  overdue: true,
  feeStatus: true,
});
export type RosterEntry = z.output<typeof rosterEntry>;

export const rosterQuery = z.object({
  /** The digests of the parts that the device already holds, joined by full stops. */
  held: z.string().max(4000).optional(),
});

/** `items` holds the students of each part in turn, but for the parts that were held. */
export const roster = pageOf(rosterEntry).extend({
  parts: z.array(z.object({ digest: z.string(), size: z.number() })),
});
export type Roster = z.output<typeof roster>;

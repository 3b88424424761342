import { z } from 'zod';
import { PAYMENT_METHODS, type Due } from '../ledger/types';
import { clientId, day, id, instant, pageOf, positiveAmount, text } from './common';

export const paymentMethod = z
  .string('Choose how it was paid.')
  .toLowerCase()
  .pipe(z.enum(PAYMENT_METHODS, 'Choose cash, UPI, bank, card or other.'));

export const paymentFields = z.object({
  amount: positiveAmount,
  paidOn: day,
  method: paymentMethod,
  reference: text(100).optional(),
  dueId: id.nullish(),
});
export type PaymentFields = z.output<typeof paymentFields>;
export const PAYMENT_FIELDS = paymentFields.keyof().options;

export const newPayment = paymentFields.extend({
  studentId: id,
  /** Dues whose late fee the owner lets go with this payment. */
  waiveLateFees: z.array(id).max(100).optional(),
});
export type NewPayment = z.output<typeof newPayment>;

/** Only the fields that changed. For each field, the latest `editedAt` wins. */
export const paymentCorrection = paymentFields.partial().extend({
  editedAt: instant.optional(),
  studentId: id.optional(),
});
export type PaymentCorrection = z.output<typeof paymentCorrection>;

export const payment = z.object({
  id: z.string(),
  studentId: z.string(),
  amount: z.number(),
  paidOn: z.string(),
  method: z.enum(PAYMENT_METHODS),
  reference: z.string(),
  dueId: z.string().nullable(),
  receiptNumber: z.string(),
  recordedBy: z.string(),
  createdAt: z.string(),
  voidedAt: z.string().nullable(),
});
export type Payment = z.output<typeof payment>;

export const receipt = payment.extend({
  studentName: z.string(),
  payerName: z.string(),
  recordedByName: z.string().nullable(),
  /** The dues that the money rests on now. The rest of it is credit, or was refunded. */
  allocations: z.array(
    z.object({ dueId: z.string(), periodLabel: z.string(), amount: z.number() }),
  ),
  /** What the student owes on `balanceOn`, which is today. */
  balance: z.number(),
  balanceOn: z.string(),
});
export type Receipt = z.output<typeof receipt>;

export const newRefund = z.object({
  id: clientId.optional(),
  amount: positiveAmount,
  refundedOn: day,
  method: paymentMethod,
  note: text(200).optional(),
});
export type NewRefund = z.output<typeof newRefund>;

export const refund = z.object({
  id: z.string(),
  studentId: z.string(),
  amount: z.number(),
  refundedOn: z.string(),
  method: z.enum(PAYMENT_METHODS),
  note: z.string(),
  recordedBy: z.string(),
  createdAt: z.string(),
});
export type Refund = z.output<typeof refund>;

export const paymentHistory = pageOf(
  z.discriminatedUnion('kind', [
    payment.extend({ kind: z.literal('payment') }),
    refund.extend({ kind: z.literal('refund') }),
  ]),
).extend({
  /** All that was paid, void payments aside. */
  total: z.number(),
  refunded: z.number(),
  /** The most that can be refunded today. */
  advance: z.number(),
});
export type PaymentHistory = z.output<typeof paymentHistory>;

const ledgerEntry = z.object({ id: z.string(), seq: z.number(), amount: z.number() });

const ledgerDue: z.ZodType<Due, Due> = ledgerEntry.extend({
  kind: z.enum(['fee', 'charge', 'opening']),
  feeId: z.string().nullable(),
  feePlanId: z.string().nullable(),
  batchId: z.string().nullable(),
  periodLabel: z.string(),
  listAmount: z.number(),
  discount: z.number(),
  dueDate: z.string(),
  payBy: z.string(),
  lateFee: z.number(),
  graceDays: z.number(),
  paidAmount: z.number(),
  lateFeeApplied: z.number(),
  lateFeeOn: z.string().nullable(),
  lateFeeWaived: z.number(),
  waivedAmount: z.number(),
  unsettled: z.number(),
  riseAmount: z.number(),
  riseOn: z.string().nullable(),
  loweredTo: z.number().nullable(),
  loweredReason: z.string().nullable(),
  waivedOn: z.string().nullable(),
  waivedSeq: z.number().nullable(),
  lateFeeWaivedOn: z.string().nullable(),
  withdrawnOn: z.string().nullable(),
});

/** What the app needs to settle a payment for itself, before it is saved. */
export const payerLedger = z.object({
  studentName: z.string(),
  /** The student's last method, or else the institute's. */
  lastMethod: z.enum(PAYMENT_METHODS).nullable(),
  lastSeq: z.number(),
  /** Here and on a receipt, the labels name the fee if the student has several. */
  dues: z.array(ledgerDue),
  payments: z.array(
    ledgerEntry.extend(
      payment.pick({ paidOn: true, dueId: true, reference: true, receiptNumber: true }).shape,
    ),
  ),
  refunds: z.array(ledgerEntry.extend({ refundedOn: z.string() })),
});
export type PayerLedger = z.output<typeof payerLedger>;

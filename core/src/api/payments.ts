import { z } from 'zod';
import { PAYMENT_METHODS } from '../ledger/types';
import { day, id, positiveAmount, text } from './common';

export const paymentMethod = z
  .string('Choose how it was paid.')
  .toLowerCase()
  .pipe(z.enum(PAYMENT_METHODS, 'Choose cash, UPI, bank, card or other.'));

export const newPayment = z.object({
  studentId: id,
  amount: positiveAmount,
  paidOn: day,
  method: paymentMethod,
  reference: text(100).optional(),
  dueId: id.nullish(),
});
export type NewPayment = z.output<typeof newPayment>;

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

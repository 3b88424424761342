import type {
  NewPayment,
  NewRefund,
  PayerLedger,
  Payment,
  PaymentCorrection,
  PaymentFields,
  PaymentHistory,
  Receipt,
  Refund,
} from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { i18n } from '../i18n';
import { joinFacts } from '../i18n/joinFacts';
import { instituteApi } from '../services/http';
import type { Delivery } from '../services/outbox';
import {
  addRefund,
  deletePayment,
  deleteRefund,
  getPayerLedger,
  getReceipt,
  listPaymentsOf,
  paymentPath,
} from '../services/payments';
import { serverClock } from '../services/serverClock';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';
import { useMembership } from './useMembership';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useOutboxEntries, useOutboxSend } from './useOutbox';

export const useReceipt = (paymentId: string): UseQueryResult<Receipt> =>
  useInstituteQuery(['receipt', paymentId], (api) => getReceipt(api, paymentId));

export const usePayerLedger = (studentId: string): UseQueryResult<PayerLedger> =>
  useInstituteQuery(['payerLedger', studentId], (api) => getPayerLedger(api, studentId));

export const usePaymentsOf = (studentId: string): PagedQuery<PaymentHistory> =>
  usePagedQuery(['paymentsOf', studentId], (api, cursor) => listPaymentsOf(api, studentId, cursor));

/** What the student has paid ahead, read afresh at the moment of asking. */
export function useAdvanceReading(studentId: string): () => Promise<Money> {
  const { instituteId } = useMembership();
  return async () => (await listPaymentsOf(instituteApi(instituteId), studentId)).advance;
}

export type WaitingPayment = NewPayment & { id: string };

/** Payments on this device that the server is still expected to take. */
export function useWaitingPayments(): WaitingPayment[] {
  const entries = useOutboxEntries<NewPayment>('payment');
  return useMemo(
    () =>
      entries.filter(({ refusal }) => refusal === null).map(({ id, body }) => ({ ...body, id })),
    [entries],
  );
}

export function usePaymentRecording(): (
  id: string,
  body: NewPayment,
  studentName: string,
) => Promise<Delivery<Payment>> {
  const send = useOutboxSend();
  return (id, body, studentName) =>
    send({
      id,
      kind: 'payment',
      need: 'payments',
      method: 'put',
      path: paymentPath(id),
      body,
      title: i18n.t('payments.queuedPayment', { name: studentName }),
      detail: joinFacts([
        formatDay(body.paidOn),
        i18n.t(`payments.methods.${body.method}`),
        body.reference,
      ]),
      amount: body.amount,
    });
}

export function usePaymentCorrection(
  receipt: Receipt,
): (id: string, changes: Partial<PaymentFields>) => Promise<Delivery<Payment>> {
  const send = useOutboxSend();
  return (id, changes) =>
    send({
      id,
      kind: 'correction',
      need: 'payments',
      method: 'patch',
      path: paymentPath(receipt.id),
      body: {
        ...changes,
        studentId: receipt.studentId,
        editedAt: serverClock.now(),
      } satisfies PaymentCorrection,
      title: i18n.t('payments.queuedCorrection', { name: receipt.studentName }),
      detail: i18n.t('payments.receiptNumber', { number: receipt.receiptNumber }),
      amount: changes.amount,
    });
}

export const usePaymentDeletion = (): ((paymentId: string) => Promise<Payment>) =>
  useInstituteMutation(deletePayment).mutateAsync;

export const useRefunding = (studentId: string): ((body: NewRefund) => Promise<Refund>) =>
  useInstituteMutation((api, body: NewRefund) => addRefund(api, studentId, body)).mutateAsync;

export const useRefundUndoing = (): ((refundId: string) => Promise<void>) =>
  useInstituteMutation(deleteRefund).mutateAsync;

import type {
  NewRefund,
  PayerLedger,
  Payment,
  PaymentHistory,
  Receipt,
  Refund,
} from '@fees/core/api/payments';
import type { Api } from './http';

/** Recording and correcting go to this path through the outbox. */
export const paymentPath = (paymentId: string): string => `/payments/${paymentId}`;

export const getReceipt = (api: Api, paymentId: string): Promise<Receipt> =>
  api.get(paymentPath(paymentId));

export const deletePayment = (api: Api, paymentId: string): Promise<Payment> =>
  api.delete(paymentPath(paymentId));

export const getPayerLedger = (api: Api, studentId: string): Promise<PayerLedger> =>
  api.get(`/students/${studentId}/payer-ledger`);

export const listPaymentsOf = (
  api: Api,
  studentId: string,
  cursor?: string,
): Promise<PaymentHistory> => api.get(`/students/${studentId}/payments`, { cursor });

export const addRefund = (api: Api, studentId: string, body: NewRefund): Promise<Refund> =>
  api.post(`/students/${studentId}/refunds`, body);

export const deleteRefund = (api: Api, refundId: string): Promise<void> =>
  api.delete(`/refunds/${refundId}`);

import { OutboxPage } from '../../screens/payments/OutboxPage';
import { PickPayerPage } from '../../screens/payments/PickPayerPage';
import { ReceiptPage } from '../../screens/payments/ReceiptPage';
import { RecordPaymentPage } from '../../screens/payments/RecordPaymentPage';
import type { ScreenTable } from '../screenTable';

export type PaymentsParams = {
  Outbox: undefined;
  PickPayer: undefined;
  RecordPayment: { studentId: string; dueId?: string };
  Receipt: { paymentId: string };
};

export const paymentsScreens: ScreenTable<PaymentsParams> = {
  Outbox: { component: OutboxPage, path: 'not-synced', need: 'member' },
  PickPayer: { component: PickPayerPage, path: 'pay', need: 'payments' },
  RecordPayment: { component: RecordPaymentPage, path: 'pay/:studentId', need: 'payments' },
  Receipt: { component: ReceiptPage, path: 'receipts/:paymentId', need: 'payments' },
};

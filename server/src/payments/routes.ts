import { newPayment, payment } from '@fees/core/api/payments';
import { changeRoute, type Route } from '../http/route';
import { recordPayment } from './record';

export const paymentRoutes: Route[] = [
  changeRoute({
    method: 'PUT',
    path: '/payments/:paymentId',
    summary: 'Record a payment under an id made by the client',
    need: 'payments',
    body: newPayment,
    answer: payment,
    handle: (change, { params, body }) => recordPayment(change, params.paymentId, body),
  }),
];

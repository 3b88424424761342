import { clientId, pageQuery } from '@fees/core/api/common';
import {
  newPayment,
  newRefund,
  payerLedger,
  payment,
  paymentCorrection,
  paymentHistory,
  receipt,
  refund,
} from '@fees/core/api/payments';
import { invalid } from '../http/errors';
import { changeRoute, readRoute, type Route } from '../http/route';
import { correctPayment, voidPayment } from './correct';
import { recordPayment } from './record';
import { recordRefund, undoRefund } from './refunds';
import { describeHistory, describePayerLedger, describeReceipt } from './views';

function checkedId(id: string): string {
  const problem = clientId.safeParse(id).error?.issues[0];
  if (problem) throw invalid('id', problem.message);
  return id;
}

export const paymentRoutes: Route[] = [
  changeRoute({
    method: 'PUT',
    path: '/payments/:paymentId',
    summary: 'Record a payment under an id made by the client',
    need: 'payments',
    body: newPayment,
    answer: payment,
    handle: (change, { params, body }) => recordPayment(change, checkedId(params.paymentId), body),
  }),
  readRoute({
    method: 'GET',
    path: '/payments/:paymentId',
    summary: 'A payment with what its receipt shows',
    need: 'payments',
    answer: receipt,
    handle: (scope, { params }) => describeReceipt(scope, params.paymentId),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/payments/:paymentId',
    summary: 'Correct a payment; for each field the latest edit wins',
    need: 'payments',
    body: paymentCorrection,
    answer: payment,
    handle: (change, { params, body }) => correctPayment(change, params.paymentId, body),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/payments/:paymentId',
    summary: 'Delete a payment, which stays on record as void',
    need: 'payments',
    answer: payment,
    handle: (change, { params }) => voidPayment(change, params.paymentId),
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/payments',
    summary: "A student's payments, void ones included, and refunds, newest first",
    need: 'payments',
    query: pageQuery,
    answer: paymentHistory,
    handle: (scope, { params, query }) => describeHistory(scope, params.studentId, query),
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/payer-ledger',
    summary: 'What it takes to work out where a payment would go',
    need: 'payments',
    answer: payerLedger,
    handle: (scope, { params }) => describePayerLedger(scope, params.studentId),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/refunds',
    summary: 'Give back money that was paid in advance',
    need: 'owner',
    body: newRefund,
    answer: refund,
    status: 201,
    handle: (change, { params, body }) => recordRefund(change, params.studentId, body),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/refunds/:refundId',
    summary: 'Undo a refund that was entered by mistake',
    need: 'owner',
    handle: (change, { params }) => undoRefund(change, params.refundId),
  }),
];

import { pageOf, pageQuery } from '@fees/core/api/common';
import { dueLowering, dueStory, dueUndoing, dueWaiver, namedDue } from '@fees/core/api/dues';
import {
  batchCharged,
  BILLING_NEED,
  feeEdit,
  feeEnding,
  feeResumption,
  newCharge,
  newFee,
  newOpeningBalance,
  newPause,
  studentFee,
  studentFees,
} from '@fees/core/api/fees';
import { z } from 'zod';
import { changeRoute, readRoute, type Route } from '../http/route';
import { bringInBalance, chargeBatch, chargeStudent, dropCharge } from './charges';
import { lower, undoConcession, waive } from './concessions';
import { endFee, pauseFee, unpauseFee } from './pauses';
import { addStudentFee, changeFeeTerms, correctFee, removeFee } from './terms';
import { describeDues } from './studentDues';
import { describeDue, describeFee, describeFees } from './views';

export const feeRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/students/:studentId/fees',
    summary: "A student's fees, and how far they are paid",
    need: 'payments',
    query: pageQuery,
    answer: studentFees,
    handle: (scope, { params, query }) => describeFees(scope, params.studentId, query),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/fees',
    summary: 'Add a fee to a student',
    need: BILLING_NEED,
    body: newFee,
    answer: studentFee,
    status: 201,
    handle: async (change, { params, body }) =>
      describeFee(change, await addStudentFee(change, params.studentId, body)),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/fees/:feeId',
    summary: "Change a fee's discount or batch",
    need: BILLING_NEED,
    body: feeEdit,
    answer: studentFee,
    handle: async (change, { params, body }) => {
      await changeFeeTerms(change, params.feeId, body);
      return describeFee(change, params.feeId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/fees/:feeId/pause',
    summary: 'Pause a fee for some months',
    need: BILLING_NEED,
    body: newPause,
    answer: studentFee,
    handle: async (change, { params, body }) => {
      await pauseFee(change, params.feeId, body);
      return describeFee(change, params.feeId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/fees/:feeId/resume',
    summary: "Lift a fee's pauses from a month on",
    need: BILLING_NEED,
    body: feeResumption,
    answer: studentFee,
    handle: async (change, { params, body }) => {
      await unpauseFee(change, params.feeId, body.fromMonth);
      return describeFee(change, params.feeId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/fees/:feeId/end',
    summary: "Set or clear a fee's last month",
    need: BILLING_NEED,
    body: feeEnding,
    answer: studentFee,
    handle: async (change, { params, body }) => {
      await endFee(change, params.feeId, body.endMonth);
      return describeFee(change, params.feeId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/fees/:feeId/correct',
    summary: 'Replace a wrong fee, and bill it afresh under a new id',
    need: 'owner',
    body: newFee,
    answer: studentFee,
    handle: async (change, { params, body }) =>
      describeFee(change, await correctFee(change, params.feeId, body)),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/fees/:feeId',
    summary: 'Remove a fee entered by mistake, with all its dues',
    need: 'owner',
    handle: (change, { params }) => removeFee(change, params.feeId),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/charges',
    summary: 'Add a one-off charge',
    need: BILLING_NEED,
    body: newCharge,
    answer: dueStory,
    status: 201,
    handle: async (change, { params, body }) =>
      describeDue(change, await chargeStudent(change, params.studentId, body)),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/opening-balance',
    summary: 'Add what a student owed before the app',
    need: BILLING_NEED,
    body: newOpeningBalance,
    answer: dueStory,
    status: 201,
    handle: async (change, { params, body }) =>
      describeDue(change, await bringInBalance(change, params.studentId, body)),
  }),
  changeRoute({
    method: 'POST',
    path: '/batches/:batchId/charges',
    summary: 'Charge every active student of a batch',
    need: BILLING_NEED,
    body: newCharge,
    answer: batchCharged,
    status: 201,
    handle: (change, { params, body }) => chargeBatch(change, params.batchId, body),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/charges/:dueId',
    summary: 'Remove a charge or an opening balance',
    need: 'owner',
    handle: (change, { params }) => dropCharge(change, params.dueId, false),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/charges/:dueId/batch',
    summary: "Remove a batch's charge from everyone who got it",
    need: 'owner',
    handle: (change, { params }) => dropCharge(change, params.dueId, true),
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/dues',
    summary: "A student's dues, oldest first, then any credit",
    need: 'payments',
    query: pageQuery,
    answer: pageOf(namedDue).extend({ total: z.number() }),
    handle: (scope, { params, query }) => describeDues(scope, params.studentId, query),
  }),
  readRoute({
    method: 'GET',
    path: '/dues/:dueId',
    summary: 'How a due came to its amount, with its payments and reminders',
    need: 'payments',
    answer: dueStory,
    handle: (scope, { params }) => describeDue(scope, params.dueId),
  }),
  changeRoute({
    method: 'POST',
    path: '/dues/:dueId/waive',
    summary: 'Waive what is left of a due, or its late fee alone',
    need: 'owner',
    body: dueWaiver,
    answer: dueStory,
    handle: async (change, { params, body }) => {
      await waive(change, params.dueId, body);
      return describeDue(change, params.dueId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/dues/:dueId/lower',
    summary: "Lower one due's amount",
    need: 'owner',
    body: dueLowering,
    answer: dueStory,
    handle: async (change, { params, body }) => {
      await lower(change, params.dueId, body);
      return describeDue(change, params.dueId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/dues/:dueId/undo',
    summary: 'Undo a waiver or a lowering',
    need: 'owner',
    body: dueUndoing,
    answer: dueStory,
    handle: async (change, { params, body }) => {
      await undoConcession(change, params.dueId, body.what);
      return describeDue(change, params.dueId);
    },
  }),
];

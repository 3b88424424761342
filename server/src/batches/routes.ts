import { batch, batchEdit, batchJoiners, newBatch } from '@fees/core/api/batches';
import { pageOf, pageQuery } from '@fees/core/api/common';
import { slicePage } from '../db/paging';
import { changeRoute, readRoute, type Route } from '../http/route';
import { joinBatch, leaveBatch } from './members';
import { createBatch, deleteBatch, describeBatch, editBatch, listBatches } from './service';

export const batchRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/batches',
    summary: 'Batches by name, archived ones last',
    need: 'member',
    query: pageQuery,
    answer: pageOf(batch),
    handle: async (scope, { query }) => slicePage(await listBatches(scope), query),
  }),
  changeRoute({
    method: 'POST',
    path: '/batches',
    summary: 'Add a batch',
    need: 'owner',
    body: newBatch,
    answer: batch,
    status: 201,
    handle: async (change, { body }) => describeBatch(change, await createBatch(change, body)),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/batches/:batchId',
    summary: 'Change, archive or restore a batch',
    need: 'owner',
    body: batchEdit,
    answer: batch,
    handle: async (change, { params, body }) => {
      await editBatch(change, params.batchId, body);
      return describeBatch(change, params.batchId);
    },
  }),
  changeRoute({
    method: 'DELETE',
    path: '/batches/:batchId',
    summary: 'Delete a batch that has no dues or attendance',
    need: 'owner',
    handle: (change, { params }) => deleteBatch(change, params.batchId),
  }),
  changeRoute({
    method: 'POST',
    path: '/batches/:batchId/students',
    summary: 'Add students to a batch',
    need: 'students',
    body: batchJoiners,
    handle: (change, { params, body }) => joinBatch(change, params.batchId, body.studentIds),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/batches/:batchId/students/:studentId',
    summary: 'Remove a student from a batch',
    need: 'students',
    handle: (change, { params }) => leaveBatch(change, params.batchId, params.studentId),
  }),
];

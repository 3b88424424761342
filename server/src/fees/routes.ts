import { pageOf, pageQuery } from '@fees/core/api/common';
import { due } from '@fees/core/api/dues';
import { sumOf } from '@fees/core/money';
import { z } from 'zod';
import { slicePage } from '../db/paging';
import { readRoute, type Route } from '../http/route';
import { creditView, dueView } from '../ledger/views';

export const feeRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/students/:studentId/dues',
    summary: "A student's dues, oldest first, then any credit",
    need: 'payments',
    query: pageQuery,
    answer: pageOf(due).extend({ total: z.number() }),
    handle: async (scope, { params, query }) => {
      const student = await scope.find('students', params.studentId);
      const rows = await scope.db
        .selectFrom('dues')
        .selectAll()
        .where('studentId', '=', student.id)
        .where('withdrawnOn', 'is', null)
        .orderBy('dueDate')
        .orderBy('seq')
        .execute();
      const credit = student.credit > 0 ? [creditView(student, scope.today)] : [];
      const dues = [...rows.map((row) => dueView(row, scope.today)), ...credit];
      return { ...slicePage(dues, query), total: sumOf(rows, (row) => row.unsettled) };
    },
  }),
];

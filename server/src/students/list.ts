import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '@fees/core/api/common';
import type { Student, StudentFilter } from '@fees/core/api/students';
import { lastDay, monthOf } from '@fees/core/calendar';
import type { FeeStatus } from '@fees/core/ledger/status';
import { fetchPage } from '../db/paging';
import type { Tables } from '../db/schema';
import { forbidden } from '../http/errors';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { filteredDues } from '../totals/dueFilter';
import { matchesSearch } from './search';
import { describeStudents } from './views';

const eb = expressionBuilder<Tables, 'students'>();

/** `standingOf` as a condition: a student takes the most pressing status among their open dues. */
function standingIs(scope: Scope, feeStatus: FeeStatus): Expression<SqlBool> {
  const { db, today } = scope;
  const open = db
    .selectFrom('dues')
    .select('dues.studentId')
    .where('dues.studentId', '=', eb.ref('students.id'))
    .where(IS_OPEN)
    .where('dueDate', '<=', lastDay(monthOf(today)));
  const isOverdue = eb.exists(open.where('payBy', '<', today));
  const paidPart = eb.exists(open.where('paidAmount', '>', 0));
  // Late in a month few dues are awaited, and one list of them beats a look at each student. The id
  // is an expression so that the students are still walked by name.
  const awaits = (filter: 'partial' | 'pending'): Expression<SqlBool> =>
    sql`"students"."id" || '' in ${filteredDues(scope, { filter }).select('dues.studentId')}`;
  return {
    overdue: isOverdue,
    partial: eb.and([awaits('partial'), eb.not(isOverdue)]),
    pending: eb.and([awaits('pending'), eb.not(isOverdue), eb.not(paidPart)]),
    paid: eb.not(eb.exists(open)),
  }[feeStatus];
}

export async function listStudents(
  scope: Scope,
  { search, batchId, feeStatus, status = 'active', ...paging }: StudentFilter & PageQuery,
): Promise<Page<Student>> {
  if (feeStatus && !scope.can('payments'))
    throw forbidden('Filtering by fee status needs the payments permission.');
  let query = scope.from('students').selectAll().where('status', '=', status);
  if (search) query = query.where(matchesSearch(scope.db, search));
  if (batchId) {
    await scope.find('batches', batchId);
    const members = scope.from('batchStudents').select('studentId').where('batchId', '=', batchId);
    query = query.where('id', 'in', members);
  }
  if (feeStatus) query = query.where(standingIs(scope, feeStatus));
  const { items, nextCursor } = await fetchPage(query, paging, {
    by: ['sortName', 'id'],
    keyOf: ({ sortName, id }) => [sortName, id],
  });
  return { items: await describeStudents(scope, items), nextCursor };
}

import { groupBy } from 'lodash-es';
import type { RosterEntry } from '@fees/core/api/students';
import { lastDay, monthOf } from '@fees/core/calendar';
import { standingOf } from '@fees/core/ledger/status';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';

/** Active students by name, then archived ones, who can still pay their arrears. */
export async function listRoster(scope: Scope): Promise<RosterEntry[]> {
  const students = await scope
    .from('students')
    .select(['id', 'name', 'payerName', 'payerPhone', 'status'])
    .orderBy('status')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const places = groupBy(
    await scope.from('batchStudents').select(['studentId', 'batchId']).execute(),
    'studentId',
  );
  const roster = students.map((student) => ({
    ...student,
    batchIds: (places[student.id] ?? []).map(({ batchId }) => batchId),
  }));
  if (!scope.can('payments')) return roster;

  const openDues = await scope
    .from('dues')
    .select(['studentId', 'dueDate', 'payBy', 'paidAmount', 'unsettled', 'waivedOn'])
    .where(IS_OPEN)
    .where('dueDate', '<=', lastDay(monthOf(scope.today)))
    .execute();
  const duesOf = groupBy(openDues, 'studentId');
  return roster.map((student) => ({
    ...student,
    ...standingOf(duesOf[student.id] ?? [], scope.today),
  }));
}

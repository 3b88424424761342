import { groupBy } from 'lodash-es';
import type { RosterEntry } from '@fees/core/api/students';
import { standingOf } from '@fees/core/ledger/status';
import type { Scope } from '../institutes/scope';
import { filteredDues } from '../totals/dueFilter';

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
  const roster = students.map((student) =>
    Object.assign(student, { batchIds: (places[student.id] ?? []).map(({ batchId }) => batchId) }),
  );
  if (!scope.can('payments')) return roster;

  const owed = await filteredDues(scope, { filter: 'toCollect' })
    .select(['studentId', 'dueDate', 'payBy', 'paidAmount', 'unsettled', 'waivedOn'])
    .execute();
  const duesOf = groupBy(owed, 'studentId');
  return roster.map((student) =>
    Object.assign(student, standingOf(duesOf[student.id] ?? [], scope.today)),
  );
}

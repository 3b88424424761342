import { groupBy } from 'lodash-es';
import type { DirectoryEntry } from '@fees/core/api/payments';
import { lastDay, monthOf } from '@fees/core/calendar';
import { standingOf } from '@fees/core/ledger/status';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';

/** Active students by name, then archived ones, who can still pay their arrears. */
export async function listPayers(scope: Scope): Promise<DirectoryEntry[]> {
  const students = await scope
    .from('students')
    .select(['id', 'name', 'payerName', 'payerPhone', 'status'])
    .orderBy('status')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const openDues = await scope
    .from('dues')
    .select(['studentId', 'dueDate', 'payBy', 'paidAmount', 'unsettled', 'waivedOn'])
    .where(IS_OPEN)
    .where('dueDate', '<=', lastDay(monthOf(scope.today)))
    .execute();
  const duesOf = groupBy(openDues, 'studentId');
  return students.map((student) => ({
    ...student,
    ...standingOf(duesOf[student.id] ?? [], scope.today),
  }));
}

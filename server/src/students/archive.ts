import { restoreLedger } from '@fees/core/ledger/schedule';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';
import { checkRoomFor } from './limit';

export async function archiveStudent(change: Change, studentId: string): Promise<void> {
  const { name, status } = await change.find('students', studentId);
  if (status === 'archived') return;
  change.log({
    action: 'student.archived',
    detail: `Archived ${name}.`,
    need: 'member',
    studentId,
  });
  await changeLedger(change, studentId, (ledger) => {
    ledger.archived = true;
  });
}

export async function restoreStudent(change: Change, studentId: string): Promise<void> {
  const { name, status } = await change.find('students', studentId);
  if (status === 'active') return;
  await checkRoomFor(change, 1);
  change.log({
    action: 'student.restored',
    detail: `Restored ${name}.`,
    need: 'member',
    studentId,
  });
  await changeLedger(change, studentId, (ledger, plans) =>
    restoreLedger(ledger, plans, change.today),
  );
}

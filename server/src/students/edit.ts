import { difference } from 'lodash-es';
import type { StudentEdit } from '@fees/core/api/students';
import { joinBatch, leaveBatch } from '../batches/members';
import type { StudentRow } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import { forgetPast } from '../totals/closedMonths';
import { IS_LIVE } from '../ledger/queries';
import { replanReminders } from '../ledger/reminders';
import { contactColumns } from './create';

const FIELD_WORDS = {
  name: 'name',
  payerName: 'payer',
  payerPhone: 'phone',
  payerEmail: 'email',
  notes: 'notes',
} as const;
const FIELDS = Object.keys(FIELD_WORDS) as (keyof typeof FIELD_WORDS)[];

async function setBatches(change: Change, student: StudentRow, batchIds: string[]): Promise<void> {
  const places = await change.db
    .selectFrom('batchStudents')
    .select('batchId')
    .where('studentId', '=', student.id)
    .execute();
  const current = places.map(({ batchId }) => batchId);
  for (const batchId of difference(current, batchIds))
    await leaveBatch(change, batchId, student.id);
  for (const batchId of difference(batchIds, current))
    await joinBatch(change, batchId, [student.id]);
}

export async function editStudent(
  change: Change,
  studentId: string,
  edit: StudentEdit,
): Promise<void> {
  const before = await change.find('students', studentId);
  const { name, payerName, payerPhone, payerEmail, notes } = { ...before, ...edit };
  const after = {
    ...contactColumns({ name, payerName, payerPhone }, change.institute.currency),
    payerEmail: payerEmail || null,
    notes,
  };
  const changed = FIELDS.filter((field) => after[field] !== before[field]);
  if (changed.length > 0) {
    await change.update('students').set(after).where('id', '=', studentId).execute();
    const what = new Intl.ListFormat('en-IN').format(changed.map((field) => FIELD_WORDS[field]));
    const formerly = changed.includes('name') ? ` (was ${before.name})` : '';
    const detail = `Changed the ${what} of ${name}${formerly}.`;
    change.log({ action: 'student.updated', detail, need: 'member', studentId });
  }
  if (changed.includes('payerPhone')) await replanReminders(change, [studentId]);
  if (edit.batchIds) await setBatches(change, before, edit.batchIds);
}

export async function deleteStudent(change: Change, studentId: string): Promise<void> {
  const { name } = await change.find('students', studentId);
  const payment = await change.db
    .selectFrom('payments')
    .select('id')
    .where('studentId', '=', studentId)
    .where(IS_LIVE)
    .limit(1)
    .executeTakeFirst();
  if (payment)
    throw conflict(
      'student_has_payments',
      `${name} has payments, so deleting would change past totals. Archive the student instead.`,
    );
  await change.delete('students').where('id', '=', studentId).execute();
  await forgetPast(change);
  change.log({ action: 'student.deleted', detail: `Deleted ${name}.`, need: 'member' });
}

import { groupBy, uniq } from 'lodash-es';
import type { SendNow, SendNowResult, SkipReason } from '@fees/core/api/reminders';
import { queuedAt } from '@fees/core/reminders/plan';
import { instantAt } from '@fees/core/zone';
import { insertRows } from '../db/rows';
import type { DueRow, ReminderRow, StudentRow } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import { filteredDues } from '../totals/dueFilter';
import { isAutomatic, loadPayers } from './audience';
import { isPaused } from './claim';

type ChosenDue = Pick<DueRow, 'id' | 'studentId' | 'unsettled'>;

function chosenDues(change: Change, { dueIds = [], filter }: SendNow): Promise<ChosenDue[]> {
  if (!filter) return change.findAll('dues', dueIds);
  return filteredDues(change, filter)
    .select(['dues.id', 'dues.studentId', 'dues.unsettled'])
    .execute();
}

async function phonesRemindedToday(change: Change): Promise<Set<string>> {
  const rows = await change
    .from('reminders')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .select('students.payerPhone')
    .where('reminders.scheduledFor', '>=', instantAt(change.today, 0, change.institute.timeZone))
    .where('reminders.scheduledFor', '<=', change.now)
    .where('reminders.kind', '=', 'manual')
    .execute();
  return new Set(rows.map(({ payerPhone }) => payerPhone));
}

/** Queues a reminder for now, at most once per phone per day, and tells whom it skipped. */
export async function sendRemindersNow(change: Change, request: SendNow): Promise<SendNowResult> {
  const { institute, now, today } = change;
  if (isPaused(institute))
    throw conflict('reminders_paused', 'Reminders are paused. Turn them back on first.');
  const dues = groupBy(await chosenDues(change, request), 'studentId');
  const openDuesOf = (student: StudentRow): ChosenDue[] =>
    (dues[student.id] ?? []).filter(({ unsettled }) => unsettled > 0);
  const students = await change.findAll('students', Object.keys(dues));
  const payerOf = await loadPayers(
    change,
    students.map(({ payerPhone }) => payerPhone),
  );
  const remindedToday = await phonesRemindedToday(change);

  const reasonToSkip = (student: StudentRow): SkipReason | null => {
    if (openDuesOf(student).length === 0) return 'settled';
    if (student.status === 'archived') return 'archived';
    if (!student.phoneValid) return 'invalid_phone';
    if (payerOf(student.payerPhone).optedOut) return 'opted_out';
    if (student.remindersHeld) return 'held';
    if (student.promisedOn !== null && student.promisedOn > today) return 'promised';
    return remindedToday.has(student.payerPhone) ? 'already_today' : null;
  };
  const skipped = students.flatMap((student) => {
    const reason = reasonToSkip(student);
    return reason ? { studentId: student.id, studentName: student.name, reason } : [];
  });
  const reached = students.filter((student) => !reasonToSkip(student));
  const phones = uniq(reached.map(({ payerPhone }) => payerPhone));
  const byTap = phones.filter(
    (phone) => !isAutomatic(change, payerOf(phone).channel ?? institute.reminderChannel),
  );

  if (!request.preview && phones.length > 0) {
    const rows = reached.flatMap(openDuesOf).map(({ id: dueId, studentId }): ReminderRow => ({
      id: `${dueId}.m${Date.parse(now)}`,
      instituteId: institute.id,
      studentId,
      dueId,
      kind: 'manual',
      dayOffset: null,
      ...queuedAt(now),
    }));
    await insertRows(change.db, 'reminders', rows);
    const detail = `Asked for a reminder now to ${phones.length} ${phones.length === 1 ? 'payer' : 'payers'}.`;
    change.log({
      action: 'reminder.requested',
      detail,
      need: 'payments',
      studentId: reached.length === 1 ? reached[0]?.id : undefined,
    });
  }
  return { texts: phones.length, byTap: byTap.length, skipped };
}

import {
  attendedPercent,
  tallyOf,
  type RegisterEdit,
  type StudentAttendance,
} from '@fees/core/api/attendance';
import { earlier, formatDay, monthOf, type Day, type Month } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { isAmong } from '../db/dialect';
import { saveRows } from '../db/rows';
import type { AttendanceRow } from '../db/schema';
import { invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';

export const marksOn = ({ db }: Scope, batchId: string, date: Day): Promise<AttendanceRow[]> =>
  db
    .selectFrom('attendance')
    .selectAll()
    .where('batchId', '=', batchId)
    .where('date', '=', date)
    .execute();

/** For each student, the mark that was edited last wins, whichever arrives first. */
export async function saveMarks(
  change: Change,
  batchId: string,
  { date, marks }: RegisterEdit,
): Promise<void> {
  const { db, now, userId: recordedBy } = change;
  const { name, instituteId } = await change.find('batches', batchId);
  if (date > change.today) throw invalid('date', 'Attendance cannot be marked for a future date.');
  // A student deleted while the marks waited offline must not cost the class its attendance.
  const students = await change
    .from('students')
    .select('id')
    .where(
      isAmong(
        db,
        'id',
        marks.map(({ studentId }) => studentId),
      ),
    )
    .execute();
  const known = new Set(students.map(({ id }) => id));
  if (known.size === 0) throw invalid('marks', 'None of these students is in the institute.');

  const before = await marksOn(change, batchId, date);
  const rows = new Map(before.map((row) => [row.studentId, row]));
  let isChanged = false;
  for (const { studentId, mark, editedAt: claimed = now } of marks) {
    // A clock that runs ahead must not outrank every edit still to come.
    const editedAt = earlier(claimed, now);
    const old = rows.get(studentId);
    if (!known.has(studentId) || (old && old.editedAt > editedAt)) continue;
    isChanged ||= old?.mark !== mark;
    const id = old?.id ?? newId();
    rows.set(studentId, { id, instituteId, batchId, studentId, date, mark, recordedBy, editedAt });
  }
  const after = [...rows.values()];
  await saveRows(db, 'attendance', before, after);
  if (!isChanged) return;
  const { present, absent, late } = tallyOf(after.map(({ mark }) => mark));
  change.log({
    action: 'attendance.marked',
    detail: `Marked attendance of ${name} for ${formatDay(date)}: ${present} present, ${absent} absent, ${late} late.`,
    need: 'member',
  });
}

export async function attendanceOf(
  scope: Scope,
  studentId: string,
  month: Month,
): Promise<StudentAttendance> {
  await scope.find('students', studentId);
  const marks = await scope.db
    .selectFrom('attendance')
    .select(['date', 'batchId', 'mark'])
    .where('studentId', '=', studentId)
    .orderBy('date')
    .execute();
  const tally = tallyOf(marks.map(({ mark }) => mark));
  return {
    percent: attendedPercent(tally),
    tally,
    marks: marks.filter(({ date }) => monthOf(date) === month),
  };
}

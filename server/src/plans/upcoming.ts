// A change to a plan reaches thousands of students, and replaying each one's history would hold
// the institute's lock for many seconds. Most of them need no replay.
import { chunk, groupBy, partition } from 'lodash-es';
import { lastDay, monthOf } from '@fees/core/calendar';
import { lateFeeDay } from '@fees/core/ledger/status';
import { isAmong } from '../db/dialect';
import type { StudentRow } from '../db/schema';
import type { Change } from '../institutes/change';
import { changeLedgers, commitReworks, type LedgerEdit } from '../ledger/change';
import { IS_OPEN } from '../ledger/queries';
import { replanReminders } from '../ledger/reminders';
import { reworkWithoutHistory } from '../ledger/withoutHistory';
import { loadPlanBook } from './book';

const STUDENTS_AT_ONCE = 100;

/** A rework without history knows only of the late fees of upcoming dues. */
async function countInBegunDues({ db, today }: Change, students: StudentRow[]): Promise<void> {
  const ids = students.map(({ id }) => id);
  const begun = await db
    .selectFrom('dues')
    .select(['studentId', 'payBy', 'graceDays'])
    .where(isAmong(db, 'studentId', ids))
    .where(IS_OPEN)
    .where('dueDate', '<=', lastDay(monthOf(today)))
    .where('lateFee', '>', 0)
    .execute();
  const duesOf = groupBy(begun, 'studentId');
  for (const student of students) {
    const days = [student.nextLateFeeOn, ...(duesOf[student.id] ?? []).map(lateFeeDay)];
    student.nextLateFeeOn = days.filter((day) => day !== null && day > today).sort()[0] ?? null;
  }
}

/**
 * `changeLedgers` for an edit that touches no due of a month that has begun, though it may lead to
 * new ones. The edit can run twice for a student, so it must change nothing but the ledger.
 */
export async function changeUpcoming(
  change: Change,
  studentIds: readonly string[],
  edit?: LedgerEdit,
): Promise<void> {
  const { today } = change;
  const plans = await loadPlanBook(change);
  const refunds = await change.from('refunds').select('studentId').execute();
  const refunded = new Set(refunds.map(({ studentId }) => studentId));
  for (const ids of chunk(studentIds, STUDENTS_AT_ONCE)) {
    const [plain, others] = partition(
      await change.findAll('students', ids),
      ({ id, nextRaiseOn }) => !refunded.has(id) && (nextRaiseOn === null || nextRaiseOn > today),
    );
    const { done, toReplay } = await reworkWithoutHistory(change, plans, plain, edit);
    await countInBegunDues(
      change,
      done.map(({ after }) => after.student),
    );
    await commitReworks(change, plans, done);
    // A first fee lends its reminder days to the student's charges, of any month.
    const hadNoFee = done.filter(({ before }) => before.fees.length === 0);
    await replanReminders(
      change,
      hadNoFee.map(({ before }) => before.student.id),
    );
    await changeLedgers(change, [...others, ...toReplay], edit);
  }
}

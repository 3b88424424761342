import { chunk, flatMap, groupBy, memoize } from 'lodash-es';
import type { Day } from '@fees/core/calendar';
import type { Due, PlanBook } from '@fees/core/ledger/types';
import { planReminders, reminderTimes, type Offsets } from '@fees/core/reminders/plan';
import { isAmong } from '../db/dialect';
import { prepared, type Slot } from '../db/prepared';
import { rowsWith, saveRows } from '../db/rows';
import type { DueRow, FeeRow, ReminderRow, StudentRow } from '../db/schema';
import type { Change } from '../institutes/change';
import { loadPlanBook } from '../plans/book';
import { IS_OPEN } from './queries';
import { ownedBy } from './save';

const NO_OFFSETS: Offsets = { reminderOffsets: [], followUpOffsets: [] };

export interface Debtor {
  student: StudentRow;
  fees: readonly Pick<FeeRow, 'seq' | 'feePlanId'>[];
  /** The dues that are open, or just were. */
  dues: readonly Due[];
  /** Ids of the dues that a night raised in this change. */
  raisedByNight?: ReadonlySet<string>;
}

/** Charges and opening balances take the reminder settings of the student's first plan. */
function offsetsFor(due: Due, { fees }: Debtor, plans: PlanBook): Offsets {
  const planId = due.feePlanId ?? fees.toSorted((a, b) => a.seq - b.seq)[0]?.feePlanId;
  return plans.get(planId ?? '') ?? NO_OFFSETS;
}

const optOutsOf = prepared((db, instituteId: Slot) =>
  db
    .selectFrom('payers')
    .select('phone')
    .where('instituteId', '=', instituteId)
    .where('optedOut', '=', 1),
);

/** Brings the queue in line with the dues, in the transaction that changed them. */
export async function syncReminders(
  change: Change,
  plans: PlanBook,
  debtors: readonly Debtor[],
): Promise<void> {
  const { db, institute, now } = change;
  const dueIds = flatMap(debtors, ({ dues }) => dues.map(({ id }) => id));
  if (dueIds.length === 0) return;
  const before = await rowsWith(db, 'reminders', 'dueId', dueIds);
  const byDue = groupBy(before, 'dueId');
  const optOuts = await optOutsOf(db, institute.id);
  const optedOut = new Set(optOuts.map(({ phone }) => phone));

  // Most dues of a night share their plan and their day.
  const timesOf = memoize((offsets: Offsets) =>
    memoize((payBy: Day) => reminderTimes({ payBy }, offsets, institute)),
  );

  const after: ReminderRow[] = [];
  for (const debtor of debtors) {
    const { student } = debtor;
    const recipient = {
      archived: student.status === 'archived',
      optedOut: optedOut.has(student.payerPhone),
      phoneValid: student.phoneValid === 1,
    };
    for (const due of debtor.dues) {
      const times = timesOf(offsetsFor(due, debtor, plans))(due.payBy);
      const keepsMissedTimes = debtor.raisedByNight?.has(due.id) ?? false;
      const facts = { due, times, recipient, now, keepsMissedTimes };
      for (const row of planReminders(byDue[due.id] ?? [], facts))
        after.push(ownedBy(student, row));
    }
  }
  await saveRows(db, 'reminders', before, after);
}

const STUDENTS_AT_ONCE = 100;

/** For changes that move no money: the hour, the zone, a plan's offsets, an opt-out. */
export async function replanReminders(
  change: Change,
  studentIds: readonly string[],
): Promise<void> {
  const { db } = change;
  const plans = await loadPlanBook(change);
  for (const ids of chunk(studentIds, STUDENTS_AT_ONCE)) {
    const students = await change.findAll('students', ids);
    const theirs = isAmong(db, 'studentId', ids);
    const fees = groupBy(
      await db.selectFrom('fees').selectAll().where(theirs).execute(),
      'studentId',
    );
    const open: DueRow[] = await db
      .selectFrom('dues')
      .selectAll()
      .where(theirs)
      .where(IS_OPEN)
      .execute();
    const dues = groupBy(open, 'studentId');
    const debtors = students.map((student) => ({
      student,
      fees: fees[student.id] ?? [],
      dues: dues[student.id] ?? [],
    }));
    await syncReminders(change, plans, debtors);
  }
}

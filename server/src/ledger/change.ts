import { chunk } from 'lodash-es';
import { raiseDues } from '@fees/core/ledger/schedule';
import { settle, type SettleOutcome } from '@fees/core/ledger/settle';
import type { PlanBook } from '@fees/core/ledger/types';
import type { StudentRow } from '../db/schema';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { loadPlanBook } from '../plans/book';
import { forgetPastIfChanged } from '../totals/closedMonths';
import { logLateFees } from './lateFeeLog';
import { loadLedgers, workingCopy, type StoredLedger, type StudentLedger } from './load';
import { syncReminders } from './reminders';
import { saveLedgers, storedForm, type LedgerDiff } from './save';

const STUDENTS_AT_ONCE = 25;

/** Changes a ledger that is up to date and settled. It may throw a refusal. */
export type LedgerEdit = (ledger: StudentLedger, plans: PlanBook) => void;

export interface Rework extends LedgerDiff {
  outcome: SettleOutcome;
  /** The edit took away money that a refund rests on. */
  undercutsRefund: boolean;
  raisedByNight: ReadonlySet<string>;
}

/** What a ledger becomes today, after `edit`. It saves nothing, so previews use it too. */
export function rework(
  scope: Scope,
  plans: PlanBook,
  before: StoredLedger,
  edit?: LedgerEdit,
): Rework {
  const { today } = scope;
  const ledger = workingCopy(before);
  // Catching up first makes an edit land the same whether or not the night's job got here yet.
  const raisedByNight = new Set(raiseDues(ledger, plans, today).map(({ id }) => id));
  const unedited = settle(ledger, today);
  let outcome = unedited;
  if (edit) {
    edit(ledger, plans);
    raiseDues(ledger, plans, today);
    outcome = settle(ledger, today);
  }
  ledger.student.nextLateFeeOn = outcome.nextLateFeeOn;
  const undercutsRefund = outcome.unbackedRefunds > unedited.unbackedRefunds;
  return { before, after: storedForm(ledger), outcome, undercutsRefund, raisedByNight };
}

/** Saves reworked ledgers with their reminders and late-fee log entries. */
export async function commitReworks(
  change: Change,
  plans: PlanBook,
  reworks: readonly Rework[],
  { isNight = false } = {},
): Promise<void> {
  await saveLedgers(change.db, reworks);
  await forgetPastIfChanged(change, reworks);
  const debtors = reworks.map(({ before, after, raisedByNight }) => {
    const wasOpen = new Set(before.dues.filter((due) => due.unsettled > 0).map(({ id }) => id));
    // A night neither settles nor moves a due that was there before it.
    const dues = after.dues.filter((due) =>
      isNight ? raisedByNight.has(due.id) : due.unsettled > 0 || wasOpen.has(due.id),
    );
    return { student: after.student, fees: after.fees, dues, raisedByNight };
  });
  await syncReminders(change, plans, debtors);
  await logLateFees(change, reworks);
}

/** The one way to change students' money: edit, raise, settle, plan reminders, save. */
export async function changeLedgers(
  change: Change,
  students: readonly StudentRow[],
  edit?: LedgerEdit,
): Promise<void> {
  const plans = await loadPlanBook(change);
  for (const some of chunk(students, STUDENTS_AT_ONCE)) {
    const stored = await loadLedgers(change.db, some);
    await commitReworks(
      change,
      plans,
      stored.map((ledger) => rework(change, plans, ledger, edit)),
    );
  }
}

export async function previewLedger(
  scope: Scope,
  studentId: string,
  edit?: LedgerEdit,
): Promise<Rework & { plans: PlanBook }> {
  const [stored] = await loadLedgers(scope.db, [await scope.find('students', studentId)]);
  const plans = await loadPlanBook(scope);
  return { ...rework(scope, plans, stored as StoredLedger, edit), plans };
}

export async function changeLedger(
  change: Change,
  studentId: string,
  edit?: LedgerEdit,
): Promise<Rework> {
  const result = await previewLedger(change, studentId, edit);
  await commitReworks(change, result.plans, [result]);
  return result;
}

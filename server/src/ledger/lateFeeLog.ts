import type { DueRow } from '../db/schema';
import { withFeeNames } from '../fees/names';
import type { Change } from '../institutes/change';
import type { LedgerDiff } from './save';

function duesWithChangedLateFee({ before, after }: LedgerDiff): DueRow[] {
  const hadLateFee = new Set(before.dues.filter((due) => due.lateFeeOn).map(({ id }) => id));
  return after.dues.filter(
    (due) => (due.lateFeeOn !== null) !== hadLateFee.has(due.id) && due.lateFeeWaivedOn === null,
  );
}

/** Late fees come and go by themselves, so each is logged with no actor. */
export async function logLateFees(change: Change, diffs: readonly LedgerDiff[]): Promise<void> {
  for (const diff of diffs) {
    const dues = duesWithChangedLateFee(diff);
    if (dues.length === 0) continue;
    const { id: studentId, name } = diff.after.student;
    for (const due of await withFeeNames(change, { ...diff.after, dues })) {
      const what = `the late fee of ${change.money(due.lateFee)}`;
      const fee = `${name}'s ${due.periodLabel} fee`;
      const [action, detail] = due.lateFeeOn
        ? ['lateFee.added', `Added ${what} to ${fee}, which was not paid in time.`]
        : ['lateFee.removed', `Took ${what} off ${fee}, as it no longer counts as paid late.`];
      change.log({ action, detail, need: 'payments', studentId }, null);
    }
  }
}

import { partition } from 'lodash-es';
import { lastDay, monthOf, type Day } from '@fees/core/calendar';
import { isUpcoming } from '@fees/core/ledger/status';
import type { PlanBook } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import type { StudentRow } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { rework, type LedgerEdit, type Rework } from './change';
import { loadSchedules } from './load';

/**
 * Money that passed by an open due passes by any other amount too, and never reaches a due raised
 * later. So the history settles as it did, unless a due that asked for nothing now asks.
 */
function leavesHistoryAlone({ before, after }: Rework, today: Day): boolean {
  const askedNothing = before.dues.filter((due) => due.unsettled === 0).map(({ id }) => id);
  const wasRefunded = sumOf(before.payments, ({ amount }) => amount) !== before.student.credit;
  return (
    !wasRefunded &&
    before.dues.every((due) => due.paidAmount === 0) &&
    after.dues.every(
      (due) =>
        isUpcoming(due, today) &&
        (due.unsettled + due.paidAmount === 0 || !askedNothing.includes(due.id)),
    )
  );
}

/**
 * Reworks students from their upcoming dues and credit alone, many times quicker than a replay, and
 * tells who needs the replay after all. In `done`, `nextLateFeeOn` knows only of upcoming dues.
 */
export async function reworkWithoutHistory(
  scope: Scope,
  plans: PlanBook,
  students: readonly StudentRow[],
  edit?: LedgerEdit,
): Promise<{ done: Rework[]; toReplay: StudentRow[] }> {
  const { db, today } = scope;
  const [plain, others] = partition(
    students,
    ({ nextLateFeeOn }) => nextLateFeeOn === null || nextLateFeeOn > today,
  );
  const schedules = await loadSchedules(db, plain, lastDay(monthOf(today)));
  const [done, unsure] = partition(
    schedules.map((stored) => rework(scope, plans, stored, edit)),
    (tried) => leavesHistoryAlone(tried, today),
  );
  return { done, toReplay: [...others, ...unsure.map(({ before }) => before.student)] };
}

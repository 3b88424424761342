// Sums over months that have ended are remembered until a change reaches back into one.
import { LRUCache } from 'lru-cache';
import { addDays, firstDay, monthOf, type Day } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import type { LedgerDiff } from '../ledger/save';
import type { StoredLedger } from '../ledger/load';
import type { Span } from './sums';

const known = new LRUCache<string, object>({ max: 20_000 });

/** `add` may read only what `pastFacts` lists. */
export async function remembered<Sums extends object>(
  scope: Scope,
  name: string,
  span: Span,
  add: () => Promise<Sums>,
): Promise<Sums> {
  if (span[1] >= firstDay(monthOf(scope.today))) return add();
  const key = `${scope.institute.pastStamp} ${name} ${span.join()}`;
  const sums = (known.get(key) as Sums | undefined) ?? (await add());
  known.set(key, sums);
  return sums;
}

/** The stamp is a column, so every server on the database forgets together. */
export async function forgetPast({ db, institute }: Change): Promise<void> {
  institute.pastStamp = newId();
  await db
    .updateTable('institutes')
    .set({ pastStamp: institute.pastStamp })
    .where('id', '=', institute.id)
    .execute();
}

function pastFacts({ dues, payments }: StoredLedger, before: Day): string {
  const ofDues = dues
    .filter((due) => due.dueDate < before)
    .map((due) =>
      [
        due.dueDate,
        due.kind,
        due.amount,
        due.lateFeeOn,
        due.lateFeeApplied,
        due.lateFeeWaived,
        due.lateFeeWaivedOn,
      ].join(),
    );
  const ofPayments = payments
    .filter(({ paidOn }) => paidOn < before)
    .map(({ paidOn, amount, voidedAt }) => [paidOn, amount, voidedAt].join());
  return [...ofDues, ...ofPayments].sort().join();
}

export async function forgetPastIfChanged(
  change: Change,
  diffs: readonly LedgerDiff[],
): Promise<void> {
  // Two days' margin: a reader may already be in the next month, by its clock or a new time zone.
  const closedBefore = firstDay(monthOf(addDays(change.today, 2)));
  if (
    diffs.some(
      ({ before, after }) => pastFacts(before, closedBefore) !== pastFacts(after, closedBefore),
    )
  )
    await forgetPast(change);
}

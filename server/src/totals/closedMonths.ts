// Sums over months that have ended are remembered until a change reaches back into one.
import { LRUCache } from 'lru-cache';
import { addDays, firstDay, monthOf, type Day } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { prepared, type Slot } from '../db/prepared';
import type { DueRow, PaymentRow } from '../db/schema';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { updateInstitute } from '../institutes/update';
import type { LedgerDiff } from '../ledger/save';
import type { StoredLedger } from '../ledger/load';
import type { Span } from './sums';

const known = new LRUCache<string, object>({ max: 20_000 });

// Not the scope's own copy, which was read before its snapshot began.
const stampOf = prepared((db, id: Slot) =>
  db.selectFrom('institutes').select('pastStamp').where('id', '=', id),
);

/** `add` may read only what `DUE_FACTS` and `PAYMENT_FACTS` list. */
export async function remembered<Sums extends object>(
  scope: Scope,
  name: string,
  span: Span,
  add: () => Promise<Sums>,
): Promise<Sums> {
  if (span[1] >= firstDay(monthOf(scope.today))) return add();
  const [institute] = await stampOf(scope.db, scope.institute.id);
  const key = `${scope.institute.id} ${institute?.pastStamp} ${name} ${span.join()}`;
  const sums = (known.get(key) as Sums | undefined) ?? (await add());
  known.set(key, sums);
  return sums;
}

/** The stamp is a column, so every server on the database forgets together. */
export const forgetPast = (change: Change): Promise<void> =>
  updateInstitute(change, { pastStamp: newId() });

const DUE_FACTS = [
  'dueDate',
  'kind',
  'amount',
  'withdrawnOn',
  'lateFeeOn',
  'lateFeeApplied',
  'lateFeeWaived',
  'lateFeeWaivedOn',
] as const;
const PAYMENT_FACTS = ['paidOn', 'amount', 'voidedAt'] as const;

function differ<Row extends { id: string }>(
  before: Row[],
  after: Row[],
  facts: readonly (keyof Row)[],
): boolean {
  if (before.length !== after.length) return true;
  const old = new Map(before.map((row) => [row.id, row]));
  return after.some((row) => facts.some((fact) => old.get(row.id)?.[fact] !== row[fact]));
}

function reachesBack({ before, after }: LedgerDiff, day: Day): boolean {
  const dues = (ledger: StoredLedger): DueRow[] =>
    ledger.dues.filter(({ dueDate }) => dueDate < day);
  const payments = (ledger: StoredLedger): PaymentRow[] =>
    ledger.payments.filter(({ paidOn }) => paidOn < day);
  return (
    differ(dues(before), dues(after), DUE_FACTS) ||
    differ(payments(before), payments(after), PAYMENT_FACTS)
  );
}

export async function forgetPastIfChanged(
  change: Change,
  diffs: readonly LedgerDiff[],
): Promise<void> {
  // Two days' margin: a reader may already be in the next month, by its clock or a new time zone.
  const closedBefore = firstDay(monthOf(addDays(change.today, 2)));
  if (diffs.some((diff) => reachesBack(diff, closedBefore))) await forgetPast(change);
}

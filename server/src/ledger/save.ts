import { differenceBy } from 'lodash-es';
import { insertRows, saveRows } from '../db/rows';
import type { AllocationRow, Db, StudentRow } from '../db/schema';
import type { StoredLedger, StudentLedger } from './load';

export interface LedgerDiff {
  before: StoredLedger;
  after: StoredLedger;
}

export function storedForm(ledger: StudentLedger): StoredLedger {
  const { student, lastSeq, nextRaiseOn, credit } = ledger;
  const owner = { instituteId: student.instituteId, studentId: student.id };
  const status: StudentRow['status'] = ledger.archived ? 'archived' : 'active';
  return {
    student: Object.assign(student, { status, lastSeq, nextRaiseOn, credit }),
    fees: ledger.fees.map((fee) =>
      Object.assign({}, fee, owner, { pauses: JSON.stringify(fee.pauses) }),
    ),
    dues: ledger.dues.map((due) => Object.assign(due, owner)),
    payments: [...ledger.payments, ...ledger.voidPayments],
    refunds: ledger.refunds,
    allocations: ledger.allocations.map((allocation) => Object.assign(allocation, owner)),
  };
}

const allocationKey = (row: AllocationRow): string => `${row.paymentId} ${row.dueId} ${row.amount}`;

/** Writes only what differs. */
export async function saveLedgers(db: Db, diffs: readonly LedgerDiff[]): Promise<void> {
  const before = diffs.map((diff) => diff.before);
  const after = diffs.map((diff) => diff.after);
  await saveRows(
    db,
    'students',
    before.map(({ student }) => student),
    after.map(({ student }) => student),
  );
  for (const table of ['fees', 'dues', 'payments', 'refunds'] as const) {
    const rows = (ledgers: StoredLedger[]): StoredLedger[typeof table][number][] =>
      ledgers.flatMap<StoredLedger[typeof table][number]>((ledger) => ledger[table]);
    await saveRows(db, table, rows(before), rows(after));
  }
  const old = before.flatMap(({ allocations }) => allocations);
  const current = after.flatMap(({ allocations }) => allocations);
  for (const { paymentId, dueId } of differenceBy(old, current, allocationKey)) {
    await db
      .deleteFrom('allocations')
      .where('paymentId', '=', paymentId)
      .where('dueId', '=', dueId)
      .execute();
  }
  await insertRows(db, 'allocations', differenceBy(current, old, allocationKey));
}

import { flatMap } from 'lodash-es';
import { insertRows, saveRows } from '../db/rows';
import type { AllocationRow, Db, StudentRow } from '../db/schema';
import type { StoredLedger, StudentLedger } from './load';

export interface LedgerDiff {
  before: StoredLedger;
  after: StoredLedger;
}

type Owned = Pick<AllocationRow, 'instituteId' | 'studentId'>;

/** Makes a record from `core` a row of the student's, in place. */
export function ownedBy<Item extends object>(student: StudentRow, item: Item): Item & Owned {
  const row = item as Item & Owned;
  row.instituteId = student.instituteId;
  row.studentId = student.id;
  return row;
}

export function storedForm(ledger: StudentLedger): StoredLedger {
  const { student } = ledger;
  student.status = ledger.archived ? 'archived' : 'active';
  student.lastSeq = ledger.lastSeq;
  student.nextRaiseOn = ledger.nextRaiseOn;
  student.credit = ledger.credit;
  return {
    student,
    fees: ledger.fees.map((fee) =>
      ownedBy(student, { ...fee, pauses: JSON.stringify(fee.pauses) }),
    ),
    dues: ledger.dues.map((due) => ownedBy(student, due)),
    payments: [...ledger.payments, ...ledger.voidPayments],
    refunds: ledger.refunds,
    allocations: ledger.allocations.map((allocation) => ownedBy(student, allocation)),
  };
}

/** Those of `rows` that `others` lacks. A replay leaves most allocations as they were. */
function lacking(rows: AllocationRow[], others: AllocationRow[]): AllocationRow[] {
  return rows.filter(
    ({ paymentId, dueId, amount }) =>
      !others.some(
        (other) =>
          other.dueId === dueId && other.paymentId === paymentId && other.amount === amount,
      ),
  );
}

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
      flatMap<StoredLedger, StoredLedger[typeof table][number]>(ledgers, (ledger) => ledger[table]);
    await saveRows(db, table, rows(before), rows(after));
  }
  const gone = flatMap(diffs, (diff) => lacking(diff.before.allocations, diff.after.allocations));
  const added = flatMap(diffs, (diff) => lacking(diff.after.allocations, diff.before.allocations));
  for (const { paymentId, dueId } of gone) {
    await db
      .deleteFrom('allocations')
      .where('paymentId', '=', paymentId)
      .where('dueId', '=', dueId)
      .execute();
  }
  await insertRows(db, 'allocations', added);
}

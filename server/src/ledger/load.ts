import { sql } from 'kysely';
import type { Day } from '@fees/core/calendar';
import type { Fee, Ledger, Pause } from '@fees/core/ledger/types';
import type { Money } from '@fees/core/money';
import { isAmong } from '../db/dialect';
import { prepared, type Slot } from '../db/prepared';
import { rowsWith } from '../db/rows';
import type {
  AllocationRow,
  Db,
  DueRow,
  FeeRow,
  PaymentRow,
  RefundRow,
  StudentRow,
} from '../db/schema';

/** A student's rows as they are stored. */
export interface StoredLedger {
  student: StudentRow;
  fees: FeeRow[];
  dues: DueRow[];
  /** Void ones included. */
  payments: PaymentRow[];
  refunds: RefundRow[];
  allocations: AllocationRow[];
}

/** A working copy. What a caller changes in it, on the student's row too, is saved. */
export interface StudentLedger extends Ledger {
  student: StudentRow;
  payments: PaymentRow[];
  voidPayments: PaymentRow[];
  refunds: RefundRow[];
}

export function blankLedger(student: StudentRow): StoredLedger {
  return { student, fees: [], dues: [], payments: [], refunds: [], allocations: [] };
}

type LedgerRows = Partial<Omit<StoredLedger, 'student'>>;

function sortedInto(students: readonly StudentRow[], tables: LedgerRows): StoredLedger[] {
  const ledgers = new Map(students.map((student) => [student.id, blankLedger(student)]));
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows)
      ledgers.get(row.studentId)?.[table as keyof LedgerRows].push(row as never);
  }
  return [...ledgers.values()];
}

const duesAfter = prepared((db, studentIds: Slot<string[]>, day: Slot) =>
  db
    .selectFrom('dues')
    .selectAll()
    .where(isAmong(db, 'studentId', studentIds))
    .where('dueDate', '>', day),
);

const UNSPENT = sql<Money>`"amount" - (
  select coalesce(sum("amount"), 0) from "allocations" where "paymentId" = "payments"."id")`;

const unspentOf = prepared((db, studentIds: Slot<string[]>) =>
  db
    .selectFrom('payments')
    .selectAll()
    .select(UNSPENT.as('unspent'))
    .where(isAmong(db, 'studentId', studentIds))
    .where('voidedAt', 'is', null)
    .where(UNSPENT, '>', 0),
);

/** The payments behind the students' credit, each cut down to the part that rests on no due. */
async function loadUnspent(db: Db, students: readonly StudentRow[]): Promise<PaymentRow[]> {
  const ids = students.filter(({ credit }) => credit > 0).map(({ id }) => id);
  const rows = await unspentOf(db, ids);
  return rows.map(({ unspent, ...payment }) => ({ ...payment, amount: unspent }));
}

/** Fees, the dues dated after `day`, and unspent money: a ledger without its history. */
export async function loadSchedules(
  db: Db,
  students: readonly StudentRow[],
  day: Day,
): Promise<StoredLedger[]> {
  const ids = students.map(({ id }) => id);
  return sortedInto(students, {
    fees: await rowsWith(db, 'fees', 'studentId', ids),
    dues: await duesAfter(db, ids, day),
    payments: await loadUnspent(db, students),
  });
}

/** `students` must come from a scope: their rows are then that institute's too. */
export async function loadLedgers(
  db: Db,
  students: readonly StudentRow[],
): Promise<StoredLedger[]> {
  const ids = students.map(({ id }) => id);
  return sortedInto(students, {
    fees: await rowsWith(db, 'fees', 'studentId', ids),
    dues: await rowsWith(db, 'dues', 'studentId', ids),
    payments: await rowsWith(db, 'payments', 'studentId', ids),
    refunds: await rowsWith(db, 'refunds', 'studentId', ids),
    allocations: await rowsWith(db, 'allocations', 'studentId', ids),
  });
}

export const feeFromRow = (row: FeeRow): Fee => ({
  ...row,
  pauses: JSON.parse(row.pauses) as Pause[],
});

const copies = <Row>(rows: readonly Row[]): Row[] => rows.map((row) => ({ ...row }));

export function workingCopy(stored: StoredLedger): StudentLedger {
  const { student } = stored;
  const payments = copies(stored.payments);
  return {
    student: { ...student },
    archived: student.status === 'archived',
    lastSeq: student.lastSeq,
    nextRaiseOn: student.nextRaiseOn,
    credit: student.credit,
    fees: stored.fees.map(feeFromRow).sort((a, b) => a.seq - b.seq),
    dues: copies(stored.dues),
    payments: payments.filter(({ voidedAt }) => voidedAt === null),
    voidPayments: payments.filter(({ voidedAt }) => voidedAt !== null),
    refunds: copies(stored.refunds),
    allocations: stored.allocations,
  };
}

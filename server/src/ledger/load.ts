import { groupBy } from 'lodash-es';
import type { Day } from '@fees/core/calendar';
import type { Fee, Ledger, Pause } from '@fees/core/ledger/types';
import { isAmong } from '../db/dialect';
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

type LedgerTable = Exclude<keyof StoredLedger, 'student'>;

/** `students` must come from a scope: their rows are then that institute's too. */
async function rowsOf<Name extends LedgerTable>(
  db: Db,
  table: Name,
  students: readonly StudentRow[],
  duesAfter?: Day,
): Promise<Record<string, StoredLedger[Name] | undefined>> {
  const rows = await db
    .selectFrom(table as 'dues')
    .selectAll()
    .where(
      isAmong(
        db,
        'studentId',
        students.map(({ id }) => id),
      ),
    )
    .$if(duesAfter !== undefined, (query) => query.where('dueDate', '>', duesAfter ?? ''))
    .execute();
  return groupBy(rows, 'studentId') as never;
}

export function blankLedger(student: StudentRow): StoredLedger {
  return { student, fees: [], dues: [], payments: [], refunds: [], allocations: [] };
}

/** Fees, and the dues dated after `duesAfter`: enough to schedule, but not to settle. */
export async function loadSchedules(
  db: Db,
  students: readonly StudentRow[],
  duesAfter?: Day,
): Promise<StoredLedger[]> {
  if (students.length === 0) return [];
  const fees = await rowsOf(db, 'fees', students);
  const dues = await rowsOf(db, 'dues', students, duesAfter);
  return students.map((student) => ({
    ...blankLedger(student),
    fees: fees[student.id] ?? [],
    dues: dues[student.id] ?? [],
  }));
}

export async function loadLedgers(
  db: Db,
  students: readonly StudentRow[],
): Promise<StoredLedger[]> {
  if (students.length === 0) return [];
  const ledgers = await loadSchedules(db, students);
  const payments = await rowsOf(db, 'payments', students);
  const refunds = await rowsOf(db, 'refunds', students);
  const allocations = await rowsOf(db, 'allocations', students);
  return ledgers.map((ledger) => {
    const { id } = ledger.student;
    return {
      ...ledger,
      payments: payments[id] ?? [],
      refunds: refunds[id] ?? [],
      allocations: allocations[id] ?? [],
    };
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

import type { Due } from '@fees/core/ledger/types';
import { prepared, type Slot } from '../db/prepared';
import type { Db } from '../db/schema';
import type { Scope } from '../institutes/scope';
import type { StoredLedger } from '../ledger/load';

const feesOf = prepared((db, studentId: Slot) =>
  db
    .selectFrom('fees')
    .innerJoin('feePlans', 'feePlans.id', 'fees.feePlanId')
    .leftJoin('batches', 'batches.id', 'fees.batchId')
    .select(['fees.id', 'feePlans.name', 'batches.name as batchName'])
    .where('fees.studentId', '=', studentId),
);

/** A student's fees by id: the plan's name, and the batch where it helps to tell them apart. */
export async function feeNamesOf(db: Db, studentId: string): Promise<Map<string | null, string>> {
  const fees = await feesOf(db, studentId);
  return new Map(
    fees.map(({ id, name, batchName }) => {
      const needsBatch = fees.length > 1 && batchName && !name.includes(batchName);
      return [id, needsBatch ? `${name} (${batchName})` : name];
    }),
  );
}

/** The dues with the fee named in each label, if the student has several fees. */
export async function withFeeNames(
  { db }: Scope,
  { student, fees, dues }: StoredLedger,
): Promise<Due[]> {
  if (fees.length < 2) return dues;
  const names = await feeNamesOf(db, student.id);
  return dues.map((due) => {
    const name = names.get(due.feeId);
    return name ? { ...due, periodLabel: `${due.periodLabel} · ${name}` } : due;
  });
}

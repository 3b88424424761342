import { groupBy, uniq } from 'lodash-es';
import type { Due } from '@fees/core/ledger/types';
import { isAmong } from '../db/dialect';
import { prepared, type Slot } from '../db/prepared';
import type { Db } from '../db/schema';
import type { Scope } from '../institutes/scope';
import type { StoredLedger } from '../ledger/load';

/** By fee id. A charge, whose fee is null, has no name. */
export type FeeNames = Map<string | null, string>;
type Labelled = Pick<Due, 'feeId' | 'periodLabel'>;

interface NamedFee {
  id: string;
  planName: string;
  batchName: string | null;
}

const feesOf = prepared((db, studentIds: Slot<string[]>) =>
  db
    .selectFrom('fees')
    .innerJoin('feePlans', 'feePlans.id', 'fees.feePlanId')
    .leftJoin('batches', 'batches.id', 'fees.batchId')
    .select(['fees.id', 'fees.studentId', 'feePlans.name as planName', 'batches.name as batchName'])
    .where(isAmong(db, 'fees.studentId', studentIds)),
);

/** Two fees may share a plan, so the batch is named too, unless one name holds the other. */
function fullName({ planName, batchName }: NamedFee): string {
  if (!batchName || planName.includes(batchName)) return planName;
  return batchName.includes(planName) ? batchName : `${planName} (${batchName})`;
}

export async function feeNamesOf(db: Db, studentId: string): Promise<FeeNames> {
  const fees = await feesOf(db, [studentId]);
  return new Map(fees.map((fee) => [fee.id, fees.length > 1 ? fullName(fee) : fee.planName]));
}

/** Only for students with several fees, whose dues a period alone does not tell apart. */
export async function namesOfSeveralFees(db: Db, studentIds: readonly string[]): Promise<FeeNames> {
  const byStudent = groupBy(await feesOf(db, uniq(studentIds)), 'studentId');
  const several = Object.values(byStudent).filter((fees) => fees.length > 1);
  return new Map(several.flat().map((fee) => [fee.id, fullName(fee)]));
}

export function labelOf({ feeId, periodLabel }: Labelled, names: FeeNames): string {
  const name = names.get(feeId);
  return name ? `${periodLabel} · ${name}` : periodLabel;
}

/** Names the fee in each row's label, in place, where the student has several fees. */
export async function nameFees<Row extends Labelled & { studentId: string }>(
  db: Db,
  rows: readonly Row[],
): Promise<Row[]> {
  const studentIds = rows.map(({ studentId }) => studentId);
  const names = await namesOfSeveralFees(db, studentIds);
  return rows.map((row) => Object.assign(row, { periodLabel: labelOf(row, names) }));
}

/** A ledger's dues, named likewise. They are copies, so that no such label is ever saved. */
export async function withFeeNames(
  { db }: Scope,
  { student, fees, dues }: StoredLedger,
): Promise<Due[]> {
  if (fees.length < 2) return dues;
  const names = await feeNamesOf(db, student.id);
  return dues.map((due) => ({ ...due, periodLabel: labelOf(due, names) }));
}

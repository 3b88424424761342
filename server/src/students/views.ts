import { groupBy, minBy } from 'lodash-es';
import type { Student } from '@fees/core/api/students';
import { standingOf } from '@fees/core/ledger/status';
import { isAmong } from '../db/dialect';
import type { StudentRow } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';

/** Students as the API shows them. Amounts are left out for those who may not see payments. */
export async function describeStudents(
  scope: Scope,
  rows: readonly StudentRow[],
): Promise<Student[]> {
  const { db } = scope;
  const theirs = isAmong(
    db,
    'studentId',
    rows.map(({ id }) => id),
  );
  const showsMoney = scope.can('payments');
  const places = groupBy(
    await db.selectFrom('batchStudents').select(['studentId', 'batchId']).where(theirs).execute(),
    'studentId',
  );
  const fees = groupBy(
    await db
      .selectFrom('fees')
      .select(['studentId', 'seq', 'feePlanId', 'startDate', 'discount'])
      .where(theirs)
      .execute(),
    'studentId',
  );
  const openDues = db
    .selectFrom('dues')
    .select(['studentId', 'dueDate', 'payBy', 'paidAmount', 'unsettled', 'waivedOn'])
    .where(theirs)
    .where(IS_OPEN);
  const dues = groupBy(showsMoney ? await openDues.execute() : [], 'studentId');

  return rows.map((row) => {
    const firstFee = minBy(fees[row.id], 'seq');
    return {
      id: row.id,
      name: row.name,
      payerName: row.payerName,
      payerPhone: row.payerPhone,
      phoneValid: row.phoneValid === 1,
      payerEmail: row.payerEmail,
      notes: row.notes,
      status: row.status,
      createdAt: row.createdAt,
      batchIds: (places[row.id] ?? []).map(({ batchId }) => batchId),
      feePlanId: firstFee?.feePlanId ?? null,
      startDate: firstFee?.startDate ?? null,
      ...(showsMoney && {
        credit: row.credit,
        discount: firstFee?.discount ?? 0,
        ...standingOf(dues[row.id] ?? [], scope.today),
      }),
    };
  });
}

export async function describeStudent(scope: Scope, studentId: string): Promise<Student> {
  const [student] = await describeStudents(scope, [await scope.find('students', studentId)]);
  return student as Student;
}

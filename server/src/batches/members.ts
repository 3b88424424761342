import { countBy } from 'lodash-es';
import { MAX_BATCHES } from '@fees/core/api/students';
import { isAmong } from '../db/dialect';
import { insertRows } from '../db/rows';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedgers } from '../ledger/change';

/**
 * Makes the students' fees that count towards `from` count towards `to`. Dues already billed
 * under a batch stay with it; those billed under none go with their fee.
 */
async function moveFees(
  change: Change,
  studentIds: readonly string[],
  from: string | null,
  to: string | null,
): Promise<void> {
  const fees = await change.db
    .selectFrom('fees')
    .select(['studentId', 'batchId'])
    .where(isAmong(change.db, 'studentId', studentIds))
    .execute();
  const affected = fees.filter((fee) => fee.batchId === from).map((fee) => fee.studentId);
  await changeLedgers(change, await change.findAll('students', affected), (ledger) => {
    for (const fee of ledger.fees.filter(({ batchId }) => batchId === from)) {
      fee.batchId = to;
      for (const due of ledger.dues) if (due.feeId === fee.id) due.batchId ??= to;
    }
  });
}

export async function joinBatch(
  change: Change,
  batchId: string,
  studentIds: readonly string[],
): Promise<void> {
  const { db, institute } = change;
  const batch = await change.find('batches', batchId);
  const students = await change.findAll('students', studentIds);
  if (batch.archived)
    throw conflict('batch_archived', `${batch.name} is archived. Restore it to add students.`);
  const places = await db
    .selectFrom('batchStudents')
    .select(['studentId', 'batchId'])
    .where(isAmong(db, 'studentId', studentIds))
    .execute();
  const members = new Set(
    places.filter((one) => one.batchId === batchId).map((one) => one.studentId),
  );
  const batchCounts = countBy(places, 'studentId');
  const joiners = students.filter(({ id }) => !members.has(id));
  for (const { id: studentId, name } of joiners) {
    if ((batchCounts[studentId] ?? 0) >= MAX_BATCHES)
      throw conflict('too_many_batches', `${name} is already in ${MAX_BATCHES} batches.`);
    const detail = `Added ${name} to ${batch.name}.`;
    change.log({ action: 'batch.joined', detail, need: 'member', studentId });
  }
  const ids = joiners.map(({ id }) => id);
  await insertRows(
    db,
    'batchStudents',
    ids.map((studentId) => ({ instituteId: institute.id, batchId, studentId })),
  );
  await moveFees(change, ids, null, batchId);
}

/** The student's fees go on, and count towards another of their batches if they have one. */
export async function leaveBatch(
  change: Change,
  batchId: string,
  studentId: string,
): Promise<void> {
  const batch = await change.find('batches', batchId);
  const { name } = await change.find('students', studentId);
  const { numDeletedRows } = await change
    .delete('batchStudents')
    .where('batchId', '=', batchId)
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  const detail = `Removed ${name} from ${batch.name}.`;
  change.log({ action: 'batch.left', detail, need: 'member', studentId });
  const other = await change.db
    .selectFrom('batchStudents')
    .innerJoin('batches', 'batches.id', 'batchStudents.batchId')
    .select('batchId')
    .where('studentId', '=', studentId)
    .where('archived', '=', 0)
    .orderBy('batchId')
    .executeTakeFirst();
  await moveFees(change, [studentId], batchId, other?.batchId ?? null);
}

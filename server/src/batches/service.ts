import { groupBy } from 'lodash-es';
import type { Batch, BatchEdit, NewBatch } from '@fees/core/api/batches';
import { newId } from '@fees/core/ids';
import { insertRows } from '../db/rows';
import { toFlag } from '../db/schema';
import { conflict, notFound } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { byName, checkNameIsFree } from './names';

/** By name, archived ones last. */
export async function listBatches(scope: Scope): Promise<Batch[]> {
  const rows = await scope.from('batches').selectAll().execute();
  const taught = await scope
    .from('batchSubjects')
    .innerJoin('subjects', 'subjects.id', 'batchSubjects.subjectId')
    .select(['batchId', 'subjectId', 'name'])
    .execute();
  const subjects = groupBy(taught.sort(byName), 'batchId');
  const sizes = await scope
    .from('batchStudents')
    .innerJoin('students', 'students.id', 'batchStudents.studentId')
    .select((eb) => ['batchId', eb.fn.countAll<number>().as('count')])
    .where('status', '=', 'active')
    .groupBy('batchId')
    .execute();
  const sizeOf = new Map(sizes.map(({ batchId, count }) => [batchId, count]));
  return rows
    .sort((a, b) => a.archived - b.archived || byName(a, b))
    .map((row) => ({
      ...row,
      archived: row.archived === 1,
      subjectIds: (subjects[row.id] ?? []).map(({ subjectId }) => subjectId),
      subjectNames: (subjects[row.id] ?? []).map(({ name }) => name),
      studentCount: sizeOf.get(row.id) ?? 0,
    }));
}

export async function describeBatch(scope: Scope, batchId: string): Promise<Batch> {
  const found = (await listBatches(scope)).find(({ id }) => id === batchId);
  if (!found) throw notFound('batch');
  return found;
}

async function setSubjects(change: Change, batchId: string, subjectIds: string[]): Promise<void> {
  const subjects = await change.findAll('subjects', subjectIds);
  await change.delete('batchSubjects').where('batchId', '=', batchId).execute();
  await insertRows(
    change.db,
    'batchSubjects',
    subjects.map(({ id, instituteId }) => ({ instituteId, batchId, subjectId: id })),
  );
}

export async function createBatch(change: Change, input: NewBatch): Promise<string> {
  const { id = newId(), name, schedule = '', defaultFeePlanId = null, subjectIds = [] } = input;
  if (await change.repeatOf('batches', id)) return id;
  await checkNameIsFree(change, 'batches', { id, name });
  if (defaultFeePlanId) await change.find('feePlans', defaultFeePlanId);
  await insertRows(change.db, 'batches', [
    { id, instituteId: change.institute.id, name, schedule, defaultFeePlanId, archived: 0 },
  ]);
  await setSubjects(change, id, subjectIds);
  change.log({ action: 'batch.created', detail: `Added the batch ${name}.`, need: 'member' });
  return id;
}

export async function editBatch(change: Change, id: string, edit: BatchEdit): Promise<void> {
  const before = await change.find('batches', id);
  const { name, schedule, defaultFeePlanId } = { ...before, ...edit };
  const archived = toFlag(edit.archived ?? before.archived === 1);
  if (name !== before.name) await checkNameIsFree(change, 'batches', { id, name });
  if (defaultFeePlanId) await change.find('feePlans', defaultFeePlanId);
  await change
    .update('batches')
    .set({ name, schedule, defaultFeePlanId, archived })
    .where('id', '=', id)
    .execute();
  if (edit.subjectIds) await setSubjects(change, id, edit.subjectIds);
  const verb = archived === before.archived ? 'Changed' : archived ? 'Archived' : 'Restored';
  const formerly = name === before.name ? '' : ` (was ${before.name})`;
  change.log({
    action: 'batch.updated',
    detail: `${verb} the batch ${name}${formerly}.`,
    need: 'member',
  });
}

export async function deleteBatch(change: Change, id: string): Promise<void> {
  const { name } = await change.find('batches', id);
  const dues = change
    .from('dues')
    .select('id')
    .where('batchId', '=', id)
    .where('withdrawnOn', 'is', null);
  const marks = change.from('attendance').select('id').where('batchId', '=', id);
  if ((await marks.limit(1).executeTakeFirst()) ?? (await dues.limit(1).executeTakeFirst()))
    throw conflict(
      'batch_has_records',
      `${name} has fees or attendance on record, so deleting would change past reports. Archive the batch instead.`,
    );
  for (const table of ['fees', 'dues'] as const)
    await change.update(table).set({ batchId: null }).where('batchId', '=', id).execute();
  await change.delete('batches').where('id', '=', id).execute();
  change.log({ action: 'batch.deleted', detail: `Deleted the batch ${name}.`, need: 'member' });
}

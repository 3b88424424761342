import { newSubject, subject, subjectFields, type Subject } from '@fees/core/api/batches';
import { pageOf, pageQuery } from '@fees/core/api/common';
import { newId } from '@fees/core/ids';
import { slicePage } from '../db/paging';
import { insertRows } from '../db/rows';
import { conflict } from '../http/errors';
import { changeRoute, readRoute, type Route } from '../http/route';
import type { Change } from '../institutes/change';
import { byName, checkNameIsFree } from './names';

export async function createSubject(
  change: Change,
  { id = newId(), name }: { id?: string; name: string },
): Promise<Subject> {
  const repeat = await change.repeatOf('subjects', id);
  if (repeat) return repeat;
  await checkNameIsFree(change, 'subjects', { id, name });
  await insertRows(change.db, 'subjects', [{ id, instituteId: change.institute.id, name }]);
  change.log({
    action: 'subject.created',
    detail: `Added the subject ${name}.`,
    need: 'member',
  });
  return { id, name };
}

export const subjectRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/subjects',
    summary: 'Subjects by name',
    need: 'member',
    query: pageQuery,
    answer: pageOf(subject),
    handle: async (scope, { query }) =>
      slicePage((await scope.from('subjects').selectAll().execute()).sort(byName), query),
  }),
  changeRoute({
    method: 'POST',
    path: '/subjects',
    summary: 'Add a subject',
    need: 'owner',
    body: newSubject,
    answer: subject,
    status: 201,
    handle: (change, { body }) => createSubject(change, body),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/subjects/:subjectId',
    summary: 'Rename a subject',
    need: 'owner',
    body: subjectFields,
    answer: subject,
    handle: async (change, { params, body: { name } }) => {
      const { id, name: oldName } = await change.find('subjects', params.subjectId);
      await checkNameIsFree(change, 'subjects', { id, name });
      await change.update('subjects').set({ name }).where('id', '=', id).execute();
      const detail = `Renamed the subject ${oldName} to ${name}.`;
      if (name !== oldName) change.log({ action: 'subject.updated', detail, need: 'member' });
      return { id, name };
    },
  }),
  changeRoute({
    method: 'DELETE',
    path: '/subjects/:subjectId',
    summary: 'Delete a subject that no batch uses',
    need: 'owner',
    handle: async (change, { params }) => {
      const { id, name } = await change.find('subjects', params.subjectId);
      const users = await change
        .from('batches')
        .innerJoin('batchSubjects', 'batchSubjects.batchId', 'batches.id')
        .select('name')
        .where('subjectId', '=', id)
        .execute();
      if (users.length > 0) {
        const names = new Intl.ListFormat('en-IN').format(
          users.sort(byName).map((batch) => batch.name),
        );
        throw conflict('subject_in_use', `${name} is taught in ${names}. Remove it there first.`);
      }
      await change.delete('subjects').where('id', '=', id).execute();
      change.log({
        action: 'subject.deleted',
        detail: `Deleted the subject ${name}.`,
        need: 'member',
      });
    },
  }),
];

import { NOTE_ACTION, activityEntry, newNote, type ActivityEntry } from '@fees/core/api/activity';
import { pageOf, pageQuery, type Page, type PageQuery } from '@fees/core/api/common';
import { displayName } from '../auth/users';
import { fetchPage } from '../db/paging';
import { changeRoute, readRoute, type Route } from '../http/route';
import type { Scope } from '../institutes/scope';

const ENTRY_NEEDS = ['member', 'payments', 'owner'] as const;

async function listActivity(
  scope: Scope,
  query: PageQuery,
  studentId?: string,
): Promise<Page<ActivityEntry>> {
  const readable = ENTRY_NEEDS.filter((need) => scope.can(need));
  const entries = scope
    .from('activity')
    .leftJoin('users', 'users.id', 'activity.actorId')
    .leftJoin('students', 'students.id', 'activity.studentId')
    .selectAll('activity')
    .select(['users.name', 'users.phone', 'users.email', 'students.name as studentName'])
    .where('activity.need', 'in', readable);
  const { items, nextCursor } = await fetchPage(
    studentId ? entries.where('activity.studentId', '=', studentId) : entries,
    query,
    { by: ['activity.id'], direction: 'desc', keyOf: ({ id }) => [id] },
  );
  return {
    nextCursor,
    items: items.map(({ name, ...row }) => ({
      actorName: name === null ? null : displayName({ name, ...row }),
      ...row,
    })),
  };
}

export const activityRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/activity',
    summary: 'The activity log, newest first, as far as the caller may read it',
    need: 'member',
    query: pageQuery,
    answer: pageOf(activityEntry),
    handle: (scope, { query }) => listActivity(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/activity',
    summary: "One student's activity and notes, newest first",
    need: 'member',
    query: pageQuery,
    answer: pageOf(activityEntry),
    handle: async (scope, { params, query }) =>
      listActivity(scope, query, (await scope.find('students', params.studentId)).id),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/notes',
    summary: "Add a note to a student's activity",
    need: 'students',
    body: newNote,
    handle: async (change, { params, body }) => {
      const student = await change.find('students', params.studentId);
      const need = change.can('payments') && !body.forAllStaff ? 'payments' : 'member';
      change.log({ action: NOTE_ACTION, detail: body.text, need, studentId: student.id });
    },
  }),
];

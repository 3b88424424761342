import { pageOf } from '@fees/core/api/common';
import {
  newStudent,
  roster,
  rosterQuery,
  student,
  studentEdit,
  studentQuery,
  type NewStudent,
} from '@fees/core/api/students';
import { forbidden } from '../http/errors';
import { changeRoute, readRoute, type Route } from '../http/route';
import { archiveStudent, restoreStudent } from './archive';
import { createStudents } from './create';
import { deleteStudent, editStudent } from './edit';
import { listStudents } from './list';
import { listRoster } from './roster';
import { withoutHeldParts } from './rosterParts';
import { describeStudent } from './views';

const setsAmounts = (input: NewStudent): boolean =>
  Boolean(input.discount || input.discountPercent || input.openingBalance);

export const studentRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/students',
    summary: 'Students by name, searched and filtered',
    need: 'member',
    query: studentQuery,
    answer: pageOf(student),
    handle: (scope, { query }) => listStudents(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/roster',
    summary: 'Every student with their batches, for use offline, less the parts already held',
    need: 'member',
    query: rosterQuery,
    answer: roster,
    handle: async (scope, { query }) => withoutHeldParts(await listRoster(scope), query.held),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/students/:studentId',
    summary: "Change a student's details or batches",
    need: 'students',
    body: studentEdit,
    answer: student,
    handle: async (change, { params, body }) => {
      await editStudent(change, params.studentId, body);
      return describeStudent(change, params.studentId);
    },
  }),
  changeRoute({
    method: 'DELETE',
    path: '/students/:studentId',
    summary: 'Delete a student who has no payments',
    need: 'students',
    handle: (change, { params }) => deleteStudent(change, params.studentId),
  }),
  changeRoute({
    method: 'POST',
    path: '/students',
    summary: 'Add a student with a first fee',
    need: 'students',
    body: newStudent,
    answer: student,
    status: 201,
    handle: async (change, { body }) => {
      if (setsAmounts(body) && !change.can('payments'))
        throw forbidden('A discount or opening balance needs the payments permission.');
      const repeat = await change.repeatOf('students', body.id);
      const [studentId = ''] = repeat ? [repeat.id] : await createStudents(change, [body]);
      return describeStudent(change, studentId);
    },
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId',
    summary: 'One student',
    need: 'member',
    answer: student,
    handle: (scope, { params }) => describeStudent(scope, params.studentId),
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/archive',
    summary: 'Stop billing a student, keeping their records',
    need: 'students',
    answer: student,
    handle: async (change, { params }) => {
      await archiveStudent(change, params.studentId);
      return describeStudent(change, params.studentId);
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/students/:studentId/restore',
    summary: 'Bring back an archived student',
    need: 'students',
    answer: student,
    handle: async (change, { params }) => {
      await restoreStudent(change, params.studentId);
      return describeStudent(change, params.studentId);
    },
  }),
];

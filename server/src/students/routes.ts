import { newStudent, student, type NewStudent } from '@fees/core/api/students';
import { forbidden } from '../http/errors';
import { changeRoute, readRoute, type Route } from '../http/route';
import { archiveStudent, restoreStudent } from './archive';
import { createStudents } from './create';
import { describeStudent } from './views';

const setsAmounts = (input: NewStudent): boolean =>
  Boolean(input.discount || input.discountPercent || input.openingBalance);

export const studentRoutes: Route[] = [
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

import {
  attendanceQuery,
  register,
  registerEdit,
  registerQuery,
  studentAttendance,
} from '@fees/core/api/attendance';
import { monthOf } from '@fees/core/calendar';
import { changeRoute, readRoute, type Route } from '../http/route';
import { attendanceOf, marksOn, saveMarks } from './marks';

export const attendanceRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/batches/:batchId/attendance',
    summary: "A batch's marks on one date",
    need: 'attendance',
    query: registerQuery,
    answer: register,
    handle: async (scope, { params, query }) => {
      const { id } = await scope.find('batches', params.batchId);
      return { marks: await marksOn(scope, id, query.date) };
    },
  }),
  changeRoute({
    method: 'PUT',
    path: '/batches/:batchId/attendance',
    summary: 'Mark attendance; for each student the latest edit wins',
    need: 'attendance',
    body: registerEdit,
    answer: register,
    handle: async (change, { params, body }) => {
      await saveMarks(change, params.batchId, body);
      return { marks: await marksOn(change, params.batchId, body.date) };
    },
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/attendance',
    summary: "A student's percentage, and their marks in one month",
    need: 'member',
    query: attendanceQuery,
    answer: studentAttendance,
    handle: (scope, { params, query }) =>
      attendanceOf(scope, params.studentId, query.month ?? monthOf(scope.today)),
  }),
];

import { institute, instituteEdit, newInstitute } from '@fees/core/api/institutes';
import { changeRoute, readRoute, userRoute, type Route } from '../http/route';
import { createInstitute, describeInstitute, editInstitute } from './service';

export const instituteRoutes: Route[] = [
  userRoute({
    method: 'POST',
    path: '/api/institutes',
    summary: 'Create an institute, owned by the caller',
    body: newInstitute,
    answer: institute,
    status: 201,
    handle: ({ services, userId }, { body }) => createInstitute(services, userId, body),
  }),
  readRoute({
    method: 'GET',
    path: '',
    summary: "The institute's settings, plan and usage",
    need: 'owner',
    answer: institute,
    handle: describeInstitute,
  }),
  changeRoute({
    method: 'PATCH',
    path: '',
    summary: 'Change settings or the plan',
    need: 'owner',
    body: instituteEdit,
    answer: institute,
    handle: (change, { body }) => editInstitute(change, body),
  }),
];

import { deletionRequest, institute, instituteEdit, newInstitute } from '@fees/core/api/institutes';
import { changeRoute, readRoute, userRoute, type Route } from '../http/route';
import { createInstitute } from './create';
import { cancelDeletion, requestDeletion } from './deletion';
import { describeInstitute, editInstitute } from './settings';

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
  changeRoute({
    method: 'POST',
    path: '/deletion',
    summary: 'Ask for all data to be deleted, confirming with the name. Reminders stop at once',
    need: 'owner',
    body: deletionRequest,
    answer: institute,
    handle: async (change, { body }) => {
      await requestDeletion(change, body.name);
      return describeInstitute(change);
    },
  }),
  changeRoute({
    method: 'DELETE',
    path: '/deletion',
    summary: 'Cancel the request, within 7 days',
    need: 'owner',
    answer: institute,
    handle: async (change) => {
      await cancelDeletion(change);
      return describeInstitute(change);
    },
  }),
];

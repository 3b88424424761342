import { feedback, newFeedback, passwordChange, profileEdit } from '@fees/core/api/account';
import { me } from '@fees/core/api/auth';
import { pageOf, pageQuery } from '@fees/core/api/common';
import { describeUser } from '../auth/me';
import { userRoute, type Route } from '../http/route';
import { listFeedback, sendFeedback } from './feedback';
import { deleteAccount, setPassword } from './profile';

export const accountRoutes: Route[] = [
  userRoute({
    method: 'PATCH',
    path: '/api/me',
    summary: "Change the caller's name",
    body: profileEdit,
    answer: me,
    handle: async ({ services: { db }, userId }, { body }) => {
      await db.updateTable('users').set(body).where('id', '=', userId).execute();
      return describeUser(db, userId);
    },
  }),
  userRoute({
    method: 'PUT',
    path: '/api/me/password',
    summary: 'Set or change the password, and sign other devices out',
    body: passwordChange,
    handle: (caller, { body }) => setPassword(caller, body),
  }),
  userRoute({
    method: 'DELETE',
    path: '/api/me',
    summary: 'Delete the account of someone who owns no institute',
    handle: deleteAccount,
  }),
  userRoute({
    method: 'GET',
    path: '/api/feedback',
    summary: "The caller's Help & feedback messages and their answers, newest first",
    query: pageQuery,
    answer: pageOf(feedback),
    handle: (caller, { query }) => listFeedback(caller, query),
  }),
  userRoute({
    method: 'POST',
    path: '/api/feedback',
    summary: 'Ask the operator for help, or for a feature',
    body: newFeedback,
    answer: feedback,
    status: 201,
    handle: (caller, { body }) => sendFeedback(caller, body),
  }),
];

import { pageOf, pageQuery } from '@fees/core/api/common';
import * as api from '@fees/core/api/reminders';
import { monthOf } from '@fees/core/calendar';
import { changeRoute, readRoute, type Route } from '../http/route';
import { draftFor, openReady, putBack, skipReminders } from './byHand';
import { listReminders } from './log';
import { listNeedsYou, summariseReminders } from './needsYou';
import { monthResultOf } from './result';
import { retryAll, retryReminder } from './retry';
import { sendRemindersNow } from './sendNow';
import { listComing, listReady } from './waiting';

const need = 'payments';

export const reminderRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/reminders',
    summary: 'Reminders of every status, newest first',
    need,
    query: api.reminderLogQuery,
    answer: pageOf(api.reminder),
    handle: (scope, { query }) => listReminders(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/reminders/summary',
    summary: 'What waits for the owner',
    need,
    answer: api.reminderSummary,
    handle: summariseReminders,
  }),
  readRoute({
    method: 'GET',
    path: '/reminders/needs-you',
    summary: 'Students whom no message could move',
    need,
    query: pageQuery,
    answer: api.needsYouList,
    handle: (scope, { query }) => listNeedsYou(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/reminders/coming',
    summary: 'Who gets what and when, if nothing is paid',
    need,
    query: pageQuery,
    answer: pageOf(api.comingText),
    handle: (scope, { query }) => listComing(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/reminders/ready',
    summary: "Texts to send from the owner's own phone",
    need,
    query: pageQuery,
    answer: api.readyList,
    handle: (scope, { query }) => listReady(scope, query),
  }),
  readRoute({
    method: 'GET',
    path: '/reminders/result',
    summary: "What a month's texts brought in",
    need,
    query: api.resultQuery,
    answer: api.monthResult,
    handle: (scope, { query }) => monthResultOf(scope, query.month ?? monthOf(scope.today)),
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/reminder-text',
    summary: 'A text about what a student owes now',
    need,
    query: api.channelChoice,
    answer: api.draftText,
    handle: (scope, { params, query }) => draftFor(scope, params.studentId, query.channel),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/open',
    summary: 'Write a ready text afresh and mark it opened',
    need,
    body: api.opening,
    answer: api.draftText,
    handle: (change, { body }) => openReady(change, body.reminderIds, body.channel),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/put-back',
    summary: 'Make opened reminders ready again',
    need,
    body: api.chosenReminders,
    answer: api.countAnswer,
    handle: (change, { body }) => putBack(change, body.reminderIds),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/skip',
    summary: 'Cancel reminders that have not gone',
    need,
    body: api.chosenReminders,
    answer: api.countAnswer,
    handle: (change, { body }) => skipReminders(change, body.reminderIds),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/send-now',
    summary: 'Remind chosen dues, or a whole filter, now',
    need,
    body: api.sendNow,
    answer: api.sendNowResult,
    handle: (change, { body }) => sendRemindersNow(change, body),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/retry-all',
    summary: 'Queue again every failed reminder of an unpaid due',
    need,
    answer: api.countAnswer,
    handle: retryAll,
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/:reminderId/retry',
    summary: 'Queue a failed reminder again',
    need,
    answer: api.reminder,
    handle: (change, { params }) => retryReminder(change, params.reminderId),
  }),
];

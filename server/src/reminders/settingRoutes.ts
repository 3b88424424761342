import * as api from '@fees/core/api/reminders';
import { changeRoute, readRoute, slowRoute, type Route } from '../http/route';
import { describeChoices, editChoices } from './payerChoices';
import { describeSettings, releaseHeld, saveWording, sendTest, setPaused } from './settings';

export const reminderSettingRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/reminder-settings',
    summary: 'The pause switch and the wordings',
    need: 'owner',
    answer: api.reminderSettings,
    handle: describeSettings,
  }),
  changeRoute({
    method: 'PUT',
    path: '/reminder-settings/pause',
    summary: 'Pause all reminders, or turn them back on',
    need: 'owner',
    body: api.pauseSwitch,
    answer: api.reminderSettings,
    handle: (change, { body }) => setPaused(change, body.paused),
  }),
  changeRoute({
    method: 'PUT',
    path: '/reminder-settings/wording',
    summary: 'Change one wording',
    need: 'owner',
    body: api.wordingEdit,
    answer: api.reminderSettings,
    handle: (change, { body }) => saveWording(change, body),
  }),
  slowRoute({
    method: 'POST',
    path: '/reminder-settings/test',
    summary: "Send a sample to the owner's own phone",
    need: 'owner',
    body: api.testSend,
    answer: api.testResult,
    handle: (scope, { body }) => sendTest(scope, body),
  }),
  changeRoute({
    method: 'POST',
    path: '/reminders/release',
    summary: "Let imported students' reminders go",
    need: 'owner',
    answer: api.countAnswer,
    handle: releaseHeld,
  }),
  readRoute({
    method: 'GET',
    path: '/students/:studentId/reminder-choices',
    summary: "A payer's language, channel, opt-out and promise",
    need: 'payments',
    answer: api.studentReminders,
    handle: (scope, { params }) => describeChoices(scope, params.studentId),
  }),
  changeRoute({
    method: 'PATCH',
    path: '/students/:studentId/reminder-choices',
    summary: "Change a payer's choices or promise",
    need: 'payments',
    body: api.studentRemindersEdit,
    answer: api.studentReminders,
    handle: (change, { params, body }) => editChoices(change, params.studentId, body),
  }),
];

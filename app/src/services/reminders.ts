import type { Page } from '@fees/core/api/common';
import type { Channel } from '@fees/core/api/institutes';
import type * as R from '@fees/core/api/reminders';
import type { Api } from './http';

export const getSummary = (api: Api): Promise<R.ReminderSummary> => api.get('/reminders/summary');
export const getResult = (api: Api): Promise<R.MonthResult> => api.get('/reminders/result');
export const listNeedsYou = (api: Api, cursor?: string): Promise<R.NeedsYouList> =>
  api.get('/reminders/needs-you', { cursor });
export const listReady = (api: Api, cursor?: string): Promise<R.ReadyList> =>
  api.get('/reminders/ready', { cursor });
export const listComing = (api: Api, cursor?: string): Promise<Page<R.ComingText>> =>
  api.get('/reminders/coming', { cursor });
export const listLog = (
  api: Api,
  query: Partial<R.ReminderLogQuery>,
): Promise<Page<R.LoggedReminder>> => api.get('/reminders', query);

export const openReady = (
  api: Api,
  body: { reminderIds: string[]; channel: Channel },
): Promise<R.DraftText> => api.post('/reminders/open', body);
export const putBack = (api: Api, reminderIds: string[]): Promise<unknown> =>
  api.post('/reminders/put-back', { reminderIds });
export const skip = (api: Api, reminderIds: string[]): Promise<unknown> =>
  api.post('/reminders/skip', { reminderIds });
export const retry = (api: Api, id: string): Promise<unknown> => api.post(`/reminders/${id}/retry`);
export const retryAll = (api: Api): Promise<unknown> => api.post('/reminders/retry-all');
export const release = (api: Api): Promise<unknown> => api.post('/reminders/release');
export const sendNow = (api: Api, body: R.SendNow): Promise<R.SendNowResult> =>
  api.post('/reminders/send-now', body);

export const draftFor = (api: Api, studentId: string): Promise<R.DraftText> =>
  api.get(`/students/${studentId}/reminder-text`, { channel: 'whatsapp' });
export const getChoices = (api: Api, studentId: string): Promise<R.StudentReminders> =>
  api.get(`/students/${studentId}/reminder-choices`);
export const editChoices = (
  api: Api,
  studentId: string,
  edit: R.StudentRemindersEdit,
): Promise<unknown> => api.patch(`/students/${studentId}/reminder-choices`, edit);

export const getReminderSettings = (api: Api): Promise<R.ReminderSettings> =>
  api.get('/reminder-settings');
export const setPaused = (api: Api, paused: boolean): Promise<unknown> =>
  api.put('/reminder-settings/pause', { paused });
export const saveWording = (api: Api, edit: R.WordingEdit): Promise<unknown> =>
  api.put('/reminder-settings/wording', edit);
export const sendTest = (api: Api, test: R.TestSend): Promise<R.TestResult> =>
  api.post('/reminder-settings/test', test);

export const listAlerts = (api: Api): Promise<Page<R.OwnerAlert>> => api.get('/alerts');
export const dismissAlert = (api: Api, id: string): Promise<unknown> =>
  api.post(`/alerts/${id}/seen`);

import type { Page } from '@fees/core/api/common';
import type * as R from '@fees/core/api/reminders';
import type { ReminderStatus } from '@fees/core/reminders/types';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Api } from '../services/http';
import * as service from '../services/reminders';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const KEPT = { persist: true };

export const useReminderSummary = (): UseQueryResult<R.ReminderSummary> =>
  useInstituteQuery(['reminderSummary'], service.getSummary, KEPT);
export const useMonthResult = (): UseQueryResult<R.MonthResult> =>
  useInstituteQuery(['reminderResult'], service.getResult, KEPT);
export const useNeedsYou = (): PagedQuery<R.NeedsYouList> =>
  usePagedQuery(['needsYou'], service.listNeedsYou, KEPT);
export const useReadyTexts = (): PagedQuery<R.ReadyList> =>
  usePagedQuery(['readyTexts'], service.listReady);
export const useComingTexts = (): PagedQuery<Page<R.ComingText>> =>
  usePagedQuery(['comingTexts'], service.listComing);
export const useReminderLog = (status?: ReminderStatus): PagedQuery<Page<R.LoggedReminder>> =>
  usePagedQuery(
    ['reminderLog', status],
    // Unfiltered, the times still ahead would bury what has happened.
    (api, cursor) => service.listLog(api, { cursor, status, past: !status }),
    { persist: !status },
  );
export const useReminderChoices = (studentId: string): UseQueryResult<R.StudentReminders> =>
  useInstituteQuery(
    ['reminderChoices', studentId],
    (api) => service.getChoices(api, studentId),
    KEPT,
  );
export const useReminderSettings = (): UseQueryResult<R.ReminderSettings> =>
  useInstituteQuery(['reminderSettings'], service.getReminderSettings);
export const useSendNowPreview = (selection: R.SendNow): UseQueryResult<R.SendNowResult> =>
  useInstituteQuery(['sendNow', selection], (api) =>
    service.sendNow(api, { ...selection, preview: true }),
  );

type Call<Input, Answer = unknown> = (input: Input) => Promise<Answer>;

const useCall = <Answer, Input = void>(
  write: (api: Api, input: Input) => Promise<Answer>,
): Call<Input, Answer> => useInstituteMutation(write).mutateAsync;

export const usePause = (): Call<boolean> => useCall(service.setPaused);
export const useRelease = (): Call<void> => useCall(service.release);
export const useRetry = (): Call<string> => useCall(service.retry);
export const useRetryAll = (): Call<void> => useCall(service.retryAll);
export const useSkip = (): Call<string[]> => useCall(service.skip);
export const usePutBack = (): Call<string[]> => useCall(service.putBack);
export const useOpenReady = (): Call<Parameters<typeof service.openReady>[1], R.DraftText> =>
  useCall(service.openReady);
export const useDraftFor = (): Call<string, R.DraftText> => useCall(service.draftFor);
export const useSendNow = (): Call<R.SendNow, R.SendNowResult> => useCall(service.sendNow);
export const useWordingChange = (): Call<R.WordingEdit> => useCall(service.saveWording);
export const useTestSend = (): Call<R.TestSend, R.TestResult> => useCall(service.sendTest);
export const useAlertDismissal = (): Call<string> => useCall(service.dismissAlert);
export const useChoicesChange = (studentId: string): Call<R.StudentRemindersEdit> =>
  useCall((api, edit: R.StudentRemindersEdit) => service.editChoices(api, studentId, edit));

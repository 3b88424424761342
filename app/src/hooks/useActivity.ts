import type { ActivityEntry, NewNote } from '@fees/core/api/activity';
import type { Page } from '@fees/core/api/common';
import { addNote, listActivity } from '../services/activity';
import { useInstituteMutation } from './useInstituteData';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** One student's log, or with no student the whole institute's. */
export const useActivity = (studentId?: string): PagedQuery<Page<ActivityEntry>> =>
  usePagedQuery(['activity', studentId], (api, cursor) => listActivity(api, studentId, cursor));

export const useNoteWriting = (studentId: string): ((note: NewNote) => Promise<void>) =>
  useInstituteMutation((api, note: NewNote) => addNote(api, studentId, note)).mutateAsync;

import type { ActivityEntry, NewNote } from '@fees/core/api/activity';
import type { Page } from '@fees/core/api/common';
import type { Api } from './http';

export const listActivity = (
  api: Api,
  studentId: string | undefined,
  cursor?: string,
): Promise<Page<ActivityEntry>> =>
  api.get(studentId ? `/students/${studentId}/activity` : '/activity', { cursor });

export const addNote = (api: Api, studentId: string, note: NewNote): Promise<void> =>
  api.post(`/students/${studentId}/notes`, note);

import type { Feedback, NewFeedback, PasswordChange, ProfileEdit } from '@fees/core/api/account';
import type { Page } from '@fees/core/api/common';
import { rootApi } from './http';

export const saveProfile = (body: ProfileEdit): Promise<void> => rootApi.patch('/me', body);
export const savePassword = (body: PasswordChange): Promise<void> =>
  rootApi.put('/me/password', body);
export const deleteAccount = (): Promise<void> => rootApi.delete('/me');
export const listFeedback = (cursor?: string): Promise<Page<Feedback>> =>
  rootApi.get('/feedback', { cursor });
export const sendFeedback = (body: NewFeedback): Promise<Feedback> =>
  rootApi.post('/feedback', body);

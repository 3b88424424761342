import type { Institute, InstituteEdit } from '@fees/core/api/institutes';
import type { Api } from './http';

export const getSettings = (api: Api): Promise<Institute> => api.get('');
export const saveSettings = (api: Api, edit: InstituteEdit): Promise<Institute> =>
  api.patch('', edit);
export const requestDeletion = (api: Api, name: string): Promise<Institute> =>
  api.post('/deletion', { name });
export const cancelDeletion = (api: Api): Promise<Institute> => api.delete('/deletion');

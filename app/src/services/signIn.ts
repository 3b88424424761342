import type {
  codeCheck,
  codeRequest,
  Me,
  passwordSignIn,
  registration,
  ServerInfo,
  session,
} from '@fees/core/api/auth';
import type { Institute, NewInstitute } from '@fees/core/api/institutes';
import type { z } from 'zod';
import { rootApi } from './http';

export type Session = z.output<typeof session>;

export const fetchServerInfo = (): Promise<ServerInfo> => rootApi.get('/server');
export const fetchMe = (): Promise<Me> => rootApi.get('/me');
export const requestCode = (body: z.output<typeof codeRequest>): Promise<void> =>
  rootApi.post('/auth/code', body);
export const verifyCode = (body: z.output<typeof codeCheck>): Promise<Session> =>
  rootApi.post('/auth/verify', body);
export const checkPassword = (body: z.output<typeof passwordSignIn>): Promise<Session> =>
  rootApi.post('/auth/password', body);
export const register = (body: z.output<typeof registration>): Promise<Session> =>
  rootApi.post('/auth/register', body);
export const openSample = (): Promise<Session> => rootApi.post('/demo/sample-session');
export const createInstitute = (body: NewInstitute): Promise<Institute> =>
  rootApi.post('/institutes', body);

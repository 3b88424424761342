import type { ServerInfo } from '@fees/core/api/auth';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClientState } from '../redux/store';
import { startSession } from '../services/session';
import {
  checkPassword,
  fetchServerInfo,
  openSample,
  register,
  requestCode,
  verifyCode,
  type Session,
} from '../services/signIn';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  const serverUrl = useClientState((state) => state.session.serverUrl);
  return useQuery({
    queryKey: ['server', serverUrl],
    queryFn: fetchServerInfo,
    enabled: serverUrl !== '',
  });
}

type Action<Body> = (body: Body) => Promise<void>;

function useWayIn<Body>(ask: (body: Body) => Promise<Session>): Action<Body> {
  return useMutation({ mutationFn: async (body: Body) => startSession((await ask(body)).token) })
    .mutateAsync;
}

export const useCodeRequest = (): typeof requestCode =>
  useMutation({ mutationFn: requestCode }).mutateAsync;
export const useCodeSignIn = (): Action<Parameters<typeof verifyCode>[0]> => useWayIn(verifyCode);
export const usePasswordSignIn = (): Action<Parameters<typeof checkPassword>[0]> =>
  useWayIn(checkPassword);
export const useRegistration = (): Action<Parameters<typeof register>[0]> => useWayIn(register);
export const useSampleSignIn = (): Action<void> => useWayIn(openSample);

import { SERVER_TIME_HEADER, type ErrorAnswer } from '@fees/core/api/common';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/network';
import { i18n } from '../i18n';
import { connectivity } from '../platform/connectivity';
import { store } from '../redux/store';
import { ApiError } from './ApiError';
import { ME_KEY, queryClient } from './queryClient';
import { serverClock } from './serverClock';

export const http = create({ timeout: REQUEST_TIMEOUT_MS });

const noAnswer = (code: 'offline' | 'timeout'): ApiError =>
  new ApiError(0, { code, message: i18n.t(`common.errors.${code}`) });

function readClock(answer: AxiosResponse): void {
  const time: unknown = answer.headers[SERVER_TIME_HEADER];
  if (typeof time === 'string') serverClock.set(time);
}

function explain(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorAnswer> | undefined>(error)) return error;
  const { response, config } = error;
  if (!response) {
    connectivity.recheck();
    return noAnswer(error.code === 'ECONNABORTED' ? 'timeout' : 'offline');
  }
  readClock(response);
  // The sign-in or a permission may be gone. The account's own query finds out, and acts on it.
  if ([401, 403].includes(response.status) && config?.url !== '/api/me') {
    void queryClient.invalidateQueries({ queryKey: ME_KEY }, { cancelRefetch: false });
  }
  return new ApiError(
    response.status,
    response.data?.error ?? { code: 'unexpected', message: i18n.t('common.errors.server') },
  );
}

async function send<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  if (!onlineManager.isOnline()) throw noAnswer('offline');
  const { token, serverUrl } = store.getState().session;
  try {
    const answer = await http.request<Answer>({
      ...request,
      baseURL: serverUrl,
      headers: { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    readClock(answer);
    return answer.data;
  } catch (error) {
    throw explain(error);
  }
}

type Call = <Answer = void>(
  path: string,
  payload?: unknown,
  config?: AxiosRequestConfig,
) => Promise<Answer>;

/** The payload is the query string for `get`, and the body for the rest. */
export type Api = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

function apiAt(prefix: string): Api {
  const withBody =
    (method: string): Call =>
    (path, data = {}, config = {}) =>
      send({ method, url: prefix + path, data, ...config });
  return {
    get: (path, params, config) => send({ method: 'get', url: prefix + path, params, ...config }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
  };
}

export const rootApi = apiAt('/api');
export const instituteApi = (instituteId: string): Api => apiAt(`/api/institutes/${instituteId}`);

import { SERVER_TIME_HEADER } from '@fees/core/api/common';
import { AxiosError } from 'axios';
import { http } from '../services/http';

class Refusal {
  constructor(
    readonly status,
    readonly error,
  ) {}
}

export const refusal = (status, message, fields?) =>
  new Refusal(status, { code: 'refused', message, fields });
export const page = (items, rest = {}) => ({ items, nextCursor: null, ...rest });

/**
 * Answers the app's calls from a table such as `{ 'GET I/students/:id': student }`, where `I` is
 * the institute's path. An answer is a value, a `refusal`, or a function of the call giving either.
 */
export function fakeServer(routes, now) {
  const calls = [];
  const matches = (route, call) =>
    new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(call.route);

  http.defaults.adapter = async (config) => {
    const path = config.url.replace(/^\/api\/institutes\/[^/]+/, 'I');
    const call = {
      route: `${config.method.toUpperCase()} ${path}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
    };
    calls.push(call);
    const route =
      call.route in routes ? call.route : Object.keys(routes).find((each) => matches(each, call));
    const entry = route ? routes[route] : refusal(404, `The test has no answer for ${call.route}.`);
    const answer = typeof entry === 'function' ? await entry(call) : entry;
    const response = {
      config,
      headers: { [SERVER_TIME_HEADER]: now },
      status: 200,
      statusText: '',
      data: answer,
    };
    if (!(answer instanceof Refusal)) return response;
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
      ...response,
      status: answer.status,
      data: { error: answer.error },
    });
  };

  return { sent: (route) => calls.filter((call) => matches(route, call)) };
}

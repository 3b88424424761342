import http from 'node:http';
import https from 'node:https';

const LONGEST_ANSWER = 64 * 1024;

export interface Outgoing {
  url: URL;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export type Exchange =
  { status: number; text: string } | { fault: string; timedOut: boolean; connected: boolean };

/**
 * One request on a connection of its own, following no redirect. Unlike `fetch`, this tells whether
 * the connection ever opened, which decides whether the text can safely be tried again.
 */
export function exchange(outgoing: Outgoing, timeoutMs: number): Promise<Exchange> {
  const { url, method, headers, body } = outgoing;
  const secure = url.protocol === 'https:';
  const signal = AbortSignal.timeout(timeoutMs);
  return new Promise((resolve) => {
    let connected = false;
    const fail = ({ code = 'unknown' }: NodeJS.ErrnoException): void =>
      resolve({ fault: code, timedOut: signal.aborted, connected });
    (secure ? https : http)
      .request(url, { method, headers, signal, agent: false }, (answer) => {
        let text = '';
        answer
          .setEncoding('utf8')
          .on('data', (more: string) => (text = (text + more).slice(0, LONGEST_ANSWER)))
          .on('end', () => resolve({ status: answer.statusCode ?? 0, text }))
          .on('error', fail);
      })
      .on('socket', (socket) =>
        socket.once(secure ? 'secureConnect' : 'connect', () => (connected = true)),
      )
      .on('error', fail)
      .end(body);
  });
}

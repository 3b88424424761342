import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A gateway on a free port of this machine, for one test. `answer` gets Node's response. */
export async function listeningGateway(answer = (response, _seen) => response.end('OK')) {
  const seen = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const query = Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams);
    seen.push({ method, headers, query, url: request.url, body: await text(request) });
    answer(response, seen.at(-1));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  onTestFinished(close);
  return { url: `http://127.0.0.1:${server.address().port}/send`, seen, close };
}

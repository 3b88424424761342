import { EventEmitter, once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Site } from './site';

/** Gives the site an SMS provider on this machine, which notes each text and answers a little later. */
export async function addProvider(site: Site, answerMs: number) {
  const arrivals = new EventEmitter();
  const provider = {
    texts: [] as { to: string; body: string }[],
    nextTextTo: (phone: string) => once(arrivals, phone, { signal: AbortSignal.timeout(90_000) }),
  };
  const server = createServer((request, response) => {
    const { to, body } = Object.fromEntries(new URL(request.url, 'http://provider').searchParams);
    provider.texts.push({ to, body });
    arrivals.emit(to);
    setTimeout(() => response.end('accepted'), answerMs);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const url = `http://127.0.0.1:${server.address().port}/send`;
  const sms = { url, method: 'GET', query: { to: '{to}', body: '{body}' } };
  site.env.GATEWAY_FILE = join(site.folder, 'gateway.json');
  writeFileSync(site.env.GATEWAY_FILE, JSON.stringify({ sms }));
  return provider;
}

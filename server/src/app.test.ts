import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from './app';
import { readConfig } from './config';
import { createLog } from './log';
import { ROUTES } from './routes';
import { useTestServer } from './testing/server';

const server = useTestServer();

/** The app as `npm start` builds it, on the test's database. */
async function realApp(env = {}, services = {}) {
  const config = readConfig(env);
  const app = await buildApp({ ...server.services, demo: false, config, ...services }, ROUTES);
  onTestFinished(() => app.close());
  return app;
}

async function statusesFor(app, forwardedAddresses) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    const answer = await app.inject({ url: '/api/me', headers: { 'x-forwarded-for': address } });
    statuses.push(answer.statusCode);
  }
  return statuses;
}

describe('limits', () => {
  const THREE_ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

  test('past the request rate, the answer says how long to wait, and health still answers', async () => {
    const app = await realApp({ REQUESTS_PER_MINUTE: '1' });
    await app.inject('/api/server');
    const refused = await app.inject('/api/server');
    expect(refused.statusCode).toBe(429);
    expect(refused.json().error.message).toMatch(/^Too many requests. Try again in \d+ \w+\.$/);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await app.inject('/api/health')).statusCode).toBe(204);
  });

  test('a forwarded address is ignored unless the proxy is named', async () => {
    const direct = await realApp({ REQUESTS_PER_MINUTE: '2' });
    expect(await statusesFor(direct, THREE_ADDRESSES)).toEqual([401, 401, 429]);
    const otherProxy = await realApp({ REQUESTS_PER_MINUTE: '2', TRUST_PROXY: '10.0.0.0/8' });
    expect(await statusesFor(otherProxy, THREE_ADDRESSES)).toEqual([401, 401, 429]);
    const proxied = await realApp({ REQUESTS_PER_MINUTE: '2', TRUST_PROXY: '127.0.0.1' });
    expect(await statusesFor(proxied, THREE_ADDRESSES)).toEqual([401, 401, 401]);
  });

  test('the demo has no request rate', async () => {
    const app = await realApp({ REQUESTS_PER_MINUTE: '2' }, { demo: true });
    expect(await statusesFor(app, THREE_ADDRESSES)).toEqual([401, 401, 401]);
  });

  test('a body over a megabyte is refused', async () => {
    const body = { phone: '9'.repeat(1024 * 1024) };
    expect(await server.stranger.call('POST', '/api/auth/code', body)).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large' } },
    });
  });

  test('a malformed address gets an error of the usual shape', async () => {
    expect(await server.stranger.call('GET', '/api/institutes/%E0%A4/students')).toMatchObject({
      status: 422,
      body: { error: { code: 'unreadable' } },
    });
  });
});

test('security headers are on, and leave plain HTTP usable', async () => {
  const { headers } = await server.stranger.call('GET', '/api/server');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await server.stranger.get('/api/docs/json');
  for (const { path, method, summary } of ROUTES) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation?.summary, `${method} ${path}`).toBe(summary);
  }
  expect(paths['/api/me'].get.security).toEqual([{ token: [] }]);
});

test('the web build is served compressed, cached by name, and at every screen address', async () => {
  const WEB_DIR = mkdtempSync(join(tmpdir(), 'fees-web-'));
  onTestFinished(() => rmSync(WEB_DIR, { recursive: true }));
  mkdirSync(join(WEB_DIR, '_expo'));
  writeFileSync(join(WEB_DIR, 'index.html'), 'the page');
  writeFileSync(join(WEB_DIR, '_expo/index-1.js'), 'the code');
  writeFileSync(join(WEB_DIR, '_expo/index-1.js.br'), brotliCompressSync('the code'));
  const app = await realApp({ WEB_DIR });

  const code = await app.inject({ url: '/_expo/index-1.js', headers: { 'accept-encoding': 'br' } });
  expect(code.headers['content-encoding']).toBe('br');
  expect(code.headers['cache-control']).toContain('immutable');
  for (const url of ['/', '/students', '/dues/2027-03.a1']) {
    const page = await app.inject(url);
    expect([page.statusCode, page.body, page.headers['cache-control']]).toEqual([
      200,
      'the page',
      'no-cache',
    ]);
  }
  for (const url of ['/_expo/index-0.js', '/api/nothing']) {
    expect((await app.inject(url)).statusCode).toBe(404);
  }
});

test('the log holds no token, password, search or full phone number', async () => {
  const lines = [];
  const log = createLog('debug', { write: (line) => lines.push(line) });
  const app = await realApp({}, { log });
  const owner = await server.owner();
  const payload = { name: 'Meera', email: 'meera@example.com', password: 'a sample secret' };
  await app.inject({ method: 'POST', url: '/api/auth/register', payload });
  await app.inject({
    url: `/api/institutes/${owner.instituteId}?search=9876543210`,
    headers: { authorization: `Bearer ${owner.token}` },
  });
  const client = { password: 'a sample secret' };
  log.error({ err: Object.assign(new Error('Refused +919876543210'), { client }) });

  expect(lines.map((line) => JSON.parse(line).msg)).toEqual([
    'Answered.',
    'Answered.',
    'Refused …3210',
  ]);
  for (const secret of [owner.token, payload.password, '9876543210']) {
    expect(lines.join()).not.toContain(secret);
  }
});

test.each([
  ['PORT', 'eighty'],
  ['HOST', 'http://localhost'],
  ['DATABASE_URL', 'mysql://fees:hunter2@localhost/fees'],
  ['TRUST_PROXY', 'true'],
  ['BACKUP_DAYS', '0'],
  ['SIGN_UP_OPEN', 'perhaps'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}: must`);
  expect(() => readConfig({ [name]: value })).not.toThrow('hunter2');
});

import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { ApiClient, createOwner } from '../../scripts/api-client';
import { withFileSizeLimit } from '../../scripts/server-process';
import { ROOT } from '../../scripts/shell.js';
import { booksOf, smallInstitute } from './support/books';
import { eventually, Site } from './support/site';

test('what was entered is there after a restart, and the demo is not', async () => {
  const site = new Site();
  const first = await site.serve();
  const { owner } = await smallInstitute(first.url);
  const books = await booksOf(owner);
  expect(books.dashboards[0]).toMatchObject({ collected: 750_050, pending: 199_950 });
  expect(await first.stop()).toBe(0);

  const second = await site.serve();
  expect(await booksOf(owner.at(second.url))).toEqual(books);
  expect((await new ApiClient(second.url).fetch('POST', '/api/demo/reset', {})).status).toBe(404);
});

test('SIGTERM lets a payment that is still arriving finish', async () => {
  const site = new Site();
  const server = await site.serve();
  const owner = await createOwner(server.url);
  const student = await owner.addStudent((await owner.addPlan()).id);
  const slow = request(`${owner.url}/payments/slow`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await eventually(server.output).toContain('Stopping');
  slow.end(
    JSON.stringify({ studentId: student.id, amount: 100, paidOn: '2027-03-01', method: 'cash' }),
  );
  const [answer] = await once(slow, 'response');
  expect(answer.resume().statusCode).toBeLessThan(300);
  expect(await stopped).toBe(0);

  const payments = await owner.at((await site.serve()).url).list('/payments?month=2027-03');
  expect(payments).toMatchObject([{ id: 'slow' }]);
});

test('a signal sent to `npm start` reaches the server', async () => {
  const site = new Site();
  const npmStart = `cd "$0" && exec npm start -- --api-only`;
  const server = await site.serve({ DATA_DIR: site.dataDir, npm_config_update_notifier: 'false' }, [
    'sh',
    '-c',
    npmStart,
    ROOT,
  ]);
  expect((await fetch(server.url)).status).toBe(404);
  server.child.kill('SIGTERM');
  await eventually(server.output).toContain('Stopped.');
});

test('a server that cannot start says why in one line', async () => {
  const site = new Site();
  const refusal = async (env) => {
    const { status, output } = await site.run(['serve'], env);
    expect(status).toBe(1);
    return output;
  };
  expect(await refusal({ PORT: '70000' })).toMatch(/^A setting is wrong. PORT: .*65535$/);
  const PORT = new URL((await site.serve()).url).port;
  expect(await refusal({ PORT })).toMatch(/^Cannot listen on .* PORT \d+\. .*already in use.*$/);
  mkdirSync(`${site.folder}/other`);
  writeFileSync(`${site.folder}/other/fees.sqlite`, 'These are my notes.');
  expect(await refusal({ DATA_DIR: 'other' })).toMatch(
    /^The database in DATA_DIR .* not a database$/,
  );
});

test('when the disk takes no more, payments are refused clearly and none is half saved', async () => {
  const site = new Site({ NIGHTLY_BACKUPS: 'false' });
  const roomy = await site.serve();
  const { owner, students } = await smallInstitute(roomy.url);
  await roomy.stop();
  const cramped = await site.serve({}, withFileSizeLimit(1024));
  const payment = { studentId: students[0].id, amount: 100, paidOn: '2027-03-01', method: 'cash' };

  let saved = -1;
  let answer;
  do answer = await owner.at(cramped.url).fetch('PUT', `/payments/p${++saved}`, payment);
  while (answer.ok && saved < 500);
  expect(answer.status).toBe(503);
  expect((await answer.json()).error.message).toContain('disk is full');
  const collected = 750_050 + saved * 100;
  expect(await owner.at(cramped.url).get('/dashboard')).toMatchObject({ collected });
  await cramped.stop();

  const mended = owner.at((await site.serve()).url);
  await mended.put(`/payments/p${saved}`, payment);
  expect(await mended.get('/dashboard')).toMatchObject({ collected: collected + 100 });
  await site.command('verify');
});

import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { ApiClient, createOwner } from '../../scripts/api-client';
import { smallInstitute } from './support/books';
import { refusal, Site } from './support/site';

async function running() {
  const site = new Site();
  const { url } = await site.serve();
  const owner = await createOwner(url);
  return { site, url, owner, user: new ApiClient(url, owner.token) };
}

test("the operator sets a second institute's plan and approval while the server runs", async () => {
  const { site, url } = await running();
  const second = await createOwner(url, { name: 'Second Classes' });
  const listed = async () => (await site.command('institutes')).split('\n')[1];
  expect(await listed()).toMatch(new RegExp(`^${second.instituteId} +free +not approved`));

  await site.command('set-tier', second.instituteId, 'pro');
  await site.command('approve', second.instituteId);
  expect(await second.get('')).toMatchObject({ planTier: 'pro', studentLimit: null });
  expect(await listed()).toMatch(/pro +approved .* Second Classes$/);
  await site.command('approve', second.instituteId, '--revoke');
  expect(await listed()).toContain('not approved');

  expect(await site.run(['set-tier', second.instituteId, 'gold'])).toEqual(
    refusal('free, standard'),
  );
  expect(await site.run(['approve', 'Second Classes'])).toEqual(refusal('lists the ids'));
  expect(await site.run(['approve'])).toEqual(refusal('Usage: coaching-fees approve <institute>'));
  expect(await site.run(['aprove'])).toEqual(refusal('There is no command "aprove"'));
});

test('a reset password replaces the old one and ends every sign-in', async () => {
  const { site, owner, user } = await running();
  const { email, password: old } = owner.account;
  const signIn = async (password) =>
    (await user.fetch('POST', '/api/auth/password', { email, password })).status;
  const fresh = await site.command('reset-password', email.toUpperCase());
  expect([await signIn(old), await signIn(fresh)]).toEqual([401, 200]);
  expect((await user.fetch('GET', '/api/me')).status).toBe(401);
  expect(await site.run(['reset-password', 'nobody@example.com'])).toEqual(refusal('No account'));
});

test('feedback is listed as plain text, and its answer reaches the writer', async () => {
  const { site, user } = await running();
  const { id } = await user.post('/api/feedback', { text: 'Please add\u001b[2J\nTamil.' });
  expect(await site.command('feedback')).toMatch(
    new RegExp(`^${id} .*\n  Please add \\[2J Tamil.$`),
  );
  await site.command('answer', id, 'It is planned.');
  expect(await user.list('/api/feedback')).toMatchObject([
    { status: 'answered', answer: 'It is planned.' },
  ]);
  expect(await site.command('feedback')).toBe('No message is waiting.');
  expect(await site.command('feedback', '--all')).toContain('Answer: It is planned.');
});

test('verify fails, and names the student, when a stored figure is wrong', async () => {
  const { site, url } = await running();
  await smallInstitute(url);
  new Database(join(site.dataDir, 'fees.sqlite')).exec('update students set credit = 0').close();
  expect(await site.run(['verify'])).toEqual(refusal('Student 3'));
});

import { beforeEach, expect, test } from 'vitest';
import { Client, Member } from '../testing/client';
import { useTestServer } from '../testing/server';

const PHONE = '+919812345678';
const EMAIL = 'teacher@example.com';

const server = useTestServer();
let owner;
beforeEach(async () => {
  owner = await server.owner();
});

const invite = (contact, permissions = ['attendance']) =>
  owner.post('/invites', { contact, permissions });
const answer = (user, { id }, verb, body = {}) =>
  user.call('POST', `/api/invites/${id}/${verb}`, body);
const accept = async (user, sent, code) => (await answer(user, sent, 'accept', { code })).status;
const asMember = (user) => new Member(server, user.token, owner.instituteId);
const accessStatus = async (user) => (await asMember(user).call('GET', '/activity')).status;
const sentences = async () => (await owner.all('/activity')).map(({ detail }) => detail).reverse();

async function register(email) {
  const { token } = await server.stranger.post('/api/auth/register', {
    name: 'Sample Teacher',
    email,
    password: 'a sample password',
  });
  return new Client(server.app, token);
}

test('a phone invite is for whoever verifies that phone', async () => {
  const sent = await invite('098123-45678', ['students', 'attendance', 'students']);
  expect(sent).toMatchObject({ inviteContact: PHONE, status: 'invited', code: null });
  const other = await server.signIn('+919800000001');
  expect((await other.get('/api/me')).invites).toEqual([]);
  expect(await accept(other, sent)).toBe(404);
  expect((await answer(other, sent, 'decline')).status).toBe(404);

  const staff = await server.signIn(PHONE);
  expect((await staff.get('/api/me')).invites).toMatchObject([
    { instituteName: 'Sample Classes', permissions: ['attendance', 'students'], needsCode: false },
  ]);
  expect(await accessStatus(staff)).toBe(404);
  expect([await accept(staff, sent), await accept(staff, sent)]).toEqual([200, 200]);
  expect(await staff.get('/api/me')).toMatchObject({
    invites: [],
    memberships: [{ role: 'staff' }],
  });
  expect(await accept(other, sent)).toBe(404);
  expect((await sentences()).slice(1)).toEqual([
    'Invited +91 98123 45678, with access to attendance and students.',
    '+91 98123 45678 joined the team.',
  ]);
});

test('an email invite needs both the address and its latest code', async () => {
  const first = await invite(' Teacher@Example.com');
  const sent = await invite(EMAIL);
  expect(await owner.all('/team')).toHaveLength(1);
  const stored = await server.db.selectFrom('memberships').selectAll().execute();
  expect(JSON.stringify([stored, await owner.all('/team'), await sentences()])).not.toContain(
    sent.code,
  );

  const staff = await register(EMAIL);
  expect((await staff.get('/api/me')).invites[0].needsCode).toBe(true);
  expect(await accept(staff, sent)).toBe(422);
  expect(await accept(staff, sent, first.code)).toBe(422);
  expect(await accept(await register('other@example.com'), sent, sent.code)).toBe(404);
  expect(await accept(staff, sent, `${sent.code.slice(0, 4)} ${sent.code.slice(4)}`)).toBe(200);
  expect(await owner.all('/team')).toMatchObject([{ name: 'Sample Teacher', status: 'active' }]);
});

test('an invite code allows ten tries an hour', async () => {
  const sent = await invite(EMAIL);
  const staff = await register(EMAIL);
  for (let tries = 0; tries < 10; tries++) expect(await accept(staff, sent, '1')).toBe(422);
  expect(await accept(staff, sent, sent.code)).toBe(429);
  await server.moveTo('2027-03-01 09:00');
  expect(await accept(staff, sent, sent.code)).toBe(200);
});

test('a declined or cancelled invite is gone', async () => {
  const staff = await server.signIn(PHONE);
  const declined = await invite(PHONE);
  await answer(staff, declined, 'decline');
  expect(await accept(staff, declined)).toBe(404);
  const cancelled = await invite(PHONE);
  await owner.delete(`/team/${cancelled.id}`);
  expect(await accept(staff, cancelled)).toBe(404);
  expect(await owner.all('/team')).toEqual([]);
});

test('a change or revocation holds from the next call, until a new invite', async () => {
  const student = await owner.addStudent();
  const sent = await invite(PHONE, ['payments']);
  const staff = asMember(await server.signIn(PHONE));
  await accept(staff, sent);
  await staff.pay(student, 100);

  await owner.patch(`/team/${sent.id}`, { permissions: ['attendance'] });
  await expect(staff.pay(student, 100)).rejects.toThrow(/403/);
  await owner.delete(`/team/${sent.id}`);
  expect(await accessStatus(staff)).toBe(403);
  expect(await accept(staff, sent)).toBe(404);
  expect((await staff.get('/api/me')).memberships).toEqual([]);

  expect(await accept(staff, await invite(PHONE))).toBe(200);
  expect(await accessStatus(staff)).toBe(200);
  expect(await owner.all('/team')).toMatchObject([
    { status: 'active', permissions: ['attendance'] },
  ]);
});

test('someone revoked under their phone can come back under their email', async () => {
  const staff = await server.signIn(PHONE);
  await staff.put('/api/me/password', { email: EMAIL, password: 'a sample password' });
  const [byPhone, byEmail] = [await invite(PHONE), await invite(EMAIL)];
  await accept(staff, byPhone);
  expect(await accept(staff, byEmail, byEmail.code)).toBe(409);
  await owner.delete(`/team/${byPhone.id}`);
  expect(await accept(staff, byEmail, byEmail.code)).toBe(200);
  expect(await owner.all('/team')).toMatchObject([{ inviteContact: EMAIL, status: 'active' }]);
});

test('bad invites are refused with the cause, and the owner cannot be changed', async () => {
  const { user, memberships } = await owner.get('/api/me');
  await expect(invite('teacher@')).rejects.toThrow(/422.*mobile number, or an email/);
  await expect(invite(PHONE, ['settings'])).rejects.toThrow(/422.*Choose from payments/);
  await expect(invite(user.phone)).rejects.toThrow(/409.*already on your team/);
  const own = `/team/${memberships[0].id}`;
  await expect(owner.delete(own)).rejects.toThrow(/403/);
  await expect(owner.patch(own, { permissions: [] })).rejects.toThrow(/403/);
});

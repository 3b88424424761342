import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { useTestServer } from '../testing/server';

const LOGIN = { email: 'owner@example.com', password: 'a sample password' };

const server = useTestServer();
const enter = async (way, body) =>
  new Client(server.app, (await server.stranger.post(`/api/auth/${way}`, body)).token);
const register = () => enter('register', { ...LOGIN, name: 'Sample Owner' });

test('a new password needs the current one, and signs other devices out', async () => {
  const [here, elsewhere] = [await register(), await enter('password', LOGIN)];
  const change = (currentPassword) =>
    here.put('/api/me/password', { currentPassword, password: 'the next password' });
  await expect(change(undefined)).rejects.toThrow(/422.*Enter your current password/);
  await expect(change('wrong')).rejects.toThrow(/422.*not your current password/);
  await change(LOGIN.password);

  expect((await here.patch('/api/me', { name: ' Meera  Nair ' })).user.name).toBe('Meera Nair');
  await expect(elsewhere.get('/api/me')).rejects.toThrow(/401/);
  await expect(enter('password', LOGIN)).rejects.toThrow(/401/);
  await enter('password', { ...LOGIN, password: 'the next password' });
});

test('the current password cannot be guessed without limit', async () => {
  const user = await register();
  const change = (currentPassword) =>
    user.put('/api/me/password', { currentPassword, password: 'the next password' });
  for (let tries = 0; tries < 10; tries++) await expect(change('wrong')).rejects.toThrow(/422/);
  await expect(change(LOGIN.password)).rejects.toThrow(/429/);
});

test('someone who signed in by phone can add a free email and a password', async () => {
  await register();
  const user = await server.signIn('+919812345678');
  const add = (email) => user.put('/api/me/password', { ...LOGIN, email });
  await expect(add(undefined)).rejects.toThrow(/422.*Enter the email/);
  await expect(add(LOGIN.email)).rejects.toThrow(/409/);
  await add('teacher@example.com');
  const byEmail = await enter('password', { ...LOGIN, email: 'teacher@example.com' });
  expect((await byEmail.get('/api/me')).user.phone).toBe('+919812345678');
});

test('staff can delete their account, and what they recorded stays', async () => {
  const owner = await server.owner();
  const student = await owner.addStudent();
  const staff = await server.staff(owner, ['payments']);
  await staff.patch('/api/me', { name: 'Sample Teacher' });
  await staff.post('/api/feedback', { text: 'Hello' });
  const payment = await staff.pay(student, 1000);
  await expect(owner.delete('/api/me')).rejects.toThrow(/409.*Delete my data/);
  await staff.delete('/api/me');

  await expect(staff.get('/api/me')).rejects.toThrow(/401/);
  expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(1);
  expect(await server.db.selectFrom('feedback').select('id').execute()).toEqual([]);
  expect(await owner.all('/team')).toEqual([]);
  expect(await owner.all(`/students/${student.id}/payments`)).toMatchObject([{ id: payment.id }]);
  expect((await owner.all('/activity'))[0]).toMatchObject({
    detail: 'Sample Teacher deleted their account and left the team.',
    actorName: null,
  });
});

test('feedback is private, saved once, and shows its answer', async () => {
  const [user, other] = [await register(), await server.signIn('+919812345678')];
  const first = { id: 'first', text: 'How do I print?' };
  await user.post('/api/feedback', first);
  await user.post('/api/feedback', first);
  await server.db
    .updateTable('feedback')
    .set({ status: 'answered', answer: 'Tap Share.' })
    .execute();
  await server.moveTo('2027-03-01 08:01');
  await user.post('/api/feedback', { text: 'Thank you' });

  expect(await user.all('/api/feedback')).toMatchObject([
    { text: 'Thank you', status: 'open', answer: null },
    { ...first, status: 'answered', answer: 'Tap Share.' },
  ]);
  expect(await other.all('/api/feedback')).toEqual([]);
  await expect(other.post('/api/feedback', first)).rejects.toThrow(/409/);
  await expect(user.post('/api/feedback', { text: '  ' })).rejects.toThrow(/422/);
});

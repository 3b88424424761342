import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();
const notesSeenBy = async (member, student) =>
  (await member.all(`/students/${student.id}/activity`))
    .filter(({ action }) => action === 'note.created')
    .map(({ detail }) => detail);

test('a note that may hold an amount reaches other staff only when it is shared', async () => {
  const owner = await server.owner();
  const student = await owner.addStudent();
  const [teacher, cashier] = [
    await server.staff(owner, ['students']),
    await server.staff(owner, ['payments']),
  ];
  const notes = `/students/${student.id}/notes`;
  await owner.post(notes, { text: 'Will pay 500 on Friday' });
  await owner.post(notes, { text: 'Needs a front seat', forAllStaff: true });
  await teacher.post(notes, { text: 'Did well' });

  expect(await notesSeenBy(teacher, student)).toEqual(['Did well', 'Needs a front seat']);
  expect(await notesSeenBy(cashier, student)).toHaveLength(3);
});

test('settings and the team stay out of what staff read', async () => {
  const owner = await server.owner();
  await owner.patch('', { planTier: 'pro' });
  await owner.post('/invites', { contact: 'teacher@example.com', permissions: [] });
  const staff = await server.staff(owner, ['payments', 'attendance', 'students', 'reports']);
  expect(await owner.all('/activity')).toHaveLength(3);
  expect(await staff.all('/activity')).toEqual([]);
});

test('the log pages newest first, and names who acted and on whom', async () => {
  const owner = await server.owner();
  await owner.patch('/api/me', { name: 'Sample Owner' });
  const asha = await owner.addStudent();
  await owner.addStudent({ name: 'Ravi Rao', feePlanId: asha.feePlanId });
  await server.moveTo('2027-03-06 00:00');
  await owner.post(`/students/${asha.id}/notes`, { text: 'Called the father' });

  const path = `/students/${asha.id}/activity?limit=1`;
  const first = await owner.get(path);
  const second = await owner.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { detail: 'Called the father', actorName: 'Sample Owner', studentName: 'Asha Rao' },
    { detail: expect.stringMatching(/late fee/i), actorId: null, studentName: 'Asha Rao' },
  ]);
});

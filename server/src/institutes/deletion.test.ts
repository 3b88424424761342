import { expect, test } from 'vitest';
import { fullInstitute } from '../testing/fullInstitute';
import { ist, useTestServer } from '../testing/server';
import { dumpTables, rowsMentioning } from '../testing/tables';

/** These hold no institute's records. Any other table must be filled by `fullInstitute`. */
const SHARED_TABLES = ['users', 'sessions', 'signInCodes', 'throttles', 'feedback', 'earlyReports'];

const server = useTestServer();
const request = (owner, name = 'Sample Classes') => owner.post('/deletion', { name });
const statusOf = async (member, path = '') => (await member.call('GET', path)).status;

test('no row of a deleted institute is left in any table, and others lose none', async () => {
  const { owner, ids } = await fullInstitute(server);
  const { owner: neighbour } = await fullInstitute(server);
  const { user } = await owner.get('/api/me');
  await owner.post('/api/feedback', { text: 'Goodbye' });
  await owner.patch('', { planTier: 'pro' });
  // More students than are deleted in one step.
  for (let count = 0; count < 60; count++) await owner.addStudent({ feePlanId: ids['fee-plans'] });
  await request(owner);
  await server.moveTo('2027-03-14 07:59');

  const before = await dumpTables(server.db);
  expect(Object.keys(rowsMentioning(before, owner.instituteId))).toEqual(
    Object.keys(before).filter((table) => !SHARED_TABLES.includes(table)),
  );
  await server.moveTo('2027-03-14 08:00');

  const after = await dumpTables(server.db);
  expect(
    rowsMentioning(after, owner.instituteId, user.id, user.phone, ...Object.values(ids)),
  ).toEqual({});
  expect(rowsMentioning(after, neighbour.instituteId)).toEqual(
    rowsMentioning(before, neighbour.instituteId),
  );
  expect(await statusOf(owner, '/api/me')).toBe(401);
});

test('it needs the name, and asking again does not move the date', async () => {
  const owner = await server.owner({ name: 'Meera’s Classes' });
  await expect(request(owner, 'Meera')).rejects.toThrow(/422.*Type Meera’s Classes to confirm/);
  expect((await owner.get('')).deletion).toBeNull();
  await request(owner, " meera's  classes ");
  await server.moveTo('2027-03-03 08:00');
  expect((await request(owner, 'Meera’s Classes')).deletion).toEqual({
    requestedAt: ist('2027-03-01 08:00'),
    deletesAt: ist('2027-03-08 08:00'),
  });
});

test('reminders pause while it is pending, and cancelling on the last day keeps everything', async () => {
  const owner = await server.owner();
  const student = await owner.addStudent();
  await request(owner);
  await server.moveTo('2027-03-08 07:59');
  expect(server.gateway.sent).toEqual([]);
  expect((await owner.delete('/deletion')).deletion).toBeNull();

  await server.moveTo('2027-04-02 09:00');
  expect(await owner.dues(student)).toHaveLength(3);
  expect(server.gateway.sent.at(-1).at).toBe(ist('2027-04-02 09:00'));
});

test('after 7 days it cannot be cancelled, even if the job is late', async () => {
  const owner = await server.owner();
  await request(owner);
  server.world.clock.hold(ist('2027-03-08 08:00'));
  await expect(owner.delete('/deletion')).rejects.toThrow(/409.*7 days to cancel are over/);
  await server.moveTo('2027-03-20 08:00', { outage: true });
  expect(await statusOf(owner)).toBe(401);
});

test("the owner's account stays if it belongs to another institute, and so do staff's", async () => {
  const [owner, other] = [await server.owner(), await server.owner()];
  const staff = await server.staff(owner, []);
  const contact = (await owner.get('/api/me')).user.phone;
  const invite = await other.post('/invites', { contact, permissions: [] });
  await owner.post(`/api/invites/${invite.id}/accept`);
  await request(owner);
  await server.moveTo('2027-03-08 08:00');

  expect(await statusOf(owner)).toBe(404);
  expect((await owner.get('/api/me')).memberships).toMatchObject([
    { instituteId: other.instituteId },
  ]);
  expect((await staff.get('/api/me')).memberships).toEqual([]);
});

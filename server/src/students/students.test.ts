import { beforeEach, expect, test } from 'vitest';
import { Member } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();
let owner;
beforeEach(async () => {
  owner = await server.owner();
});

const names = async (query, member = owner) =>
  (await member.all(`/students?${query}`)).map(({ name }) => name);

test('search takes a name, payer or phone as typed', async () => {
  await owner.addStudent();
  await owner.addStudent({ name: 'Élan 100%', payerName: 'सीमा', payerPhone: '9000011111' });
  const found = (typed) => names(`search=${encodeURIComponent(typed)}`);
  for (const typed of ['rao ASHA', 'meena', '098765-43210', '+91 98765 432', '९८७६५'])
    expect(await found(typed)).toEqual(['Asha Rao']);
  for (const typed of ['élan', '%', 'सीमा']) expect(await found(typed)).toEqual(['Élan 100%']);
  expect(await found('_')).toEqual([]);
});

test('each fee status filter lists the students who show that status', async () => {
  const add = (name) => owner.addStudent({ name });
  await add('pending');
  await owner.pay(await add('partial'), 100);
  await owner.pay(await add('paid'), 1500);
  await owner
    .addStudent({ name: 'archived' })
    .then(({ id }) => owner.post(`/students/${id}/archive`));
  for (const status of ['pending', 'partial', 'paid'])
    expect(await owner.all(`/students?feeStatus=${status}`)).toMatchObject([
      { name: status, feeStatus: status },
    ]);
  expect(await names('status=archived')).toEqual(['archived']);
  await server.moveTo('2027-03-10 09:30');
  expect(await names('feeStatus=overdue')).toEqual(['partial', 'pending']);
  expect(await names('feeStatus=partial')).toEqual([]);
});

test('without payments there is no amount, and no filter that tells who owes', async () => {
  await owner.addStudent();
  const invite = await owner.post('/invites', {
    contact: '+919812345678',
    permissions: ['students'],
  });
  const user = await server.signIn('+919812345678');
  await user.post(`/api/invites/${invite.id}/accept`);
  const staff = new Member(server, user.token, owner.instituteId);
  expect(JSON.stringify([await staff.get('/students'), await staff.get('/roster')])).not.toMatch(
    /balance|feeStatus|credit|discount|overdue/,
  );
  expect((await staff.call('GET', '/students?feeStatus=paid')).status).toBe(403);
});

test('correcting a phone clears the flag and frees the blocked reminders', async () => {
  const { id, phoneValid } = await owner.addStudent({ payerPhone: '12345' });
  const queued = async () =>
    (
      await server.services.db
        .selectFrom('reminders')
        .select('status')
        .where('studentId', '=', id)
        .execute()
    ).map(({ status }) => status);
  expect(phoneValid).toBe(false);
  await server.db
    .updateTable('reminders')
    .set({ status: 'blocked', reason: 'invalid_phone' })
    .execute();
  expect(await owner.patch(`/students/${id}`, { payerPhone: '98765 43210' })).toMatchObject({
    name: 'Asha Rao',
    phoneValid: true,
    payerPhone: '+919876543210',
  });
  expect(await queued()).toEqual(['queued']);
});

test('a student can be deleted only while they have no payment', async () => {
  const [paid, unpaid] = [await owner.addStudent(), await owner.addStudent({ name: 'Ravi' })];
  await owner.pay(paid, 100);
  expect((await owner.call('DELETE', `/students/${paid.id}`)).body.error.code).toBe(
    'student_has_payments',
  );
  await owner.delete(`/students/${unpaid.id}`);
  expect(await names('status=active')).toEqual(['Asha Rao']);
});

test('the limit holds for two adds at once, and for a restore', async () => {
  const { id, feePlanId, startDate } = await owner.addStudent();
  await owner.post(`/students/${id}/archive`);
  for (let count = 0; count < 49; count++) await owner.addStudent({ feePlanId });
  const add = () => owner.call('POST', '/students', { name: 'Last', feePlanId, startDate });
  expect((await Promise.all([add(), add()])).map(({ status }) => status).sort()).toEqual([
    201, 409,
  ]);
  expect((await owner.call('POST', `/students/${id}/restore`, {})).status).toBe(409);
  const first = await owner.get('/students?limit=30');
  const rest = await owner.get(`/students?cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...rest.items].map((one) => one.id)).size).toBe(50);
});

import { expect, test } from 'vitest';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();
const reserved = useTestServer({ OWNERS_CHOOSE_TIER: 'false' });
const NEW = { id: 'mine', name: 'Sunrise', senderName: 'Sunrise', timeZone: 'Asia/Calcutta' };

test('creating an institute twice with one id makes one, with the defaults', async () => {
  const user = await server.signIn('+919812345678');
  const [first, second] = await Promise.all([1, 2].map(() => user.post('/api/institutes', NEW)));
  expect(second).toEqual(first);
  expect(first).toMatchObject({
    currency: 'INR',
    reminderHour: 9,
    planTier: 'free',
    studentLimit: 50,
    deletion: null,
  });
  expect((await user.get('/api/me')).memberships).toHaveLength(1);
  const other = await server.signIn('+919800000001');
  await expect(other.post('/api/institutes', NEW)).rejects.toThrow(/409/);
});

test('a change is logged in words, and moves what is queued', async () => {
  const owner = await server.owner();
  await owner.addStudent();
  await owner.patch('', { reminderHour: 18, reminderChannel: 'sms', name: 'Sample Classes' });
  expect((await owner.all('/activity'))[0].detail).toBe(
    'Changed the reminder send time to 6:00 PM, the reminder channel to SMS.',
  );
  const queued = server.db.selectFrom('reminders').select('sendAt').where('status', '=', 'queued');
  expect(await queued.execute()).toEqual([{ sendAt: ist('2027-03-02 18:00') }]);
});

test('bad settings are refused with the cause', async () => {
  const owner = await server.owner();
  await owner.addStudent();
  await expect(owner.patch('', { timeZone: 'India' })).rejects.toThrow(/422.*not known/);
  await expect(owner.patch('', { reminderHour: 24 })).rejects.toThrow(/422.*0 to 23/);
  await expect(owner.patch('', { currency: 'USD' })).rejects.toThrow(/409.*cannot change/);
});

test('a lower plan blocks new students, but never billing', async () => {
  const owner = await server.owner({ planTier: 'standard' });
  const { id: feePlanId } = await owner.addPlan();
  let last;
  for (let count = 0; count < 51; count++) last = await owner.addStudent({ feePlanId });
  expect(await owner.patch('', { planTier: 'free' })).toMatchObject({
    activeStudents: 51,
    studentLimit: 50,
  });
  await expect(owner.addStudent({ feePlanId })).rejects.toThrow(
    /Upgrade plan or archive a student/,
  );
  await server.moveTo('2027-03-02 00:00');
  expect(await owner.dues(last)).toHaveLength(2);
});

test('the operator can reserve the choice of plan', async () => {
  await expect(reserved.owner({ planTier: 'pro' })).rejects.toThrow(/403/);
  const owner = await reserved.owner();
  await expect(owner.patch('', { planTier: 'pro' })).rejects.toThrow(/403.*operator sets the plan/);
  expect(await owner.patch('', { planTier: 'free', name: 'Renamed' })).toMatchObject({
    name: 'Renamed',
    canChooseTier: false,
  });
});

test('the daily summary follows a new reminder hour from the first day', async () => {
  const owner = await server.owner();
  await owner.addStudent();
  await owner.patch('', { reminderHour: 18 });
  await server.moveTo('2027-03-01 23:00');
  expect(await owner.all('/alerts')).toMatchObject([{ at: ist('2027-03-01 18:10') }]);
});

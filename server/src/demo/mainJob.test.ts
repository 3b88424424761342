import { describe, expect, it } from 'vitest';
import { addDays } from '@fees/core/calendar';
import { verifyLedgers } from '../operator/verify';
import { Client, Member, rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();

describe.each(['01', '05', '06', '31'])(
  'the main job, begun on day %s of a month',
  (dayOfMonth) => {
    async function begin() {
      await server.reset(`2027-03-${dayOfMonth} 08:00`);
      const owner = await server.owner();
      expect(await owner.get('/dashboard')).toMatchObject({
        collected: 0,
        pending: 0,
        overdue: 0,
        next7Days: 0,
      });
      const student = await owner.addStudent();
      const dues = await owner.dues(student);
      expect(dues).toMatchObject([
        { amount: rupees(1500), dueDate: '2027-03-05', status: 'pending' },
      ]);
      const remindersOfDue = async () =>
        (await owner.all('/reminders')).filter(({ dueId }) => dueId === dues[0].id);
      return { owner, student, payBy: dues[0].payBy, remindersOfDue };
    }

    it('takes a part payment, then adds the late fee once', async () => {
      const { owner, student, payBy } = await begin();
      await owner.pay(student, 1000);
      expect((await owner.dues(student))[0].status).toBe('partial');
      expect(await owner.get('/dashboard')).toMatchObject({
        collected: rupees(1000),
        pending: rupees(500),
      });
      for (const days of [1, 9]) {
        await server.moveTo(`${addDays(payBy, days)} 00:00`);
        expect((await owner.dues(student))[0]).toMatchObject({
          status: 'overdue',
          lateFeeApplied: rupees(100),
          unsettled: rupees(600),
        });
      }
    });

    it('sends the reminder three days before, at the hour', async () => {
      const { payBy, remindersOfDue } = await begin();
      await server.moveTo(`${addDays(payBy, -3)} 09:00`);
      expect(await remindersOfDue()).toMatchObject([{ status: 'sent' }]);
      expect(server.gateway.sent).toMatchObject([
        { toPhone: '+919876543210', at: ist(`${addDays(payBy, -3)} 09:00`) },
      ]);
    });

    it('sends nothing after payment in full', async () => {
      const { owner, student, payBy, remindersOfDue } = await begin();
      await owner.pay(student, 1500);
      await server.moveTo(`${addDays(payBy, -3)} 20:00`);
      expect(await remindersOfDue()).toMatchObject([{ status: 'cancelled' }]);
      expect(server.gateway.sent).toEqual([]);
    });
  },
);

it('makes a sample institute with six months of history, once, and leaves others empty', async () => {
  const { token } = await server.stranger.post('/api/demo/sample-session');
  await server.stranger.post('/api/demo/sample-session');
  const { memberships } = await new Client(server.app, token).get('/api/me');
  const owner = new Member(server, token, memberships[0].instituteId);
  expect([memberships.length, (await owner.all('/students')).length]).toEqual([1, 60]);
  expect((await owner.get('/dashboard?month=2026-09')).collected).toBeGreaterThan(0);
  expect((await verifyLedgers(server.services)).differences).toEqual([]);
  expect(await (await server.owner()).all('/students')).toEqual([]);
}, 180_000);

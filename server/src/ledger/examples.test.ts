import { describe, expect, it } from 'vitest';
import { rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();

const summary = async (owner, student) =>
  (await owner.dues(student)).map((due) => `${due.dueDate} ${due.status} ${due.unsettled / 100}`);

describe('1,500 a month, due on the 5th, late fee 100', () => {
  it('raises one due on saving, and the next from the following midnight', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    expect(await summary(owner, student)).toEqual(['2027-03-05 pending 1500']);
    await server.moveTo('2027-03-02 00:00');
    expect(await owner.dues(student)).toMatchObject([
      { upcoming: false },
      { upcoming: true, periodLabel: 'April 2027' },
    ]);
    expect(await owner.get(`/students/${student.id}`)).toMatchObject({
      balance: rupees(1500),
      feeStatus: 'pending',
    });
  });

  it('adds the late fee once, at midnight after the due date', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 1000);
    await server.moveTo('2027-03-05 23:59');
    expect((await summary(owner, student))[0]).toBe('2027-03-05 partial 500');
    for (const time of ['2027-03-06 00:00', '2027-03-20 12:00']) {
      await server.moveTo(time);
      expect((await summary(owner, student))[0]).toBe('2027-03-05 overdue 600');
    }
  });

  it('takes the late fee off when a payment made on time is entered late', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    await server.moveTo('2027-03-08 10:00');
    await owner.pay(student, 1500, { paidOn: '2027-03-04' });
    expect(await summary(owner, student)).toEqual(['2027-03-05 paid 0', '2027-04-05 pending 1500']);
    const log = await server.db.selectFrom('activity').select('action').orderBy('id').execute();
    expect(log.map(({ action }) => action).slice(-3)).toEqual([
      'lateFee.added',
      'payment.created',
      'lateFee.removed',
    ]);
  });

  it('bills a joiner pro rata, with a week to pay', async () => {
    await server.moveTo('2027-03-20 08:00');
    const owner = await server.owner();
    const student = await owner.addStudent({ firstPeriod: 'prorata' });
    expect(await owner.dues(student)).toMatchObject([
      { amount: rupees(581), dueDate: '2027-03-05', payBy: '2027-03-27', status: 'pending' },
    ]);
  });

  it('fills a chosen due first', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    await server.moveTo('2027-04-02 10:00');
    const [, april] = await owner.dues(student);
    await owner.pay(student, 2000, { dueId: april.id });
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 overdue 1100',
      '2027-04-05 paid 0',
      '2027-05-05 pending 1500',
    ]);
  });

  it('takes a discount off the last instalment', async () => {
    const owner = await server.owner();
    const instalments = [
      [0, 12000],
      [3, 10000],
      [6, 8000],
    ].map(([monthOffset, amount]) => ({ monthOffset, amount: rupees(amount) }));
    const plan = await owner.addPlan({ frequency: 'one_time', amount: rupees(30000), instalments });
    const student = await owner.addStudent({ feePlanId: plan.id, discount: rupees(2000) });
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 pending 12000',
      '2027-06-05 pending 10000',
      '2027-09-05 pending 6000',
    ]);
  });

  it('never back-bills an old start date, and brings in an opening balance', async () => {
    await server.moveTo('2027-03-12 08:00');
    const owner = await server.owner();
    const student = await owner.addStudent({
      startDate: '2026-06-01',
      openingBalance: rupees(2400),
    });
    expect(await owner.dues(student)).toMatchObject([
      { kind: 'opening', dueDate: '2027-02-28', status: 'overdue', unsettled: rupees(2400) },
      { kind: 'fee', payBy: '2027-03-19', status: 'pending' },
    ]);
  });

  it('waits out the grace days, and skips a break month', async () => {
    const owner = await server.owner();
    const plan = await owner.addPlan({ graceDays: 3, breakMonths: [5] });
    const student = await owner.addStudent({ feePlanId: plan.id });
    await server.moveTo('2027-03-08 23:59');
    expect((await summary(owner, student))[0]).toBe('2027-03-05 overdue 1500');
    await server.moveTo('2027-03-09 00:00');
    expect((await summary(owner, student))[0]).toBe('2027-03-05 overdue 1600');
    await server.moveTo('2027-05-10 00:00');
    expect((await owner.dues(student)).map((due) => due.periodLabel)).toEqual([
      'March 2027',
      'April 2027',
      'June 2027',
    ]);
  });

  it('never lets a late fee cause another', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    for (const day of ['2027-03-06', '2027-04-04', '2027-05-04']) {
      await server.moveTo(`${day} 10:00`);
      await owner.pay(student, 1500);
    }
    await server.moveTo('2027-05-10 10:00');
    expect(await owner.get(`/students/${student.id}`)).toMatchObject({ overdue: rupees(100) });
  });

  it("keeps this month's own discount when this month is repriced", async () => {
    const owner = await server.owner();
    const student = await owner.addStudent({ discount: rupees(100) });
    await server.moveTo('2027-03-03 10:00');
    const [fee] = await owner.all(`/students/${student.id}/fees`);
    await owner.patch(`/fees/${fee.id}`, { discount: rupees(500), discountFrom: '2027-04' });
    await owner.post(`/fee-plans/${fee.feePlanId}/prices`, {
      amount: rupees(1800),
      fromMonth: '2027-03',
    });
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 pending 1700',
      '2027-04-05 pending 1300',
    ]);
  });

  it('queues a reminder, and cancels it on payment', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    const rows = () =>
      server.db.selectFrom('reminders').select(['status', 'reason', 'scheduledFor']).execute();
    expect(await rows()).toEqual([
      { status: 'queued', reason: null, scheduledFor: ist('2027-03-02 09:00') },
    ]);
    await owner.pay(student, 1500);
    expect(await rows()).toMatchObject([{ status: 'cancelled', reason: 'paid' }]);
  });
});

import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { reworkWithoutHistory } from '../ledger/withoutHistory';
import { verifyLedgers } from '../operator/verify';
import { rupees } from '../testing/client';
import { books, enrolled } from '../testing/fees';
import { histories, playHistory } from '../testing/history';
import { ist, useTestServer } from '../testing/server';

vi.mock('../ledger/withoutHistory', { spy: true });

const server = useTestServer();

/** On 7 March, with April raised: a student in each state that a plan's change can meet. */
async function mixedClass() {
  const owner = await server.owner();
  const plan = await owner.addPlan({ graceDays: 40 });
  const add = (name, fields = {}) => owner.addStudent({ name, feePlanId: plan.id, ...fields });
  const [, paid, ahead, refunded, free, inCredit, partRefunded, freeInCredit] = [
    await add('Owes'),
    await add('Paid'),
    await add('Ahead'),
    await add('Refunded'),
    await add('Free', { discount: rupees(1500) }),
    await add('In credit'),
    await add('Part refunded'),
    await add('Free and in credit', { discount: rupees(1500) }),
  ];
  await server.moveTo('2027-03-07 08:00');
  await owner.pay(paid, 1500);
  await owner.pay(ahead, 2500);
  await owner.pay(refunded, 2000);
  const refund = { amount: rupees(500), refundedOn: owner.today, method: 'cash' };
  await owner.post(`/students/${refunded.id}/refunds`, refund);
  for (const student of [inCredit, partRefunded]) {
    await owner.pay(student, 3400);
    await owner.pay(student, 1300);
  }
  await owner.post(`/students/${partRefunded.id}/refunds`, refund);
  // This money passes April by only for as long as April is free.
  const books = { label: 'Books', amount: rupees(300), dueDate: owner.today };
  for (const student of [free, freeInCredit]) {
    await owner.pay(student, 300);
    await owner.post(`/students/${student.id}/charges`, books);
  }
  await owner.pay(freeInCredit, 1000);
  return { owner, plan, path: `/fee-plans/${plan.id}` };
}

it.each([
  ['a rise', 'post', '/prices', { amount: rupees(1800), fromMonth: '2027-04' }],
  ['a cut', 'post', '/prices', { amount: rupees(700), fromMonth: '2027-04' }],
  ['a later due day', 'patch', '', { dueDay: 20 }],
  ['less grace', 'patch', '', { graceDays: 0 }],
  ['no late fee', 'patch', '', { lateFee: 0 }],
  ['a break', 'patch', '', { breakMonths: [4] }],
])('stores what a full replay gives after %s', async (_what, method, ending, body) => {
  const { owner, path } = await mixedClass();
  await owner[method](path + ending, body);
  expect((await verifyLedgers(server.services)).differences).toEqual([]);
});

it('spends credit on a new month as a full replay would', async () => {
  const { owner } = await mixedClass();
  await server.moveTo('2027-04-01 08:00');
  const may = await owner.all('/dues?month=2027-05');
  const paid = Object.fromEntries(may.map((due) => [due.studentName, due.paidAmount]));
  expect(paid).toMatchObject({ 'In credit': rupees(1500), 'Part refunded': rupees(1200), Paid: 0 });
  expect((await verifyLedgers(server.services)).differences).toEqual([]);
});

it('moves each student once, whether or not their history is replayed', async () => {
  const { owner, plan } = await mixedClass();
  const next = await owner.addPlan({ name: 'Next', amount: rupees(2000) });
  await owner.post(`/fee-plans/${next.id}/students`, { fromPlanId: plan.id, fromMonth: '2027-04' });
  expect((await verifyLedgers(server.services)).differences).toEqual([]);
  expect(await owner.all(`/dues?feePlanId=${next.id}`)).toHaveLength(8);
  const moves = (await owner.all('/activity')).filter(({ action }) => action === 'fee.moved');
  expect(moves).toHaveLength(8);
});

const sendTimes = () => server.gateway.sent.map(({ at }) => at);

it("moves this month's reminders when their days change along with another term", async () => {
  const { owner, plan } = await enrolled(server, {}, { dueDay: 15 });
  await server.moveTo('2027-03-07 08:00');
  const edit = { lateFee: rupees(50), reminderOffsets: [1], followUpOffsets: [3] };
  await owner.patch(`/fee-plans/${plan.id}`, edit);
  await server.moveTo('2027-03-20 08:00');
  expect(sendTimes()).toEqual([ist('2027-03-14 09:00'), ist('2027-03-18 09:00')]);
});

it('reminds of a charge once a student with no fee is put on a plan', async () => {
  const { owner, plan, student, fee } = await enrolled(server);
  await owner.delete(fee);
  await owner.post(`/students/${student.id}/charges`, books());
  const who = { studentIds: [student.id], fromMonth: '2027-04' };
  await owner.post(`/fee-plans/${plan.id}/students`, who);
  await server.moveTo('2027-03-20 08:00');
  expect(sendTimes()).toEqual([ist('2027-03-07 09:00')]);
});

/** Ids differ from run to run, so rows are told apart by their student and order. */
async function outcomeOf(steps) {
  await playHistory(server, steps);
  return server.db
    .selectFrom('dues')
    .innerJoin('students', 'students.id', 'dues.studentId')
    .leftJoin('reminders', 'reminders.dueId', 'dues.id')
    .select(['name', 'credit', 'nextRaiseOn', 'nextLateFeeOn', 'seq', 'amount', 'payBy'])
    .select(['unsettled', 'lateFeeOn', 'dayOffset', 'reminders.status', 'reason', 'sendAt'])
    .orderBy('name')
    .orderBy('seq')
    .orderBy('dayOffset')
    .execute();
}

it.each(fc.sample(histories, { seed: 2, numRuns: 3 }).map((steps) => [steps]))(
  'leaves the dues and reminders that replaying everyone would, in random history %#',
  async (steps) => {
    const byShortcut = await outcomeOf(steps);
    await reworkWithoutHistory.withImplementation(
      async (_scope, _plans, students) => ({ done: [], toReplay: students }),
      async () => expect(byShortcut).toEqual(await outcomeOf(steps)),
    );
  },
);

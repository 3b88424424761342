import { expect, it } from 'vitest';
import { verifyLedgers } from '../operator/verify';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

/** On 7 March, with April raised: a student in each state that a plan's change can meet. */
async function mixedClass() {
  const owner = await server.owner();
  const plan = await owner.addPlan({ graceDays: 40 });
  const add = (name, fields = {}) => owner.addStudent({ name, feePlanId: plan.id, ...fields });
  const [, paid, ahead, refunded, free] = [
    await add('Owes'),
    await add('Paid'),
    await add('Ahead'),
    await add('Refunded'),
    await add('Free', { discount: rupees(1500) }),
  ];
  await server.moveTo('2027-03-07 08:00');
  await owner.pay(paid, 1500);
  await owner.pay(ahead, 2500);
  await owner.pay(refunded, 2000);
  const refund = { amount: rupees(500), refundedOn: owner.today, method: 'cash' };
  await owner.post(`/students/${refunded.id}/refunds`, refund);
  // This money passes April by only for as long as April is free.
  await owner.pay(free, 300);
  const books = { label: 'Books', amount: rupees(300), dueDate: owner.today };
  await owner.post(`/students/${free.id}/charges`, books);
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

it('moves each student once, whether or not their history is replayed', async () => {
  const { owner, plan } = await mixedClass();
  const next = await owner.addPlan({ name: 'Next', amount: rupees(2000) });
  await owner.post(`/fee-plans/${next.id}/students`, { fromPlanId: plan.id, fromMonth: '2027-04' });
  expect((await verifyLedgers(server.services)).differences).toEqual([]);
  expect(await owner.all(`/dues?feePlanId=${next.id}`)).toHaveLength(5);
  const moves = (await owner.all('/activity')).filter(({ action }) => action === 'fee.moved');
  expect(moves).toHaveLength(5);
});

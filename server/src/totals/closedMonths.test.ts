import { sumBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

it('shows at once each change that reaches back into a month that has ended', async () => {
  const owner = await server.owner();
  const [student, mistake] = [
    await owner.addStudent(),
    await owner.addStudent({ name: 'Added twice' }),
  ];
  await server.moveTo('2027-05-10 10:00');
  const march = async () => {
    const { statement } = await owner.get('/reports/month?month=2027-03');
    const bar = (await owner.get('/dashboard')).chart.find(({ month }) => month === '2027-03');
    expect(bar).toMatchObject({ billed: statement.billed, collected: statement.collected });
    const { items, total, count } = await owner.get('/dues');
    expect([total, count]).toEqual([sumBy(items, 'figure'), items.length]);
    return [statement.billed, statement.lateFees, statement.collected].map(
      (amount) => amount / 100,
    );
  };
  expect(await march()).toEqual([3000, 200, 0]);
  await owner.delete(`/students/${mistake.id}`);
  expect(await march()).toEqual([1500, 100, 0]);
  const payment = await owner.pay(student, 1500, { paidOn: '2027-03-04' });
  expect(await march()).toEqual([1500, 0, 1500]);
  await owner.patch(`/payments/${payment.id}`, { paidOn: '2027-05-01' });
  expect(await march()).toEqual([1500, 100, 0]);
  await owner.post(`/dues/${(await owner.dues(student))[0].id}/lower`, {
    amount: rupees(1000),
    reason: 'Missed classes',
  });
  expect(await march()).toEqual([1000, 100, 0]);
});

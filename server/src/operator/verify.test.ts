import { expect, test } from 'vitest';
import { ist, useTestServer } from '../testing/server';
import { verifyLedgers } from './verify';

const server = useTestServer();
const differences = async () => (await verifyLedgers(server.services)).differences.join('\n');

async function partPaid() {
  const owner = await server.owner();
  await owner.pay(await owner.addStudent(), 1000);
  await server.moveTo('2027-03-10 12:00');
}

test('sound ledgers of several institutes show no difference', async () => {
  await partPaid();
  const other = await server.owner({ timeZone: 'Asia/Dubai' });
  await other.pay(await other.addStudent(), 5000);
  await server.moveTo('2027-06-10 12:00');
  expect(await verifyLedgers(server.services)).toEqual({ students: 2, differences: [] });
});

test.each([
  ['dues', { lateFeeApplied: 0 }, /Asha Rao .*due 2027-03.* has lateFeeApplied 0, not 10000/],
  ['students', { credit: 500 }, /student has credit 500, not 0/],
  ['payments', { amount: 90_000 }, /has paidAmount 100000, not 90000/],
  ['allocations', { paymentId: 'other' }, /payment other .* should not exist\.\n.* is missing/],
])('a wrong figure in %s is reported, and left as it is', async (table, values, report) => {
  await partPaid();
  await server.db.updateTable(table).set(values).execute();
  expect(await differences()).toMatch(report);
  expect(await differences()).toMatch(report);
});

test('nights that have not run yet are no difference, and hide none', async () => {
  await partPaid();
  server.world.clock.hold(ist('2027-07-20 12:00'));
  expect(await differences()).toBe('');
  await server.db.updateTable('dues').set({ unsettled: 1 }).execute();
  expect(await differences()).toMatch(/has unsettled 1, not 60000/);
});

test('a night recorded as run that raised nothing is reported', async () => {
  await partPaid();
  server.world.clock.hold(ist('2027-04-03 12:00'));
  await server.db
    .updateTable('institutes')
    .set({ nextNightAt: ist('2027-04-04 00:00') })
    .execute();
  expect(await differences()).toMatch(/due 2027-05.* is missing/);
});

import { randomUUID } from 'node:crypto';
import { sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { addDays, addMonths, monthOf } from '@fees/core/calendar';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

/** Half a year of advances, back-dated and deleted payments, waivers, refunds and leavers. */
async function liveThrough(owner, seed) {
  let state = seed;
  const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
  const oneOf = (items) => items[below(items.length)];
  const attempt = async (method, path, body = {}) =>
    expect([200, 201, 204, 409, 422]).toContain((await owner.call(method, path, body)).status);
  const plans = [
    await owner.addPlan(),
    await owner.addPlan({
      name: 'Quarterly',
      frequency: 'quarterly',
      amount: 400_050,
      dueDay: 20,
      graceDays: 3,
    }),
  ];
  const batches = [
    await owner.post('/batches', { name: 'Maths' }),
    await owner.post('/batches', { name: 'Physics' }),
  ];
  const students = [];
  const payments = [];
  const pay = async (student) =>
    payments.push(
      await owner.pay(student, oneOf([250.5, 1000, 1500, 7000]), {
        paidOn: addDays(owner.today, -oneOf([0, 0, 4, 35])),
        method: oneOf(['cash', 'upi', 'bank']),
      }),
    );
  const join = async () => {
    const student = await owner.addStudent({
      feePlanId: oneOf(plans).id,
      batchIds: batches.slice(below(3)).map(({ id }) => id),
      openingBalance: oneOf([0, rupees(2400)]),
      firstPeriod: oneOf(['full', 'prorata']),
    });
    students.push(student);
  };
  const waive = async (student) => {
    const due = oneOf((await owner.dues(student)).filter(({ unsettled }) => unsettled > 0));
    if (due) await attempt('POST', `/dues/${due.id}/waive`, { lateFeeOnly: below(2) === 0 });
  };
  const events = [
    pay,
    pay,
    pay,
    join,
    waive,
    () => payments.length && attempt('DELETE', `/payments/${oneOf(payments).id}`),
    ({ id }) => attempt('POST', `/students/${id}/${oneOf(['archive', 'restore'])}`),
    ({ id }) =>
      attempt('POST', `/students/${id}/refunds`, {
        id: randomUUID(),
        amount: rupees(300),
        refundedOn: owner.today,
        method: 'cash',
      }),
    ({ id }) =>
      attempt('POST', `/students/${id}/fees`, {
        feePlanId: oneOf(plans).id,
        startDate: owner.today,
        batchId: oneOf(batches).id,
      }),
  ];
  await join();
  for (let visit = 0; visit < 14; visit++) {
    for (let step = 0; step < 5; step++) await oneOf(events)(oneOf(students));
    await server.moveTo(`${addDays(owner.today, 1 + below(20))} 10:00`);
  }
  return students;
}

async function columnTotal(owner, file, column) {
  const { data } = Papa.parse(await owner.get(`/reports/${file}`), { header: true });
  return sumBy(data, (row) => rupees(Number(row[column])));
}

it.each([11, 2027, 90210, 777_777])(
  'agrees with itself after random history %i',
  async (seed) => {
    const owner = await server.owner();
    const students = await liveThrough(owner, seed);
    const dues = [];
    for (const student of students) dues.push(...(await owner.dues(student)));
    const lastMonth = addMonths(monthOf(owner.today), 2);
    let owed = 0;

    for (let month = '2027-01'; month <= lastMonth; month = addMonths(month, 1)) {
      const cards = await owner.get(`/dashboard?month=${month}`);
      for (const card of ['pending', 'overdue', 'next7Days']) {
        const query = `filter=${card}&month=${month}`;
        const rows = await owner.all(`/dues?${query}`);
        expect([sumBy(rows, 'unsettled'), rows.length]).toEqual([cards[card], cards.counts[card]]);
        expect(await columnTotal(owner, `dues.csv?${query}`, 'Owed')).toBe(cards[card]);
      }
      expect((await owner.get(`/dues?filter=toCollect&month=${month}`)).total).toBe(
        cards.stillToCollect,
      );
      expect(sumBy(await owner.all(`/payments?month=${month}`), 'amount')).toBe(cards.collected);
      expect(await columnTotal(owner, `payments.csv?month=${month}`, 'Amount')).toBe(
        cards.collected,
      );
      expect(cards.overdue).toBe(
        sumBy(dues, (due) => (due.status === 'overdue' ? due.unsettled : 0)),
      );

      const summary = await owner.get(`/reports/month?month=${month}`);
      const split = Object.values(summary.split).map((amount) => ({ amount }));
      for (const parts of [
        split,
        summary.byBatch,
        summary.byPlan,
        summary.byMethod,
        summary.byRecorder,
      ]) {
        expect(sumBy(parts, 'amount')).toBe(cards.collected);
        expect(parts.filter(({ amount }) => amount < 0)).toEqual([]);
      }
      expect(sumBy(summary.overdueByAge, 'amount')).toBe(cards.overdue);
      expect(summary.statement).toMatchObject({ owedAtStart: owed, billed: cards.progress.billed });
      owed = summary.statement.owedAtEnd;
    }

    // The statements add up what happened. The students' own pages say what is left.
    expect(owed).toBe(sumBy(dues, (due) => (due.kind === 'credit' ? due.amount : due.unsettled)));
    expect(await columnTotal(owner, 'defaulters.csv', 'Overdue')).toBe(
      (await owner.get('/dashboard')).overdue,
    );
  },
  60_000,
);

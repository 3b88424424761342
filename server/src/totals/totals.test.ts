import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatPhone } from '@fees/core/phone';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

const rowsOf = (csv) => Papa.parse<Record<string, string>>(csv, { header: true }).data;
const cards = async (owner, month = '') => {
  const figures = await owner.get(`/dashboard${month && `?month=${month}`}`);
  return ['collected', 'pending', 'overdue', 'next7Days'].map((card) => figures[card] / 100);
};

describe('the dashboard', () => {
  it('starts with zeros and nothing set up', async () => {
    const owner = await server.owner();
    expect(await cards(owner)).toEqual([0, 0, 0, 0]);
    expect(await owner.get('/dashboard')).toMatchObject({
      nearest: [],
      setup: { hasBatch: false, hasPlan: false, hasStudent: false },
    });
  });

  it('moves a part-paid fee from pending to overdue at midnight, with its late fee', async () => {
    const owner = await server.owner();
    await owner.pay(await owner.addStudent(), 1000, { method: 'upi' });
    expect(await owner.get('/dashboard')).toMatchObject({
      progress: { billed: rupees(1500), paid: rupees(1000), students: 1, studentsPaid: 0 },
      takingsToday: [{ method: 'upi', amount: rupees(1000), count: 1 }],
      nearest: [{ studentName: 'Asha Rao', unsettled: rupees(500) }],
    });
    await server.moveTo('2027-03-05 23:59');
    expect(await cards(owner)).toEqual([1000, 500, 0, 500]);
    await server.moveTo('2027-03-06 00:00');
    expect(await cards(owner)).toEqual([1000, 0, 600, 0]);
    expect(await cards(owner, '2027-04')).toEqual([0, 1500, 600, 0]);
    expect(await owner.get('/dues?filter=overdue&month=2027-04')).toMatchObject({ count: 1 });
    expect(await owner.get('/dues?filter=overdue&datedIn=2027-04')).toMatchObject({ count: 0 });
  });

  it("keeps last month's joiner pending until their days to pay run out", async () => {
    const owner = await server.owner();
    await server.moveTo('2027-03-27 10:00');
    await owner.addStudent();
    await server.moveTo('2027-04-02 10:00');
    expect(await cards(owner)).toEqual([0, 3000, 0, 3000]);
    await server.moveTo('2027-04-04 00:00');
    expect(await cards(owner)).toEqual([0, 1500, 1600, 1500]);
    expect(await owner.get('/dashboard')).toMatchObject({ overdueThisMonth: 0 });
  });

  it('compares with the same day of last month', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    await server.moveTo('2027-04-10 10:00');
    await owner.pay(student, 100, { paidOn: '2027-03-10' });
    await owner.pay(student, 200, { paidOn: '2027-03-11' });
    expect((await owner.get('/dashboard')).collectedBefore).toBe(rupees(100));
    expect((await owner.get('/dashboard?month=2027-03')).collectedBefore).toBe(0);
  });

  // The test clock is set in Indian time.
  it.each([
    ['Pacific/Kiritimati', '2027-03-31 15:29', '2027-03-31 15:30'],
    ['Asia/Kolkata', '2027-03-31 23:59', '2027-04-01 00:00'],
    ['America/Los_Angeles', '2027-04-01 12:29', '2027-04-01 12:30'],
  ])('turns the month at midnight in %s', async (timeZone, lastMinute, midnight) => {
    await server.moveTo('2027-03-02 08:00');
    const owner = await server.owner({ timeZone });
    const student = await owner.addStudent({ startDate: '2027-03-01' });
    await server.moveTo(lastMinute);
    await owner.pay(student, 600, { paidOn: '2027-03-31' });
    expect(await cards(owner)).toEqual([600, 0, 1000, 1500]);
    await server.moveTo(midnight);
    await owner.pay(student, 250, { paidOn: '2027-04-01' });
    expect(await cards(owner)).toEqual([250, 1500, 750, 1500]);
    expect((await cards(owner, '2027-03'))[0]).toBe(600);
  });
});

describe('the lists', () => {
  it('sorts, searches and pages, with the total of the whole filter', async () => {
    const owner = await server.owner();
    const { id: feePlanId } = await owner.addPlan();
    for (const [name, off] of Object.entries({ Asha: 300, Bela: 0, चारु: 100 }))
      await owner.addStudent({ name, feePlanId, discount: rupees(off) });
    await owner.addStudent({ name: 'Dev', discount: rupees(1000) });
    const path = `/dues?filter=pending&feePlanId=${feePlanId}&sort=amount&limit=2`;
    const first = await owner.get(path);
    const second = await owner.get(`${path}&cursor=${first.nextCursor}`);
    expect(first).toMatchObject({ total: rupees(4100), count: 3 });
    expect([...first.items, ...second.items].map((due) => due.studentName)).toEqual([
      'Bela',
      'चारु',
      'Asha',
    ]);
    expect(await owner.get('/dues?search=BEL')).toMatchObject({ count: 1, total: rupees(1500) });
    expect(await owner.get('/dues?search=%25')).toMatchObject({ count: 0 });
  });

  it.each([
    '/dashboard?month=2027-13',
    '/dues?filter=late',
    '/dues?sort=name',
    '/dues?cursor=nonsense',
    '/payments?month=March',
    '/reports/payments.csv?month=2027-3',
    '/reports/revenue?by=teacher',
  ])('refuses %s', async (path) => {
    const owner = await server.owner();
    expect((await owner.call('GET', path)).status).toBe(422);
  });
});

describe('the month', () => {
  it('splits what was collected, and reconciles', async () => {
    const owner = await server.owner();
    const student = await owner.addStudent({ openingBalance: rupees(400) });
    await server.moveTo('2027-03-07 10:00');
    await owner.pay(student, 4000);
    const refund = { amount: rupees(200), refundedOn: owner.today, method: 'cash' };
    await owner.post(`/students/${student.id}/refunds`, refund);
    const outsideFees = [
      { name: 'Charges and opening balances', amount: rupees(400) },
      { name: 'Advances, unused or refunded', amount: rupees(500) },
    ];
    expect(await owner.get('/reports/month')).toMatchObject({
      net: rupees(3800),
      split: { arrears: rupees(400), thisMonth: rupees(1600), advances: rupees(2000) },
      byPlan: [{ name: 'Monthly', amount: rupees(3100) }, ...outsideFees],
      byBatch: [{ name: null, amount: rupees(3100) }, ...outsideFees],
    });
    expect(
      rowsOf(await owner.get('/reports/statement.csv')).map((row) => Number(row.Amount)),
    ).toEqual([400, 0, 1500, 100, 0, -4000, 200, -1800]);
    expect((await owner.get('/reports/month?month=2027-02')).statement).toMatchObject({
      broughtIn: rupees(400),
      billed: 0,
    });
  });

  it('forecasts from the schedule: advances, breaks and quarters', async () => {
    const owner = await server.owner();
    const monthly = await owner.addPlan({ breakMonths: [5] });
    const quarterly = await owner.addPlan({
      name: 'Quarterly',
      frequency: 'quarterly',
      amount: rupees(4000),
    });
    const student = await owner.addStudent({ feePlanId: monthly.id });
    await owner.addStudent({ feePlanId: monthly.id });
    await owner.addStudent({ feePlanId: quarterly.id });
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 2000);
    const { months } = await owner.get('/reports/forecast');
    expect(months.map(({ expected }) => expected / 100)).toEqual([2500, 0, 7000]);
  });
});

describe('CSV files', () => {
  it("open in Excel, and keep users' text as text", async () => {
    const owner = await server.owner();
    await owner.pay(await owner.addStudent({ name: '=1+1' }), 10.5, { reference: '@SUM(A1)\nx' });
    await server.moveTo('2027-03-06 10:00');
    await owner.pay(await owner.addStudent({ name: 'आशा, "Ashu"' }), 20, {
      reference: '412345678901',
    });
    const { body, headers } = await owner.call('GET', '/reports/payments.csv?month=2027-03');
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body[0]).toBe('\uFEFF');
    expect(rowsOf(body)).toMatchObject([
      { Student: "'=1+1", Amount: '10.5', Reference: "'@SUM(A1)\nx", 'Paid for': 'March 2027' },
      { Student: 'आशा, "Ashu"', Amount: '20', Reference: "'412345678901" },
    ]);
    expect(rowsOf(await owner.get('/reports/defaulters.csv'))).toMatchObject([
      { Student: "'=1+1", Phone: "'+919876543210", Overdue: '1589.5', 'Days late': '1' },
    ]);
  });
});

describe('rows that would look alike', () => {
  it("names the fee in the Dues list and its file, if it is one of a student's several", async () => {
    const owner = await server.owner();
    const student = await owner.addStudent();
    const { id: feePlanId } = await owner.addPlan({ name: 'Science' });
    await owner.post(`/students/${student.id}/fees`, { feePlanId, startDate: owner.today });
    await owner.addStudent({ name: 'Ravi Nair', feePlanId });
    const labels = ['March 2027', 'March 2027 · Monthly', 'March 2027 · Science'];
    const listed = await owner.all('/dues?filter=pending');
    expect(listed.map(({ periodLabel }) => periodLabel).sort()).toEqual(labels);
    const file = rowsOf(await owner.get('/reports/dues.csv?filter=pending'));
    expect(file.map((row) => row.For).sort()).toEqual(labels);
  });

  it('knows who recorded a payment by their phone, if they gave no name', async () => {
    const owner = await server.owner();
    const staff = await server.staff(owner, ['payments']);
    await staff.pay(await owner.addStudent(), 500);
    const { user } = await staff.get('/api/me');
    expect((await owner.get('/reports/month')).byRecorder).toEqual([
      { id: user.id, name: formatPhone(user.phone), amount: rupees(500) },
    ]);
  });
});

it.each(['98765 43210', 'rao asha'])("finds only this institute's dues by %s", async (typed) => {
  const [owner, neighbour] = [await server.owner(), await server.owner()];
  const { id } = await owner.addStudent();
  await neighbour.addStudent();
  for (const filter of ['toCollect', 'all']) {
    const found = await owner.get(`/dues?filter=${filter}&search=${typed}`);
    expect(found).toMatchObject({ count: 1, items: [{ studentId: id }] });
  }
});

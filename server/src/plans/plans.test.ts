import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();

const summary = async (owner, student) =>
  (await owner.dues(student)).map((due) => `${due.dueDate} ${due.status} ${due.unsettled / 100}`);

async function oneStudent(planFields = {}, studentFields = {}) {
  const owner = await server.owner();
  const plan = await owner.addPlan(planFields);
  const student = await owner.addStudent({ feePlanId: plan.id, ...studentFields });
  return { owner, plan, student, path: `/fee-plans/${plan.id}` };
}

const price = (amount, fromMonth) => ({ amount: rupees(amount), fromMonth });
const parts = (...amounts) =>
  amounts.map((amount, index) => ({ monthOffset: index * 3, amount: rupees(amount) }));
const COURSE = {
  frequency: 'one_time',
  amount: rupees(30000),
  instalments: parts(12000, 10000, 8000),
};

describe('the list', () => {
  it('counts active students and a month of income after discounts', async () => {
    const { owner, plan } = await oneStudent({ frequency: 'quarterly', amount: rupees(4500) });
    await owner.addStudent({ feePlanId: plan.id, discountPercent: 20 });
    const left = await owner.addStudent({ feePlanId: plan.id });
    await owner.post(`/students/${left.id}/archive`);
    await owner.addPlan({ name: 'abacus' });
    expect(await owner.all('/fee-plans')).toMatchObject([
      { name: 'abacus', studentCount: 0, income: 0, used: false, billed: false },
      { studentCount: 2, income: rupees(2700), used: true, billed: true },
    ]);
  });

  it('shows no amounts without the payments permission, and nothing to another institute', async () => {
    const { owner, plan, path } = await oneStudent();
    const staff = await server.staff(owner, []);
    expect(await staff.all('/fee-plans')).toEqual([
      {
        id: plan.id,
        name: 'Monthly',
        frequency: 'monthly',
        customMonths: null,
        dueDay: 5,
        retired: false,
      },
    ]);
    expect((await staff.call('GET', path)).status).toBe(403);
    const cashier = await server.staff(owner, ['payments']);
    expect((await cashier.call('POST', `${path}/prices`, price(1, '2027-04'))).status).toBe(403);
    expect((await (await server.owner()).call('GET', path)).status).toBe(404);
  });
});

describe('editing', () => {
  it.each([
    [{ dueDay: 29 }, 'The due day must be from 1 to 28.'],
    [{ amount: rupees(1_00_00_001) }, 'An amount can be at most 1,00,00,000.'],
    [{ frequency: 'custom' }, 'Say every how many months it is due.'],
    [
      { ...COURSE, instalments: parts(12000, 10000) },
      'The instalments add up to 22,000, but the amount is 30,000.',
    ],
  ])('refuses %j and changes nothing', async (edit, message) => {
    const owner = await server.owner();
    const plan = await owner.addPlan();
    const { body } = await owner.call('PATCH', `/fee-plans/${plan.id}`, { name: 'New', ...edit });
    expect(Object.values(body.error.fields)).toEqual([message]);
    expect(await owner.get(`/fee-plans/${plan.id}`)).toMatchObject(plan);
  });

  it('reaches upcoming dues only', async () => {
    const { owner, student, path } = await oneStudent();
    await server.moveTo('2027-03-02 08:00');
    await owner.patch(path, { dueDay: 10, lateFee: rupees(50) });
    await server.moveTo('2027-04-11 08:00');
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 overdue 1600',
      '2027-04-10 overdue 1550',
      '2027-05-10 pending 1500',
    ]);
  });

  it('moves the queued reminders of every open due', async () => {
    const { owner, path } = await oneStudent();
    await server.moveTo('2027-03-02 08:00');
    await owner.patch(path, { reminderOffsets: [1] });
    const queued = await server.db
      .selectFrom('reminders')
      .select('sendAt')
      .where('status', '=', 'queued')
      .orderBy('sendAt')
      .execute();
    expect(queued.map(({ sendAt }) => sendAt)).toEqual([
      ist('2027-03-04 09:00'),
      ist('2027-04-04 09:00'),
    ]);
  });

  it('locks the amount, frequency and instalments once there are dues', async () => {
    const { owner, path } = await oneStudent(COURSE);
    for (const edit of [
      { amount: 1 },
      { frequency: 'monthly' },
      { instalments: parts(15000, 15000) },
    ])
      expect((await owner.call('PATCH', path, edit)).body.error.code).toBe('plan_locked');
    const later = await oneStudent({}, { startDate: '2027-08-01' });
    await later.owner.patch(later.path, COURSE);
    expect(await later.owner.dues(later.student)).toHaveLength(3);
  });

  it('keeps the price history', async () => {
    const { owner, path } = await oneStudent();
    await owner.post(`${path}/prices`, price(1800, '2027-03'));
    expect(await owner.patch(path, { amount: rupees(1800), graceDays: 2 })).toMatchObject({
      baseAmount: rupees(1500),
      prices: [price(1800, '2027-03')],
      graceDays: 2,
    });
  });

  it('retires a plan in use, which still bills, and deletes only an unused one', async () => {
    const { owner, plan, student, path } = await oneStudent();
    expect((await owner.call('DELETE', path)).body.error.code).toBe('plan_in_use');
    await owner.patch(path, { retired: true });
    await expect(owner.addStudent({ feePlanId: plan.id })).rejects.toThrow('retired');
    await server.moveTo('2027-03-02 00:00');
    expect(await owner.dues(student)).toHaveLength(2);
    await owner.patch(path, { retired: false });
    await owner.addStudent({ feePlanId: plan.id });
    await owner.delete(`/fee-plans/${(await owner.addPlan()).id}`);
    expect(await owner.all('/fee-plans')).toHaveLength(1);
  });
});

describe('a new price', () => {
  it('leaves March paid and April partial when 3,000 was paid ahead', async () => {
    const { owner, student, path } = await oneStudent();
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 3000);
    expect(await owner.post(`${path}/prices/preview`, price(1800, '2027-04'))).toMatchObject({
      students: 1,
      dues: 1,
      difference: rupees(300),
    });
    expect((await summary(owner, student))[1]).toBe('2027-04-05 paid 0');
    await owner.post(`${path}/prices`, price(1800, '2027-04'));
    expect(await summary(owner, student)).toEqual(['2027-03-05 paid 0', '2027-04-05 partial 300']);
  });

  it('counts a student whose next due is not yet raised', async () => {
    const { owner, student, path } = await oneStudent({}, { discountPercent: 10 });
    expect(await owner.post(`${path}/prices/preview`, price(2000, '2027-04'))).toMatchObject({
      students: 1,
      dues: 0,
      nextBefore: rupees(1350),
      nextAfter: rupees(1800),
    });
    await owner.post(`${path}/prices`, price(2000, '2027-04'));
    await server.moveTo('2027-03-02 00:00');
    expect((await summary(owner, student))[1]).toBe('2027-04-05 pending 1800');
  });

  it.each([1, 2])('causes no late fee for a date already past, with %i fee(s)', async (fees) => {
    const { owner, student, path } = await oneStudent();
    if (fees === 2) {
      const second = await owner.addPlan({ dueDay: 7 });
      await owner.post(`/fee-plans/${second.id}/students`, {
        studentIds: [student.id],
        fromMonth: '2027-03',
      });
    }
    await owner.pay(student, 1500 * fees);
    await server.moveTo('2027-03-10 10:00');
    await owner.post(`${path}/prices`, price(1800, '2027-03'));
    await server.moveTo('2027-03-20 10:00');
    expect((await owner.dues(student)).filter((due) => due.lateFeeApplied > 0)).toEqual([]);
    expect(await owner.get(`/students/${student.id}`)).toMatchObject({ balance: rupees(300) });
  });

  it('is cancelled by setting the old price, and refuses a past month', async () => {
    const { owner, path } = await oneStudent();
    await owner.post(`${path}/prices`, price(1800, '2027-06'));
    expect((await owner.post(`${path}/prices`, price(1500, '2027-06'))).prices).toEqual([]);
    const { body } = await owner.call('POST', `${path}/prices`, price(1800, '2027-02'));
    expect(body.error.fields.fromMonth).toMatch('March 2027 or later');
  });
});

describe('putting and moving students', () => {
  async function moveTo(owner, fields, request) {
    const path = `/fee-plans/${(await owner.addPlan({ name: 'New', ...fields })).id}/students`;
    const preview = await owner.post(`${path}/preview`, request);
    expect(await owner.post(path, request)).toEqual(preview);
    expect(await owner.post(path, request)).toMatchObject({ students: 0, dues: 0 });
    return preview;
  }

  it('puts a batch on a plan, beside the fees they have', async () => {
    const { owner, plan, student } = await oneStudent();
    const outsider = await owner.addStudent({ feePlanId: plan.id });
    const [batchId, { instituteId }] = [randomUUID(), owner];
    await server.db
      .insertInto('batches')
      .values({ id: batchId, instituteId, name: 'Evening', schedule: '', archived: 0 })
      .execute();
    await server.db
      .insertInto('batchStudents')
      .values({ instituteId, batchId, studentId: student.id })
      .execute();
    expect(await moveTo(owner, COURSE, { batchId, fromMonth: '2027-03' })).toMatchObject({
      students: 1,
      alongside: 1,
      dues: 3,
      difference: rupees(30000),
    });
    expect(await owner.dues(student)).toHaveLength(4);
    expect(await owner.dues(outsider)).toHaveLength(1);
  });

  it('leaves a billed month alone, and carries money paid ahead over', async () => {
    const { owner, plan, student } = await oneStudent();
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 3000);
    expect(
      await moveTo(owner, { amount: rupees(2000) }, { fromPlanId: plan.id, fromMonth: '2027-03' }),
    ).toMatchObject({ startLater: 1, dues: 2, difference: rupees(500) });
    expect(await summary(owner, student)).toEqual(['2027-03-05 paid 0', '2027-04-05 partial 500']);
  });

  it('waits for a quarter to end, and scales a fixed discount', async () => {
    const { owner, plan, student } = await oneStudent(
      { frequency: 'quarterly', amount: rupees(4500), lateFee: 0 },
      { discount: rupees(600) },
    );
    expect(await moveTo(owner, {}, { fromPlanId: plan.id, fromMonth: '2027-04' })).toMatchObject({
      startLater: 1,
      discountsKept: 1,
      nextAfter: rupees(1300),
    });
    await server.moveTo('2027-06-02 10:00');
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 overdue 3900',
      '2027-06-05 pending 1300',
      '2027-07-05 pending 1300',
    ]);
  });

  it("does not turn a course's discount into a monthly one", async () => {
    const { owner, plan, student } = await oneStudent(COURSE, { discount: rupees(2000) });
    expect(await moveTo(owner, {}, { fromPlanId: plan.id, fromMonth: '2027-04' })).toMatchObject({
      discountsDropped: 1,
      difference: rupees(-16000),
    });
    await server.moveTo('2027-03-02 10:00');
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 pending 12000',
      '2027-04-05 pending 1500',
    ]);
  });

  it('can move them back before the move begins', async () => {
    const { owner, plan, student, path } = await oneStudent();
    await server.moveTo('2027-03-03 10:00');
    const other = await owner.addPlan({ name: 'Other', amount: rupees(2000) });
    await owner.post(`/fee-plans/${other.id}/students`, {
      fromPlanId: plan.id,
      fromMonth: '2027-04',
    });
    await owner.post(`${path}/students`, { fromPlanId: other.id, fromMonth: '2027-04' });
    expect(await summary(owner, student)).toEqual([
      '2027-03-05 pending 1500',
      '2027-04-05 pending 1500',
    ]);
    expect(await owner.all('/fee-plans')).toMatchObject([
      { studentCount: 1, income: rupees(1500) },
      { studentCount: 0 },
    ]);
  });

  it("refuses another institute's student", async () => {
    const [{ owner, path }, { student }] = [await oneStudent(), await oneStudent()];
    const { status } = await owner.call('POST', `${path}/students`, {
      studentIds: [student.id],
      fromMonth: '2027-03',
    });
    expect(status).toBe(404);
  });
});

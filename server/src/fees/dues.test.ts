import { describe, expect, it } from 'vitest';
import { rupees } from '../testing/client';
import { books, enrolled, refusal, summary } from '../testing/fees';
import { useTestServer } from '../testing/server';

const server = useTestServer();

describe('waiving', () => {
  it('leaves 500 collected, nothing owed, no late fee and no reminder', async () => {
    const { owner, student, due } = await enrolled(server);
    await owner.pay(student, 500);
    await owner.post(`${due}/waive`);
    await owner.post(`${due}/waive`);
    await server.moveTo('2027-03-20 10:00');
    expect(await owner.get(due)).toMatchObject({
      status: 'waived',
      paidAmount: rupees(500),
      waivedAmount: rupees(1000),
      lateFeeApplied: 0,
      unsettled: 0,
      reminders: [{ status: 'cancelled', reason: 'waived' }],
    });
    expect((await owner.get(`/students/${student.id}/payments`)).total).toBe(rupees(500));
    expect((await owner.get(`/students/${student.id}`)).balance).toBe(0);
    const log = (await owner.all('/activity')).filter(({ action }) => action === 'due.waived');
    expect(log).toMatchObject([{ detail: "Waived ₹1,000 of Asha Rao's due for March 2027." }]);
  });

  it('is undone with the reminder queued again', async () => {
    const { owner, due } = await enrolled(server);
    await owner.post(`${due}/waive`);
    expect(await owner.post(`${due}/undo`, { what: 'waiver' })).toMatchObject({
      status: 'pending',
      unsettled: rupees(1500),
      reminders: [{ status: 'queued' }],
    });
  });

  it('takes off the late fee alone, and puts it back', async () => {
    const { owner, due } = await enrolled(server);
    expect(await refusal(owner, 'POST', `${due}/waive`, { lateFeeOnly: true })).toBe(
      '409 no_late_fee',
    );
    await server.moveTo('2027-03-08 10:00');
    expect(await owner.post(`${due}/waive`, { lateFeeOnly: true })).toMatchObject({
      unsettled: rupees(1500),
      lateFeeWaived: rupees(100),
    });
    expect((await owner.post(`${due}/undo`, { what: 'lateFeeWaiver' })).unsettled).toBe(
      rupees(1600),
    );
  });

  it('refuses a paid due', async () => {
    const { owner, student, due } = await enrolled(server);
    await owner.pay(student, 1500);
    expect(await refusal(owner, 'POST', `${due}/waive`, {})).toBe('409 due_paid');
  });
});

describe('lowering', () => {
  it('frees what was paid above it, and needs a reason and a smaller amount', async () => {
    const { owner, student, due } = await enrolled(server);
    await owner.pay(student, 1500);
    const lower = (amount, reason) => refusal(owner, 'POST', `${due}/lower`, { amount, reason });
    expect(await lower(rupees(1500), 'Ill')).toBe('422 amount');
    expect(await lower(-1, 'Ill')).toBe('422 amount');
    expect(await lower(100, ' ')).toBe('422 reason');
    await owner.post(`${due}/lower`, { amount: rupees(1000), reason: 'Ill' });
    expect(await summary(owner, student)).toEqual(['2027-03 paid 0', 'credit 500']);
  });

  it('explains each step, and undoes to the amount billed even after the discount changed', async () => {
    await server.moveTo('2027-03-20 10:00');
    const { owner, student, fee, due } = await enrolled(server, {
      firstPeriod: 'prorata',
      discount: rupees(260),
      discountReason: 'Sibling',
    });
    await owner.pay(student, 1000);
    expect(await owner.post(`${due}/lower`, { amount: rupees(400), reason: 'Ill' })).toMatchObject({
      listAmount: rupees(1500),
      discount: rupees(260),
      discountReason: 'Sibling',
      proRataOff: rupees(760),
      loweredBy: rupees(80),
      payments: [{ amount: rupees(1000), share: rupees(400) }],
    });
    await owner.patch(fee, { discount: 0 });
    expect((await owner.post(`${due}/undo`, { what: 'lowering' })).amount).toBe(rupees(480));
  });
});

describe('charges', () => {
  it('takes no money off paid dues, and is made once', async () => {
    const { owner, student } = await enrolled(server);
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 3000);
    await server.moveTo('2027-03-10 10:00');
    const charge = books();
    await owner.post(`/students/${student.id}/charges`, charge);
    await owner.post(`/students/${student.id}/charges`, charge);
    expect(await summary(owner, student)).toEqual([
      '2027-03 paid 0',
      '2027-03 pending 350',
      '2027-04 paid 0',
    ]);
  });

  it('stays removed when its request is repeated', async () => {
    const { owner, student, due } = await enrolled(server);
    const charge = books();
    await owner.post(`/students/${student.id}/charges`, charge);
    await owner.delete(`/charges/${charge.id}`);
    await owner.post(`/students/${student.id}/charges`, charge);
    expect(await summary(owner, student)).toEqual(['2027-03 pending 1500']);
    expect(await refusal(owner, 'DELETE', due.replace('dues', 'charges'))).toBe('409 not_a_charge');
  });

  it('refuses bad input and archived students', async () => {
    const { owner, student } = await enrolled(server);
    const add = (fields) =>
      refusal(owner, 'POST', `/students/${student.id}/charges`, books(fields));
    expect(await add({ amount: 0 })).toBe('422 amount');
    expect(await add({ label: '' })).toBe('422 label');
    expect(await add({ dueDate: '2072-03-10' })).toBe('422 dueDate');
    await owner.post(`/students/${student.id}/archive`);
    expect(await add({})).toBe('409 student_archived');
  });

  it('takes one opening balance, also later', async () => {
    const { owner, student } = await enrolled(server);
    const path = `/students/${student.id}/opening-balance`;
    expect(await owner.post(path, { amount: rupees(2400) })).toMatchObject({
      kind: 'opening',
      dueDate: '2027-02-28',
      status: 'overdue',
      lateFee: 0,
    });
    expect(await refusal(owner, 'POST', path, { amount: 100 })).toBe('409 has_opening_balance');
  });

  it("reaches a batch's active students once, and can be taken off them all", async () => {
    const { owner, plan, student: outsider } = await enrolled(server);
    const batch = await owner.post('/batches', { name: 'Class 10' });
    const path = `/batches/${batch.id}/charges`;
    expect(await refusal(owner, 'POST', path, books())).toBe('409 batch_empty');
    const join = (name) => owner.addStudent({ name, feePlanId: plan.id, batchIds: [batch.id] });
    const everyone = [await join('Ravi'), await join('Mina'), await join('Left'), outsider];
    await owner.post(`/students/${everyone[2].id}/archive`);
    const counts = () => Promise.all(everyone.map(async (one) => (await owner.dues(one)).length));
    const charge = books();
    await owner.post(path, charge);
    expect(await owner.post(path, charge)).toEqual({ students: 2, total: rupees(700) });
    expect(await counts()).toEqual([2, 2, 1, 1]);
    await owner.delete(`/charges/${(await owner.dues(everyone[0]))[1].id}/batch`);
    expect(await counts()).toEqual([1, 1, 1, 1]);
  });
});

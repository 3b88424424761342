import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { previewPayment } from '@fees/core/ledger/paymentPreview';
import { MAX_AMOUNT } from '@fees/core/money';
import { rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();

async function enrolled(time = '2027-03-03 10:00') {
  const owner = await server.owner();
  const student = await owner.addStudent();
  await server.moveTo(time);
  return {
    owner,
    student,
    history: () => owner.get(`/students/${student.id}/payments`),
    owed: async () =>
      (await owner.dues(student)).map((due) =>
        due.kind === 'credit'
          ? `credit ${-due.amount / 100}`
          : `${due.dueDate} ${due.status} ${due.unsettled / 100}`,
      ),
    refund: (amount, fields = {}) =>
      owner.call('POST', `/students/${student.id}/refunds`, {
        amount: rupees(amount),
        refundedOn: owner.today,
        method: 'cash',
        ...fields,
      }),
  };
}

const logged = async (action) =>
  (
    await server.db
      .selectFrom('activity')
      .select('detail')
      .where('action', '=', action)
      .orderBy('id')
      .execute()
  ).map(({ detail }) => detail);

describe('recording', () => {
  it('names the fee on a receipt and in the preview, once the student has two', async () => {
    const { owner, student } = await enrolled('2027-03-01 10:00');
    const labels = (dues) => dues.map(({ periodLabel }) => periodLabel);
    const inPreview = async () =>
      labels((await owner.get(`/students/${student.id}/payer-ledger`)).dues);
    expect(await inPreview()).toEqual(['March 2027']);

    const batch = await owner.post('/batches', { name: 'Maths' });
    await owner.post(`/batches/${batch.id}/students`, { studentIds: [student.id] });
    const { id: feePlanId } = await owner.addPlan({ name: 'Science' });
    await owner.post(`/students/${student.id}/fees`, { feePlanId, startDate: '2027-03-01' });
    const both = ['March 2027 · Monthly (Maths)', 'March 2027 · Science'];
    expect(await inPreview()).toEqual(both);
    const { id } = await owner.pay(student, 3000);
    expect(labels((await owner.get(`/payments/${id}`)).allocations)).toEqual(both);
  });

  it('loses nothing of twenty payments for one student at once', async () => {
    const { owner, student, history, owed } = await enrolled();
    const paid = await Promise.all(Array.from({ length: 20 }, () => owner.pay(student, 200)));
    expect(paid.map(({ receiptNumber }) => Number(receiptNumber)).sort((a, b) => a - b)).toEqual(
      Array.from({ length: 20 }, (_, index) => index + 1),
    );
    expect((await history()).total).toBe(rupees(4000));
    expect(await owed()).toEqual(['2027-03-05 paid 0', '2027-04-05 paid 0', 'credit 1000']);
  });

  it('takes one payment once, however often and however close together it is sent', async () => {
    const { owner, student, history } = await enrolled();
    const body = { studentId: student.id, amount: 500, paidOn: owner.today, method: 'UPI' };
    await Promise.all(Array.from({ length: 5 }, () => owner.put('/payments/once', body)));
    await owner.put('/payments/once', { ...body, amount: 900 });
    expect((await history()).items).toMatchObject([{ amount: 500, method: 'upi' }]);
    expect(await logged('payment.created')).toHaveLength(1);
  });

  it.each([
    [{ amount: 0 }, 'amount', 'above 0'],
    [{ amount: 10.5 }, 'amount', 'whole number'],
    [{ amount: MAX_AMOUNT + 1 }, 'amount', 'at most 1,00,00,000'],
    [{ paidOn: '2027-03-04' }, 'paidOn', 'future'],
    [{ paidOn: '2027-02-30' }, 'paidOn', 'not a real date'],
    [{ method: 'gold' }, 'method', 'cash, UPI'],
    [{ reference: 'x'.repeat(101) }, 'reference', 'at most 100'],
  ])('refuses %j, new or as a correction, and changes nothing', async (bad, field, cause) => {
    const { owner, student, history } = await enrolled();
    const first = await owner.pay(student, 100);
    const before = await history();
    for (const { status, body } of [
      await owner.call('PUT', '/payments/bad', { ...first, ...bad }),
      await owner.call('PATCH', `/payments/${first.id}`, bad),
    ]) {
      expect(status).toBe(422);
      expect(body.error.fields[field]).toContain(cause);
    }
    expect(await history()).toEqual(before);
    expect((await owner.pay(student, 100)).receiptNumber).toBe('2');
  });

  it("refuses another student's due, and an id that is not one", async () => {
    const { owner, student } = await enrolled();
    const [due] = await owner.dues(await owner.addStudent({ feePlanId: student.feePlanId }));
    const paid = await owner.pay(student, 100);
    const misplaced = { ...paid, dueId: due.id };
    expect((await owner.call('PUT', '/payments/new', misplaced)).status).toBe(404);
    expect((await owner.call('PATCH', `/payments/${paid.id}`, misplaced)).status).toBe(404);
    expect((await owner.call('PUT', '/payments/a%20b', paid)).status).toBe(422);
  });

  it('waives a late fee with the payment, for the owner alone', async () => {
    const { owner, student, owed } = await enrolled('2027-03-08 10:00');
    const waiveLateFees = [(await owner.dues(student))[0].id];
    const staff = await server.staff(owner, ['payments']);
    await expect(staff.pay(student, 1500, { waiveLateFees })).rejects.toThrow('403');
    await owner.pay(student, 1500, { waiveLateFees });
    expect(await owed()).toEqual(['2027-03-05 paid 0', '2027-04-05 pending 1500']);
    expect(await logged('lateFee.waived')).toEqual([
      "Waived the late fee of ₹100 on Asha Rao's March 2027 fee.",
    ]);
  });

  it('puts the money where the preview said, and says so on the receipt', async () => {
    const { owner, student } = await enrolled('2027-04-02 10:00');
    await owner.pay(student, 300, { method: 'bank' });
    const ledger = await owner.get(`/students/${student.id}/payer-ledger`);
    const draft = { amount: rupees(2000), paidOn: owner.today, dueId: ledger.dues[1].id };
    const preview = previewPayment(ledger, { id: 'draft', ...draft }, owner.today);
    const receipt = await owner.get(`/payments/${(await owner.pay(student, 2000, draft)).id}`);
    expect(receipt).toMatchObject({
      studentName: 'Asha Rao',
      payerName: 'Meena Rao',
      balance: rupees(800),
      allocations: [
        { periodLabel: 'March 2027', amount: rupees(500) },
        { periodLabel: 'April 2027', amount: rupees(1500) },
      ],
    });
    expect(preview.shares).toMatchObject(receipt.allocations.map(({ amount }) => ({ amount })));
    expect(preview.balance).toBe(receipt.balance);
  });

  it("suggests the student's last method, or else the institute's", async () => {
    const { owner, student } = await enrolled();
    const other = await owner.addStudent({ feePlanId: student.feePlanId });
    const suggested = async ({ id }) =>
      (await owner.get(`/students/${id}/payer-ledger`)).lastMethod;
    expect(await suggested(student)).toBeNull();
    await owner.pay(student, 100, { method: 'bank' });
    expect(await suggested(other)).toBe('bank');
    await server.moveTo('2027-03-03 11:00');
    await owner.pay(other, 100, { method: 'upi' });
    expect(await suggested(student)).toBe('bank');
  });
});

it('lists every payer with what is owed now, archived students last', async () => {
  const { owner, student } = await enrolled('2027-03-08 10:00');
  const other = await owner.addStudent({ name: 'Zoya Khan', feePlanId: student.feePlanId });
  await owner.pay(other, 500);
  await owner.post(`/students/${student.id}/archive`);
  await (await server.owner()).addStudent();
  expect((await owner.get('/roster')).items).toMatchObject([
    { name: 'Zoya Khan', balance: rupees(1000), overdue: 0 },
    { name: 'Asha Rao', balance: rupees(1600), overdue: rupees(1600), status: 'archived' },
  ]);
});

describe('correcting', () => {
  it('lets the last write per field win, whatever order edits arrive in', async () => {
    const { owner, student, owed } = await enrolled();
    const path = `/payments/${(await owner.pay(student, 1000)).id}`;
    await server.moveTo('2027-03-03 18:00');
    await owner.patch(path, { amount: rupees(1200), editedAt: ist('2027-03-03 15:00') });
    const older = { amount: rupees(900), method: 'upi', editedAt: ist('2027-03-03 12:00') };
    expect(await owner.patch(path, older)).toMatchObject({ amount: rupees(1200), method: 'upi' });
    expect((await owed())[0]).toBe('2027-03-05 partial 300');
    expect(await logged('payment.updated')).toEqual([
      "Corrected Asha Rao's payment (receipt 1): amount from ₹1,000 to ₹1,200.",
      "Corrected Asha Rao's payment (receipt 1): method from cash to UPI.",
    ]);
    expect(await logged('payment.kept')).toEqual([
      "Kept the amount of Asha Rao's payment (receipt 1), as a later correction stands.",
    ]);
  });

  it('does not let an edit from the far future freeze a field', async () => {
    const { owner, student } = await enrolled();
    const path = `/payments/${(await owner.pay(student, 1000)).id}`;
    await owner.patch(path, { reference: 'wrong', editedAt: '2099-01-01T00:00:00Z' });
    await server.moveTo('2027-03-03 10:01');
    await owner.patch(path, { reference: 'right', editedAt: ist('2027-03-03 10:01') });
    expect((await owner.get(path)).reference).toBe('right');
  });

  it('takes the late fee off when the date is corrected to one in time', async () => {
    const { owner, student, owed } = await enrolled('2027-03-08 10:00');
    const { id } = await owner.pay(student, 1500);
    expect((await owed())[0]).toBe('2027-03-05 overdue 100');
    await owner.patch(`/payments/${id}`, { paidOn: '2027-03-05' });
    expect((await owed())[0]).toBe('2027-03-05 paid 0');
  });

  it('does not move a payment to another student', async () => {
    const { owner, student } = await enrolled();
    const { id } = await owner.pay(student, 100);
    const { body } = await owner.call('PATCH', `/payments/${id}`, { studentId: 'another' });
    expect(body.error.message).toContain('delete it and record it anew');
  });
});

describe('deleting', () => {
  it('spreads an advance over months, and takes it all back when it is deleted', async () => {
    const { owner, student, owed, history } = await enrolled();
    const { id } = await owner.pay(student, 5000);
    expect(await owed()).toEqual(['2027-03-05 paid 0', '2027-04-05 paid 0', 'credit 2000']);
    await server.moveTo('2027-04-10 10:00');
    expect((await owed()).slice(2)).toEqual(['2027-05-05 paid 0', 'credit 500']);
    expect(await owner.get('/dashboard')).toMatchObject({ month: '2027-04', collected: 0 });
    expect(server.gateway.sent.filter(({ at }) => at > ist('2027-03-02 23:59'))).toEqual([]);

    await owner.delete(`/payments/${id}`);
    expect(await owed()).toEqual([
      '2027-03-05 overdue 1600',
      '2027-04-05 overdue 1600',
      '2027-05-05 pending 1500',
    ]);
    expect(await history()).toMatchObject({
      total: 0,
      items: [{ id, voidedAt: ist('2027-04-10 10:00') }],
    });
  });

  it('never revives a deleted payment, or gives its number out again', async () => {
    const { owner, student, history } = await enrolled();
    const paid = await owner.pay(student, 1000);
    const path = `/payments/${paid.id}`;
    await owner.delete(path);
    await owner.delete(path);
    await owner.put(path, paid);
    expect((await owner.call('PATCH', path, { amount: 1 })).status).toBe(409);
    expect((await history()).total).toBe(0);
    expect(await logged('payment.deleted')).toHaveLength(1);
    expect((await owner.pay(student, 1000)).receiptNumber).toBe('2');
  });
});

describe('refunds', () => {
  it('gives back the advance of a student who leaves, and bills no gap on return', async () => {
    const { owner, student, owed, history, refund } = await enrolled();
    await owner.pay(student, 3000);
    await server.moveTo('2027-03-20 10:00');
    await owner.post(`/students/${student.id}/archive`);
    expect(await owed()).toEqual(['2027-03-05 paid 0', 'credit 1500']);
    expect((await refund(1500)).status).toBe(201);
    expect(await history()).toMatchObject({
      total: rupees(3000),
      refunded: rupees(1500),
      advance: 0,
      items: [{ kind: 'refund' }, { kind: 'payment' }],
    });
    await server.moveTo('2027-07-01 08:00');
    await owner.post(`/students/${student.id}/restore`);
    expect(await owed()).toEqual(['2027-03-05 paid 0', '2027-07-05 pending 1500']);
  });

  it('refuses more than the advance, a future date, and a date before the money came', async () => {
    const { owner, student, history, refund } = await enrolled();
    expect((await refund(1)).body.error.fields.amount).toContain('nothing to refund');
    await owner.pay(student, 3200);
    expect((await refund(1701)).body.error.fields.amount).toContain('at most ₹1,700');
    const on = async (refundedOn) => (await refund(100, { refundedOn })).body.error.fields;
    expect((await on('2027-03-04')).refundedOn).toContain('future');
    expect((await on('2027-03-02')).refundedOn).toContain('not been paid in advance');
    expect((await history()).refunded).toBe(0);
  });

  it('refunds an advance once when asked twice at once, and a repeat changes nothing', async () => {
    const { owner, student, history, refund } = await enrolled();
    await owner.pay(student, 3000);
    const ids = [randomUUID(), randomUUID()];
    const answers = await Promise.all(ids.map((id) => refund(1000, { id })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
    const { id } = answers.find(({ status }) => status === 201).body;
    expect((await refund(1000, { id })).body.id).toBe(id);
    expect((await history()).refunded).toBe(rupees(1000));
  });

  it('guards the payment that a refund rests on, until the refund is undone', async () => {
    const { owner, student, owed, refund } = await enrolled();
    const path = `/payments/${(await owner.pay(student, 3000)).id}`;
    const { body: given } = await refund(1500);
    await server.moveTo('2027-03-04 10:00');
    for (const [method, edit] of [
      ['DELETE', undefined],
      ['PATCH', { amount: rupees(2000) }],
      ['PATCH', { paidOn: '2027-03-04' }],
    ]) {
      const { status, body } = await owner.call(method, path, edit);
      expect([status, body.error.code]).toEqual([409, 'refund_rests_on_it']);
    }
    await owner.delete(`/refunds/${given.id}`);
    expect(await owed()).toEqual(['2027-03-05 paid 0', '2027-04-05 paid 0']);
    expect(await logged('refund.deleted')).toHaveLength(1);
    expect((await owner.call('DELETE', path)).status).toBe(200);
  });

  it("are the owner's alone", async () => {
    const { owner, student, refund } = await enrolled();
    await owner.pay(student, 3000);
    const { body } = await refund(100);
    const staff = await server.staff(owner, ['payments']);
    expect((await staff.call('POST', `/students/${student.id}/refunds`, body)).status).toBe(403);
    expect((await staff.call('DELETE', `/refunds/${body.id}`)).status).toBe(403);
    const neighbour = await server.owner();
    expect((await neighbour.call('DELETE', `/refunds/${body.id}`)).status).toBe(404);
  });
});

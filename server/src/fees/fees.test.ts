import { describe, expect, it } from 'vitest';
import { rupees } from '../testing/client';
import { enrolled, feesOf, refusal, summary } from '../testing/fees';
import { useTestServer } from '../testing/server';

const server = useTestServer();
const NO_LATE_FEE = { lateFee: 0 };
const months = async (owner, student) =>
  (await summary(owner, student)).map((due) => due.slice(5, 7));

describe('several fees', () => {
  it('adds a second fee once, with its own discount', async () => {
    const { owner, student } = await enrolled(server);
    const physics = await owner.addPlan({ name: 'Physics', amount: rupees(1200) });
    const fee = {
      id: 'second',
      feePlanId: physics.id,
      startDate: '2027-03-01',
      discountPercent: 10,
      discountReason: 'Sibling',
    };
    await owner.post(`/students/${student.id}/fees`, fee);
    expect(await owner.post(`/students/${student.id}/fees`, fee)).toMatchObject({
      payable: rupees(1080),
    });
    expect(await owner.dues(student)).toMatchObject([
      { feeName: 'Monthly', amount: rupees(1500) },
      { feeName: 'Physics', amount: rupees(1080) },
    ]);
  });

  it('refuses bad terms and archived students, and changes nothing', async () => {
    const { owner, plan, student } = await enrolled(server);
    const add = (fields) =>
      refusal(owner, 'POST', `/students/${student.id}/fees`, {
        feePlanId: plan.id,
        startDate: '2027-03-01',
        ...fields,
      });
    expect(await add({ discount: 100, discountPercent: 5 })).toBe('422 discount');
    expect(await add({ discountPercent: 101 })).toBe('422 discountPercent');
    expect(await add({ endMonth: '2027-02' })).toBe('422 endMonth');
    expect(await add({ startDate: '2020-01-01', billFrom: '2020-01' })).toBe('422 billFrom');
    expect(await add({ batchId: 'nowhere' })).toBe('404 not_found');
    await owner.post(`/students/${student.id}/archive`);
    expect(await add({})).toBe('409 student_archived');
    expect(await summary(owner, student)).toEqual(['2027-03 pending 1500']);
  });

  it('says how far an advance reaches, beyond the dues raised', async () => {
    const { owner, student } = await enrolled(server);
    expect((await feesOf(owner, student)).paidThrough).toBeNull();
    await owner.pay(student, 6500);
    expect(await feesOf(owner, student)).toMatchObject({
      paidThrough: '2027-06',
      nextToPay: { amount: rupees(1000), payBy: '2027-07-05' },
    });
  });
});

describe('a changed discount', () => {
  it('applies from next month, or from the month named', async () => {
    const { owner, student, fee } = await enrolled(server, {}, NO_LATE_FEE);
    await server.moveTo('2027-04-03 10:00');
    const amounts = async () => (await owner.dues(student)).map((due) => due.amount / 100);
    await owner.patch(fee, { discount: rupees(200) });
    expect(await amounts()).toEqual([1500, 1500, 1300]);
    await owner.patch(fee, { discountPercent: 50, discountFrom: '2027-04' });
    expect(await amounts()).toEqual([1500, 750, 750]);
    expect(await refusal(owner, 'PATCH', fee, { discount: 1, discountFrom: '2027-06' })).toBe(
      '422 discountFrom',
    );
  });

  it('lets only the owner reach back to a month that has begun', async () => {
    const { owner, student, fee } = await enrolled(server);
    const staff = await server.staff(owner, ['students', 'payments']);
    expect(
      await refusal(staff, 'PATCH', fee, { discountPercent: 100, discountFrom: '2027-03' }),
    ).toBe('403 forbidden');
    await staff.patch(fee, { discountPercent: 10 });
    expect(await summary(owner, student)).toEqual(['2027-03 pending 1500']);
  });
});

describe('pausing and ending', () => {
  it('frees money on a paused month, and bills again afterwards', async () => {
    const { owner, student, fee } = await enrolled(server, {}, NO_LATE_FEE);
    await server.moveTo('2027-03-03 10:00');
    await owner.pay(student, 3000);
    await owner.post(`${fee}/pause`, { fromMonth: '2027-04', toMonth: '2027-05' });
    expect(await summary(owner, student)).toEqual(['2027-03 paid 0', 'credit 1500']);
    await server.moveTo('2027-06-01 10:00');
    expect(await summary(owner, student)).toEqual([
      '2027-03 paid 0',
      '2027-06 paid 0',
      '2027-07 pending 1500',
    ]);
  });

  it('brings a due back when a pause is called off', async () => {
    const { owner, student, fee } = await enrolled(server);
    await server.moveTo('2027-03-03 10:00');
    await owner.post(`${fee}/pause`, { fromMonth: '2027-04', toMonth: '2027-05' });
    expect(await owner.post(`${fee}/resume`, { fromMonth: '2027-04' })).toMatchObject({
      pauses: [],
    });
    expect(await months(owner, student)).toEqual(['03', '04']);
  });

  it('resumes mid-month as for a joiner, and never bills the gap', async () => {
    const { owner, student, fee } = await enrolled(server);
    await owner.pay(student, 1500);
    await owner.post(`${fee}/pause`, { fromMonth: '2027-04', toMonth: '2027-08' });
    await server.moveTo('2027-05-20 10:00');
    await owner.post(`${fee}/resume`, { fromMonth: '2027-05' });
    expect(await owner.dues(student)).toMatchObject([
      { status: 'paid' },
      { dueDate: '2027-05-05', payBy: '2027-05-27', status: 'pending' },
    ]);
  });

  it('refuses a pause that would do nothing', async () => {
    const pause = ({ owner, fee }, fromMonth, toMonth) =>
      refusal(owner, 'POST', `${fee}/pause`, { fromMonth, toMonth });
    const quarterly = await enrolled(server, {}, { frequency: 'quarterly' });
    expect(await pause(quarterly, '2027-03', '2027-09')).toBe('422 fromMonth');
    expect(await pause(quarterly, '2027-06', '2027-05')).toBe('422 toMonth');
    expect(await pause(quarterly, '2027-06', '2027-07')).toBe('422 toMonth');
    const oneTime = await enrolled(server, {}, { frequency: 'one_time' });
    expect(await pause(oneTime, '2027-04', '2027-04')).toBe('409 one_time_fee');
  });

  it('keeps arrears when a fee ends, and skips the gap if it runs again', async () => {
    const { owner, student, fee } = await enrolled(server);
    await server.moveTo('2027-04-10 10:00');
    expect(await refusal(owner, 'POST', `${fee}/end`, { endMonth: '2027-03' })).toBe(
      '422 endMonth',
    );
    await owner.post(`${fee}/end`, { endMonth: '2027-04' });
    await server.moveTo('2027-07-01 10:00');
    expect(await months(owner, student)).toEqual(['03', '04']);
    await owner.post(`${fee}/end`, { endMonth: null });
    expect(await months(owner, student)).toEqual(['03', '04', '07']);
  });
});

describe('a fee entered by mistake', () => {
  it('is corrected once, and its payments move to the right dues', async () => {
    const { owner, student, fee } = await enrolled(server);
    await owner.pay(student, 1000);
    await server.moveTo('2027-04-01 10:00');
    const right = await owner.addPlan({ name: 'Junior', amount: rupees(1000) });
    const terms = { id: 'right', feePlanId: right.id, startDate: '2027-03-01' };
    await owner.post(`${fee}/correct`, terms);
    await owner.post(`${fee}/correct`, terms);
    expect(await summary(owner, student)).toEqual(['2027-03 paid 0', '2027-04 pending 1000']);
    expect((await feesOf(owner, student)).items).toMatchObject([{ planName: 'Junior' }]);
  });

  it('is removed with its dues and reminders, and the money becomes credit', async () => {
    const { owner, student, fee, due } = await enrolled(server);
    await owner.pay(student, 500);
    await owner.delete(fee);
    await server.moveTo('2027-05-01 10:00');
    expect(await summary(owner, student)).toEqual(['credit 500']);
    expect((await owner.get(due)).reminders).toMatchObject([{ status: 'cancelled' }]);
    expect(await refusal(owner, 'POST', `${due}/waive`, {})).toBe('409 due_withdrawn');
  });
});

it('keeps fees from staff without the right, and from other institutes', async () => {
  const { owner, student, fee, due } = await enrolled(server);
  const clerk = await server.staff(owner, ['students']);
  const manager = await server.staff(owner, ['students', 'payments']);
  const stranger = await server.owner();
  for (const path of [due, `/students/${student.id}/fees`]) {
    expect(await refusal(clerk, 'GET', path)).toBe('403 forbidden');
    expect(await refusal(stranger, 'GET', path)).toBe('404 not_found');
  }
  for (const [method, path, body] of [
    ['DELETE', fee],
    ['POST', `${due}/waive`, {}],
    ['POST', `${due}/lower`, { amount: 1, reason: 'Kind' }],
    ['POST', `${due}/undo`, { what: 'waiver' }],
  ]) {
    expect(await refusal(manager, method, path, body)).toBe('403 forbidden');
    expect(await refusal(stranger, method, path, body)).toBe('404 not_found');
  }
});

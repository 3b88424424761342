import fc from 'fast-check';
import { addDays, addMonths, monthOf } from '@fees/core/calendar';
import { rupees } from './client';

const ACTIONS = {
  wait: 8,
  join: 3,
  pay: 10,
  payChosen: 2,
  backDate: 3,
  correct: 1,
  erase: 2,
  waive: 1,
  waiveLateFee: 1,
  lower: 1,
  refund: 2,
  charge: 1,
  secondFee: 1,
  pause: 1,
  reprice: 1,
  editPlan: 1,
  move: 1,
  archive: 1,
  restore: 1,
};

/** Steps hold plain numbers, which `playHistory` reads against whatever exists by then. */
export const histories = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    who: fc.noBias(fc.nat(50)),
    n: fc.noBias(fc.nat(1000)),
  }),
  { minLength: 30, maxLength: 60 },
);

const AMOUNTS = [1500, 1500, 500, 1000, 3000, 5000, 1600, 0.5, 777.77, 12000];
const pick = (items, n) => items[n % items.length];

/**
 * Plays a history through the API on an emptied server, from 1 March 2027. With `outage`, the
 * clock jumps over each wait. A step that the server rightly refuses changes nothing.
 */
export async function playHistory(server, steps, { outage = false } = {}) {
  await server.reset('2027-03-01 08:00');
  const owner = await server.owner();
  const instalments = [0, 1, 3].map((monthOffset) => ({ monthOffset, amount: rupees(2000) }));
  const plans = [
    await owner.addPlan({ followUpOffsets: [3] }),
    await owner.addPlan({
      name: 'Quarterly',
      frequency: 'quarterly',
      amount: rupees(4000),
      dueDay: 28,
      graceDays: 3,
    }),
    await owner.addPlan({
      name: 'With a break',
      amount: rupees(999.5),
      dueDay: 1,
      breakMonths: [5],
    }),
    await owner.addPlan({
      name: 'Course',
      frequency: 'one_time',
      amount: rupees(6000),
      instalments,
    }),
  ];
  const batches = [
    await owner.post('/batches', { name: 'Morning' }),
    await owner.post('/batches', { name: 'Evening' }),
  ];
  const students = [];
  const payments = [];

  const attempt = async (method, path, body = {}) => {
    const answer = await owner.call(method, path, body);
    if (![200, 201, 204, 409, 422].includes(answer.status))
      throw new Error(`${method} ${path} answered ${answer.status}`);
    return answer.status < 300 ? answer.body : null;
  };
  const join = async (n) =>
    students.push(
      await owner.addStudent({
        name: `Student ${students.length}`,
        payerPhone: `987650000${n % 4}`,
        feePlanId: pick(plans, n).id,
        batchIds: batches.slice(0, n % 3).map(({ id }) => id),
        startDate: addDays(owner.today, pick([0, 0, -70, 20, 0], n)),
        billFrom: n % 2 ? addMonths(monthOf(owner.today), -1) : undefined,
        firstPeriod: pick(['full', 'prorata', 'skip'], n >> 2),
        discount: pick([0, 0, rupees(250)], n >> 3),
        openingBalance: pick([0, 0, rupees(2400)], n >> 4),
      }),
    );
  await join(0);
  await join(steps[0].n);

  for (const { action, who, n } of steps) {
    const student = pick(students, who);
    const path = `/students/${student.id}`;
    const { today } = owner;
    const month = monthOf(today);
    const amount = pick(AMOUNTS, n);
    const pay = async (fields) =>
      payments.push(
        await owner.pay(student, amount, { method: pick(['cash', 'upi', 'bank'], who), ...fields }),
      );
    const onDue = async (act) => {
      const due = pick(
        (await owner.dues(student)).filter(({ kind }) => kind !== 'credit'),
        n,
      );
      if (due) await act(due);
    };
    const onPayment = (method, body) =>
      payments.length > 0 && attempt(method, `/payments/${pick(payments, who).id}`, body);
    await {
      wait: () => server.moveTo(`${addDays(today, 1 + (n % 25))} 10:00`, { outage }),
      join: () => join(n),
      pay: () => pay({}),
      payChosen: () => onDue((due) => pay({ dueId: due.id })),
      backDate: () => pay({ paidOn: addDays(today, -(n % 40)) }),
      correct: () =>
        onPayment('PATCH', { amount: rupees(amount), editedAt: server.world.clock.now() }),
      erase: () => onPayment('DELETE', undefined),
      waive: () => onDue((due) => attempt('POST', `/dues/${due.id}/waive`)),
      waiveLateFee: () =>
        onDue((due) => attempt('POST', `/dues/${due.id}/waive`, { lateFeeOnly: true })),
      lower: () =>
        onDue((due) =>
          attempt('POST', `/dues/${due.id}/lower`, { amount: rupees(400), reason: 'Hardship' }),
        ),
      refund: () =>
        attempt('POST', `${path}/refunds`, {
          amount: rupees(pick([200, 500, 1500], n)),
          refundedOn: today,
          method: 'cash',
        }),
      charge: () =>
        attempt('POST', `${path}/charges`, {
          label: 'Books',
          amount: rupees(350),
          dueDate: addDays(today, (n % 80) - 40),
        }),
      secondFee: () =>
        attempt('POST', `${path}/fees`, {
          feePlanId: pick(plans, n).id,
          startDate: today,
          batchId: pick(batches, n).id,
        }),
      pause: async () => {
        const fee = pick(await owner.all(`${path}/fees`), n);
        await attempt('POST', `/fees/${fee.id}/pause`, {
          fromMonth: addMonths(month, 1),
          toMonth: addMonths(month, 1 + (n % 3)),
        });
      },
      reprice: () =>
        attempt('POST', `/fee-plans/${pick(plans, who).id}/prices`, {
          amount: rupees(1200 + n),
          fromMonth: addMonths(month, n % 3),
        }),
      editPlan: () =>
        attempt('PATCH', `/fee-plans/${pick(plans, who).id}`, {
          dueDay: 1 + (n % 28),
          graceDays: pick([0, 3, 45], n),
          breakMonths: who % plans.length === 2 ? [1 + (n % 12)] : [],
          followUpOffsets: pick([[], [3], [2, 10], [20]], n >> 2),
        }),
      move: () =>
        attempt('POST', `/fee-plans/${pick(plans, n).id}/students`, {
          fromPlanId: pick(plans, who).id,
          fromMonth: addMonths(month, (n >> 2) % 3),
        }),
      archive: () => attempt('POST', `${path}/archive`),
      restore: () => attempt('POST', `${path}/restore`),
    }[action]();
  }
  return { owner, students, plans, batches };
}

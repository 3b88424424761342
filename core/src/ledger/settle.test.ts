import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../calendar';
import { addFee, emptyLedger, nextSeq } from './entries';
import { raiseDues } from './schedule';
import { settle } from './settle';

const plan = (id, baseAmount, dueDay, graceDays) => ({
  id,
  baseAmount,
  dueDay,
  graceDays,
  prices: [],
  frequency: 'monthly',
  customMonths: null,
  lateFee: 10_000,
  breakMonths: [],
  instalments: [],
  reminderOffsets: [],
  followUpOffsets: [],
});
const plans = new Map(
  [plan('maths', 150_000, 5, 0), plan('physics', 120_050, 20, 3)].map((terms) => [terms.id, terms]),
);
const [START, TODAY] = ['2027-03-01', '2027-07-15'];

function settled(payments) {
  const ledger = emptyLedger();
  for (const id of plans.keys()) addFee(ledger, { id, feePlanId: id, startDate: START }, START);
  raiseDues(ledger, plans, START);
  raiseDues(ledger, plans, TODAY);
  for (const { day, amount, chosen } of payments) {
    const seq = nextSeq(ledger);
    const dueId = chosen === null ? null : ledger.dues[chosen].id;
    ledger.payments.push({
      id: `payment-${seq}`,
      seq,
      amount,
      paidOn: addDays(START, day * 9),
      dueId,
    });
  }
  settle(ledger, TODAY);
  return { dues: ledger.dues, credit: ledger.credit };
}

const payment = fc.record({
  day: fc.nat(15),
  amount: fc.oneof(fc.constantFrom(150_000, 270_050, 10_000), fc.integer({ min: 1, max: 600_000 })),
  chosen: fc.option(fc.nat(11), { freq: 2 }),
});

it('leaves the same ledger in whatever order the same dated payments are entered', () => {
  const twoOrders = fc
    .array(payment, { minLength: 2, maxLength: 12 })
    .chain((payments) =>
      fc.tuple(
        fc.constant(payments),
        fc.shuffledSubarray(payments, { minLength: payments.length }),
      ),
    );
  fc.assert(
    fc.property(twoOrders, ([first, second]) => {
      expect(settled(second)).toEqual(settled(first));
    }),
    { seed: 20270301, numRuns: 500 },
  );
});

it('charges each unpaid due its late fee once, after its own grace days', () => {
  const lateFees = settled([]).dues.filter((due) => due.lateFeeApplied === 10_000);
  expect(lateFees.map((due) => due.lateFeeOn.slice(5))).toEqual([
    '03-06',
    '03-24',
    '04-06',
    '04-24',
    '05-06',
    '05-24',
    '06-06',
    '06-24',
    '07-06',
  ]);
});

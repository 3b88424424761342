import { describe, expect, it } from 'vitest';
import { addFee, emptyLedger } from './entries';
import { lateFeesInTheWay, likelyDuplicate, previewPayment, withDrafts } from './paymentPreview';
import { raiseDues } from './schedule';
import { settle } from './settle';

const plan = {
  id: 'plan',
  baseAmount: 1500,
  prices: [],
  frequency: 'monthly',
  customMonths: null,
  dueDay: 5,
  lateFee: 100,
  graceDays: 0,
  breakMonths: [],
  instalments: [],
  reminderOffsets: [],
  followUpOffsets: [],
};

/** A student who joined on 1 March and has paid nothing. */
function unpaidOn(today) {
  const ledger = emptyLedger();
  const plans = new Map([[plan.id, plan]]);
  addFee(ledger, { id: 'fee', feePlanId: plan.id, startDate: '2027-03-01' }, '2027-03-01');
  raiseDues(ledger, plans, '2027-03-01');
  raiseDues(ledger, plans, today);
  settle(ledger, today);
  return ledger;
}

const draft = (amount, paidOn) => ({ id: 'draft', amount, paidOn });

describe('previewPayment', () => {
  it('shows each due and the credit, and leaves the ledger as it was', () => {
    const ledger = unpaidOn('2027-03-03');
    const before = structuredClone(ledger);
    expect(previewPayment(ledger, draft(5000, '2027-03-03'), '2027-03-03')).toMatchObject({
      shares: [{ amount: 1500 }, { amount: 1500, due: { periodLabel: 'April 2027' } }],
      credit: 2000,
      balance: 0,
    });
    expect(ledger).toEqual(before);
  });

  it('sees that a payment dated in time lifts the late fee', () => {
    const preview = previewPayment(unpaidOn('2027-03-08'), draft(1500, '2027-03-04'), '2027-03-08');
    expect(preview).toMatchObject({ lateFeesLifted: 100, balance: 0, credit: 0 });
  });

  it('does not count a waiting payment twice once the server has it', () => {
    const waiting = [draft(500, '2027-03-03')];
    const synced = withDrafts(unpaidOn('2027-03-03'), waiting, '2027-03-03');
    expect(withDrafts(synced, waiting, '2027-03-03').dues[0].unsettled).toBe(1000);
  });
});

describe('lateFeesInTheWay', () => {
  it.each([
    ['2027-03-08', 1500, '2027-03-08', ['March 2027']],
    ['2027-03-08', 1600, '2027-03-08', []],
    ['2027-03-08', 1000, '2027-03-08', []],
    ['2027-03-08', 1500, '2027-03-04', []],
    ['2027-04-10', 1500, '2027-04-10', ['March 2027']],
    ['2027-04-10', 1600, '2027-04-10', []],
    ['2027-04-10', 3000, '2027-04-10', ['March 2027', 'April 2027']],
    ['2027-04-10', 3100, '2027-04-10', ['March 2027']],
  ])('on %s, %i dated %s: %j', (today, amount, paidOn, expected) => {
    const dues = lateFeesInTheWay(unpaidOn(today), draft(amount, paidOn), today);
    expect(dues.map(({ periodLabel }) => periodLabel)).toEqual(expected);
  });
});

describe('likelyDuplicate', () => {
  it.each([
    ['', 1500, '2027-03-06', '', true],
    ['', 1500, '2027-03-07', '', false],
    ['', 1400, '2027-03-03', '', false],
    ['UTR 88214', 900, '2027-04-20', 'utr88214', true],
    ['UTR 88214', 1500, '2027-03-03', 'UTR 99001', false],
    ['GPay', 1500, '2027-04-03', 'GPay', false],
  ])('after 1,500 on 3 March (%j): %i on %s (%j) is %s', (first, amount, paidOn, reference, is) => {
    const earlier = [{ amount: 1500, paidOn: '2027-03-03', reference: first }];
    expect(likelyDuplicate(earlier, { amount, paidOn, reference }) !== undefined).toBe(is);
  });
});

import { isEqual, memoize, sortBy } from 'lodash-es';
import type { FeePlan, PlanImpact, PriceChange } from '@fees/core/api/plans';
import { formatMonth, monthOf, type Month } from '@fees/core/calendar';
import { termsFor } from '@fees/core/ledger/periods';
import { nextBilledMonth } from '@fees/core/ledger/planMoves';
import { feeAsBilled, repriceDues } from '@fees/core/ledger/schedule';
import type { Fee } from '@fees/core/ledger/types';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { changeLedgers, type LedgerEdit } from '../ledger/change';
import { findPlan } from './book';
import { checkFromMonth, duesFrom, feesOn, NO_IMPACT } from './impact';
import { changeUpcoming } from './upcoming';

/** Prices set for later months stand. Setting the price that came before cancels a change. */
function withPrice(plan: FeePlan, price: PriceChange): FeePlan {
  const others = plan.prices.filter(({ fromMonth }) => fromMonth !== price.fromMonth);
  const prices = sortBy([...others, price], 'fromMonth').filter(
    ({ amount }, index, all) => amount !== (all[index - 1]?.amount ?? plan.baseAmount),
  );
  return { ...plan, prices };
}

const NOTHING = { was: 0, is: 0 };

interface Repricing {
  before: FeePlan;
  after: FeePlan;
  impact: PlanImpact;
  /** The students with a due to reprice. */
  studentIds: string[];
}

export async function workOutPrice(
  scope: Scope,
  planId: string,
  price: PriceChange,
): Promise<Repricing> {
  const before = await findPlan(scope, planId);
  checkFromMonth(scope, price.fromMonth);
  const after = withPrice(before, price);
  const duesOf = await duesFrom(scope, planId, price.fromMonth);
  const impact = { ...NO_IMPACT };
  const [affected, withDues] = [new Set<string>(), new Set<string>()];
  const outlookOf = memoize((fee: Fee) => ({
    nextMonth: nextBilledMonth(fee, before, price.fromMonth),
    was: memoize((month: Month) => termsFor(fee, before, month).amount),
    is: memoize((month: Month) => termsFor(fee, after, month).amount),
  }));

  for (const { id, studentId, status, alike } of await feesOn(scope, planId)) {
    const { nextMonth, was, is } = outlookOf(alike);
    let next =
      nextMonth && status === 'active' ? { was: was(nextMonth), is: is(nextMonth) } : NOTHING;
    for (const due of duesOf.get(id) ?? []) {
      const billed = feeAsBilled(alike, before, due);
      const amount = billed === alike ? is(due.month) : termsFor(billed, after, due.month).amount;
      const amounts = due.waivedOn
        ? NOTHING
        : { was: due.amount, is: Math.min(amount, due.loweredTo ?? Infinity) };
      if (due.month === nextMonth) next = amounts;
      withDues.add(studentId);
      if (amounts.is === amounts.was) continue;
      affected.add(studentId);
      impact.dues += 1;
      impact.difference += amounts.is - amounts.was;
    }
    if (next.is !== next.was) affected.add(studentId);
    impact.nextBefore += next.was;
    impact.nextAfter += next.is;
  }
  return {
    before,
    after,
    impact: { ...impact, students: affected.size },
    studentIds: [...withDues],
  };
}

export async function changePrice(
  change: Change,
  planId: string,
  price: PriceChange,
): Promise<FeePlan> {
  const { before, after, studentIds } = await workOutPrice(change, planId, price);
  if (isEqual(before.prices, after.prices)) return before;
  await change
    .update('feePlans')
    .set({ prices: JSON.stringify(after.prices) })
    .where('id', '=', planId)
    .execute();
  const reprice: LedgerEdit = (ledger) => {
    for (const fee of ledger.fees) {
      if (fee.feePlanId === planId)
        repriceDues(ledger, fee, after, price.fromMonth, change.today, 'price');
    }
  };
  if (price.fromMonth > monthOf(change.today)) await changeUpcoming(change, studentIds, reprice);
  else await changeLedgers(change, await change.findAll('students', studentIds), reprice);
  change.log({
    action: 'feePlan.repriced',
    detail: `Set the price of ${before.name} to ${change.money(price.amount)} from ${formatMonth(price.fromMonth)}.`,
    need: 'payments',
  });
  return findPlan(change, planId);
}

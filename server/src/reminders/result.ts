import { groupBy, memoize, min } from 'lodash-es';
import type { MonthResult } from '@fees/core/api/reminders';
import { addDays, firstDay, lastDay, type Day, type Month } from '@fees/core/calendar';
import { sumOf } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { IS_LIVE } from '../ledger/queries';

const DAYS_TO_PAY = 3;

/** What the month's texts brought in. */
export async function monthResultOf(scope: Scope, month: Month): Promise<MonthResult> {
  const texts = scope
    .from('texts')
    .where('texts.day', '>=', firstDay(month))
    .where('texts.day', '<=', lastDay(month))
    .where('texts.status', 'in', ['sent', 'delivered', 'opened']);
  const counts = await texts
    .select((eb) => ['texts.status', eb.fn.countAll<number>().as('count')])
    .select((eb) => eb.fn.min('texts.id').as('firstId'))
    .groupBy('texts.status')
    .execute();
  const reminded = await texts
    .innerJoin('reminders', 'reminders.textId', 'texts.id')
    .select(['reminders.dueId', 'texts.day', 'texts.at'])
    // The join implies it, but without it PostgreSQL walks the reminders of every earlier month.
    .where('reminders.textId', '>=', min(counts.map(({ firstId }) => firstId)) ?? '')
    .execute();
  const allocations = await scope
    .from('payments')
    .innerJoin('allocations', 'allocations.paymentId', 'payments.id')
    .select(['allocations.dueId', 'allocations.amount', 'payments.paidOn', 'payments.createdAt'])
    .where(IS_LIVE)
    .where('payments.paidOn', '>=', firstDay(month))
    .where('payments.paidOn', '<=', addDays(lastDay(month), DAYS_TO_PAY))
    .execute();

  const textsOfDue = groupBy(reminded, 'dueId');
  const lastChance = memoize((day: Day) => addDays(day, DAYS_TO_PAY));
  const prompted = allocations.filter(({ dueId, paidOn, createdAt }) =>
    textsOfDue[dueId]?.some(
      ({ day, at }) => at <= createdAt && day <= paidOn && paidOn <= lastChance(day),
    ),
  );
  const textsOpened = counts.find(({ status }) => status === 'opened')?.count ?? 0;
  return {
    month,
    textsSent: sumOf(counts, ({ count }) => count) - textsOpened,
    textsOpened,
    duesReminded: Object.keys(textsOfDue).length,
    duesPaid: new Set(prompted.map(({ dueId }) => dueId)).size,
    amountPaid: sumOf(prompted, ({ amount }) => amount),
  };
}

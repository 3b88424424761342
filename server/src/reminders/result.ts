import { groupBy, memoize } from 'lodash-es';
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
  const { textsInAll, textsOpened, firstId } = await texts
    .select(({ fn }) => [
      fn.countAll<number>().as('textsInAll'),
      fn.countAll<number>().filterWhere('texts.status', '=', 'opened').as('textsOpened'),
      fn.min<string | null>('texts.id').as('firstId'),
    ])
    .executeTakeFirstOrThrow();
  const reminded = await texts
    .innerJoin('reminders', 'reminders.textId', 'texts.id')
    .select(['reminders.dueId', 'texts.day', 'texts.at'])
    // The join implies it, but without it PostgreSQL walks the reminders of every earlier month.
    .where('reminders.textId', '>=', firstId ?? '')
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
  return {
    month,
    textsSent: textsInAll - textsOpened,
    textsOpened,
    duesReminded: Object.keys(textsOfDue).length,
    duesPaid: new Set(prompted.map(({ dueId }) => dueId)).size,
    amountPaid: sumOf(prompted, ({ amount }) => amount),
  };
}

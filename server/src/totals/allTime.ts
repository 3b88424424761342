// The totals of the lists that span every month, found without walking the months that have ended.
import { sql } from 'kysely';
import { addDays, firstDay, monthOf } from '@fees/core/calendar';
import type { Scope } from '../institutes/scope';
import { remembered } from './closedMonths';
import { figureOf, filteredDues, openDues, type DuesQuery } from './dueFilter';
import { FIRST_DAY_EVER, tally, type Tally } from './sums';

const charged = (dues: DuesQuery): Promise<Tally> => tally(dues, figureOf('all'));

export async function tallyEveryDue(scope: Scope): Promise<Tally> {
  const lastEnded = addDays(firstDay(monthOf(scope.today)), -1);
  const dues = filteredDues(scope, { filter: 'all' });
  const ended = await remembered(scope, 'charged', [FIRST_DAY_EVER, lastEnded], () =>
    charged(dues.where('dueDate', '<=', lastEnded)),
  );
  const since = await charged(dues.where('dueDate', '>', lastEnded));
  return { total: ended.total + since.total, count: ended.count + since.count };
}

/** A due that is neither open nor waived was paid exactly what it charged. */
export async function tallyEveryPaidDue(scope: Scope): Promise<Tally> {
  const all = await tallyEveryDue(scope);
  const open = await tally(openDues(scope), sql`"paidAmount" + "unsettled"`);
  const waived = await charged(filteredDues(scope, { filter: 'waived' }));
  return {
    total: all.total - open.total - waived.total,
    count: all.count - open.count - waived.count,
  };
}

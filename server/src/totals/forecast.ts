import { sql } from 'kysely';
import { keyBy } from 'lodash-es';
import type { Forecast } from '@fees/core/api/totals';
import { addMonths, lastDay, monthOf, type Day, type Month } from '@fees/core/calendar';
import { isBilled, periodMonths, termsFor } from '@fees/core/ledger/periods';
import { planOf } from '@fees/core/ledger/schedule';
import type { Fee, PlanTerms } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { feeFromRow } from '../ledger/load';
import { loadPlanBook } from '../plans/book';
import { tallyDues } from './dueFilter';
import { COUNT, tally } from './sums';

const MONTHS_AHEAD = [1, 2, 3];
const TERMS = [
  'feePlanId',
  'startDate',
  'endMonth',
  'discount',
  'discountPercent',
  'firstPeriod',
  'billFrom',
  'pauses',
] as const;

function scheduledIn(month: Month, fee: Fee, plan: PlanTerms): Money {
  const [period] = periodMonths(fee, plan, month);
  return period === month && isBilled(fee, plan, month) ? termsFor(fee, plan, month).amount : 0;
}

/** What is unpaid on dues already raised, plus what the schedule has yet to raise. */
export async function forecastOf(scope: Scope): Promise<Forecast> {
  const thisMonth = monthOf(scope.today);
  const plans = await loadPlanBook(scope);
  const lastRaised = scope
    .from('dues')
    .select(['feeId', sql<Day>`max("dueDate")`.as('raisedUntil')])
    .where('dueDate', '>', lastDay(thisMonth))
    .where('withdrawnOn', 'is', null)
    .groupBy('feeId');
  // Most students share their terms, so one fee of each kind is worked out for them all.
  const kinds = await scope
    .from('fees')
    .innerJoin('students', 'students.id', 'fees.studentId')
    .leftJoin(lastRaised.as('raised'), 'raised.feeId', 'fees.id')
    .select([sql<string>`min("fees"."id")`.as('id'), COUNT.as('count'), 'raisedUntil'])
    .where('students.status', '=', 'active')
    .groupBy([...TERMS, 'raisedUntil'])
    .execute();
  const fees = keyBy(
    await scope.findAll(
      'fees',
      kinds.map(({ id }) => id),
    ),
    'id',
  );
  const months: Forecast['months'] = [];
  for (const month of MONTHS_AHEAD.map((ahead) => addMonths(thisMonth, ahead))) {
    const raised = await tallyDues(scope, { filter: 'pending', month });
    const toRaise = sumOf(kinds, ({ id, count, raisedUntil }) => {
      const fee = fees[id];
      if (!fee || (raisedUntil && monthOf(raisedUntil) >= month)) return 0;
      return count * scheduledIn(month, feeFromRow(fee), planOf(plans, fee));
    });
    months.push({ month, expected: raised.total + toRaise });
  }
  const active = scope.from('students').where('status', '=', 'active');
  return { months, credit: (await tally(active, sql.ref('credit'))).total };
}

import { sql } from 'kysely';
import { groupBy } from 'lodash-es';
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
import { tally } from './sums';

const MONTHS_AHEAD = [1, 2, 3];

function scheduledIn(month: Month, fee: Fee, plan: PlanTerms): Money {
  const [period] = periodMonths(fee, plan, month);
  return period === month && isBilled(fee, plan, month) ? termsFor(fee, plan, month).amount : 0;
}

/** What is unpaid on dues already raised, plus what the schedule has yet to raise. */
export async function forecastOf(scope: Scope): Promise<Forecast> {
  const thisMonth = monthOf(scope.today);
  const plans = await loadPlanBook(scope);
  const rows = await scope
    .from('fees')
    .innerJoin('students', 'students.id', 'fees.studentId')
    .selectAll('fees')
    .select(
      sql<Day | null>`(select max("dueDate") from "dues" where "dues"."studentId" = "fees"."studentId"
        and "dueDate" > ${lastDay(thisMonth)} and "feeId" = "fees"."id" and "withdrawnOn" is null)`.as(
        'raisedUntil',
      ),
    )
    .where('students.status', '=', 'active')
    .execute();
  // Most students share their terms, so each kind of fee is worked out once.
  const kinds = Object.values(
    groupBy(rows, (fee) =>
      [
        fee.feePlanId,
        fee.startDate,
        fee.endMonth,
        fee.discount,
        fee.discountPercent,
        fee.firstPeriod,
        fee.billFrom,
        fee.pauses,
        fee.raisedUntil,
      ].join(),
    ),
  );
  const months: Forecast['months'] = [];
  for (const month of MONTHS_AHEAD.map((ahead) => addMonths(thisMonth, ahead))) {
    const raised = await tallyDues(scope, { filter: 'pending', month });
    const toRaise = sumOf(kinds, (alike) => {
      const [fee] = alike;
      if (!fee || (fee.raisedUntil && monthOf(fee.raisedUntil) >= month)) return 0;
      return alike.length * scheduledIn(month, feeFromRow(fee), planOf(plans, fee));
    });
    months.push({ month, expected: raised.total + toRaise });
  }
  const active = scope.from('students').where('status', '=', 'active');
  return { months, credit: (await tally(active, sql.ref('credit'))).total };
}

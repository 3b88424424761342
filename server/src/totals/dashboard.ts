import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Dashboard } from '@fees/core/api/totals';
import {
  addMonths,
  dayIn,
  dayNumber,
  earlier,
  firstDay,
  lastDay,
  monthOf,
  type Month,
} from '@fees/core/calendar';
import { prepared, type Slot } from '../db/prepared';
import type { Scope } from '../institutes/scope';
import { collectedByMethod, collectedIn, refundedIn } from './collected';
import { datedIn, filteredDues, tallyDues, UNSETTLED } from './dueFilter';
import { nearestDues } from './dueList';
import { billedIn, IS_BILLED } from './statement';
import { COUNT, spanOf, sum, sumWhere, type Span } from './sums';

const CHART_MONTHS = 6;
const NEAREST_DUES = 5;

async function barsBefore(scope: Scope, last: Month): Promise<Dashboard['chart']> {
  const bars: Dashboard['chart'] = [];
  for (let back = CHART_MONTHS - 1; back > 0; back--) {
    const month = addMonths(last, -back);
    const { billed } = await billedIn(scope, spanOf(month));
    bars.push({ month, billed, collected: (await collectedIn(scope, spanOf(month))).total });
  }
  return bars;
}

async function progressOf(scope: Scope, month: Month): Promise<Dashboard['progress']> {
  // Money covers the fee first, and its late fee last.
  const paid = sql`case when "paidAmount" < "amount" then "paidAmount" else "amount" end`;
  const { owing, ...progress } = await scope
    .from('dues')
    .select([
      sum(sql.ref('amount')).as('billed'),
      sum(paid).as('paid'),
      sumWhere(sql`"amount" - ${paid}`, sql`"waivedAmount" > 0`).as('waived'),
      sql<number>`count(distinct "studentId")`.as('students'),
      sql<number>`count(distinct "studentId") filter (where "unsettled" > 0)`.as('owing'),
    ])
    .where(datedIn(month))
    .where(IS_BILLED)
    // Leaves out withdrawn dues and free places.
    .where(sql<boolean>`"amount" > 0`)
    .executeTakeFirstOrThrow();
  return { ...progress, studentsPaid: progress.students - owing };
}

function spanToCompare(scope: Scope, month: Month): Span {
  const before = addMonths(month, -1);
  if (month !== monthOf(scope.today)) return spanOf(before);
  return [firstDay(before), earlier(dayIn(before, dayNumber(scope.today)), lastDay(before))];
}

const setupOf = prepared((db, instituteId: Slot) => {
  const hasAny = (table: 'batches' | 'feePlans' | 'students'): RawBuilder<SqlBool> =>
    sql`exists (select 1 from ${sql.table(table)} where "instituteId" = ${instituteId})`;
  return db.selectNoFrom([
    hasAny('batches').as('hasBatch'),
    hasAny('feePlans').as('hasPlan'),
    hasAny('students').as('hasStudent'),
  ]);
});

export async function dashboardOf(scope: Scope, month: Month): Promise<Dashboard> {
  const { today } = scope;
  const collected = await collectedIn(scope, spanOf(month));
  const progress = await progressOf(scope, month);
  const pending = await tallyDues(scope, { filter: 'pending', month });
  const next7Days = await tallyDues(scope, { filter: 'next7Days' });
  const overdue = await filteredDues(scope, { filter: 'overdue' })
    .select([
      sum(UNSETTLED).as('total'),
      COUNT.as('count'),
      sumWhere(UNSETTLED, datedIn(monthOf(today))).as('thisMonth'),
    ])
    .executeTakeFirstOrThrow();
  const [setup] = await setupOf(scope.db, scope.institute.id);
  return {
    month,
    today,
    collected: collected.total,
    pending: pending.total,
    overdue: overdue.total,
    next7Days: next7Days.total,
    refunded: await refundedIn(scope, spanOf(month)),
    stillToCollect: pending.total + overdue.total,
    counts: {
      collected: collected.count,
      pending: pending.count,
      overdue: overdue.count,
      next7Days: next7Days.count,
    },
    collectedBefore: (await collectedIn(scope, spanToCompare(scope, month))).total,
    overdueThisMonth: overdue.thisMonth,
    progress,
    chart: [
      ...(await barsBefore(scope, month)),
      { month, billed: progress.billed, collected: collected.total },
    ],
    nearest: await nearestDues(scope, NEAREST_DUES),
    takingsToday: await collectedByMethod(scope, [today, today]),
    refundedToday: await refundedIn(scope, [today, today]),
    setup: {
      hasBatch: !!setup?.hasBatch,
      hasPlan: !!setup?.hasPlan,
      hasStudent: !!setup?.hasStudent,
    },
  };
}

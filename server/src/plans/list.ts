import { sql } from 'kysely';
import { groupBy, keyBy, sortBy } from 'lodash-es';
import type { ListedPlan } from '@fees/core/api/plans';
import { monthOf } from '@fees/core/calendar';
import { discountOn, monthsPerPeriod } from '@fees/core/ledger/periods';
import { roundToUnit, sumOf } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { loadPlanBook } from './book';

export async function hasDues(scope: Scope, planId: string): Promise<boolean> {
  const fee = await scope
    .from('fees')
    .select('id')
    .where('feePlanId', '=', planId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('dues')
          .select('dues.id')
          .whereRef('dues.studentId', '=', 'fees.studentId')
          .whereRef('dues.feeId', '=', 'fees.id'),
      ),
    )
    .limit(1)
    .executeTakeFirst();
  return fee !== undefined;
}

/** Every plan with its students and income. Archived students and ended fees do not count. */
export async function listPlans(scope: Scope): Promise<ListedPlan[]> {
  const running = scope
    .from('fees')
    .innerJoin('students', 'students.id', 'fees.studentId')
    .where('students.status', '=', 'active')
    .where((eb) =>
      eb('endMonth', 'is', null).or(
        eb('endMonth', '>=', monthOf(scope.today)).and(
          'endMonth',
          '>=',
          sql<string>`substr("startDate", 1, 7)`,
        ),
      ),
    )
    .select('feePlanId')
    .groupBy('feePlanId');
  const heads = await running
    .select((eb) => eb.fn.count('studentId').distinct().as('count'))
    .execute();
  const rates = await running
    // A student who comes back to a plan pays the ending fee or the next one, never both.
    .where((eb) =>
      eb('endMonth', 'is', null).or(
        eb.not(
          eb.exists(
            eb
              .selectFrom('fees as next')
              .select('next.id')
              .whereRef('next.studentId', '=', 'fees.studentId')
              .whereRef('next.feePlanId', '=', 'fees.feePlanId')
              .whereRef('next.billFrom', '>', 'fees.endMonth'),
          ),
        ),
      ),
    )
    .select((eb) => ['discount', 'discountPercent', eb.fn.countAll().as('count')])
    .groupBy(['discount', 'discountPercent'])
    .execute();
  const everUsed = await scope.from('fees').select('feePlanId').distinct().execute();
  const billed = new Set<string>();
  for (const { feePlanId } of everUsed) if (await hasDues(scope, feePlanId)) billed.add(feePlanId);
  const [headsOf, ratesOf] = [keyBy(heads, 'feePlanId'), groupBy(rates, 'feePlanId')];

  const plans = [...(await loadPlanBook(scope)).values()].map((plan) => {
    const perPeriod = sumOf(
      ratesOf[plan.id] ?? [],
      (rate) => Number(rate.count) * (plan.amount - discountOn(rate, plan.amount)),
    );
    const months = monthsPerPeriod(plan);
    return {
      ...plan,
      studentCount: Number(headsOf[plan.id]?.count ?? 0),
      income: months === 1 ? perPeriod : roundToUnit(perPeriod / months),
      billed: billed.has(plan.id),
      used: everUsed.some(({ feePlanId }) => feePlanId === plan.id),
    };
  });
  return sortBy(plans, ['retired', ({ name }) => name.toLowerCase(), 'id']);
}

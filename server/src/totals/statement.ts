import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Statement } from '@fees/core/api/totals';
import { addDays, firstDay, type Day, type Month } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { remembered } from './closedMonths';
import { collectedIn, refundedIn } from './collected';
import { DUE_DATE } from './dueFilter';
import { FIRST_DAY_EVER, spanOf, sum, sumWhere, tally, within, type Span } from './sums';

type Movements = Omit<Statement, 'owedAtStart' | 'owedAtEnd'>;

const AMOUNT = sql.ref<Money>('dues.amount');

/** An opening balance was brought in from the old books, so it is not billed. */
export const IS_BILLED = sql<SqlBool>`"dues"."kind" <> 'opening'`;

const laterOf = (a: Expression<unknown>, b: Expression<unknown>): RawBuilder<Day> =>
  sql`(case when ${a} > ${b} then ${a} else ${b} end)`;

export function billedIn(
  scope: Scope,
  span: Span,
): Promise<Pick<Statement, 'billed' | 'broughtIn'>> {
  return remembered(scope, 'billed', span, async () => {
    const { charged, billed } = await scope
      .from('dues')
      .select([sum(AMOUNT).as('charged'), sumWhere(AMOUNT, IS_BILLED).as('billed')])
      .where(within(DUE_DATE, span))
      .executeTakeFirstOrThrow();
    return { billed, broughtIn: charged - billed };
  });
}

function lateFeesIn(scope: Scope, span: Span): Promise<{ arisen: Money; waived: Money }> {
  const arose = sql.ref('lateFeeOn');
  const letGo = laterOf(sql.ref('lateFeeWaivedOn'), arose);
  return remembered(scope, 'lateFees', span, async () => {
    const arisen = scope.from('dues').where(within(arose, span));
    const waived = scope
      .from('dues')
      .where('lateFeeWaivedOn', '<=', span[1])
      .where(within(letGo, span));
    return {
      arisen: (await tally(arisen, sql`"lateFeeApplied" + "lateFeeWaived"`)).total,
      waived: (await tally(waived, sql.ref('lateFeeWaived'))).total,
    };
  });
}

/** A late fee counts on the day it arose, and nothing is waived before it is owed. */
async function movementsIn(scope: Scope, span: Span): Promise<Movements> {
  const late = await lateFeesIn(scope, span);
  const { waived } = await scope
    .from('dues')
    .select(sum(sql.ref('waivedAmount')).as('waived'))
    .where('waivedOn', '<=', span[1])
    .where(within(laterOf(sql.ref('waivedOn'), DUE_DATE), span))
    .executeTakeFirstOrThrow();
  return {
    ...(await billedIn(scope, span)),
    lateFees: late.arisen,
    waived: waived + late.waived,
    collected: (await collectedIn(scope, span)).total,
    refunded: await refundedIn(scope, span),
  };
}

const changeIn = (moved: Movements): Money =>
  moved.broughtIn + moved.billed + moved.lateFees - moved.waived - moved.collected + moved.refunded;

/** What is owed is net of advances, so it can be negative. */
export async function statementOf(scope: Scope, month: Month): Promise<Statement> {
  const before = await movementsIn(scope, [FIRST_DAY_EVER, addDays(firstDay(month), -1)]);
  const during = await movementsIn(scope, spanOf(month));
  const owedAtStart = changeIn(before);
  return { owedAtStart, ...during, owedAtEnd: owedAtStart + changeIn(during) };
}

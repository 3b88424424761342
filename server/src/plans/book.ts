import { termsOf, type FeePlan, type NewFeePlan } from '@fees/core/api/plans';
import { monthOf, type Day } from '@fees/core/calendar';
import { priceIn } from '@fees/core/ledger/periods';
import type { Instalment, Price } from '@fees/core/ledger/types';
import { rowsWith } from '../db/rows';
import type { FeePlanRow } from '../db/schema';
import type { Scope } from '../institutes/scope';

export function planFromRow(row: FeePlanRow, today: Day): FeePlan {
  const prices = JSON.parse(row.prices) as Price[];
  return {
    ...row,
    amount: priceIn({ baseAmount: row.baseAmount, prices }, monthOf(today)),
    prices,
    breakMonths: JSON.parse(row.breakMonths) as number[],
    instalments: JSON.parse(row.instalments) as Instalment[],
    reminderOffsets: JSON.parse(row.reminderOffsets) as number[],
    followUpOffsets: JSON.parse(row.followUpOffsets) as number[],
    retired: row.retired === 1,
  };
}

/** All of an institute's fee plans, by id. */
export async function loadPlanBook(scope: Scope): Promise<Map<string, FeePlan>> {
  const rows = await rowsWith(scope.db, 'feePlans', 'instituteId', [scope.institute.id]);
  return new Map(rows.map((row) => [row.id, planFromRow(row, scope.today)]));
}

export async function findPlan(scope: Scope, planId: string): Promise<FeePlan> {
  return planFromRow(await scope.find('feePlans', planId), scope.today);
}

export function termColumns(
  input: NewFeePlan,
): Omit<FeePlanRow, 'id' | 'instituteId' | 'name' | 'prices' | 'retired'> {
  const terms = termsOf(input);
  return {
    ...terms,
    breakMonths: JSON.stringify(terms.breakMonths),
    instalments: JSON.stringify(terms.instalments),
    reminderOffsets: JSON.stringify(terms.reminderOffsets),
    followUpOffsets: JSON.stringify(terms.followUpOffsets),
  };
}

import type { FeePlan, NewFeePlan } from '@fees/core/api/plans';
import { newId } from '@fees/core/ids';
import { insertRows } from '../db/rows';
import type { FeePlanRow } from '../db/schema';
import type { Change } from '../institutes/change';
import { planFromRow, termColumns } from './book';

export async function createPlan(change: Change, input: NewFeePlan): Promise<FeePlan> {
  const repeat = await change.repeatOf('feePlans', input.id);
  if (repeat) return planFromRow(repeat, change.today);
  const row: FeePlanRow = {
    id: input.id ?? newId(),
    instituteId: change.institute.id,
    name: input.name,
    ...termColumns(input),
    prices: '[]',
    retired: 0,
  };
  await insertRows(change.db, 'feePlans', [row]);
  change.log({
    action: 'feePlan.created',
    detail: `Created the fee plan ${row.name}, of ${change.money(input.amount)}.`,
    need: 'payments',
  });
  return planFromRow(row, change.today);
}

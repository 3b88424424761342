import { isEqual } from 'lodash-es';
import {
  fieldsOf,
  newFeePlan,
  termsOf,
  type FeePlan,
  type NewFeePlan,
  type PlanEdit,
} from '@fees/core/api/plans';
import { monthOf } from '@fees/core/calendar';
import { conflict, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { replanReminders } from '../ledger/reminders';
import { findPlan, termColumns } from './book';
import { hasDues } from './list';
import { changeUpcoming } from './upcoming';

type Term = keyof ReturnType<typeof termsOf>;

const TERM_NAMES: Record<Term, string> = {
  baseAmount: 'amount',
  frequency: 'frequency',
  customMonths: 'number of months',
  instalments: 'instalments',
  dueDay: 'due day',
  lateFee: 'late fee',
  graceDays: 'grace days',
  breakMonths: 'break months',
  reminderOffsets: 'reminders',
  followUpOffsets: 'follow-ups',
};
const SCHEDULE: Term[] = ['frequency', 'customMonths', 'instalments'];
const OFFSETS: Term[] = ['reminderOffsets', 'followUpOffsets'];

function checked(plan: object): NewFeePlan {
  const { data, error } = newFeePlan.safeParse(plan);
  if (data) return data;
  throw invalid(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message ?? '');
}

async function studentsOn(change: Change, planId: string): Promise<string[]> {
  const fees = await change
    .from('fees')
    .select('studentId')
    .distinct()
    .where('feePlanId', '=', planId)
    .execute();
  return fees.map(({ studentId }) => studentId);
}

function refuseLocked(plan: FeePlan, changed: Term[]): never {
  const term = SCHEDULE.find((name) => changed.includes(name));
  throw conflict(
    'plan_locked',
    term
      ? `${plan.name} has dues, so its ${TERM_NAMES[term]} cannot change. Duplicate it and move the students.`
      : `${plan.name} has dues. Use Change price, and choose the month that the new price starts.`,
  );
}

async function editTerms(change: Change, plan: FeePlan, edit: PlanEdit): Promise<void> {
  const current = fieldsOf(plan);
  const [before, after] = [termsOf(current), termsOf({ ...current, ...edit })];
  const changed = (Object.keys(TERM_NAMES) as Term[]).filter(
    (term) => !isEqual(before[term], after[term]),
  );
  if (changed.length === 0) return;
  const isRebased = changed.some((term) => term === 'baseAmount' || SCHEDULE.includes(term));
  if (isRebased && (await hasDues(change, plan.id))) refuseLocked(plan, changed);

  // The form shows this month's price, while the row keeps the first one and its history.
  const kept = isRebased ? {} : { amount: plan.baseAmount, instalments: plan.instalments };
  const prices = plan.prices.filter(
    ({ fromMonth }) => !isRebased || fromMonth > monthOf(change.today),
  );
  const columns = termColumns(checked({ ...current, ...edit, ...kept }));
  await change
    .update('feePlans')
    .set({ ...columns, prices: JSON.stringify(prices) })
    .where('id', '=', plan.id)
    .execute();

  const studentIds = await studentsOn(change, plan.id);
  if (changed.some((term) => !OFFSETS.includes(term))) await changeUpcoming(change, studentIds);
  // Unlike the other terms, these reach the dues of months that have begun too.
  if (changed.some((term) => OFFSETS.includes(term))) await replanReminders(change, studentIds);
  change.log({
    action: 'feePlan.updated',
    detail: `Changed the ${changed.map((term) => TERM_NAMES[term]).join(', ')} of the fee plan ${plan.name}.`,
    need: 'payments',
  });
}

export async function editPlan(change: Change, planId: string, edit: PlanEdit): Promise<FeePlan> {
  const plan = await findPlan(change, planId);
  const { name = plan.name, retired = plan.retired } = edit;
  await editTerms(change, plan, edit);
  await change
    .update('feePlans')
    .set({ name, retired: retired ? 1 : 0 })
    .where('id', '=', planId)
    .execute();
  if (name !== plan.name) {
    change.log({
      action: 'feePlan.updated',
      detail: `Renamed the fee plan ${plan.name} to ${name}.`,
      need: 'payments',
    });
  }
  if (retired !== plan.retired) {
    // A batch's default fills the student form, which would then refuse to save.
    await change
      .update('batches')
      .set({ defaultFeePlanId: null })
      .where('defaultFeePlanId', '=', planId)
      .execute();
    change.log({
      action: retired ? 'feePlan.retired' : 'feePlan.restored',
      detail: `${retired ? 'Retired' : 'Brought back'} the fee plan ${name}.`,
      need: 'payments',
    });
  }
  return findPlan(change, planId);
}

export async function deletePlan(change: Change, planId: string): Promise<void> {
  const { name } = await change.find('feePlans', planId);
  if ((await studentsOn(change, planId)).length > 0) {
    throw conflict(
      'plan_in_use',
      `Students are or were on ${name}, so it cannot be deleted. Retire it instead.`,
    );
  }
  await change.delete('feePlans').where('id', '=', planId).execute();
  change.log({
    action: 'feePlan.deleted',
    detail: `Deleted the fee plan ${name}.`,
    need: 'payments',
  });
}

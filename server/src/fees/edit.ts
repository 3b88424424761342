import type { FeePlan } from '@fees/core/api/plans';
import { planOf } from '@fees/core/ledger/schedule';
import type { Due, Fee, PlanBook } from '@fees/core/ledger/types';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';
import type { StudentLedger } from '../ledger/load';
import { labelOf, namesOfSeveralFees } from './names';

interface Context {
  ledger: StudentLedger;
  plans: PlanBook;
  /** For a log entry: `Asha Rao's Maths fee`. */
  title: string;
  log: (action: string, detail: string) => void;
}

export function logFor(change: Change, studentId: string): Context['log'] {
  return (action, detail) => change.log({ action, detail, need: 'payments', studentId });
}

/** The server's plan book holds whole plans. */
export const wholePlanOf = (plans: PlanBook, fee: Pick<Fee, 'feePlanId'>): FeePlan =>
  planOf(plans, fee) as FeePlan;

export const liveDuesOf = <Row extends Due>(dues: readonly Row[], feeId: string): Row[] =>
  dues.filter((due) => due.feeId === feeId && due.withdrawnOn === null);

export async function editFee(
  change: Change,
  feeId: string,
  edit: (fee: Fee, context: Context & { plan: FeePlan }) => void,
): Promise<void> {
  const { studentId } = await change.find('fees', feeId);
  await changeLedger(change, studentId, (ledger, plans) => {
    const fee = ledger.fees.find(({ id }) => id === feeId) as Fee;
    const plan = wholePlanOf(plans, fee);
    const title = `${ledger.student.name}'s ${plan.name} fee`;
    edit(fee, { ledger, plans, plan, title, log: logFor(change, studentId) });
  });
}

export async function editDue(
  change: Change,
  dueId: string,
  edit: (due: Due, context: Context) => void,
): Promise<void> {
  const { studentId } = await change.find('dues', dueId);
  const names = await namesOfSeveralFees(change.db, [studentId]);
  await changeLedger(change, studentId, (ledger, plans) => {
    const due = ledger.dues.find(({ id }) => id === dueId) as Due;
    if (due.withdrawnOn !== null) throw conflict('due_withdrawn', 'This due is no longer billed.');
    const title = `${ledger.student.name}'s due for ${labelOf(due, names)}`;
    edit(due, { ledger, plans, title, log: logFor(change, studentId) });
  });
}

import { createHash } from 'node:crypto';
import {
  MAX_BACK_BILLED_MONTHS,
  type BatchCharged,
  type NewCharge,
  type NewOpeningBalance,
} from '@fees/core/api/fees';
import { formatDay, monthOf, monthsBetween } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { addCharge, addOpeningBalance, removeCharge } from '@fees/core/ledger/entries';
import type { Due } from '@fees/core/ledger/types';
import { conflict, idTaken, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger, changeLedgers, type LedgerEdit } from '../ledger/change';
import type { StudentLedger } from '../ledger/load';
import { checkActive } from './check';
import { logFor } from './edit';

/** The dues of a batch's charge are `<group>.<student>`. No id made by a client has a full stop. */
export function chargeGroupOf({ id, kind }: Pick<Due, 'id' | 'kind'>): string | null {
  return kind === 'charge' && id.includes('.') ? id.slice(0, id.indexOf('.')) : null;
}

function checkDueDate({ today }: Change, { dueDate }: NewCharge): void {
  if (Math.abs(monthsBetween(monthOf(today), monthOf(dueDate))) > MAX_BACK_BILLED_MONTHS)
    throw invalid('dueDate', `The date must be within ${MAX_BACK_BILLED_MONTHS} months of today.`);
}

function charge(
  change: Change,
  ledger: StudentLedger,
  input: NewCharge & { id: string; batchId?: string },
): void {
  const { id, name } = ledger.student;
  addCharge(ledger, input, change.today);
  logFor(change, id)(
    'charge.added',
    `Charged ${name} ${change.money(input.amount)} for ${input.label}, due ${formatDay(input.dueDate)}.`,
  );
}

async function addOnce(
  change: Change,
  studentId: string,
  dueId: string,
  edit: LedgerEdit,
): Promise<string> {
  const student = await change.find('students', studentId);
  const repeat = await change.repeatOf('dues', dueId);
  if (repeat && repeat.studentId !== studentId) throw idTaken();
  if (repeat) return dueId;
  checkActive(student);
  await changeLedger(change, studentId, edit);
  return dueId;
}

export function chargeStudent(
  change: Change,
  studentId: string,
  input: NewCharge,
): Promise<string> {
  checkDueDate(change, input);
  const id = input.id ?? newId();
  return addOnce(change, studentId, id, (ledger) => charge(change, ledger, { ...input, id }));
}

export function bringInBalance(
  change: Change,
  studentId: string,
  { id = newId(), amount }: NewOpeningBalance,
): Promise<string> {
  return addOnce(change, studentId, id, (ledger) => {
    const { name } = ledger.student;
    if (ledger.dues.some((due) => due.kind === 'opening' && due.withdrawnOn === null)) {
      throw conflict(
        'has_opening_balance',
        `${name} already has an opening balance. Remove it first, or add a charge.`,
      );
    }
    addOpeningBalance(ledger, id, amount, change.today);
    logFor(change, studentId)(
      'charge.added',
      `Added an opening balance of ${change.money(amount)} for ${name}.`,
    );
  });
}

export async function chargeBatch(
  change: Change,
  batchId: string,
  input: NewCharge,
): Promise<BatchCharged> {
  const batch = await change.find('batches', batchId);
  checkDueDate(change, input);
  const members = change.from('batchStudents').select('studentId').where('batchId', '=', batchId);
  const students = await change
    .from('students')
    .selectAll()
    .where('status', '=', 'active')
    .where('id', 'in', members)
    .execute();
  if (students.length === 0)
    throw conflict('batch_empty', `${batch.name} has no students to charge. Add them first.`);
  // Short enough to leave room for the longest student id.
  const group = createHash('sha256')
    .update(`${batchId} ${input.id ?? newId()}`)
    .digest('hex')
    .slice(0, 14);
  await changeLedgers(change, students, (ledger) => {
    if (ledger.dues.some((due) => chargeGroupOf(due) === group)) return;
    charge(change, ledger, { ...input, id: `${group}.${ledger.student.id}`, batchId });
  });
  return { students: students.length, total: students.length * input.amount };
}

/** Removes a charge or an opening balance, or with `wholeBatch` all that were made with it. */
export async function dropCharge(
  change: Change,
  dueId: string,
  wholeBatch: boolean,
): Promise<void> {
  const chosen = await change.find('dues', dueId);
  if (chosen.kind === 'fee')
    throw conflict('not_a_charge', 'Only a charge can be removed. Waive or lower this due.');
  const group = wholeBatch ? chargeGroupOf(chosen) : null;
  const targets = group
    ? await change
        .from('dues')
        .select(['id', 'studentId'])
        .where('dueDate', '=', chosen.dueDate)
        .where('id', 'like', `${group}.%`)
        .execute()
    : [chosen];
  const ids = new Set(targets.map(({ id }) => id));
  const students = await change.findAll(
    'students',
    targets.map(({ studentId }) => studentId),
  );
  await changeLedgers(change, students, ({ dues, student }) => {
    const due = dues.find(({ id, listAmount }) => ids.has(id) && listAmount > 0);
    if (!due) return;
    logFor(change, student.id)(
      'charge.removed',
      `Removed ${due.periodLabel}, ${change.money(due.listAmount)}, from ${student.name}'s dues.`,
    );
    removeCharge(due, change.today);
  });
}

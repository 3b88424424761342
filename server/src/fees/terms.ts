import type { FeeEdit, NewFee } from '@fees/core/api/fees';
import { addMonths, formatDay, formatMonth, monthOf } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { addFee, withdrawDue } from '@fees/core/ledger/entries';
import { isOneTime } from '@fees/core/ledger/periods';
import { repriceDues } from '@fees/core/ledger/schedule';
import { isUpcoming } from '@fees/core/ledger/status';
import type { Fee, Ledger } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import { forbidden, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedger } from '../ledger/change';
import { loadPlanBook } from '../plans/book';
import { checkActive, checkDiscount, checkNewFee } from './check';
import { editFee, liveDuesOf, logFor, wholePlanOf } from './edit';
import { firstBilledMonth } from './views';

function discountWords(change: Change, fee: Fee): string {
  if (!fee.discount && !fee.discountPercent) return 'no discount';
  const size = fee.discountPercent ? `${fee.discountPercent}%` : change.money(fee.discount);
  return `a discount of ${size}${fee.discountReason && ` (${fee.discountReason})`}`;
}

const termsWords = (change: Change, fee: Fee, planName: string): string =>
  `${planName} from ${formatDay(fee.startDate)}, with ${discountWords(change, fee)}`;

/** Returns the fee's id. */
export async function addStudentFee(
  change: Change,
  studentId: string,
  input: NewFee,
): Promise<string> {
  const student = await change.find('students', studentId);
  const repeat = await change.repeatOf('fees', input.id);
  if (repeat) return repeat.id;
  checkActive(student);
  checkNewFee(input, await loadPlanBook(change), change.today);
  if (input.batchId) await change.find('batches', input.batchId);
  const id = input.id ?? newId();
  await changeLedger(change, studentId, (ledger, plans) => {
    const fee = addFee(ledger, { ...input, id }, change.today);
    const terms = termsWords(change, fee, wholePlanOf(plans, fee).name);
    logFor(change, studentId)('fee.added', `Added a fee for ${student.name}: ${terms}.`);
  });
  return id;
}

export async function changeFeeTerms(change: Change, feeId: string, input: FeeEdit): Promise<void> {
  const { today } = change;
  const nextMonth = addMonths(monthOf(today), 1);
  const { batchId, discountFrom = nextMonth } = input;
  const batch = batchId ? await change.find('batches', batchId) : null;
  if (discountFrom > nextMonth)
    throw invalid('discountFrom', 'A new discount can begin next month at the latest.');

  await editFee(change, feeId, (fee, { ledger, plan, title, log }) => {
    const dues = liveDuesOf(ledger.dues, fee.id);
    if (batchId !== undefined && batchId !== fee.batchId) {
      fee.batchId = batchId;
      for (const due of dues) if (monthOf(due.dueDate) >= monthOf(today)) due.batchId = batchId;
      log('fee.changed', `Counted ${title} towards ${batch?.name ?? 'no batch'}.`);
    }

    const wordsBefore = discountWords(change, fee);
    fee.discountReason = input.discountReason ?? fee.discountReason;
    const setsDiscount = input.discount !== undefined || input.discountPercent !== undefined;
    if (setsDiscount) {
      checkDiscount(input);
      fee.discount = input.discount ?? 0;
      fee.discountPercent = input.discountPercent || null;
    }
    // A one-time fee has one discount for all its instalments.
    const from = isOneTime(plan) ? monthOf(fee.startDate) : discountFrom;
    const billed = (): number => sumOf(dues, (due) => (isUpcoming(due, today) ? 0 : due.amount));
    const billedBefore = billed();
    if (setsDiscount) repriceDues(ledger, fee, plan, from, today, 'discount');
    if (billed() < billedBefore && !change.can('owner'))
      throw forbidden('Only the owner can lower dues of months that have begun.');
    const words = discountWords(change, fee);
    if (words !== wordsBefore || billed() !== billedBefore)
      log(
        'fee.changed',
        `Gave ${title} ${words} from ${formatMonth(from)}. It had ${wordsBefore}.`,
      );
  });
}

function dropFee(ledger: Ledger, fee: Fee, change: Change): void {
  for (const due of liveDuesOf(ledger.dues, fee.id)) withdrawDue(due, change.today);
  ledger.fees = ledger.fees.filter((other) => other !== fee);
}

/** For a fee entered by mistake: all its dues go, and what was paid on them is freed. */
export function removeFee(change: Change, feeId: string): Promise<void> {
  return editFee(change, feeId, (fee, { ledger, title, log }) => {
    const billed = sumOf(liveDuesOf(ledger.dues, fee.id), (due) => due.amount + due.lateFeeApplied);
    dropFee(ledger, fee, change);
    log('fee.removed', `Removed ${title}, with dues of ${change.money(billed)}.`);
  });
}

/** Puts the right fee in the place of a wrong one, and returns its id. Payments move across. */
export async function correctFee(change: Change, feeId: string, input: NewFee): Promise<string> {
  const repeat = await change.repeatOf('fees', input.id);
  if (repeat) return repeat.id;
  if (input.batchId) await change.find('batches', input.batchId);
  const id = input.id ?? newId();
  const offered = await loadPlanBook(change);
  await editFee(change, feeId, (wrong, { ledger, plans, plan, title, log }) => {
    checkActive(ledger.student);
    const terms = {
      ...input,
      id,
      billFrom: input.billFrom ?? firstBilledMonth(wrong, ledger.dues),
    };
    // A fee may stay on the plan that it has, even a retired one.
    checkNewFee(terms, offered.set(plan.id, { ...plan, retired: false }), change.today);
    dropFee(ledger, wrong, change);
    const fee = addFee(ledger, terms, change.today);
    const newPlan = wholePlanOf(plans, fee);
    Object.assign(fee, { seq: wrong.seq, pauses: isOneTime(newPlan) ? [] : wrong.pauses });
    ledger.fees.sort((a, b) => a.seq - b.seq);
    const was = termsWords(change, wrong, plan.name);
    log(
      'fee.corrected',
      `Corrected ${title} to ${termsWords(change, fee, newPlan.name)}. It was ${was}.`,
    );
  });
  return id;
}

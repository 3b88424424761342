import type { Page, PageQuery } from '@fees/core/api/common';
import type { DueStory, NamedDue } from '@fees/core/api/dues';
import type { StudentFee, StudentFees } from '@fees/core/api/fees';
import { earlier, later, monthOf, type Month } from '@fees/core/calendar';
import { coverageOf } from '@fees/core/ledger/outlook';
import { discountOn, isOneTime, monthsPerPeriod, priceIn } from '@fees/core/ledger/periods';
import type { Due, Fee, PlanBook } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import { slicePage } from '../db/paging';
import type { DueRow } from '../db/schema';
import type { Scope } from '../institutes/scope';
import {
  loadLedgers,
  loadSchedules,
  workingCopy,
  type StoredLedger,
  type StudentLedger,
} from '../ledger/load';
import { creditView, dueView } from '../ledger/views';
import { loadPlanBook } from '../plans/book';
import { chargeGroupOf } from './charges';
import { unloweredAmount } from './concessions';
import { liveDuesOf, wholePlanOf } from './edit';

interface Account {
  ledger: StudentLedger;
  dues: DueRow[];
  plans: PlanBook;
  batchNames: Map<string | null, string>;
}

async function openAccount(scope: Scope, studentId: string, load = loadLedgers): Promise<Account> {
  const [stored] = (await load(scope.db, [await scope.find('students', studentId)])) as [
    StoredLedger,
  ];
  const plans = await loadPlanBook(scope);
  const batches = await scope
    .from('batches')
    .select(['id', 'name'])
    .where(
      'id',
      'in',
      scope.db.selectFrom('fees').select('batchId').where('studentId', '=', studentId),
    )
    .execute();
  const batchNames = new Map(batches.map(({ id, name }) => [id, name]));
  return { ledger: workingCopy(stored), dues: stored.dues, plans, batchNames };
}

export function firstBilledMonth(fee: Fee, dues: readonly Due[]): Month {
  return liveDuesOf(dues, fee.id).reduce(
    (first, due) => earlier(first, monthOf(due.dueDate)),
    fee.billFrom,
  );
}

function feeView({ today }: Scope, { dues, plans, batchNames }: Account, fee: Fee): StudentFee {
  const plan = wholePlanOf(plans, fee);
  const price = priceIn(plan, later(monthOf(today), monthOf(fee.startDate)));
  const oneTimeDues = isOneTime(plan) ? liveDuesOf(dues, fee.id) : [];
  return {
    ...fee,
    planName: plan.name,
    periodMonths: isOneTime(plan) ? null : monthsPerPeriod(plan),
    price,
    payable: oneTimeDues.length
      ? sumOf(oneTimeDues, (due) => due.amount)
      : price - discountOn(fee, price),
    batchName: batchNames.get(fee.batchId) ?? null,
    billedFrom: firstBilledMonth(fee, dues),
  };
}

export async function describeFee(scope: Scope, feeId: string): Promise<StudentFee> {
  const account = await openAccount(scope, (await scope.find('fees', feeId)).studentId);
  return feeView(scope, account, account.ledger.fees.find(({ id }) => id === feeId) as Fee);
}

export async function describeFees(
  scope: Scope,
  studentId: string,
  query: PageQuery,
): Promise<StudentFees> {
  const account = await openAccount(scope, studentId);
  const fees = account.ledger.fees.map((fee) => feeView(scope, account, fee));
  return { ...slicePage(fees, query), ...coverageOf(account.ledger, account.plans, scope.today) };
}

/** The plan's name, and the batch where it helps to tell the student's fees apart. */
function feeNameOf({ ledger, plans, batchNames }: Account, due: Due): string | null {
  const fee = ledger.fees.find(({ id }) => id === due.feeId);
  if (!fee) return null;
  const { name } = wholePlanOf(plans, fee);
  const batchName = ledger.fees.length > 1 && batchNames.get(fee.batchId);
  return batchName && !name.includes(batchName) ? `${name} (${batchName})` : name;
}

/** The dues with the fee named in each label, if the student has several fees. */
export async function withFeeNames(
  scope: Scope,
  { student, fees, dues }: StoredLedger,
): Promise<Due[]> {
  if (fees.length < 2) return dues;
  const account = await openAccount(scope, student.id, loadSchedules);
  return dues.map((due) => {
    const name = feeNameOf(account, due);
    return name ? { ...due, periodLabel: `${due.periodLabel} · ${name}` } : due;
  });
}

export async function describeDues(
  scope: Scope,
  studentId: string,
  query: PageQuery,
): Promise<Page<NamedDue> & { total: Money }> {
  const account = await openAccount(scope, studentId, loadSchedules);
  const { student } = account.ledger;
  const dues = account.dues
    .filter((due) => due.withdrawnOn === null)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.seq - b.seq)
    .map((due): NamedDue => ({ ...dueView(due, scope.today), feeName: feeNameOf(account, due) }));
  if (student.credit > 0) dues.push({ ...creditView(student, scope.today), feeName: null });
  return { ...slicePage(dues, query), total: sumOf(dues, (due) => due.unsettled) };
}

export async function describeDue(scope: Scope, dueId: string): Promise<DueStory> {
  const due = await scope.find('dues', dueId);
  const account = await openAccount(scope, due.studentId);
  const { fees, student, payments, allocations } = account.ledger;
  const fee = fees.find(({ id }) => id === due.feeId);
  const unlowered = unloweredAmount(due, fees, account.plans);
  const shares = new Map(
    allocations.filter((part) => part.dueId === dueId).map((part) => [part.paymentId, part.amount]),
  );
  const hasTodaysDiscount =
    fee &&
    (isOneTime(wholePlanOf(account.plans, fee)) ||
      discountOn(fee, due.listAmount) === due.discount);
  return {
    ...dueView(due, scope.today),
    feeName: feeNameOf(account, due),
    studentName: student.name,
    discountReason: hasTodaysDiscount ? fee.discountReason : '',
    proRataOff: due.listAmount - due.discount - unlowered,
    startDate: fee?.startDate ?? null,
    loweredBy: unlowered - due.amount,
    ofBatchCharge: chargeGroupOf(due) !== null,
    payments: payments
      .filter(({ id }) => shares.has(id))
      .sort((a, b) => a.paidOn.localeCompare(b.paidOn) || a.seq - b.seq)
      .map((payment) => ({ ...payment, share: shares.get(payment.id) ?? 0 })),
    reminders: await scope.db
      .selectFrom('reminders')
      .selectAll()
      .where('studentId', '=', student.id)
      .where('dueId', '=', dueId)
      .orderBy('scheduledFor')
      .execute(),
  };
}

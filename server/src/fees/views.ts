import type { PageQuery } from '@fees/core/api/common';
import type { DueStory } from '@fees/core/api/dues';
import type { StudentFee, StudentFees } from '@fees/core/api/fees';
import { earlier, later, monthOf, type Month } from '@fees/core/calendar';
import { coverageOf } from '@fees/core/ledger/outlook';
import { discountOn, isOneTime, monthsPerPeriod, priceIn } from '@fees/core/ledger/periods';
import type { Due, Fee, PlanBook } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import { slicePage } from '../db/paging';
import type { DueRow } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { loadLedgers, workingCopy, type StoredLedger, type StudentLedger } from '../ledger/load';
import { dueView } from '../ledger/views';
import { loadPlanBook } from '../plans/book';
import { chargeGroupOf } from './charges';
import { unloweredAmount } from './concessions';
import { liveDuesOf, wholePlanOf } from './edit';
import { feeNamesOf } from './names';

interface Account {
  ledger: StudentLedger;
  dues: DueRow[];
  plans: PlanBook;
  batchNames: Map<string | null, string>;
}

async function openAccount(scope: Scope, studentId: string): Promise<Account> {
  const [stored] = (await loadLedgers(scope.db, [await scope.find('students', studentId)])) as [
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
    feeName: (await feeNamesOf(scope.db, student.id)).get(due.feeId) ?? null,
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

import { groupBy, memoize } from 'lodash-es';
import type { Enrolment, PlanImpact } from '@fees/core/api/plans';
import { addMonths, formatMonth } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { addFee } from '@fees/core/ledger/entries';
import { isAmong } from '../db/dialect';
import { conflict, invalid, notFound } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { findPlan } from './book';
import { checkFromMonth } from './impact';
import { impactOf, loadRoll, placementsFor, runsIn, type Move, type Placement } from './placements';
import { changeUpcoming } from './upcoming';

/** The active students that the request names. */
async function chosenStudents(scope: Scope, { request, source }: Move): Promise<string[]> {
  const { batchId, studentIds } = request;
  if (batchId) {
    await scope.find('batches', batchId);
    const members = await scope
      .from('batchStudents')
      .innerJoin('students', 'students.id', 'batchStudents.studentId')
      .select('studentId')
      .where('batchId', '=', batchId)
      .where('status', '=', 'active')
      .execute();
    return members.map(({ studentId }) => studentId);
  }
  if (!studentIds?.length) {
    return Object.entries(source?.feesOf ?? {})
      .filter(([, fees = []]) =>
        fees.some(({ status, alike }) => status === 'active' && runsIn(alike, request.fromMonth)),
      )
      .map(([studentId]) => studentId);
  }
  const rows = await scope
    .from('students')
    .select(['id', 'name', 'status'])
    .where(isAmong(scope.db, 'id', studentIds))
    .execute();
  if (rows.length < new Set(studentIds).size) throw notFound('student');
  const archived = rows.find(({ status }) => status === 'archived');
  if (archived) throw invalid('studentIds', `${archived.name} is archived. Restore them first.`);
  return rows.map(({ id }) => id);
}

async function countWithAnotherFee(
  scope: Scope,
  placements: Placement[],
  month: string,
): Promise<number> {
  const { count } = await scope
    .from('fees')
    .select((eb) => eb.fn.count('studentId').distinct().as('count'))
    .where(
      isAmong(
        scope.db,
        'studentId',
        placements.map(({ studentId }) => studentId),
      ),
    )
    .where((eb) => eb('endMonth', 'is', null).or('endMonth', '>=', month))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function workOutEnrolment(
  scope: Scope,
  planId: string,
  request: Enrolment,
): Promise<{ move: Move; placements: Placement[]; impact: PlanImpact }> {
  const { fromMonth, fromPlanId } = request;
  const plan = await findPlan(scope, planId);
  if (plan.retired)
    throw conflict('plan_retired', `${plan.name} is retired. Bring it back to add students.`);
  if (fromPlanId === planId) throw invalid('fromPlanId', 'Choose another plan to move from.');
  checkFromMonth(scope, fromMonth);
  const move: Move = {
    request,
    today: scope.today,
    target: await loadRoll(scope, plan, fromMonth),
    source: fromPlanId
      ? await loadRoll(scope, await findPlan(scope, fromPlanId), fromMonth)
      : undefined,
  };
  const studentIds = await chosenStudents(scope, move);
  const placements = placementsFor(move, studentIds);
  const impact = impactOf(move, placements);
  impact.skipped = studentIds.length - impact.students;
  if (!fromPlanId) impact.alongside = await countWithAnotherFee(scope, placements, fromMonth);
  return { move, placements, impact };
}

/** A repeat changes nothing, since those who are already on the plan are left out. */
export async function enrol(
  change: Change,
  planId: string,
  request: Enrolment,
): Promise<PlanImpact> {
  const { move, placements, impact } = await workOutEnrolment(change, planId, request);
  const placementsOf = groupBy(placements, 'studentId');
  const names = new Map<string, string>();
  await changeUpcoming(change, Object.keys(placementsOf), (ledger) => {
    names.set(ledger.student.id, ledger.student.name);
    for (const { old, batchId, terms } of placementsOf[ledger.student.id] ?? []) {
      const replaced = ledger.fees.find(({ id }) => id === old?.id);
      if (replaced) replaced.endMonth = addMonths(terms.billFrom, -1);
      addFee(ledger, { id: newId(), feePlanId: planId, batchId, ...terms }, change.today).pauses =
        terms.pauses;
    }
  });
  const monthInWords = memoize(formatMonth);
  for (const { studentId, terms } of placements) {
    const name = names.get(studentId);
    const what = move.source ? `Moved ${name} from ${move.source.plan.name} to` : `Put ${name} on`;
    change.log({
      action: move.source ? 'fee.moved' : 'fee.created',
      detail: `${what} ${move.target.plan.name}, from ${monthInWords(terms.billFrom)}.`,
      need: 'payments',
      studentId,
    });
  }
  return impact;
}

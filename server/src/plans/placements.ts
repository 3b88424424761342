import { groupBy, memoize } from 'lodash-es';
import type { Enrolment, FeePlan, PlanImpact } from '@fees/core/api/plans';
import { addMonths, later, monthOf, type Day, type Month } from '@fees/core/calendar';
import { addFee, emptyLedger } from '@fees/core/ledger/entries';
import { monthsPerPeriod, termsFor } from '@fees/core/ledger/periods';
import {
  carriedTerms,
  firstFreeMonth,
  hasDiscount,
  nextBilledMonth,
  plainTerms,
  type CarriedTerms,
} from '@fees/core/ledger/planMoves';
import { raiseDues } from '@fees/core/ledger/schedule';
import type { Fee } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import type { Scope } from '../institutes/scope';
import { duesFrom, feesOn, NO_IMPACT, type DueOutline, type StudentFee } from './impact';

/** One fee to add, and the one that it replaces, if any. */
export interface Placement {
  studentId: string;
  batchId: string | null;
  terms: CarriedTerms;
  old?: Fee;
}

/** A plan with who is on it, and the dues that could overlap a change. */
export interface Roll {
  plan: FeePlan;
  feesOf: Record<string, StudentFee[] | undefined>;
  duesOf: Record<string, DueOutline[] | undefined>;
}

export async function loadRoll(scope: Scope, plan: FeePlan, from: Month): Promise<Roll> {
  const dues = await duesFrom(scope, plan.id, addMonths(from, 1 - monthsPerPeriod(plan)));
  return {
    plan,
    feesOf: groupBy(await feesOn(scope, plan.id), 'studentId'),
    duesOf: groupBy(dues, 'feeId'),
  };
}

export interface Move {
  request: Enrolment;
  target: Roll;
  source: Roll | undefined;
  today: Day;
}

const runsIn = (fee: Fee, month: Month): boolean =>
  fee.endMonth === null || fee.endMonth >= later(month, monthOf(fee.startDate));

/** Fees for two different batches are two subjects, and do not stand in each other's way. */
const feesFor = (roll: Roll, studentId: string, batchId: string | null): Fee[] =>
  (roll.feesOf[studentId] ?? []).filter(
    (fee) => !batchId || !fee.batchId || fee.batchId === batchId,
  );

function freeFrom(fee: Fee, roll: Roll, wanted: Month, today: Day): Month {
  return firstFreeMonth(fee, roll.plan, { wanted, thisMonth: monthOf(today) }, (month) =>
    (roll.duesOf[fee.id] ?? []).some((due) => monthOf(due.dueDate) === month),
  );
}

/** Undefined if the student is already on the plan by then. */
function startOnTarget(
  move: Move,
  studentId: string,
  batchId: string | null,
  wanted: Month,
): Month | undefined {
  const fees = feesFor(move.target, studentId, batchId);
  if (fees.some((fee) => runsIn(fee, wanted))) return undefined;
  return fees.reduce((month, fee) => freeFrom(fee, move.target, month, move.today), wanted);
}

export function placementsFor(move: Move, studentId: string): Placement[] {
  const { request, source, target, today } = move;
  const chosenBatch = request.batchId ?? null;
  if (!source) {
    const month = startOnTarget(move, studentId, chosenBatch, request.fromMonth);
    return month ? [{ studentId, batchId: chosenBatch, terms: plainTerms(month) }] : [];
  }
  return feesFor(source, studentId, chosenBatch).flatMap((old) => {
    const batchId = old.batchId ?? chosenBatch;
    const wanted = later(request.fromMonth, monthOf(old.startDate));
    const month = startOnTarget(
      move,
      studentId,
      batchId,
      later(freeFrom(old, source, wanted, today), old.billFrom),
    );
    if (!month || !runsIn(old, month)) return [];
    const plans = { from: source.plan, to: target.plan };
    return [
      {
        studentId,
        batchId,
        old,
        terms: carriedTerms(old, plans, month, request.keepDiscounts ?? true),
      },
    ];
  });
}

function billingOf(
  terms: CarriedTerms,
  plan: FeePlan,
  today: Day,
): { dues: number; raised: Money; next: Money } {
  const ledger = emptyLedger();
  const fee = Object.assign(
    addFee(ledger, { id: 'new', feePlanId: plan.id, ...terms }, today),
    terms,
  );
  const dues = raiseDues(ledger, new Map([[plan.id, plan]]), today);
  const month = nextBilledMonth(fee, plan, terms.billFrom);
  return {
    dues: dues.length,
    raised: sumOf(dues, (due) => due.amount),
    next: month ? termsFor(fee, plan, month).amount : 0,
  };
}

export function impactOf(
  { request, source, target, today }: Move,
  placements: Placement[],
): PlanImpact {
  const billing = memoize(
    (terms: CarriedTerms) => billingOf(terms, target.plan, today),
    (terms) => JSON.stringify(terms),
  );
  const studentsWho = (test: (placement: Placement) => boolean): number =>
    new Set(placements.filter(test).map(({ studentId }) => studentId)).size;
  const impact = {
    ...NO_IMPACT,
    students: studentsWho(() => true),
    startLater: studentsWho(({ terms }) => terms.billFrom > request.fromMonth),
    discountsKept: studentsWho(({ terms }) => hasDiscount(terms)),
    discountsDropped: studentsWho(
      ({ old, terms }) => !!old && hasDiscount(old) && !hasDiscount(terms),
    ),
  };
  for (const { terms, old } of placements) {
    const { dues, raised, next } = billing(terms);
    impact.dues += dues;
    impact.difference += raised;
    impact.nextAfter += next;
    if (!old || !source) continue;
    const withdrawn = (source.duesOf[old.id] ?? []).filter((due) => due.dueDate >= terms.billFrom);
    const month = nextBilledMonth(old, source.plan, terms.billFrom);
    impact.dues += withdrawn.length;
    impact.difference -= sumOf(withdrawn, (due) => (due.waivedOn ? 0 : due.amount));
    if (month) impact.nextBefore += termsFor(old, source.plan, month).amount;
  }
  return impact;
}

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
  old?: StudentFee;
}

/** A plan with who is on it, and the dues that could overlap a change. */
export interface Roll {
  plan: FeePlan;
  feesOf: Record<string, StudentFee[] | undefined>;
  duesOf: Map<string, DueOutline[]>;
}

export async function loadRoll(scope: Scope, plan: FeePlan, from: Month): Promise<Roll> {
  return {
    plan,
    feesOf: groupBy(await feesOn(scope, plan.id), (fee) => fee.studentId),
    duesOf: await duesFrom(scope, plan.id, addMonths(from, 1 - monthsPerPeriod(plan))),
  };
}

export interface Move {
  request: Enrolment;
  target: Roll;
  source: Roll | undefined;
  today: Day;
}

export const runsIn = (fee: Fee, month: Month): boolean =>
  fee.endMonth === null || fee.endMonth >= later(month, monthOf(fee.startDate));

/** Fees for two different batches are two subjects, and do not stand in each other's way. */
const feesFor = (roll: Roll, studentId: string, batchId: string | null): StudentFee[] =>
  (roll.feesOf[studentId] ?? []).filter(
    ({ alike }) => !batchId || !alike.batchId || alike.batchId === batchId,
  );

function freeFrom({ id, alike }: StudentFee, roll: Roll, wanted: Month, today: Day): Month {
  return firstFreeMonth(alike, roll.plan, { wanted, thisMonth: monthOf(today) }, (month) =>
    (roll.duesOf.get(id) ?? []).some((due) => due.month === month),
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
  if (fees.some(({ alike }) => runsIn(alike, wanted))) return undefined;
  return fees.reduce((month, fee) => freeFrom(fee, move.target, month, move.today), wanted);
}

export function placementsFor(move: Move, studentIds: string[]): Placement[] {
  const { request, source, target, today } = move;
  const { fromMonth, batchId: chosenBatch = null, keepDiscounts = true } = request;
  if (!source) {
    const termsFrom = memoize(plainTerms);
    return studentIds.flatMap((studentId) => {
      const month = startOnTarget(move, studentId, chosenBatch, fromMonth);
      return month ? [{ studentId, batchId: chosenBatch, terms: termsFrom(month) }] : [];
    });
  }
  const plans = { from: source.plan, to: target.plan };
  const carried = memoize((fee: Fee) =>
    memoize((month: Month) => carriedTerms(fee, plans, month, keepDiscounts)),
  );
  return studentIds
    .flatMap((studentId) => feesFor(source, studentId, chosenBatch))
    .flatMap((old) => {
      const { studentId, alike } = old;
      const batchId = alike.batchId ?? chosenBatch;
      const free = freeFrom(old, source, later(fromMonth, monthOf(alike.startDate)), today);
      const month = startOnTarget(move, studentId, batchId, later(free, alike.billFrom));
      return month && runsIn(alike, month)
        ? [{ studentId, batchId, old, terms: carried(alike)(month) }]
        : [];
    });
}

function nextAmount(fee: Fee, plan: FeePlan, from: Month): Money {
  const month = nextBilledMonth(fee, plan, from);
  return month ? termsFor(fee, plan, month).amount : 0;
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
  return {
    dues: dues.length,
    raised: sumOf(dues, (due) => due.amount),
    next: nextAmount(fee, plan, terms.billFrom),
  };
}

export function impactOf(
  { request, source, target, today }: Move,
  placements: Placement[],
): PlanImpact {
  const billing = memoize((terms: CarriedTerms) => billingOf(terms, target.plan, today));
  const oldAmount = memoize((fee: Fee) =>
    memoize((from: Month) => (source ? nextAmount(fee, source.plan, from) : 0)),
  );
  const studentsWho = (test: (placement: Placement) => boolean): number =>
    new Set(placements.filter(test).map(({ studentId }) => studentId)).size;
  const impact = {
    ...NO_IMPACT,
    students: studentsWho(() => true),
    startLater: studentsWho(({ terms }) => terms.billFrom > request.fromMonth),
    discountsKept: studentsWho(({ terms }) => hasDiscount(terms)),
    discountsDropped: studentsWho(
      ({ old, terms }) => !!old && hasDiscount(old.alike) && !hasDiscount(terms),
    ),
  };
  for (const { terms, old } of placements) {
    const { dues, raised, next } = billing(terms);
    impact.dues += dues;
    impact.difference += raised;
    impact.nextAfter += next;
    if (!old || !source) continue;
    const withdrawn = (source.duesOf.get(old.id) ?? []).filter(
      (due) => due.month >= terms.billFrom,
    );
    impact.dues += withdrawn.length;
    impact.difference -= sumOf(withdrawn, (due) => (due.waivedOn ? 0 : due.amount));
    impact.nextBefore += oldAmount(old.alike)(terms.billFrom);
  }
  return impact;
}

import { chunk, keyBy, union } from 'lodash-es';
import { addDays, earlier } from '@fees/core/calendar';
import { settle } from '@fees/core/ledger/settle';
import type { PlanBook } from '@fees/core/ledger/types';
import { inSnapshot, isAmong } from '../db/dialect';
import { Scope } from '../institutes/scope';
import { rework } from '../ledger/change';
import { loadLedgers, workingCopy, type StoredLedger } from '../ledger/load';
import { storedForm } from '../ledger/save';
import { loadPlanBook } from '../plans/book';
import type { Services } from '../services';

const STUDENTS_AT_ONCE = 200;

/** The parts of a ledger that are worked out rather than entered, each under a readable name. */
function derivedParts({ student, dues, allocations }: StoredLedger): Record<string, object> {
  return {
    student: { credit: student.credit, nextLateFeeOn: student.nextLateFeeOn },
    ...keyBy(dues, (due) => `due ${due.id}`),
    ...keyBy(allocations, ({ paymentId, dueId }) => `share of payment ${paymentId} in ${dueId}`),
  };
}

function compare(stored: StoredLedger, recomputed: StoredLedger): string[] {
  const [found, wanted] = [derivedParts(stored), derivedParts(recomputed)];
  return union(Object.keys(found), Object.keys(wanted)).flatMap((name) => {
    const [is, shouldBe] = [found[name], wanted[name]];
    if (!is) return [`${name} is missing`];
    if (!shouldBe) return [`${name} should not exist`];
    const values = new Map(Object.entries(is));
    return Object.entries(shouldBe)
      .filter(([field, value]) => values.get(field) !== value)
      .map(([field, value]) => `${name} has ${field} ${values.get(field)}, not ${value}`);
  });
}

function checkLedger(scope: Scope, plans: PlanBook, stored: StoredLedger): string[] {
  const { today, now, institute } = scope;
  if (institute.nextNightAt > now) return compare(stored, rework(scope, plans, stored).after);
  // A night is still to run, as in a backup or on a stopped server. What it will add is no fault.
  const { nextLateFeeOn } = stored.student;
  const ledger = workingCopy(stored);
  settle(ledger, nextLateFeeOn ? earlier(today, addDays(nextLateFeeOn, -1)) : today);
  return compare(stored, storedForm(ledger));
}

/** Replays every student's entries and compares the result with what is stored. Changes nothing. */
export async function verifyLedgers(
  services: Services,
): Promise<{ students: number; differences: string[] }> {
  const all = await services.db
    .selectFrom('students')
    .select('id')
    .orderBy('instituteId')
    .execute();
  const differences: string[] = [];
  for (const some of chunk(all, STUDENTS_AT_ONCE)) {
    await inSnapshot(services.db, async (db) => {
      const ids = some.map(({ id }) => id);
      const students = await db
        .selectFrom('students')
        .selectAll()
        .where(isAmong(db, 'id', ids))
        .execute();
      const ledgers = await loadLedgers(db, students);
      const theirs = isAmong(
        db,
        'id',
        students.map(({ instituteId }) => instituteId),
      );
      for (const institute of await db
        .selectFrom('institutes')
        .selectAll()
        .where(theirs)
        .execute()) {
        const scope = new Scope(services, db, institute, null);
        const plans = await loadPlanBook(scope);
        for (const ledger of ledgers.filter(
          ({ student }) => student.instituteId === institute.id,
        )) {
          const who = `${institute.name}, ${ledger.student.name} (${ledger.student.id})`;
          differences.push(...checkLedger(scope, plans, ledger).map((what) => `${who}: ${what}.`));
        }
      }
    });
  }
  return { students: all.length, differences };
}

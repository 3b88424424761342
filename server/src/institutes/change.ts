import { newId } from '@fees/core/ids';
import { locking } from '../db/dialect';
import { prepared, type Slot } from '../db/prepared';
import { insertRows } from '../db/rows';
import type { ActivityRow } from '../db/schema';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { Scope, type Actor } from './scope';

export interface LogEntry {
  /** `record.verb`, such as `payment.created`. */
  action: string;
  /** A sentence for the owner. */
  detail: string;
  /** `payments` if the sentence holds an amount, `owner` for settings and the team. */
  need: ActivityRow['need'];
  studentId?: string;
}

/** A scope inside the transaction that holds the institute's lock. */
export class Change extends Scope {
  readonly entries: ActivityRow[] = [];

  log({ action, detail, need, studentId }: LogEntry, actorId = this.actor?.userId ?? null): void {
    const instituteId = this.institute.id;
    this.entries.push({
      id: newId(),
      instituteId,
      studentId: studentId ?? null,
      actorId,
      action,
      detail,
      need,
      at: this.now,
    });
  }
}

const lockInstitute = prepared((db, id: Slot) =>
  locking(db, db.selectFrom('institutes').selectAll().where('id', '=', id)),
);

/**
 * Runs `work` in one transaction with its log entries. Changes to one institute take turns, which
 * keeps ledgers, receipt numbers, the student limit and the reminder queue right with one lock.
 */
export function changeInstitute<Result>(
  services: Services,
  instituteId: string,
  actor: Actor | null,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction().execute(async (db) => {
    const [institute] = await lockInstitute(db, instituteId);
    if (!institute) throw notFound('institute');
    const change = new Change(services, db, institute, actor);
    const result = await work(change);
    await insertRows(db, 'activity', change.entries);
    return result;
  });
}
